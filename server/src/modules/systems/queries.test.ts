import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { reports } from '../../database/schema/reports.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  createTestSystem,
  getTimestampMinutesAgo,
  postReadings,
} from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';
import { getSystemPage } from './queries.js';

const server = await startTestServer();

async function createPool() {
  const organization = await createTestOrganization(server);
  const system = await createTestSystem(organization, {
    points: [
      { id: 'ph' },
      {
        id: 'heat',
        name: 'Temperature',
        unit: '°C',
        decimalPlaces: 1,
        warnHigh: 30,
        alarmHigh: 35,
      },
    ],
  });
  const { viewerClient } = organization;
  return {
    organization,
    system,
    getSummary: async () => (await viewerClient.get('/systems')).body.items[0],
    getPoints: async () => (await viewerClient.get(`/systems/${system.id}/points`)).body.items,
  };
}

describe('GET /systems', () => {
  it("lists only the organisation's own systems", async () => {
    const { organization, system } = await createPool();
    await createPool();

    const response = await organization.viewerClient.get('/systems');

    expect(response.body.items.map(item => item.id)).toEqual([system.id]);
  });

  it('shows a system without readings as offline', async () => {
    const { system, getSummary } = await createPool();

    expect(await getSummary()).toEqual({
      id: system.id,
      name: 'Main pool',
      serialNumber: 'SN-1001',
      systemType: 'Pool dosing',
      addressText: '12 Mill Lane, Leeds',
      status: 'offline',
      lastSeenAt: null,
      openReportCount: 0,
      stalePointCount: 0,
    });
  });

  it.each([
    [7.2, 28, 'ok'],
    [7.2, 31, 'warning'],
    [9, 31, 'alarm'],
  ])('shows the worst point status: pH %d at %d °C is %s', async (ph, temperature, status) => {
    const { organization, getSummary } = await createPool();
    const lastSeenAt = getTimestampMinutesAgo(1);

    await postReadings(organization, [
      { pointId: 'ph', value: ph, ts: lastSeenAt },
      { pointId: 'heat', value: temperature, ts: getTimestampMinutesAgo(2) },
    ]);

    expect(await getSummary()).toMatchObject({ status, lastSeenAt });
  });

  it('counts only open reports', async () => {
    const { organization, system, getSummary } = await createPool();
    const report = {
      orgId: organization.orgId,
      systemId: system.id,
      type: 'service',
      title: 'Visit',
      createdBy: 'Office',
    };

    await server.database
      .insert(reports)
      .values(
        ['open', 'open', 'submitted'].map(status => ({ ...report, id: randomUUID(), status })),
      );

    expect((await getSummary()).openReportCount).toBe(2);
  });
});

describe('GET /systems/:id/points', () => {
  it('gives a point without readings no status, in the configured order', async () => {
    const { organization, getPoints } = await createPool();
    const reading = { ts: getTimestampMinutesAgo(1), value: 7.9 };

    await postReadings(organization, [{ pointId: 'ph', ...reading }]);

    expect(await getPoints()).toMatchObject([
      { id: 'ph', decimalPlaces: 2, latestReading: reading, status: 'warning', isStale: false },
      { id: 'heat', decimalPlaces: 1, latestReading: null, status: null, isStale: false },
    ]);
  });

  it('marks a point as stale while another point keeps the system online', async () => {
    const { organization, getPoints, getSummary } = await createPool();

    await postReadings(organization, [
      { pointId: 'ph', value: 7.2, ts: getTimestampMinutesAgo(180) },
      { pointId: 'heat', value: 28 },
    ]);

    expect(await getPoints()).toMatchObject([{ isStale: true }, { isStale: false }]);
    expect(await getSummary()).toMatchObject({ status: 'ok', stalePointCount: 1 });
  });

  it('keeps the last point status of an offline system, and marks no point as stale', async () => {
    const { organization, getPoints, getSummary } = await createPool();

    await postReadings(organization, [{ pointId: 'ph', value: 9, ts: getTimestampMinutesAgo(16) }]);

    expect((await getPoints())[0]).toMatchObject({ status: 'alarm', isStale: false });
    expect(await getSummary()).toMatchObject({ status: 'offline', stalePointCount: 0 });
  });
});

it.each(['/systems', '/systems/:id/points'])(
  'gives the platform the same %s as the app',
  async pattern => {
    const { organization, system } = await createPool();
    const path = pattern.replace(':id', system.id);

    const response = await organization.platformClient.get(`/platform${path}`);

    expect(response.body).toEqual((await organization.viewerClient.get(path)).body);
  },
);

it.each(['/systems/:id', '/systems/:id/points', '/systems/:id/alarms', '/points/ph/readings'])(
  'returns 404 for %s of another organisation',
  async pattern => {
    const { system } = await createPool();
    const { viewerClient } = await createTestOrganization(server);

    const response = await viewerClient.get(pattern.replace(':id', system.id));

    expect(response.status).toBe(404);
  },
);

it('pages through every system once', async () => {
  const organization = await createTestOrganization(server);
  const systems = await Promise.all([1, 2, 3].map(() => createTestSystem(organization)));
  const getPage = cursor =>
    organization.tenant.runTransaction(transaction => getSystemPage(transaction, cursor, 2));

  const firstPage = await getPage(undefined);
  const lastPage = await getPage(firstPage.nextCursor);

  const listedIds = [...firstPage.items, ...lastPage.items].map(system => system.id);
  expect(listedIds.sort()).toEqual(systems.map(system => system.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});
