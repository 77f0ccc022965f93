import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { PhotoSize } from '../networking/generated/api';
import type { LocalPhoto } from '../services/outbox/overlay';
import { loadPhotoFile } from '../services/photos/photoFiles';
import { getRefreshQueryKey } from '../services/resources/queryCache';
import { useSession } from './useSession';

/** A query for the local URI of a photo. It runs again on reconnect and on pull to refresh. */
export function usePhotoFile(photo: LocalPhoto, size: PhotoSize) {
  const session = useSession();
  return useQuery({
    // The file moves when its upload completes, so the URI depends on `uploadState`.
    queryKey: getRefreshQueryKey(['photoFiles', photo.reportId, photo.id, size, photo.uploadState]),
    queryFn: async () =>
      session.device.fileSystem.getFileUri(await loadPhotoFile(session, photo, size)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
