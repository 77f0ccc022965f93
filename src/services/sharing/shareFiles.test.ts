import { createJpeg, readJpegLabel } from '../../../dev/fakes/syntheticImages';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { StorageFullError } from '../../utils/files';
import { shareFiles } from './shareFiles';

function shareLabels({ phone, session }, labels) {
  const files = labels.map(label => {
    const path = `${session.directories.persistent}/${label}`;
    phone.disk.writeFile(path, createJpeg(label));
    return { path, title: 'Pump #2' };
  });
  return shareFiles(session, files, 'image/jpeg');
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
