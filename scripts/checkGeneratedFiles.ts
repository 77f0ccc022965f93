import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { generateApiFiles, generateMigrationBundle, type GeneratedFiles } from './generatedFiles';

function findOutdatedFiles(files: GeneratedFiles, command: string): string[] {
  return Object.entries(files)
    .filter(([path, content]) => readFileSync(path, 'utf8') !== content)
    .map(([path]) => `${path} is outdated: run "${command}"`);
}

/** drizzle-kit has no dry run and exits with 0 on errors, so its output is checked. */
function findMissingMigration(packageDirectory: string, migrationsDirectory: string): string[] {
  const fileNames = readdirSync(migrationsDirectory);
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['node_modules/drizzle-kit/bin.cjs', 'generate'],
    {
      cwd: packageDirectory,
      encoding: 'utf8',
    },
  );
  if (stdout.includes('No schema changes')) return [];
  const newFileName = readdirSync(migrationsDirectory).find(name => !fileNames.includes(name));
  return [
    `${migrationsDirectory} does not match the schema: ${newFileName ? `review ${newFileName}` : stderr}`,
  ];
}

async function main() {
  const problems = [
    ...findOutdatedFiles(await generateApiFiles(), 'npm run generate:api'),
    ...findOutdatedFiles(generateMigrationBundle(), 'npm run generate:database'),
    ...findMissingMigration('.', 'src/database/migrations'),
    ...findMissingMigration('server', 'server/migrations'),
  ];
  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();
