import { afterEach, expect, it, vi } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

const VALUES_BY_TIME = { '10:00': 7, '10:29': 8, '10:30': 7.25, '11:40': 7.5, '11:50': 7 };

afterEach(() => vi.useRealTimers());

it.each([
  ['in one batch', ['10:00 10:29 10:30 11:40 11:50']],
  ['oldest first', ['10:00', '10:29', '10:30', '11:40', '11:50']],
  ['newest first', ['11:50', '11:40', '10:30', '10:29', '10:00']],
  ['late, in the batch that completes their bucket', ['10:29', '10:00 10:30', '11:40 11:50']],
  ['twice', ['10:00 10:29', '10:00 10:29 10:30 11:40', '10:00 10:30 11:40 11:50']],
])('counts each reading once in the 7d series when they arrive %s', async (_order, batches) => {
  const pool = await createMonitoredPool(server);
  vi.setSystemTime('2026-03-10T13:00:00Z');

  for (const batch of batches) {
    const readings = batch
      .split(' ')
      .map(time => ({ pointId: 'ph', ts: `2026-03-10T${time}:00Z`, value: VALUES_BY_TIME[time] }));
    await postReadings(pool, readings);
  }

  expect((await pool.getSeries('7d')).buckets).toEqual([
    { ts: '2026-03-10T10:00:00.000Z', min: 7, max: 8, average: 7.5, readingCount: 2 },
    { ts: '2026-03-10T10:30:00.000Z', min: 7.25, max: 7.25, average: 7.25, readingCount: 1 },
    { ts: '2026-03-10T11:30:00.000Z', min: 7, max: 7.5, average: 7.25, readingCount: 2 },
  ]);
});
