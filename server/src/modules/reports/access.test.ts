import { describe, expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import {
  buildReportInput,
  createReportFixture,
  submitWithFindings,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

const REFERENCE = { value: 7, measuredAt: '2026-03-05T09:30:00Z' };

async function createFixtureWithPhoto() {
  const fixture = await createReportFixture(server, { points: [{ id: 'ph' }] });
  await uploadPhoto(fixture.technicianClient, fixture.reportPath, { id: 'P-1' });
  return fixture;
}

describe.each([
  ['editing', (client, path) => client.patch(path, { findings: 'Dry' })],
  ['submitting', (client, path) => client.post(`${path}/submit`)],
  ['adding a photo', (client, path) => uploadPhoto(client, path)],
  ['removing a photo', (client, path) => client.delete(`${path}/photos/P-1`)],
  ['setting a reference', (client, path) => client.put(`${path}/measurements/ph`, REFERENCE)],
  ['removing a reference', (client, path) => client.delete(`${path}/measurements/ph`)],
])('%s', (_, sendWrite) => {
  it('returns 403 for a viewer', async () => {
    const { viewerClient, reportPath } = await createFixtureWithPhoto();

    expect(await sendWrite(viewerClient, reportPath)).toMatchObject({
      status: 403,
      body: { code: 'role_forbidden' },
    });
  });

  it('returns 404 for a technician of another organisation', async () => {
    const { reportPath } = await createFixtureWithPhoto();
    const { technicianClient } = await createTestOrganization(server);

    expect(await sendWrite(technicianClient, reportPath)).toMatchObject({
      status: 404,
      body: { code: 'report_not_found' },
    });
  });

  it('returns 409 once the report is submitted', async () => {
    const { technicianClient, reportPath } = await createFixtureWithPhoto();
    await technicianClient.post(`${reportPath}/submit`);

    expect(await sendWrite(technicianClient, reportPath)).toMatchObject({
      status: 409,
      body: { code: 'report_not_open' },
    });
  });

  it('succeeds after the system is archived', async () => {
    const { technicianClient, platformClient, system, reportPath } = await createFixtureWithPhoto();
    await platformClient.delete(`/platform/systems/${system.id}`);

    expect((await sendWrite(technicianClient, reportPath)).status).toBeLessThan(300);
  });
});

it('returns 403 when a viewer starts or deletes a report', async () => {
  const { viewerClient, system, reportPath } = await createReportFixture(server);

  const responses = [
    await viewerClient.post('/reports', buildReportInput(system.id)),
    await viewerClient.delete(reportPath),
  ];

  expect(responses.map(response => response.body.code)).toEqual([
    'role_forbidden',
    'role_forbidden',
  ]);
});

it('lets the platform close a report that arrived after its system was archived, without notifying', async () => {
  const { technicianClient, viewerClient, platformClient, system } =
    await createReportFixture(server);
  await platformClient.delete(`/platform/systems/${system.id}`);
  const readEvents = await createEventReader(viewerClient);
  await technicianClient.post('/reports', buildReportInput(system.id, { id: 'R-1' }));
  await submitWithFindings(technicianClient, '/reports/R-1');

  const { body } = await platformClient.post('/platform/reports/R-1/close');

  expect((await platformClient.get(`/platform/documents/${body.pdfDocumentId}/file`)).status).toBe(
    200,
  );
  expect((await readEvents()).filter(event => event.shouldNotify)).toEqual([]);
});
