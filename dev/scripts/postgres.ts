import { Client, escapeIdentifier } from 'pg';
import { readDatabaseUrl } from './environment';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = readDatabaseUrl();
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

/** Runs one statement on its own connection, by default to the maintenance database. */
export async function runSql<Row extends object>(
  statement: string,
  parameters: string[] = [],
  databaseUrl = getDatabaseUrl('postgres'),
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL in .env`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runSql(
    `create database ${escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
  );
}
