import { waitForDelay } from '../../src/utils/delay';

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('the connection was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Like `waitForDelay`, but rejects when `signal` aborts. */
export function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  return rejectOnAbort(waitForDelay(durationMs, signal), signal);
}
