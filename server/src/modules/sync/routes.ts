import { createRoute, z } from '@hono/zod-openapi';
import { appOperation, describeJson, errorResponses } from '../../http/contract.js';
import { cursorSchema } from '../../http/schemas.js';
import { createOptionalParameter } from '../optionalParameter.js';
import { syncPageSchema } from './schemas.js';

export const getSyncPageRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/sync',
  operationId: 'getSyncPage',
  summary: 'Get the data that a phone stores for offline use, paged by system',
  request: { query: z.object({ cursor: createOptionalParameter(cursorSchema) }) },
  responses: { 200: describeJson(syncPageSchema, 'One page of systems'), ...errorResponses },
});
