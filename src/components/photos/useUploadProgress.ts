import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import type { LocalPhoto } from '../../services/outbox/overlay';

/** From 0 to 1, or null unless `photo` is being uploaded. */
export function useUploadProgress({ id, uploadState }: LocalPhoto): number | null {
  return useStore(useSession().outbox.progressStore, ({ photoId, fraction }) =>
    photoId === id && uploadState === 'pending' ? fraction : null,
  );
}
