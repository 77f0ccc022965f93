import type { Keychain } from '../../src/device/keychain';
import type { KeyValueStore } from '../../src/device/keyValueStore';
import type { Launch } from './launch';

export function createFakeKeychain({ phone, createNativeCall }: Launch): Keychain {
  return {
    readSecret: createNativeCall(() => phone.getState().keychainSecret),
    writeSecret: createNativeCall(keychainSecret => phone.setState({ keychainSecret })),
    deleteSecret: createNativeCall(() => phone.setState({ keychainSecret: null })),
  };
}

export function createFakeKeyValueStore({ phone, createNativeCall }: Launch): KeyValueStore {
  return {
    getItem: createNativeCall(key => phone.getState().storedItems[key] ?? null),
    setItem: createNativeCall((key, value) =>
      phone.setState(({ storedItems }) => ({ storedItems: { ...storedItems, [key]: value } })),
    ),
    removeItem: createNativeCall(key => {
      const storedItems = { ...phone.getState().storedItems };
      delete storedItems[key];
      phone.setState({ storedItems });
    }),
  };
}
