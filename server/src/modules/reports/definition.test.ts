import { describe, expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import {
  buildReportInput,
  createReportFixture,
  submitWithFindings,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import {
  createTestSystem,
  getTimestampMinutesAgo,
  postReadings,
} from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

describe('POST /reports', () => {
  it('starts an open report in the name of the technician', async () => {
    const { technicianClient, viewerClient, reportPath } = await createReportFixture(server);

    const { body } = await viewerClient.get(reportPath);

    expect(body).toMatchObject({
      status: 'open',
      systemName: 'Main pool',
      checklist: [
        { label: 'Leaks', done: false },
        { label: 'Calibration', done: false },
      ],
      createdBy: 'Test technician',
      createdByUserId: technicianClient.userId,
      firstEditedAt: null,
    });
  });

  it('keeps the createdAt of a report that was started offline', async () => {
    const { technicianClient, system } = await createReportFixture(server);
    const createdAt = getTimestampMinutesAgo(3000);

    const { body } = await technicianClient.post(
      '/reports',
      buildReportInput(system.id, { createdAt }),
    );

    expect(body.createdAt).toBe(createdAt);
  });

  it('treats a null alarmId and createdAt as omitted', async () => {
    const { technicianClient, system } = await createReportFixture(server);
    const input = buildReportInput(system.id, { alarmId: null, createdAt: null });

    const { body } = await technicianClient.post('/reports', input);

    expect(body).toMatchObject({ alarm: null, createdAt: body.updatedAt });
  });

  it('replaces a future createdAt with the current time', async () => {
    const { technicianClient, system } = await createReportFixture(server);

    const { body } = await technicianClient.post(
      '/reports',
      buildReportInput(system.id, { createdAt: '2199-01-01T00:00:00Z' }),
    );

    expect(body.createdAt).toBe(body.updatedAt);
  });

  it('creates one report and one notification for concurrent requests with the same id', async () => {
    const { technicianClient, viewerClient, system } = await createReportFixture(server);
    const readEvents = await createEventReader(viewerClient);
    const input = buildReportInput(system.id);

    const responses = await Promise.all(
      [1, 2, 3].map(() => technicianClient.post('/reports', input)),
    );

    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect(await readEvents()).toMatchObject([
      {
        type: 'report_created',
        reportId: input.id,
        title: 'Main pool: new service report',
        body: 'Quarterly service',
        shouldNotify: true,
      },
    ]);
  });

  it('returns 409 for the id of a report of another system', async () => {
    const fixture = await createReportFixture(server);
    const otherSystem = await createTestSystem(fixture);

    const response = await fixture.technicianClient.post('/reports', {
      ...fixture.reportInput,
      systemId: otherSystem.id,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'report_id_conflict' } });
  });

  it('returns 409 for an alarm of another system', async () => {
    const fixture = await createReportFixture(server);
    const otherSystem = await createTestSystem(fixture);
    await postReadings(fixture, [{ pointId: otherSystem.pointId, value: 9 }]);
    const [alarm] = (await fixture.viewerClient.get(`/systems/${otherSystem.id}/alarms`)).body
      .items;

    const response = await fixture.technicianClient.post(
      '/reports',
      buildReportInput(fixture.system.id, { alarmId: alarm.id }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'alarm_id_conflict' } });
  });

  it.each([
    ['systemId', 'system_not_found'],
    ['alarmId', 'alarm_not_found'],
  ])('returns 404 for an unknown %s', async (fieldName, code) => {
    const { technicianClient, system } = await createReportFixture(server);

    const response = await technicianClient.post(
      '/reports',
      buildReportInput(system.id, { [fieldName]: 'unknown' }),
    );

    expect(response).toMatchObject({ status: 404, body: { code } });
  });
});

describe('PUT /platform/reports/{id}', () => {
  it('creates a report that has no creating user', async () => {
    const { platformClient, reportInput } = await createReportFixture(server);

    const { body } = await platformClient.put('/platform/reports/R-1', reportInput);

    expect(body).toMatchObject({
      id: 'R-1',
      createdBy: 'Service desk',
      createdByUserId: null,
    });
  });

  it('treats a null createdAt as omitted', async () => {
    const { platformClient, system } = await createReportFixture(server);
    const input = buildReportInput(system.id, { createdAt: null });

    const { body } = await platformClient.put('/platform/reports/R-1', input);

    expect(body).toMatchObject({ id: 'R-1', createdAt: body.updatedAt });
  });

  it('keeps findings, done values and photos when it redefines a report', async () => {
    const { platformClient, technicianClient, reportInput, reportPath } =
      await createReportFixture(server);
    await technicianClient.patch(reportPath, {
      findings: 'Dry',
      checklist: [{ label: 'Leaks', done: true }],
    });
    await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });

    const { body } = await platformClient.put(`/platform${reportPath}`, {
      ...reportInput,
      title: 'Annual service',
      checklist: [{ label: 'Stock' }, { label: 'Leaks' }],
    });

    expect(body).toMatchObject({
      title: 'Annual service',
      findings: 'Dry',
      checklist: [
        { label: 'Stock', done: false },
        { label: 'Leaks', done: true },
      ],
      photos: [{ id: 'P-1' }],
    });
  });

  it.each([
    ['an identical', 'Quarterly service', 200],
    ['a different', 'Annual service', 409],
  ])('leaves a submitted report unchanged for %s definition', async (_, title, expectedStatus) => {
    const { platformClient, technicianClient, reportInput } = await createReportFixture(server);
    await platformClient.put('/platform/reports/R-1', reportInput);
    const submitted = await submitWithFindings(technicianClient, '/reports/R-1');

    const response = await platformClient.put('/platform/reports/R-1', { ...reportInput, title });

    expect(response.status).toBe(expectedStatus);
    expect((await platformClient.get('/platform/reports/R-1')).body).toEqual(submitted.body);
  });

  it('returns 409 for the id of a deleted report', async () => {
    const { platformClient, technicianClient, reportInput, reportPath } =
      await createReportFixture(server);
    await technicianClient.delete(reportPath);

    const response = await platformClient.put(`/platform${reportPath}`, reportInput);

    expect(response).toMatchObject({ status: 409, body: { code: 'report_id_conflict' } });
  });
});
