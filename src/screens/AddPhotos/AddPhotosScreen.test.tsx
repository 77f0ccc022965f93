import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createJpeg, readJpegLabel } from '../../../dev/fakes/syntheticImages';
import { pressControl } from '../../../dev/testing/controls';
import { openCamera, takePhotos } from '../../../dev/testing/photoScreens';
import { openReport } from '../../../dev/testing/reportScreens';
import { findServerReport } from '../../../dev/testing/serverReports';

const DAMAGED_FILE = { name: 'damaged.jpg', bytes: new Uint8Array(100) };

const findCaptionInput = () => screen.findByLabelText('Caption (optional)');

function listUploads({ server }) {
  return findServerReport(server, 'R-1').photos.map(photo => [
    readJpegLabel(server.data.files.get(photo.attachmentRef)),
    photo.caption,
  ]);
}

async function openLibrary(pickedFiles) {
  const app = await openReport('R-1');
  app.phone.prompts.photoPicker.submitAnswers(pickedFiles);
  await pressControl('Add photo');
  await pressControl('Photo library');
  return app;
}

it('attaches three distinct photos, with their captions, from one temporary path', async () => {
  const app = await openCamera();
  await takePhotos(3);

  await pressControl('Review photo 2');
  fireEvent.changeText(await findCaptionInput(), ' Scored seat ');
  await pressControl('Attach 3 photos');

  await screen.findByRole('button', { name: 'Photo 3, uploaded' });
  expect(listUploads(app)).toEqual([
    ['frame 1', null],
    ['frame 2', 'Scored seat'],
    ['frame 3', null],
  ]);
});

it('leaves out the frames that were deleted in the strip or in the review', async () => {
  const app = await openCamera();
  await takePhotos(3);

  await pressControl('Delete photo 3');
  await pressControl('Next, 2 photos');
  await pressControl('Delete photo');
  await pressControl('Attach 1 photo');

  await screen.findByRole('button', { name: 'Photo 1, uploaded' });
  expect(listUploads(app)).toEqual([['frame 2', null]]);
});

it('offers a photo and its caption again after the app was terminated', async () => {
  const { session, relaunchApp } = await openCamera();
  await takePhotos(1);
  await pressControl('Next, 1 photo');
  fireEvent.changeText(await findCaptionInput(), 'Scored seat');
  await session.database.runTransaction(async () => {});

  await relaunchApp();
  await pressControl(/^Reports/, 'tab');
  await pressControl(/^Quarterly service,/);
  await pressControl('Review');

  expect(await findCaptionInput()).toHaveDisplayValue('Scored seat');
});

it('shares the photos of a report that was submitted elsewhere meanwhile', async () => {
  const { phone, session, serverReport } = await openCamera();
  await takePhotos(2);
  await pressControl('Next, 2 photos');
  serverReport.status = 'submitted';
  await session.sync.syncNow();

  await screen.findByText(/^This report has been submitted/);
  await pressControl('Share 2 photos');

  await waitFor(() => expect(phone.prompts.share.requests[0].files).toHaveLength(2));
});

it('offers the photos of a removed report as unsent work', async () => {
  const { server, relaunchApp } = await openCamera();
  await takePhotos(1);
  server.data.reports = server.data.reports.filter(report => report.id !== 'R-1');
  const { session } = await relaunchApp();
  await session.sync.syncAfterRunning();

  await pressControl('1 photo not attached');
  await pressControl(/^Removed report/);

  expect(await screen.findByRole('button', { name: 'Share 1 photo' })).toBeOnTheScreen();
});

describe('leaving', () => {
  it('deletes the photos after the confirmation', async () => {
    const { phone } = await openCamera();
    await takePhotos(2);

    await pressControl('Close');
    await screen.findByText('Discard 2 photos?');
    await pressControl('Discard');

    await screen.findByText('No photos yet');
    await waitFor(() => expect(phone.disk.listFilePaths().join()).not.toContain('draft-photos'));
  });

  it('keeps the photos for later', async () => {
    await openCamera();
    await takePhotos(2);

    await pressControl('Close');
    await pressControl('Keep for later');

    expect(await screen.findByText('2 photos not attached')).toBeOnTheScreen();
  });

  it('returns from the review to the camera on Android’s back, and then asks', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = () => addListener.mock.lastCall[1]();
    await openCamera();
    await takePhotos(1);
    await pressControl('Next, 1 photo');

    pressBack();
    await screen.findByRole('img', { name: 'Camera running' });
    pressBack();

    expect(await screen.findByText('Discard 1 photo?')).toBeOnTheScreen();
  });

  it('asks after a back swipe on iOS', async () => {
    await openCamera({ phoneState: { platform: 'ios' } });
    await takePhotos(1);

    fireEvent(screen.getByRole('img', { name: 'Camera running' }), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard 1 photo?')).toBeOnTheScreen();
  });
});

describe('photo library', () => {
  it('opens the picker only after consent, which it asks for once', async () => {
    const { phone } = await openLibrary([]);
    const { requests } = phone.prompts.photoPicker;
    await screen.findByText('Use your photo library?');
    expect(requests).toEqual([]);

    await pressControl('Allow and choose');
    await waitFor(() => expect(requests).toHaveLength(1));
    await pressControl('Add photo');
    await pressControl('Photo library');

    await waitFor(() => expect(requests).toHaveLength(2));
  });

  it('keeps the other photos when a file cannot be decoded', async () => {
    const app = await openLibrary([DAMAGED_FILE, { name: 'b.jpg', bytes: createJpeg('b') }]);
    await pressControl('Allow and choose');

    await screen.findByText('Left out 1 file that this phone cannot read.');
    await pressControl('Attach 1 photo');

    await waitFor(() => expect(listUploads(app)).toEqual([['b', null]]));
  });

  it('offers another choice when no file can be decoded', async () => {
    await openLibrary([DAMAGED_FILE]);

    await pressControl('Allow and choose');

    expect(await screen.findByRole('button', { name: 'Choose again' })).toBeOnTheScreen();
  });
});
