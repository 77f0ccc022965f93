import { html } from 'hono/html';

export function renderSignInForm(errorMessage?: string) {
  return html`<!doctype html>
    <html lang="en-GB">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Sign in to Doseline</title>
      <style>
        body {
          margin: 0;
          background: #f3f7f7;
          color: #0f1d21;
          font:
            16px system-ui,
            sans-serif;
        }
        form {
          display: grid;
          gap: 12px;
          max-width: 340px;
          margin: 48px auto;
          padding: 0 20px;
        }
        input,
        button {
          padding: 14px;
          border: 1px solid #7b8b90;
          border-radius: 14px;
          font: inherit;
        }
        button {
          margin-top: 12px;
          border: 0;
          background: #0f766e;
          color: #fff;
          font-weight: 600;
        }
        [role='alert'] {
          color: #b91c1c;
        }
      </style>
      <form method="post">
        <h1>Sign in to Doseline</h1>
        ${errorMessage && html`<p role="alert">${errorMessage}</p>`}
        <label for="email">Email</label>
        <input id="email" name="email" type="email" autocomplete="username" required />
        <label for="password">Password</label>
        <input id="password" name="password" type="password" required />
        <button>Sign in</button>
      </form>
    </html>`;
}
