import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/doseline_dev';
const ENVIRONMENT_FILE_URL = new URL('../../../.env', import.meta.url);

function getDatabaseUrl(databaseName: string): URL {
  if (existsSync(ENVIRONMENT_FILE_URL)) process.loadEnvFile(ENVIRONMENT_FILE_URL);
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url;
}

export async function runMaintenanceStatement(statement: string): Promise<void> {
  const url = getDatabaseUrl('postgres');
  const client = new pg.Client(url.href);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}): start it, or set DATABASE_URL in .env`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase() {
  const name = `doseline_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name).href,
    dropDatabase: () => runMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
