import { randomUUID } from 'node:crypto';
import type { TenantTransaction } from '../../database/tenant.js';
import type { StoredFile } from '../../storage/staging.js';
import { appendDocumentEvent, upsertDocument } from '../documents/service.js';
import { fillMissingSensorValues } from '../measurements/sensorValues.js';
import { assertReportStatus, lockReport } from './access.js';
import { saveReportChanges } from './changes.js';
import { getReport } from './queries.js';
import type { Report } from './schemas.js';

/** Reads a submitted report, with the sensor values that arrived only after its submission. */
export async function getReportForClosing(
  transaction: TenantTransaction,
  reportId: string,
): Promise<Report> {
  const report = await getReport(transaction, reportId);
  assertReportStatus(report, 'submitted');
  const { arrivedAt, finishedAt } = report;
  if (arrivedAt === null || finishedAt === null) {
    throw new Error(`submitted report "${reportId}" has no arrivedAt or finishedAt`);
  }
  const visitTimes = { arrivedAt: new Date(arrivedAt), finishedAt: new Date(finishedAt) };
  return {
    ...report,
    measurements: await fillMissingSensorValues(transaction, report.measurements, visitTimes),
  };
}

/** Stores the `measurements` from `getReportForClosing`, so that they equal those in the PDF. */
export async function closeReport(
  transaction: TenantTransaction,
  { id, measurements }: Report,
  pdfFile: StoredFile,
): Promise<Report> {
  const report = await lockReport(transaction, id);
  assertReportStatus(report, 'submitted');
  const document = await upsertDocument(transaction, {
    ...pdfFile,
    id: randomUUID(),
    systemId: report.systemId,
    category: 'report',
    title: report.title,
  });
  await saveReportChanges(transaction, report, {
    changes: { status: 'closed', pdfDocumentId: document.id, measurements },
    user: null,
    eventType: 'report_closed',
  });
  await appendDocumentEvent(transaction, document);
  return getReport(transaction, id);
}
