import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { sessions, tokenPairs } from '../../database/schema/auth.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../durations.js';
import { createApiClient } from '../../testing/apiClient.js';
import { advanceClock } from '../../testing/clock.js';
import { createAccount, createSignInClient } from '../../testing/signInClient.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();
const client = createSignInClient(server.url);
let account;
let tokens;

beforeEach(async () => {
  account = await createAccount(server);
  tokens = await client.signIn(account);
});

async function getNextTokens(previousTokens) {
  const response = await client.refreshTokens(previousTokens);
  expect(response.status).toBe(200);
  return response.body;
}

async function expectSessionEnded(sessionTokens) {
  expect((await client.getCurrentUser(sessionTokens)).status).toBe(401);
  expect((await client.refreshTokens(sessionTokens)).body.error).toBe('invalid_grant');
}

it('refreshes tokens without client_id', async () => {
  const fields = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };

  expect((await client.postForm('/auth/refresh', fields)).status).toBe(200);
});

describe('refresh', () => {
  it('replaces an expired access token', async () => {
    await server.database
      .update(tokenPairs)
      .set({ accessTokenExpiresAt: new Date(Date.now() - HOUR_MS) })
      .where(eq(tokenPairs.orgId, account.orgId));

    const newTokens = await getNextTokens(tokens);

    expect((await client.getCurrentUser(tokens)).status).toBe(401);
    expect((await client.getCurrentUser(newTokens)).status).toBe(200);
  });

  it('keeps the session when a lost response is retried 10 minutes later', async () => {
    await getNextTokens(tokens);
    advanceClock(10 * MINUTE_MS);

    const retriedTokens = await getNextTokens(tokens);

    expect((await client.getCurrentUser(await getNextTokens(retriedTokens))).status).toBe(200);
  });

  it.each([0, 4])('continues from response %i of 5 concurrent refreshes', async index => {
    const successors = await Promise.all(Array.from({ length: 5 }, () => getNextTokens(tokens)));

    expect((await client.refreshTokens(successors[index])).status).toBe(200);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const latestTokens = await getNextTokens(await getNextTokens(tokens));

    expect((await client.refreshTokens(tokens)).body.error).toBe('invalid_grant');
    await expectSessionEnded(latestTokens);
  });

  it('revokes the session when two successors of one token are redeemed', async () => {
    const firstSuccessor = await getNextTokens(tokens);
    const latestTokens = await getNextTokens(await getNextTokens(tokens));

    expect((await client.refreshTokens(firstSuccessor)).body.error).toBe('invalid_grant');
    await expectSessionEnded(latestTokens);
  });

  it('accepts only one of two successors that are redeemed concurrently', async () => {
    const successors = [await getNextTokens(tokens), await getNextTokens(tokens)];

    const responses = await Promise.all(successors.map(client.refreshTokens));

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('extends the session by 90 days', async () => {
    advanceClock(89 * DAY_MS);
    const newTokens = await getNextTokens(tokens);
    advanceClock(89 * DAY_MS);

    expect((await client.refreshTokens(newTokens)).status).toBe(200);
  });

  it('does not accept one kind of token as the other', async () => {
    await expectSessionEnded({
      access_token: tokens.refresh_token,
      refresh_token: tokens.access_token,
    });
  });
});

describe('end of a session', () => {
  it('ends at its expiry time', async () => {
    await server.database
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.userId, account.userId));

    await expectSessionEnded(tokens);
  });

  it("ends on sign-out, which keeps the user's other sessions", async () => {
    const otherTokens = await client.signIn(account);

    const response = await createApiClient(server.url, tokens.access_token).post('/auth/sign-out');

    expect(response.status).toBe(204);
    await expectSessionEnded(tokens);
    expect((await client.getCurrentUser(otherTokens)).status).toBe(200);
  });

  it('ends when the platform changes the password', async () => {
    await account.updateUser({ password: 'another password' });

    await expectSessionEnded(tokens);
  });

  it('ends when the user sets a password through a link', async () => {
    await client.postForm(await account.createPasswordLink(), { password: 'another password' });

    await expectSessionEnded(tokens);
  });

  it('continues when the platform repeats the same password', async () => {
    await account.updateUser({ password: account.password, disabled: false });

    expect((await client.getCurrentUser(tokens)).status).toBe(200);
  });

  it('ends with a 403 on refresh when the account is disabled', async () => {
    await account.updateUser({ disabled: true });

    expect((await client.getCurrentUser(tokens)).status).toBe(401);
    expect((await client.refreshTokens(tokens)).status).toBe(403);
  });

  it('does not resume when the account is enabled again', async () => {
    await account.updateUser({ disabled: true });
    await account.updateUser({ disabled: false });

    await expectSessionEnded(tokens);
    expect((await client.getCurrentUser(await client.signIn(account))).status).toBe(200);
  });
});
