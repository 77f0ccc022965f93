import { html } from 'hono/html';

type Markup = ReturnType<typeof html>;

/** Asset URLs are relative, so the pages also work behind a proxy's path prefix. */
export function renderPage(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <title>${title} – Doseline</title>
        <link rel="icon" href="assets/logo.svg" />
        <link rel="stylesheet" href="assets/hostedPage.css" />
      </head>
      <body>
        <header><img src="assets/logo.svg" alt="" width="64" height="64" />Doseline</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

/** An input refers to this message with `aria-describedby="error"`. */
export function renderErrorMessage(message: string | undefined) {
  return message && html`<p id="error" role="alert">${message}</p>`;
}

export function renderHiddenFields(fields: Record<string, string>): Markup[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}
