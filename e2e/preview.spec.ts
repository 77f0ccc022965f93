import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

test.use({ viewport: { width: 1280, height: 920 } });

test.beforeEach(async ({ organization, phone, app }) => {
  await organization.createSystem({ name: 'Main pool' });
  await phone.signIn(await organization.createUser());
  await expect(app.getByText('Main pool')).toBeVisible();
});

test('keeps the session and stored data when the page reloads offline', async ({ page, app }) => {
  await page
    .getByRole('group', { name: 'Network' })
    .getByRole('button', { name: 'Offline' })
    .click();
  await expect(app.getByText(/^Offline – /)).toBeVisible();

  await page.reload();

  await expect(app.getByText('Main pool')).toBeVisible();
  await expect(app.getByText(/^Offline – /)).toBeVisible();
});

test('shows Sign-in after a reinstall from the control panel', async ({ page, app }) => {
  await page.getByRole('button', { name: 'Reinstall' }).click();

  await expect(getButton(app, 'Sign in')).toBeVisible();
});
