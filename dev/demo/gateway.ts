import type * as Schema from '../../src/networking/generated/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import type { ApiClient } from './apiClient';
import { listSampleTimes } from './time';

export const READING_INTERVAL_MS = 10_000;

const MAX_BATCH_SIZE = 10_000;

/** Older periods are sampled only as densely as their chart range needs. */
const SAMPLING_PERIODS = [
  { maxAgeMs: 7 * DAY_MS, minAgeMs: DAY_MS, intervalMs: 10 * MINUTE_MS },
  { maxAgeMs: DAY_MS, minAgeMs: HOUR_MS, intervalMs: 2 * MINUTE_MS },
  { maxAgeMs: HOUR_MS, minAgeMs: 0, intervalMs: READING_INTERVAL_MS },
];

/** The reading times of the 7 days up to `nowMs` that are later than `afterMs`, oldest first. */
export function listReadingTimes(nowMs: number, afterMs = 0): number[] {
  return SAMPLING_PERIODS.flatMap(({ maxAgeMs, minAgeMs, intervalMs }) =>
    listSampleTimes(Math.max(afterMs, nowMs - maxAgeMs), nowMs - minAgeMs, intervalMs),
  );
}

export async function postReadings(
  platform: ApiClient,
  readings: Schema.ReadingBatch['readings'],
): Promise<void> {
  for (let offset = 0; offset < readings.length; offset += MAX_BATCH_SIZE) {
    const batch = readings.slice(offset, offset + MAX_BATCH_SIZE);
    await platform.requestJson('POST', '/platform/readings', { readings: batch });
  }
}
