import { assertFreeSpace } from '../../utils/files';
import { MAX_PHOTO_BYTES } from '../outbox/reportRules';
import { readLocalReport } from '../resources/reportResource';
import type { Session } from '../session/session';
import { compressPhoto, UndecodableImageError } from './compression';
import { createActivityRunner } from './draftActivity';
import { deleteDraftPhotos, type DraftPhoto } from './draftRecords';
import { createDraftStorage } from './draftStorage';
import { getPhotoCapacity, MAX_BURST_COUNT } from './photoRules';

/** For a full-resolution frame, and the file that attaching it creates. */
const CAPTURE_REQUIRED_BYTES = 3 * MAX_PHOTO_BYTES;

/** Resolves with the temporary path of a JPEG. */
type CaptureFrame = () => Promise<string>;

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** Collects photos for a report and attaches them. No function rejects: `store` has the failure. */
export function createDraftEditor(session: Session, reportId: string) {
  const { database, device, directories, reportEditor, userStore } = session;
  const { fileSystem } = device;
  const storage = createDraftStorage(session, reportId);
  const { store, runActivity, processItems, stopActivity } = createActivityRunner();
  const clearFailure = () => store.setState({ failure: null });
  const recordEditFailure = () => store.setState({ failure: { type: 'edit' } });

  async function readReportCapacity(): Promise<number> {
    const report = await database.runTransaction(transaction =>
      readLocalReport(transaction, reportId),
    );
    return getPhotoCapacity(report, userStore.getState());
  }

  async function readDraftCapacity(): Promise<number> {
    return Math.max((await readReportCapacity()) - (await storage.listDrafts()).length, 0);
  }

  async function captureFrames(captureFrame: CaptureFrame, maxCount: number) {
    const frameCount = Math.min(maxCount, await readDraftCapacity());
    await processItems(Array.from({ length: frameCount }), async () => {
      await assertFreeSpace(fileSystem, CAPTURE_REQUIRED_BYTES);
      await storage.addDraft(await captureFrame());
    });
  }

  /** Encodes every picked file, because its extension may not match its format. */
  async function importFiles() {
    const capacity = await readDraftCapacity();
    if (capacity === 0) return;
    const pickedPaths = await device.photoPicker.pickPhotos(capacity);
    let skippedCount = 0;
    const skipUndecodableFile = (error: unknown) => {
      if (!(error instanceof UndecodableImageError)) throw error;
      skippedCount += 1;
      store.setState({ failure: { type: 'skippedFiles', count: skippedCount } });
    };
    try {
      await processItems(pickedPaths, path =>
        compressPhoto(device, path).then(storage.addDraft, skipUndecodableFile),
      );
    } finally {
      for (const path of pickedPaths) await fileSystem.deletePath(path);
    }
  }

  /** The outbox gets its own file, so that the draft is intact if the outbox's transaction fails. */
  async function createUploadFile(draft: DraftPhoto): Promise<string> {
    const draftPath = storage.getDraftPath(draft);
    const sizeBytes = await fileSystem.getFileSize(draftPath);
    if (sizeBytes === null || sizeBytes > MAX_PHOTO_BYTES) return compressPhoto(device, draftPath);
    const copyPath = `${directories.cache}/${draft.id}.jpg`;
    await fileSystem.deletePath(copyPath);
    await assertFreeSpace(fileSystem, sizeBytes);
    await fileSystem.createDirectory(directories.cache);
    await fileSystem.copyFile(draftPath, copyPath);
    return copyPath;
  }

  /** Drafts beyond the report's capacity, and those from a failure on, remain drafts. */
  async function attachDrafts() {
    const drafts = (await storage.listDrafts()).slice(0, await readReportCapacity());
    await processItems(drafts, async draft => {
      const path = await createUploadFile(draft);
      const photo = { path, caption: draft.caption.trim() || null, takenAt: draft.takenAt };
      // One transaction, so that a terminated app never has the photo both queued and as a draft.
      await reportEditor
        .addPhoto(reportId, photo, transaction => deleteDraftPhotos(transaction, [draft]))
        .finally(() => fileSystem.deletePath(path));
      await storage.deleteDrafts([draft]);
    });
  }

  return {
    store,
    stopActivity,
    clearFailure,
    getDraftUri: (draft: DraftPhoto) => fileSystem.getFileUri(storage.getDraftPath(draft)),
    capturePhoto: (captureFrame: CaptureFrame) =>
      runActivity('capture', () => captureFrames(captureFrame, 1)),
    /** Captures until `stopActivity`, the burst limit or the report's capacity. */
    captureBurst: (captureFrame: CaptureFrame) =>
      runActivity('burst', () => captureFrames(captureFrame, MAX_BURST_COUNT)),
    importFromLibrary: () => runActivity('import', importFiles),
    attachDrafts: () => runActivity('attach', attachDrafts),
    saveCaption: (id: string, caption: string) =>
      storage.saveCaption(id, caption).catch(recordEditFailure),
    deleteDrafts: (drafts: DraftPhoto[]) => {
      clearFailure();
      return storage.deleteDrafts(drafts).catch(recordEditFailure);
    },
  };
}
