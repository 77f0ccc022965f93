import { and, isNotNull, isNull, lt, max, sql } from 'drizzle-orm';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { PointStatus, SystemStatus } from './schemas.js';
import { getStaleThreshold, getSystemStatus } from './status.js';

/** Aggregates the latest readings by system, for all systems when `systemIds` is omitted. */
export function selectSystemActivity(
  transaction: TenantTransaction,
  now: Date,
  systemIds?: string[],
) {
  const isStale = lt(points.latestTs, getStaleThreshold(now));
  return transaction
    .select({
      systemId: points.systemId,
      lastSeenAt: max(points.latestTs).as('last_seen_at'),
      worstPointStatus: sql<PointStatus | null>`max(${points.latestStatus})`.as(
        'worst_point_status',
      ),
      staleReadingCount: sql<number>`count(*) filter (where ${isStale})::int`.as(
        'stale_reading_count',
      ),
    })
    .from(points)
    .where(
      and(
        isNotNull(points.latestTs),
        isNull(points.archivedAt),
        systemIds && equalsAny(points.systemId, systemIds),
      ),
    )
    .groupBy(points.systemId);
}

/** Reads the statuses of `systemIds`, and returns a function that looks one up. */
export async function loadSystemStatuses(
  transaction: TenantTransaction,
  systemIds: string[],
  now: Date,
): Promise<(systemId: string) => SystemStatus> {
  const rows = systemIds.length > 0 ? await selectSystemActivity(transaction, now, systemIds) : [];
  const statuses = new Map(rows.map(row => [row.systemId, getSystemStatus(row, now)]));
  return systemId => statuses.get(systemId) ?? 'offline';
}
