import type * as Schema from '../../../src/networking/generated/api';
import { createFileForm, type ApiClient } from '../apiClient';
import { renderSystemPdf } from '../documents';
import { composeReportPage } from '../documents/reportSummary';
import { renderScenePhoto } from '../photos';
import { listDemoReports } from '../reports';
import { REPORT_AUTHOR, VISIT_DURATION_MS, type DemoReport } from '../reports/definition';
import { formatTimestamp } from '../time';

interface Clients {
  platform: ApiClient;
  technician: ApiClient;
}

async function recordVisit({ platform, technician }: Clients, report: DemoReport): Promise<void> {
  const { id, type, title, findings, checklist, photos = [], reference } = report;
  const arrivedAt = formatTimestamp(report.createdAtMs);
  const finishedAt = formatTimestamp(report.createdAtMs + VISIT_DURATION_MS);
  await platform.requestJson('PUT', `/platform/reports/${id}`, {
    systemId: report.system.id,
    type,
    title,
    checklist,
    createdBy: REPORT_AUTHOR,
    createdAt: arrivedAt,
  } satisfies Schema.PlatformReportInput);
  if (findings) await technician.requestJson('PATCH', `/reports/${id}`, { findings, checklist });
  for (const { sceneIndex, ...fields } of photos) {
    const jpeg = await renderScenePhoto(sceneIndex);
    const form = createFileForm({ ...fields, takenAt: finishedAt }, jpeg, 'image/jpeg');
    await technician.requestJson('POST', `/reports/${id}/photos`, form);
  }
  if (reference) {
    const input: Schema.ReferenceInput = { value: reference.value, measuredAt: finishedAt };
    await technician.requestJson('PUT', `/reports/${id}/measurements/${reference.pointId}`, input);
  }
  if (report.status !== 'open') {
    await technician.requestJson('POST', `/reports/${id}/submit`, { arrivedAt, finishedAt });
  }
}

/** The server generates the PDF of a report with photos; the others get one dated at the visit. */
async function closeReport(platform: ApiClient, report: DemoReport): Promise<void> {
  const path = `/platform/reports/${report.id}/close`;
  if (report.photos) return platform.requestJson('POST', path);
  const pdf = await renderSystemPdf(report.system, report.title, [composeReportPage(report)]);
  const { pdfDocumentId } = await platform.requestJson<Schema.Report>(
    'POST',
    path,
    createFileForm({}, pdf, 'application/pdf'),
  );
  const fields = {
    systemId: report.system.id,
    category: 'report',
    title: report.title,
    createdAt: formatTimestamp(report.createdAtMs + VISIT_DURATION_MS),
  };
  await platform.requestJson(
    'PUT',
    `/platform/documents/${pdfDocumentId}`,
    createFileForm(fields, pdf, 'application/pdf'),
  );
}

async function findStoredStatus(platform: ApiClient, reportId: string) {
  const path = `/platform/reports/${reportId}`;
  const response = await platform.sendRequest('GET', path);
  const body: unknown = await response.json();
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`GET ${path} returned ${response.status}`);
  return (body as Schema.Report).status;
}

/** Advances each report of a system to its designed status. One that has reached it is skipped. */
export async function seedReports(
  clients: Clients,
  systemId: string,
  seedTimeMs: number,
): Promise<void> {
  for (const report of listDemoReports(seedTimeMs).filter(({ system }) => system.id === systemId)) {
    const storedStatus = await findStoredStatus(clients.platform, report.id);
    if (storedStatus === report.status) continue;
    if (storedStatus === null || storedStatus === 'open') await recordVisit(clients, report);
    if (report.status === 'closed') await closeReport(clients.platform, report);
  }
}
