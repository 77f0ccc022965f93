import {
  DRAFT_PHOTOS_KEY,
  listDraftPhotos,
  type DraftPhoto,
} from '../services/photos/draftRecords';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The photos that are not attached yet, of one report or of all. Undefined until read. */
export function useDraftPhotos(reportId?: string): DraftPhoto[] | undefined {
  return useDatabaseQuery([DRAFT_PHOTOS_KEY, reportId ?? ''], transaction =>
    listDraftPhotos(transaction, reportId),
  ).data;
}
