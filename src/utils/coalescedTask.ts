import { Mutex } from 'async-mutex';

/**
 * Returns a function that resolves with a run of `runTask` that starts after the call. Runs never
 * overlap, and all calls during one run share the next.
 */
export function createCoalescedTask<Result>(runTask: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return () =>
    (queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return runTask();
    }));
}
