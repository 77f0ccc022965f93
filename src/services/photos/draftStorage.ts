import uuid from 'react-native-uuid';
import { replaceFile } from '../../utils/files';
import type { SessionContext } from '../session/sessionContext';
import {
  DRAFT_PHOTOS_KEY,
  listDraftPhotos,
  updateDraftPhotos,
  type DraftPhoto,
} from './draftRecords';
import { getPhotoPaths } from './photoFiles';

/** Stores a report's drafts outside the cache, so that they survive the termination of the app. */
export function createDraftStorage(context: SessionContext, reportId: string) {
  const { clock, database, directories, queries } = context;
  const { fileSystem } = context.device;
  const getDraftPath = (draft: DraftPhoto) => getPhotoPaths(directories, draft).draft;
  const publishChange = () => queries.publishStoredChange([DRAFT_PHOTOS_KEY]);

  async function changeDrafts(updateDrafts: (drafts: DraftPhoto[]) => DraftPhoto[]) {
    await database.runTransaction(transaction => updateDraftPhotos(transaction, updateDrafts));
    await publishChange();
  }

  /** Moves the JPEG at `temporaryPath`. */
  async function addDraft(temporaryPath: string): Promise<void> {
    const draft = { id: uuid.v4(), reportId, caption: '', takenAt: clock.getTimestamp() };
    await database.runTransaction(async transaction => {
      await updateDraftPhotos(transaction, drafts => [...drafts, draft]);
      await replaceFile(fileSystem, temporaryPath, getDraftPath(draft));
    });
    await publishChange();
  }

  async function deleteDrafts(deletedDrafts: DraftPhoto[]): Promise<void> {
    const deletedIds = new Set(deletedDrafts.map(draft => draft.id));
    await changeDrafts(drafts => drafts.filter(draft => !deletedIds.has(draft.id)));
    for (const draft of deletedDrafts) await fileSystem.deletePath(getDraftPath(draft));
  }

  function saveCaption(id: string, caption: string): Promise<void> {
    return changeDrafts(drafts =>
      drafts.map(draft => (draft.id === id ? { ...draft, caption } : draft)),
    );
  }

  return {
    getDraftPath,
    addDraft,
    deleteDrafts,
    saveCaption,
    listDrafts: () =>
      database.runTransaction(transaction => listDraftPhotos(transaction, reportId)),
  };
}
