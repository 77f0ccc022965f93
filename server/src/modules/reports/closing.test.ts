import { expect, it } from 'vitest';
import { createEventReader } from '../../testing/eventReader.js';
import { buildFormData, createPdf, listStoredFiles } from '../../testing/fileFactory.js';
import {
  createReportFixture,
  submitWithFindings,
  uploadDocument,
} from '../../testing/recordFactory.js';
import { startTestServer } from '../../testing/testServer.js';

const server = await startTestServer();

async function createSubmittedFixture() {
  const fixture = await createReportFixture(server);
  await submitWithFindings(fixture.technicianClient, fixture.reportPath);
  const closeReport = (file = createPdf()) =>
    fixture.platformClient.post(`/platform${fixture.reportPath}/close`, buildFormData({ file }));
  return { ...fixture, closeReport };
}

it('stores the attached PDF as a report document of the system', async () => {
  const { viewerClient, system, closeReport } = await createSubmittedFixture();
  const file = createPdf('signed');

  const { body } = await closeReport(file);

  expect(body.status).toBe('closed');
  expect((await viewerClient.get(`/systems/${system.id}/documents`)).body.items).toMatchObject([
    { id: body.pdfDocumentId, category: 'report', title: 'Quarterly service' },
  ]);
  expect((await viewerClient.get(`/documents/${body.pdfDocumentId}/file`)).bytes).toEqual(file);
});

it('appends report_closed and system_changed', async () => {
  const { technicianClient, closeReport } = await createSubmittedFixture();
  const readEvents = await createEventReader(technicianClient);

  await closeReport();

  expect(await readEvents()).toMatchObject([
    { type: 'report_closed', title: 'Main pool: service report closed', shouldNotify: true },
    { type: 'system_changed' },
  ]);
});

it.each([
  [{}, 200],
  [null, 200],
  [{ file: 'JVBERi0xLjc=' }, 415],
])('answers the JSON body %j with %i', async (body, expectedStatus) => {
  const { platformClient, reportPath } = await createSubmittedFixture();

  const response = await platformClient.post(`/platform${reportPath}/close`, body);

  expect(response.status).toBe(expectedStatus);
});

it('returns 409 for an open report', async () => {
  const { platformClient, reportPath } = await createReportFixture(server);

  const response = await platformClient.post(`/platform${reportPath}/close`);

  expect(response).toMatchObject({ status: 409, body: { code: 'report_not_submitted' } });
});

it('leaves the report submitted when the file is not a PDF', async () => {
  const { viewerClient, reportPath, closeReport } = await createSubmittedFixture();

  const response = await closeReport(Buffer.from('<html>'));

  expect(response.status).toBe(415);
  expect((await viewerClient.get(reportPath)).body.status).toBe('submitted');
});

it('stores one file for concurrent requests', async () => {
  const { closeReport } = await createSubmittedFixture();
  const initialFiles = await listStoredFiles(server);

  const responses = await Promise.all([closeReport(), closeReport(), closeReport()]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
  expect(await listStoredFiles(server)).toHaveLength(initialFiles.length + 1);
});

it('refuses to delete the PDF of a closed report', async () => {
  const { platformClient, closeReport } = await createSubmittedFixture();
  const { body } = await closeReport();

  const response = await platformClient.delete(`/platform/documents/${body.pdfDocumentId}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'document_in_use' } });
});

it.each([
  ['report', 200],
  ['log', 409],
])('answers a replacement of that PDF in category %s with %i', async (category, expectedStatus) => {
  const { platformClient, system, closeReport } = await createSubmittedFixture();
  const { body } = await closeReport();

  const response = await uploadDocument(platformClient, body.pdfDocumentId, {
    systemId: system.id,
    category,
  });

  expect(response.status).toBe(expectedStatus);
});
