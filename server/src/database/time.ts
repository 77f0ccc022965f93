import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Buckets are aligned to the Unix epoch, so no time zone affects them. */
export function truncateToBucket(ts: SQLWrapper, bucketSeconds: number): SQL {
  return sql`date_bin(make_interval(secs => ${bucketSeconds}), ${ts}, 'epoch'::timestamptz)`;
}

/** For `execute()`, which returns a timestamp as text that is not ISO 8601. */
export function convertToEpochMs(ts: SQLWrapper): SQL {
  return sql`round(date_part('epoch', ${ts}) * 1000)`;
}

/** Formatting and parsing thousands of timestamps takes far longer than sending them as numbers. */
export function convertFromEpochMs(timeMs: SQLWrapper): SQL {
  return sql`to_timestamp(${timeMs}::float8 / 1000)::timestamptz(3)`;
}
