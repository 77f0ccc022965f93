import { and, eq, exists, isNull, lt, not, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { documents } from '../database/schema/documents.js';
import { photos } from '../database/schema/reports.js';
import { unreferencedFiles } from '../database/schema/unreferencedFiles.js';
import type { FileStorage } from './fileStorage.js';

/** A database backup of up to this age still finds all of its files. */
const RETENTION_DAYS = 7;

function isReferenced(database: Database, attachmentRef: SQLWrapper) {
  const documentQuery = database
    .select()
    .from(documents)
    .where(eq(documents.attachmentRef, attachmentRef));
  const photoQuery = database
    .select()
    .from(photos)
    .where(
      and(
        or(eq(photos.attachmentRef, attachmentRef), eq(photos.thumbnailRef, attachmentRef)),
        isNull(photos.removedAt),
      ),
    );
  return sql`(${exists(documentQuery)} or ${exists(photoQuery)})`;
}

/**
 * Records when each file was first found without a reference, and deletes those found over
 * `RETENTION_DAYS` ago. Scanning the directory also finds the uploads of a killed process.
 */
export async function deleteUnreferencedFiles(
  database: Database,
  storage: FileStorage,
): Promise<void> {
  for await (const attachmentRefs of storage.listFiles()) {
    await database
      .insert(unreferencedFiles)
      .select(
        sql`select stored_ref, now() from unnest(${sql.param(attachmentRefs)}::uuid[]) as stored_ref
          where ${not(isReferenced(database, sql`stored_ref`))}`,
      )
      .onConflictDoNothing();
  }
  // An upload that was in progress during a scan has its row by now.
  await database
    .delete(unreferencedFiles)
    .where(isReferenced(database, unreferencedFiles.attachmentRef));

  const expiredFiles = await database
    .select()
    .from(unreferencedFiles)
    .where(lt(unreferencedFiles.detectedAt, sql`now() - make_interval(days => ${RETENTION_DAYS})`));
  for (const { attachmentRef } of expiredFiles) {
    await storage.deleteFile(attachmentRef);
    await database
      .delete(unreferencedFiles)
      .where(eq(unreferencedFiles.attachmentRef, attachmentRef));
  }
}
