import { eq } from 'drizzle-orm';
import * as openidClient from 'openid-client';
import { expect, it } from 'vitest';
import { authorizationCodes } from '../../database/schema/auth.js';
import { createApiClient } from '../../testing/apiClient.js';
import { APP_CLIENT, createAccount, createSignInClient } from '../../testing/signInClient.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
const client = createSignInClient(server.url);

it('lets openid-client sign in and refresh', async () => {
  const { email, password, userId } = await createAccount(server);
  const metadata = {
    issuer: server.url,
    authorization_endpoint: `${server.url}/auth/authorize`,
    token_endpoint: `${server.url}/auth/token`,
  };
  const configuration = new openidClient.Configuration(metadata, APP_CLIENT.client_id);
  openidClient.allowInsecureRequests(configuration);
  const pkceCodeVerifier = openidClient.randomPKCECodeVerifier();
  const expectedState = openidClient.randomState();
  const { pathname, search } = openidClient.buildAuthorizationUrl(configuration, {
    redirect_uri: APP_CLIENT.redirect_uri,
    code_challenge: await openidClient.calculatePKCECodeChallenge(pkceCodeVerifier),
    code_challenge_method: 'S256',
    state: expectedState,
    scope: 'offline_access',
  });

  const redirect = await client.postForm(pathname + search, { email, password });
  const callbackUrl = new URL(redirect.headers.get('Location'));
  const tokens = await openidClient.authorizationCodeGrant(configuration, callbackUrl, {
    pkceCodeVerifier,
    expectedState,
  });
  const newTokens = await openidClient.refreshTokenGrant(configuration, tokens.refresh_token, {
    scope: 'offline_access',
  });

  expect((await client.getCurrentUser(newTokens)).body.id).toBe(userId);
});

it('answers a code exchange with only the fields of the contract', async () => {
  const tokens = await client.signIn(await createAccount(server));

  expect(tokens).toEqual({
    access_token: expect.any(String),
    refresh_token: expect.any(String),
    token_type: 'Bearer',
    expires_in: expect.any(Number),
  });
});

it('redeems a code once, also under concurrent requests', async () => {
  const code = await client.requestCode(await createAccount(server));

  const responses = await Promise.all([1, 2, 3].map(() => client.exchangeCode(code)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
});

it.each([
  [{ code_verifier: 'a'.repeat(43) }, 'invalid_grant'],
  [{ code_verifier: '' }, 'invalid_grant'],
  [{ code: 'unknown' }, 'invalid_grant'],
  [{ code: '' }, 'invalid_request'],
  [{ code: 'a\0b' }, 'invalid_request'],
  [{ redirect_uri: 'https://other.example/callback' }, 'invalid_request'],
  [{ client_id: 'other-app' }, 'invalid_client'],
  [{ grant_type: '' }, 'invalid_request'],
  [{ grant_type: 'password' }, 'unsupported_grant_type'],
])('rejects an exchange with %j as %s', async (overrides, expectedError) => {
  const code = await client.requestCode(await createAccount(server));

  const response = await client.exchangeCode(code, overrides);

  expect(response.status).toBe(400);
  expect(response.body).toEqual({ error: expectedError, error_description: expect.any(String) });
});

it.each([
  ['no body', 400, undefined],
  ['a JSON body', 400, { grant_type: 'refresh_token' }],
  ['malformed JSON', 400, '{'],
  ['an oversize body', 413, 'a'.repeat(10_001)],
])('answers %s with %i and an RFC 6749 body', async (_description, expectedStatus, body) => {
  for (const path of ['/auth/token', '/auth/refresh']) {
    const response = await createApiClient(server.url).post(path, body);

    expect(response).toMatchObject({ status: expectedStatus, body: { error: 'invalid_request' } });
  }
});

it('rejects an expired code', async () => {
  const account = await createAccount(server);
  const code = await client.requestCode(account);
  await server.database
    .update(authorizationCodes)
    .set({ expiresAt: new Date(0) })
    .where(eq(authorizationCodes.userId, account.userId));

  expect((await client.exchangeCode(code)).body.error).toBe('invalid_grant');
});

it('rejects a code that was issued before a password change', async () => {
  const account = await createAccount(server);
  const code = await client.requestCode(account);
  await account.updateUser({ password: 'another password' });

  expect((await client.exchangeCode(code)).body.error).toBe('invalid_grant');
});

it('answers 403 to the code of a disabled account', async () => {
  const code = await client.requestCode(await createAccount(server, { disabled: true }));

  const response = await client.exchangeCode(code);

  expect(response).toMatchObject({ status: 403, body: { error: 'access_denied' } });
});
