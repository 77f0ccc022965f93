import { afterAll, afterEach, expect, it } from 'vitest';
import { createAccount, createSignInClient } from '../testing/signInClient.js';
import { lockTable } from '../testing/tableLock.js';
import { createTemporaryDatabase, runMaintenanceStatement } from '../testing/temporaryDatabase.js';
import { startTestServer } from '../testing/testServer.js';
import { migrateDatabase } from './migrate.js';

const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

const { name, url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);
await migrateDatabase(databaseUrl);
const server = await startTestServer({ DATABASE_URL: databaseUrl });
const account = await createAccount(server);
const client = createSignInClient(server.url);

async function startOutage() {
  await runMaintenanceStatement(`alter database ${name} allow_connections false`);
  await runMaintenanceStatement(
    `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}'`,
  );
}

function endOutage() {
  return runMaintenanceStatement(`alter database ${name} allow_connections true`);
}

afterEach(endOutage);

it.each(['/health', '/me'])('answers %s with 503 during an outage and 200 after it', async path => {
  await startOutage();
  expect(await account.viewerClient.get(path)).toMatchObject(UNAVAILABLE);

  await endOutage();
  expect((await account.viewerClient.get(path)).status).toBe(200);
});

it('rolls back a transaction whose connection is terminated, and releases its client', async () => {
  const lock = await lockTable(databaseUrl, 'password_links');
  const pendingResponse = account.updateUser({ password: 'another password' });
  await lock.waitUntilBlocking();

  await startOutage();

  expect(await pendingResponse).toMatchObject(UNAVAILABLE);
  expect(server.database.$client.totalCount).toBe(0);
  await endOutage();
  expect(await client.signIn(account)).toHaveProperty('access_token');
});

it('keeps a session whose refresh falls into an outage', async () => {
  const tokens = await client.signIn(account);

  await startOutage();
  expect(await client.refreshTokens(tokens)).toMatchObject(UNAVAILABLE);

  await endOutage();
  expect((await client.refreshTokens(tokens)).status).toBe(200);
});

it('answers the sign-in form with a page during an outage', async () => {
  await startOutage();

  const response = await client.submitCredentials(account);

  expect(response.status).toBe(503);
  expect(response.headers.get('Content-Type')).toContain('text/html');
  expect(response.bytes.toString()).toContain('Try again in a few minutes');
});
