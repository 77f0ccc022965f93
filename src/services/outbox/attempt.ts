import { deleteEntries, updateEntry, type OutboxEntry } from '../../database/outboxRepository';
import { isRejection } from '../../networking/errors';
import { replaceFile } from '../../utils/files';
import { downloadThumbnails, getPhotoPaths } from '../photos/photoFiles';
import { refreshReports } from '../resources/reportResource';
import type { SessionContext } from '../session/sessionContext';
import { refreshCurrentUser } from '../sync/currentUser';
import { deleteReplacedEntries } from './enqueue';
import { RETRIES_EXHAUSTED } from './ordering';
import { sendEntry, type ResultWriter } from './sendEntry';

/** One delay for each retry. */
const RETRY_DELAYS_MS = [2000, 6000, 18_000];

function failEntry({ database }: SessionContext, entry: OutboxEntry, failureCode: string) {
  return database.runTransaction(async transaction => {
    await updateEntry(transaction, entry.id, { failureCode });
    await deleteReplacedEntries(transaction, entry.subjectId);
  });
}

async function completeEntry(
  context: SessionContext,
  entry: OutboxEntry,
  writeResult: ResultWriter,
) {
  const claimRow = context.createWriteGuard();
  await context.database.runTransaction(async transaction => {
    await writeResult(transaction, claimRow);
    await deleteEntries(transaction, [entry]);
  });
  if (entry.operation.type !== 'addPhoto' || context.signal.aborted) return;
  const photo = { id: entry.operation.photoId, reportId: entry.subjectId };
  const { queued, original } = getPhotoPaths(context.directories, photo);
  await replaceFile(context.device.fileSystem, queued, original).catch(context.reportFailure);
  downloadThumbnails(context, [photo]).catch(context.reportFailure);
}

async function rejectEntry(context: SessionContext, entry: OutboxEntry, failureCode: string) {
  // The user needs the server's copy to understand the rejection, and to resolve a conflict.
  if (entry.operation.type !== 'acknowledgeAlarm') await refreshReports(context, [entry.subjectId]);
  if (failureCode === 'role_forbidden') await refreshCurrentUser(context);
  await failEntry(context, entry, failureCode);
}

/** A failure consumes a retry only when the server is reachable. Resolves with the retry's delay. */
async function recordTransientFailure(
  context: SessionContext,
  entry: OutboxEntry,
): Promise<number> {
  if (!(await context.connection.probeServer())) return 0;
  const retryDelayMs = RETRY_DELAYS_MS[entry.retryCount];
  if (retryDelayMs === undefined) {
    await failEntry(context, entry, RETRIES_EXHAUSTED);
    return 0;
  }
  await context.database.runTransaction(transaction =>
    updateEntry(transaction, entry.id, { retryCount: entry.retryCount + 1 }),
  );
  return retryDelayMs;
}

/** Sends `entry` once and records the outcome. Resolves with how long its subject must then wait. */
export async function attemptEntry(
  context: SessionContext,
  entry: OutboxEntry,
  onUploadProgress: (photoId: string, fraction: number) => void,
): Promise<number> {
  try {
    await sendEntry(context, entry, onUploadProgress).then(
      writeResult => completeEntry(context, entry, writeResult),
      (error: unknown) => {
        // A rejected token refresh ends the session, and says nothing about the entry.
        if (context.signal.aborted || !isRejection(error)) throw error;
        return rejectEntry(context, entry, error.code);
      },
    );
    return 0;
  } catch {
    return context.signal.aborted ? 0 : recordTransientFailure(context, entry);
  }
}
