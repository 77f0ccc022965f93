import { html } from 'hono/html';
import { renderErrorMessage, renderHiddenFields, renderPage } from './layout.js';

export const WRONG_CREDENTIALS_MESSAGE = 'The email or password is incorrect.';

export function formatRateLimitMessage(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay = new Intl.RelativeTimeFormat('en-GB').format(minuteCount, 'minute');
  return `Too many attempts. Try again ${delay}.`;
}

export function renderSignInForm(
  parameters: Record<string, string>,
  failure?: { email: string; message: string },
) {
  return renderPage(
    'Sign in',
    html`<p>Use your platform account.</p>
      <form method="post">
        ${renderErrorMessage(failure?.message)} ${renderHiddenFields(parameters)}
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${failure?.email}"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required />
        <label for="password">Password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="current-password"
          enterkeyhint="go"
          required
          ${failure && html`aria-describedby="error" autofocus`} />
        <button type="submit">Sign in</button>
      </form>
      <p class="footnote">
        Forgotten your password? Ask your administrator for a link to set a new one.
      </p>`,
  );
}

export function renderInvalidSignInLink(parameterNames: string[]) {
  return renderPage(
    'This link is not valid',
    html`<p>Close this page, open the Doseline app and tap Sign in again.</p>
      <p class="hint">
        If it keeps happening, ask your administrator to check: ${parameterNames.join(', ')}.
      </p>`,
  );
}
