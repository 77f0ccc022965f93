import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { migrateDatabase } from '../database/migrate.js';
import { events } from '../database/schema/events.js';
import { readings } from '../database/schema/readings.js';
import { DAY_MS, MINUTE_MS } from '../durations.js';
import { advanceClock } from '../testing/clock.js';
import { createMonitoredPool } from '../testing/monitoredPool.js';
import { createTemporaryDatabase } from '../testing/temporaryDatabase.js';
import { startTestServer } from '../testing/testServer.js';
import { createMonitoringJobs } from './monitoringJobs.js';

const MINUTES_PER_DAY = 1440;

// The jobs change every organisation, so they cannot share a database with other test files.
const { url, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);
await migrateDatabase(url);
const server = await startTestServer({ DATABASE_URL: url });

function findJob(name, configOverrides) {
  const config = { ...server.config, ...configOverrides };
  return createMonitoringJobs({ ...server, config }).find(job => job.name === name);
}

it('delays offline notifications of every organisation until 15 minutes after the start', async () => {
  const pools = [await createMonitoredPool(server), await createMonitoredPool(server)];
  for (const pool of pools) await pool.postValues([7.2, 20]);
  const job = findJob('detect-offline-systems');

  await job.runTask();
  advanceClock(15 * MINUTE_MS);
  await job.runTask();

  for (const pool of pools) {
    expect(await pool.readEvents()).toMatchObject([
      { type: 'system_offline', shouldNotify: false },
      { type: 'system_offline', shouldNotify: true },
    ]);
  }
});

it('continues with the other organisations when a job fails for one', async () => {
  const failingPool = await createMonitoredPool(server);
  const otherPool = await createMonitoredPool(server);
  for (const pool of [failingPool, otherPool]) await pool.postValues([7.2, 20]);
  await server.database.execute(
    sql.raw(`alter table events add check (org_id <> '${failingPool.orgId}') not valid`),
  );

  await findJob('detect-offline-systems').runTask();

  expect(await otherPool.readEvents()).toMatchObject([{ type: 'system_offline' }]);
});

it.each([
  [6, 2],
  [8, 1],
])('after %d days keeps %d of 2 events', async (dayCount, expectedCount) => {
  const pool = await createMonitoredPool(server);
  await pool.postValues([9, 0]);
  advanceClock(dayCount * DAY_MS);

  await findJob('delete-expired-events').runTask();

  expect(await server.database.$count(events, eq(events.orgId, pool.orgId))).toBe(expectedCount);
});

it('schedules no deletion of readings without READING_RETENTION_DAYS', () => {
  expect(findJob('delete-expired-readings')).toBeUndefined();
});

it('deletes the readings and rollups that are older than READING_RETENTION_DAYS', async () => {
  const pool = await createMonitoredPool(server);
  await pool.postValues([7.1, 2 * MINUTES_PER_DAY + 31], [7.2, 2 * MINUTES_PER_DAY - 5]);

  await findJob('delete-expired-readings', { readingRetentionDays: 2 }).runTask();

  expect(await server.database.$count(readings, eq(readings.orgId, pool.orgId))).toBe(1);
  expect((await pool.getSeries('7d')).buckets).toMatchObject([{ average: 7.2 }]);
});
