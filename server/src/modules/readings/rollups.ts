import { sql, type SQL } from 'drizzle-orm';
import { readingRollups, readings, ROLLUP_BUCKET_SECONDS } from '../../database/schema/readings.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertFromEpochMs, truncateToBucket } from '../../database/time.js';
import { createArrayParameter } from '../../database/unnest.js';
import type { PointUpdate } from '../systems/pointStates.js';

/** Returns the start of the rollup bucket that contains `timeMs`. */
export function getRollupStartMs(timeMs: number): number {
  return timeMs - (timeMs % (ROLLUP_BUCKET_SECONDS * 1000));
}

/** Aggregates the readings of `source`, which is a FROM item with an optional WHERE clause. */
export function selectBuckets(source: SQL, bucketSeconds = ROLLUP_BUCKET_SECONDS): SQL {
  return sql`
    select point_id, ${truncateToBucket(sql`ts`, bucketSeconds)} as bucket_start,
      min(value), max(value), sum(value), count(*)::int as reading_count
    from ${source}
    group by point_id, bucket_start`;
}

/** Builds the statement that adds `buckets`, in the form of `selectBuckets`, to the rollups. */
export function buildRollupUpsert(orgId: string, buckets: SQL): SQL {
  return sql`
    insert into ${readingRollups} as stored (org_id, point_id, bucket_start, min, max, sum, reading_count)
    select ${orgId}, * from (${buckets}) as buckets
    on conflict (org_id, point_id, bucket_start) do update set
      min = least(stored.min, excluded.min),
      max = greatest(stored.max, excluded.max),
      sum = stored.sum + excluded.sum,
      reading_count = stored.reading_count + excluded.reading_count`;
}

/** Writes the rollups of the buckets that `updates` complete. Their readings must be stored. */
export async function saveCompletedBuckets(
  transaction: TenantTransaction,
  updates: PointUpdate[],
): Promise<void> {
  const ranges = updates
    .map(({ point, reading }) => ({
      pointId: point.id,
      startMs: getRollupStartMs(point.latestReading?.ts.getTime() ?? 0),
      endMs: getRollupStartMs(reading.ts.getTime()),
    }))
    .filter(range => range.startMs < range.endMs);
  if (ranges.length === 0) return;
  const rangeReadings = sql`${readings} where point_id = ranges.point_id
    and ts >= ${convertFromEpochMs(sql`start_ms`)} and ts < ${convertFromEpochMs(sql`end_ms`)}`;
  const buckets = sql`
    select range_buckets.*
    from unnest(
      ${createArrayParameter('text', ranges, range => range.pointId)},
      ${createArrayParameter('bigint', ranges, range => range.startMs)},
      ${createArrayParameter('bigint', ranges, range => range.endMs)}
    ) as ranges (point_id, start_ms, end_ms)
    cross join lateral (${selectBuckets(rangeReadings)}) as range_buckets`;
  await transaction.execute(buildRollupUpsert(transaction.orgId, buckets));
}
