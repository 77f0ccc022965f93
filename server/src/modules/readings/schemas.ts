import { z } from '@hono/zod-openapi';
import { idSchema, timestampSchema } from '../../http/schemas.js';

export const MAX_BATCH_SIZE = 10_000;
/** Keeps a rollup's sum finite, and rejects fault values such as the largest 32-bit float. */
const MAX_VALUE_MAGNITUDE = 1e15;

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

export const readingInputSchema = z.object({
  pointId: idSchema,
  ts: timestampSchema.describe('From the year 2000, and at most 5 minutes ahead of the server'),
  value: z.number().min(-MAX_VALUE_MAGNITUDE).max(MAX_VALUE_MAGNITUDE),
});

export const readingBatchSchema = z
  .object({ readings: z.array(readingInputSchema).max(MAX_BATCH_SIZE) })
  .openapi('ReadingBatch');

/** What the router validates instead of `readingBatchSchema`: an invalid item rejects only itself. */
export const readingEnvelopeSchema = z.object({ readings: z.array(z.unknown()) });

export const ingestResultSchema = z
  .object({
    acceptedCount: z.int(),
    duplicateCount: z.int(),
    rejectedReadings: z.array(
      z.object({
        index: z.int(),
        code: z
          .string()
          .describe('unknown_point, invalid_value, invalid_ts, ts_out_of_range or invalid_reading'),
      }),
    ),
  })
  .openapi('IngestResult');

export type ChartRange = z.infer<typeof chartRangeSchema>;
export type ReadingSeries = z.infer<typeof readingSeriesSchema>;
export type IngestResult = z.infer<typeof ingestResultSchema>;
