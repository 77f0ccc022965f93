import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { escapeIdentifier, escapeLiteral } from 'pg';
import { readDatabaseUrl } from './environment';
import { createDatabase, getDatabaseUrl, runSql } from './postgres';

function readStorageId(dataDirectory: string): string {
  const path = join(dataDirectory, 'storage-id');
  mkdirSync(dataDirectory, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(4).toString('hex'));
  return readFileSync(path, 'utf8').trim();
}

/** Creates the database if needed. Resolves with false when it has another comment. */
async function claimDatabase(databaseName: string, storageId: string): Promise<boolean> {
  const comment = `Doseline development data, storage-id ${storageId}`;
  const [existing] = await runSql<{ comment: string | null }>(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [databaseName],
  );
  if (existing?.comment) return existing.comment === comment;
  if (!existing) await createDatabase(databaseName);
  await runSql(
    `comment on database ${escapeIdentifier(databaseName)} is ${escapeLiteral(comment)}`,
  );
  return true;
}

/**
 * Resolves with the URL of this checkout's database. Rows refer to files in `dataDirectory`, so a
 * database that belongs to another such directory is left alone, and a sibling is used instead.
 */
export async function prepareDevelopmentDatabase(dataDirectory: string): Promise<string> {
  const storageId = readStorageId(dataDirectory);
  const configuredName = decodeURIComponent(readDatabaseUrl().pathname.slice(1));
  if (await claimDatabase(configuredName, storageId)) return getDatabaseUrl(configuredName);

  const siblingName = `${configuredName}_${storageId}`;
  await claimDatabase(siblingName, storageId);
  console.log(`Database ${configuredName} belongs to another checkout; using ${siblingName}.`);
  return getDatabaseUrl(siblingName);
}
