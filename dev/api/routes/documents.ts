import { Hono } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import { renderSystemPdf } from '../../demo/documents';
import { composeDatasheetPage } from '../../demo/documents/datasheet';
import type { SessionEnvironment } from '../authentication';
import type { InMemoryData } from '../data';
import { readDocumentFile } from '../files';
import { createFileResponse, createHttpError, findById } from '../http';

export function createDocumentRoutes(data: InMemoryData) {
  return new Hono<SessionEnvironment>()
    .get('/systems/:id/documents', context => {
      const { tenant } = context.var;
      const items = tenant.listDocuments(tenant.getSystem(context.req.param('id')).id);
      return context.json({ items } satisfies Schema.DocumentList);
    })
    .get('/documents/:id/file', async context => {
      const document = findById(
        context.var.tenant.listDocuments(),
        'document',
        context.req.param('id'),
      );
      const { attachmentRef = document.attachmentRef } = context.req.query();
      if (attachmentRef !== document.attachmentRef) {
        throw createHttpError(
          409,
          'document_replaced',
          `attachmentRef "${attachmentRef}" was replaced`,
        );
      }
      const bytes = await readDocumentFile(data, document);
      return createFileResponse(bytes, document.mimeType, document.attachmentRef);
    })
    .get('/systems/:id/datasheet', async context => {
      const { tenant } = context.var;
      const system = tenant.getSystem(context.req.param('id'));
      const page = composeDatasheetPage(system, tenant.listPoints(system.id));
      return createFileResponse(
        await renderSystemPdf(system, 'Datasheet', [page]),
        'application/pdf',
      );
    });
}
