import { createJpeg, readJpegLabel } from '../../../dev/fakes/syntheticImages';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { readReport, writeReports } from '../../database/reportRepository';
import { createDraftEditor } from './draftEditor';
import { listDraftPhotos } from './draftRecords';
import { deleteUnreferencedPhotoFiles, getPhotoPaths } from './photoFiles';

const HEIC_BYTES = new TextEncoder().encode('\0\0\0\x18ftypheic');

async function startEditor() {
  const app = await startSyncedServices('offline');
  const { disk, imaging } = app.phone;
  async function captureFrame() {
    const path = `${disk.getCacheDirectory()}/capture.jpg`;
    disk.writeFile(path, await imaging.captureFrame());
    return path;
  }
  return { ...app, captureFrame, editor: createDraftEditor(app.session, 'R-1') };
}

const listDrafts = session => session.database.runTransaction(listDraftPhotos);
const createPhotoRows = length => Array.from({ length }, (_, index) => ({ id: `P-${index}` }));

function changeReport(session, changes) {
  return session.database.runTransaction(async transaction =>
    writeReports(transaction, [{ ...(await readReport(transaction, 'R-1')), ...changes }]),
  );
}

async function readQueuedFiles(phone, session) {
  const { photos } = await readStoredReport(session, 'R-1');
  return photos
    .filter(photo => photo.uploadState === 'pending')
    .map(photo => phone.disk.readFile(getPhotoPaths(session.directories, photo).queued));
}

const readQueuedLabels = async (phone, session) =>
  (await readQueuedFiles(phone, session)).map(readJpegLabel);

describe('capture', () => {
  it.each([
    [0, 10],
    [47, 3],
    [50, 0],
  ])('ends a burst for a report with %i photos after %i frames', async (photoCount, expected) => {
    const { session, editor, captureFrame } = await startEditor();
    await changeReport(session, { photos: createPhotoRows(photoCount) });

    await editor.captureBurst(captureFrame);

    expect(await listDrafts(session)).toHaveLength(expected);
  });

  it('ends a burst while there is still enough storage to attach its frames', async () => {
    const { phone, session, editor, captureFrame } = await startEditor();
    phone.imaging.captureFrame = () => createJpeg('large', 8_000_000);
    phone.disk.setFreeBytes(55_000_000);

    await editor.captureBurst(captureFrame);
    expect(editor.store.getState().failure).toEqual({ type: 'storageFull' });
    await editor.attachDrafts();

    expect(await readQueuedLabels(phone, session)).toEqual(['large', 'large']);
  });

  it('keeps a draft through a cleared cache, a moved container and a file cleanup', async () => {
    const { phone, editor, captureFrame, relaunchApp } = await startEditor();
    await editor.capturePhoto(captureFrame);
    phone.terminateApp();
    phone.disk.clearCacheDirectory();
    phone.moveAppContainer();

    const { session } = await relaunchApp();
    await deleteUnreferencedPhotoFiles(session);
    await createDraftEditor(session, 'R-1').attachDrafts();

    expect(await readQueuedLabels(phone, session)).toEqual(['frame 1']);
  });
});

describe('library', () => {
  it('converts HEIC bytes that are named .jpg', async () => {
    const { phone, session, editor } = await startEditor();
    phone.prompts.photoPicker.submitAnswers([{ name: 'IMG_1.jpg', bytes: HEIC_BYTES }]);

    await editor.importFromLibrary();
    await editor.attachDrafts();

    const [bytes] = await readQueuedFiles(phone, session);
    expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('limits the picker to the capacity that the drafts leave', async () => {
    const { phone, session, editor, captureFrame } = await startEditor();
    await changeReport(session, { photos: createPhotoRows(47) });
    await editor.capturePhoto(captureFrame);

    await editor.importFromLibrary();

    expect(phone.prompts.photoPicker.requests).toEqual([{ maxCount: 2 }]);
  });

  it('leaves no file behind once the picked photos are deleted', async () => {
    const { phone, session, editor } = await startEditor();
    const listJpegPaths = () =>
      phone.disk
        .listFilePaths()
        .filter(path => path.endsWith('.jpg') && !path.includes('thumbnails'));
    phone.prompts.photoPicker.submitAnswers([{ name: 'a.jpg', bytes: createJpeg('a') }]);
    await editor.importFromLibrary();
    expect(listJpegPaths()).toHaveLength(1);

    await editor.deleteDrafts(await listDrafts(session));

    expect(listJpegPaths()).toEqual([]);
  });
});

describe('attach', () => {
  it.each([
    [8_000_000, 8_000_000],
    [8_000_001, 7_200_001],
  ])('queues a frame of %i bytes with %i bytes', async (sizeBytes, expectedBytes) => {
    const { phone, session, editor, captureFrame } = await startEditor();
    phone.imaging.captureFrame = () => createJpeg('pump', sizeBytes);
    await editor.capturePhoto(captureFrame);

    await editor.attachDrafts();

    expect((await readQueuedFiles(phone, session))[0].length).toBe(expectedBytes);
  });

  it('attaches once for two concurrent calls', async () => {
    const { phone, session, editor, captureFrame } = await startEditor();
    await editor.capturePhoto(captureFrame);

    await Promise.all([editor.attachDrafts(), editor.attachDrafts()]);

    expect(await readQueuedLabels(phone, session)).toEqual(['frame 1']);
  });

  it('attaches once when the app is terminated right after a photo was queued', async () => {
    const { phone, session, editor, captureFrame, relaunchApp } = await startEditor();
    for (let index = 0; index < 2; index += 1) await editor.capturePhoto(captureFrame);
    jest.spyOn(session.queries, 'publishStoredChange').mockReturnValue(new Promise(() => {}));
    void editor.attachDrafts();
    await waitUntil(async () =>
      expect(await readQueuedLabels(phone, session)).toEqual(['frame 1']),
    );

    const { session: nextSession } = await relaunchApp();
    await createDraftEditor(nextSession, 'R-1').attachDrafts();

    expect(await readQueuedLabels(phone, nextSession)).toEqual(['frame 1', 'frame 2']);
  });

  it('keeps the rest for another attempt after a failure halfway', async () => {
    const { phone, session, editor, captureFrame } = await startEditor();
    for (let index = 0; index < 3; index += 1) await editor.capturePhoto(captureFrame);
    const { moveFile } = session.device.fileSystem;
    jest
      .spyOn(session.device.fileSystem, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('EIO'));

    await editor.attachDrafts();
    expect(editor.store.getState().failure).toEqual({ type: 'attach' });
    expect(await listDrafts(session)).toHaveLength(2);
    await editor.attachDrafts();

    expect(await readQueuedLabels(phone, session)).toEqual(['frame 1', 'frame 2', 'frame 3']);
  });

  it.each([
    ['filled up', 8, { photos: createPhotoRows(48) }],
    ['submitted', 10, { status: 'submitted' }],
  ])(
    'for a report that was %s meanwhile, keeps %i of 10 drafts',
    async (_name, expected, changes) => {
      const { session, editor, captureFrame } = await startEditor();
      await editor.captureBurst(captureFrame);
      await changeReport(session, changes);

      await editor.attachDrafts();

      expect(await listDrafts(session)).toHaveLength(expected);
    },
  );
});
