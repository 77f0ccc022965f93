import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { passwordLinks } from '../../../database/schema/auth.js';
import { createApiClient } from '../../../testing/apiClient.js';
import { createAccount, createSignInClient } from '../../../testing/signInClient.js';
import { startTestServer } from '../../../testing/testServer.js';

const PASSWORD = 'a new password';

const server = await startTestServer();
const client = createSignInClient(server.url);
let account;
let linkPath;

beforeEach(async () => {
  account = await createAccount(server, { password: undefined });
  linkPath = await account.createPasswordLink();
});

function openLink() {
  return createApiClient(server.url).get(linkPath);
}

function submitPassword(password, confirmation = password) {
  return client.postForm(linkPath, { password, confirmation });
}

it('shows whose password is set, however often the link is opened', async () => {
  await openLink();

  expect((await openLink()).bytes.toString()).toContain(account.email);
});

it('sets the password with which the user then signs in', async () => {
  const response = await submitPassword(PASSWORD);

  expect(response.bytes.toString()).toContain('Password saved');
  expect(await client.signIn({ ...account, password: PASSWORD })).toHaveProperty('access_token');
});

it('redeems a link once, also under concurrent requests', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => submitPassword(PASSWORD)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
});

it.each([
  ['7 characters', 'a'.repeat(7), undefined, 'Use between 8 and 200 characters'],
  ['201 characters', 'a'.repeat(201), undefined, 'Use between 8 and 200 characters'],
  ['a different confirmation', PASSWORD, 'a mistyped password', 'do not match'],
  ['an empty confirmation', PASSWORD, '', 'do not match'],
])('rejects %s and keeps the link', async (_title, password, confirmation, expectedMessage) => {
  const response = await submitPassword(password, confirmation);

  expect(response.status).toBe(422);
  expect(response.bytes.toString()).toContain(expectedMessage);
  expect((await openLink()).status).toBe(200);
});

function expireLink() {
  return server.database
    .update(passwordLinks)
    .set({ expiresAt: new Date(0) })
    .where(eq(passwordLinks.userId, account.userId));
}

it.each([
  ['it expires', expireLink],
  ['a newer link is created', () => account.createPasswordLink()],
  ['the email changes', () => account.updateUser({ email: `new-${account.email}` })],
  ['the platform sets a password', () => account.updateUser({ password: PASSWORD })],
  ['the account is disabled', () => account.updateUser({ disabled: true })],
])('rejects the link after %s', async (_title, invalidateLink) => {
  await invalidateLink();

  expect((await openLink()).bytes.toString()).toContain('This link is not valid');
  expect((await submitPassword(PASSWORD)).status).toBe(400);
});
