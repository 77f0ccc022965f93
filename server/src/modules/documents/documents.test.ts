import contentDisposition from 'content-disposition';
import { expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import { createPdf, listStoredFiles } from '../../testing/fileFactory.js';
import { createTestOrganization } from '../../testing/organizationFactory.js';
import { uploadDocument } from '../../testing/recordFactory.js';
import { createTestSystem } from '../../testing/systemFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

async function createDocumentFixture() {
  const organization = await createTestOrganization(server);
  const { id: systemId } = await createTestSystem(organization);
  const putDocument = (id, fields) =>
    uploadDocument(organization.platformClient, id, { systemId, ...fields });
  return { ...organization, systemId, putDocument };
}

it('lists the documents of a system, newest first', async () => {
  const { viewerClient, systemId, putDocument } = await createDocumentFixture();
  await putDocument('D-1', { createdAt: '2024-01-01T01:00:00+01:00' });
  await putDocument('D-2', { category: 'log' });

  const { body } = await viewerClient.get(`/systems/${systemId}/documents`);

  expect(body.items).toMatchObject([
    { id: 'D-2', category: 'log', sizeBytes: createPdf().length },
    { id: 'D-1', createdAt: '2024-01-01T00:00:00.000Z' },
  ]);
});

it('sends the length, type and ETag of a file', async () => {
  const { viewerClient, putDocument } = await createDocumentFixture();
  const { body } = await putDocument('D-1');

  const { headers } = await viewerClient.get('/documents/D-1/file');

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': String(body.sizeBytes),
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    etag: `"${body.attachmentRef}"`,
  });
});

it('keeps separate files for two documents with the same title', async () => {
  const { viewerClient, putDocument } = await createDocumentFixture();
  const title = 'Prüfbericht 03/2026 #2 NaOCl 12%';

  await putDocument('D-1', { title, file: createPdf('first') });
  await putDocument('D-2', { title, file: createPdf('second') });

  expect((await viewerClient.get('/documents/D-1/file')).bytes).toEqual(createPdf('first'));
  expect((await viewerClient.get('/documents/D-2/file')).bytes).toEqual(createPdf('second'));
});

it.each([
  ['Prüfbericht 03/2026 #2 NaOCl 12%', 'Prüfbericht 03-2026 #2 NaOCl 12%.pdf'],
  ['a"\r\nSet-Cookie: b', 'a-Set-Cookie- b.pdf'],
  ['../../manual.PDF', 'manual.pdf'],
  ['水质 👍\u202egpj', '水质 👍-gpj.pdf'],
  ['..', 'file.pdf'],
])('names the download of title %j %j', async (title, expectedFileName) => {
  const { viewerClient, putDocument } = await createDocumentFixture();
  await putDocument('D-1', { title });

  const header = (await viewerClient.get('/documents/D-1/file')).headers.get('Content-Disposition');

  expect(header).toMatch(/^[ -~]+$/);
  expect(contentDisposition.parse(header).parameters.filename).toBe(expectedFileName);
});

it('sends a file for its current attachmentRef', async () => {
  const { viewerClient, putDocument } = await createDocumentFixture();
  const { attachmentRef } = (await putDocument('D-1')).body;

  const response = await viewerClient.get(`/documents/D-1/file?attachmentRef=${attachmentRef}`);

  expect(response.status).toBe(200);
});

it('returns 409 for a replaced attachmentRef', async () => {
  const { viewerClient, putDocument } = await createDocumentFixture();
  const { attachmentRef } = (await putDocument('D-1')).body;
  await putDocument('D-1');

  const response = await viewerClient.get(`/documents/D-1/file?attachmentRef=${attachmentRef}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'document_replaced' } });
});

it('changes attachmentRef when the file is replaced', async () => {
  const { platformClient, putDocument } = await createDocumentFixture();
  const original = await putDocument('D-1');

  const replacement = await putDocument('D-1', { file: createPdf('revised') });

  expect(replacement.body.attachmentRef).not.toBe(original.body.attachmentRef);
  expect((await platformClient.get('/platform/documents/D-1/file')).bytes).toEqual(
    createPdf('revised'),
  );
});

it('returns 404 for a deleted document', async () => {
  const { platformClient, viewerClient, putDocument } = await createDocumentFixture();
  await putDocument('D-1');

  await platformClient.delete('/platform/documents/D-1');

  expect(await viewerClient.get('/documents/D-1/file')).toMatchObject({
    status: 404,
    body: { code: 'document_not_found' },
  });
});

it('appends system_changed for an upload and for a deletion', async () => {
  const { platformClient, viewerClient, systemId, putDocument } = await createDocumentFixture();
  const readEvents = await createEventReader(viewerClient);

  await putDocument('D-1');
  await platformClient.delete('/platform/documents/D-1');

  const expectedEvent = { type: 'system_changed', systemId, title: 'Main pool: documents updated' };
  expect(await readEvents()).toMatchObject([expectedEvent, expectedEvent]);
});

it.each([
  ['<html>', 'file is not a PDF: it starts with 0x3c68746d6c3e, which is not the PDF signature'],
  ['', 'file is not a PDF: it is empty'],
])('returns 415 with the reason for content %j', async (content, message) => {
  const { putDocument } = await createDocumentFixture();

  const response = await putDocument('D-1', { file: Buffer.from(content) });

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file_type', message } });
});

it('returns 409 and stores no file for the id of a document of another system', async () => {
  const fixture = await createDocumentFixture();
  await fixture.putDocument('D-1');
  const otherSystem = await createTestSystem(fixture);
  const initialFiles = await listStoredFiles(server);

  const response = await fixture.putDocument('D-1', { systemId: otherSystem.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'document_id_conflict' } });
  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it('returns 404 to another organisation for every operation', async () => {
  const { systemId, putDocument } = await createDocumentFixture();
  await putDocument('D-1');
  const { viewerClient, platformClient } = await createTestOrganization(server);

  const responses = await Promise.all([
    viewerClient.get('/documents/D-1/file'),
    viewerClient.get(`/systems/${systemId}/documents`),
    viewerClient.get(`/systems/${systemId}/datasheet`),
    platformClient.delete('/platform/documents/D-1'),
    uploadDocument(platformClient, 'D-1', { systemId }),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404, 404]);
});
