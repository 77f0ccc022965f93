import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApiDocument from '../../server/openapi.json';
import { createApiClient } from '../../dev/demo/apiClient';

interface Operation {
  responses: Partial<
    Record<string, { content?: Partial<Record<string, { schema: object }>>; description: string }>
  >;
}

function findOperation(method: string, pathname: string): Operation | undefined {
  const paths: Record<string, Partial<Record<string, Operation>>> = openApiDocument.paths;
  const template = Object.keys(paths).find(candidate =>
    new RegExp(`^${candidate.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return template ? paths[template]?.[method.toLowerCase()] : undefined;
}

function assertMatchesSchema(body: unknown, schema: object, description: string): void {
  // Strict mode rejects `components`, which is not a JSON Schema keyword.
  const ajv = addFormats(new Ajv2020({ strict: false, allErrors: true, validateSchema: false }));
  if (!ajv.validate({ ...schema, components: openApiDocument.components }, body)) {
    throw new Error(`${description} violates its schema: ${ajv.errorsText()}`);
  }
}

/** Rejects unless server/openapi.json documents the status, media type and body of `response`. */
export async function readValidatedResponse(method: string, response: Response) {
  const { status, headers } = response;
  const { pathname } = new URL(response.url);
  const mediaType = headers.get('Content-Type')?.split(';')[0] ?? '';
  const description = `response ${status} (${mediaType}) of ${method} ${pathname}`;
  const responses = findOperation(method, pathname)?.responses;
  const definition = responses?.[status] ?? (response.ok ? undefined : responses?.default);
  const schema = definition?.content?.[mediaType]?.schema;
  if (!definition || (definition.content && !schema))
    throw new Error(`${description} is not documented`);
  if (!schema || mediaType !== 'application/json') {
    return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
  }
  const body: unknown = await response.json();
  assertMatchesSchema(body, schema, description);
  return { status, headers, body };
}

/** An API client that validates each response against the contract. */
export function createContractClient(serverUrl: string, bearerToken: string) {
  const client = createApiClient(serverUrl, bearerToken);
  return {
    sendRequest: async (method: string, path: string, body?: object) =>
      readValidatedResponse(method, await client.sendRequest(method, path, body)),
  };
}
