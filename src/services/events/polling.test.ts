import {
  ALARM_EVENT_FIELDS,
  startNotifiedServices,
  waitForLongPoll,
} from '../../../dev/testing/eventFeed';
import { startServices } from '../../../dev/testing/startServices';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getRetryDelayMs } from './polling';

afterEach(() => jest.useRealTimers());

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [2000, 30_000, 60_000],
])('waits after failure %i for %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  const delayMs = getRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it('starts the first sync only once it has a cursor', async () => {
  const { phone } = await startServices({
    beforeLaunch: ({ phone }) =>
      phone.network.injectFault({ path: '/events', fault: 503, count: 1 }),
  });
  const { requests } = phone.network;

  await waitUntil(() => requests.some(({ path }) => path === '/sync'));

  const earlierRequests = requests.slice(
    0,
    requests.findIndex(({ path }) => path === '/sync'),
  );
  expect(earlierRequests).toContainEqual(expect.objectContaining({ path: '/events', status: 200 }));
});

it('needs no timer between a long wait and the next poll', async () => {
  const app = await startNotifiedServices();
  const { requests } = app.phone.network;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  requests.length = 0;
  app.phone.setState({ isInForeground: false });
  await waitForLongPoll(app);
  await jest.advanceTimersByTimeAsync(10_000);

  app.server.appendEvent(ALARM_EVENT_FIELDS);

  await expect(waitForLongPoll(app)).resolves.toBeUndefined();
});
