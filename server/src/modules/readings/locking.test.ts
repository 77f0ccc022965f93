import { expect, it } from 'vitest';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  buildSystemInput,
  createTestSystem,
  getTimestampMinutesAgo,
  postReadings,
} from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';
import { parseBatch } from './batch.js';
import { ingestBatch } from './ingest.js';

const server = await startTestServer();

const POINTS = ['a', 'b', 'c', 'd'].map(id => ({ id }));

function buildReadings(value, minutesAgo) {
  return POINTS.map(({ id }) => ({ pointId: id, value, ts: getTimestampMinutesAgo(minutesAgo) }));
}

it("stores a reading while a batch for another of the system's points is uncommitted", async () => {
  const organization = await createTestOrganization(server);
  await createTestSystem(organization, { points: POINTS });
  await postReadings(organization, buildReadings(7.2, 2));
  const [firstReading, secondReading] = buildReadings(7.3, 1);

  const result = await organization.tenant.runTransaction(async transaction => {
    await ingestBatch(transaction, parseBatch([firstReading], new Date()));
    return postReadings(organization, [secondReading]);
  });

  expect(result.acceptedCount).toBe(1);
});

it('does not deadlock when a system is replaced and archived during ingest', async () => {
  const { platformClient } = await createTestOrganization(server);
  const { id } = await createTestSystem({ platformClient }, { points: POINTS.slice(3) });
  const path = `/platform/systems/${id}`;

  const responses = await Promise.all(
    [3, 2, 1, 0, 2, 0].flatMap((firstPointIndex, index) => [
      platformClient.put(path, buildSystemInput({ points: POINTS.slice(firstPointIndex) })),
      platformClient.post('/platform/readings', { readings: buildReadings(9, 10 - index) }),
      platformClient.post('/platform/readings', { readings: buildReadings(7, 9.5 - index) }),
      ...(index % 3 === 2 ? [platformClient.delete(path)] : []),
    ]),
  );

  expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 204]));
});
