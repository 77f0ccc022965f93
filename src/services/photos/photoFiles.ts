import { listEntries } from '../../database/outboxRepository';
import { listReportIds } from '../../database/reportRepository';
import type { FileSystem } from '../../device/fileSystem';
import type { PhotoIdentity } from '../../networking/api';
import { ApiError } from '../../networking/errors';
import type { PhotoSize } from '../../networking/generated/api';
import { assertFreeSpace, hasFile, StorageFullError } from '../../utils/files';
import { assertOnline } from '../session/connection';
import type { SessionContext } from '../session/sessionContext';
import type { UserDirectories } from '../session/userDirectories';
import { listDraftPhotos } from './draftRecords';

const getDraftDirectory = (directories: UserDirectories) =>
  `${directories.persistent}/draft-photos`;
const getQueueDirectory = (directories: UserDirectories) =>
  `${directories.persistent}/queued-photos`;
const getThumbnailDirectory = (directories: UserDirectories) =>
  `${directories.persistent}/thumbnails`;

/** An uploaded photo keeps its thumbnail for offline use; the OS may reclaim its original. */
export function getPhotoPaths(directories: UserDirectories, { id, reportId }: PhotoIdentity) {
  return {
    draft: `${getDraftDirectory(directories)}/${id}.jpg`,
    queued: `${getQueueDirectory(directories)}/${id}.jpg`,
    thumbnail: `${getThumbnailDirectory(directories)}/${reportId}/${id}.jpg`,
    original: `${directories.cache}/photos/${reportId}/${id}.jpg`,
  };
}

async function findStoredPath(fileSystem: FileSystem, paths: string[]): Promise<string | null> {
  for (const path of paths) {
    if (await hasFile(fileSystem, path)) return path;
  }
  return null;
}

/** Concurrent calls share one transfer, so that none replaces a file that is being displayed. */
function downloadPhotoFile(context: SessionContext, photo: PhotoIdentity, size: PhotoSize) {
  const destinationPath = getPhotoPaths(context.directories, photo)[size];
  return context.queries.client.fetchQuery({
    queryKey: ['photoDownload', destinationPath],
    queryFn: async () => {
      await assertFreeSpace(context.device.fileSystem, 0);
      await context.api.downloadPhoto(photo, size, { destinationPath });
      return destinationPath;
    },
    gcTime: 0,
  });
}

/** Resolves with the path of a file of at least `size`, which is downloaded if none is stored. */
export async function loadPhotoFile(
  context: SessionContext,
  photo: PhotoIdentity,
  size: PhotoSize,
): Promise<string> {
  const { fileSystem } = context.device;
  const paths = getPhotoPaths(context.directories, photo);
  const storedPath = await findStoredPath(fileSystem, [paths.draft, paths.queued, paths[size]]);
  if (storedPath) return storedPath;
  try {
    assertOnline(context.connection, `the ${size} of photo "${photo.id}"`);
    return await downloadPhotoFile(context, photo, size);
  } catch (error) {
    // An original replaces a thumbnail only as a fallback, because decoding it costs far more.
    const originalPath = await findStoredPath(fileSystem, [paths.original]);
    if (originalPath) return originalPath;
    throw error;
  }
}

/** Skips a thumbnail that is already stored, that the server cannot serve, or that does not fit. */
export async function downloadThumbnails(
  context: SessionContext,
  photos: PhotoIdentity[],
): Promise<void> {
  const { fileSystem } = context.device;
  for (const photo of photos) {
    const destinationPath = getPhotoPaths(context.directories, photo).thumbnail;
    if (await hasFile(fileSystem, destinationPath)) continue;
    await downloadPhotoFile(context, photo, 'thumbnail').catch((error: unknown) => {
      if (!(error instanceof ApiError || error instanceof StorageFullError)) throw error;
    });
  }
}

async function deleteOtherEntries(
  fileSystem: FileSystem,
  directory: string,
  retainedNames: string[],
) {
  const retainedNameSet = new Set(retainedNames);
  for (const name of await fileSystem.listDirectory(directory)) {
    if (!retainedNameSet.has(name)) await fileSystem.deletePath(`${directory}/${name}`);
  }
}

/** Runs in a transaction, because a photo's file is moved in the transaction that records it. */
export function deleteUnreferencedPhotoFiles({
  database,
  device,
  directories,
}: SessionContext): Promise<void> {
  return database.runTransaction(async transaction => {
    const queuedNames = (await listEntries(transaction)).flatMap(({ operation }) =>
      operation.type === 'addPhoto' ? `${operation.photoId}.jpg` : [],
    );
    const draftNames = (await listDraftPhotos(transaction)).map(({ id }) => `${id}.jpg`);
    const reportIds = await listReportIds(transaction);
    await deleteOtherEntries(device.fileSystem, getDraftDirectory(directories), draftNames);
    await deleteOtherEntries(device.fileSystem, getQueueDirectory(directories), queuedNames);
    await deleteOtherEntries(device.fileSystem, getThumbnailDirectory(directories), reportIds);
  });
}
