import { isRequestError } from '../../networking/errors';
import { StorageFullError } from '../../utils/files';
import type { SessionContext } from '../session/sessionContext';

export type FileFailure = 'offline' | 'storageFull' | 'failed';

/** The received file does not have the size that the document list states. */
export class FileSizeError extends Error {}

/** A failed request counts as `offline` only when the server does not answer a probe either. */
export async function classifyFileError(
  { connection, reportFailure }: SessionContext,
  error: unknown,
): Promise<FileFailure> {
  if (error instanceof StorageFullError) return 'storageFull';
  if (!isRequestError(error) && !(error instanceof FileSizeError)) {
    reportFailure(error);
    return 'failed';
  }
  if (connection.isOnline()) await connection.probeServer();
  return connection.isOnline() ? 'failed' : 'offline';
}
