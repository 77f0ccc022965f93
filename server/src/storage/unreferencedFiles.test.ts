import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { unreferencedFiles } from '../database/schema/unreferencedFiles.js';
import { createFileStorage } from './fileStorage.js';
import { deleteUnreferencedFiles } from './unreferencedFiles.js';
import { createPdf, listStoredFiles } from '../testing/fileFactory.js';
import { createReportFixture, uploadDocument, uploadPhoto } from '../testing/recordFactory.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
const storage = createFileStorage(server.config.storageDirectory);

/** Runs the job now and again as if `dayCount` days had passed, and returns the remaining files. */
async function runJobForDays(dayCount) {
  await deleteUnreferencedFiles(server.database, storage);
  await server.database
    .update(unreferencedFiles)
    .set({ detectedAt: sql`detected_at - make_interval(days => ${dayCount})` });
  await deleteUnreferencedFiles(server.database, storage);
  return listStoredFiles(server);
}

it.each([
  [6, true],
  [8, false],
])('after %i days, a file without a row exists: %s', async (dayCount, isKept) => {
  const attachmentRef = randomUUID();
  await storage.writeFile(attachmentRef, [createPdf()]);

  expect((await runJobForDays(dayCount)).includes(attachmentRef)).toBe(isKept);
});

it('deletes the replaced file of a document and keeps the current one', async () => {
  const { platformClient, system } = await createReportFixture(server);
  const original = await uploadDocument(platformClient, 'D-1', { systemId: system.id });
  const replacement = await uploadDocument(platformClient, 'D-1', { systemId: system.id });

  const remainingFiles = await runJobForDays(8);

  expect(remainingFiles).not.toContain(original.body.attachmentRef);
  expect(remainingFiles).toContain(replacement.body.attachmentRef);
});

it('deletes the two files of a removed photo and keeps those of another', async () => {
  const { technicianClient, reportPath } = await createReportFixture(server);
  await runJobForDays(8);
  await uploadPhoto(technicianClient, reportPath);
  const expectedFiles = await listStoredFiles(server);
  await uploadPhoto(technicianClient, reportPath, { id: 'P-2' });
  await technicianClient.delete(`${reportPath}/photos/P-2`);

  expect(await runJobForDays(8)).toEqual(expectedFiles);
});

it('keeps a file that was detected while its upload was in progress', async () => {
  const { platformClient, system } = await createReportFixture(server);
  const { attachmentRef } = (await uploadDocument(platformClient, 'D-1', { systemId: system.id }))
    .body;
  await server.database
    .insert(unreferencedFiles)
    .values({ attachmentRef, detectedAt: new Date(0) });

  expect(await runJobForDays(8)).toContain(attachmentRef);
});
