import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../database/client.js';
import { createTenant } from '../../database/tenant.js';
import { createApiClient } from '../../testing/apiClient.js';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';
import { encodePosition, getLatestPosition } from './log.js';
import { createEventPage } from './page.js';
import { createEventWatcher } from './watcher.js';

const server = await startTestServer();
const secondServer = await startTestServer();

describe('GET /events with waitSeconds', () => {
  it('returns an event that another server appends', async () => {
    const pool = await createMonitoredPool(server);
    const pendingEvents = pool.readEvents(50);

    const platformClient = createApiClient(secondServer.url, pool.apiKey);
    await postReadings({ platformClient }, [{ pointId: 'ph', value: 9 }]);

    expect(await pendingEvents).toMatchObject([{ type: 'alarm_opened', shouldNotify: true }]);
  });

  it('returns existing events, however short the wait', async () => {
    const pool = await createMonitoredPool(server);
    await pool.postValues([9, 0]);

    expect(await pool.readEvents(0.001)).toMatchObject([{ type: 'alarm_opened' }]);
  });

  it('returns 410 for a cursor with the latest sequence number and another id', async () => {
    const { tenant, viewerClient } = await createMonitoredPool(server);
    const { sequenceNumber } = await tenant.runTransaction(getLatestPosition);
    const cursor = encodePosition({ sequenceNumber, id: randomUUID() });

    expect((await viewerClient.get(`/events?cursor=${cursor}&waitSeconds=50`)).status).toBe(410);
  });

  it('treats an empty cursor and waitSeconds as omitted', async () => {
    const { viewerClient } = await createMonitoredPool(server);

    const { body } = await viewerClient.get('/events?cursor=&waitSeconds=');

    expect(body).toEqual({ items: [], nextCursor: expect.any(String) });
  });

  it('returns no items and the same cursor at the timeout', async () => {
    const { viewerClient } = await createMonitoredPool(server);
    const { nextCursor } = (await viewerClient.get('/events')).body;

    const response = await viewerClient.get(`/events?cursor=${nextCursor}&waitSeconds=0.2`);

    expect(response.body).toEqual({ items: [], nextCursor });
  });
});

describe('waitForEvents', () => {
  /** The request's timeout is longer than the test's, so it cannot end a wait. */
  async function createWaitContext(dependencyOverrides) {
    const pool = await createMonitoredPool(server);
    const { waitForEvents } = createEventWatcher({ ...server, ...dependencyOverrides });
    const request = {
      tenant: pool.tenant,
      position: await pool.tenant.runTransaction(getLatestPosition),
      sessionIds: [pool.viewerClient.sessionId],
      timeoutMs: 600_000,
    };
    const startWait = overrides =>
      waitForEvents({ ...request, signal: new AbortController().signal, ...overrides });
    return { pool, startWait };
  }

  it('shares the first read and the delivering read among 50 waiters', async () => {
    const { pool, startWait } = await createWaitContext();
    const database = createDatabase(server.config.databaseUrl, server.logger);
    onTestFinished(() => database.$client.end());
    let checkoutCount = 0;
    database.$client.on('acquire', () => (checkoutCount += 1));
    const pendingBatches = Array.from({ length: 50 }, () =>
      startWait({ tenant: createTenant(database, pool.orgId) }),
    );

    await pool.postValues([9, 0]);

    expect((await Promise.all(pendingBatches)).map(batch => batch.rows.length)).toEqual(
      Array(50).fill(1),
    );
    expect(checkoutCount).toBeLessThanOrEqual(2);
  });

  it('gives no events to a session that signed out during the wait', async () => {
    const { pool, startWait } = await createWaitContext();
    const pendingBatch = startWait();

    await pool.viewerClient.post('/auth/sign-out');
    await pool.postValues([9, 0]);

    const batch = await pendingBatch;
    expect(() => createEventPage(batch, pool.viewerClient)).toThrow('session ended');
  });

  it('gives no events to a user who was disabled during the wait', async () => {
    const { pool, startWait } = await createWaitContext();
    const pendingBatch = startWait();
    const { userId } = pool.viewerClient;

    await pool.platformClient.put(`/platform/users/${userId}`, {
      email: `${userId}@example.com`,
      displayName: 'Dana',
      role: 'viewer',
      disabled: true,
    });
    await pool.postValues([9, 0]);

    const batch = await pendingBatch;
    expect(() => createEventPage(batch, pool.viewerClient)).toThrow('session ended');
  });

  it('ends when the request is aborted', async () => {
    const { startWait } = await createWaitContext();
    const requestController = new AbortController();
    const pendingBatch = startWait({ signal: requestController.signal });

    requestController.abort();

    expect(await pendingBatch).toBeNull();
  });

  it('ends current and later waits at shutdown', async () => {
    const shutdownController = new AbortController();
    const { startWait } = await createWaitContext({ shutdownSignal: shutdownController.signal });
    const pendingBatch = startWait();

    shutdownController.abort();

    expect(await pendingBatch).toBeNull();
    expect(await startWait()).toBeNull();
  });

  it('fails when the event counters cannot be read', async () => {
    const database = createDatabase(server.config.databaseUrl, server.logger);
    const { startWait } = await createWaitContext({ database });

    await database.$client.end();

    await expect(startWait()).rejects.toThrow('event_counters');
  });
});
