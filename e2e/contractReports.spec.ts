import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createFileForm } from '../dev/demo/apiClient';
import { renderScenePhoto } from '../dev/demo/photos';
import { describeEachServer } from './contract/fixtures';

const PHOTO_WIDTH = 64;

/** Returns the path of a new, empty report. */
async function createReport(technician) {
  const { body } = await technician.sendRequest('POST', '/reports', {
    id: randomUUID(),
    systemId: 'S-105',
    type: 'installation',
    title: 'Standby pump',
    checklist: [{ label: 'Leaks' }, { label: 'Strainer' }],
  });
  expect(body.status).toBe('open');
  return `/reports/${body.id}`;
}

function createPhotoForm(jpeg) {
  return createFileForm(
    { id: randomUUID(), takenAt: new Date().toISOString() },
    jpeg,
    'image/jpeg',
  );
}

describeEachServer(test => {
  test('pages through every closed service report once', async ({ viewer }) => {
    const path = '/reports?status=closed&type=service';
    let page = (await viewer.sendRequest('GET', path)).body;
    const reports = [...page.items];
    expect(page.nextCursor).not.toBeNull();

    while (page.nextCursor) {
      page = (await viewer.sendRequest('GET', `${path}&cursor=${page.nextCursor}`)).body;
      reports.push(...page.items);
    }

    expect(reports).toHaveLength(page.statusCounts.closed);
    expect(new Set(reports.map(report => report.id)).size).toBe(reports.length);
  });

  test('changes only the listed checklist items', async ({ technician }) => {
    const path = await createReport(technician);

    const { body } = await technician.sendRequest('PATCH', path, {
      checklist: [{ label: 'Strainer', done: true }],
    });

    expect(body.checklist.map(item => item.done)).toEqual([false, true]);
  });

  test('returns 404 for a deleted report', async ({ technician }) => {
    const path = await createReport(technician);

    await technician.sendRequest('DELETE', path);

    expect(await technician.sendRequest('GET', path)).toMatchObject({
      status: 404,
      body: { code: 'report_not_found' },
    });
  });

  test('serves an uploaded photo unchanged', async ({ technician }) => {
    const path = await createReport(technician);
    const jpeg = await renderScenePhoto(0, PHOTO_WIDTH);

    const photo = (await technician.sendRequest('POST', `${path}/photos`, createPhotoForm(jpeg)))
      .body;

    expect((await technician.sendRequest('GET', `${path}/photos/${photo.id}/file`)).body).toEqual(
      jpeg,
    );
  });

  test('serves a thumbnail as a JPEG', async ({ viewer }) => {
    const { body } = await viewer.sendRequest(
      'GET',
      '/reports/R-3/photos/R-3-P1/file?size=thumbnail',
    );

    expect(body.toString('hex', 0, 3)).toBe('ffd8ff');
  });

  test('returns 404 for a removed photo', async ({ technician }) => {
    const path = await createReport(technician);
    const form = createPhotoForm(await renderScenePhoto(0, PHOTO_WIDTH));
    const photoPath = `${path}/photos/${form.get('id')}`;
    expect((await technician.sendRequest('POST', `${path}/photos`, form)).status).toBe(201);

    await technician.sendRequest('DELETE', photoPath);

    expect(await technician.sendRequest('GET', `${photoPath}/file`)).toMatchObject({
      status: 404,
      body: { code: 'photo_not_found' },
    });
  });

  test('returns 409 for the 51st photo', async ({ technician }) => {
    const path = `${await createReport(technician)}/photos`;
    const jpeg = await renderScenePhoto(0, PHOTO_WIDTH);
    for (let index = 0; index < 50; index += 1) {
      expect((await technician.sendRequest('POST', path, createPhotoForm(jpeg))).status).toBe(201);
    }

    const response = await technician.sendRequest('POST', path, createPhotoForm(jpeg));

    expect(response).toMatchObject({ status: 409, body: { code: 'photo_limit_reached' } });
  });

  test('lists a measurement of an open report while it has a reference', async ({ technician }) => {
    const path = `${await createReport(technician)}/measurements/S-105-temperature`;

    const afterPut = await technician.sendRequest('PUT', path, {
      value: 78,
      measuredAt: new Date().toISOString(),
    });
    const afterDelete = await technician.sendRequest('DELETE', path);

    expect(afterPut.body.measurements).toMatchObject([
      { pointId: 'S-105-temperature', reference: { value: 78 } },
    ]);
    expect(afterDelete.body.measurements).toEqual([]);
  });

  test('returns 422 for a submit without findings or a photo', async ({ technician }) => {
    const response = await technician.sendRequest(
      'POST',
      `${await createReport(technician)}/submit`,
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'report_empty' } });
  });

  test('returns 409 for an edit of a submitted report', async ({ technician }) => {
    const response = await technician.sendRequest('PATCH', '/reports/R-4', { findings: 'Changed' });

    expect(response).toMatchObject({ status: 409, body: { code: 'report_not_open' } });
  });

  test('returns 409 for closing an open report', async ({ platform }) => {
    const response = await platform.sendRequest('POST', '/platform/reports/R-1/close');

    expect(response).toMatchObject({ status: 409, body: { code: 'report_not_submitted' } });
  });

  test('attaches a PDF when a submitted report is closed', async ({ technician, platform }) => {
    const path = await createReport(technician);
    await technician.sendRequest('PATCH', path, { findings: 'Łukasz replaced the ClO₂ sensor.' });
    await technician.sendRequest('POST', `${path}/submit`);

    const { body } = await platform.sendRequest('POST', `/platform${path}/close`);

    expect(body.status).toBe('closed');
    expect(
      (await technician.sendRequest('GET', `/documents/${body.pdfDocumentId}/file`)).status,
    ).toBe(200);
  });

  for (const [method, path] of [
    ['POST', '/reports'],
    ['PATCH', '/reports/R-3'],
    ['DELETE', '/reports/R-3'],
    ['POST', '/reports/R-3/submit'],
    ['POST', '/reports/R-3/photos'],
    ['DELETE', '/reports/R-3/photos/R-3-P1'],
    ['PUT', '/reports/R-3/measurements/S-100-ph'],
    ['DELETE', '/reports/R-3/measurements/S-100-ph'],
    ['POST', '/alarms/any/acknowledge'],
  ]) {
    test(`returns 403 for a viewer's ${method} ${path}`, async ({ viewer }) => {
      expect(await viewer.sendRequest(method, path)).toMatchObject({
        status: 403,
        body: { code: 'role_forbidden' },
      });
    });
  }
});
