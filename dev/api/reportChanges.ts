import type * as Schema from '../../src/networking/generated/api';
import { formatTimestamp } from '../demo/time';
import { createHttpError } from './http';
import type { Tenant } from './tenant';

type Report = Schema.Report;

export function getReportWithStatus(
  tenant: Tenant,
  id: string,
  expectedStatus: Report['status'],
): Report {
  const report = tenant.getReport(id);
  if (report.status === expectedStatus) return report;
  throw createHttpError(
    409,
    `report_not_${expectedStatus}`,
    `report "${id}" has status "${report.status}", expected "${expectedStatus}"`,
  );
}

export function markUpdated(report: Report): Report {
  report.updatedAt = formatTimestamp();
  return report;
}

export function recordTechnicianEdit(report: Report): Report {
  report.firstEditedAt ??= formatTimestamp();
  return markUpdated(report);
}
