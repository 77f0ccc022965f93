import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const SERVICE = 'com.doseline.mobile.session';
const ACCOUNT = 'session';

export function createKeychain(): Keychain {
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      // Background work reads the secret while the phone is locked.
      const result = await setGenericPassword(ACCOUNT, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service "${SERVICE}"`);
    },
    async deleteSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
