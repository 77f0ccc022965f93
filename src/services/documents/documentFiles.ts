import uuid from 'react-native-uuid';
import { ApiError } from '../../networking/errors';
import type { SystemDocument } from '../../networking/generated/api';
import { assertFreeSpace, hasFile, replaceFile } from '../../utils/files';
import { refreshResource } from '../resources/resource';
import { getDocumentListResource } from '../resources/systemResources';
import { assertOnline } from '../session/connection';
import type { SessionContext } from '../session/sessionContext';
import { FileSizeError } from './fileFailure';
import { createSharedTransfers, type TransferOptions } from './sharedTransfers';

/** The document was deleted or replaced after it was listed. */
const OUTDATED_LIST_STATUSES = [404, 409];

export type DocumentFiles = ReturnType<typeof createDocumentFiles>;

/** Names one version of a document, so an outdated file is never mistaken for the current one. */
export function getDocumentFileName({ id, attachmentRef }: SystemDocument): string {
  return `${id}~${attachmentRef}.pdf`;
}

export function parseDocumentId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('~'));
}

/** A file exists under its document's name only once it is complete and verified. */
export function createDocumentFiles(context: SessionContext) {
  const { api, connection, directories } = context;
  const { fileSystem } = context.device;
  const downloadDirectory = `${directories.persistent}/documents`;
  const cacheDirectory = `${directories.cache}/documents`;
  const joinTransfer = createSharedTransfers();
  // Viewed files last for one session, which bounds the size of the cache.
  const cacheCleanup = fileSystem.deletePath(cacheDirectory).catch(context.reportFailure);

  const getPaths = (document: SystemDocument) => ({
    downloaded: `${downloadDirectory}/${getDocumentFileName(document)}`,
    cached: `${cacheDirectory}/${getDocumentFileName(document)}`,
  });

  async function moveFile(sourcePath: string, path: string) {
    // Creating a directory after the session has ended would undo the deletion at sign-out.
    if (context.signal.aborted) throw new Error(`session ended before "${path}" was written`);
    await replaceFile(fileSystem, sourcePath, path);
  }

  async function writeFileAtomically(path: string, writeFile: (path: string) => Promise<void>) {
    const temporaryPath = `${cacheDirectory}/${uuid.v4()}`;
    try {
      await writeFile(temporaryPath);
      await moveFile(temporaryPath, path);
    } catch (error) {
      await fileSystem.deletePath(temporaryPath);
      throw error;
    }
  }

  async function fetchFile(document: SystemDocument, path: string, options: TransferOptions) {
    const { id, systemId, sizeBytes } = document;
    assertOnline(connection, `document "${id}"`);
    await assertFreeSpace(fileSystem, sizeBytes);
    try {
      await writeFileAtomically(path, async destinationPath => {
        await api.downloadDocument(document, { ...options, destinationPath });
        const receivedBytes = await fileSystem.getFileSize(destinationPath);
        if (receivedBytes !== sizeBytes) {
          throw new FileSizeError(
            `document "${id}" has ${receivedBytes} bytes, expected ${sizeBytes}`,
          );
        }
      });
    } catch (error) {
      if (error instanceof ApiError && OUTDATED_LIST_STATUSES.includes(error.status)) {
        await refreshResource(context, getDocumentListResource(systemId));
      }
      // Storage that fills up during a transfer is reported as an interrupted connection.
      await assertFreeSpace(fileSystem, sizeBytes);
      throw error;
    }
  }

  /** Resolves with the path of an existing copy, or else of a new one at `location`. */
  function loadFile(
    document: SystemDocument,
    location: 'downloaded' | 'cached',
    options: TransferOptions,
  ) {
    const paths = getPaths(document);
    return joinTransfer(paths.downloaded, options, async sharedOptions => {
      await cacheCleanup;
      if (await hasFile(fileSystem, paths.downloaded)) return paths.downloaded;
      if (await hasFile(fileSystem, paths.cached)) return paths.cached;
      await fetchFile(document, paths.cached, sharedOptions);
      // A canceled download's file would be deleted while a viewer or a share still needs it.
      if (location === 'cached' || options.signal.aborted) return paths.cached;
      await moveFile(paths.cached, paths.downloaded);
      return paths.downloaded;
    });
  }

  return {
    /** Resolves with a path to view or share. Offline, only a downloaded document has one. */
    loadDocument: async (document: SystemDocument, options: TransferOptions) => {
      if (!(await hasFile(fileSystem, getPaths(document).downloaded)))
        assertOnline(connection, `document "${document.id}"`);
      return loadFile(document, 'cached', options);
    },
    /** Resolves with the path of a newly generated datasheet. */
    loadDatasheet: async (systemId: string, options: TransferOptions) => {
      const destinationPath = `${cacheDirectory}/datasheets/${systemId}.pdf`;
      assertOnline(connection, `the datasheet of system "${systemId}"`);
      await cacheCleanup;
      await assertFreeSpace(fileSystem, 0);
      await api.downloadDatasheet(systemId, { ...options, destinationPath });
      return destinationPath;
    },
    downloadDocument: async (document: SystemDocument, options: TransferOptions) => {
      const { downloaded, cached } = getPaths(document);
      if ((await loadFile(document, 'downloaded', options)) === downloaded) return;
      await assertFreeSpace(fileSystem, document.sizeBytes);
      // Copied, not moved: the viewer may be displaying the cached file.
      await writeFileAtomically(downloaded, path => fileSystem.copyFile(cached, path));
    },
    listDownloadedFiles: () => fileSystem.listDirectory(downloadDirectory),
    deleteDownloadedFile: (name: string) => fileSystem.deletePath(`${downloadDirectory}/${name}`),
  };
}
