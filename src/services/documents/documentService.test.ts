import { putDocument } from '../../../dev/testing/documents';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { ConnectionError } from '../../networking/errors';
import { HOUR_MS } from '../../utils/durations';
import { getDocumentFileName } from './documentFiles';

const FILE_PATH_PATTERN = /^\/documents\//;

/** Starts with the documents D-0, D-1 and so on, each with the content "version 1". */
async function startWithDocuments(documentCount = 1) {
  const documents = [];
  const app = await startSyncedServices('online', {
    beforeLaunch: ({ server }) => {
      for (let index = 0; index < documentCount; index++) {
        documents.push(putDocument(server, `D-${index}`, 'version 1'));
      }
    },
  });
  return { ...app, documents, document: documents[0] };
}

async function startWithDownload() {
  const app = await startWithDocuments();
  await app.session.documents.startDownloads(app.documents);
  await waitForStatus(app.session, app.document, 'available');
  return app;
}

const getStatus = (session, document) =>
  session.documents.downloadStore.getState().get(getDocumentFileName(document))?.status;
const waitForStatus = (session, document, expectedStatus) =>
  waitUntil(() => expect(getStatus(session, document)).toBe(expectedStatus));
const injectFault = (phone, fault) => phone.network.injectFault({ path: FILE_PATH_PATTERN, fault });
const listDocumentFiles = phone =>
  phone.disk.listFilePaths().filter(path => /\/users\/.+\/documents\//.test(path));
const countFileRequests = phone =>
  phone.network.requests.filter(({ path }) => FILE_PATH_PATTERN.test(path)).length;

/** Runs `action` while the first request for a file is in flight. A rejection fails the request. */
function interceptFirstTransfer(phone, action) {
  const removeInterceptor = phone.network.addInterceptor(async (request, forwardRequest) => {
    if (!request.url.includes('/documents/')) return forwardRequest();
    const response = await forwardRequest();
    removeInterceptor();
    await action();
    return response;
  });
}

async function readDocument(phone, session, document, signal = new AbortController().signal) {
  const path = await session.documents.loadDocument(document, { signal, onProgress: () => {} });
  return new TextDecoder().decode(phone.disk.readFile(path));
}

it.each([
  ['the OS clears the cache directory', phone => phone.disk.clearCacheDirectory()],
  ['iOS moves the app container', phone => phone.moveAppContainer()],
])('opens a download offline after %s', async (_, changeDisk) => {
  const { phone, document, relaunchApp } = await startWithDownload();
  phone.setState({ networkMode: 'offline' });

  changeDisk(phone);
  const { session } = await relaunchApp();

  await waitForStatus(session, document, 'available');
  expect(await readDocument(phone, session, document)).toBe('version 1');
});

it('does not open a document offline that was only viewed', async () => {
  const { phone, session, document } = await startWithDocuments();
  await readDocument(phone, session, document);

  phone.setState({ networkMode: 'offline' });

  await expect(readDocument(phone, session, document)).rejects.toThrow(ConnectionError);
});

it('refreshes an expired token for a download', async () => {
  const { server, session, document } = await startWithDocuments();
  server.expireAccessTokens();

  await session.documents.startDownloads([document]);

  await waitForStatus(session, document, 'available');
});

it.each([
  ['is interrupted', ({ phone }) => injectFault(phone, 'interruptedBody')],
  ['gets 503', ({ phone }) => injectFault(phone, 503)],
  [
    'is shorter than listed',
    ({ server, document }) => server.data.files.set(document.attachmentRef, new Uint8Array(3)),
  ],
])('stores nothing when a download %s', async (_, causeFailure) => {
  const app = await startWithDocuments();
  causeFailure(app);

  await app.session.documents.startDownloads(app.documents);

  await waitForStatus(app.session, app.document, 'failed');
  expect(listDocumentFiles(app.phone)).toEqual([]);
});

it('resumes a download that lacked storage when the user returns to the app', async () => {
  const { phone, session, document } = await startWithDocuments();
  phone.disk.setFreeBytes(1_000_000);
  await session.documents.startDownloads([document]);
  await waitForStatus(session, document, 'storageFull');

  phone.setState({ isInForeground: false });
  phone.disk.setFreeBytes(1_000_000_000);
  phone.setState({ isInForeground: true });

  await waitForStatus(session, document, 'available');
});

it('runs the downloads that were requested offline after reconnecting', async () => {
  const { phone, session, documents } = await startWithDocuments(5);
  phone.setState({ networkMode: 'offline' });
  await session.documents.startDownloads(documents);
  for (const document of documents) await waitForStatus(session, document, 'offline');

  phone.setState({ networkMode: 'online' });

  for (const document of documents) await waitForStatus(session, document, 'available');
});

it('runs three downloads at a time, and starts the next when one is cancelled', async () => {
  const { phone, session, documents } = await startWithDocuments(5);
  const listStatuses = () => documents.map(document => getStatus(session, document));
  injectFault(phone, 'stalledBody');
  await session.documents.startDownloads(documents);
  await waitUntil(() => countFileRequests(phone) === 3);

  await session.documents.removeDownloads([documents[0]]);

  await waitUntil(() => countFileRequests(phone) === 4);
  expect(listStatuses()).toEqual([
    undefined,
    'downloading',
    'downloading',
    'downloading',
    'queued',
  ]);
});

it('completes a download from the transfer of a viewer that has closed', async () => {
  const { phone, session, document } = await startWithDocuments();
  const viewer = new AbortController();
  interceptFirstTransfer(phone, async () => {
    await session.documents.startDownloads([document]);
    viewer.abort();
  });

  await readDocument(phone, session, document, viewer.signal);

  await waitForStatus(session, document, 'available');
  expect(countFileRequests(phone)).toBe(1);
});

it('keeps the file for a share that joined a download which was then cancelled', async () => {
  const { phone, session, document } = await startWithDocuments();
  const { startDownloads, removeDownloads, loadDocument } = session.documents;
  interceptFirstTransfer(phone, () => removeDownloads([document]));
  await startDownloads([document]);

  const path = await loadDocument(document, { signal: session.signal, onProgress: () => {} });

  expect(path).toContain(session.directories.cache);
  expect(listDocumentFiles(phone)).toEqual([path]);
});

it('retries a transfer whose interruption is reported after the return to the app', async () => {
  const { phone, session, document } = await startWithDocuments();
  interceptFirstTransfer(phone, () => {
    phone.setState({ isInForeground: false });
    phone.setState({ isInForeground: true });
    throw new Error('connection lost during suspension');
  });

  await session.documents.startDownloads([document]);

  await waitForStatus(session, document, 'available');
});

it('replaces a download when an event reports a change', async () => {
  const { phone, server, session } = await startWithDownload();

  const newVersion = putDocument(server, 'D-0', 'version 2');
  server.appendEvent({ type: 'system_changed', systemId: 'S-100' });

  await waitForStatus(session, newVersion, 'available');
  expect(await readDocument(phone, session, newVersion)).toBe('version 2');
  expect(listDocumentFiles(phone)).toHaveLength(1);
});

it('replaces a download in the background task once its list is an hour old', async () => {
  const { phone, server, session } = await startWithDownload();
  phone.setState({ isInForeground: false });
  const newVersion = putDocument(server, 'D-0', 'version 2');
  jest.spyOn(session.clock, 'getTime').mockReturnValue(Date.now() + 2 * HOUR_MS);

  await session.runBackgroundTask();

  expect(getStatus(session, newVersion)).toBe('available');
});

async function startWithInterruptedReplacement() {
  const { phone, server, session, relaunchApp } = await startWithDownload();
  const removeFault = injectFault(phone, 'interruptedBody');
  const newVersion = putDocument(server, 'D-0', 'version 2');
  await session.sync.syncAfterRunning();
  await waitForStatus(session, newVersion, 'failed');
  removeFault();
  return { phone, newVersion, relaunchApp };
}

it('deletes the outdated file although its replacement was interrupted', async () => {
  const { phone } = await startWithInterruptedReplacement();

  expect(listDocumentFiles(phone)).toEqual([]);
});

it('completes an interrupted replacement after a restart', async () => {
  const { newVersion, relaunchApp } = await startWithInterruptedReplacement();

  const { session } = await relaunchApp();

  await waitForStatus(session, newVersion, 'available');
});

it('does not return a same-sized file that was replaced after listing as the listed one', async () => {
  const { phone, server, session, document } = await startWithDocuments();
  putDocument(server, 'D-0', 'version 2');

  await expect(readDocument(phone, session, document)).rejects.toMatchObject({ status: 409 });
});

it('downloads the new version of a file that was replaced after listing', async () => {
  const { phone, server, session, document } = await startWithDocuments();
  const newVersion = putDocument(server, 'D-0', 'version 2');

  await session.documents.startDownloads([document]);

  await waitForStatus(session, newVersion, 'available');
  expect(listDocumentFiles(phone)).toEqual([expect.stringContaining(newVersion.attachmentRef)]);
});

it.each([
  ['documents', 'D-0'],
  ['systems', 'S-100'],
])('deletes a download when the %s no longer include %s', async (collection, removedId) => {
  const { phone, server, session, document } = await startWithDownload();
  server.data[collection] = server.data[collection].filter(({ id }) => id !== removedId);

  await session.sync.syncAfterRunning();

  await waitUntil(() => expect(listDocumentFiles(phone)).toEqual([]));
  expect(getStatus(session, document)).toBeUndefined();
});

it('leaves no file when the user signs out during downloads', async () => {
  const { phone, services, session, documents } = await startWithDocuments(20);
  await session.documents.startDownloads(documents);

  await services.sessionManager.signOut();

  await waitUntil(() =>
    documents.every(document => getStatus(session, document) !== 'downloading'),
  );
  expect(listDocumentFiles(phone)).toEqual([]);
});
