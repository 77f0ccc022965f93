import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import {
  latestReadings,
  readingRollups,
  readings,
  ROLLUP_BUCKET_SECONDS,
} from '../../database/schema/readings.js';
import { points, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertToEpochMs, truncateToBucket } from '../../database/time.js';
import { createNotFoundError } from '../../http/errors.js';
import type { ChartRange, ReadingSeries } from './schemas.js';

const RANGES: Record<ChartRange, { durationSeconds: number; bucketSeconds: number }> = {
  '1h': { durationSeconds: 3600, bucketSeconds: 10 },
  '24h': { durationSeconds: 86_400, bucketSeconds: 300 },
  '7d': { durationSeconds: 7 * 86_400, bucketSeconds: ROLLUP_BUCKET_SECONDS },
};

type BucketRow = Record<'startMs' | 'min' | 'max' | 'sum' | 'readingCount', number>;

/** Returns the current time, or the latest reading's `ts` when a gateway's clock is ahead. */
async function getSeriesEndTime(transaction: TenantTransaction, pointId: string): Promise<Date> {
  const [point] = await transaction
    .select({ latestTs: latestReadings.ts })
    .from(points)
    .innerJoin(systems, eq(systems.id, points.systemId))
    .leftJoin(latestReadings, eq(latestReadings.pointId, points.id))
    .where(and(eq(points.id, pointId), isNull(points.archivedAt), isNull(systems.archivedAt)));
  if (!point) throw createNotFoundError('point', pointId);
  return new Date(Math.max(Date.now(), point.latestTs?.getTime() ?? 0));
}

function selectRawBuckets(
  pointId: string,
  startTime: Date,
  endTime: Date,
  bucketSeconds: number,
): SQL {
  return sql`
    select ${truncateToBucket(readings.ts, bucketSeconds)} as bucket_start,
      min(value), max(value), sum(value), count(*)::int as reading_count
    from ${readings}
    where point_id = ${pointId} and ts between ${startTime} and ${endTime}
    group by bucket_start`;
}

/** The first bucket is read from the raw rows, because its rollup includes times before `startTime`. */
function selectRollupBuckets(pointId: string, startTime: Date, endTime: Date): SQL {
  const bucketMs = ROLLUP_BUCKET_SECONDS * 1000;
  const firstBucketEnd = new Date(Math.ceil(startTime.getTime() / bucketMs) * bucketMs - 1);
  return sql`
    ${selectRawBuckets(pointId, startTime, firstBucketEnd, ROLLUP_BUCKET_SECONDS)}
    union all
    select bucket_start, min, max, sum, reading_count
    from ${readingRollups}
    where point_id = ${pointId} and bucket_start between ${startTime} and ${endTime}`;
}

export async function getReadingSeries(
  transaction: TenantTransaction,
  pointId: string,
  range: ChartRange,
): Promise<ReadingSeries> {
  const { durationSeconds, bucketSeconds } = RANGES[range];
  const endTime = await getSeriesEndTime(transaction, pointId);
  const startTime = new Date(endTime.getTime() - durationSeconds * 1000);
  const bucketQuery =
    bucketSeconds === ROLLUP_BUCKET_SECONDS
      ? selectRollupBuckets(pointId, startTime, endTime)
      : selectRawBuckets(pointId, startTime, endTime, bucketSeconds);
  const { rows } = await transaction.execute<BucketRow>(sql`
    select ${convertToEpochMs(sql`bucket_start`)} as "startMs", min, max, sum,
      reading_count as "readingCount"
    from (${bucketQuery}) as buckets
    order by bucket_start`);
  return {
    startTime: startTime.toISOString(),
    endTime: endTime.toISOString(),
    bucketSeconds,
    buckets: rows.map(({ startMs, min, max, sum, readingCount }) => ({
      ts: new Date(Math.max(startMs, startTime.getTime())).toISOString(),
      min,
      max,
      // Rounding errors in `sum` can put the quotient outside the range of the values.
      average: Math.min(max, Math.max(min, sum / readingCount)),
      readingCount,
    })),
  };
}
