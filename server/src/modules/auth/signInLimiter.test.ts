import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../durations.js';
import { createAccount, createSignInClient } from '../../testing/signInClient.js';
import { startTestServer } from '../../testing/testServer.js';
import { createSignInLimiter } from './signInLimiter.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
let networkCount = 0;
let account;
let network;
let client;

beforeEach(async () => {
  account = await createAccount(server);
  network = `192.0.2.${++networkCount}`;
  client = createSignInClient(server.url, { 'X-Forwarded-For': network });
});

afterEach(() => vi.useRealTimers());

function submitWrongPasswords(attemptCount, email = account.email) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => client.submitCredentials({ email, password: 'x' })),
  );
}

it('refuses even the right password after 10 failures, and says for how long', async () => {
  vi.setSystemTime(Date.now());
  await submitWrongPasswords(10);

  const response = await client.submitCredentials(account);

  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toBe('900');
  expect(response.bytes.toString()).toContain('Too many attempts. Try again in 15 minutes.');
});

it('verifies only 10 concurrent guesses, for an unknown email too', async () => {
  const responses = await submitWrongPasswords(15, 'unknown@example.com');

  expect(responses.filter(response => response.status === 429)).toHaveLength(5);
});

it("does not lock a user out through another network's failures", async () => {
  await submitWrongPasswords(15);
  const userClient = createSignInClient(server.url, { 'X-Forwarded-For': '198.51.100.1' });

  expect((await userClient.submitCredentials(account)).status).toBe(303);
});

it('does not lock out a colleague on the same network', async () => {
  await submitWrongPasswords(15);

  expect((await client.submitCredentials(await createAccount(server))).status).toBe(303);
});

it('resets the count after a successful sign-in', async () => {
  await submitWrongPasswords(9);
  await client.signIn(account);

  expect((await client.submitCredentials(account)).status).toBe(303);
});

it('resets the count after 15 minutes', async () => {
  await submitWrongPasswords(11);
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS);

  expect((await client.submitCredentials(account)).status).toBe(303);
});

it.each([
  [99, 303],
  [100, 429],
])('after failures for %i other emails, answers the network with %i', async (count, expected) => {
  const limiter = createSignInLimiter(server.database);
  for (let index = 0; index < count; index++) {
    await limiter.countAttempt({ email: `${index}@example.com`, network });
  }

  expect((await client.submitCredentials(account)).status).toBe(expected);
  expect((await client.submitCredentials(account)).status).toBe(expected);
});
