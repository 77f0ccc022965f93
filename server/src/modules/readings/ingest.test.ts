import { expect, it } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  createTestSystem,
  getTimestampMinutesAgo,
  postReadings,
} from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

const TEN_YEARS_IN_MINUTES = 10 * 365 * 24 * 60;
const UNKNOWN_POINT_RESULT = {
  acceptedCount: 0,
  duplicateCount: 0,
  rejectedReadings: [{ index: 0, code: 'unknown_point' }],
};

it('charts a backfilled reading, and keeps the newer one as the latest', async () => {
  const pool = await createMonitoredPool(server);
  await pool.postValues([7.2, 1]);

  await pool.postValues([9, 6]);

  expect(await pool.getPoint()).toMatchObject({ latestReading: { value: 7.2 }, status: 'ok' });
  expect((await pool.getSeries('1h')).buckets).toMatchObject([{ average: 9 }, { average: 7.2 }]);
});

it('keeps the first value of a ts that a later request repeats', async () => {
  const pool = await createMonitoredPool(server);
  await pool.postValues([7.2, 2]);

  const result = await pool.postValues([7.4, 2], [7.3, 1]);

  expect(result).toEqual({ acceptedCount: 1, duplicateCount: 1, rejectedReadings: [] });
  expect((await pool.getSeries('1h')).buckets).toMatchObject([{ max: 7.2 }, { max: 7.3 }]);
});

it('keeps the first value of an instant that one batch repeats with another offset', async () => {
  const pool = await createMonitoredPool(server);

  const result = await postReadings(pool, [
    { pointId: 'ph', ts: '2020-06-01T10:00:00Z', value: 7.2 },
    { pointId: 'ph', ts: '2020-06-01T12:00:00.0004+02:00', value: 9 },
  ]);

  expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
  expect((await pool.getPoint()).latestReading).toEqual({
    ts: '2020-06-01T10:00:00.000Z',
    value: 7.2,
  });
});

it.each([
  ['an unknown pointId', 'unknown_point', { pointId: 'redox' }],
  ['NUL in pointId', 'unknown_point', { pointId: 'p\0h' }],
  ['a null value', 'invalid_value', { value: null }],
  ['a text value', 'invalid_value', { value: 'NA' }],
  ['a value that would overflow a sum', 'invalid_value', { value: Number.MAX_VALUE }],
  ['an impossible date', 'invalid_ts', { ts: '2023-02-29T10:00:00Z' }],
  ['a ts without an offset', 'invalid_ts', { ts: '2023-02-01T10:00:00' }],
  ['a ts before 2000', 'ts_out_of_range', { ts: '1999-12-31T23:59:59Z' }],
  [
    'a ts ten years ahead',
    'ts_out_of_range',
    { ts: getTimestampMinutesAgo(-TEN_YEARS_IN_MINUTES) },
  ],
])('rejects only the reading with %s, as %s', async (_description, code, fields) => {
  const pool = await createMonitoredPool(server);

  const result = await postReadings(pool, [
    { pointId: 'ph', value: 9, ...fields },
    { pointId: 'ph', value: 7.2 },
  ]);

  expect(result).toEqual({
    acceptedCount: 1,
    duplicateCount: 0,
    rejectedReadings: [{ index: 0, code }],
  });
  expect((await pool.getPoint()).latestReading.value).toBe(7.2);
});

it('accepts a ts up to 5 minutes ahead', async () => {
  const pool = await createMonitoredPool(server);

  const result = await pool.postValues([7.2, -5], [7.2, -7]);

  expect(result.rejectedReadings).toEqual([{ index: 1, code: 'ts_out_of_range' }]);
});

it('lists rejections in request order, including 1e999 and items that are not objects', async () => {
  const { platformClient, getTimestamp } = await createMonitoredPool(server);
  const ts = getTimestamp(0);
  const items = `{"pointId":"redox","ts":"${ts}","value":1},{"pointId":"ph","ts":"${ts}","value":1e999},null`;

  const response = await platformClient.post('/platform/readings', `{"readings":[${items}]}`);

  expect(response.body.rejectedReadings).toEqual([
    { index: 0, code: 'unknown_point' },
    { index: 1, code: 'invalid_value' },
    { index: 2, code: 'invalid_reading' },
  ]);
});

it('rejects a reading for an archived point', async () => {
  const pool = await createMonitoredPool(server);
  await createTestSystem(pool, { id: pool.system.id, points: [] });

  expect(await pool.postValues([7.2, 0])).toEqual(UNKNOWN_POINT_RESULT);
});

it('rejects a reading for an archived system', async () => {
  const pool = await createMonitoredPool(server);
  await pool.platformClient.delete(`/platform/systems/${pool.system.id}`);

  expect(await pool.postValues([7.2, 0])).toEqual(UNKNOWN_POINT_RESULT);
});

it("rejects a reading for another organisation's point", async () => {
  await createMonitoredPool(server);
  const organization = await createTestOrganization(server);

  expect(await postReadings(organization, [{ pointId: 'ph', value: 9 }])).toEqual(
    UNKNOWN_POINT_RESULT,
  );
});

it.each([
  [0, 200],
  [10_000, 200],
  [10_001, 413],
])('answers a batch of %d readings with %d', async (readingCount, expectedStatus) => {
  const { platformClient, getTimestamp } = await createMonitoredPool(server);
  const readings = Array.from({ length: readingCount }, (_, index) => ({
    pointId: 'ph',
    ts: getTimestamp(index),
    value: 7.2,
  }));

  expect((await platformClient.post('/platform/readings', { readings })).status).toBe(
    expectedStatus,
  );
});

it('stores a batch in which each of 3,000 readings opens an alarm', async () => {
  const pool = await createMonitoredPool(server);

  const result = await pool.postValues(
    ...Array.from({ length: 3000 }, (_, index) => [index % 2 ? 9 : 6, index]),
  );

  expect(result.acceptedCount).toBe(3000);
});

it.each(['{"readings":', '{"readings":{}}', '[]'])('returns 422 for the body %s', async body => {
  const { platformClient } = await createTestOrganization(server);

  expect((await platformClient.post('/platform/readings', body)).status).toBe(422);
});

it('appends system_changed only for readings that change the status', async () => {
  const pool = await createMonitoredPool(server);

  for (const [index, value] of [7.2, 7.3, 8, 8.1, 7.4].entries())
    await pool.postValues([value, 5 - index]);

  expect(await pool.readEvents()).toMatchObject([
    { type: 'system_changed', systemStatus: 'ok' },
    { type: 'system_changed', systemStatus: 'warning' },
    { type: 'system_changed', systemStatus: 'ok' },
  ]);
});

it('documents the fields of a reading, although the router does not validate them', async () => {
  const { components } = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(components.schemas.ReadingBatch.properties.readings.items.required).toEqual([
    'pointId',
    'ts',
    'value',
  ]);
});
