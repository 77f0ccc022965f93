import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { readingRollups, readings, ROLLUP_BUCKET_SECONDS } from '../../database/schema/readings.js';
import { points } from '../../database/schema/systems.js';
import type { Tenant, TenantTransaction } from '../../database/tenant.js';
import { convertFromEpochMs, truncateToBucket } from '../../database/time.js';
import { createArrayParameter } from '../../database/unnest.js';
import { lockPoints } from '../systems/pointStates.js';
import type { BatchReading } from './batch.js';
import { buildRollupUpsert, getRollupStartMs, selectBuckets } from './rollups.js';

function buildInsert(orgId: string, batchReadings: BatchReading[]): SQL {
  return sql`
    insert into ${readings} (org_id, point_id, ts, value)
    select ${orgId}, point_id, ${convertFromEpochMs(sql`time_ms`)}, value
    from unnest(
      ${createArrayParameter('text', batchReadings, reading => reading.pointId)},
      ${createArrayParameter('bigint', batchReadings, reading => reading.ts.getTime())},
      ${createArrayParameter('float8', batchReadings, reading => reading.value)}
    ) as batch (point_id, time_ms, value)`;
}

/**
 * Inserts readings that are newer than the latest of their locked point. They cannot be duplicates,
 * and ON CONFLICT would double the time of the insert.
 */
export async function insertNewReadings(
  transaction: TenantTransaction,
  newReadings: BatchReading[],
): Promise<void> {
  if (newReadings.length === 0) return;
  await transaction.execute(buildInsert(transaction.orgId, newReadings));
}

/**
 * Inserts those of `lateReadings` that are not stored yet, adds them to the rollups of completed
 * buckets, and returns their count. It must run before the points' latest readings are updated.
 */
export async function insertLateReadings(
  transaction: TenantTransaction,
  lateReadings: BatchReading[],
): Promise<number> {
  if (lateReadings.length === 0) return 0;
  const { orgId } = transaction;
  const openBucketStart = truncateToBucket(points.latestTs, ROLLUP_BUCKET_SECONDS);
  const completedBuckets = sql`
    select * from (${selectBuckets(sql`inserted`)}) as inserted_buckets
    where bucket_start < (select ${openBucketStart} from ${points} where id = point_id)`;
  const { rows } = await transaction.execute<{ count: number }>(sql`
    with inserted as (${buildInsert(orgId, lateReadings)} on conflict do nothing returning *),
      aggregated as (${buildRollupUpsert(orgId, completedBuckets)})
    select count(*)::int from inserted`);
  return rows[0]?.count ?? 0;
}

/**
 * Deletes whole rollup buckets before `cutoff`, so that the rollups still equal the raw readings.
 * One transaction for each point limits how long ingest waits for a lock.
 */
export async function deleteReadingsBefore(
  tenant: Tenant,
  cutoff: Date,
  signal: AbortSignal,
): Promise<void> {
  const bucketStart = new Date(getRollupStartMs(cutoff.getTime()));
  const allPoints = await tenant.runTransaction(transaction =>
    transaction.select({ id: points.id }).from(points),
  );
  for (const { id } of allPoints) {
    if (signal.aborted) return;
    await tenant.runTransaction(async transaction => {
      await lockPoints(transaction, eq(points.id, id));
      await transaction
        .delete(readings)
        .where(and(eq(readings.pointId, id), lt(readings.ts, bucketStart)));
      await transaction
        .delete(readingRollups)
        .where(and(eq(readingRollups.pointId, id), lt(readingRollups.bucketStart, bucketStart)));
    });
  }
}
