import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { NewReport } from '../modules/reports/schemas.js';
import type { ApiClient } from './apiClient.js';
import { buildFormData, createJpeg, createPdf } from './fileFactory.js';
import { createTestOrganization } from './organizationFactory.js';
import { createTestSystem } from './systemFactory.js';
import type { TestServer } from './testServer.js';

type FormFields = Parameters<typeof buildFormData>[0];

/** A valid body for both `POST /reports` and `PUT /platform/reports/{id}`. */
export function buildReportInput(systemId: string, overrides?: Partial<NewReport>) {
  return {
    id: randomUUID(),
    systemId,
    type: 'service',
    title: 'Quarterly service',
    createdBy: 'Service desk',
    checklist: [{ label: 'Leaks' }, { label: 'Calibration' }],
    ...overrides,
  };
}

/** Creates an organisation with one system, and an open report that its technician started. */
export async function createReportFixture(
  server: TestServer,
  systemOverrides?: Parameters<typeof createTestSystem>[1],
) {
  const organization = await createTestOrganization(server);
  const system = await createTestSystem(organization, systemOverrides);
  const reportInput = buildReportInput(system.id);
  expect((await organization.technicianClient.post('/reports', reportInput)).status).toBe(201);
  return { ...organization, system, reportInput, reportPath: `/reports/${reportInput.id}` };
}

export async function submitWithFindings(
  technicianClient: ApiClient,
  reportPath: string,
  visitTimes?: object,
) {
  await technicianClient.patch(reportPath, { findings: 'Replaced the foot valve.' });
  return technicianClient.post(`${reportPath}/submit`, visitTimes);
}

export async function uploadPhoto(
  client: ApiClient,
  reportPath: string,
  fields?: FormFields,
  headers?: Record<string, string>,
) {
  const defaults = { id: randomUUID(), takenAt: '2026-03-05T09:30:00Z', file: await createJpeg() };
  return client.post(`${reportPath}/photos`, buildFormData({ ...defaults, ...fields }), headers);
}

export function uploadDocument(platformClient: ApiClient, documentId: string, fields: FormFields) {
  const defaults = { category: 'document', title: 'Operating manual', file: createPdf() };
  return platformClient.put(
    `/platform/documents/${documentId}`,
    buildFormData({ ...defaults, ...fields }),
  );
}
