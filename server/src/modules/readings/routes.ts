import { createRoute, z } from '@hono/zod-openapi';
import {
  appOperation,
  describeJson,
  describeJsonBody,
  errorResponses,
  platformOperation,
} from '../../http/contract.js';
import { idParametersSchema } from '../../http/schemas.js';
import {
  chartRangeSchema,
  ingestResultSchema,
  readingBatchSchema,
  readingEnvelopeSchema,
  readingSeriesSchema,
} from './schemas.js';

export const getReadingSeriesRoute = createRoute({
  ...appOperation,
  method: 'get',
  path: '/points/{id}/readings',
  operationId: 'getReadingSeries',
  summary: 'Get the aggregated readings of a point',
  request: {
    params: idParametersSchema,
    query: z.object({ range: chartRangeSchema.optional().describe('24h when omitted') }),
  },
  responses: { 200: describeJson(readingSeriesSchema, 'The series'), ...errorResponses },
});

export const ingestReadingsRoute = createRoute({
  ...platformOperation,
  method: 'post',
  path: '/platform/readings',
  operationId: 'ingestReadings',
  summary: 'Store a batch of readings',
  request: { body: describeJsonBody(readingBatchSchema) },
  responses: {
    200: describeJson(ingestResultSchema, 'The accepted readings are committed'),
    ...errorResponses,
  },
});

/** Serves the operation that `ingestReadingsRoute` documents. */
export const ingestReadingEnvelopeRoute = createRoute({
  ...ingestReadingsRoute,
  hide: true,
  request: { body: describeJsonBody(readingEnvelopeSchema) },
});
