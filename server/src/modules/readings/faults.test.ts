import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { migrateDatabase } from '../../database/migrate.js';
import { runOwnerTransaction } from '../../database/tenant.js';
import { createApiClient } from '../../testing/apiClient.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { createTestSystem, postReadings } from '../../testing/systemFactory.js';
import { createTemporaryDatabase } from '../../testing/temporaryDatabase.js';
import { startTestServer } from '../../testing/testServer.js';

const POINT_COUNT = 12;
const READING_COUNT = POINT_COUNT * 100;
const APPLICATION_NAME = 'server-under-test';
const CONSISTENT_STATE = {
  readingCount: READING_COUNT,
  rollupMismatchCount: 0,
  latestMismatchCount: 0,
  alarmCount: POINT_COUNT,
  alarmEventCount: POINT_COUNT,
};

const { url, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);
await migrateDatabase(url);
const server = await startTestServer({ DATABASE_URL: url });

const serverConnections = sql`pg_stat_activity
  where datname = current_database() and application_name = ${APPLICATION_NAME}`;

/** `readings` is in time order, and every value is above its alarm limit and exact in binary. */
async function createFleet() {
  const organization = await createTestOrganization(server);
  const systems = await Promise.all(
    Array.from({ length: POINT_COUNT / 2 }, () =>
      createTestSystem(organization, { points: [{}, {}] }),
    ),
  );
  const points = systems.flatMap(system => system.points);
  const startTimeMs = Date.now() - READING_COUNT * 5000;
  const readings = Array.from({ length: READING_COUNT }, (_, index) => ({
    pointId: points[index % POINT_COUNT].id,
    ts: new Date(startTimeMs + index * 5000),
    value: 9 + (index % 7) / 4,
  }));
  return { ...organization, readings };
}

function shuffleItems(items, seed) {
  return items
    .map((item, index) => ({ item, sortKey: hash('sha256', `${seed}/${index}`) }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ item }) => item);
}

async function getStoredState({ tenant }) {
  const { rows } = await tenant.runTransaction(transaction =>
    transaction.execute(sql`
      with expected_rollups as (
        select org_id, point_id, date_bin('30 minutes', ts, 'epoch'),
          min(value), max(value), sum(value), count(*)
        from readings
        where ts < (select date_bin('30 minutes', latest_ts, 'epoch') from points where id = point_id)
        group by 1, 2, 3
      ), rollup_mismatches as (
        (table expected_rollups except table reading_rollups)
        union all (table reading_rollups except table expected_rollups)
      ), latest_mismatches as (
        (select distinct on (point_id) point_id, ts, value from readings order by point_id, ts desc)
        except select id, latest_ts, latest_value from points
      )
      select (select count(*)::int from readings) as "readingCount",
        (select count(*)::int from rollup_mismatches) as "rollupMismatchCount",
        (select count(*)::int from latest_mismatches) as "latestMismatchCount",
        (select count(*)::int from alarms) as "alarmCount",
        (select count(*)::int from events where type = 'alarm_opened') as "alarmEventCount"`),
  );
  return rows[0];
}

async function startServerUnderTest({ apiKey }) {
  const databaseUrl = new URL(url);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const serverProcess = await startServerProcess({
    ...server.config,
    databaseUrl: databaseUrl.href,
  });
  return { ...serverProcess, platformClient: createApiClient(serverProcess.url, apiKey) };
}

async function countBlockedAlarmWrites() {
  const { rowCount } = await server.database.execute(
    sql`select from ${serverConnections} and wait_event = 'relation'`,
  );
  return rowCount;
}

/** Calls `injectFault` after the request has inserted its readings and before it commits. */
async function interruptIngest({ platformClient }, readings, injectFault) {
  return runOwnerTransaction(server.database, async transaction => {
    await transaction.execute(sql`lock table alarms in share mode`);
    const outcome = platformClient.post('/platform/readings', { readings }).catch(error => error);
    await expect.poll(countBlockedAlarmWrites, { timeout: 30_000 }).toBe(1);
    await injectFault();
    return outcome;
  });
}

it('neither deadlocks nor opens an alarm twice for overlapping shuffled batches', async () => {
  const fleet = await createFleet();
  const batches = [1, 2, 3, 4].flatMap(seed => {
    const readings = shuffleItems(fleet.readings, seed);
    return [readings.slice(0, 3), readings.slice(3, 400), readings.slice(400)];
  });

  const results = await Promise.all(batches.map(batch => postReadings(fleet, batch)));

  expect(results.reduce((sum, result) => sum + result.acceptedCount, 0)).toBe(READING_COUNT);
  expect(await getStoredState(fleet)).toEqual(CONSISTENT_STATE);
});

it('keeps exactly the acknowledged readings when the server is killed during ingest', async () => {
  const fleet = await createFleet();
  const firstProcess = await startServerUnderTest(fleet);
  await postReadings(firstProcess, fleet.readings.slice(0, 500));

  const outcome = await interruptIngest(firstProcess, fleet.readings.slice(500), () =>
    firstProcess.sendSignal('SIGKILL'),
  );
  const retryResult = await postReadings(await startServerUnderTest(fleet), fleet.readings);

  expect(outcome).toBeInstanceOf(Error);
  expect(retryResult.duplicateCount).toBe(500);
  expect(await getStoredState(fleet)).toEqual(CONSISTENT_STATE);
});

it('answers 503 and recovers when its connections are terminated during ingest', async () => {
  const fleet = await createFleet();
  const serverProcess = await startServerUnderTest(fleet);
  await postReadings(serverProcess, fleet.readings.slice(0, 500));

  const outcome = await interruptIngest(serverProcess, fleet.readings.slice(500), () =>
    server.database.execute(sql`select pg_terminate_backend(pid, 30000) from ${serverConnections}`),
  );
  const retryResult = await postReadings(serverProcess, fleet.readings);

  expect(outcome).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  expect(retryResult.duplicateCount).toBe(500);
  expect(await getStoredState(fleet)).toEqual(CONSISTENT_STATE);
});
