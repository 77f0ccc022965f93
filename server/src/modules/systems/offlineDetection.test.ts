import { expect, it } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { startTestServer } from '../../testing/testServer.js';
import { detectOfflineSystems } from './offlineDetection.js';

const server = await startTestServer();

/** Runs the detection as if `minuteCount` minutes had passed, and returns the events it appends. */
async function detectAfter(pool, minuteCount) {
  await pool.readEvents();
  const now = new Date(pool.getTimestamp(-minuteCount));
  await pool.tenant.runTransaction(transaction =>
    detectOfflineSystems(transaction, { now, canNotify: true }),
  );
  return pool.readEvents();
}

async function createOnlinePool() {
  const pool = await createMonitoredPool(server);
  await pool.postValues([7.2, 0]);
  return pool;
}

it('notifies once, when a system has sent no reading for over 15 minutes', async () => {
  const pool = await createOnlinePool();

  expect(await detectAfter(pool, 15)).toEqual([]);
  expect(await detectAfter(pool, 16)).toMatchObject([
    {
      type: 'system_offline',
      systemStatus: 'offline',
      title: 'Main pool is offline',
      shouldNotify: true,
    },
  ]);
  expect(await detectAfter(pool, 1000)).toEqual([]);
});

it('ignores a system that has never sent a reading', async () => {
  expect(await detectAfter(await createMonitoredPool(server), 16)).toEqual([]);
});

it('ignores an archived system', async () => {
  const pool = await createOnlinePool();
  await pool.platformClient.delete(`/platform/systems/${pool.system.id}`);

  expect(await detectAfter(pool, 16)).toEqual([]);
});

it('appends system_online once, for a current reading and not for a backfill', async () => {
  const pool = await createMonitoredPool(server);
  await pool.postValues([7.2, 60]);
  await detectAfter(pool, 0);

  await pool.postValues([7.2, 30]);
  await pool.postValues([7.2, 1]);
  await pool.postValues([7.2, 0]);

  expect(await pool.readEvents()).toMatchObject([
    { type: 'system_online', systemStatus: 'ok', shouldNotify: false },
  ]);
});

it('delays the notification of a second outage until 6 hours after the first', async () => {
  const pool = await createOnlinePool();
  await detectAfter(pool, 20);
  await pool.postValues([7.2, -1]);

  expect(await detectAfter(pool, 30)).toMatchObject([
    { type: 'system_offline', shouldNotify: false },
  ]);
  expect(await detectAfter(pool, 379)).toEqual([]);
  expect(await detectAfter(pool, 380)).toMatchObject([
    { type: 'system_offline', shouldNotify: true },
  ]);
});
