import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from './apiClient.js';
import { buildFormData, createJpeg, createPdf } from './fileFactory.js';
import { PUSH_REGISTRATION, type PopulatedOrganization } from './populatedOrganization.js';
import { buildReportInput } from './recordFactory.js';

interface OperationObject {
  operationId: string;
  security?: object[];
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, unknown> };
}

interface RequestInput {
  idByCollection?: Record<string, string>;
  query?: Record<string, string>;
  json?: unknown;
  formFields?: Record<string, string | Buffer>;
}

type Operation = Awaited<ReturnType<typeof listOperations>>[number];

/** Lists the operations of the OpenAPI document that the server at `baseUrl` serves. */
export async function listOperations(baseUrl: string) {
  const { body } = await createApiClient(baseUrl).get('/openapi.json');
  const { paths } = body as { paths: Record<string, Record<string, OperationObject>> };
  return Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, { parameters = [], ...operation }]) => ({
      operationId: operation.operationId,
      method: method.toUpperCase(),
      path,
      securityScheme: Object.keys(operation.security?.[0] ?? {})[0],
      mediaType: Object.keys(operation.requestBody?.content ?? {})[0],
      queryNames: parameters.filter(item => item.in === 'query').map(item => item.name),
    })),
  );
}

/** Builds input with which `operation` succeeds on the entities of `organization`. */
export async function buildValidInput(
  { operationId }: Operation,
  organization: PopulatedOrganization,
): Promise<RequestInput> {
  const { systems: systemId, points: pointId, users: userId } = organization.idByCollection;
  const now = new Date().toISOString();
  const reportPatch = { findings: 'No leaks.', checklist: [{ label: 'Leaks', done: true }] };
  const documentFields = { systemId, category: 'log', title: 'Log', createdAt: now };
  const inputByOperationId: Record<string, RequestInput> = {
    addPhoto: {
      formFields: { id: randomUUID(), takenAt: now, caption: 'Pump', file: await createJpeg() },
    },
    closeReport: {
      idByCollection: { reports: organization.submittedReportId },
      formFields: { file: createPdf() },
    },
    createReport: { json: { ...buildReportInput(systemId), createdBy: undefined, createdAt: now } },
    deleteReport: { idByCollection: { reports: organization.emptyReportId } },
    getSensorSnapshot: { query: { at: now } },
    ingestReadings: { json: { readings: [{ pointId, ts: now, value: 7.2 }] } },
    listPlatformReports: { query: { systemId } },
    listReports: { query: { systemId } },
    putDocument: { formFields: { ...documentFields, file: createPdf() } },
    putPushRegistration: { json: PUSH_REGISTRATION },
    putReference: { json: { value: 7.25, measuredAt: now } },
    putReport: { json: { ...buildReportInput(systemId), id: undefined, createdAt: now } },
    putSystem: { json: { ...organization.system, id: undefined, pointId: undefined, name: 'Spa' } },
    putUser: { json: { email: `${userId}@example.com`, displayName: 'Dana', role: 'viewer' } },
    submitReport: { json: { arrivedAt: now, finishedAt: now } },
    updatePlatformReport: { json: reportPatch },
    updateReport: { json: reportPatch },
  };
  const input = inputByOperationId[operationId];
  return { ...input, idByCollection: { ...organization.idByCollection, ...input?.idByCollection } };
}

/** Returns the client of `organization` whose credential `operation` accepts. */
export function getAuthorizedClient(operation: Operation, organization: PopulatedOrganization) {
  return operation.securityScheme === 'apiKey'
    ? organization.platformClient
    : organization.technicianClient;
}

export function callOperation(client: ApiClient, operation: Operation, input: RequestInput) {
  const path = operation.path.replace(
    /(\w+)\/\{\w+\}/g,
    (_match, collection: string) => `${collection}/${input.idByCollection?.[collection]}`,
  );
  const query = new URLSearchParams(input.query).toString();
  const body = input.formFields ? buildFormData(input.formFields) : input.json;
  return client.sendRequest(operation.method, `${path}?${query}`, body);
}
