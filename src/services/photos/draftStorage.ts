import uuid from 'react-native-uuid';
import type { Transaction } from '../../database/database';
import { replaceFile } from '../../utils/files';
import type { SessionContext } from '../session/sessionContext';
import {
  deleteDraftPhotos,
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

  async function changeDrafts(applyChange: (transaction: Transaction) => Promise<void>) {
    await database.runTransaction(applyChange);
    await queries.publishStoredChange([DRAFT_PHOTOS_KEY]);
  }

  /** Moves the JPEG at `temporaryPath`. */
  function addDraft(temporaryPath: string): Promise<void> {
    const draft = { id: uuid.v4(), reportId, caption: '', takenAt: clock.getTimestamp() };
    return changeDrafts(async transaction => {
      await updateDraftPhotos(transaction, drafts => [...drafts, draft]);
      await replaceFile(fileSystem, temporaryPath, getDraftPath(draft));
    });
  }

  async function deleteDrafts(drafts: DraftPhoto[]): Promise<void> {
    await changeDrafts(transaction => deleteDraftPhotos(transaction, drafts));
    for (const draft of drafts) await fileSystem.deletePath(getDraftPath(draft));
  }

  function saveCaption(id: string, caption: string): Promise<void> {
    return changeDrafts(transaction =>
      updateDraftPhotos(transaction, drafts =>
        drafts.map(draft => (draft.id === id ? { ...draft, caption } : draft)),
      ),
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
