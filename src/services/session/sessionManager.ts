import { createStore } from 'zustand/vanilla';
import { createSingleFlight } from '../../utils/singleFlight';
import { runCleanupSteps } from './cleanup';
import {
  createCredentialStorage,
  type Credentials,
  type ExpiredSession,
} from './credentialStorage';
import { openSession, type Session, type SessionOptions } from './session';
import { classifySignInError, requestCredentials, type SignInFailure } from './signIn';
import { countUnsentEntries, deleteOtherUsersData } from './userDirectories';

/** Sign out must not wait long for an unreachable server. */
const REVOCATION_TIMEOUT_MS = 4000;

export type SessionState =
  | { phase: 'loading' }
  | { phase: 'signedOut'; expiredSession: ExpiredSession | null }
  | { phase: 'signedIn'; session: Session };

export type SignInResult = 'signedIn' | 'cancelled' | SignInFailure;

export type SessionManagerOptions = Omit<
  SessionOptions,
  'credentials' | 'credentialStorage' | 'onRefreshRejected'
>;

export function createSessionManager(options: SessionManagerOptions) {
  const { device, preferences } = options;
  const credentialStorage = createCredentialStorage(device);
  const store = createStore<SessionState>(() => ({ phase: 'loading' }));
  const setState = (state: SessionState) => store.setState(state, true);
  let restoration: Promise<void> | undefined;

  function getSession(): Session | null {
    const state = store.getState();
    return state.phase === 'signedIn' ? state.session : null;
  }

  async function startSession(credentials: Credentials) {
    const onRefreshRejected = () => void expireSession();
    const session = await openSession({
      ...options,
      credentials,
      credentialStorage,
      onRefreshRejected,
    });
    setState({ phase: 'signedIn', session });
  }

  async function loadStoredSession() {
    try {
      await preferences.persist.rehydrate();
      const credentials = await credentialStorage.loadCredentials();
      if (credentials) return await startSession(credentials);
      setState({
        phase: 'signedOut',
        expiredSession: await credentialStorage.loadExpiredSession(),
      });
    } catch (error) {
      console.warn(error);
      setState({ phase: 'signedOut', expiredSession: null });
    }
  }

  const signIn = createSingleFlight(async (): Promise<SignInResult> => {
    try {
      const credentials = await requestCredentials(options);
      if (!credentials) return 'cancelled';
      await credentialStorage.saveCredentials(credentials);
      await runCleanupSteps([() => deleteOtherUsersData(device, credentials.user)]);
      await startSession(credentials);
      return 'signedIn';
    } catch (error) {
      return classifySignInError(error);
    }
  });

  /** Keeps the user's directories, so that unsent work is sent when they sign in again. */
  async function expireSession() {
    const session = getSession();
    if (!session) return;
    setState({ phase: 'loading' });
    await session.closeSession('expired');
    const expiredSession = {
      unsentCount: await countUnsentEntries(device, session.directories).catch(() => 0),
    };
    await runCleanupSteps([
      () => credentialStorage.saveExpiredSession(expiredSession),
      credentialStorage.deleteCredentials,
    ]);
    setState({ phase: 'signedOut', expiredSession });
  }

  async function signOut() {
    const session = getSession();
    if (!session) return;
    setState({ phase: 'loading' });
    await session.api.revokeSession(REVOCATION_TIMEOUT_MS).catch(session.reportFailure);
    await session.closeSession('signedOut');
    await runCleanupSteps([
      credentialStorage.deleteCredentials,
      () => device.fileSystem.deletePath(session.directories.persistent),
      () => device.fileSystem.deletePath(session.directories.cache),
    ]);
    setState({ phase: 'signedOut', expiredSession: null });
  }

  return {
    store,
    getSession,
    /** Loads the preferences and the stored session, once for the UI and background tasks alike. */
    restoreSession: () => (restoration ??= loadStoredSession()),
    signIn,
    signOut,
  };
}
