import { useMutation } from '@tanstack/react-query';
import { useSnackbar } from '../components/Snackbar';
import type { PhotoIdentity } from '../networking/api';
import { ConnectionError } from '../networking/errors';
import type { LocalReport } from '../services/outbox/overlay';
import { sharePhotos } from '../services/photos/photoSharing';
import { StorageFullError } from '../utils/files';
import { useSession } from './useSession';

function describeShareError(error: unknown): string {
  if (error instanceof StorageFullError) return 'Storage is full. Free up space to share photos.';
  if (error instanceof ConnectionError) return 'Connect to share this photo.';
  return 'Could not share. Try again.';
}

/** Reports its own failures. */
export function usePhotoShare(report: LocalReport | undefined, photos: PhotoIdentity[]) {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sharePhotos(session, report, photos),
    onError: error => showSnackbar(describeShareError(error)),
    networkMode: 'always',
    gcTime: 0,
  });
  return {
    isSharing: isPending,
    startShare: () => {
      if (!isPending) mutate();
    },
  };
}
