import { expect, it } from 'vitest';
import { createJpeg, listStoredFiles, padFile } from '../testing/fileFactory.js';
import {
  FILE_PART_HEADER,
  MULTIPART_HEADERS,
  startPartialUpload,
} from '../testing/partialUpload.js';
import { createReportFixture, submitWithFindings, uploadPhoto } from '../testing/recordFactory.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
const { technicianClient, platformClient, reportPath } = await createReportFixture(server);
const POLL_OPTIONS = { timeout: 30_000 };

function startPhotoUpload(bodyStart, headers) {
  return startPartialUpload(
    `${server.url}${reportPath}/photos`,
    technicianClient.accessToken,
    bodyStart,
    headers,
  );
}

it.each([
  [8_000_000, { status: 201 }],
  [8_000_001, { status: 413, body: { code: 'file_too_large' } }],
])('answers a photo of %i bytes with %j', async (sizeBytes, expectedResponse) => {
  const file = padFile(await createJpeg(), sizeBytes);

  expect(await uploadPhoto(technicianClient, reportPath, { file })).toMatchObject(expectedResponse);
});

it('returns 413 from the Content-Length of a photo, before its body arrives', async () => {
  const { responseStatus } = startPhotoUpload(FILE_PART_HEADER, { 'Content-Length': '8100000' });

  expect(await responseStatus).toBe(413);
});

it('returns 413 from the Content-Length of a PDF, before its body arrives', async () => {
  const fixture = await createReportFixture(server);
  await submitWithFindings(fixture.technicianClient, fixture.reportPath);
  const url = `${server.url}/platform${fixture.reportPath}/close`;

  const { responseStatus } = startPartialUpload(url, fixture.apiKey, FILE_PART_HEADER, {
    'Content-Length': '100100000',
  });

  expect(await responseStatus).toBe(413);
});

it.each([
  ['a file part', FILE_PART_HEADER],
  ['the preamble', ''],
])(
  'returns 413 before the end of a chunked body that exceeds the limit in %s',
  async (_, prefix) => {
    const initialFiles = await listStoredFiles(server);

    const { responseStatus } = startPhotoUpload(prefix + 'x'.repeat(8_100_000));

    expect(await responseStatus).toBe(413);
    expect(await listStoredFiles(server)).toEqual(initialFiles);
  },
);

it('deletes the partial file of an interrupted upload', async () => {
  const initialFiles = await listStoredFiles(server);
  const { abortUpload } = startPhotoUpload(FILE_PART_HEADER + 'x'.repeat(100_000));
  await expect
    .poll(() => listStoredFiles(server), POLL_OPTIONS)
    .toHaveLength(initialFiles.length + 1);

  abortUpload();

  await expect.poll(() => listStoredFiles(server), POLL_OPTIONS).toEqual(initialFiles);
});

it.each([
  ['no content', ''],
  ['no boundary line', 'text'],
  ['no closing boundary', `${FILE_PART_HEADER}data`],
  ['no part', '--boundary--'],
  ['a NUL in a part header', '--boundary\r\nContent\0: a\r\n\r\nb\r\n--boundary--'],
  ['a malformed header before a file', `--boundary\r\n bad\r\n\r\n\r\n${FILE_PART_HEADER}data`],
  ['a malformed header after a file', `${FILE_PART_HEADER}data\r\n--boundary\r\n bad\r\n\r\n`],
  ['two files', `${FILE_PART_HEADER}a\r\n${FILE_PART_HEADER}b\r\n--boundary--`],
  [
    'a file part with another name',
    `${FILE_PART_HEADER.replace('"file"', '"photo"')}a\r\n--boundary--`,
  ],
])('returns 422 and stores no file for a body with %s', async (_, body) => {
  const initialFiles = await listStoredFiles(server);

  const response = await technicianClient.post(`${reportPath}/photos`, body, MULTIPART_HEADERS);

  expect(response.status).toBe(422);
  expect(await listStoredFiles(server)).toEqual(initialFiles);
});

it.each([
  ['application/json', 415],
  ['multipart/form-data', 422],
])('answers Content-Type "%s" with %i', async (contentType, expectedStatus) => {
  const response = await platformClient.put('/platform/documents/D-1', '{}', {
    'Content-Type': contentType,
  });

  expect(response.status).toBe(expectedStatus);
});
