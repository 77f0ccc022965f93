import { readJpegLabel } from '../../../dev/fakes/syntheticImages';
import { queuePhoto, readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';

const UPLOAD_PATH = '/reports/R-1/photos';
const DAY_MS = 86_400_000;

const listUploads = phone => phone.network.requests.filter(request => request.path === UPLOAD_PATH);

function listUploadedLabels(server) {
  return findServerReport(server, 'R-1').photos.map(photo =>
    readJpegLabel(server.data.files.get(photo.attachmentRef)),
  );
}

async function listUploadStates(session) {
  return (await readStoredReport(session, 'R-1')).photos.map(photo => photo.uploadState);
}

function advanceTimeUntil(checkCondition) {
  return waitUntil(async () => {
    await jest.advanceTimersByTimeAsync(1000);
    return checkCondition();
  });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('uploads three distinct photos that came from the same temporary path', async () => {
  const { phone, server, session } = await startSyncedServices('offline');
  for (const label of ['a', 'b', 'c']) await queuePhoto(phone, session, 'R-1', label);

  phone.setState({ networkMode: 'online' });

  await waitUntil(() => expect(listUploadedLabels(server)).toEqual(['a', 'b', 'c']));
});

it.each([
  ['the OS clears the cache directory', phone => phone.disk.clearCacheDirectory()],
  ['iOS moves the app container', phone => phone.moveAppContainer()],
])('uploads a queued photo after %s', async (_description, changeStorage) => {
  const { phone, server, session, relaunchApp } = await startSyncedServices('offline');
  await queuePhoto(phone, session, 'R-1', 'valve');
  phone.terminateApp();
  changeStorage(phone);
  phone.setState({ networkMode: 'online' });

  await relaunchApp();

  await waitUntil(() => expect(listUploadedLabels(server)).toEqual(['valve']));
});

it('uploads 30 photos at the first attempt after three offline days with restarts', async () => {
  const { phone, server, session, relaunchApp } = await startSyncedServices('offline');
  const labels = Array.from({ length: 30 }, (_, index) => `photo ${index}`);
  for (const label of labels) await queuePhoto(phone, session, 'R-1', label);
  for (let day = 0; day < 3; day += 1) {
    jest.setSystemTime(Date.now() + DAY_MS);
    const launch = await relaunchApp();
    await launch.session.outbox.sendNow();
    expect((await readOutbox(launch.session)).filter(entry => entry.retryCount > 0)).toEqual([]);
  }

  phone.setState({ networkMode: 'online' });

  await waitUntil(() => expect(listUploadedLabels(server)).toEqual(labels));
});

it('spends no retry on a network that has no route to the server', async () => {
  const { phone, session } = await startSyncedServices('noRoute');
  await queuePhoto(phone, session, 'R-1', 'valve');
  await session.outbox.sendNow();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(session.connection.isOnline()).toBe(false);
  expect(await readOutbox(session)).toMatchObject([{ retryCount: 0, failureCode: null }]);
});

it('resumes unprompted when the route to the server returns', async () => {
  const { phone, server, session } = await startSyncedServices('noRoute');
  await queuePhoto(phone, session, 'R-1', 'valve');
  await session.outbox.sendNow();

  phone.setState({ networkMode: 'online' });

  await advanceTimeUntil(() => expect(listUploadedLabels(server)).toEqual(['valve']));
});

it('marks a photo as failed after three retries', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ path: UPLOAD_PATH, fault: 500 });

  await queuePhoto(phone, session, 'R-1', 'valve');

  await advanceTimeUntil(async () => expect(await listUploadStates(session)).toEqual(['failed']));
  expect(listUploads(phone)).toHaveLength(4);
});

it('keeps a failed photo before a later one that was uploaded', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ path: UPLOAD_PATH, fault: 500, count: 4 });
  await queuePhoto(phone, session, 'R-1', 'before');
  await jest.advanceTimersByTimeAsync(1000);

  await queuePhoto(phone, session, 'R-1', 'after');

  await advanceTimeUntil(async () =>
    expect(await listUploadStates(session)).toEqual(['failed', 'uploaded']),
  );
});

it('uploads a failed photo on Retry', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ path: UPLOAD_PATH, fault: 500, count: 4 });
  await queuePhoto(phone, session, 'R-1', 'valve');
  await advanceTimeUntil(async () => expect(await listUploadStates(session)).toEqual(['failed']));

  await session.outbox.retryFailedEntries('R-1');

  await waitUntil(async () => expect(await listUploadStates(session)).toEqual(['uploaded']));
});

it('repeats an upload whose response was lost with the same idempotency key', async () => {
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ path: UPLOAD_PATH, fault: 'lostResponse', count: 1 });

  await queuePhoto(phone, session, 'R-1', 'valve');

  await advanceTimeUntil(() => expect(listUploads(phone)).toHaveLength(2));
  const [firstKey, secondKey] = listUploads(phone).map(
    request => request.headers['idempotency-key'],
  );
  expect(secondKey).toEqual(firstKey);
  expect(firstKey).toBeDefined();
});

it('submits only after three 8 MB photos have uploaded at 1 Mbit/s', async () => {
  const { phone, server, session } = await startSyncedServices('slow');
  phone.setState({ slowLink: { latencyMs: 100, bytesPerSecond: 125_000 } });
  for (const label of ['a', 'b', 'c']) await queuePhoto(phone, session, 'R-1', label, 8_000_000);

  await session.reportEditor.submitReport('R-1', {});

  await advanceTimeUntil(() => expect(findServerReport(server, 'R-1').status).toBe('submitted'));
  expect(listUploadedLabels(server)).toEqual(['a', 'b', 'c']);
});
