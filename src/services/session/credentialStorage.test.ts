import { startServices } from '../../../dev/testing/startServices';
import { createCredentialStorage } from './credentialStorage';

it("ignores an ended session's late token refresh and user update", async () => {
  const { services } = await startServices({ isSignedIn: false });
  const storage = createCredentialStorage(services.device);
  const previousSession = new AbortController();
  const credentials = { user: { id: 'U-2' }, tokens: { accessToken: 'new', refreshToken: 'new' } };
  previousSession.abort();
  await storage.saveCredentials(credentials);

  await storage.updateTokens({ accessToken: 'old', refreshToken: 'old' }, previousSession.signal);
  await storage.updateUser({ id: 'U-1' }, previousSession.signal);

  expect(await storage.loadCredentials()).toEqual(credentials);
});
