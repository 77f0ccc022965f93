import type { TenantTransaction } from '../../database/tenant.js';
import { ApiError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import { countPhotos } from '../photos/queries.js';
import { assertReportStatus, lockOpenReport, lockReport, type ReportRow } from './access.js';
import { isUnchanged, saveReportChanges } from './changes.js';
import type { ReportPatch } from './schemas.js';

function patchFindings(report: ReportRow, patch: ReportPatch): string {
  const findings = patch.findings ?? report.findings;
  const previousFindings = patch.previousFindings ?? report.findings;
  if (report.findings !== findings && report.findings !== previousFindings) {
    throw new ApiError(
      409,
      'findings_conflict',
      `the stored findings of report "${report.id}" equal neither findings nor previousFindings`,
    );
  }
  return findings;
}

function patchChecklist(report: ReportRow, { checklist }: ReportPatch): ReportRow['checklist'] {
  const itemsByLabel = new Map(report.checklist.map(item => [item.label, item]));
  for (const item of checklist ?? []) {
    if (!itemsByLabel.has(item.label)) {
      throw new ApiError(
        422,
        'checklist_item_not_found',
        `report "${report.id}" has no checklist item with label "${item.label}"`,
      );
    }
    itemsByLabel.set(item.label, item);
  }
  return [...itemsByLabel.values()];
}

/** `user` is null for the platform. */
export async function patchReport(
  transaction: TenantTransaction,
  reportId: string,
  patch: ReportPatch,
  user: SessionUser | null,
): Promise<void> {
  const report = await lockOpenReport(transaction, reportId);
  const changes = {
    findings: patchFindings(report, patch),
    checklist: patchChecklist(report, patch),
  };
  if (!isUnchanged(report, changes))
    await saveReportChanges(transaction, report, { changes, user });
}

export async function hasFindingsOrPhoto(
  transaction: TenantTransaction,
  report: ReportRow,
): Promise<boolean> {
  return report.findings.trim() !== '' || (await countPhotos(transaction, report.id)) > 0;
}

export async function deleteReport(
  transaction: TenantTransaction,
  reportId: string,
  user: SessionUser,
): Promise<void> {
  const report = await lockReport(transaction, reportId);
  if (report.createdByUserId !== user.id) {
    throw new ApiError(
      403,
      'not_report_creator',
      `report "${reportId}" was not started by user "${user.id}"`,
    );
  }
  if (report.status === 'deleted') return;
  assertReportStatus(report, 'open');
  const hasContent =
    report.checklist.some(item => item.done) ||
    report.measurements.length > 0 ||
    (await hasFindingsOrPhoto(transaction, report));
  if (hasContent) {
    throw new ApiError(
      409,
      'report_not_empty',
      `report "${reportId}" has findings, photos, measurements or done checklist items`,
    );
  }
  await saveReportChanges(transaction, report, { changes: { status: 'deleted' }, user });
}
