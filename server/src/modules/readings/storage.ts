import { and, eq, lt, sql } from 'drizzle-orm';
import { readingRollups, readings, ROLLUP_BUCKET_SECONDS } from '../../database/schema/readings.js';
import { points, systems } from '../../database/schema/systems.js';
import type { Tenant, TenantTransaction } from '../../database/tenant.js';
import { truncateToBucket } from '../../database/time.js';
import { unnestRows } from '../../database/unnest.js';
import { lockSystems } from '../systems/access.js';
import type { BatchReading } from './batch.js';

/** Inserts the readings that are not stored yet, adds them to the rollups and returns their count. */
export async function insertReadings(
  transaction: TenantTransaction,
  batchReadings: BatchReading[],
): Promise<number> {
  const { orgId } = transaction;
  const rows = batchReadings.map(({ pointId, ts, value }) => ({ orgId, pointId, ts, value }));
  const result = await transaction.execute<{ count: number }>(sql`
    with inserted as (
      insert into ${readings} (org_id, point_id, ts, value) ${unnestRows(readings, rows)}
      on conflict do nothing
      returning *
    ), aggregated as (
      insert into ${readingRollups} as stored (org_id, point_id, bucket_start, min, max, sum, reading_count)
      select org_id, point_id, ${truncateToBucket(sql`ts`, ROLLUP_BUCKET_SECONDS)} as bucket_start,
        min(value), max(value), sum(value), count(*)
      from inserted
      group by org_id, point_id, bucket_start
      on conflict (org_id, point_id, bucket_start) do update set
        min = least(stored.min, excluded.min),
        max = greatest(stored.max, excluded.max),
        sum = stored.sum + excluded.sum,
        reading_count = stored.reading_count + excluded.reading_count
    )
    select count(*)::int from inserted
  `);
  return result.rows[0]?.count ?? 0;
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
  const bucketStart = truncateToBucket(cutoff, ROLLUP_BUCKET_SECONDS);
  const allPoints = await tenant.runTransaction(transaction =>
    transaction.select({ id: points.id, systemId: points.systemId }).from(points),
  );
  for (const { id, systemId } of allPoints) {
    if (signal.aborted) return;
    await tenant.runTransaction(async transaction => {
      await lockSystems(transaction, eq(systems.id, systemId));
      await transaction
        .delete(readings)
        .where(and(eq(readings.pointId, id), lt(readings.ts, bucketStart)));
      await transaction
        .delete(readingRollups)
        .where(and(eq(readingRollups.pointId, id), lt(readingRollups.bucketStart, bucketStart)));
    });
  }
}
