import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';

/** A JPEG that was taken or picked for a report, and is not attached yet. */
export interface DraftPhoto {
  id: string;
  reportId: string;
  caption: string;
  takenAt: string;
}

export const DRAFT_PHOTOS_KEY = 'draftPhotos';

const draftPhotosSetting = defineSetting<DraftPhoto[]>(DRAFT_PHOTOS_KEY);

/** Oldest first. Without `reportId`, the drafts of every report. */
export async function listDraftPhotos(
  transaction: Transaction,
  reportId?: string,
): Promise<DraftPhoto[]> {
  const drafts = (await draftPhotosSetting.readValue(transaction)) ?? [];
  return drafts.filter(draft => reportId === undefined || draft.reportId === reportId);
}

export async function updateDraftPhotos(
  transaction: Transaction,
  updateDrafts: (drafts: DraftPhoto[]) => DraftPhoto[],
): Promise<void> {
  await draftPhotosSetting.writeValue(
    transaction,
    updateDrafts(await listDraftPhotos(transaction)),
  );
}

export function deleteDraftPhotos(
  transaction: Transaction,
  deletedDrafts: DraftPhoto[],
): Promise<void> {
  const deletedIds = new Set(deletedDrafts.map(draft => draft.id));
  return updateDraftPhotos(transaction, drafts => drafts.filter(({ id }) => !deletedIds.has(id)));
}
