import type { Context } from 'hono';
import type { TenantTransaction } from '../../database/tenant.js';
import { runIdempotentWrite } from '../../http/idempotency.js';
import type { RouterEnvironment } from '../../http/router.js';
import { getReport } from './queries.js';
import type { Report } from './schemas.js';

/** Runs a technician's `applyWrite` at most once for its `Idempotency-Key`, and returns the report. */
export function runReportWrite(
  context: Context<RouterEnvironment>,
  reportId: string,
  applyWrite: (transaction: TenantTransaction) => Promise<void>,
): Promise<Report> {
  return runIdempotentWrite(context, {
    resourceId: reportId,
    applyWrite,
    readResult: (transaction, resourceId) =>
      getReport(transaction, resourceId, { includeDeleted: true }),
  });
}
