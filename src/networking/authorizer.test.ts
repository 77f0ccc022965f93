import { startSyncedServices } from '../../dev/testing/startSyncedServices';
import { waitUntil } from '../../dev/testing/waitUntil';

const REFRESH_PATH = '/auth/refresh';

/** In the background no poll competes for the refresh. */
async function startWithExpiredToken() {
  const app = await startSyncedServices();
  app.phone.setState({ isInForeground: false });
  app.server.expireAccessTokens();
  return app;
}

it('refreshes once for 10 concurrent requests with an expired token', async () => {
  const { phone, session } = await startWithExpiredToken();

  const users = await Promise.all(Array.from({ length: 10 }, session.api.getCurrentUser));

  expect(users.map(user => user.id)).toEqual(Array(10).fill('U-1'));
  expect(phone.network.requests.filter(({ path }) => path === REFRESH_PATH)).toHaveLength(1);
});

it('stores the new tokens in the keychain', async () => {
  const { phone, server, session } = await startWithExpiredToken();

  await session.api.getCurrentUser();

  expect(phone.getState().keychainSecret).toContain(server.data.sessions[0].accessToken);
});

it.each([503, 429, 'lostResponse', 'connectionError'])(
  'keeps the session when the refresh fails with %s',
  async fault => {
    const { phone, session } = await startWithExpiredToken();
    phone.network.injectFault({ path: REFRESH_PATH, fault, count: 1 });

    await expect(session.api.getCurrentUser()).rejects.toThrow(REFRESH_PATH);

    await expect(session.api.getCurrentUser()).resolves.toMatchObject({ id: 'U-1' });
  },
);

it.each([
  ['the session was revoked', server => server.revokeSessions()],
  ['the account was disabled', server => (server.data.users[0].disabled = true)],
])('ends the session when %s', async (_, changeServer) => {
  const { phone, server, services, session } = await startWithExpiredToken();
  changeServer(server);

  await expect(session.api.getCurrentUser()).rejects.toThrow(REFRESH_PATH);

  await waitUntil(() => services.sessionManager.store.getState().phase === 'signedOut');
  expect(phone.getState().keychainSecret).toBeNull();
});
