import { Mutex } from 'async-mutex';
import type { Device } from '../../device/device';
import type { User } from '../../networking/generated/api';
import type { Tokens } from '../../networking/publicApi';
import { runCleanupSteps } from './cleanup';

const USER_KEY = 'user';
const EXPIRED_SESSION_KEY = 'expiredSession';

export interface Credentials {
  user: User;
  tokens: Tokens;
}

export interface ExpiredSession {
  unsentCount: number;
}

function parseJson<Value>(text: string | null): Value | null {
  return text === null ? null : (JSON.parse(text) as Value);
}

export type CredentialStorage = ReturnType<typeof createCredentialStorage>;

/**
 * Keeps the tokens in the keychain and the user in the key-value store. Tokens without a user are
 * left over from a previous installation, and are not a session.
 */
export function createCredentialStorage({ keychain, keyValueStore }: Device) {
  const mutex = new Mutex();
  const saveTokens = (tokens: Tokens) => keychain.writeSecret(JSON.stringify(tokens));
  const saveUser = (user: User) => keyValueStore.setItem(USER_KEY, JSON.stringify(user));

  async function loadCredentials(): Promise<Credentials | null> {
    const user = parseJson<User>(await keyValueStore.getItem(USER_KEY));
    if (!user) {
      await keychain.deleteSecret();
      return null;
    }
    const tokens = parseJson<Tokens>(await keychain.readSecret());
    return tokens && { user, tokens };
  }

  async function saveCredentials({ user, tokens }: Credentials): Promise<void> {
    // In this order, an interruption never pairs the previous user with the new tokens.
    await keyValueStore.removeItem(USER_KEY);
    await saveTokens(tokens);
    await saveUser(user);
    await keyValueStore.removeItem(EXPIRED_SESSION_KEY);
  }

  function deleteCredentials(): Promise<void> {
    return runCleanupSteps([() => keyValueStore.removeItem(USER_KEY), keychain.deleteSecret]);
  }

  /** A late write of an ended session would replace the next session's credentials. */
  function writeUnlessAborted(sessionSignal: AbortSignal, writeCredentials: () => Promise<void>) {
    return mutex.runExclusive(async () => {
      if (!sessionSignal.aborted) await writeCredentials();
    });
  }

  return {
    loadCredentials,
    saveCredentials: (credentials: Credentials) =>
      mutex.runExclusive(() => saveCredentials(credentials)),
    deleteCredentials: () => mutex.runExclusive(deleteCredentials),
    updateTokens: (tokens: Tokens, sessionSignal: AbortSignal) =>
      writeUnlessAborted(sessionSignal, () => saveTokens(tokens)),
    updateUser: (user: User, sessionSignal: AbortSignal) =>
      writeUnlessAborted(sessionSignal, () => saveUser(user)),
    loadExpiredSession: async () =>
      parseJson<ExpiredSession>(await keyValueStore.getItem(EXPIRED_SESSION_KEY)),
    saveExpiredSession: (session: ExpiredSession) =>
      keyValueStore.setItem(EXPIRED_SESSION_KEY, JSON.stringify(session)),
  };
}
