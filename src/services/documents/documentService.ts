import type { SystemDocument } from '../../networking/generated/api';
import type { SessionContext } from '../session/sessionContext';
import { createDocumentFiles, getDocumentFileName } from './documentFiles';
import { createDownloadQueue } from './downloadQueue';
import { addRequests, deleteRequests } from './downloadRequests';

/** Downloads need no screen: they resume at launch, and follow every stored document list. */
export function createDocumentService(context: SessionContext) {
  const { connection, database, device, queries, signal, reportFailure } = context;
  const files = createDocumentFiles(context);
  const { store, reconcileFiles, retryDownloads } = createDownloadQueue(context, files);

  reconcileFiles().catch(reportFailure);
  queries.subscribeToStoredChanges(([resourceName]) => {
    if (resourceName === undefined || resourceName === 'documents') {
      reconcileFiles().catch(reportFailure);
    }
  });
  connection.subscribeToReconnect(() => retryDownloads());
  // The OS may have ended the transfers in the background, or the user has freed up storage.
  const unsubscribeFromLifecycle = device.lifecycle.subscribe(isInForeground => {
    if (isInForeground && connection.isOnline()) retryDownloads();
  });
  signal.addEventListener('abort', unsubscribeFromLifecycle);

  /** Resolves once the downloads are queued. It also retries those that have failed. */
  async function startDownloads(documents: SystemDocument[]): Promise<void> {
    await database.runTransaction(transaction => addRequests(transaction, documents));
    retryDownloads(new Set(documents.map(getDocumentFileName)));
    await reconcileFiles();
  }

  /** Cancels the unfinished downloads and deletes the files of the others. */
  async function removeDownloads(documents: SystemDocument[]): Promise<void> {
    await database.runTransaction(transaction => deleteRequests(transaction, documents));
    await reconcileFiles();
  }

  const { loadDocument, loadDatasheet } = files;
  return { downloadStore: store, startDownloads, removeDownloads, loadDocument, loadDatasheet };
}
