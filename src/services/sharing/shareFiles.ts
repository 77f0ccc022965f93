import uuid from 'react-native-uuid';
import type { FileSystem } from '../../device/fileSystem';
import { HOUR_MS } from '../../utils/durations';
import { assertFreeSpace } from '../../utils/files';
import { waitForCondition } from '../../utils/waitForCondition';
import type { SessionContext } from '../session/sessionContext';
import { createFileName } from './fileName';

const EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' };

/** On Android the receiving app reads a copy after the share sheet has closed. */
const COPY_RETENTION_MS = HOUR_MS;

export interface SharedFile {
  path: string;
  /** Any text. Recipients see it as the file's name. */
  title: string;
}

async function deleteExpiredCopies(fileSystem: FileSystem, directory: string) {
  for (const name of await fileSystem.listDirectory(directory)) {
    const ageMs = Math.abs(Date.now() - Number.parseInt(name, 10));
    if (ageMs > COPY_RETENTION_MS) await fileSystem.deletePath(`${directory}/${name}`);
  }
}

/** Opens the share sheet with named copies of `files`. Rejects with `StorageFullError` if none fit. */
export async function shareFiles(
  { device, directories }: Pick<SessionContext, 'device' | 'directories'>,
  files: SharedFile[],
  mediaType: keyof typeof EXTENSIONS,
  signal?: AbortSignal,
): Promise<void> {
  const { fileSystem, lifecycle, shareSheet } = device;
  const rootDirectory = `${directories.cache}/shared-files`;
  await deleteExpiredCopies(fileSystem, rootDirectory);

  const copyPaths: string[] = [];
  for (const { path, title } of files) {
    await assertFreeSpace(fileSystem, (await fileSystem.getFileSize(path)) ?? 0);
    // One directory for each copy, because titles are not unique.
    const directory = `${rootDirectory}/${Date.now()}-${uuid.v4()}`;
    const copyPath = `${directory}/${createFileName(title, EXTENSIONS[mediaType])}`;
    await fileSystem.createDirectory(directory);
    await fileSystem.copyFile(path, copyPath);
    copyPaths.push(copyPath);
  }
  // Android blocks a share sheet that is started in the background.
  await waitForCondition(lifecycle.subscribe, lifecycle.isInForeground);
  if (!signal?.aborted) await shareSheet.shareFiles(copyPaths, mediaType);
}
