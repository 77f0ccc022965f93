import type { StackAddresses } from '../../../e2e/support/stack';
import { seedDemoData } from '../../demo/seed';
import { startSimulator } from '../../demo/simulator';
import { createCliRunner } from '../../scripts/apiServer';
import { createProcessGroup } from '../../scripts/processGroup';

/** All tests share the demo data, so one that writes to the server uses `organization` instead. */
export default async function startDemo() {
  const { serverUrl, databaseUrl } = JSON.parse(process.env.E2E_STACK ?? '') as StackAddresses;
  const runCli = createCliRunner(createProcessGroup(), databaseUrl);
  const apiKeys = await seedDemoData({ serverUrl, runCli });
  return startSimulator({ serverUrl, apiKeys }).stopSimulator;
}
