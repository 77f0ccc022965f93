import { describe, expect, it } from 'vitest';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { buildSystemInput, createTestSystem } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

const PUMP = { id: 'pump', name: 'Acid pump', componentType: 'Dosing pump', partNumber: 'DP-7' };
const CELL = { id: 'cell', name: 'Flow cell', componentType: 'Sensor holder' };

function putSystem({ platformClient }, overrides) {
  const input = buildSystemInput(overrides);
  return platformClient.put(`/platform/systems/${input.id}`, input);
}

describe('PUT /platform/systems/:id', () => {
  it('stores the master data and the components in their order', async () => {
    const organization = await createTestOrganization(server);

    const { body } = await putSystem(organization, {
      lat: 53.8,
      lng: -1.55,
      components: [PUMP, CELL],
    });

    expect(body).toMatchObject({
      orgId: organization.orgId,
      installDate: '2024-05-17',
      lat: 53.8,
      lng: -1.55,
      qrCode: `sys:${body.id}`,
      components: [{ ...PUMP, serialNumber: null }, CELL],
    });
    expect((await organization.viewerClient.get(`/systems/${body.id}`)).body).toEqual(body);
  });

  it.each([undefined, null])('stores decimalPlaces %s as 2', async decimalPlaces => {
    const pool = await createMonitoredPool(server);

    await putSystem(pool, { ...pool.system, points: [{ id: 'redox', decimalPlaces }] });

    expect(await pool.getPoint()).toMatchObject({ id: 'redox', decimalPlaces: 2 });
  });

  it('clears the coordinates, components and limits that a replacement omits', async () => {
    const pool = await createMonitoredPool(server);
    await putSystem(pool, { ...pool.system, lat: 53.8, lng: -1.55, components: [PUMP] });

    const { body } = await putSystem(pool, {
      id: pool.system.id,
      points: [{ id: 'ph', warnHigh: undefined }],
    });

    expect(body).toMatchObject({ lat: null, lng: null, components: [] });
    expect(await pool.getPoint()).toMatchObject({ warnHigh: null, alarmHigh: 8.5 });
  });

  it('accepts concurrent requests that create the same system', async () => {
    const organization = await createTestOrganization(server);
    const input = buildSystemInput({ components: [PUMP] });

    const responses = await Promise.all([1, 2, 3, 4].map(() => putSystem(organization, input)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200]);
  });

  it.each([
    ['points: duplicate id "ph"', { points: [{ id: 'ph' }, { id: 'ph' }] }],
    ['components: duplicate id "pump"', { components: [PUMP, PUMP] }],
    ['point "ph" has warnLow 8 above warnHigh 7.8', { points: [{ id: 'ph', warnLow: 8 }] }],
    ['point "ph" has alarmLow 9 above alarmHigh 8.5', { points: [{ id: 'ph', alarmLow: 9 }] }],
    ['point "ph" has alarmLow 8 above warnHigh 7.8', { points: [{ id: 'ph', alarmLow: 8 }] }],
    ['0000-01-01', { installDate: '0000-01-01' }],
    ['9999-12-31', { installDate: '9999-12-31' }],
    ['2025-02-30', { installDate: '2025-02-30' }],
    ['name: contains NUL', { name: 'Main\0pool' }],
    ['points: Too big', { points: Array(201).fill({}) }],
  ])('returns 422 with %s', async (expectedMessage, overrides) => {
    const response = await putSystem(await createTestOrganization(server), overrides);

    expect(response.status).toBe(422);
    expect(response.body.message).toContain(expectedMessage);
  });

  it("returns 409 for another organisation's system id, and leaves that system unchanged", async () => {
    const { system, viewerClient } = await createMonitoredPool(server);

    const response = await putSystem(await createTestOrganization(server), {
      id: system.id,
      name: 'Boiler',
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'system_id_conflict' } });
    expect((await viewerClient.get(`/systems/${system.id}`)).body.name).toBe('Main pool');
  });

  it("returns 409 for another system's point id, and stores nothing", async () => {
    const pool = await createMonitoredPool(server);

    const response = await putSystem(pool, { points: [{ id: 'ph' }] });

    expect(response).toMatchObject({ status: 409, body: { code: 'point_id_conflict' } });
    expect((await pool.viewerClient.get('/systems')).body.items).toHaveLength(1);
  });

  it('excludes an omitted point from the points and the status of its system', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 1]);

    const { body } = await putSystem(pool, { id: pool.system.id, points: [] });

    expect(body).toMatchObject({ status: 'offline', lastSeenAt: null });
    expect(await pool.getPoint()).toBeUndefined();
  });

  it('restores an archived point with its readings', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([7.2, 1]);
    await createTestSystem(pool, { id: pool.system.id, points: [] });

    await putSystem(pool, pool.system);

    expect(await pool.getPoint()).toMatchObject({ status: 'ok', latestReading: { value: 7.2 } });
    expect((await pool.getSeries('1h')).buckets).toHaveLength(1);
  });

  it('restores an archived system', async () => {
    const pool = await createMonitoredPool(server);
    await pool.platformClient.delete(`/platform/systems/${pool.system.id}`);

    await putSystem(pool, pool.system);

    expect((await pool.viewerClient.get('/systems')).body.items).toHaveLength(1);
  });

  it('appends system_changed with the status under the new limits', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([7.5, 1]);
    await pool.readEvents();

    await putSystem(pool, { id: pool.system.id, points: [{ id: 'ph', warnHigh: 7.4 }] });

    expect(await pool.readEvents()).toMatchObject([
      { type: 'system_changed', systemStatus: 'warning' },
    ]);
  });
});

describe('DELETE /platform/systems/:id', () => {
  it('hides the system and its points', async () => {
    const { system, platformClient, viewerClient } = await createMonitoredPool(server);

    await platformClient.delete(`/platform/systems/${system.id}`);

    expect((await viewerClient.get('/systems')).body.items).toEqual([]);
    expect((await viewerClient.get(`/systems/${system.id}`)).status).toBe(404);
    expect((await viewerClient.get(`/systems/${system.id}/points`)).status).toBe(404);
    expect((await viewerClient.get('/points/ph/readings')).status).toBe(404);
  });

  it('succeeds again without a second event', async () => {
    const { system, platformClient, readEvents } = await createMonitoredPool(server);
    await platformClient.delete(`/platform/systems/${system.id}`);

    const response = await platformClient.delete(`/platform/systems/${system.id}`);

    expect(response.status).toBe(204);
    expect(await readEvents()).toMatchObject([{ title: 'Main pool was archived' }]);
  });

  it("returns 404 for another organisation's system", async () => {
    const { system } = await createMonitoredPool(server);
    const { platformClient } = await createTestOrganization(server);

    expect((await platformClient.delete(`/platform/systems/${system.id}`)).status).toBe(404);
  });
});
