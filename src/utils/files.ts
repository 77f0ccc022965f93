import type { FileSystem } from '../device/fileSystem';

/** Left free so that SQLite can still record the user's work. */
const RESERVED_BYTES = 20_000_000;

export class StorageFullError extends Error {}

export async function hasFile(fileSystem: FileSystem, path: string): Promise<boolean> {
  return (await fileSystem.getFileSize(path)) !== null;
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new StorageFullError(
      `freeBytes is ${freeBytes}, expected at least ${requiredBytes + RESERVED_BYTES}`,
    );
  }
}

/** Moves a file, creating the destination's directory and overwriting an existing file. */
export async function replaceFile(
  fileSystem: FileSystem,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  await fileSystem.createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await fileSystem.deletePath(destinationPath);
  await fileSystem.moveFile(sourcePath, destinationPath);
}
