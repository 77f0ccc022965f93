import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openDatabase, type Database } from '../../database/database';
import type { Device } from '../../device/device';
import { createApi, type Api } from '../../networking/api';
import { createAuthorizer } from '../../networking/authorizer';
import { createDownloader } from '../../networking/downloader';
import { isRejection, isRequestError } from '../../networking/errors';
import type { User } from '../../networking/generated/api';
import { createHttpClient } from '../../networking/httpClient';
import { checkServerHealth } from '../../networking/publicApi';
import type { PreferenceStore } from '../preferences';
import { createQueryCache, type QueryCache } from '../resources/queryCache';
import { createWriteGuardFactory, type WriteGuard } from '../resources/writeGuard';
import { createConnection, type Connection } from './connection';
import type { Credentials, CredentialStorage } from './credentialStorage';
import { loadServerClock, type ServerClock } from './serverClock';
import { getUserDirectories, type UserDirectories } from './userDirectories';

/** `replaced`: a hosted sign-in succeeded while this session was locked. */
export type SessionEndReason = 'expired' | 'replaced' | 'signedOut';

/** What the services of one session share. */
export interface SessionContext {
  device: Device;
  preferences: PreferenceStore;
  userStore: StoreApi<User>;
  directories: UserDirectories;
  database: Database;
  api: Api;
  queries: QueryCache;
  clock: ServerClock;
  connection: Connection;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  createWriteGuard: () => WriteGuard;
  /** Probes the server after a failed request, and logs any other error. */
  reportFailure: (error: unknown) => void;
}

export interface SessionContextOptions {
  device: Device;
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  preferences: PreferenceStore;
  credentials: Credentials;
  credentialStorage: CredentialStorage;
  onRefreshRejected: () => void;
}

export async function createSessionContext(
  options: SessionContextOptions,
  signal: AbortSignal,
): Promise<SessionContext> {
  const { device, serverUrl, httpAdapter, preferences, credentials, credentialStorage } = options;
  const { fileSystem } = device;
  const directories = getUserDirectories(fileSystem, credentials.user);
  const temporaryDirectory = `${directories.cache}/transfers`;
  await fileSystem.deletePath(temporaryDirectory);
  await fileSystem.createDirectory(directories.persistent);
  const database = await openDatabase(device.sqlite, directories.persistent);
  const clock = await loadServerClock(database);

  const client = createHttpClient({
    serverUrl,
    httpAdapter,
    signal,
    onServerDate: (dateHeader, requestStartTime) => {
      clock.applyDateHeader(dateHeader, requestStartTime).catch(reportFailure);
      connection.recordResponse();
    },
  });
  const connection = createConnection(device.connectivity, () => checkServerHealth(client), signal);
  const runAuthorized = createAuthorizer({
    client,
    initialTokens: credentials.tokens,
    saveTokens: tokens => credentialStorage.updateTokens(tokens, signal),
    onRefreshRejected: options.onRefreshRejected,
  });
  const downloadFile = createDownloader({
    serverUrl,
    fileSystem,
    temporaryDirectory,
    runAuthorized,
    signal,
  });

  const userStore = createStore(() => credentials.user);
  userStore.subscribe(user => void credentialStorage.updateUser(user, signal).catch(reportFailure));

  function reportFailure(error: unknown) {
    if (signal.aborted || isRejection(error)) return;
    if (isRequestError(error)) void connection.probeServer();
    else console.warn(error);
  }

  return {
    device,
    preferences,
    userStore,
    directories,
    database,
    api: createApi(client, runAuthorized, downloadFile),
    queries: createQueryCache(),
    clock,
    connection,
    signal,
    createWriteGuard: createWriteGuardFactory(),
    reportFailure,
  };
}
