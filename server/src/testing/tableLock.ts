import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

/** Locks a table until `releaseLock` or the end of the test, to hold a request mid-transaction. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client(databaseUrl);
  // A test may terminate this connection.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName}`);

  async function countBlockedQueries() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    waitUntilBlocking: () => vi.waitUntil(countBlockedQueries, { timeout: 30_000 }),
    releaseLock: () => client.query('rollback'),
  };
}
