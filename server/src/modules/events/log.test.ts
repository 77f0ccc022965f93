import { and, eq, gt } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { eventCounters, events } from '../../database/schema/events.js';
import { createApiClient } from '../../testing/apiClient.js';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { createTestSystem, postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';
import { appendEvents } from './append.js';
import { deleteEventsBefore } from './log.js';

const server = await startTestServer();
const secondServer = await startTestServer();

async function getCursor({ viewerClient }) {
  return (await viewerClient.get('/events')).body.nextCursor;
}

function getEventsAfter({ viewerClient }, cursor) {
  return viewerClient.get(`/events?cursor=${cursor}`);
}

function appendTitles({ tenant, system }, titles) {
  const newEvents = titles.map(title => ({
    type: 'system_changed',
    systemId: system.id,
    title,
    body: '',
  }));
  return tenant.runTransaction(transaction => appendEvents(transaction, newEvents));
}

function expireAllEvents({ tenant }) {
  return tenant.runTransaction(transaction =>
    deleteEventsBefore(transaction, new Date(Date.now() + 1)),
  );
}

it('returns no items without a cursor', async () => {
  const { viewerClient } = await createMonitoredPool(server);

  expect((await viewerClient.get('/events')).body).toEqual({
    items: [],
    nextCursor: expect.any(String),
  });
});

it("returns an organisation's first event, and none of another organisation", async () => {
  const organization = await createTestOrganization(server);
  const cursor = await getCursor(organization);
  await createMonitoredPool(server);

  const system = await createTestSystem(organization);

  expect((await getEventsAfter(organization, cursor)).body.items).toMatchObject([
    { systemId: system.id },
  ]);
});

it('returns at most 500 events a page, oldest first', async () => {
  const pool = await createMonitoredPool(server);
  const titles = Array.from({ length: 501 }, (_, index) => `Event ${index}`);

  await appendTitles(pool, titles);

  expect((await pool.readEvents()).map(event => event.title)).toEqual(titles.slice(0, 500));
  expect(await pool.readEvents()).toMatchObject([{ title: 'Event 500' }]);
});

it.each(['NULL', '', ' {Pool, 2} ', 'Pool "2"', 'C:\\pool', 'Pool\n2', 'ClO₂ 💧'])(
  'stores the title %j unchanged',
  async title => {
    const pool = await createMonitoredPool(server);

    await appendTitles(pool, [title]);

    expect(await pool.readEvents()).toMatchObject([{ title }]);
  },
);

it('returns 422 for a cursor that it did not issue', async () => {
  expect((await getEventsAfter(await createTestOrganization(server), 'abc')).status).toBe(422);
});

it('keeps the newest cursor valid when every event has expired', async () => {
  const pool = await createMonitoredPool(server);
  await appendTitles(pool, ['Old']);
  const cursor = await getCursor(pool);

  await expireAllEvents(pool);

  expect(await getCursor(pool)).toBe(cursor);
  await appendTitles(pool, ['New']);
  expect((await getEventsAfter(pool, cursor)).body.items).toMatchObject([{ title: 'New' }]);
});

it.each([0, 1])(
  'returns 410 when the events after a cursor at event %d have expired',
  async eventCount => {
    const organization = await createTestOrganization(server);
    if (eventCount === 1) await createTestSystem(organization);
    const cursor = await getCursor(organization);
    await Promise.all([createTestSystem(organization), createTestSystem(organization)]);

    await expireAllEvents(organization);

    expect(await getEventsAfter(organization, cursor)).toMatchObject({
      status: 410,
      body: { code: 'cursor_expired' },
    });
  },
);

it('returns 410 after a restore, also once the sequence number has been issued again', async () => {
  const pool = await createMonitoredPool(server);
  await appendTitles(pool, ['Lost']);
  const cursor = await getCursor(pool);

  await server.database
    .delete(events)
    .where(and(eq(events.orgId, pool.orgId), gt(events.sequenceNumber, 1)));
  await server.database
    .update(eventCounters)
    .set({ lastSequenceNumber: 1 })
    .where(eq(eventCounters.orgId, pool.orgId));

  expect((await getEventsAfter(pool, cursor)).status).toBe(410);
  await appendTitles(pool, ['First', 'Second']);
  expect((await getEventsAfter(pool, cursor)).status).toBe(410);
});

it('neither skips nor repeats an event with concurrent writers on two servers', async () => {
  const organization = await createTestOrganization(server);
  const systems = await Promise.all(
    Array.from({ length: 40 }, () => createTestSystem(organization)),
  );
  const getUrl = index => (index % 2 === 0 ? server.url : secondServer.url);
  let cursor = await getCursor(organization);
  let isWriting = true;
  const writes = Promise.all(
    systems.map(({ pointId }, index) => {
      const platformClient = createApiClient(getUrl(index), organization.apiKey);
      return postReadings({ platformClient }, [{ pointId, value: 9 }]);
    }),
  ).finally(() => (isWriting = false));

  const receivedIds = [];
  for (let index = 0, isLastRead = false; !isLastRead; index += 1) {
    isLastRead = !isWriting;
    const viewerClient = createApiClient(getUrl(index), organization.viewerClient.accessToken);
    const { body } = await getEventsAfter({ viewerClient }, cursor);
    receivedIds.push(...body.items.map(event => event.systemId));
    cursor = body.nextCursor;
  }

  await writes;
  expect(receivedIds.sort()).toEqual(systems.map(system => system.id).sort());
});
