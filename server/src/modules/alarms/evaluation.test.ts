import { describe, expect, it } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { createTestSystem } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

async function readNotifications(pool) {
  return (await pool.readEvents()).filter(event => event.shouldNotify).map(event => event.title);
}

function changeLimits(pool, limits) {
  return createTestSystem(pool, { id: pool.system.id, points: [{ id: 'ph', ...limits }] });
}

describe('ingest', () => {
  it('opens an alarm, with one event, at the first reading outside an alarm limit', async () => {
    const pool = await createMonitoredPool(server);

    await pool.postValues([8.5, 2], [9, 1]);

    const alarms = await pool.listAlarms();
    expect(alarms).toMatchObject([
      {
        pointName: 'pH',
        direction: 'above',
        limitValue: 8.5,
        extremeValue: 9,
        startedAt: pool.getTimestamp(1),
        endedAt: null,
      },
    ]);
    expect(await pool.readEvents()).toMatchObject([
      {
        type: 'alarm_opened',
        alarmId: alarms[0].id,
        pointId: 'ph',
        systemStatus: 'alarm',
        title: 'Main pool: pH 9.0 is above 8.5',
        body: '12 Mill Lane, Leeds',
        shouldNotify: true,
      },
    ]);
  });

  it('opens no alarm for a violation that is backfilled behind a newer reading', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([7.2, 1]);

    await pool.postValues([9, 6]);

    expect(await pool.listAlarms()).toEqual([]);
  });

  it('opens no alarm for a violation that duplicates the ts of a stored reading', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([7.2, 1]);

    await pool.postValues([9, 1]);

    expect(await pool.listAlarms()).toEqual([]);
  });

  it('notifies once of a violation in the middle of an unordered batch', async () => {
    const pool = await createMonitoredPool(server);

    await pool.postValues([7.2, 1], [7.2, 3], [9.4, 2]);

    expect(await pool.listAlarms()).toHaveLength(1);
    expect(await readNotifications(pool)).toEqual(['Main pool: pH 9.4 is above 8.5']);
  });

  it('notifies once while the status follows a value that alternates around the limit', async () => {
    const pool = await createMonitoredPool(server);

    for (let index = 0; index < 60; index += 1) {
      const [value, expectedStatus] = index % 2 === 0 ? [8.51, 'alarm'] : [8.49, 'warning'];
      await pool.postValues([value, 10 - index / 6]);
      expect((await pool.getPoint()).status).toBe(expectedStatus);
    }

    expect(await readNotifications(pool)).toHaveLength(1);
  });

  it.each([
    [[9, 9.6, 9.2], 9.6],
    [[6, 5.1, 6.2], 5.1],
  ])('records the extreme of %j as %d', async (values, extremeValue) => {
    const pool = await createMonitoredPool(server);

    for (const [index, value] of values.entries()) await pool.postValues([value, 3 - index]);

    expect(await pool.listAlarms()).toMatchObject([{ extremeValue }]);
  });

  it('closes an alarm at the reading that completes 5 minutes within limits', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 12], [7.2, 6]);
    await pool.postValues([7.2, 1.01]);
    await pool.readEvents();

    await pool.postValues([7.2, 1]);

    expect(await pool.listAlarms()).toMatchObject([{ endedAt: pool.getTimestamp(1) }]);
    expect(await pool.readEvents()).toMatchObject([
      {
        type: 'alarm_closed',
        systemStatus: 'ok',
        title: 'Main pool: pH is back within its alarm limits',
        shouldNotify: false,
      },
    ]);
  });

  it('replaces an alarm when the opposite limit is crossed', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 2]);

    await pool.postValues([6, 1]);

    expect(await pool.listAlarms()).toMatchObject([
      { direction: 'below', endedAt: null },
      { direction: 'above', endedAt: pool.getTimestamp(1) },
    ]);
  });

  it.each([
    [60, 1],
    [61, 2],
  ])('counts two violations %d minutes apart as %d alarm(s)', async (gapMinutes, expectedCount) => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, gapMinutes]);

    await pool.postValues([9, 0]);

    expect(await pool.listAlarms()).toHaveLength(expectedCount);
    expect(await readNotifications(pool)).toHaveLength(expectedCount);
  });

  it.each([
    [55, 1],
    [61, 0],
  ])(
    'records a backfilled alarm that ended %d minutes ago with %d notification(s)',
    async (minutesAgo, expectedCount) => {
      const pool = await createMonitoredPool(server);

      await pool.postValues([9, 100], [7.2, minutesAgo + 5], [7.2, minutesAgo]);

      expect(await pool.listAlarms()).toMatchObject([{ endedAt: pool.getTimestamp(minutesAgo) }]);
      expect(await readNotifications(pool)).toHaveLength(expectedCount);
    },
  );
});

describe('a configuration change', () => {
  it('opens an alarm when the latest reading is outside a new limit', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([8.2, 1]);

    await changeLimits(pool, { alarmHigh: 8 });

    expect((await pool.getPoint()).status).toBe('alarm');
    expect(await readNotifications(pool)).toEqual(['Main pool: pH 8.2 is above 8']);
  });

  it.each([9.5, null])('closes an alarm at once when alarmHigh becomes %s', async alarmHigh => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 1]);

    await changeLimits(pool, { alarmHigh });

    expect(await pool.listAlarms()).toMatchObject([{ endedAt: expect.any(String) }]);
  });

  it('keeps an alarm whose new limit is still exceeded', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 1]);

    await changeLimits(pool, { alarmHigh: 8.8 });

    expect(await pool.listAlarms()).toMatchObject([{ limitValue: 8.8, endedAt: null }]);
  });

  it('keeps a recovering alarm whose own limit is unchanged', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 2], [7.2, 1]);

    await changeLimits(pool, { alarmLow: 6 });

    expect(await pool.listAlarms()).toMatchObject([{ endedAt: null }]);
  });

  it.each([
    ['point', pool => createTestSystem(pool, { id: pool.system.id, points: [] })],
    ['system', pool => pool.platformClient.delete(`/platform/systems/${pool.system.id}`)],
  ])('closes the alarm of an archived %s', async (_entityName, archiveEntity) => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 1]);
    await pool.readEvents();

    await archiveEntity(pool);

    expect(await pool.readEvents()).toMatchObject([
      { type: 'alarm_closed', title: 'Main pool: pH is no longer monitored' },
      { type: 'system_changed' },
    ]);
  });

  it('never ends an alarm before a start that is ahead of the server clock', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, -4]);

    await changeLimits(pool, { alarmHigh: null });

    expect(await pool.listAlarms()).toMatchObject([{ endedAt: pool.getTimestamp(-4) }]);
  });
});
