import { createStore } from 'zustand/vanilla';
import { createCoalescedTask } from '../../utils/coalescedTask';
import type { SessionContext } from '../session/sessionContext';
import { getDocumentFileName, type DocumentFiles } from './documentFiles';
import { reconcileRequests, type RequestedDocument } from './downloadRequests';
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
  const controllers = new Map<string, AbortController>();
  let resumeCount = 0;

  /** Publishes `downloads`, aborts the transfers that it omits, and starts the next queued ones. */
  function applyDownloads(downloads: Map<string, Download>) {
    for (const [fileName, controller] of controllers) {
      if (downloads.has(fileName)) continue;
      controller.abort();
      controllers.delete(fileName);
    }
    for (const [fileName, download] of downloads) {
      if (controllers.size === MAX_CONCURRENT_DOWNLOADS || context.signal.aborted) break;
      if (download.status !== 'queued') continue;
      downloads.set(fileName, { ...download, status: 'downloading' });
      void runDownload(fileName, download);
    }
    store.setState(downloads, true);
  }

  function setStatus(
    isAffected: (download: Download, fileName: string) => boolean,
    status: Download['status'],
    progress = 0,
  ) {
    const downloads = new Map(store.getState());
    downloads.forEach((download, fileName) => {
      if (isAffected(download, fileName))
        downloads.set(fileName, { ...download, status, progress });
    });
    applyDownloads(downloads);
  }

  async function runDownload(fileName: string, { document }: Download) {
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(fileName, controller);
    const isThisDownload = (_: Download, otherFileName: string) => otherFileName === fileName;
    const onProgress = (progress: number) => setStatus(isThisDownload, 'downloading', progress);

    const initialResumeCount = resumeCount;
    let status: Download['status'] = 'available';
    try {
      await files.downloadDocument(document, { signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      status = await classifyFileError(context, error);
      // The OS can report an interruption after the app or the connection has returned.
      if (status === 'failed' && resumeCount > initialResumeCount) status = 'queued';
    }
    // A cancellation that came too late to stop the transfer may have left a file.
    if (signal.aborted) return reconcileFiles().catch(reportFailure);
    if (status === 'offline') setStatus(download => download.status === 'queued', 'offline');
    controllers.delete(fileName);
    setStatus(isThisDownload, status);
  }

  const reconcileFiles = createCoalescedTask(async (): Promise<void> => {
    const fileNames = new Set(await files.listDownloadedFiles());
    const requestedDocuments = await database.runTransaction(transaction =>
      reconcileRequests(transaction, fileNames),
    );
    const downloads = new Map<string, Download>();
    for (const requested of requestedDocuments) {
      const fileName = getDocumentFileName(requested.document);
      const status = fileNames.has(fileName) ? 'available' : 'queued';
      const download = store.getState().get(fileName) ?? { ...requested, status, progress: 0 };
      downloads.set(fileName, download);
    }
    applyDownloads(downloads);
    for (const fileName of fileNames) {
      if (!downloads.has(fileName)) await files.deleteDownloadedFile(fileName);
    }
  });

  /** Queues the downloads again that have stopped unfinished: all, or those of `fileNames`. */
  function retryDownloads(fileNames?: Set<string>) {
    setStatus(
      ({ status }, fileName) =>
        status !== 'available' && status !== 'downloading' && (fileNames?.has(fileName) ?? true),
      'queued',
    );
  }

  /** Retries the stopped downloads, and gives each running one a further attempt. */
  function resumeDownloads() {
    resumeCount += 1;
    retryDownloads();
  }

  return { store, reconcileFiles, retryDownloads, resumeDownloads };
}
