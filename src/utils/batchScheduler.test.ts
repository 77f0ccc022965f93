import { createBatchScheduler } from './batchScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts one timer for 50 callbacks', () => {
  const scheduleCallback = createBatchScheduler();

  for (let index = 0; index < 50; index += 1) scheduleCallback(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

it('runs a callback that was scheduled during a batch after that batch', () => {
  const scheduleCallback = createBatchScheduler();
  const calls = [];
  scheduleCallback(() => scheduleCallback(() => calls.push('nested')));
  scheduleCallback(() => calls.push('waiting'));

  jest.runAllTimers();

  expect(calls).toEqual(['waiting', 'nested']);
});
