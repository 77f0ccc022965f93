import { REQUEST_TIMEOUT_MS, runWithInactivityTimeout } from './inactivityTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([0, 1, 10])('aborts 15 s after the last of %i progress reports', progressCount => {
  const request = jest.fn(() => new Promise(() => {}));
  runWithInactivityTimeout(REQUEST_TIMEOUT_MS, [], request);
  const [signal, restartTimer] = request.mock.calls[0];
  for (let index = 0; index < progressCount; index += 1) {
    jest.advanceTimersByTime(14_000);
    restartTimer();
  }

  jest.advanceTimersByTime(14_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

it('starts aborted under an aborted parent signal', async () => {
  const parentSignals = [undefined, AbortSignal.abort()];

  expect(await runWithInactivityTimeout(1000, parentSignals, async signal => signal.aborted)).toBe(
    true,
  );
});

it('leaves no timer once the request has settled', async () => {
  await runWithInactivityTimeout(1000, [], async () => {});

  expect(jest.getTimerCount()).toBe(0);
});
