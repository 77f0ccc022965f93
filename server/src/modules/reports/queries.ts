import { and, count, desc, eq, inArray, isNotNull, ne, notInArray, type SQL } from 'drizzle-orm';
import { reports } from '../../database/schema/reports.js';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { groupBy } from '../../groupBy.js';
import { createCursorCondition, createPage } from '../../http/cursor.js';
import { createNotFoundError } from '../../http/errors.js';
import { listAlarmsByIds } from '../alarms/queries.js';
import { listPhotos } from '../photos/queries.js';
import { requireReportRow, selectReportRows, type ReportRow } from './access.js';
import type { Report, ReportQuery } from './schemas.js';

const PAGE_SIZE = 30;
const SYNCED_FINISHED_REPORT_COUNT = 3;
const NEWEST_FIRST = [desc(reports.createdAt), desc(reports.id)];

/** Reads the photos and alarms of `rows`, and returns a function that converts one of the rows. */
async function loadReportConverter(
  transaction: TenantTransaction,
  rows: ReportRow[],
): Promise<(row: ReportRow) => Report> {
  const photos = await listPhotos(
    transaction,
    rows.map(row => row.id),
  );
  const alarms = await listAlarmsByIds(
    transaction,
    rows.flatMap(row => row.alarmId ?? []),
  );
  const photosByReportId = groupBy(photos, photo => photo.reportId);
  const alarmsById = new Map(alarms.map(alarm => [alarm.id, alarm]));
  return row => ({
    id: row.id,
    systemId: row.systemId,
    systemName: row.systemName,
    type: row.type,
    status: row.status === 'deleted' ? 'open' : row.status,
    title: row.title,
    findings: row.findings,
    checklist: row.checklist,
    photos: photosByReportId.get(row.id) ?? [],
    measurements: row.measurements,
    alarm: row.alarmId === null ? null : (alarmsById.get(row.alarmId) ?? null),
    createdBy: row.createdBy,
    createdByUserId: row.createdByUserId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    firstEditedAt: row.firstEditedAt?.toISOString() ?? null,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    finishedAt: row.finishedAt?.toISOString() ?? null,
    submittedBy: row.submittedBy,
    submittedAt: row.submittedAt?.toISOString() ?? null,
    pdfDocumentId: row.pdfDocumentId,
  });
}

/** With `includeDeleted`, a deleted report is returned as it was, which a replayed write needs. */
export async function getReport(
  transaction: TenantTransaction,
  reportId: string,
  { includeDeleted = false } = {},
): Promise<Report> {
  const row = await requireReportRow(transaction, reportId);
  if (row.status === 'deleted' && !includeDeleted) throw createNotFoundError('report', reportId);
  const convertRow = await loadReportConverter(transaction, [row]);
  return convertRow(row);
}

async function countByStatus(transaction: TenantTransaction, condition: SQL | undefined) {
  const rows = await transaction
    .select({ status: reports.status, reportCount: count() })
    .from(reports)
    .where(condition)
    .groupBy(reports.status);
  const getCount = (status: Report['status']) =>
    rows.find(row => row.status === status)?.reportCount ?? 0;
  return { open: getCount('open'), submitted: getCount('submitted'), closed: getCount('closed') };
}

export async function getReportPage(
  transaction: TenantTransaction,
  {
    status,
    type,
    systemId,
    cursor,
    includeArchivedSystems,
  }: ReportQuery & { includeArchivedSystems: boolean },
) {
  const archivedSystemIds = transaction
    .select({ id: systems.id })
    .from(systems)
    .where(isNotNull(systems.archivedAt));
  const filter = and(
    type ? eq(reports.type, type) : undefined,
    systemId ? eq(reports.systemId, systemId) : undefined,
    includeArchivedSystems ? undefined : notInArray(reports.systemId, archivedSystemIds),
  );
  const rows = await selectReportRows(transaction)
    .where(
      and(
        filter,
        status ? eq(reports.status, status) : ne(reports.status, 'deleted'),
        cursor ? createCursorCondition(cursor, reports.createdAt, reports.id) : undefined,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, row => [row.createdAt, row.id]);
  return {
    items: items.map(await loadReportConverter(transaction, items)),
    nextCursor,
    statusCounts: await countByStatus(transaction, filter),
  };
}

/** Lists every open report of `systemIds`, and the most recently submitted ones of each system. */
export async function listSyncedReports(
  transaction: TenantTransaction,
  systemIds: string[],
): Promise<Report[]> {
  const openIds = transaction
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.status, 'open'), equalsAny(reports.systemId, systemIds)));
  const latestFinished = transaction
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.systemId, systems.id), isNotNull(reports.submittedAt)))
    .orderBy(desc(reports.submittedAt))
    .limit(SYNCED_FINISHED_REPORT_COUNT)
    .as('latest_finished');
  const finishedIds = transaction
    .select({ id: latestFinished.id })
    .from(systems)
    .crossJoinLateral(latestFinished)
    .where(equalsAny(systems.id, systemIds));
  const rows = await selectReportRows(transaction)
    .where(inArray(reports.id, openIds.unionAll(finishedIds)))
    .orderBy(...NEWEST_FIRST);
  return rows.map(await loadReportConverter(transaction, rows));
}
