import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getSystemResource } from '../resources/systemResources';
import { createScanHandler } from './scanHandler';

/** Scans the unstored S-199, whose response arrives after a scan of the foreign S-200. */
async function scanDuringSlowLookup() {
  const { phone, server, session } = await startSyncedServices();
  server.data.systems.push({ ...server.data.systems[0], id: 'S-199' });
  const listener = { onStatusChange: jest.fn(), onMatch: jest.fn() };
  const handler = createScanHandler(session, listener);
  session.signal.addEventListener('abort', handler.stopScanning);
  phone.network.addInterceptor(async (request, forwardRequest) => {
    if (request.url.endsWith('/S-199')) {
      handler.handlePayload('sys:S-200');
      await waitUntil(() => expect(listener.onStatusChange).toHaveBeenCalledWith('notFound'));
    }
    return forwardRequest();
  });
  const readSystem = () => session.database.runTransaction(getSystemResource('S-199').readData);
  const storedChange = new Promise(resolve =>
    session.queries.subscribeToStoredChanges(key => key.includes('S-199') && resolve()),
  );

  handler.handlePayload('sys:S-199');
  await storedChange;
  await readSystem();
  return { ...handler, ...listener };
}

it('does not open a system after the camera has moved on to another label', async () => {
  const { onMatch } = await scanDuringSlowLookup();

  expect(onMatch).not.toHaveBeenCalled();
});

it('opens that system when the camera returns to its label', async () => {
  const { handlePayload, onMatch } = await scanDuringSlowLookup();

  handlePayload('sys:S-199');

  await waitUntil(() => expect(onMatch.mock.calls).toEqual([['S-199']]));
});

it('opens a system whose label shares every frame with a foreign one', async () => {
  const { session } = await startSyncedServices();
  const onMatch = jest.fn();
  const { handlePayload } = createScanHandler(session, { onStatusChange: () => {}, onMatch });

  await waitUntil(() => {
    handlePayload('sys:S-100');
    handlePayload('sys:S-200');
    expect(onMatch.mock.calls).toEqual([['S-100']]);
  });
});
