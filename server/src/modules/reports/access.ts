import { eq, getTableColumns } from 'drizzle-orm';
import { reports } from '../../database/schema/reports.js';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';

export type ReportRow = Awaited<ReturnType<typeof selectReportRows>>[number];

/** Includes archived systems, so that work which was queued before the archiving still arrives. */
export function selectReportRows(transaction: TenantTransaction) {
  return transaction
    .select({
      ...getTableColumns(reports),
      systemName: systems.name,
      systemArchivedAt: systems.archivedAt,
    })
    .from(reports)
    .innerJoin(systems, eq(systems.id, reports.systemId));
}

/** Throws a 404 for an unknown or foreign report. The result may have the status `deleted`. */
export async function requireReportRow(
  transaction: TenantTransaction,
  reportId: string,
): Promise<ReportRow> {
  const [report] = await selectReportRows(transaction).where(eq(reports.id, reportId));
  if (!report) throw createNotFoundError('report', reportId);
  return report;
}

/** Like `requireReportRow`. Every write to a report or its photos holds this lock. */
export async function lockReport(
  transaction: TenantTransaction,
  reportId: string,
): Promise<ReportRow> {
  const [report] = await selectReportRows(transaction)
    .where(eq(reports.id, reportId))
    .for('no key update', { of: reports });
  if (!report) throw createNotFoundError('report', reportId);
  return report;
}

/** Throws a 409 `report_not_open` or `report_not_submitted`, or a 404 for a deleted report. */
export function assertReportStatus(
  { id, status }: Pick<ReportRow, 'id' | 'status'>,
  expectedStatus: 'open' | 'submitted',
): void {
  if (status === 'deleted') throw createNotFoundError('report', id);
  if (status !== expectedStatus) {
    throw new ApiError(
      409,
      `report_not_${expectedStatus}`,
      `report "${id}" has status "${status}", expected "${expectedStatus}"`,
    );
  }
}

export async function lockOpenReport(
  transaction: TenantTransaction,
  reportId: string,
): Promise<ReportRow> {
  const report = await lockReport(transaction, reportId);
  assertReportStatus(report, 'open');
  return report;
}
