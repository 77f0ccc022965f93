import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward until the end of the test. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}
