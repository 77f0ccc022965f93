import { openDatabase } from '../../database/database';
import { listEntries } from '../../database/outboxRepository';
import type { Device } from '../../device/device';
import type { FileSystem } from '../../device/fileSystem';
import type { User } from '../../networking/generated/api';
import { listDraftPhotos } from '../photos/draftRecords';
import { runCleanupSteps } from './cleanup';

export interface UserDirectories {
  /** The database, queued photos, thumbnails and downloads. */
  persistent: string;
  /** Files that can be fetched again. */
  cache: string;
}

/** Unique across organisations, because `~` cannot occur in an id. */
export function getUserKey(user: User): string {
  return `${user.orgId}~${user.id}`;
}

function getDirectoriesByName(fileSystem: FileSystem, name: string): UserDirectories {
  return {
    persistent: `${fileSystem.documentDirectory}/users/${name}`,
    cache: `${fileSystem.cacheDirectory}/users/${name}`,
  };
}

export function getUserDirectories(fileSystem: FileSystem, user: User): UserDirectories {
  return getDirectoriesByName(fileSystem, getUserKey(user));
}

/** Counts outbox entries, and photos that are not attached yet. */
export async function countUnsentWork(
  device: Device,
  directories: UserDirectories,
): Promise<number> {
  const database = await openDatabase(device.sqlite, directories.persistent);
  try {
    const entries = await database.runTransaction(listEntries);
    const drafts = await database.runTransaction(listDraftPhotos);
    return entries.length + drafts.length;
  } finally {
    await database.close();
  }
}

/** The camera, the photo picker and the image encoder write outside the user's own directory. */
export async function clearCacheDirectory(fileSystem: FileSystem): Promise<void> {
  const { cacheDirectory } = fileSystem;
  const names = await fileSystem.listDirectory(cacheDirectory);
  await runCleanupSteps(
    names.map(name => () => fileSystem.deletePath(`${cacheDirectory}/${name}`)),
  );
}

/** Deletes the data of every user but `currentUser`, unless it holds unsent work. */
export async function deleteOtherUsersData(device: Device, currentUser: User): Promise<void> {
  const { fileSystem } = device;
  const names = await fileSystem.listDirectory(`${fileSystem.documentDirectory}/users`);
  for (const name of names.filter(name => name !== getUserKey(currentUser))) {
    const directories = getDirectoriesByName(fileSystem, name);
    await fileSystem.deletePath(directories.cache);
    if ((await countUnsentWork(device, directories)) === 0) {
      await fileSystem.deletePath(directories.persistent);
    }
  }
}
