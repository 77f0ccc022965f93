import { getEventListeners } from 'node:events';
import { startNotifiedServices, waitForLongPoll } from '../../../dev/testing/eventFeed';
import { readStoredData } from '../../../dev/testing/storedData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getSystemListResource } from '../resources/systemResources';

const SYSTEM_IDS = Array.from({ length: 30 }, (_, index) => `S-extra-${index}`);

function addSystems({ server }) {
  const [system] = server.data.systems;
  server.data.systems.push(...SYSTEM_IDS.map(id => ({ ...system, id })));
}

/** Changes the status of every added system twice a minute. */
async function runStatusChanges(app, durationMinutes) {
  for (let index = 0; index < 2 * durationMinutes; index += 1) {
    await jest.advanceTimersByTimeAsync(30_000);
    const systemStatus = index % 2 === 0 ? 'alarm' : 'warning';
    for (const systemId of SYSTEM_IDS) {
      app.server.appendEvent({ type: 'system_changed', systemId, systemStatus });
    }
    await waitForLongPoll(app);
  }
}

let app;

beforeEach(async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  app = await startNotifiedServices({ beforeLaunch: addSystems });
});

afterEach(() => jest.useRealTimers());

it('syncs once during 5 minutes of status changes', async () => {
  const { requests } = app.phone.network;
  requests.length = 0;

  await runStatusChanges(app, 5);

  await waitUntil(() => requests.some(({ path }) => path === '/sync'));
  expect(requests.filter(({ url }) => url.endsWith('/sync')).length).toBe(1);
});

it('stores the statuses that arrive in the background only on return', async () => {
  const readStatus = async () =>
    (await readStoredData(app.session, getSystemListResource())).find(
      ({ id }) => id === SYSTEM_IDS[0],
    ).status;
  app.phone.setState({ isInForeground: false });
  await runStatusChanges(app, 1);
  expect(await readStatus()).toBe('ok');

  app.phone.setState({ isInForeground: true, networkMode: 'offline' });

  await waitUntil(async () => expect(await readStatus()).toBe('warning'));
});

it("does not accumulate listeners on the session's signal", async () => {
  const countListeners = () => getEventListeners(app.session.signal, 'abort').length;
  await runStatusChanges(app, 1);
  const initialCount = countListeners();

  await runStatusChanges(app, 3);

  await waitUntil(() => expect(countListeners()).toBeLessThanOrEqual(initialCount));
});
