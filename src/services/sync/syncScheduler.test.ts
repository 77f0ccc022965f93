import { startSyncedServices } from '../../../dev/testing/startSyncedServices';
import { waitUntil } from '../../../dev/testing/waitUntil';

const countSyncRequests = phone =>
  phone.network.requests.filter(request => request.path === '/sync').length;

afterEach(() => jest.useRealTimers());

it.each([
  [14, 0],
  [16, 1],
])('%i minutes after a sync, starts %i more', async (elapsedMinutes, expectedCount) => {
  const { phone, session } = await startSyncedServices();
  const initialCount = countSyncRequests(phone);
  jest.spyOn(session.clock, 'getTime').mockReturnValue(Date.now() + elapsedMinutes * 60_000);

  await session.sync.syncIfDue();

  expect(countSyncRequests(phone) - initialCount).toBe(expectedCount);
});

it.each([
  [1, 30],
  [2, 60],
  [7, 900],
])('after %i failures, retries in %i s', async (failureCount, delaySeconds) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { phone, session } = await startSyncedServices();
  phone.network.injectFault({ path: '/sync', fault: 500 });
  for (let index = 0; index < failureCount; index += 1) await session.sync.syncAfterRunning();
  const initialCount = countSyncRequests(phone);

  await jest.advanceTimersByTimeAsync((delaySeconds - 1) * 1000);
  expect(countSyncRequests(phone)).toBe(initialCount);

  await jest.advanceTimersByTimeAsync(1000);
  await waitUntil(() => expect(countSyncRequests(phone)).toBe(initialCount + 1));
});
