import { Command, Option } from 'commander';
import { createApiKey, listApiKeys, revokeApiKey, type ApiKeyOptions } from './cli/apiKeys.js';
import { createOrganization, type OrganizationOptions } from './cli/organizations.js';
import { parseConfig } from './config.js';
import { createDatabase, type Database } from './database/client.js';
import { assertNoPendingMigrations, migrateDatabase } from './database/migrate.js';
import { apiKeys } from './database/schema/organizations.js';
import { exitWithError } from './fatalError.js';
import { createLogger } from './logger.js';

async function runWithDatabase(callback: (database: Database) => Promise<void>): Promise<void> {
  const database = createDatabase(parseConfig(process.env).databaseUrl, createLogger('silent'));
  try {
    await assertNoPendingMigrations(database);
    await callback(database);
  } finally {
    await database.$client.end();
  }
}

const program = new Command('npm run -s cli --').description(
  'Administer the Doseline database that DATABASE_URL names.',
);

program
  .command('migrate')
  .description('apply pending migrations')
  .action(async () => {
    await migrateDatabase(parseConfig(process.env).databaseUrl);
    console.log('The database is up to date.');
  });

program
  .command('create-organization')
  .description('create an organization')
  .requiredOption('--id <id>', 'letters, digits, ".", "_" and "-"')
  .requiredOption('--name <name>', 'the name that its users see')
  .option('--time-zone <zone>', 'IANA time zone of the times in generated PDFs', 'UTC')
  .action((options: OrganizationOptions) =>
    runWithDatabase(database => createOrganization(database, options)),
  );

program
  .command('create-api-key')
  .description('create an API key and print it to stdout')
  .requiredOption('--organization <id>', 'the organization that the key belongs to')
  .addOption(
    new Option('--scope <scope>', '"readings" allows only POST /platform/readings')
      .choices(apiKeys.scope.enumValues)
      .default('platform'),
  )
  .action((options: ApiKeyOptions) => runWithDatabase(database => createApiKey(database, options)));

program
  .command('list-api-keys')
  .description('list API keys as tab-separated values')
  .option('--organization <id>', 'list only the keys of this organization')
  .action((options: { organization?: string }) =>
    runWithDatabase(database => listApiKeys(database, options.organization)),
  );

program
  .command('revoke-api-key')
  .description('revoke an API key')
  .requiredOption('--id <id>', 'the id that list-api-keys shows')
  .action((options: { id: string }) =>
    runWithDatabase(database => revokeApiKey(database, options.id)),
  );

await program.parseAsync().catch(exitWithError);
