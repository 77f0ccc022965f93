import { createJpeg, readJpegLabel } from '../../../dev/fakes/syntheticImages';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { StorageFullError } from '../../utils/files';
import { shareFiles } from './shareFiles';

function shareLabels({ phone, session }, labels, signal) {
  const files = labels.map(label => {
    const path = `${session.directories.persistent}/${label}`;
    phone.disk.writeFile(path, createJpeg(label));
    return { path, title: 'Pump #2' };
  });
  return shareFiles(session, files, 'image/jpeg', signal);
}

afterEach(() => jest.restoreAllMocks());

it('shares two files that have the same title', async () => {
  const app = await startSyncedServices('offline');

  await shareLabels(app, ['a', 'b']);

  const { files } = app.phone.prompts.share.requests[0];
  expect(files.map(({ name, bytes }) => [name, readJpegLabel(bytes)])).toEqual([
    ['Pump #2.jpg', 'a'],
    ['Pump #2.jpg', 'b'],
  ]);
});

it.each([
  ['keeps', MINUTE_MS, 2],
  ['deletes', 2 * HOUR_MS, 1],
])('%s a copy that is %i ms old', async (_outcome, ageMs, expectedCount) => {
  const app = await startSyncedServices('offline');
  await shareLabels(app, ['a']);
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ageMs);

  await shareLabels(app, ['b']);

  const copyPaths = app.phone.disk.listFilePaths().filter(path => path.endsWith('Pump #2.jpg'));
  expect(copyPaths).toHaveLength(expectedCount);
});

it('rejects when storage is full', async () => {
  const app = await startSyncedServices('offline');
  app.phone.disk.setFreeBytes(100_000);

  await expect(shareLabels(app, ['a'])).rejects.toThrow(StorageFullError);
});

it('opens no share sheet when the share is cancelled during the copy', async () => {
  const app = await startSyncedServices('offline');
  const controller = new AbortController();

  const share = shareLabels(app, ['a'], controller.signal);
  controller.abort();
  await share;

  expect(app.phone.prompts.share.requests).toEqual([]);
});

it('defers the share sheet until the app is in the foreground', async () => {
  const app = await startSyncedServices('offline');
  const { disk, prompts } = app.phone;
  app.phone.setState({ isInForeground: false });
  const share = shareLabels(app, ['a']);
  await waitUntil(() => disk.listFilePaths().some(path => path.endsWith('Pump #2.jpg')));
  expect(prompts.share.requests).toHaveLength(0);

  app.phone.setState({ isInForeground: true });
  await share;

  expect(prompts.share.requests).toHaveLength(1);
});
