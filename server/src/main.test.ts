import { join } from 'node:path';
import { afterAll, describe, expect, inject, it, onTestFinished } from 'vitest';
import { createDatabase } from './database/client.js';
import { migrateDatabase } from './database/migrate.js';
import { openListener } from './http/listener.js';
import { createLogger } from './logger.js';
import { createTestOrganization } from './testing/organizationFactory.js';
import { spawnEntryPoint, startServerProcess } from './testing/serverProcess.js';
import { lockTable } from './testing/tableLock.js';
import { createTemporaryDatabase } from './testing/temporaryDatabase.js';

const storageDirectory = join(inject('temporaryDirectory'), 'main');
const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
const database = createDatabase(databaseUrl, createLogger('silent'));
await migrateDatabase(databaseUrl);

afterAll(async () => {
  await database.$client.end();
  await dropDatabase();
});

async function expectStartupError(overrides, expectedText) {
  const environment = { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory, PORT: '0' };

  const { exitCode, stderr } = await spawnEntryPoint(['src/main.ts'], {
    ...environment,
    ...overrides,
  }).exit;

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

describe('start', () => {
  it.each([
    ['DATABASE_URL', 'is missing', ''],
    ['DATABASE_URL', 'names no database', new URL('/doseline_missing', databaseUrl).href],
    ['STORAGE_DIRECTORY', 'is a file', 'package.json'],
  ])('fails with one line when %s %s', async (name, _title, value) => {
    await expectStartupError({ [name]: value }, name);
  });

  it('names the migrate command when migrations are pending', async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.dropDatabase);

    await expectStartupError({ DATABASE_URL: emptyDatabase.url }, 'npm run -s cli -- migrate');
  });

  it('names PORT when the port is in use', async () => {
    const listener = await openListener('127.0.0.1', 0);
    onTestFinished(() => listener.close());

    await expectStartupError({ PORT: String(listener.address().port) }, 'set PORT');
  });
});

describe('SIGTERM', () => {
  it('refuses new connections, completes an active request and exits with 0', async () => {
    const { url, sendSignal, exit } = await startServerProcess({ databaseUrl, storageDirectory });
    const { viewerClient } = await createTestOrganization({ url, database });
    const lock = await lockTable(databaseUrl, 'users');
    const pendingResponse = viewerClient.get('/me');
    await lock.waitUntilBlocking();

    sendSignal('SIGTERM');
    await expect
      .poll(() => viewerClient.get('/health').catch(error => error.cause.code), { timeout: 20_000 })
      .toBe('ECONNREFUSED');
    await lock.releaseLock();

    expect((await pendingResponse).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });

  it('answers a long poll with an empty page', async () => {
    const { url, sendSignal } = await startServerProcess({ databaseUrl, storageDirectory });
    const { viewerClient } = await createTestOrganization({ url, database });
    const { nextCursor } = (await viewerClient.get('/events')).body;
    const lock = await lockTable(databaseUrl, 'users');
    const pendingResponse = viewerClient.get(`/events?cursor=${nextCursor}&waitSeconds=50`);
    await lock.waitUntilBlocking();
    await lock.releaseLock();

    sendSignal('SIGTERM');

    expect((await pendingResponse).body).toEqual({ items: [], nextCursor });
  });
});
