import type * as Schema from '../../src/networking/generated/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { computeValue } from '../demo/curves';
import { DEMO_POINTS } from '../demo/systems';
import { formatTimestamp, listSampleTimes } from '../demo/time';

const CHART_RANGES = {
  '1h': { durationMs: HOUR_MS, bucketMs: MINUTE_MS / 2 },
  '24h': { durationMs: DAY_MS, bucketMs: 5 * MINUTE_MS },
  '7d': { durationMs: 7 * DAY_MS, bucketMs: 30 * MINUTE_MS },
};
const SAMPLES_PER_BUCKET = 3;

/** The point's demo curve, ending with its stored latest reading. */
export function computeReadingSeries(
  point: Schema.MeasuringPoint,
  range: Schema.ChartRange,
  seedTimeMs: number,
): Schema.ReadingSeries {
  const { durationMs, bucketMs } = CHART_RANGES[range];
  const endMs = Date.now();
  const startMs = endMs - durationMs;
  const series = {
    startTime: formatTimestamp(startMs),
    endTime: formatTimestamp(endMs),
    bucketSeconds: bucketMs / 1000,
  };
  const { latestReading } = point;
  const demoPoint = DEMO_POINTS.find(({ id }) => id === point.id);
  if (!latestReading || !demoPoint) return { ...series, buckets: [] };

  const bucketTimes = listSampleTimes(startMs, Date.parse(latestReading.ts), bucketMs);
  const buckets = bucketTimes.map(bucketStartMs => {
    const values =
      bucketStartMs === bucketTimes.at(-1)
        ? [latestReading.value]
        : listSampleTimes(
            bucketStartMs,
            bucketStartMs + bucketMs,
            bucketMs / SAMPLES_PER_BUCKET,
          ).map(timeMs => computeValue(demoPoint, timeMs, seedTimeMs));
    return {
      ts: formatTimestamp(bucketStartMs),
      min: Math.min(...values),
      max: Math.max(...values),
      average: values.reduce((sum, value) => sum + value) / values.length,
      readingCount: values.length,
    };
  });
  return { ...series, buckets };
}
