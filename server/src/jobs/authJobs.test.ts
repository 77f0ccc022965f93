import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import {
  authorizationCodes,
  passwordLinks,
  rateLimits,
  sessions,
  tokenPairs,
} from '../database/schema/auth.js';
import { hashSecret } from '../http/secrets.js';
import { createAccount, createSignInClient } from '../testing/signInClient.js';
import { startTestServer } from '../testing/testServer.js';
import { createAuthJobs } from './authJobs.js';

const server = await startTestServer();
const { database } = server;
const client = createSignInClient(server.url);
const [job] = createAuthJobs(server);
let account;

beforeEach(async () => {
  account = await createAccount(server);
});

it.each([
  ['sessions', sessions],
  ['authorization codes', authorizationCodes],
  ['password links', passwordLinks],
])('deletes %s only after they expire', async (_title, table) => {
  const isAccountRow = eq(table.orgId, account.orgId);
  await client.requestCode(account);
  await account.createPasswordLink();

  await job.runTask();
  expect(await database.$count(table, isAccountRow)).toBeGreaterThan(0);

  await database
    .update(table)
    .set({ expiresAt: new Date(0) })
    .where(isAccountRow);
  await job.runTask();
  expect(await database.$count(table, isAccountRow)).toBe(0);
});

it.each([
  [-1, 0],
  [600_000, 1],
])('for a rate limit that expires in %i ms, keeps %i rows', async (offsetMs, expectedCount) => {
  const key = account.userId;
  await database.insert(rateLimits).values({ key, points: 1, expire: Date.now() + offsetMs });

  await job.runTask();

  expect(await database.$count(rateLimits, eq(rateLimits.key, key))).toBe(expectedCount);
});

it('deletes an old token pair only when it can no longer be redeemed', async () => {
  const superseded = await client.signIn(account);
  const lastRedeemed = (await client.refreshTokens(superseded)).body;
  const latest = (await client.refreshTokens(lastRedeemed)).body;
  await database
    .update(tokenPairs)
    .set({ accessTokenExpiresAt: new Date(0) })
    .where(eq(tokenPairs.orgId, account.orgId));

  await job.runTask();

  const rowCounts = [superseded, lastRedeemed, latest].map(tokens =>
    database.$count(tokenPairs, eq(tokenPairs.refreshTokenHash, hashSecret(tokens.refresh_token))),
  );
  expect(await Promise.all(rowCounts)).toEqual([0, 1, 1]);
});
