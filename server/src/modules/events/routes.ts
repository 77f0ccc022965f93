import { createRoute } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  errorResponses,
  platformOperation,
} from '../../http/contract.js';
import { eventPageSchema, eventQuerySchema, pushRegistrationSchema } from './schemas.js';

export const listEventsRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/events',
  operationId: 'listEvents',
  summary: 'Wait for the events after a cursor; 410 when the cursor is no longer valid',
  request: { query: eventQuerySchema },
  responses: {
    200: describeJson(eventPageSchema, 'At most 500 events, oldest first'),
    ...errorResponses,
  },
});

export const listPlatformEventsRoute = createRoute({
  ...listEventsRoute,
  ...platformOperation,
  path: '/platform/events',
  operationId: 'listPlatformEvents',
});

export const putPushRegistrationRoute = createRoute({
  ...appOperation,
  method: 'put',
  path: '/push/registration',
  operationId: 'putPushRegistration',
  summary: 'Choose the event categories that notify this session',
  request: { body: describeJsonBody(pushRegistrationSchema) },
  responses: { 204: { description: 'The registration is stored' }, ...errorResponses },
});

export const deletePushRegistrationRoute = createRoute({
  ...appOperation,
  method: 'delete',
  path: '/push/registration',
  operationId: 'deletePushRegistration',
  summary: 'Stop notifying this session',
  responses: { 204: { description: 'The registration is deleted' }, ...errorResponses },
});
