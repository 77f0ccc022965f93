import { z } from '@hono/zod-openapi';
import { idSchema, timestampSchema } from '../../http/schemas.js';

export const chartRangeSchema = z.enum(['1h', '24h', '7d']).openapi('ChartRange');

const readingBucketSchema = z
  .object({
    ts: timestampSchema.describe('The start of the bucket'),
    min: z.number(),
    max: z.number(),
    average: z.number(),
    readingCount: z.int(),
  })
  .openapi('ReadingBucket');

export const readingSeriesSchema = z
  .object({
    startTime: timestampSchema,
    endTime: timestampSchema,
    bucketSeconds: z.int(),
    buckets: z
      .array(readingBucketSchema)
      .describe('At most 400, oldest first; empty ones are omitted'),
  })
  .openapi('ReadingSeries');

export const readingBatchSchema = z
  .object({
    readings: z.array(z.object({ pointId: idSchema, ts: timestampSchema, value: z.number() })),
  })
  .openapi('ReadingBatch');

export const ingestResultSchema = z
  .object({
    acceptedCount: z.int(),
    duplicateCount: z.int(),
    rejectedReadings: z.array(z.object({ index: z.int(), code: z.string() })),
  })
  .openapi('IngestResult');
