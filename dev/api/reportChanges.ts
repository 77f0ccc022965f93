import type { Schemas } from '../demo/apiTypes';
import { formatTimestamp } from '../demo/time';
import { createHttpError } from './http';
import type { Tenant } from './tenant';

type Report = Schemas['Report'];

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

export function incrementVersion(report: Report): Report {
  report.version += 1;
  report.updatedAt = formatTimestamp();
  return report;
}

export function recordTechnicianEdit(report: Report): Report {
  report.firstEditedAt ??= formatTimestamp();
  return incrementVersion(report);
}
