import { listEntries } from '../../database/outboxRepository';
import { listReportIds } from '../../database/reportRepository';
import type { FileSystem } from '../../device/fileSystem';
import type { PhotoIdentity } from '../../networking/api';
import { ApiError } from '../../networking/errors';
import type { PhotoSize } from '../../networking/generated/api';
import { assertFreeSpace } from '../../utils/files';
import type { SessionContext } from '../session/sessionContext';
import type { UserDirectories } from '../session/userDirectories';

const getQueueDirectory = (directories: UserDirectories) =>
  `${directories.persistent}/queued-photos`;
const getThumbnailDirectory = (directories: UserDirectories) =>
  `${directories.persistent}/thumbnails`;

/** An uploaded photo keeps its thumbnail for offline use; the OS may reclaim its original. */
export function getPhotoPaths(directories: UserDirectories, { id, reportId }: PhotoIdentity) {
  return {
    queued: `${getQueueDirectory(directories)}/${id}.jpg`,
    thumbnail: `${getThumbnailDirectory(directories)}/${reportId}/${id}.jpg`,
    original: `${directories.cache}/photos/${reportId}/${id}.jpg`,
  };
}

/** Resolves with the path of a file of at least `size`, which is downloaded if none is stored. */
export async function loadPhotoFile(
  context: SessionContext,
  photo: PhotoIdentity,
  size: PhotoSize,
): Promise<string> {
  const paths = getPhotoPaths(context.directories, photo);
  for (const path of [paths[size], paths.queued, paths.original]) {
    if ((await context.device.fileSystem.getFileSize(path)) !== null) return path;
  }
  await context.api.downloadPhoto(photo, size, { destinationPath: paths[size] });
  return paths[size];
}

/** Skips the thumbnails that are already stored, and the photos that were removed meanwhile. */
export async function downloadThumbnails(
  context: SessionContext,
  photos: PhotoIdentity[],
): Promise<void> {
  const { fileSystem } = context.device;
  for (const photo of photos) {
    const destinationPath = getPhotoPaths(context.directories, photo).thumbnail;
    if ((await fileSystem.getFileSize(destinationPath)) !== null) continue;
    await assertFreeSpace(fileSystem, 0);
    await context.api
      .downloadPhoto(photo, 'thumbnail', { destinationPath })
      .catch((error: unknown) => {
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      });
  }
}

async function deleteOtherEntries(
  fileSystem: FileSystem,
  directory: string,
  keptNames: Set<string>,
) {
  for (const name of await fileSystem.listDirectory(directory)) {
    if (!keptNames.has(name)) await fileSystem.deletePath(`${directory}/${name}`);
  }
}

/** Runs in a transaction, because a photo's file is queued in the transaction of its entry. */
export function deleteUnreferencedPhotoFiles({
  database,
  device,
  directories,
}: SessionContext): Promise<void> {
  return database.runTransaction(async transaction => {
    const queuedNames = (await listEntries(transaction)).flatMap(({ operation }) =>
      operation.type === 'addPhoto' ? `${operation.photoId}.jpg` : [],
    );
    const reportIds = await listReportIds(transaction);
    await deleteOtherEntries(
      device.fileSystem,
      getQueueDirectory(directories),
      new Set(queuedNames),
    );
    await deleteOtherEntries(
      device.fileSystem,
      getThumbnailDirectory(directories),
      new Set(reportIds),
    );
  });
}
