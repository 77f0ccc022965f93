export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
  /** `totalBytes` is 0 when the response has no Content-Length. */
  onProgress: (receivedBytes: number, totalBytes: number) => void;
}

/**
 * Paths are absolute and have no scheme. Both root directories can move between launches, so only
 * paths relative to them may be stored.
 */
export interface FileSystem {
  documentDirectory: string;
  /** The OS may empty this directory at any time. */
  cacheDirectory: string;
  /** Creates missing parents too, and excludes the directory from backups. */
  createDirectory: (path: string) => Promise<void>;
  /** Entry names; empty when the directory does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  /** `null` when the file does not exist. */
  getFileSize: (path: string) => Promise<number | null>;
  /** The directory of `destinationPath` must exist, and the file must not. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** The directory of `destinationPath` must exist, and the file must not. */
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
  getFreeBytes: () => Promise<number>;
  /**
   * Resolves with the HTTP status, whatever it is. Rejects when the transfer is interrupted or
   * aborted, and may then leave a partial file.
   */
  downloadFile: (request: DownloadRequest) => Promise<number>;
  /** The URI under which `Image` displays the file. */
  getFileUri: (path: string) => string;
  /** The value that makes `FormData` upload the file. */
  createUploadPart: (path: string, fileName: string, mediaType: string) => unknown;
}
