import { describe, expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import { createSignedInUser } from '../../testing/organizationFactory.js';
import {
  createReportFixture,
  submitWithFindings,
  uploadPhoto,
} from '../../testing/recordFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

describe('PATCH /reports/{id}', () => {
  it('stores findings exactly as typed', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);
    const findings = "  <b>Cl₂</b> '; -- 水 👍\r\n\tu\u0308 ";

    const { body } = await technicianClient.patch(reportPath, { findings });

    expect(body).toMatchObject({ findings, firstEditedAt: body.updatedAt });
  });

  it('treats null fields as omitted', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);
    const edited = await technicianClient.patch(reportPath, { findings: 'Dry' });
    const patch = { findings: null, previousFindings: null, checklist: null };

    expect((await technicianClient.patch(reportPath, patch)).body).toEqual(edited.body);
  });

  it.each([
    ['20,000 characters', 200, 'a'.repeat(20_000)],
    ['20,001 characters', 422, 'a'.repeat(20_001)],
    ['a NUL character', 422, 'a\0'],
  ])('answers findings with %s with %i', async (_, expectedStatus, findings) => {
    const { technicianClient, reportPath } = await createReportFixture(server);

    expect((await technicianClient.patch(reportPath, { findings })).status).toBe(expectedStatus);
  });

  it.each([
    [{ findings: 'Phone', previousFindings: 'Office' }, { findings: 'Phone' }],
    [
      { findings: 'Office', previousFindings: '' },
      { findings: 'Office', firstEditedAt: null },
    ],
    [{ findings: 'Phone', previousFindings: '' }, { code: 'findings_conflict' }],
  ])('answers %j after the platform wrote "Office" with %j', async (patch, expectedBody) => {
    const { technicianClient, platformClient, reportPath } = await createReportFixture(server);
    await platformClient.patch(`/platform${reportPath}`, { findings: 'Office' });

    expect((await technicianClient.patch(reportPath, patch)).body).toMatchObject(expectedBody);
  });

  it('accepts only one of several concurrent edits of the same findings', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);

    const responses = await Promise.all(
      ['A', 'B', 'C'].map(findings =>
        technicianClient.patch(reportPath, { findings, previousFindings: '' }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
  });

  it('keeps concurrent changes to different checklist items', async () => {
    const { technicianClient, reportPath, reportInput } = await createReportFixture(server);
    const doneItems = reportInput.checklist.map(item => ({ ...item, done: true }));

    await Promise.all(
      doneItems.map(item => technicianClient.patch(reportPath, { checklist: [item] })),
    );

    expect((await technicianClient.get(reportPath)).body).toMatchObject({
      checklist: doneItems,
    });
  });

  it('returns 422 naming a checklist label that does not exist', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);

    const response = await technicianClient.patch(reportPath, {
      checklist: [{ label: 'Stock', done: true }],
    });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'checklist_item_not_found', message: expect.stringContaining('"Stock"') },
    });
  });
});

describe('DELETE /reports/{id}', () => {
  it('hides the report from reads, lists and counts', async () => {
    const { technicianClient, reportPath, system } = await createReportFixture(server);

    await technicianClient.delete(reportPath);

    expect((await technicianClient.get(reportPath)).body.code).toBe('report_not_found');
    expect((await technicianClient.get('/reports')).body).toMatchObject({
      items: [],
      statusCounts: { open: 0 },
    });
    expect((await technicianClient.get(`/systems/${system.id}`)).body.openReportCount).toBe(0);
  });

  it('appends one report_changed event when it is repeated', async () => {
    const { technicianClient, viewerClient, reportPath, reportInput } =
      await createReportFixture(server);
    const readEvents = await createEventReader(viewerClient);
    await technicianClient.delete(reportPath);

    const response = await technicianClient.delete(reportPath);

    expect(response.status).toBe(204);
    expect(await readEvents()).toMatchObject([
      { type: 'report_changed', reportId: reportInput.id },
    ]);
  });

  it('returns 403 for a technician who did not start the report', async () => {
    const { orgId, reportPath } = await createReportFixture(server);
    const otherClient = await createSignedInUser(server, orgId, 'technician');

    expect(await otherClient.delete(reportPath)).toMatchObject({
      status: 403,
      body: { code: 'not_report_creator' },
    });
  });

  it.each([
    ['findings', (client, path) => client.patch(path, { findings: 'Dry' })],
    [
      'a done item',
      (client, path) => client.patch(path, { checklist: [{ label: 'Leaks', done: true }] }),
    ],
    ['a photo', (client, path) => uploadPhoto(client, path)],
    [
      'a reference',
      (client, path, pointId) =>
        client.put(`${path}/measurements/${pointId}`, { value: 7, measuredAt: new Date() }),
    ],
  ])('returns 409 when the report has %s', async (_, addContent) => {
    const { technicianClient, reportPath, system } = await createReportFixture(server);
    await addContent(technicianClient, reportPath, system.pointId);

    expect(await technicianClient.delete(reportPath)).toMatchObject({
      status: 409,
      body: { code: 'report_not_empty' },
    });
  });

  it('returns 409 for a submitted report', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);
    await submitWithFindings(technicianClient, reportPath);

    expect((await technicianClient.delete(reportPath)).body.code).toBe('report_not_open');
  });

  it('never deletes a report together with an acknowledged concurrent edit', async () => {
    const { technicianClient, reportPath } = await createReportFixture(server);

    const responses = await Promise.all([
      technicianClient.delete(reportPath),
      technicianClient.patch(reportPath, { findings: 'Dry' }),
    ]);

    expect([
      [204, 404],
      [409, 200],
    ]).toContainEqual(responses.map(response => response.status));
  });
});
