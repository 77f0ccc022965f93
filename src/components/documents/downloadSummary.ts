import type { SystemDocument } from '../../networking/generated/api';
import { getDocumentFileName } from '../../services/documents/documentFiles';
import type { Download, Downloads } from '../../services/documents/downloadQueue';
import type { ColorName } from '../../theme/colors';
import { formatCount, formatFileSize } from '../../utils/numberFormat';
import { hasFailed } from './downloadText';

interface DownloadSummary {
  title: string;
  titleColor?: ColorName;
  /** A line of text, or the progress from 0 to 1. */
  detail: string | number;
  action: 'download' | 'cancel' | 'retry' | 'remove';
  /** The documents that `action` applies to. */
  targets: SystemDocument[];
}

function isRunning(download: Download | undefined): boolean {
  return download?.status === 'queued' || download?.status === 'downloading';
}

function sumBytes(documents: SystemDocument[]): number {
  return documents.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

/** The state of one system's downloads, and the one action that it calls for. */
export function summarizeDownloads(
  documents: SystemDocument[],
  downloads: Downloads,
): DownloadSummary {
  const documentDownloads = documents.map(document => downloads.get(getDocumentFileName(document)));
  const filterDocuments = (isIncluded: (download: Download | undefined) => boolean) =>
    documents.filter((_, index) => isIncluded(documentDownloads[index]));
  const available = filterDocuments(download => download?.status === 'available');
  const missing = filterDocuments(download => download === undefined);
  const paused = filterDocuments(download => download?.status === 'offline');
  const running = filterDocuments(isRunning);
  const failed = filterDocuments(hasFailed);
  const countText = `${available.length} of ${documents.length} downloaded`;

  if (running.length > 0) {
    const requested = [...available, ...running];
    const receivedBytes = documentDownloads.reduce(
      (totalBytes, download) =>
        totalBytes + (download ? download.progress * download.document.sizeBytes : 0),
      sumBytes(available),
    );
    return {
      title: `Downloading ${available.length + 1} of ${requested.length}`,
      detail: receivedBytes / sumBytes(requested),
      action: 'cancel',
      targets: [...running, ...paused],
    };
  }
  if (failed.length > 0) {
    const isStorageFull = documentDownloads.some(download => download?.status === 'storageFull');
    return {
      title: isStorageFull ? 'Storage is full' : `${formatCount(failed.length, 'download')} failed`,
      titleColor: 'alarm',
      detail: isStorageFull ? 'Free up space' : countText,
      action: 'retry',
      targets: failed,
    };
  }
  if (missing.length > 0) {
    const missingText =
      missing.length < documents.length
        ? `${missing.length} more`
        : formatCount(missing.length, 'PDF');
    const detail = `${missingText} · ${formatFileSize(sumBytes(missing))}`;
    return { title: 'For offline use', detail, action: 'download', targets: missing };
  }
  if (paused.length > 0) {
    return {
      title: countText,
      detail: 'Continues when online',
      action: 'cancel',
      targets: paused,
    };
  }
  const detail = `${formatFileSize(sumBytes(available))} on this phone`;
  return { title: 'All downloaded', detail, action: 'remove', targets: available };
}
