import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Buckets are aligned to the Unix epoch, so no time zone affects them. */
export function truncateToBucket(ts: SQLWrapper | Date, bucketSeconds: number): SQL {
  return sql`date_bin(make_interval(secs => ${bucketSeconds}), ${ts}, 'epoch'::timestamptz)`;
}

/** For `execute()`, which returns a timestamp as text that is not ISO 8601. */
export function convertToEpochMs(ts: SQLWrapper): SQL {
  return sql`round(date_part('epoch', ${ts}) * 1000)`;
}
