import type * as Schema from '../../src/networking/generated/api';
import { listDemoDocuments, renderSystemPdf } from '../demo/documents';
import type { Block } from '../demo/documents/pdf';
import { composeReportPage } from '../demo/documents/reportSummary';
import { renderScenePhoto } from '../demo/photos';
import { listRecentReports } from '../demo/reports/recent';
import { DEMO_SYSTEMS } from '../demo/systems';
import type { InMemoryData } from './data';
import { findById } from './http';

const THUMBNAIL_WIDTH = 640;

/** White space before the final `startxref` keyword changes no byte offset within a PDF. */
function padPdf(bytes: Uint8Array, sizeBytes: number): Uint8Array {
  const trailerIndex = Buffer.from(bytes).lastIndexOf('startxref');
  const padding = Buffer.alloc(Math.max(0, sizeBytes - bytes.length), '\n');
  return Buffer.concat([bytes.subarray(0, trailerIndex), padding, bytes.subarray(trailerIndex)]);
}

function composeDocumentPages(data: InMemoryData, documentId: string): Block[][] {
  const report = data.reports.find(({ pdfDocumentId }) => pdfDocumentId === documentId);
  if (report) return [composeReportPage(report)];
  const definitions = DEMO_SYSTEMS.flatMap(system => listDemoDocuments(system, data.seedTimeMs));
  return definitions.find(({ id }) => id === documentId)?.composePages() ?? [[]];
}

export async function readDocumentFile(data: InMemoryData, document: Schema.SystemDocument) {
  const storedFile = data.files.get(document.attachmentRef);
  if (storedFile) return storedFile;
  const system = findById(data.systems, 'system', document.systemId);
  const pages = composeDocumentPages(data, document.id);
  return padPdf(await renderSystemPdf(system, document.title, pages), document.sizeBytes);
}

/** An uploaded photo is its own thumbnail. */
export async function readPhotoFile(
  data: InMemoryData,
  photo: Schema.ReportPhoto,
  isThumbnail: boolean,
) {
  const storedFile = data.files.get(photo.attachmentRef);
  if (storedFile) return storedFile;
  const definitions = listRecentReports(data.seedTimeMs).flatMap(report => report.photos ?? []);
  const sceneIndex = definitions.find(({ id }) => id === photo.id)?.sceneIndex ?? 0;
  return renderScenePhoto(sceneIndex, isThumbnail ? THUMBNAIL_WIDTH : undefined);
}
