import { sql, type SQL } from 'drizzle-orm';
import { prepareQuery } from '../../database/preparedQuery.js';
import { readingRollups, readings, ROLLUP_BUCKET_SECONDS } from '../../database/schema/readings.js';
import { points, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertToEpochMs, truncateToBucket } from '../../database/time.js';
import { createNotFoundError } from '../../http/errors.js';
import { selectBuckets } from './rollups.js';
import type { ChartRange, ReadingSeries } from './schemas.js';

type BucketRow = Record<'startMs' | 'min' | 'max' | 'sum' | 'readingCount', number>;

const POINT_ID = sql.placeholder('pointId');
const START_TIME = sql`${sql.placeholder('startTime')}::timestamptz`;
const END_TIME = sql`${sql.placeholder('endTime')}::timestamptz`;

function selectRawBuckets(startTime: SQL, endTime: SQL, bucketSeconds: number): SQL {
  return selectBuckets(
    sql`${readings} where point_id = ${POINT_ID} and ts between ${startTime} and ${endTime}`,
    bucketSeconds,
  );
}

/**
 * Two buckets are read from the raw rows: the first, because its rollup includes times before
 * `START_TIME`, and the open one, which has no rollup.
 */
function selectRollupBuckets(): SQL {
  const bucketSeconds = ROLLUP_BUCKET_SECONDS;
  const secondStart = sql`${truncateToBucket(START_TIME, bucketSeconds)} + make_interval(secs => ${bucketSeconds})`;
  const openStart = sql`(select ${truncateToBucket(points.latestTs, bucketSeconds)} from ${points} where id = ${POINT_ID})`;
  return sql`
    ${selectRawBuckets(START_TIME, sql`${secondStart} - interval '1 ms'`, bucketSeconds)}
    union all
    select point_id, bucket_start, min, max, sum, reading_count from ${readingRollups}
    where point_id = ${POINT_ID} and bucket_start between ${secondStart} and ${END_TIME}
    union all
    ${selectRawBuckets(sql`greatest(${openStart}, ${secondStart})`, END_TIME, bucketSeconds)}`;
}

function defineRange(durationSeconds: number, bucketSeconds: number) {
  const buckets =
    bucketSeconds === ROLLUP_BUCKET_SECONDS
      ? selectRollupBuckets()
      : selectRawBuckets(START_TIME, END_TIME, bucketSeconds);
  const listBuckets = prepareQuery<BucketRow>(
    `list_buckets_${bucketSeconds}`,
    sql`
      select ${convertToEpochMs(sql`bucket_start`)} as "startMs", min, max, sum,
        reading_count as "readingCount"
      from (${buckets}) as buckets
      order by bucket_start`,
  );
  return { durationSeconds, bucketSeconds, listBuckets };
}

const RANGES = {
  '1h': defineRange(3600, 10),
  '24h': defineRange(86_400, 300),
  '7d': defineRange(7 * 86_400, ROLLUP_BUCKET_SECONDS),
};

const findMonitoredPoint = prepareQuery<{ latestTimeMs: number | null }>(
  'find_monitored_point',
  sql`
    select ${convertToEpochMs(points.latestTs)} as "latestTimeMs"
    from ${points} join ${systems} on systems.id = system_id
    where points.id = ${POINT_ID} and points.archived_at is null and systems.archived_at is null`,
);

/** Returns the current time, or the latest reading's `ts` when a gateway's clock is ahead. */
async function getSeriesEndTime(transaction: TenantTransaction, pointId: string): Promise<Date> {
  const [point] = await findMonitoredPoint(transaction, { pointId });
  if (!point) throw createNotFoundError('point', pointId);
  return new Date(Math.max(Date.now(), point.latestTimeMs ?? 0));
}

export async function getReadingSeries(
  transaction: TenantTransaction,
  pointId: string,
  range: ChartRange,
): Promise<ReadingSeries> {
  const { durationSeconds, bucketSeconds, listBuckets } = RANGES[range];
  const endTime = await getSeriesEndTime(transaction, pointId);
  const startTime = new Date(endTime.getTime() - durationSeconds * 1000);
  const rows = await listBuckets(transaction, { pointId, startTime, endTime });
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
