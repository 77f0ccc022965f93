import type { MeasuringPoint, ReadingBucket, ReadingSeries } from '../../networking/generated/api';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { formatCount, formatMeasurement } from '../../utils/numberFormat';

/** The silence after which a point counts as stale. */
const MIN_GAP_MS = 15 * MINUTE_MS;
const MAX_CONNECTED_INTERVAL_MS = 3 * HOUR_MS;
const GAP_INTERVAL_RATIO = 3;

/** Splits the buckets where readings are missing, judged by the point's usual sampling interval. */
export function splitAtGaps({ buckets, bucketSeconds }: ReadingSeries): ReadingBucket[][] {
  const times = buckets.map(bucket => Date.parse(bucket.ts));
  const intervals = times.map((time, index) => time - (times[index - 1] ?? -Infinity));
  const sortedIntervals = intervals.slice(1).sort((first, second) => first - second);
  const medianInterval = sortedIntervals[Math.floor((sortedIntervals.length - 1) / 2)] ?? 0;
  const maxInterval = Math.min(
    Math.max(medianInterval * GAP_INTERVAL_RATIO, MIN_GAP_MS + bucketSeconds * 1000),
    MAX_CONNECTED_INTERVAL_MS,
  );
  const startIndexes = intervals.flatMap((interval, index) =>
    interval > maxInterval ? index : [],
  );
  return startIndexes.map((startIndex, index) =>
    buckets.slice(startIndex, startIndexes[index + 1]),
  );
}

/** `buckets` must not be empty. */
export function getStatistics(buckets: readonly ReadingBucket[]) {
  const readingCount = buckets.reduce((sum, bucket) => sum + bucket.readingCount, 0);
  const total = buckets.reduce((sum, bucket) => sum + bucket.average * bucket.readingCount, 0);
  const minimum = Math.min(...buckets.map(bucket => bucket.min));
  const maximum = Math.max(...buckets.map(bucket => bucket.max));
  // Rounding error must not move the average of a flat line across a limit that it touches.
  return { minimum, average: Math.min(Math.max(total / readingCount, minimum), maximum), maximum };
}

export function formatStatistics(buckets: readonly ReadingBucket[], point: MeasuringPoint) {
  if (buckets.length === 0) {
    return { minimum: '–', average: '–', maximum: '–' };
  }
  const { minimum, average, maximum } = getStatistics(buckets);
  return {
    minimum: formatMeasurement(minimum, point),
    average: formatMeasurement(average, point),
    maximum: formatMeasurement(maximum, point),
  };
}

/** The chart's spoken summary. */
export function describeSeries(
  series: ReadingSeries,
  point: MeasuringPoint,
  period: string,
): string {
  const { minimum, average, maximum } = formatStatistics(series.buckets, point);
  const summary = `Chart of ${point.name} in ${period}. Minimum ${minimum}, average ${average}, maximum ${maximum}.`;
  const gapCount = splitAtGaps(series).length - 1;
  return gapCount > 0 ? `${summary} ${formatCount(gapCount, 'gap')} without readings.` : summary;
}
