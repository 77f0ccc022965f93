import type { IncomingMessage } from 'node:http';
import pLimit from 'p-limit';
import type { Tenant } from '../../database/tenant.js';
import { hasRequestBody } from '../../http/optionalBody.js';
import { createRouter } from '../../http/router.js';
import { getOrganization } from '../../pdf/organization.js';
import type { PdfRenderer } from '../../pdf/renderer.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { stageFiles } from '../../storage/staging.js';
import { receivePdfUpload } from '../documents/upload.js';
import type { ImageProcessor } from '../photos/imageProcessor.js';
import { requireSystemIncludingArchived } from '../systems/access.js';
import { closeReport, getReportForClosing } from './closing.js';
import { loadPrintedPhotos } from './pdf/photoSection.js';
import { buildReportDocument } from './pdf/reportDocument.js';
import { closeReportRoute } from './routes.js';
import type { Report } from './schemas.js';

/** Fits `{}` and `null`, which many clients send as the body of a POST without arguments. */
const MAX_EMPTY_JSON_BYTES = 4;

function hasAttachment(request: IncomingMessage): boolean {
  const { 'content-type': contentType = '', 'content-length': contentLength } = request.headers;
  const isEmptyJson =
    contentType.startsWith('application/json') && Number(contentLength) <= MAX_EMPTY_JSON_BYTES;
  return hasRequestBody(request) && !isEmptyJson;
}

export function createReportClosingRouter(
  storage: FileStorage,
  imageProcessor: ImageProcessor,
  renderPdf: PdfRenderer,
) {
  // A PDF is built in memory, with several copies of its images.
  const limitGeneration = pLimit(1);

  async function generatePdf(tenant: Tenant, report: Report): Promise<Uint8Array> {
    const { organization, system } = await tenant.runTransaction(async transaction => ({
      organization: await getOrganization(transaction),
      system: await requireSystemIncludingArchived(transaction, report.systemId),
    }));
    const photos = await loadPrintedPhotos(imageProcessor, report.photos);
    return renderPdf(buildReportDocument({ organization, system, report, photos }));
  }

  return createRouter().openapi(closeReportRoute, async context => {
    const { tenant } = context.var;
    const { incoming } = context.env;
    const report = await tenant.runTransaction(transaction =>
      getReportForClosing(transaction, context.req.valid('param').id),
    );
    const closedReport = await stageFiles(storage, async staging => {
      const pdfFile = hasAttachment(incoming)
        ? (await receivePdfUpload(incoming, storage, staging)).file
        : await staging.writeFile([await limitGeneration(generatePdf, tenant, report)]);
      return tenant.runTransaction(async transaction => {
        const result = await closeReport(transaction, report, pdfFile);
        staging.retainFiles();
        return result;
      });
    });
    return context.json(closedReport, 200);
  });
}
