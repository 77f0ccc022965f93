import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createSingleFlight } from '../../utils/singleFlight';
import { assignPreferences } from '../preferences';
import { runCleanupSteps } from './cleanup';
import {
  createCredentialStorage,
  type Credentials,
  type ExpiredSession,
} from './credentialStorage';
import { requestRevocation } from './revocation';
import { openSession, type Session, type SessionOptions } from './session';
import { classifySignInError, requestCredentials, type SignInFailure } from './signIn';
import {
  clearCacheDirectory,
  countUnsentWork,
  deleteOtherUsersData,
  getUserKey,
} from './userDirectories';

type SessionState =
  | { phase: 'loading' }
  | { phase: 'signedOut'; expiredSession: ExpiredSession | null }
  | { phase: 'signedIn'; session: Session };

type SignInResult = 'signedIn' | 'cancelled' | SignInFailure;

export type SessionManagerOptions = Omit<
  SessionOptions,
  'credentials' | 'credentialStorage' | 'onRefreshRejected'
>;

export function createSessionManager(options: SessionManagerOptions) {
  const { device, preferences } = options;
  const credentialStorage = createCredentialStorage(device);
  const store = createStore<SessionState>(() => ({ phase: 'loading' }));
  const setState = (state: SessionState) => store.setState(state, true);
  // A locked session can expire during the hosted sign-in, so transitions run one at a time.
  const transitionMutex = new Mutex();
  let isRestored = false;

  function getSession(): Session | null {
    const state = store.getState();
    return state.phase === 'signedIn' ? state.session : null;
  }

  async function startSession(credentials: Credentials) {
    const hasUserChanged = assignPreferences(preferences, getUserKey(credentials.user));
    if (hasUserChanged) await runCleanupSteps([device.notifications.cancelAllNotifications]);
    const session: Session = await openSession({
      ...options,
      credentials,
      credentialStorage,
      onRefreshRejected: () => void transitionMutex.runExclusive(() => expireSession(session)),
    });
    setState({ phase: 'signedIn', session });
  }

  /** A failure is not final: the keychain can be unreadable for a background task only. */
  async function restoreSession() {
    if (isRestored || getSession()) return;
    try {
      await preferences.persist.rehydrate();
      // The default preferences would open the session without its biometric lock.
      if (!preferences.persist.hasHydrated()) throw new Error('stored preferences are unreadable');
      const credentials = await credentialStorage.loadCredentials();
      if (credentials) {
        await startSession(credentials);
      } else {
        const expiredSession = await credentialStorage.loadExpiredSession();
        setState({ phase: 'signedOut', expiredSession });
      }
      isRestored = true;
    } catch (error) {
      console.warn(error);
      setState({ phase: 'signedOut', expiredSession: null });
    }
  }

  /** `deletionSteps` precede the request, so that no local data waits for an unreachable server. */
  async function endSession(
    session: Session,
    reason: 'replaced' | 'signedOut',
    deletionSteps: (() => Promise<void>)[] = [],
  ) {
    setState({ phase: 'loading' });
    await session.closeSession(reason);
    const credentials = await credentialStorage.loadCredentials().catch(console.warn);
    await runCleanupSteps([credentialStorage.deleteCredentials, ...deletionSteps]);
    if (credentials) requestRevocation(options, credentials.tokens);
    setState({ phase: 'signedOut', expiredSession: null });
  }

  async function replaceSession(credentials: Credentials) {
    const lockedSession = getSession();
    if (lockedSession) await endSession(lockedSession, 'replaced');
    await credentialStorage.saveCredentials(credentials);
    await runCleanupSteps([() => deleteOtherUsersData(device, credentials.user)]);
    await startSession(credentials);
  }

  const signIn = createSingleFlight(async (): Promise<SignInResult> => {
    try {
      const credentials = await requestCredentials(options);
      if (!credentials) return 'cancelled';
      await transitionMutex.runExclusive(() => replaceSession(credentials));
      return 'signedIn';
    } catch (error) {
      const failure = classifySignInError(error);
      if (failure === 'unexpectedError') console.warn(error);
      return failure;
    }
  });

  /** Keeps the user's directories, so that unsent work is sent when they sign in again. */
  async function expireSession(session: Session) {
    if (session !== getSession()) return;
    setState({ phase: 'loading' });
    await session.closeSession('expired');
    const expiredSession = {
      unsentCount: await countUnsentWork(device, session.directories).catch(() => 0),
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
    await endSession(session, 'signedOut', [
      () => device.fileSystem.deletePath(session.directories.persistent),
      () => clearCacheDirectory(device.fileSystem),
    ]);
  }

  return {
    store,
    getSession,
    /** Loads the preferences and the stored session, once for the UI and background tasks alike. */
    restoreSession: () => transitionMutex.runExclusive(restoreSession),
    /** An open session stays open unless the hosted sign-in succeeds. */
    signIn,
    signOut: () => transitionMutex.runExclusive(signOut),
    waitForTransition: () => transitionMutex.waitForUnlock(),
  };
}
