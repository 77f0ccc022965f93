import { DEMO_LOGINS } from '../../../dev/demo/logins';
import {
  ALARM_EVENT_FIELDS,
  startNotifiedServices,
  waitForLongPoll,
} from '../../../dev/testing/eventFeed';
import { queuePhoto, readOutbox } from '../../../dev/testing/outbox';
import { findServerReport } from '../../../dev/testing/serverReports';
import { startServices } from '../../../dev/testing/startServices';
import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { readStoredData, readStoredReport } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { listDraftPhotos, updateDraftPhotos } from '../photos/draftRecords';
import { getSystemListResource } from '../resources/systemResources';

const getUploadedPhotos = server => findServerReport(server, 'R-1').photos;

async function signInAs({ phone, services }, login) {
  phone.setCredentials(login);
  expect(await services.sessionManager.signIn()).toBe('signedIn');
  return services.sessionManager.getSession();
}

/** The first session's upload never gets a response. Later sessions' uploads do. */
async function startWithTwoQueuedPhotos() {
  const app = await startSyncedServices();
  const { phone, session } = app;
  phone.network.injectFault({ path: '/reports/R-1/photos', fault: 'noResponse', count: 1 });
  await queuePhoto(phone, session, 'R-1', 'first');
  await queuePhoto(phone, session, 'R-1', 'second');
  await waitUntil(() => phone.network.requests.some(({ path }) => path === '/reports/R-1/photos'));
  return app;
}

async function expireSession({ server, services, session }) {
  server.revokeSessions();
  await session.api.getCurrentUser().catch(() => {});
  await services.sessionManager.waitForTransition();
}

afterEach(() => jest.restoreAllMocks());

describe('restoreSession', () => {
  it('opens the stored data offline with an expired access token', async () => {
    const { phone, server, relaunchApp } = await startSyncedServices('offline');
    const { keychainSecret } = phone.getState();
    server.expireAccessTokens();

    const { session } = await relaunchApp();

    expect(await readStoredData(session, getSystemListResource())).toHaveLength(8);
    expect(phone.getState().keychainSecret).toBe(keychainSecret);
  });

  it('deletes a keychain entry that has survived a reinstall', async () => {
    const { phone, relaunchApp } = await startServices();
    phone.reinstallApp();

    const { session } = await relaunchApp();

    expect(session).toBeNull();
    expect(phone.getState().keychainSecret).toBeNull();
  });

  it('opens no session when the preferences, which hold the lock, are unreadable', async () => {
    const { phone, relaunchApp } = await startServices();
    jest.spyOn(console, 'warn').mockImplementation();
    phone.setState(({ storedItems }) => ({ storedItems: { ...storedItems, preferences: '{' } }));

    expect((await relaunchApp()).session).toBeNull();
  });
});

describe('an expired session', () => {
  it('reports its unsent work, also after a relaunch', async () => {
    const app = await startWithTwoQueuedPhotos();
    await expireSession(app);

    const { services } = await app.relaunchApp();

    expect(services.sessionManager.store.getState()).toEqual({
      phase: 'signedOut',
      expiredSession: { unsentCount: 2 },
    });
  });

  it('hides its queued photos from another user, and uploads them when their owner returns', async () => {
    const app = await startWithTwoQueuedPhotos();
    await expireSession(app);

    const otherSession = await signInAs(app, DEMO_LOGINS.viewer);
    await otherSession.sync.syncNow();
    expect(await readOutbox(otherSession)).toEqual([]);
    expect((await readStoredReport(otherSession, 'R-1')).photos).toEqual([]);
    await app.services.sessionManager.signOut();
    expect(getUploadedPhotos(app.server)).toEqual([]);
    await signInAs(app, DEMO_LOGINS.technician);

    await waitUntil(() => expect(getUploadedPhotos(app.server)).toHaveLength(2));
  });
});

describe('signIn with an open session', () => {
  it('keeps that session when the hosted page is cancelled', async () => {
    const { phone, services, session } = await startServices();
    phone.prompts.browser.submitAnswers(null);

    expect(await services.sessionManager.signIn()).toBe('cancelled');
    expect(services.sessionManager.getSession()).toBe(session);
  });

  it('revokes that session and sends its unsent work through the new one', async () => {
    const app = await startWithTwoQueuedPhotos();
    const [previousServerSession] = app.server.data.sessions;

    await signInAs(app, DEMO_LOGINS.technician);

    await waitUntil(() => expect(app.server.data.sessions).not.toContain(previousServerSession));
    await waitUntil(() => expect(getUploadedPhotos(app.server)).toHaveLength(2));
  });

  it("keeps the previous user's photos that are not attached yet", async () => {
    const app = await startSyncedServices();
    const draft = { id: 'draft', reportId: 'R-1' };
    await app.session.database.runTransaction(transaction =>
      updateDraftPhotos(transaction, () => [draft]),
    );

    await signInAs(app, DEMO_LOGINS.viewer);

    const { database } = await signInAs(app, DEMO_LOGINS.technician);
    expect(await database.runTransaction(listDraftPhotos)).toEqual([draft]);
  });

  it("registers the same user's notifications for the new session", async () => {
    const app = await startNotifiedServices();

    await signInAs(app, DEMO_LOGINS.technician);

    await waitUntil(() =>
      expect(app.server.data.sessions).toMatchObject([
        { pushRegistration: { categories: ['alarms', 'reports'] } },
      ]),
    );
  });
});

describe("another user's signIn", () => {
  it("deletes the previous user's data", async () => {
    const app = await startSyncedServices();

    await signInAs(app, DEMO_LOGINS.secondOrganization);

    expect(app.phone.disk.listFilePaths().join()).not.toContain(app.session.directories.persistent);
  });

  it("removes the previous user's displayed and pressed notifications", async () => {
    const app = await startNotifiedServices();
    app.server.appendEvent(ALARM_EVENT_FIELDS);
    await waitForLongPoll(app);
    app.phone.setState({ pendingPress: { channel: 'alarms', systemId: 'S-100' } });

    await signInAs(app, DEMO_LOGINS.secondOrganization);

    expect(app.phone.getState()).toMatchObject({
      notifications: [],
      pendingPress: null,
      foregroundServiceNotice: null,
    });
  });

  it('resets every preference but the theme', async () => {
    const app = await startNotifiedServices();
    const { preferences } = app.services;
    preferences.setState({ biometricLock: 'on', hasPhotoLibraryConsent: true, theme: 'dark' });

    await signInAs(app, DEMO_LOGINS.secondOrganization);

    expect(preferences.getState()).toMatchObject({
      biometricLock: 'off',
      areNotificationsEnabled: false,
      hasPhotoLibraryConsent: false,
      theme: 'dark',
    });
  });
});

describe('signOut', () => {
  it('revokes the session and its push registration despite an expired access token', async () => {
    const { server, services } = await startNotifiedServices();
    server.expireAccessTokens();

    await services.sessionManager.signOut();

    await waitUntil(() => expect(server.data.sessions).toEqual([]));
  });

  it.each(['online', 'offline', 'unresponsive'])(
    'deletes all local data and stops delivery when the network is %s',
    async networkMode => {
      const app = await startNotifiedServices();
      const { phone, server, services, session } = app;
      await session.api.downloadDocument(server.data.documents[0], {
        destinationPath: `${session.directories.cache}/share/Manual.pdf`,
      });
      server.appendEvent(ALARM_EVENT_FIELDS);
      await waitForLongPoll(app);
      phone.setState({ networkMode });

      await services.sessionManager.signOut();

      expect(phone.disk.listFilePaths()).toEqual([]);
      expect(phone.getState()).toMatchObject({
        keychainSecret: null,
        notifications: [],
        foregroundServiceNotice: null,
        isPeriodicTaskScheduled: false,
      });
    },
  );

  it('leaves nothing when the app is killed while the server does not answer', async () => {
    const { phone, services, relaunchApp } = await startSyncedServices('unresponsive');
    void services.sessionManager.signOut();
    await waitUntil(() => phone.network.requests.some(({ path }) => path === '/auth/sign-out'));

    const { session } = await relaunchApp();

    expect(session).toBeNull();
    expect(phone.disk.listFilePaths()).toEqual([]);
  });

  it('deletes a photo that the camera has left in the cache directory', async () => {
    const { phone, services } = await startSyncedServices();
    phone.disk.writeFile(`${phone.disk.getCacheDirectory()}/capture.jpg`, new Uint8Array(1));

    await services.sessionManager.signOut();

    expect(phone.disk.listFilePaths()).toEqual([]);
  });

  it('completes when the keychain entry cannot be deleted', async () => {
    const { phone, services, relaunchApp } = await startSyncedServices();
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(services.device.keychain, 'deleteSecret')
      .mockRejectedValue(new Error('keychain is locked'));

    await services.sessionManager.signOut();

    expect(phone.disk.listFilePaths()).toEqual([]);
    expect((await relaunchApp()).session).toBeNull();
  });

  it('does not report an expiry when the server has already revoked the session', async () => {
    const { server, services } = await startSyncedServices();
    server.revokeSessions();

    await services.sessionManager.signOut();
    await services.sessionManager.waitForTransition();

    expect(services.sessionManager.store.getState().expiredSession).toBeNull();
  });
});
