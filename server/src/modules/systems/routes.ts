import { createRoute } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  errorResponses,
  platformOperation,
} from '../../http/contract.js';
import { idParametersSchema } from '../../http/schemas.js';
import { pointListSchema, systemInputSchema, systemListSchema, systemSchema } from './schemas.js';

export const listSystemsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems',
  operationId: 'listSystems',
  summary: 'List every system',
  responses: { 200: describeJson(systemListSchema, 'The systems'), ...errorResponses },
});

export const listPlatformSystemsRoute = createRoute({
  ...listSystemsRoute,
  ...platformOperation,
  path: '/platform/systems',
  operationId: 'listPlatformSystems',
});

export const getSystemRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}',
  operationId: 'getSystem',
  summary: 'Get a system with its components',
  request: { params: idParametersSchema },
  responses: { 200: describeJson(systemSchema, 'The system'), ...errorResponses },
});

export const listPointsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/systems/{id}/points',
  operationId: 'listPoints',
  summary: 'List the measuring points of a system with their latest readings',
  request: { params: idParametersSchema },
  responses: { 200: describeJson(pointListSchema, 'The points'), ...errorResponses },
});

export const listPlatformPointsRoute = createRoute({
  ...listPointsRoute,
  ...platformOperation,
  path: '/platform/systems/{id}/points',
  operationId: 'listPlatformPoints',
});

export const putSystemRoute = createRoute({
  ...platformOperation,
  method: 'put',
  path: '/platform/systems/{id}',
  operationId: 'putSystem',
  summary: 'Create or replace a system; an omitted point is archived',
  request: { params: idParametersSchema, body: describeJsonBody(systemInputSchema) },
  responses: { 200: describeJson(systemSchema, 'The stored system'), ...errorResponses },
});

export const archiveSystemRoute = createRoute({
  ...platformOperation,
  method: 'delete',
  path: '/platform/systems/{id}',
  operationId: 'archiveSystem',
  summary: 'Archive a system',
  request: { params: idParametersSchema },
  responses: { 204: { description: 'The system is archived' }, ...errorResponses },
});
