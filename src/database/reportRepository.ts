import { and, count, desc, eq, gt, inArray, isNull, lt, notInArray, sql } from 'drizzle-orm';
import type { ReportFilter } from '../networking/api';
import type { Report, StatusCounts } from '../networking/generated/api';
import type { Transaction } from './database';
import { outbox, reports } from './schema';
import { selectRows } from './statements';

type ReportRow = typeof reports.$inferSelect;

/** Timestamps are in UTC, so their text order is their time order. */
function convertRow({ data, firstEditedAt }: ReportRow): Report {
  const [earliestEditTime = null] = [firstEditedAt, data.firstEditedAt]
    .filter(time => time !== null)
    .sort();
  return { ...data, firstEditedAt: earliestEditTime };
}

/** Also excludes the reports whose deletion is pending in the outbox. */
function matchFilter(transaction: Transaction, { status, type, systemId }: ReportFilter) {
  const pendingDeletions = transaction
    .select({ id: outbox.subjectId })
    .from(outbox)
    .where(and(sql`${outbox.operation} ->> 'type' = 'deleteReport'`, isNull(outbox.failureCode)));
  return and(
    status && eq(reports.status, status),
    type && eq(reports.type, type),
    systemId === undefined ? undefined : eq(reports.systemId, systemId),
    notInArray(reports.id, pendingDeletions),
  );
}

export async function readReport(
  transaction: Transaction,
  reportId: string,
): Promise<Report | null> {
  const row = await transaction.select().from(reports).where(eq(reports.id, reportId)).get();
  return row ? convertRow(row) : null;
}

export async function listReports(
  transaction: Transaction,
  filter: ReportFilter,
  rowLimit: number,
): Promise<Report[]> {
  const rows = await transaction
    .select()
    .from(reports)
    .where(matchFilter(transaction, filter))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(rowLimit);
  return rows.map(convertRow);
}

export async function countReports(
  transaction: Transaction,
  filter: ReportFilter,
): Promise<StatusCounts> {
  const rows = await transaction
    .select({ status: reports.status, reportCount: count() })
    .from(reports)
    .where(matchFilter(transaction, filter))
    .groupBy(reports.status);
  const counts = { open: 0, submitted: 0, closed: 0 };
  for (const { status, reportCount } of rows) counts[status] = reportCount;
  return counts;
}

/** Ids of the matching reports that are not closed. The bounds on `createdAt` are exclusive. */
export async function listUnclosedReportIds(
  transaction: Transaction,
  filter: ReportFilter & { createdAfter?: string; createdBefore?: string },
): Promise<string[]> {
  const { createdAfter, createdBefore } = filter;
  const rows = await transaction
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        matchFilter(transaction, filter),
        inArray(reports.status, ['open', 'submitted']),
        createdAfter ? gt(reports.createdAt, Date.parse(createdAfter)) : undefined,
        createdBefore ? lt(reports.createdAt, Date.parse(createdBefore)) : undefined,
      ),
    );
  return rows.map(row => row.id);
}

export async function listReportIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.select({ id: reports.id }).from(reports);
  return rows.map(row => row.id);
}

export async function writeReports(transaction: Transaction, items: Report[]): Promise<void> {
  const rows = items.map(data => {
    const { id, systemId, status, type } = data;
    return { id, systemId, status, type, createdAt: Date.parse(data.createdAt), data };
  });
  await transaction
    .insert(reports)
    .select(selectRows(reports, rows))
    .onConflictDoUpdate({
      target: reports.id,
      set: {
        status: sql`excluded.status`,
        type: sql`excluded.type`,
        createdAt: sql`excluded.created_at`,
        data: sql`excluded.data`,
      },
    });
}

export async function recordFirstEdit(
  transaction: Transaction,
  reportId: string,
  editedAt: string,
): Promise<void> {
  await transaction
    .update(reports)
    .set({ firstEditedAt: editedAt })
    .where(and(eq(reports.id, reportId), isNull(reports.firstEditedAt)));
}

export async function deleteReport(transaction: Transaction, reportId: string): Promise<void> {
  await transaction.delete(reports).where(eq(reports.id, reportId));
}
