import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const getSignInButton = app => getButton(app, 'Sign in');
const getHomeTab = app => app.getByRole('tab', { name: 'Systems' });

test('acceptance check 1: a fresh install shows Sign-in and no permission prompt', async ({
  app,
  phone,
}) => {
  await expect(getSignInButton(app)).toBeVisible();

  expect(await phone.evaluate(({ prompts }) => prompts.permission.requests)).toEqual([]);
});

test('acceptance check 2: signing in lists exactly the 2 systems and offers the fingerprint once', async ({
  app,
  phone,
  organization,
  otherOrganization,
}) => {
  await organization.createSystem({ name: 'Hotel pool' });
  await organization.createSystem({ name: 'Spa pool' });
  await otherOrganization.createSystem({ name: 'Foreign pool' });
  const user = await organization.createUser();
  const offer = app.getByText('Use fingerprint sign-in?');

  await phone.signIn(user, { dismissOffer: false });

  await expect(offer).toBeVisible();
  await app.getByRole('button', { name: 'Not now' }).click();
  await expect(app.getByText(/^\w+ pool$/)).toHaveText(['Hotel pool', 'Spa pool']);

  await phone.setState({ keychainSecret: null });
  await phone.relaunchApp();
  await phone.signIn(user, { dismissOffer: false });
  await expect(app.getByText('Hotel pool')).toBeVisible();
  await expect(offer).toBeHidden();
});

test('acceptance check 3: three failed fingerprints open the hosted sign-in', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const user = await organization.createUser();
  await phone.signIn(user, { dismissOffer: false });
  await app.getByRole('button', { name: 'Use fingerprint' }).click();
  await page.getByRole('button', { name: 'Touch the sensor' }).click();
  await phone.relaunchApp();

  for (let attempt = 1; attempt <= 3; attempt += 1) {
    await page.getByRole('button', { name: 'Use a wrong finger' }).click();
  }

  await expect(phone.hostedPage.getByLabel('Email')).toBeVisible();
  await expect(getHomeTab(app)).toHaveCount(0);
  await phone.submitCredentials(user);
  await expect(getHomeTab(app)).toBeVisible();
});

test('shows "No connection – try again" without a network', async ({ app, phone }) => {
  await phone.setState({ networkMode: 'offline' });

  await getSignInButton(app).click();

  await expect(app.getByText('No connection – try again')).toBeVisible();
});

test('shows "Account not found or no access" when the code exchange gets a 403', async ({
  app,
  page,
  phone,
  organization,
}) => {
  const user = await organization.createUser();
  await page.route('**/auth/token', async route => {
    await organization.createUser({ ...user, password: undefined, disabled: true });
    await route.continue();
  });

  await phone.signIn(user, { dismissOffer: false });

  await expect(app.getByText('Account not found or no access')).toBeVisible();
});

test('signs in with a password that was set through a single-use link', async ({
  app,
  context,
  phone,
  organization,
}) => {
  const { id, email } = await organization.createUser({ password: undefined });
  const { url } = await organization.platform.requestJson(
    'POST',
    `/platform/users/${id}/password-link`,
  );
  const password = 'a new passphrase';
  const linkPage = await context.newPage();

  await linkPage.goto(url);
  await linkPage.getByLabel('New password').fill(password);
  await linkPage.getByLabel('Repeat password').fill(password);
  await linkPage.getByRole('button', { name: 'Save password' }).click();

  await expect(linkPage.getByRole('heading')).toHaveText('Password saved');
  await linkPage.goto(url);
  await expect(linkPage.getByRole('heading')).toHaveText('This link is not valid');
  await linkPage.close();
  await phone.signIn({ email, password });
  await expect(getHomeTab(app)).toBeVisible();
});

test('keeps the session when a refresh response is lost', async ({ app, phone, organization }) => {
  await phone.signIn(await organization.createUser());
  await phone.injectFault({ path: '/auth/refresh', fault: 'lostResponse', count: 1 });
  const tokens = JSON.parse(await phone.evaluate(({ getState }) => getState().keychainSecret));
  await phone.setState({ keychainSecret: JSON.stringify({ ...tokens, accessToken: 'expired' }) });

  await phone.relaunchApp();

  await organization.createSystem({ name: 'New pool' });
  await expect(app.getByText('New pool')).toBeVisible();
  const requests = await phone.evaluate(({ network }) => network.requests);
  expect(requests.filter(({ path }) => path === '/auth/refresh').length).toBeGreaterThan(1);
});
