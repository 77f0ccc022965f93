import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serialises concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('doseline.migrate'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

async function getLatestMigrationTime({ $client: pool }: Database): Promise<number> {
  const table = await pool.query(
    `select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (table.rowCount === 0) return 0;
  const { rows } = await pool.query<{ time: string | null }>(
    'select max(created_at) as time from drizzle.__drizzle_migrations',
  );
  return Number(rows[0]?.time ?? 0);
}

export async function assertNoPendingMigrations(database: Database): Promise<void> {
  const latestTime = await getLatestMigrationTime(database);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some(migration => migration.folderMillis > latestTime)) {
    throw new Error('the database has pending migrations: run "npm run -s cli -- migrate"');
  }
}
