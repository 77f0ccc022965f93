import { createRoute, z } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  describeMultipartBody,
  errorResponses,
  platformOperation,
  technicianOperation,
} from '../../http/contract.js';
import { allowEmptyBody } from '../../http/optionalBody.js';
import { idParametersSchema, idempotencyHeadersSchema } from '../../http/schemas.js';
import {
  newReportSchema,
  platformReportInputSchema,
  reportPageSchema,
  reportPatchSchema,
  reportQuerySchema,
  reportSchema,
  visitTimesSchema,
} from './schemas.js';

const reportResponses = { 200: describeJson(reportSchema, 'The report'), ...errorResponses };

export const listReportsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/reports',
  operationId: 'listReports',
  summary: 'List reports, newest first',
  request: { query: reportQuerySchema },
  responses: { 200: describeJson(reportPageSchema, 'One page of reports'), ...errorResponses },
});

export const listPlatformReportsRoute = createRoute({
  ...listReportsRoute,
  ...platformOperation,
  path: '/platform/reports',
  operationId: 'listPlatformReports',
});

export const getReportRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/reports/{id}',
  operationId: 'getReport',
  summary: 'Get a report',
  request: { params: idParametersSchema },
  responses: reportResponses,
});

export const getPlatformReportRoute = createRoute({
  ...getReportRoute,
  ...platformOperation,
  path: '/platform/reports/{id}',
  operationId: 'getPlatformReport',
});

export const createReportRoute = createRoute({
  ...technicianOperation,
  method: 'post',
  path: '/reports',
  operationId: 'createReport',
  summary: 'Start a report',
  request: { headers: idempotencyHeadersSchema, body: describeJsonBody(newReportSchema) },
  responses: { 201: describeJson(reportSchema, 'The report'), ...errorResponses },
});

export const deleteReportRoute = createRoute({
  ...technicianOperation,
  method: 'delete',
  path: '/reports/{id}',
  operationId: 'deleteReport',
  summary: 'Delete an open, empty report that the user started',
  request: { params: idParametersSchema, headers: idempotencyHeadersSchema },
  responses: { 204: { description: 'The report is deleted' }, ...errorResponses },
});

export const updateReportRoute = createRoute({
  ...technicianOperation,
  method: 'patch',
  path: '/reports/{id}',
  operationId: 'updateReport',
  summary: 'Change the findings or checklist items of an open report',
  request: {
    params: idParametersSchema,
    headers: idempotencyHeadersSchema,
    body: describeJsonBody(reportPatchSchema),
  },
  responses: reportResponses,
});

export const submitReportRoute = createRoute({
  ...technicianOperation,
  middleware: [technicianOperation.middleware, allowEmptyBody],
  method: 'post',
  path: '/reports/{id}/submit',
  operationId: 'submitReport',
  summary: 'Submit an open report that has findings or a photo',
  request: {
    params: idParametersSchema,
    headers: idempotencyHeadersSchema,
    body: { ...describeJsonBody(visitTimesSchema), required: false },
  },
  responses: reportResponses,
});

export const putReportRoute = createRoute({
  ...platformOperation,
  method: 'put',
  path: '/platform/reports/{id}',
  operationId: 'putReport',
  summary: 'Create or redefine a report; findings, done values and photos are kept',
  request: { params: idParametersSchema, body: describeJsonBody(platformReportInputSchema) },
  responses: reportResponses,
});

export const updatePlatformReportRoute = createRoute({
  ...platformOperation,
  method: 'patch',
  path: '/platform/reports/{id}',
  operationId: 'updatePlatformReport',
  summary: 'Change the findings or checklist items of an open report',
  request: { params: idParametersSchema, body: describeJsonBody(reportPatchSchema) },
  responses: reportResponses,
});

export const closeReportRoute = createRoute({
  ...platformOperation,
  method: 'post',
  path: '/platform/reports/{id}/close',
  operationId: 'closeReport',
  summary: 'Close a submitted report with the attached PDF, or with a generated one',
  request: {
    params: idParametersSchema,
    body: { ...describeMultipartBody(z.object({})), required: false },
  },
  responses: reportResponses,
});
