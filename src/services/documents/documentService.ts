import type { SystemDocument } from '../../networking/generated/api';
import { HOUR_MS } from '../../utils/durations';
import { waitForCondition } from '../../utils/waitForCondition';
import { refreshResource } from '../resources/resource';
import { getDocumentListResource } from '../resources/systemResources';
import type { SessionContext } from '../session/sessionContext';
import { createDocumentFiles, getDocumentFileName } from './documentFiles';
import { createDownloadQueue } from './downloadQueue';
import { addRequests, deleteRequests } from './downloadRequests';

const MAX_LIST_AGE_MS = HOUR_MS;

/** Downloads need no screen: they resume at launch, and follow every stored document list. */
export function createDocumentService(context: SessionContext) {
  const { connection, database, device, queries, signal, reportFailure } = context;
  const files = createDocumentFiles(context);
  const { store, reconcileFiles, retryDownloads, resumeDownloads } = createDownloadQueue(
    context,
    files,
  );

  reconcileFiles().catch(reportFailure);
  queries.subscribeToStoredChanges(([resourceName]) => {
    if (resourceName === undefined || resourceName === 'documents') {
      reconcileFiles().catch(reportFailure);
    }
  });
  connection.subscribeToReconnect(resumeDownloads);
  // The OS may have ended the transfers in the background, or the user has freed up storage.
  const unsubscribeFromLifecycle = device.lifecycle.subscribe(isInForeground => {
    if (isInForeground && connection.isOnline()) resumeDownloads();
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

  /** Replaces outdated downloads in the background, where events refresh no document list. */
  async function updateDownloads(): Promise<void> {
    const listDownloads = () => [...store.getState().values()];
    await reconcileFiles();
    for (const systemId of new Set(listDownloads().map(({ document }) => document.systemId))) {
      if (!connection.isOnline()) return;
      const resource = getDocumentListResource(systemId);
      const list = await database.runTransaction(resource.readData);
      const isExpired = list && context.clock.getTime() - list.refreshedAt > MAX_LIST_AGE_MS;
      if (isExpired) await refreshResource(context, resource);
    }
    await reconcileFiles();
    await waitForCondition(store.subscribe, () =>
      listDownloads().every(({ status }) => status !== 'downloading'),
    );
  }

  const { loadDocument, loadDatasheet } = files;
  return {
    downloadStore: store,
    startDownloads,
    removeDownloads,
    updateDownloads,
    loadDocument,
    loadDatasheet,
  };
}
