import { createRoute, z } from '@hono/zod-openapi';
import {
  appOperation,
  describeFile,
  describeJson,
  describeMultipartBody,
  errorResponses,
  platformOperation,
  technicianOperation,
} from '../../http/contract.js';
import { idParametersSchema, idempotencyHeadersSchema } from '../../http/schemas.js';
import {
  photoFieldsSchema,
  photoParametersSchema,
  photoSchema,
  photoSizeSchema,
} from './schemas.js';

export const addPhotoRoute = createRoute({
  ...technicianOperation,
  method: 'post',
  path: '/reports/{id}/photos',
  operationId: 'addPhoto',
  summary: 'Add a JPEG photo to an open report',
  request: {
    params: idParametersSchema,
    headers: idempotencyHeadersSchema,
    body: describeMultipartBody(photoFieldsSchema),
  },
  responses: { 201: describeJson(photoSchema, 'The stored photo'), ...errorResponses },
});

export const removePhotoRoute = createRoute({
  ...technicianOperation,
  method: 'delete',
  path: '/reports/{id}/photos/{pid}',
  operationId: 'removePhoto',
  summary: 'Remove a photo from an open report',
  request: { params: photoParametersSchema, headers: idempotencyHeadersSchema },
  responses: { 204: { description: 'The photo is removed' }, ...errorResponses },
});

export const getPhotoFileRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/reports/{id}/photos/{pid}/file',
  operationId: 'getPhotoFile',
  summary: 'Download a photo or its thumbnail',
  request: {
    params: photoParametersSchema,
    query: z.object({ size: photoSizeSchema.optional().describe('original when omitted') }),
  },
  responses: { 200: describeFile('image/jpeg', 'The image'), ...errorResponses },
});

export const getPlatformPhotoFileRoute = createRoute({
  ...getPhotoFileRoute,
  ...platformOperation,
  path: '/platform/reports/{id}/photos/{pid}/file',
  operationId: 'getPlatformPhotoFile',
});
