import { once } from 'node:events';
import { request } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  buildValidInput,
  callOperation,
  getAuthorizedClient,
  listOperations,
} from '../testing/operations.js';
import { createPopulatedOrganization } from '../testing/populatedOrganization.js';
import { dumpOrganization } from '../testing/tenantTables.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
const organization = await createPopulatedOrganization(server);
const initialRows = await dumpOrganization(server.database, organization.orgId);
const operations = (await listOperations(server.url)).filter(item => item.securityScheme);

afterAll(async () => {
  expect(await dumpOrganization(server.database, organization.orgId)).toEqual(initialRows);
});

/** Returns `text` with a NUL and, when it is a date, with years that are out of range. */
function listInvalidTexts(text) {
  const years = /^\d{4}-\d\d-\d\d/.test(text) ? ['0000', '9999', '+275761'] : [];
  return [`${text}\0`, ...years.map(year => year + text.slice(4))];
}

/** Returns JSON texts of `body` in each of which one string, number or boolean is invalid. */
function listInvalidBodies(body) {
  const text = JSON.stringify(body);
  return [...text.matchAll(/(?<=":\[?)("[^"]*"|[-\d.]+|true)/g)].flatMap(match => {
    const invalidTexts = listInvalidTexts(String(JSON.parse(match[0])));
    return ['1e999', ...invalidTexts.map(value => JSON.stringify(value))].map(
      value => text.slice(0, match.index) + value + text.slice(match.index + match[0].length),
    );
  });
}

async function expectInvalidRequest(operation, overrides) {
  const input = { ...(await buildValidInput(operation, organization)), ...overrides };
  const client = getAuthorizedClient(operation, organization);

  const { status, body, headers } = await callOperation(client, operation, input);

  expect({ status, body }, JSON.stringify(overrides)).toEqual({
    status: 422,
    body: {
      code: expect.any(String),
      message: expect.any(String),
      requestId: headers.get('X-Request-Id'),
    },
  });
}

/** Sends the headers of a request whose body the caller may write, but never ends. */
function openRequest(method, path, headers) {
  const clientRequest = request(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${organization.apiKey}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  // Destroying an unfinished request emits an error.
  clientRequest.on('error', () => undefined).flushHeaders();
  onTestFinished(() => clientRequest.destroy());
  return clientRequest;
}

describe('status 422', () => {
  it.each(operations.filter(operation => operation.path.includes('{')))(
    '$operationId rejects NUL, broken encoding and excess length in each path id',
    async operation => {
      for (const [collection] of operation.path.matchAll(/\w+(?=\/\{)/g)) {
        for (const id of ['a%00b', '%E0%A4%A', 'a'.repeat(65)]) {
          const idByCollection = { ...organization.idByCollection, [collection]: id };
          await expectInvalidRequest(operation, { idByCollection });
        }
      }
    },
  );

  it.each(operations.filter(operation => operation.queryNames.length > 0))(
    '$operationId rejects NUL and -1e999 in each query parameter',
    async operation => {
      const { query } = await buildValidInput(operation, organization);
      for (const name of operation.queryNames) {
        for (const value of ['-1e999', ...listInvalidTexts(query?.[name] ?? 'a')]) {
          await expectInvalidRequest(operation, { query: { ...query, [name]: value } });
        }
      }
    },
  );

  const jsonOperations = operations.filter(operation => operation.mediaType === 'application/json');

  it.each(jsonOperations)('$operationId rejects a body that is no JSON object', async operation => {
    for (const json of ['{"name":', 'null', '[]', '"text"', '['.repeat(100_000)]) {
      await expectInvalidRequest(operation, { json });
    }
  });

  // Ingest answers 200 and rejects only the invalid reading.
  it.each(jsonOperations.filter(operation => operation.operationId !== 'ingestReadings'))(
    '$operationId rejects NUL, 1e999 and absurd dates in each JSON value',
    async operation => {
      const input = await buildValidInput(operation, organization);
      for (const json of listInvalidBodies(input.json)) {
        await expectInvalidRequest(operation, { json });
      }
    },
  );

  it.each(operations.filter(operation => operation.mediaType === 'multipart/form-data'))(
    '$operationId rejects NUL and absurd dates in each multipart field',
    async operation => {
      const { formFields } = await buildValidInput(operation, organization);
      for (const [name, validValue] of Object.entries(formFields)) {
        for (const value of listInvalidTexts(String(validValue))) {
          await expectInvalidRequest(operation, { formFields: { ...formFields, [name]: value } });
        }
      }
    },
  );

  it('is logged, instead of a server error, when the client disconnects', async () => {
    const clientRequest = openRequest('POST', '/auth/token', { Expect: '100-continue' });
    await once(clientRequest, 'continue');

    clientRequest.destroy();

    await expect
      .poll(() => server.logLines.at(-1), { timeout: 30_000 })
      .toContain('"path":"/auth/token","status":422');
  });
});

describe('status 413', () => {
  it.each([
    ['PUT', '/platform/users/dana', 1_000_001],
    ['POST', '/platform/readings', 4_000_001],
  ])('%s %s refuses a declared %i bytes before receiving any', async (method, path, size) => {
    const [response] = await once(
      openRequest(method, path, { 'Content-Length': size }),
      'response',
    );

    expect(response.statusCode).toBe(413);
    expect(await readJson(response)).toMatchObject({ code: 'body_too_large' });
  });

  it('refuses a chunked body as soon as it exceeds the limit', async () => {
    const clientRequest = openRequest('PUT', '/platform/users/dana');
    clientRequest.write(' '.repeat(1_000_001));

    const [response] = await once(clientRequest, 'response');

    expect(response.statusCode).toBe(413);
  });
});

it('returns 415 for a JSON body with another Content-Type', async () => {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };

  const response = await organization.platformClient.put('/platform/users/dana', {}, headers);

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media_type' } });
});
