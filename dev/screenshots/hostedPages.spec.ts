import { expect } from '@playwright/test';
import { postForm } from '../demo/signIn';
import { test } from './support/fixtures';
import { pressButton } from './support/navigation';

test('the sign-in page', async ({ app, page, phone, organization, captureState }) => {
  const credentials = { email: (await organization.createUser()).email, password: 'incorrect' };
  async function submitForm() {
    await page.getByLabel('Email').fill(credentials.email);
    await page.getByLabel('Password', { exact: true }).fill(credentials.password);
    await pressButton(page, 'Sign in');
  }
  await pressButton(app, 'Sign in');
  const url = await phone.hostedPage.owner().getAttribute('src');
  await page.goto(url);
  await captureState('form', 'Email');

  await submitForm();
  await captureState('wrong-credentials', 'The email or password is incorrect.');

  await expect
    .poll(async () => (await postForm(url, credentials)).status, { intervals: [0], timeout: 0 })
    .toBe(429);
  await submitForm();
  await captureState('too-many-attempts', 'Too many attempts');

  await page.goto(url.replace(/\?.*/, ''));
  await captureState('invalid-link', 'This link is not valid');
});

test('the password page', async ({ page, organization, captureState }) => {
  const { id } = await organization.createUser({ password: undefined });
  const link = await organization.platform.requestJson(
    'POST',
    `/platform/users/${id}/password-link`,
  );
  await page.goto(link.url);
  await captureState('set-password', 'Set your password');

  await page.getByLabel('New password').fill('a new passphrase');
  await page.getByLabel('Repeat password').fill('a new passphrase');
  await pressButton(page, 'Save password');
  await captureState('password-saved', 'Password saved');
});
