import { authorize } from 'react-native-app-auth';
import { createSignInBrowser } from './signInBrowser';

jest.mock('react-native-app-auth');

function requestAuthorization() {
  return createSignInBrowser().requestAuthorization({
    clientId: 'doseline-app',
    authorizationEndpoint: 'https://doseline.test/auth/authorize',
    tokenEndpoint: 'https://doseline.test/auth/token',
  });
}

beforeEach(() => {
  authorize.mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier' });
});

it('returns the code with its verifier and redirect URI', async () => {
  expect(await requestAuthorization()).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'com.doseline.mobile:/oauth/callback',
  });
});

it('omits scopes, since iOS sends an empty array as an invalid parameter', async () => {
  await requestAuthorization();

  expect(authorize.mock.lastCall[0]).not.toHaveProperty('scopes');
});

it.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
])('returns null for "%s"', async message => {
  authorize.mockRejectedValue(new Error(message));

  expect(await requestAuthorization()).toBeNull();
});

it('rejects with any other error', async () => {
  authorize.mockRejectedValue(new Error('(org.openid.appauth.general error -9.)'));

  await expect(requestAuthorization()).rejects.toThrow('error -9');
});
