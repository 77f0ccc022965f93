import { execFileSync } from 'node:child_process';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

/** File contents by path. */
export type GeneratedFiles = Record<string, string>;

/** The server's routes → its OpenAPI document → the app's API types. */
export async function generateApiFiles(): Promise<GeneratedFiles> {
  const document = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/printOpenApiDocument.ts'],
    {
      cwd: 'server',
      encoding: 'utf8',
    },
  );
  const types = await openapiTypescript(document, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    rootTypesKeepCasing: true,
  });
  return {
    'server/openapi.json': document,
    'src/networking/generated/api.ts': COMMENT_HEADER + astToString(types),
  };
}

/** The app cannot read SQL files at run time, so its migrations are bundled as JSON. */
export function generateMigrationBundle(): GeneratedFiles {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
  const statements = migrations.map(migration => migration.sql.map(statement => statement.trim()));
  return { 'src/database/generated/migrations.json': `${JSON.stringify(statements, null, 2)}\n` };
}
