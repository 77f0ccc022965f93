import { afterEach, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../durations.js';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

/** Signs in by the real clock, which PostgreSQL checks tokens against, and then fixes `Date`. */
async function createPoolAtTime(time) {
  const pool = await createMonitoredPool(server);
  vi.setSystemTime(time);
  return pool;
}

afterEach(() => vi.useRealTimers());

it('keeps both extremes of 60,480 readings, in at most 400 buckets for each range', async () => {
  const pool = await createMonitoredPool(server);
  const entries = Array.from({ length: 60_480 }, (_, index) => [
    { 100: 9.4, 300: 5.1 }[index] ?? 7.2,
    index / 6,
  ]);
  while (entries.length > 0) await pool.postValues(...entries.splice(0, 10_000));

  for (const range of ['1h', '24h', '7d']) {
    const { buckets } = await pool.getSeries(range);

    expect(buckets.length).toBeLessThanOrEqual(400);
    expect(Math.max(...buckets.map(bucket => bucket.max))).toBe(9.4);
    expect(Math.min(...buckets.map(bucket => bucket.min))).toBe(5.1);
  }
});

it.each(['1h', '24h', '7d'])('aggregates the readings of several requests at %s', async range => {
  const pool = await createPoolAtTime('2026-03-10T12:10:00Z');

  for (const [index, value] of [7.5, 8, 7, 7.5].entries()) {
    await postReadings(pool, [{ pointId: 'ph', ts: `2026-03-10T12:00:0${index}Z`, value }]);
  }

  expect((await pool.getSeries(range)).buckets).toEqual([
    { ts: '2026-03-10T12:00:00.000Z', min: 7, max: 8, average: 7.5, readingCount: 4 },
  ]);
});

it.each([
  ['1h', '2026-03-10T11:12:05.000Z', '2026-03-10T12:12:05.000Z'],
  ['24h', '2026-03-09T12:12:05.000Z', '2026-03-10T12:12:05.000Z'],
  ['7d', '2026-03-03T12:12:05.000Z', '2026-03-10T12:12:05.000Z'],
  ['7d', '2026-03-03T12:30:00.000Z', '2026-03-10T12:30:00.000Z'],
])('starts the %s series exactly at %s', async (range, startTime, endTime) => {
  const pool = await createPoolAtTime(endTime);

  await postReadings(pool, [
    { pointId: 'ph', ts: new Date(Date.parse(startTime) - 1), value: 8 },
    { pointId: 'ph', ts: startTime, value: 7 },
  ]);

  expect(await pool.getSeries(range)).toMatchObject({
    startTime,
    endTime,
    buckets: [{ ts: startTime, max: 7, readingCount: 1 }],
  });
});

it.each(['24h', '7d'])('omits the buckets of a gap at %s', async range => {
  const pool = await createPoolAtTime('2026-03-10T12:00:00Z');
  const timestamps = ['2026-03-10T02:00:00.000Z', '2026-03-10T08:00:00.000Z'];

  await postReadings(
    pool,
    timestamps.map(ts => ({ pointId: 'ph', ts, value: 7.2 })),
  );

  expect((await pool.getSeries(range)).buckets.map(bucket => bucket.ts)).toEqual(timestamps);
});

it.each(['24h', '7d'])('keeps both occurrences of a repeated local hour at %s', async range => {
  const pool = await createPoolAtTime('2026-10-25T06:00:00Z');

  await postReadings(pool, [
    { pointId: 'ph', ts: '2026-10-25T02:30:00+01:00', value: 7.4 },
    { pointId: 'ph', ts: '2026-10-25T02:30:00+02:00', value: 7.2 },
  ]);

  expect((await pool.getSeries(range)).buckets).toMatchObject([
    { ts: '2026-10-25T00:30:00.000Z', average: 7.2 },
    { ts: '2026-10-25T01:30:00.000Z', average: 7.4 },
  ]);
});

it('ends at a latest reading that is ahead of the server clock', async () => {
  const pool = await createMonitoredPool(server);

  await pool.postValues([7.2, -4]);

  expect(await pool.getSeries('1h')).toMatchObject({
    endTime: pool.getTimestamp(-4),
    buckets: [{ average: 7.2 }],
  });
});

it('defaults to 24 hours', async () => {
  const { viewerClient } = await createMonitoredPool(server);

  const { body } = await viewerClient.get('/points/ph/readings');

  expect(Date.parse(body.endTime) - Date.parse(body.startTime)).toBe(DAY_MS);
});
