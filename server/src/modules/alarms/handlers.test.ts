import { describe, expect, it } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { createSignedInUser, createTestOrganization } from '../../testing/organizationFactory.js';
import { createTestSystem, postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

describe('GET /systems/:id/alarms', () => {
  /** The point `spa` has the oldest alarm, which is active. The point `ph` has 60, one a minute. */
  async function createHistory() {
    const pool = await createMonitoredPool(server);
    await createTestSystem(pool, { id: pool.system.id, points: [{ id: 'ph' }, { id: 'spa' }] });
    await postReadings(pool, [{ pointId: 'spa', value: 9, ts: pool.getTimestamp(100) }]);
    await pool.postValues(...Array.from({ length: 60 }, (_, index) => [index % 2 ? 9 : 6, index]));
    const getPage = query => pool.viewerClient.get(`/systems/${pool.system.id}/alarms?${query}`);
    return { ...pool, getPage };
  }

  it('pages through active alarms first, then the others newest first', async () => {
    const { getPage, getTimestamp } = await createHistory();

    const { body: firstPage } = await getPage('');
    const { body: lastPage } = await getPage(`cursor=${firstPage.nextCursor}`);

    const startTimes = [...firstPage.items, ...lastPage.items].map(alarm => alarm.startedAt);
    const endedAges = Array.from({ length: 59 }, (_, index) => index + 1);
    expect(startTimes).toEqual([0, 100, ...endedAges].map(getTimestamp));
    expect(lastPage.nextCursor).toBeNull();
  });

  it('filters by pointId', async () => {
    const { getPage } = await createHistory();

    expect((await getPage('pointId=spa')).body.items).toMatchObject([{ pointId: 'spa' }]);
  });

  it('returns 422 for a cursor that it did not issue', async () => {
    const { getPage } = await createHistory();

    expect((await getPage('cursor=abc')).status).toBe(422);
  });
});

describe('POST /alarms/:id/acknowledge', () => {
  async function createActiveAlarm() {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 10]);
    const [{ alarmId }] = await pool.readEvents();
    return { ...pool, alarmId, path: `/alarms/${alarmId}/acknowledge` };
  }

  it('shows colleagues who acknowledged', async () => {
    const { technicianClient, path, listAlarms } = await createActiveAlarm();

    const { body } = await technicianClient.post(path);

    expect(body).toMatchObject({
      acknowledgedBy: 'Test technician',
      acknowledgedAt: expect.any(String),
      endedAt: null,
    });
    expect(await listAlarms()).toEqual([body]);
  });

  it('appends a silent event with the unchanged status', async () => {
    const { technicianClient, path, alarmId, readEvents } = await createActiveAlarm();

    await technicianClient.post(path);

    expect(await readEvents()).toMatchObject([
      { type: 'alarm_acknowledged', alarmId, systemStatus: 'alarm', shouldNotify: false },
    ]);
  });

  it('keeps the first acknowledgement', async () => {
    const { orgId, technicianClient, path, readEvents } = await createActiveAlarm();
    const firstResponse = await technicianClient.post(path);
    const colleagueClient = await createSignedInUser(server, orgId, 'technician');

    const secondResponse = await colleagueClient.post(path);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await readEvents()).toHaveLength(1);
  });

  it('keeps the acknowledgement when later readings update the alarm', async () => {
    const { technicianClient, path, postValues, listAlarms } = await createActiveAlarm();
    await technicianClient.post(path);

    await postValues([9.5, 1]);

    expect(await listAlarms()).toMatchObject([
      { extremeValue: 9.5, acknowledgedBy: 'Test technician' },
    ]);
  });

  it('accepts an alarm that has ended', async () => {
    const { technicianClient, path, postValues } = await createActiveAlarm();
    await postValues([7.2, 6], [7.2, 1]);

    const { body } = await technicianClient.post(path);

    expect(body).toMatchObject({ acknowledgedBy: 'Test technician', endedAt: expect.any(String) });
  });

  it('accepts an alarm whose system has been archived', async () => {
    const { technicianClient, platformClient, system, path } = await createActiveAlarm();
    await platformClient.delete(`/platform/systems/${system.id}`);

    expect((await technicianClient.post(path)).status).toBe(200);
  });

  it('returns 403 for a viewer', async () => {
    const { viewerClient, path } = await createActiveAlarm();

    expect((await viewerClient.post(path)).status).toBe(403);
  });

  it("returns 404 for another organisation's alarm", async () => {
    const { path } = await createActiveAlarm();
    const { technicianClient } = await createTestOrganization(server);

    expect((await technicianClient.post(path)).status).toBe(404);
  });
});
