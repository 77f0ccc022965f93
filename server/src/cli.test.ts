import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from './testing/apiClient.js';
import { createTestOrganization } from './testing/organizationFactory.js';
import { spawnEntryPoint } from './testing/serverProcess.js';
import { createTemporaryDatabase } from './testing/temporaryDatabase.js';
import { startTestServer } from './testing/testServer.js';

const server = await startTestServer();
const existingOrganization = await createTestOrganization(server);

function runCommand(commandLine, databaseUrl = server.config.databaseUrl) {
  const commandArguments = ['src/cli.ts', ...commandLine.split(' ')];
  return spawnEntryPoint(commandArguments, { DATABASE_URL: databaseUrl }).exit;
}

it('migrates an empty database from two processes at once', async () => {
  const { url, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);

  const results = await Promise.all([runCommand('migrate', url), runCommand('migrate', url)]);

  expect(results.map(result => result.exitCode)).toEqual([0, 0]);
  expect((await runCommand('list-api-keys', url)).exitCode).toBe(0);
});

it.each([
  ['', 200],
  [' --scope readings', 403],
])('prints a key for options "%s" that lists systems with status %i', async (options, expected) => {
  const orgId = randomUUID();
  await runCommand(`create-organization --id ${orgId} --name Acme --time-zone Europe/Berlin`);

  const { stdout } = await runCommand(`create-api-key --organization ${orgId}${options}`);

  const response = await createApiClient(server.url, stdout.trim()).get('/platform/systems');
  expect(response.status).toBe(expected);
});

it('revokes the key whose id the list shows', async () => {
  const { orgId, platformClient } = await createTestOrganization(server);
  const { stdout } = await runCommand(`list-api-keys --organization ${orgId}`);
  const [keyId] = stdout.split('\n')[1].split('\t');

  await runCommand(`revoke-api-key --id ${keyId}`);

  expect((await platformClient.get('/platform/systems')).status).toBe(401);
});

it.each([
  ['already exists', `create-organization --id ${existingOrganization.orgId} --name Acme`],
  ['a/b', 'create-organization --id a/b --name Acme'],
  ['IANA time zone', 'create-organization --id acme --name Acme --time-zone Berlin'],
  ['organization "unknown"', 'create-api-key --organization unknown'],
  ['API key id "unknown"', 'revoke-api-key --id unknown'],
])('exits with 1 and one line that contains: %s', async (expectedText, commandLine) => {
  const { exitCode, stderr } = await runCommand(commandLine);

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
});
