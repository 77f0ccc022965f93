import uuid from 'react-native-uuid';
import type { FileSystem } from '../device/fileSystem';
import { replaceFile } from '../utils/files';
import type { Authorizer } from './authorizer';
import { ApiError, ConnectionError } from './errors';
import { REQUEST_TIMEOUT_MS, runWithInactivityTimeout } from './inactivityTimeout';

export interface DownloadOptions {
  destinationPath: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** `destinationPath` is written only once the file is complete. An `ApiError` here has no `code`. */
export type Downloader = (path: string, options: DownloadOptions) => Promise<void>;

interface DownloaderOptions {
  serverUrl: string;
  fileSystem: FileSystem;
  temporaryDirectory: string;
  runAuthorized: Authorizer;
  signal: AbortSignal;
}

export function createDownloader(dependencies: DownloaderOptions): Downloader {
  const { serverUrl, fileSystem, temporaryDirectory, runAuthorized } = dependencies;

  async function transferFile(
    path: string,
    headers: Record<string, string>,
    options: DownloadOptions,
  ) {
    const parentSignals = [dependencies.signal, options.signal];
    const status = await runWithInactivityTimeout(
      REQUEST_TIMEOUT_MS,
      parentSignals,
      (signal, restartTimer) =>
        fileSystem.downloadFile({
          url: serverUrl + path,
          headers,
          destinationPath: options.destinationPath,
          signal,
          onProgress: (receivedBytes, totalBytes) => {
            restartTimer();
            if (totalBytes > 0) options.onProgress?.(receivedBytes / totalBytes);
          },
        }),
    ).catch((error: unknown) => {
      throw new ConnectionError(`GET ${path}: ${String(error)}`);
    });
    if (status !== 200) throw new ApiError(status, null, `GET ${path} returned status ${status}`);
  }

  return (path, options) =>
    runAuthorized(async headers => {
      // Creating a directory after the session has ended would undo the deletion at sign-out.
      if (dependencies.signal.aborted) throw new ConnectionError(`GET ${path}: aborted`);
      await fileSystem.createDirectory(temporaryDirectory);
      const temporaryPath = `${temporaryDirectory}/${uuid.v4()}`;
      try {
        await transferFile(path, headers, { ...options, destinationPath: temporaryPath });
        await replaceFile(fileSystem, temporaryPath, options.destinationPath);
      } finally {
        await fileSystem.deletePath(temporaryPath);
      }
    });
}
