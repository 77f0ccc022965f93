import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../fileSystem';

const INACTIVITY_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;

/** Resolves with the HTTP status. Only a 2xx response is written to `destinationPath`. */
export function runDownload(request: DownloadRequest): Promise<number> {
  const { url, headers, destinationPath, signal, onProgress } = request;
  const createError = (cause: string) => new Error(`download of ${url} was ${cause}`);
  if (signal.aborted) return Promise.reject(createError('aborted'));

  let abortDownload: () => void;
  return new Promise<number>((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      headers,
      cacheable: false,
      connectionTimeout: INACTIVITY_TIMEOUT_MS,
      readTimeout: INACTIVITY_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (!signal.aborted) onProgress(bytesWritten, Math.max(0, contentLength));
      },
      // iOS calls this instead of settling `promise` when it could resume the transfer.
      resumable: () => reject(createError('interrupted')),
    });
    promise.then(({ statusCode }) => resolve(statusCode), reject);

    abortDownload = () => {
      stopDownload(jobId);
      // Android checks for the stop only when more bytes arrive.
      reject(createError('aborted'));
    };
    signal.addEventListener('abort', abortDownload);
  }).finally(() => signal.removeEventListener('abort', abortDownload));
}
