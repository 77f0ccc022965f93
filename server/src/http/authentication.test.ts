import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { apiKeys } from '../database/schema/organizations.js';
import { createApiClient } from '../testing/apiClient.js';
import {
  buildValidInput,
  callOperation,
  getAuthorizedClient,
  listOperations,
} from '../testing/operations.js';
import { createTestOrganization } from '../testing/organizationFactory.js';
import { createPopulatedOrganization } from '../testing/populatedOrganization.js';
import { dumpOrganization } from '../testing/tenantTables.js';
import { startTestServer } from '../testing/testServer.js';

/** A viewer may call these writes, which affect only the viewer's own session. */
const SESSION_WRITES = ['signOut', 'putPushRegistration', 'deletePushRegistration'];

const EMPTY_LIST = { status: 200, body: { items: [] } };

/** The operations that answer a request about another organisation with something other than 404. */
const FOREIGN_RESPONSES = {
  putSystem: { status: 409 },
  putUser: { status: 409 },
  ingestReadings: { body: { acceptedCount: 0, rejectedReadings: [{ code: 'unknown_point' }] } },
  listSystems: EMPTY_LIST,
  listPlatformSystems: EMPTY_LIST,
  listReports: EMPTY_LIST,
  listPlatformReports: EMPTY_LIST,
  getSyncPage: EMPTY_LIST,
};

const OPERATIONS_WITHOUT_IDS = [
  ...SESSION_WRITES,
  'getCurrentUser',
  'listEvents',
  'listPlatformEvents',
];

const server = await startTestServer();
const owner = await createPopulatedOrganization(server);
const allOperations = await listOperations(server.url);
const operations = allOperations.filter(operation => operation.securityScheme);
const appOperations = operations.filter(operation => operation.securityScheme === 'accessToken');
const platformOperations = operations.filter(operation => operation.securityScheme === 'apiKey');

function excludeOperations(candidates, operationIds) {
  return candidates.filter(operation => !operationIds.includes(operation.operationId));
}

async function sendValidRequest(client, operation, organization = owner) {
  return callOperation(client, operation, await buildValidInput(operation, organization));
}

it('declares only the token endpoints and the health check as public', () => {
  const publicPaths = allOperations.filter(item => !item.securityScheme).map(item => item.path);

  expect(publicPaths.sort()).toEqual(['/auth/refresh', '/auth/token', '/health']);
});

describe.each(operations)('$operationId', operation => {
  it("succeeds with the owner's credential", async () => {
    const organization =
      operation.method === 'GET' ? owner : await createPopulatedOrganization(server);
    const client = getAuthorizedClient(operation, organization);

    const response = await sendValidRequest(client, operation, organization);

    expect(response.status, response.body?.message).toBeLessThan(300);
  });

  it.each([
    ['no credential', undefined],
    ['an unknown credential', 'unknown'],
    [
      'the other kind of credential',
      operation.securityScheme === 'apiKey' ? owner.technicianClient.accessToken : owner.apiKey,
    ],
  ])('returns 401 for %s', async (_title, credential) => {
    const response = await sendValidRequest(createApiClient(server.url, credential), operation);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

it.each(excludeOperations(operations, OPERATIONS_WITHOUT_IDS))(
  "$operationId neither reads nor changes another organisation's entities",
  async operation => {
    const client = getAuthorizedClient(operation, await createTestOrganization(server));
    const expectedRows = await dumpOrganization(server.database, owner.orgId);

    const response = await sendValidRequest(client, operation);

    expect(response).toMatchObject(FOREIGN_RESPONSES[operation.operationId] ?? { status: 404 });
    expect(await dumpOrganization(server.database, owner.orgId)).toEqual(expectedRows);
  },
);

it.each(excludeOperations(appOperations, SESSION_WRITES))(
  '$operationId allows a viewer only if it is a read',
  async operation => {
    const response = await sendValidRequest(owner.viewerClient, operation);

    expect(response.status).toBe(operation.method === 'GET' ? 200 : 403);
  },
);

it.each(platformOperations)(
  '$operationId allows the scope "readings" only if it ingests readings',
  async operation => {
    const { orgId, platformClient } = await createTestOrganization(server);
    await server.database
      .update(apiKeys)
      .set({ scope: 'readings' })
      .where(eq(apiKeys.orgId, orgId));

    const response = await sendValidRequest(platformClient, operation);

    expect(response.status).toBe(operation.operationId === 'ingestReadings' ? 200 : 403);
  },
);
