import { NativeModules } from 'react-native';

const getGenericPassword = jest.fn();
const setGenericPassword = jest.fn();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: getGenericPassword,
  setGenericPasswordForOptions: setGenericPassword,
};
// The library looks up its native module on import.
const { createKeychain } = jest.requireActual('./keychain');

it.each([
  [false, null],
  [{ username: 'session', password: 'secret' }, 'secret'],
])('reads %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await createKeychain().readSecret()).toBe(expected);
});

it('stores the secret on this device only, readable by background work', async () => {
  setGenericPassword.mockResolvedValue({});

  await createKeychain().writeSecret('secret');

  expect(setGenericPassword.mock.lastCall).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
    'session',
    'secret',
  ]);
});

it('rejects when the library resolves a write with false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(createKeychain().writeSecret('secret')).rejects.toThrow('returned false');
});
