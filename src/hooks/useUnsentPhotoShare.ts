import type { LocalReport } from '../services/outbox/overlay';
import { usePhotoShare } from './usePhotoShare';

/** Returns a function that shares the photos of `report` that the server does not have. */
export function useUnsentPhotoShare(report: LocalReport): () => void {
  const unsentPhotos = report.photos.filter(photo => photo.uploadState !== 'uploaded');
  return usePhotoShare(report, unsentPhotos).startShare;
}
