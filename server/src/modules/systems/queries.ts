import { and, count, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { reports } from '../../database/schema/reports.js';
import { components, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { createPage, decodeCursor } from '../../http/cursor.js';
import { createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { selectSystemActivity } from './activity.js';
import type { System, SystemSummary } from './schemas.js';
import { getSystemStatus } from './status.js';

/** Lists systems in id order: those of `systemIds`, or else all that are not archived. */
export async function listSystemSummaries(
  transaction: TenantTransaction,
  systemIds?: string[],
): Promise<SystemSummary[]> {
  const now = new Date();
  const activity = selectSystemActivity(transaction, now, systemIds).as('activity');
  const openReports = transaction
    .select({ systemId: reports.systemId, reportCount: count().as('report_count') })
    .from(reports)
    .where(and(eq(reports.status, 'open'), systemIds && equalsAny(reports.systemId, systemIds)))
    .groupBy(reports.systemId)
    .as('open_reports');
  const rows = await transaction
    .select({
      id: systems.id,
      name: systems.name,
      serialNumber: systems.serialNumber,
      systemType: systems.systemType,
      addressText: systems.addressText,
      lastSeenAt: activity.lastSeenAt,
      worstPointStatus: activity.worstPointStatus,
      staleReadingCount: activity.staleReadingCount,
      openReportCount: openReports.reportCount,
    })
    .from(systems)
    .leftJoin(activity, eq(activity.systemId, systems.id))
    .leftJoin(openReports, eq(openReports.systemId, systems.id))
    .where(systemIds ? equalsAny(systems.id, systemIds) : isNull(systems.archivedAt))
    .orderBy(systems.id);
  return rows.map(row => {
    const status = getSystemStatus(row, now);
    return {
      id: row.id,
      name: row.name,
      serialNumber: row.serialNumber,
      systemType: row.systemType,
      addressText: row.addressText,
      status,
      lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
      openReportCount: row.openReportCount ?? 0,
      stalePointCount: status === 'offline' ? 0 : row.staleReadingCount,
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
      components: componentRows.filter(component => component.systemId === id),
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
