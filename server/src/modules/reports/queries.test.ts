import { expect, it } from 'vitest';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  buildReportInput,
  createReportFixture,
  submitWithFindings,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import { createTestSystem } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

it('pages reports with the same createdAt without a gap or a repeat', async () => {
  const { technicianClient, system, reportInput } = await createReportFixture(server);
  const olderIds = Array.from({ length: 35 }, (_, index) => `R${99 - index}`);
  for (const id of olderIds) {
    await technicianClient.post(
      '/reports',
      buildReportInput(system.id, { id, createdAt: '2020-01-01T00:00:00Z' }),
    );
  }

  const firstPage = (await technicianClient.get('/reports')).body;
  const lastPage = (await technicianClient.get(`/reports?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...lastPage.items].map(report => report.id)).toEqual([
    reportInput.id,
    ...olderIds,
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

it.each([
  ['status=submitted', 1],
  ['type=installation', 0],
  ['systemId={id}', 0],
])('filters the items by %s and counts %i open', async (query, openCount) => {
  const fixture = await createReportFixture(server);
  const { id } = await createTestSystem(fixture);
  await fixture.technicianClient.post(
    '/reports',
    buildReportInput(id, { id: 'R-1', type: 'installation' }),
  );
  await submitWithFindings(fixture.technicianClient, '/reports/R-1');

  const { body } = await fixture.viewerClient.get(`/reports?${query.replace('{id}', id)}`);

  expect(body).toMatchObject({
    items: [{ id: 'R-1' }],
    statusCounts: { open: openCount, submitted: 1, closed: 0 },
  });
});

it('lists the reports of an archived system for the platform only', async () => {
  const { viewerClient, platformClient, system, reportInput } = await createReportFixture(server);

  await platformClient.delete(`/platform/systems/${system.id}`);

  expect((await viewerClient.get('/reports')).body).toMatchObject({
    items: [],
    statusCounts: { open: 0 },
  });
  expect((await platformClient.get('/platform/reports')).body).toMatchObject({
    items: [{ id: reportInput.id }],
    statusCounts: { open: 1 },
  });
});

it('keeps apart two organisations that use the same report id', async () => {
  const { technicianClient, reportPath, reportInput } = await createReportFixture(server);
  const otherFixture = await createReportFixture(server);
  await otherFixture.technicianClient.post('/reports', {
    ...reportInput,
    systemId: otherFixture.system.id,
  });

  await uploadPhoto(otherFixture.technicianClient, reportPath);

  expect((await technicianClient.get('/reports')).body.items).toMatchObject([{ photos: [] }]);
});

it('returns 422 for a cursor that it did not issue', async () => {
  const { viewerClient } = await createTestOrganization(server);

  expect((await viewerClient.get('/reports?cursor=abc')).status).toBe(422);
});
