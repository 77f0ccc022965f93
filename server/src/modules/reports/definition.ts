import { reports } from '../../database/schema/reports.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import { listAlarmsByIds } from '../alarms/queries.js';
import { requireSystem, requireSystemIncludingArchived } from '../systems/access.js';
import { assertReportStatus, lockReport } from './access.js';
import { appendReportEvent, isUnchanged, saveReportChanges } from './changes.js';
import type { NewReport, PlatformReportInput, Report } from './schemas.js';

type ReportValues = Omit<typeof reports.$inferInsert, 'orgId'>;

function assertSameSystem(
  entityName: 'report' | 'alarm',
  entity: { id: string; systemId: string },
  systemId: string,
): void {
  if (entity.systemId !== systemId) {
    throw new ApiError(
      409,
      `${entityName}_id_conflict`,
      `${entityName} "${entity.id}" belongs to system "${entity.systemId}", not "${systemId}"`,
    );
  }
}

function buildChecklist(
  items: { label: string }[],
  previousItems: Report['checklist'] = [],
): Report['checklist'] {
  const doneLabels = new Set(previousItems.filter(item => item.done).map(item => item.label));
  return items.map(({ label }) => ({ label, done: doneLabels.has(label) }));
}

/** Inserts the report unless its id exists, and returns the locked row. */
async function ensureReport(
  transaction: TenantTransaction,
  values: ReportValues,
  user: SessionUser | null,
) {
  const { rowCount } = await transaction
    .insert(reports)
    .values({ ...values, orgId: transaction.orgId })
    .onConflictDoNothing();
  const report = await lockReport(transaction, values.id);
  assertSameSystem('report', report, values.systemId);
  if (rowCount === 1) await appendReportEvent(transaction, report, 'report_created', user);
  return report;
}

/** Accepts an archived system, because the report may have been started offline before that. */
export async function startReport(
  transaction: TenantTransaction,
  input: NewReport,
  user: SessionUser,
): Promise<void> {
  const { systemId, alarmId, createdAt } = input;
  await requireSystemIncludingArchived(transaction, systemId);
  if (alarmId) {
    const [alarm] = await listAlarmsByIds(transaction, [alarmId]);
    if (!alarm) throw createNotFoundError('alarm', alarmId);
    assertSameSystem('alarm', alarm, systemId);
  }
  const values = {
    ...input,
    checklist: buildChecklist(input.checklist),
    createdBy: user.displayName,
    createdByUserId: user.id,
    // A future `createdAt` comes from a wrong phone clock, and would keep the report first in lists.
    createdAt: createdAt && Date.parse(createdAt) < Date.now() ? new Date(createdAt) : undefined,
  };
  await ensureReport(transaction, values, user);
}

/** Creates a report, or redefines an open one. An identical definition succeeds in any status. */
export async function putReport(
  transaction: TenantTransaction,
  id: string,
  { createdAt, ...input }: PlatformReportInput,
): Promise<void> {
  await requireSystem(transaction, input.systemId);
  const definition = { ...input, id, ...(createdAt && { createdAt: new Date(createdAt) }) };
  const report = await ensureReport(
    transaction,
    { ...definition, checklist: buildChecklist(input.checklist) },
    null,
  );
  if (report.status === 'deleted') {
    throw new ApiError(
      409,
      'report_id_conflict',
      `report "${id}" was deleted; its id cannot be reused`,
    );
  }
  const changes = { ...definition, checklist: buildChecklist(input.checklist, report.checklist) };
  if (isUnchanged(report, changes)) return;
  assertReportStatus(report, 'open');
  await saveReportChanges(transaction, report, { changes, user: null });
}
