import { Client } from 'pg';
import { DEMO_LOGINS, type DemoApiKeys, type DemoLogin } from '../../dev/demo/logins';
import { seedDemoData } from '../../dev/demo/seed';
import { signIn } from '../../dev/demo/signIn';
import { startInMemoryApi } from '../../dev/scripts/inMemoryApi';
import { test as base } from '../support/serverFixtures';
import { createContractClient } from './client';

const SEED_TIMEOUT_MS = 300_000;

type ClientFixtures = Record<
  'technician' | 'viewer' | 'platform',
  ReturnType<typeof createContractClient>
>;

interface ServerFixtures {
  demoServer: { url: string; apiKeys: DemoApiKeys };
}

async function createSignedInClient(serverUrl: string, login: DemoLogin) {
  return createContractClient(serverUrl, (await signIn(serverUrl, login)).access_token);
}

const inMemoryServerTest = base.extend<ClientFixtures, ServerFixtures>({
  demoServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const { url, apiKeys, listener } = await startInMemoryApi();
      await use({ url, apiKeys });
      listener.close();
    },
    { scope: 'worker' },
  ],
  technician: async ({ demoServer }, use) =>
    use(await createSignedInClient(demoServer.url, DEMO_LOGINS.technician)),
  viewer: async ({ demoServer }, use) =>
    use(await createSignedInClient(demoServer.url, DEMO_LOGINS.viewer)),
  platform: ({ demoServer }, use) =>
    use(createContractClient(demoServer.url, demoServer.apiKeys.main)),
});

const realServerTest = inMemoryServerTest.extend({
  demoServer: [
    async ({ stack }, use) => {
      // All workers share one server, so their seed runs are serialized.
      const lockConnection = new Client(stack.databaseUrl);
      await lockConnection.connect();
      await lockConnection.query("select pg_advisory_lock(hashtext('demo_seed'))");
      const apiKeys = await seedDemoData(stack).finally(() => lockConnection.end());
      await use({ url: stack.serverUrl, apiKeys });
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],
});

/** Declares the same tests for both servers. Tests share the demo data and run in any order. */
export function describeEachServer(declareTests: (test: typeof realServerTest) => void): void {
  base.describe('in-memory server', () => declareTests(inMemoryServerTest));
  base.describe('real server', () => declareTests(realServerTest));
}
