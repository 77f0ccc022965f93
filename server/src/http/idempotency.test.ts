import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { idempotencyKeys } from '../database/schema/idempotencyKeys.js';
import { deleteExpiredIdempotencyKeys } from './idempotency.js';
import { createEventReader } from '../testing/eventReader.js';
import { createSignedInUser } from '../testing/organizationFactory.js';
import { buildReportInput, createReportFixture, uploadPhoto } from '../testing/recordFactory.js';
import { getTimestampMinutesAgo } from '../testing/systemFactory.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
const KEY_HEADERS = { 'Idempotency-Key': 'key-1' };

it('repeats the status of every write and changes nothing after the report is submitted', async () => {
  const { technicianClient, viewerClient, reportInput, reportPath, system } =
    await createReportFixture(server);
  const referencePath = `${reportPath}/measurements/${system.pointId}`;
  async function sendWrites() {
    const createHeaders = key => ({ 'Idempotency-Key': key });
    return [
      await technicianClient.post('/reports', reportInput, createHeaders('1')),
      await technicianClient.patch(reportPath, { findings: 'Dry' }, createHeaders('2')),
      await uploadPhoto(technicianClient, reportPath, { id: 'P-1' }, createHeaders('3')),
      await technicianClient.delete(`${reportPath}/photos/P-1`, createHeaders('4')),
      await technicianClient.put(
        referencePath,
        { value: 7, measuredAt: new Date() },
        createHeaders('5'),
      ),
      await technicianClient.delete(referencePath, createHeaders('6')),
      await technicianClient.post(`${reportPath}/submit`, undefined, createHeaders('7')),
    ];
  }
  const submittedReport = (await sendWrites()).at(-1).body;
  const readEvents = await createEventReader(viewerClient);

  const replays = await sendWrites();

  expect(replays.map(response => response.status)).toEqual([201, 200, 201, 204, 200, 200, 200]);
  expect(replays[0].body).toEqual(submittedReport);
  expect(replays.at(-1).body).toEqual(submittedReport);
  expect(await readEvents()).toEqual([]);
});

it('does not overwrite a later edit with a replayed one', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await technicianClient.patch(reportPath, { findings: 'First' }, KEY_HEADERS);
  await technicianClient.patch(reportPath, { findings: 'Second' });

  const { body } = await technicianClient.patch(reportPath, { findings: 'First' }, KEY_HEADERS);

  expect(body).toMatchObject({ findings: 'Second' });
});

it('answers concurrent submissions with the same key alike', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await technicianClient.patch(reportPath, { findings: 'Dry' });

  const responses = await Promise.all(
    [1, 2, 3].map(() => technicianClient.post(`${reportPath}/submit`, {}, KEY_HEADERS)),
  );

  expect(responses).toMatchObject(Array(3).fill({ status: 200, body: { status: 'submitted' } }));
});

it.each([KEY_HEADERS, {}])(
  'does not restore a removed photo for a replay with headers %j',
  async headers => {
    const { technicianClient, reportPath } = await createReportFixture(server);
    await uploadPhoto(technicianClient, reportPath, { id: 'P-1' }, headers);
    await technicianClient.delete(`${reportPath}/photos/P-1`);

    const replay = await uploadPhoto(technicianClient, reportPath, { id: 'P-1' }, headers);

    expect(replay.status).toBe(201);
    expect((await technicianClient.get(reportPath)).body.photos).toEqual([]);
  },
);

it.each([KEY_HEADERS, {}])(
  'does not restore a deleted report for a replay with headers %j',
  async headers => {
    const { technicianClient, system } = await createReportFixture(server);
    const input = buildReportInput(system.id, { id: 'R-1' });
    await technicianClient.post('/reports', input, headers);
    await technicianClient.delete('/reports/R-1');

    const replay = await technicianClient.post('/reports', input, headers);

    expect(replay.status).toBe(201);
    expect((await technicianClient.get('/reports/R-1')).status).toBe(404);
  },
);

it('accepts a repeated photo id without a key after the report is submitted', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  const { body } = await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });
  await technicianClient.post(`${reportPath}/submit`);

  expect(await uploadPhoto(technicianClient, reportPath, { id: 'P-1' })).toMatchObject({
    status: 201,
    body,
  });
});

it('does not record the key of a failed request', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await technicianClient.post(`${reportPath}/submit`, {}, KEY_HEADERS);
  await technicianClient.patch(reportPath, { findings: 'Dry' });

  const { body } = await technicianClient.post(`${reportPath}/submit`, {}, KEY_HEADERS);

  expect(body.status).toBe('submitted');
});

it('scopes a key to its user', async () => {
  const { technicianClient, orgId, reportPath } = await createReportFixture(server);
  const otherClient = await createSignedInUser(server, orgId, 'technician');
  await technicianClient.patch(reportPath, { findings: 'First' }, KEY_HEADERS);

  const { body } = await otherClient.patch(reportPath, { findings: 'Second' }, KEY_HEADERS);

  expect(body.findings).toBe('Second');
});

it('returns 422 for a key that was used for another operation', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await technicianClient.patch(reportPath, { findings: 'Dry' }, KEY_HEADERS);

  const response = await technicianClient.post(`${reportPath}/submit`, {}, KEY_HEADERS);

  expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
});

it.each([
  [179, 1],
  [181, 0],
])('keeps, of one key that is %i days old, %i', async (ageDays, expectedCount) => {
  const { technicianClient, orgId, reportPath } = await createReportFixture(server);
  const condition = eq(idempotencyKeys.orgId, orgId);
  await technicianClient.patch(reportPath, { findings: 'Dry' }, KEY_HEADERS);
  await server.database
    .update(idempotencyKeys)
    .set({ createdAt: new Date(getTimestampMinutesAgo(ageDays * 1440)) })
    .where(condition);

  await deleteExpiredIdempotencyKeys(server.database);

  expect(await server.database.$count(idempotencyKeys, condition)).toBe(expectedCount);
});
