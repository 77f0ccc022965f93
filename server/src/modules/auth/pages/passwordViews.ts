import { html } from 'hono/html';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../users/schemas.js';
import { renderErrorMessage, renderHiddenFields, renderPage } from './layout.js';

export const PASSWORD_LENGTH_MESSAGE = `Use between ${MIN_PASSWORD_LENGTH} and ${MAX_PASSWORD_LENGTH} characters.`;
export const PASSWORD_MISMATCH_MESSAGE = 'The two passwords do not match. Type them again.';

/** The hidden `username` input tells a password manager which account to save. */
export function renderPasswordForm(token: string, email: string, errorMessage?: string) {
  return renderPage(
    'Set your password',
    html`<p>For <strong>${email}</strong></p>
      <form method="post">
        ${renderErrorMessage(errorMessage)} ${renderHiddenFields({ token })}
        <input type="email" value="${email}" autocomplete="username" readonly hidden />
        <label for="password">New password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="new-password"
          minlength="${MIN_PASSWORD_LENGTH}"
          aria-describedby="${errorMessage ? 'error' : 'hint'}"
          required />
        <p id="hint" class="hint">At least ${MIN_PASSWORD_LENGTH} characters.</p>
        <label for="confirmation">Repeat password</label>
        <input
          id="confirmation"
          name="confirmation"
          type="password"
          autocomplete="new-password"
          required />
        <button type="submit">Save password</button>
      </form>`,
  );
}

export function renderPasswordSaved() {
  return renderPage(
    'Password saved',
    html`<p>Open the Doseline app and sign in with your new password.</p>`,
  );
}

export function renderInvalidPasswordLink() {
  return renderPage(
    'This link is not valid',
    html`<p>It has expired or has already been used. Ask your administrator for a new link.</p>`,
  );
}
