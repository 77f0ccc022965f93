import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/**
 * Repeats `checkCondition` until it neither throws nor returns `false`. It uses the real clock, so
 * it works under Jest's fake timers and does not advance them.
 */
export async function waitUntil(checkCondition: () => unknown): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      if ((await checkCondition()) !== false) return;
      throw new Error(`checkCondition still returned false after ${WAIT_TIMEOUT_MS} ms`);
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
