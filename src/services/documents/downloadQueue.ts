import { Semaphore } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createCoalescedTask } from '../../utils/coalescedTask';
import type { SessionContext } from '../session/sessionContext';
import { getDocumentFileName, type DocumentFiles } from './documentFiles';
import { resolveRequests, type RequestedDocument } from './downloadRequests';
import { classifyFileError, type FileFailure } from './fileFailure';

const MAX_CONCURRENT_DOWNLOADS = 3;

export interface Download extends RequestedDocument {
  status: 'queued' | 'downloading' | 'available' | FileFailure;
  /** From 0 to 1, while `downloading`. */
  progress: number;
}

/** Keyed by `getDocumentFileName`, so a replaced document never has its old version's status. */
export type Downloads = ReadonlyMap<string, Download>;

/** Makes the downloaded files match the user's requests and the stored document lists. */
export function createDownloadQueue(context: SessionContext, files: DocumentFiles) {
  const { database, reportFailure } = context;
  const store = createStore<Downloads>(() => new Map());
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const controllers = new Map<string, AbortController>();

  async function runDownload(download: Download) {
    const fileName = getDocumentFileName(download.document);
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(fileName, controller);

    function setStatus(status: Download['status'], progress = 0) {
      if (signal.aborted) return;
      const downloads = new Map(store.getState());
      store.setState(downloads.set(fileName, { ...download, status, progress }), true);
    }

    try {
      await semaphore.runExclusive(() => {
        const onProgress = (progress: number) => setStatus('downloading', progress);
        onProgress(0);
        return files.downloadDocument(download.document, { signal, onProgress });
      });
      setStatus('available');
      // A cancellation that came too late to stop the transfer has left a file.
      if (signal.aborted) reconcileFiles().catch(reportFailure);
    } catch (error) {
      if (!signal.aborted) setStatus(await classifyFileError(context, error));
    } finally {
      if (!signal.aborted) controllers.delete(fileName);
    }
  }

  /** Publishes `downloads`, aborts the transfers that it omits and starts those that it queues. */
  function applyDownloads(downloads: Downloads) {
    store.setState(downloads, true);
    for (const [fileName, controller] of controllers) {
      if (downloads.has(fileName)) continue;
      controller.abort();
      controllers.delete(fileName);
    }
    for (const [fileName, download] of downloads) {
      if (download.status === 'queued' && !controllers.has(fileName)) void runDownload(download);
    }
  }

  const reconcileFiles = createCoalescedTask(async (): Promise<void> => {
    const requestedDocuments = await database.runTransaction(resolveRequests);
    const fileNames = new Set(await files.listDownloadedFiles());
    const downloads = new Map<string, Download>();
    for (const requested of requestedDocuments) {
      const fileName = getDocumentFileName(requested.document);
      const status = fileNames.has(fileName) ? 'available' : 'queued';
      downloads.set(
        fileName,
        store.getState().get(fileName) ?? { ...requested, status, progress: 0 },
      );
    }
    applyDownloads(downloads);
    for (const fileName of fileNames) {
      if (!downloads.has(fileName)) await files.deleteDownloadedFile(fileName);
    }
  });

  /** Queues those of `fileNames` again whose download has failed; by default all of them. */
  function retryDownloads(fileNames: Iterable<string> = store.getState().keys()) {
    const downloads = new Map(store.getState());
    for (const fileName of fileNames) {
      const download = downloads.get(fileName);
      if (download && download.status !== 'available' && !controllers.has(fileName)) {
        downloads.set(fileName, { ...download, status: 'queued' });
      }
    }
    applyDownloads(downloads);
  }

  return { store, reconcileFiles, retryDownloads };
}
