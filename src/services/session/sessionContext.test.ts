import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { HOUR_MS } from '../../utils/durations';

it.each(['offline', 'noRoute'])(
  'is offline in network mode %s, and reconnects by itself',
  async networkMode => {
    const { phone, session } = await startSyncedServices(networkMode);
    await waitUntil(() => expect(session.connection.isOnline()).toBe(false));

    phone.setState({ networkMode: 'online' });

    await waitUntil(() => expect(session.connection.isOnline()).toBe(true));
  },
);

it('is offline behind a captive portal that answers the probe', async () => {
  const { phone, session } = await startSyncedServices();
  phone.setState({ isInForeground: false });
  const headers = { Date: new Date().toUTCString() };
  phone.network.addInterceptor(() => new Response('<h1>Hotel Wi-Fi</h1>', { headers }));

  await session.connection.probeServer();

  expect(session.connection.isOnline()).toBe(false);
});

it("keeps the server's time across an offline relaunch when the phone is 2 h ahead", async () => {
  async function setEarlierDate(_request, forwardRequest) {
    const response = await forwardRequest();
    response.headers.set('Date', new Date(Date.now() - 2 * HOUR_MS).toUTCString());
    return response;
  }
  const { relaunchApp } = await startSyncedServices('offline', {
    beforeLaunch: ({ phone }) => phone.network.addInterceptor(setEarlierDate),
  });

  const { session } = await relaunchApp();

  expect((Date.now() - session.clock.getTime()) / HOUR_MS).toBeCloseTo(2, 1);
});
