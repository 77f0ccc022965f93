import { createRoute, z } from '@hono/zod-openapi';
import { describeJson, errorResponses } from '../../http/contract.js';

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check the server and its database',
  tags: ['Operations'],
  responses: {
    200: describeJson(
      z.object({ status: z.literal('ok') }).openapi('Health'),
      'The database answers',
    ),
    ...errorResponses,
  },
});
