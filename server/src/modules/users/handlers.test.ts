import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../database/schema/users.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { createAccount, createSignInClient } from '../../testing/signInClient.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer({ PUBLIC_URL: 'https://doseline.example/' });
const client = createSignInClient(server.url);

it('returns the signed-in user and the organisation name at /me', async () => {
  const account = await createAccount(server);

  const response = await client.getCurrentUser(await client.signIn(account));

  expect(response.body).toEqual({
    id: account.userId,
    email: account.email,
    displayName: 'Dana Weber',
    orgId: account.orgId,
    organizationName: 'Test Water',
    role: 'technician',
  });
});

it('applies a changed role to an existing session', async () => {
  const account = await createAccount(server);
  const tokens = await client.signIn(account);

  await account.updateUser({ role: 'viewer' });

  expect((await client.getCurrentUser(tokens)).body.role).toBe('viewer');
});

it('stores the email trimmed and in lower case', async () => {
  const account = await createAccount(server);

  const response = await account.updateUser({ email: ` NEW-${account.email} ` });

  expect(response.body.email).toBe(`new-${account.email}`);
});

it.each([
  ['r&d@example.com', 'R&D@example.com'],
  ['info@müller.example', 'info@xn--mller-kva.example'],
  ['info@xn--mller-kva.example', 'info@MÜLLER.example'],
])('signs in the user with email %s as %s', async (storedEmail, typedEmail) => {
  const prefix = randomUUID();
  const { password } = await createAccount(server, { email: prefix + storedEmail });

  const response = await client.submitCredentials({ email: prefix + typedEmail, password });

  expect(response.status).toBe(303);
});

it('stores the password as an argon2id hash', async () => {
  const { userId } = await createAccount(server);

  const [user] = await server.database.select().from(users).where(eq(users.id, userId));

  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it.each([undefined, null])(
  'keeps the stored password and disabled flag when both are %s',
  async value => {
    const account = await createAccount(server, { disabled: true });

    await account.updateUser({ password: value, disabled: value });

    expect((await client.signIn(account)).error).toBe('access_denied');
  },
);

it("returns 409 for the email of another organisation's user", async () => {
  const { email } = await createAccount(server);
  const account = await createAccount(server);

  const response = await account.updateUser({ email: email.toUpperCase() });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_conflict' } });
});

it("does not change another organisation's user of the same id", async () => {
  const account = await createAccount(server);
  const tokens = await client.signIn(account);
  const { platformClient } = await createTestOrganization(server);
  const profile = { email: `${randomUUID()}@example.com`, displayName: 'Other', role: 'viewer' };

  for (const password of ['first password', 'second password']) {
    await platformClient.put(`/platform/users/${account.userId}`, { ...profile, password });
  }

  expect((await client.getCurrentUser(tokens)).body.displayName).toBe('Dana Weber');
});

it.each([
  ['email', 'dana.example.com'],
  ['email', 'jörg@example.com'],
  ['email', 'dana@example.com/path'],
  ['displayName', '  '],
  ['role', 'administrator'],
  ['password', 'seven77'],
  ['disabled', 'true'],
])('returns 422 naming %s when it is %j', async (name, value) => {
  const account = await createAccount(server, { password: undefined });

  const response = await account.updateUser({ [name]: value });

  expect(response.status).toBe(422);
  expect(response.body.message).toContain(`${name}: `);
});

it('does not repeat a rejected password in the error', async () => {
  const account = await createAccount(server);

  const response = await account.updateUser({ password: 'seven77' });

  expect(response.body.message).not.toContain('seven77');
});

it('builds a password link on PUBLIC_URL', async () => {
  const { platformClient, userId } = await createAccount(server);

  const { body } = await platformClient.post(`/platform/users/${userId}/password-link`);

  expect(body.url).toMatch(/^https:\/\/doseline\.example\/auth\/password\?token=[\w-]{43}$/);
  expect(Date.parse(body.expiresAt)).toBeGreaterThan(Date.now());
});
