import type { Device } from '../../device/device';
import type { User } from '../../networking/generated/api';
import type { Tokens } from '../../networking/publicApi';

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

  return {
    loadCredentials,
    saveCredentials,
    saveTokens,
    saveUser,
    deleteCredentials: () =>
      Promise.all([keyValueStore.removeItem(USER_KEY), keychain.deleteSecret()]),
    loadExpiredSession: async () =>
      parseJson<ExpiredSession>(await keyValueStore.getItem(EXPIRED_SESSION_KEY)),
    saveExpiredSession: (session: ExpiredSession) =>
      keyValueStore.setItem(EXPIRED_SESSION_KEY, JSON.stringify(session)),
  };
}
