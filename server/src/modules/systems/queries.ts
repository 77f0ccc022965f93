import { and, count, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { reports } from '../../database/schema/reports.js';
import { components, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertToEpochMs } from '../../database/time.js';
import { equalsAny } from '../../database/unnest.js';
import { groupBy } from '../../groupBy.js';
import { createPage, decodeCursor } from '../../http/cursor.js';
import { createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { selectSystemActivity } from './activity.js';
import type { PointStatus, System, SystemSummary } from './schemas.js';
import { getSystemStatus } from './status.js';

type SummaryRow = Omit<SystemSummary, 'status' | 'lastSeenAt'> & {
  worstPointStatus: PointStatus | null;
  lastSeenMs: number | null;
};

/** Lists systems in id order: those of `systemIds`, or else all that are not archived. */
export async function listSystemSummaries(
  transaction: TenantTransaction,
  systemIds?: string[],
): Promise<SystemSummary[]> {
  const now = new Date();
  const openReportCounts = transaction
    .select({ systemId: reports.systemId, reportCount: count().as('report_count') })
    .from(reports)
    .where(and(eq(reports.status, 'open'), systemIds && equalsAny(reports.systemId, systemIds)))
    .groupBy(reports.systemId);
  // Every open app polls this list, and Drizzle's row mapping would take as long as the query.
  const { rows } = await transaction.execute<SummaryRow>(sql`
    select id, name, serial_number as "serialNumber", system_type as "systemType",
      address_text as "addressText", worst_point_status as "worstPointStatus",
      ${convertToEpochMs(sql`last_seen_at`)} as "lastSeenMs",
      coalesce(stale_reading_count, 0) as "stalePointCount",
      coalesce(report_count, 0)::int as "openReportCount"
    from ${systems}
    left join ${selectSystemActivity(transaction, now, systemIds)} as activity on activity.system_id = id
    left join ${openReportCounts} as open_reports on open_reports.system_id = id
    where ${systemIds ? equalsAny(systems.id, systemIds) : isNull(systems.archivedAt)}
    order by id`);
  return rows.map(row => {
    const lastSeenAt = row.lastSeenMs === null ? null : new Date(row.lastSeenMs);
    const status = getSystemStatus({ worstPointStatus: row.worstPointStatus, lastSeenAt }, now);
    return {
      id: row.id,
      name: row.name,
      serialNumber: row.serialNumber,
      systemType: row.systemType,
      addressText: row.addressText,
      status,
      lastSeenAt: lastSeenAt?.toISOString() ?? null,
      openReportCount: row.openReportCount,
      stalePointCount: status === 'offline' ? 0 : row.stalePointCount,
    };
  });
}

async function listSystems(
  transaction: TenantTransaction,
  condition: SQL | undefined,
  limit: number,
): Promise<System[]> {
  const systemRows = await transaction
    .select()
    .from(systems)
    .where(and(isNull(systems.archivedAt), condition))
    .orderBy(systems.id)
    .limit(limit);
  const systemIds = systemRows.map(system => system.id);
  const summaries = await listSystemSummaries(transaction, systemIds);
  const summariesById = new Map(summaries.map(summary => [summary.id, summary]));
  const componentRows = await transaction
    .select({
      id: components.id,
      systemId: components.systemId,
      name: components.name,
      componentType: components.componentType,
      serialNumber: components.serialNumber,
      partNumber: components.partNumber,
    })
    .from(components)
    .where(equalsAny(components.systemId, systemIds))
    .orderBy(components.sortIndex);
  const componentsBySystemId = groupBy(componentRows, component => component.systemId);
  return systemRows.flatMap(({ id, orgId, installDate, customerName, lat, lng }) => {
    const summary = summariesById.get(id);
    if (!summary) return [];
    return {
      ...summary,
      orgId,
      installDate,
      customerName,
      lat,
      lng,
      qrCode: `sys:${id}`,
      components: componentsBySystemId.get(id) ?? [],
    };
  });
}

/** Throws a 404 for an unknown, foreign or archived system. */
export async function getSystem(transaction: TenantTransaction, systemId: string): Promise<System> {
  const [system] = await listSystems(transaction, eq(systems.id, systemId), 1);
  if (!system) throw createNotFoundError('system', systemId);
  return system;
}

/** Returns one page of the non-archived systems, in id order. */
export async function getSystemPage(
  transaction: TenantTransaction,
  cursor: string | undefined,
  pageSize: number,
) {
  const condition =
    cursor === undefined ? undefined : gt(systems.id, decodeCursor(cursor, idSchema));
  return createPage(
    await listSystems(transaction, condition, pageSize + 1),
    pageSize,
    system => system.id,
  );
}
