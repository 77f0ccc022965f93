import type { Context } from 'hono';
import { ApiError } from '../../http/errors.js';
import { createFileHeaders, sendStoredFile } from '../../http/fileResponse.js';
import { createRouter, type RouterEnvironment } from '../../http/router.js';
import { parseInput } from '../../http/validation.js';
import type { PdfRenderer } from '../../pdf/renderer.js';
import type { FileStorage } from '../../storage/fileStorage.js';
import { stageFiles } from '../../storage/staging.js';
import { requireSystem } from '../systems/access.js';
import { loadDatasheet } from './datasheet.js';
import {
  deleteDocumentRoute,
  getDatasheetRoute,
  getDocumentFileRoute,
  getPlatformDocumentFileRoute,
  listDocumentsRoute,
  putDocumentRoute,
} from './routes.js';
import { documentFieldsSchema } from './schemas.js';
import { deleteDocument, getDocument, listDocuments, putDocument } from './service.js';
import { receivePdfUpload } from './upload.js';

export function createDocumentsRouter(storage: FileStorage, renderPdf: PdfRenderer) {
  async function sendDocumentFile(
    context: Context<RouterEnvironment>,
    { id }: { id: string },
    { attachmentRef }: { attachmentRef?: string },
  ) {
    const document = await context.var.tenant.runTransaction(transaction =>
      getDocument(transaction, id),
    );
    if (attachmentRef !== undefined && attachmentRef !== document.attachmentRef) {
      throw new ApiError(
        409,
        'document_replaced',
        `document "${id}" has attachmentRef "${document.attachmentRef}", expected "${attachmentRef}"`,
      );
    }
    return sendStoredFile(context, storage, { ...document, mediaType: document.mimeType });
  }

  return createRouter()
    .openapi(listDocumentsRoute, async context => {
      const { id } = context.req.valid('param');
      const items = await context.var.tenant.runTransaction(async transaction => {
        await requireSystem(transaction, id);
        return listDocuments(transaction, [id]);
      });
      return context.json({ items }, 200);
    })
    .openapi(getDocumentFileRoute, context =>
      sendDocumentFile(context, context.req.valid('param'), context.req.valid('query')),
    )
    .openapi(getPlatformDocumentFileRoute, context =>
      sendDocumentFile(context, context.req.valid('param'), context.req.valid('query')),
    )
    .openapi(getDatasheetRoute, async context => {
      const datasheet = await context.var.tenant.runTransaction(transaction =>
        loadDatasheet(transaction, context.req.valid('param').id),
      );
      const pdf = await renderPdf(datasheet);
      const title = `${datasheet.title} datasheet`;
      return context.body(
        pdf,
        200,
        createFileHeaders({ mediaType: 'application/pdf', title }, pdf.length),
      );
    })
    .openapi(putDocumentRoute, async context => {
      const { id } = context.req.valid('param');
      const document = await stageFiles(storage, async staging => {
        const { fields, file } = await receivePdfUpload(context.env.incoming, storage, staging);
        const input = { ...parseInput(documentFieldsSchema, fields), ...file, id };
        return context.var.tenant.runTransaction(async transaction => {
          const result = await putDocument(transaction, input);
          staging.retainFiles();
          return result;
        });
      });
      return context.json(document, 200);
    })
    .openapi(deleteDocumentRoute, async context => {
      await context.var.tenant.runTransaction(transaction =>
        deleteDocument(transaction, context.req.valid('param').id),
      );
      return context.body(null, 204);
    });
}
