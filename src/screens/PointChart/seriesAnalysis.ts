import type { MeasuringPoint, ReadingBucket, ReadingSeries } from '../../networking/generated/api';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { formatCount, formatMeasurement } from '../../utils/numberFormat';

/** The silence after which a point counts as stale. */
const MIN_GAP_MS = 15 * MINUTE_MS;
const MAX_CONNECTED_INTERVAL_MS = 3 * HOUR_MS;
const GAP_INTERVAL_RATIO = 3;

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Splits the buckets where readings are missing, judged by the point's usual sampling interval. */
export function splitAtGaps({ buckets, bucketSeconds }: ReadingSeries): ReadingBucket[][] {
  const times = buckets.map(bucket => Date.parse(bucket.ts));
  const intervals = times.map((time, index) => time - (times[index - 1] ?? -Infinity));
  const maxInterval = Math.min(
    Math.max(getMedian(intervals.slice(1)) * GAP_INTERVAL_RATIO, MIN_GAP_MS + bucketSeconds * 1000),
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
  // The cap keeps a period of faster sampling, as during an alarm, from dominating the average.
  const maxWeight = getMedian(buckets.map(bucket => bucket.readingCount));
  const getWeight = (bucket: ReadingBucket) => Math.min(bucket.readingCount, maxWeight);
  const totalWeight = buckets.reduce((sum, bucket) => sum + getWeight(bucket), 0);
  const total = buckets.reduce((sum, bucket) => sum + bucket.average * getWeight(bucket), 0);
  const minimum = Math.min(...buckets.map(bucket => bucket.min));
  const maximum = Math.max(...buckets.map(bucket => bucket.max));
  // Rounding error must not move the average of a flat line across a limit that it touches.
  return { minimum, average: Math.min(Math.max(total / totalWeight, minimum), maximum), maximum };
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
