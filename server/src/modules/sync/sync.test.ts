import { expect, it } from 'vitest';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  buildReportInput,
  createReportFixture,
  submitWithFindings,
  uploadDocument,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import { createTestSystem, postReadings } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

it('returns the same representations as the individual operations', async () => {
  const fixture = await createReportFixture(server, {
    components: [{ id: 'C-1', name: 'Acid pump', componentType: 'Pump' }],
  });
  const { viewerClient, system, reportPath } = fixture;
  await postReadings(fixture, [{ pointId: system.pointId, value: 9 }]);
  await uploadPhoto(fixture.technicianClient, reportPath);
  const document = await uploadDocument(fixture.platformClient, 'D-1', { systemId: system.id });
  const getBody = async path => (await viewerClient.get(path)).body;

  const { items } = await getBody('/sync');

  expect(items).toEqual([
    {
      system: await getBody(`/systems/${system.id}`),
      points: (await getBody(`/systems/${system.id}/points`)).items,
      documents: [document.body],
      activeAlarms: (await getBody(`/systems/${system.id}/alarms`)).items,
      reports: [await getBody(reportPath)],
    },
  ]);
});

it('includes the open reports and the three last submitted ones of each system', async () => {
  const organization = await createTestOrganization(server);
  const { technicianClient } = organization;
  for (const system of [
    await createTestSystem(organization),
    await createTestSystem(organization),
  ]) {
    for (const title of ['1', '2', '3', '4', 'open', 'deleted']) {
      const { body } = await technicianClient.post(
        '/reports',
        buildReportInput(system.id, { title }),
      );
      if (title === 'deleted') await technicianClient.delete(`/reports/${body.id}`);
      else if (title !== 'open') await submitWithFindings(technicianClient, `/reports/${body.id}`);
    }
  }

  const { body } = await technicianClient.get('/sync');

  const expectedTitles = ['open', '4', '3', '2'];
  expect(body.items.map(item => item.reports.map(report => report.title))).toEqual([
    expectedTitles,
    expectedTitles,
  ]);
});

it('pages through every system that is not archived', async () => {
  const organization = await createTestOrganization(server);
  const systemIds = [];
  while (systemIds.length < 102) systemIds.push((await createTestSystem(organization)).id);
  await organization.platformClient.delete(`/platform/systems/${systemIds.pop()}`);

  const firstPage = (await organization.viewerClient.get('/sync')).body;
  const lastPage = (await organization.viewerClient.get(`/sync?cursor=${firstPage.nextCursor}`))
    .body;

  expect([...firstPage.items, ...lastPage.items].map(item => item.system.id).sort()).toEqual(
    systemIds.sort(),
  );
  expect(lastPage.nextCursor).toBeNull();
});
