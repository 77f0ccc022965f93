import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const LIGHT_TEXT_COLOR = 'rgb(15, 28, 34)';
const DARK_TEXT_COLOR = 'rgb(242, 247, 248)';

test('acceptance check 11: choosing Light on a dark device applies at once and survives a restart', async ({
  app,
  phone,
  organization,
}) => {
  await phone.setState({ colorScheme: 'dark' });
  await phone.signIn(await organization.createUser());
  await app.getByRole('tab', { name: 'Settings' }).click();
  await expect(app.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);

  await app.getByRole('radio', { name: 'Light' }).click();

  await expect(app.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', LIGHT_TEXT_COLOR);
  await phone.relaunchApp();
  await expect(app.getByRole('heading', { name: 'Systems', exact: true })).toHaveCSS(
    'color',
    LIGHT_TEXT_COLOR,
  );
  expect(await phone.evaluate(({ getState }) => getState().colorSchemeOverride)).toBe('light');
});

test('acceptance check 12: signing out removes local data and downloads, and the next launch shows Sign-in', async ({
  app,
  phone,
  organization,
}) => {
  const listFilePaths = () => phone.evaluate(({ disk }) => disk.listFilePaths());
  await organization.createDocument((await organization.createSystem()).id);
  await phone.signIn(await organization.createUser());
  await app.getByText('Main pool').click();
  await app.getByRole('tab', { name: 'Documents' }).click();
  await app.getByText('Operating manual').click();
  await getButton(app, 'Download').click();
  await expect
    .poll(listFilePaths)
    .toContainEqual(expect.stringMatching(/^(?!.*\/cache\/).*\.pdf$/));
  await phone.relaunchApp();

  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('button', { name: 'Sign out now' }).click();

  const signInButton = getButton(app, 'Sign in');
  await expect(signInButton).toBeVisible();
  expect(await listFilePaths()).toEqual([]);
  expect(await phone.evaluate(({ getState }) => getState().keychainSecret)).toBeNull();
  await phone.relaunchApp();
  await expect(signInButton).toBeVisible();
});

test('a dismissed notification offer does not return, and asks for no permission', async ({
  app,
  phone,
  organization,
}) => {
  await organization.createSystem();
  await phone.signIn(await organization.createUser());
  await app.getByRole('tab', { name: 'Monitoring' }).click();

  await app.getByRole('button', { name: 'No thanks' }).click();
  await phone.relaunchApp();
  await app.getByRole('tab', { name: 'Monitoring' }).click();

  await expect(getButton(app, /^pH/)).toBeVisible();
  await expect(app.getByText('Get notified of alarms')).toBeHidden();
  expect(await phone.evaluate(({ prompts }) => prompts.permission.requests)).toEqual([]);
});
