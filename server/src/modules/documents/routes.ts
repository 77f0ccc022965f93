import { createRoute } from '@hono/zod-openapi';
import {
  appOperation,
  describeFile,
  describeJson,
  describeMultipartBody,
  errorResponses,
  platformOperation,
} from '../../http/contract.js';
import { idParametersSchema } from '../../http/schemas.js';
import {
  documentFieldsSchema,
  documentFileQuerySchema,
  documentListSchema,
  documentSchema,
} from './schemas.js';

export const listDocumentsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}/documents',
  operationId: 'listDocuments',
  summary: 'List the documents of a system, newest first',
  request: { params: idParametersSchema },
  responses: { 200: describeJson(documentListSchema, 'The documents'), ...errorResponses },
});

export const getDocumentFileRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/documents/{id}/file',
  operationId: 'getDocumentFile',
  summary: 'Download a document',
  request: { params: idParametersSchema, query: documentFileQuerySchema },
  responses: { 200: describeFile('application/pdf', 'The file'), ...errorResponses },
});

export const getPlatformDocumentFileRoute = createRoute({
  ...getDocumentFileRoute,
  ...platformOperation,
  path: '/platform/documents/{id}/file',
  operationId: 'getPlatformDocumentFile',
});

export const getDatasheetRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}/datasheet',
  operationId: 'getDatasheet',
  summary: 'Generate the datasheet of a system',
  request: { params: idParametersSchema },
  responses: { 200: describeFile('application/pdf', 'The datasheet'), ...errorResponses },
});

export const putDocumentRoute = createRoute({
  ...platformOperation,
  method: 'put',
  path: '/platform/documents/{id}',
  operationId: 'putDocument',
  summary: 'Create or replace a document',
  request: { params: idParametersSchema, body: describeMultipartBody(documentFieldsSchema) },
  responses: { 200: describeJson(documentSchema, 'The stored document'), ...errorResponses },
});

export const deleteDocumentRoute = createRoute({
  ...platformOperation,
  method: 'delete',
  path: '/platform/documents/{id}',
  operationId: 'deleteDocument',
  summary: 'Delete a document',
  request: { params: idParametersSchema },
  responses: { 204: { description: 'The document is deleted' }, ...errorResponses },
});
