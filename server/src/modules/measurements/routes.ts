import { createRoute, z } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  errorResponses,
  technicianOperation,
} from '../../http/contract.js';
import {
  idParametersSchema,
  idempotencyHeadersSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { reportSchema } from '../reports/schemas.js';
import {
  measurementParametersSchema,
  referenceInputSchema,
  sensorSnapshotSchema,
} from './schemas.js';

export const putReferenceRoute = createRoute({
  ...technicianOperation,
  method: 'put',
  path: '/reports/{id}/measurements/{pointId}',
  operationId: 'putReference',
  summary: 'Record a handheld reference measurement',
  request: {
    params: measurementParametersSchema,
    headers: idempotencyHeadersSchema,
    body: describeJsonBody(referenceInputSchema),
  },
  responses: { 200: describeJson(reportSchema, 'The report'), ...errorResponses },
});

export const deleteReferenceRoute = createRoute({
  ...technicianOperation,
  method: 'delete',
  path: '/reports/{id}/measurements/{pointId}',
  operationId: 'deleteReference',
  summary: 'Remove a handheld reference measurement',
  request: { params: measurementParametersSchema, headers: idempotencyHeadersSchema },
  responses: { 200: describeJson(reportSchema, 'The report'), ...errorResponses },
});

export const getSensorSnapshotRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}/sensor-values',
  operationId: 'getSensorSnapshot',
  summary: 'Get the sensor values of a system at a given time',
  request: { params: idParametersSchema, query: z.object({ at: timestampSchema }) },
  responses: {
    200: describeJson(sensorSnapshotSchema, 'The points that have a value at that time'),
    ...errorResponses,
  },
});
