import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** TCP probes detect a database host that disappears without closing its connections. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const SESSION_SETTINGS = [
  // In other time zones, an old timestamp has an offset with seconds, which `Date` cannot parse.
  `set timezone = 'UTC'`,
  // Compilation takes longer than any of the queries that it would speed up.
  'set jit = off',
  // The default assumes a rotating disk, and scans 60,000 points to find the 1,000 of a batch.
  'set random_page_cost = 1.1',
].join('; ');

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** Creates the connection pool. It connects on first use. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits the result
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  // A lost connection emits `error` on its client, and also on the pool while it is idle.
  // Either event terminates the process when it has no listener.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ reason: error.message }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));
  return drizzle(pool, DRIZZLE_OPTIONS);
}
