import { expect, it } from 'vitest';
import { createApiClient } from '../../testing/apiClient.js';
import { createEventReader } from '../../testing/eventReader.js';
import { createJpeg, listStoredFiles, padFile } from '../../testing/fileFactory.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { createReportFixture, uploadPhoto } from '../../testing/recordFactory.js';
import { startServerProcess } from '../../testing/serverProcess.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

it('stores the original unchanged, where the platform can read it', async () => {
  const { technicianClient, platformClient, reportPath } = await createReportFixture(server);
  const file = await createJpeg();

  const { body } = await uploadPhoto(technicianClient, reportPath, {
    id: 'P-1',
    file,
    caption: 'Fußventil 👍',
  });

  expect(body).toMatchObject({
    caption: 'Fußventil 👍',
    sizeBytes: file.length,
    createdBy: 'Test technician',
    uploadState: 'uploaded',
  });
  expect((await platformClient.get(`/platform${reportPath}/photos/P-1/file`)).bytes).toEqual(file);
});

it.each([
  ['line breaks', 'abc\n'.repeat(50)],
  ['emoji', '👍'.repeat(200)],
])('stores a caption of 200 characters with %s as typed', async (_, caption) => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  const { body } = await uploadPhoto(technicianClient, reportPath, { caption });

  expect(body.caption).toBe(caption);
});

it('lists photos with the same file name and content separately, in upload order', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  for (const id of ['C', 'A', 'B']) await uploadPhoto(technicianClient, reportPath, { id });

  expect((await technicianClient.get(reportPath)).body).toMatchObject({
    photos: [{ id: 'C' }, { id: 'A' }, { id: 'B' }],
  });
});

it('lists a photo that arrives late by the time that it was taken', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  await uploadPhoto(technicianClient, reportPath, { id: 'after', takenAt: '2026-03-05T10:00:00Z' });
  await uploadPhoto(technicianClient, reportPath, {
    id: 'before',
    takenAt: '2026-03-05T09:00:00Z',
  });

  expect((await technicianClient.get(reportPath)).body).toMatchObject({
    photos: [{ id: 'before' }, { id: 'after' }],
  });
});

it('accepts exactly 50 of 53 concurrent uploads', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  const responses = await Promise.all(
    Array.from({ length: 53 }, () => uploadPhoto(technicianClient, reportPath)),
  );

  expect(responses.filter(response => response.status !== 201)).toMatchObject(
    Array(3).fill({ status: 409, body: { code: 'photo_limit_reached' } }),
  );
  expect((await technicianClient.get(reportPath)).body.photos).toHaveLength(50);
});

it('accepts a retry of photo 50 and keeps one copy', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await Promise.all(Array.from({ length: 49 }, () => uploadPhoto(technicianClient, reportPath)));
  const { body } = await uploadPhoto(technicianClient, reportPath, { id: 'P-50' });
  const initialFiles = await listStoredFiles(server);

  const retry = await uploadPhoto(technicianClient, reportPath, { id: 'P-50' });

  expect(retry).toMatchObject({ status: 201, body });
  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it('removes a photo from the report and from downloads', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });

  await technicianClient.delete(`${reportPath}/photos/P-1`);

  expect((await technicianClient.get(reportPath)).body).toMatchObject({ photos: [] });
  expect((await technicianClient.get(`${reportPath}/photos/P-1/file`)).body.code).toBe(
    'photo_not_found',
  );
});

it('appends report_changed for an upload and for a removal', async () => {
  const { technicianClient, viewerClient, reportPath } = await createReportFixture(server);
  const readEvents = await createEventReader(viewerClient);

  await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });
  await technicianClient.delete(`${reportPath}/photos/P-1`);

  const expectedEvent = { type: 'report_changed', title: 'Main pool: service report updated' };
  expect(await readEvents()).toMatchObject([expectedEvent, expectedEvent]);
});

it('returns 404 for the removal of an unknown photo', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  expect(await technicianClient.delete(`${reportPath}/photos/P-1`)).toMatchObject({
    status: 404,
    body: { code: 'photo_not_found' },
  });
});

it('returns 404 for the photo of another organisation', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await uploadPhoto(technicianClient, reportPath, { id: 'P-1' });
  const { viewerClient } = await createTestOrganization(server);

  expect((await viewerClient.get(`${reportPath}/photos/P-1/file`)).status).toBe(404);
});

it.each([
  ['a caption of 200 characters', 201, { caption: '€'.repeat(200) }],
  ['a caption of 201 characters', 422, { caption: 'a'.repeat(201) }],
  ['a NUL character', 422, { caption: 'a\0' }],
  ['a path as id', 422, { id: '../P-1' }],
  ['the year 9999', 422, { takenAt: '9999-01-01T00:00:00Z' }],
])('answers fields with %s with %i', async (_, expectedStatus, fields) => {
  const { technicianClient, reportPath } = await createReportFixture(server);

  expect((await uploadPhoto(technicianClient, reportPath, fields)).status).toBe(expectedStatus);
});

it('loses no acknowledged photo and duplicates none when the server is killed during uploads', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  const serverProcess = await startServerProcess(server.config);
  const processClient = createApiClient(serverProcess.url, technicianClient.accessToken);
  const file = padFile(await createJpeg(), 500_000);
  const photoIds = Array.from({ length: 30 }, (_, index) => `P-${index}`);
  const acknowledgedPhotos = [];

  await Promise.allSettled(
    photoIds.map(async id => {
      acknowledgedPhotos.push((await uploadPhoto(processClient, reportPath, { id, file })).body);
      if (acknowledgedPhotos.length === 5) serverProcess.sendSignal('SIGKILL');
    }),
  );
  await serverProcess.exit;
  await Promise.all(photoIds.map(id => uploadPhoto(technicianClient, reportPath, { id, file })));

  const { photos } = (await technicianClient.get(reportPath)).body;
  expect(photos).toHaveLength(photoIds.length);
  expect(photos).toEqual(expect.arrayContaining(acknowledgedPhotos));
  for (const id of photoIds) {
    expect((await technicianClient.get(`${reportPath}/photos/${id}/file`)).bytes.equals(file)).toBe(
      true,
    );
  }
});
