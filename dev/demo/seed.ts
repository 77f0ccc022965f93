import type * as Schema from '../../src/networking/generated/api';
import { createApiClient, type ApiClient } from './apiClient';
import { DEMO_LOGINS, DEMO_ORGANIZATIONS, type DemoApiKeys, type OrganizationKey } from './logins';
import { seedReports } from './seed/reports';
import { acknowledgePastAlarms, seedSystem } from './seed/systems';
import { signIn } from './signIn';
import { listDemoSystems } from './systems';

interface SeedOptions {
  serverUrl: string;
  /** Runs the server's CLI. Resolves to its stdout, or rejects with its stderr. */
  runCli: (cliArguments: string[]) => Promise<string>;
}

/** Creates the organization too, unless it exists. */
async function createApiKey(
  { runCli }: SeedOptions,
  organizationKey: OrganizationKey,
): Promise<string> {
  const { id, name } = DEMO_ORGANIZATIONS[organizationKey];
  await runCli([
    'create-organization',
    '--id',
    id,
    '--name',
    name,
    '--time-zone=Europe/London',
  ]).catch((error: unknown) => {
    if (!String(error).includes('already exists')) throw error;
  });
  return (await runCli(['create-api-key', '--organization', id])).trim();
}

async function seedSystems(
  platform: ApiClient,
  technician: ApiClient,
  orgId: string,
): Promise<void> {
  const seedTimeMs = Date.now();
  const { items } = await platform.requestJson<Schema.SystemList>('GET', '/platform/systems');
  await Promise.all(
    listDemoSystems(orgId).map(async system => {
      if (!items.find(({ id }) => id === system.id)?.lastSeenAt) {
        await seedSystem(platform, system, seedTimeMs);
        await acknowledgePastAlarms(technician, system.id);
      }
      await seedReports({ platform, technician }, system.id, seedTimeMs);
    }),
  );
}

async function seedOrganization(
  options: SeedOptions,
  organizationKey: OrganizationKey,
): Promise<string> {
  const { serverUrl } = options;
  const orgId = DEMO_ORGANIZATIONS[organizationKey].id;
  const apiKey = await createApiKey(options, organizationKey);
  const platform = createApiClient(serverUrl, apiKey);
  const logins = Object.values(DEMO_LOGINS).filter(login => login.orgId === orgId);
  for (const { id, email, displayName, role, password } of logins) {
    const input: Schema.UserInput = { email, displayName, role, password };
    await platform.requestJson('PUT', `/platform/users/${id}`, input);
  }
  const technicianLogin = logins.find(login => login.role === 'technician');
  if (technicianLogin) {
    const tokens = await signIn(serverUrl, technicianLogin);
    const technician = createApiClient(serverUrl, tokens.access_token);
    await seedSystems(platform, technician, orgId);
    await technician.requestJson('POST', '/auth/sign-out');
  }
  return apiKey;
}

/**
 * Fills a running server through its CLI and HTTP API, and returns new API keys. A repeated run
 * restores the logins and adds what is missing; it keeps later readings and report edits.
 */
export async function seedDemoData(options: SeedOptions): Promise<DemoApiKeys> {
  const [main, second, empty] = await Promise.all([
    seedOrganization(options, 'main'),
    seedOrganization(options, 'second'),
    seedOrganization(options, 'empty'),
  ]);
  return { main, second, empty };
}
