import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { reports } from '../../database/schema/reports.js';
import type { TenantTransaction } from '../../database/tenant.js';
import type { SessionUser } from '../../http/router.js';
import { appendEvents } from '../events/append.js';
import type { ReportRow } from './access.js';

type ReportChanges = Partial<typeof reports.$inferSelect>;
type ReportEventType = keyof typeof EVENT_DESCRIPTIONS;

interface ReportUpdate {
  changes?: ReportChanges;
  /** Null for the platform. */
  user: SessionUser | null;
  eventType?: ReportEventType;
}

const EVENT_DESCRIPTIONS = {
  report_created: ({ type }: ReportRow) => `new ${type} report`,
  report_changed: ({ type, status }: ReportRow) =>
    `${type} report ${status === 'deleted' ? 'discarded' : 'updated'}`,
  report_submitted: ({ type }: ReportRow) => `${type} report submitted`,
  report_closed: ({ type }: ReportRow) => `${type} report closed`,
};

export function appendReportEvent(
  transaction: TenantTransaction,
  report: ReportRow,
  type: ReportEventType,
  user: SessionUser | null,
): Promise<void> {
  return appendEvents(transaction, [
    {
      type,
      systemId: report.systemId,
      reportId: report.id,
      title: `${report.systemName}: ${EVENT_DESCRIPTIONS[type](report)}`,
      body: report.title,
      causedByUserId: user?.id,
      isNotificationSuppressed: report.systemArchivedAt !== null,
    },
  ]);
}

export function isUnchanged(report: ReportRow, changes: ReportChanges): boolean {
  return isDeepStrictEqual({ ...report, ...changes }, { ...report });
}

/** Updates a locked report and its `updatedAt`, and appends the event. */
export async function saveReportChanges(
  transaction: TenantTransaction,
  report: ReportRow,
  { changes, user, eventType = 'report_changed' }: ReportUpdate,
): Promise<void> {
  const now = new Date();
  const isTechnicianEdit = user !== null && eventType === 'report_changed';
  await transaction
    .update(reports)
    .set({
      ...changes,
      updatedAt: now,
      firstEditedAt: report.firstEditedAt ?? (isTechnicianEdit ? now : null),
    })
    .where(eq(reports.id, report.id));
  await appendReportEvent(transaction, { ...report, ...changes }, eventType, user);
}
