import { randomUUID } from 'node:crypto';
import {
  buildReportInput,
  createReportFixture,
  submitWithFindings,
  uploadDocument,
  uploadPhoto,
} from './recordFactory.js';
import { getTimestampMinutesAgo, postReadings } from './systemFactory.js';
import type { TestServer } from './testServer.js';

export const PUSH_REGISTRATION = { deviceToken: 'token', platform: 'ios', categories: ['alarms'] };

export type PopulatedOrganization = Awaited<ReturnType<typeof createPopulatedOrganization>>;

/** Creates an organisation with an entity of every kind, through the API. */
export async function createPopulatedOrganization(server: TestServer) {
  const fixture = await createReportFixture(server, {
    lat: 53.8,
    lng: -1.5,
    components: [{ id: 'pump', name: 'Acid dosing pump', componentType: 'Pump' }],
  });
  const { platformClient, technicianClient, system } = fixture;
  const pointId = String(system.pointId);
  const [photoId, documentId] = [randomUUID(), randomUUID()];
  const emptyReport = buildReportInput(system.id);
  const submittedReport = buildReportInput(system.id);

  await postReadings(fixture, [
    { pointId, value: 7.2, ts: getTimestampMinutesAgo(60) },
    { pointId, value: 9 },
  ]);
  await uploadPhoto(technicianClient, fixture.reportPath, { id: photoId });
  await uploadDocument(platformClient, documentId, { systemId: system.id });
  for (const report of [emptyReport, submittedReport]) {
    await technicianClient.post('/reports', report, { 'Idempotency-Key': report.id });
  }
  await submitWithFindings(technicianClient, `/reports/${submittedReport.id}`);
  await technicianClient.put('/push/registration', PUSH_REGISTRATION);
  await platformClient.post(`/platform/users/${technicianClient.userId}/password-link`);
  const alarmPage = await technicianClient.get(`/systems/${system.id}/alarms`);

  return {
    ...fixture,
    emptyReportId: emptyReport.id,
    submittedReportId: submittedReport.id,
    /** Keyed by the path segment that precedes such an id. */
    idByCollection: {
      alarms: (alarmPage.body as { items: [{ id: string }] }).items[0].id,
      documents: documentId,
      measurements: pointId,
      photos: photoId,
      points: pointId,
      reports: fixture.reportInput.id,
      systems: system.id,
      users: technicianClient.userId,
    },
  };
}
