import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../fileSystem';
import { runDownload } from './download';
import { convertPathToUri } from './fileUri';

/** The library rejects a missing path, with a different error code for each call and platform. */
async function ignoreMissingPath<T>(path: string, operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (await exists(path)) throw error;
    return null;
  }
}

export function createFileSystem(): FileSystem {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: async path => (await ignoreMissingPath(path, readdir(path))) ?? [],
    getFileSize: async path => (await ignoreMissingPath(path, stat(path)))?.size ?? null,
    moveFile,
    copyFile,
    async deletePath(path) {
      await ignoreMissingPath(path, unlink(path));
    },
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
    downloadFile: runDownload,
    getFileUri: convertPathToUri,
    createUploadPart: (path, name, type) => ({ uri: convertPathToUri(path), name, type }),
  };
}
