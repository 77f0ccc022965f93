import { z } from '@hono/zod-openapi';
import { MINUTE_MS } from '../../durations.js';
import { groupBy } from '../../groupBy.js';
import { ApiError } from '../../http/errors.js';
import { MAX_BATCH_SIZE, readingInputSchema, type IngestResult } from './schemas.js';

const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const REJECTION_CODES_BY_FIELD = new Map<unknown, string>([
  ['pointId', 'unknown_point'],
  ['ts', 'invalid_ts'],
  ['value', 'invalid_value'],
]);

const compiledReadingSchema = z.compile(readingInputSchema);

export interface BatchReading {
  /** The index in the request's `readings`. */
  index: number;
  pointId: string;
  ts: Date;
  value: number;
}

export interface ReadingBatch {
  readingsByPointId: Map<string, BatchReading[]>;
  rejectedReadings: IngestResult['rejectedReadings'];
}

function parseReading(
  item: unknown,
  index: number,
  now: Date,
): BatchReading | { index: number; code: string } {
  const { data, error } = compiledReadingSchema.safeParse(item);
  if (error) {
    return {
      index,
      code: REJECTION_CODES_BY_FIELD.get(error.issues[0]?.path[0]) ?? 'invalid_reading',
    };
  }
  const ts = new Date(data.ts);
  if (ts.getTime() < MIN_TIMESTAMP_MS || ts.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return { index, code: 'ts_out_of_range' };
  }
  return { index, pointId: data.pointId, ts, value: data.value };
}

export function parseBatch(items: unknown[], now: Date): ReadingBatch {
  if (items.length > MAX_BATCH_SIZE) {
    throw new ApiError(
      413,
      'too_many_readings',
      `readings has ${items.length} items, expected at most ${MAX_BATCH_SIZE}`,
    );
  }
  const results = items.map((item, index) => parseReading(item, index, now));
  const validReadings = results.filter(result => 'pointId' in result);
  return {
    readingsByPointId: groupBy(validReadings, reading => reading.pointId),
    rejectedReadings: results.filter(result => 'code' in result),
  };
}

/** Sorts one point's readings by `ts`. Of those with the same `ts`, the first is kept. */
export function sortDistinctReadings(pointReadings: BatchReading[]): BatchReading[] {
  return pointReadings
    .toSorted((first, second) => first.ts.getTime() - second.ts.getTime())
    .filter(
      (reading, index, sorted) =>
        index === 0 || reading.ts.getTime() !== sorted[index - 1]?.ts.getTime(),
    );
}
