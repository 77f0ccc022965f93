import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { pushRegistrations } from '../../database/schema/events.js';
import { createEventReader } from '../../testing/eventReader.js';
import { createMonitoredPool } from '../../testing/monitoredPool.js';
import { startTestServer } from '../../testing/testServer.js';
import { appendEvents } from './append.js';
import { eventTypeSchema } from './schemas.js';

const server = await startTestServer();

function appendEveryType({ tenant, system }, causedByUserId) {
  const fields = { systemId: system.id, title: 'Title', body: '', causedByUserId };
  const newEvents = eventTypeSchema.options.map(type => ({ ...fields, type }));
  return tenant.runTransaction(transaction => appendEvents(transaction, newEvents));
}

function getNotifiedTypes(events) {
  expect(events).toHaveLength(eventTypeSchema.options.length);
  return events.filter(event => event.shouldNotify).map(event => event.type);
}

it.each([
  [['alarms'], ['alarm_opened', 'system_offline']],
  [['reports'], ['report_created', 'report_submitted', 'report_closed']],
  [[], []],
])(
  'notifies a session whose latest registration has %j of %j',
  async (categories, expectedTypes) => {
    const pool = await createMonitoredPool(server);
    const readEvents = await createEventReader(pool.viewerClient, categories);

    await appendEveryType(pool);

    expect(getNotifiedTypes(await readEvents())).toEqual(expectedTypes);
  },
);

it('notifies colleagues, but not the user who caused the event', async () => {
  const pool = await createMonitoredPool(server);
  const readOwnEvents = await createEventReader(pool.technicianClient);

  await appendEveryType(pool, pool.technicianClient.userId);

  expect(getNotifiedTypes(await readOwnEvents())).toEqual([]);
  expect(getNotifiedTypes(await pool.readEvents())).toHaveLength(5);
});

it('stops notifying only the session that deleted its registration', async () => {
  const pool = await createMonitoredPool(server);
  const readOwnEvents = await createEventReader(pool.technicianClient);

  await pool.technicianClient.delete('/push/registration');
  await appendEveryType(pool);

  expect(getNotifiedTypes(await readOwnEvents())).toEqual([]);
  expect(getNotifiedTypes(await pool.readEvents())).toHaveLength(5);
});

it('deletes the registration at sign-out', async () => {
  const { viewerClient } = await createMonitoredPool(server);
  const isOwnSession = eq(pushRegistrations.sessionId, viewerClient.sessionId);

  await viewerClient.post('/auth/sign-out');

  expect(await server.database.$count(pushRegistrations, isOwnSession)).toBe(0);
});

it('gives the platform every event without a notification', async () => {
  const pool = await createMonitoredPool(server);
  const { nextCursor } = (await pool.platformClient.get('/platform/events')).body;

  await appendEveryType(pool);

  const response = await pool.platformClient.get(`/platform/events?cursor=${nextCursor}`);
  expect(getNotifiedTypes(response.body.items)).toEqual([]);
});
