import { test as base } from '@playwright/test';
import { createCliRunner } from '../../dev/scripts/apiServer';
import { createProcessGroup } from '../../dev/scripts/processGroup';
import type { StackAddresses } from './stack';
import { createOrganization, type Organization } from './organization';

interface TestFixtures {
  organization: Organization;
  otherOrganization: Organization;
}

interface WorkerFixtures {
  stack: StackAddresses & { runCli: ReturnType<typeof createCliRunner> };
}

/** For tests that need the real server and no browser. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const addresses = JSON.parse(process.env.E2E_STACK ?? '') as StackAddresses;
      const processes = createProcessGroup();
      await use({ ...addresses, runCli: createCliRunner(processes, addresses.databaseUrl) });
      await processes.stopAll();
    },
    { scope: 'worker' },
  ],
  organization: async ({ stack }, use) => use(await createOrganization(stack)),
  otherOrganization: async ({ stack }, use) => use(await createOrganization(stack)),
});
