import { randomBytes } from 'node:crypto';
import { createFileForm, type ApiClient } from '../../dev/demo/apiClient';
import { renderPdf } from '../../dev/demo/documents/pdf';
import type {
  PlatformReportInput,
  SystemInput,
  UserInput,
} from '../../src/networking/generated/api';

const PH_LIMITS = { alarmLow: 6.5, warnLow: 6.8, warnHigh: 7.8, alarmHigh: 8.5 };

type Overrides<Input> = Partial<Input & { id: string }>;

/** System ids and emails are unique across organizations, and all tests share one database. */
function generateId(prefix: string): string {
  return `${prefix}-${randomBytes(5).toString('hex')}`;
}

/** Each factory writes through the platform API and resolves with what it sent. */
export function createFactories(platform: ApiClient) {
  async function putResource<Input extends { id: string }>(collection: string, input: Input) {
    const { id, ...body } = input;
    await platform.requestJson('PUT', `/platform/${collection}/${id}`, body);
    return input;
  }

  function createUser(overrides: Overrides<UserInput> = {}) {
    return putResource('users', {
      id: generateId('U'),
      email: `${generateId('user')}@example.com`,
      displayName: 'Alex Morgan',
      role: 'technician',
      password: generateId('password'),
      ...overrides,
    });
  }

  /** By default it has one pH point, `pointId`, and no reading. */
  async function createSystem(overrides: Overrides<SystemInput> = {}) {
    const system = await putResource('systems', {
      id: generateId('S'),
      name: 'Main pool',
      serialNumber: 'DS-2024-0117',
      systemType: 'Pool dosing station',
      installDate: '2024-03-14',
      customerName: 'Riverside Leisure',
      addressText: 'Leisure centre, plant room 1',
      components: [{ id: generateId('C'), name: 'Acid dosing pump', componentType: 'Pump' }],
      points: [{ id: generateId('P'), name: 'pH', unit: '', ...PH_LIMITS }],
      ...overrides,
    });
    return { ...system, pointId: system.points[0]?.id };
  }

  function createReport(systemId: string, overrides: Overrides<PlatformReportInput> = {}) {
    return putResource('reports', {
      id: generateId('R'),
      systemId,
      type: 'service',
      title: 'Quarterly service',
      createdBy: 'Service desk',
      checklist: [{ label: 'Clean the injection valve' }],
      ...overrides,
    });
  }

  /** Without `bytes`, the file is a PDF of three pages. */
  async function createDocument(
    systemId: string,
    overrides: Overrides<{ category: string; title: string; bytes: Uint8Array }> = {},
  ) {
    const { id = generateId('D'), category = 'document', title = 'Operating manual' } = overrides;
    const pages = ['Safety', 'Operation', 'Maintenance'].map(heading => [{ heading }]);
    const bytes = overrides.bytes ?? (await renderPdf({ title: 'Manual', subtitle: id, pages }));
    const form = createFileForm({ systemId, category, title }, bytes, 'application/pdf');
    await platform.requestJson('PUT', `/platform/documents/${id}`, form);
    return { id, systemId, category, title, bytes };
  }

  async function sendReading(pointId: string, value: number, ts = new Date()): Promise<void> {
    const result = await platform.requestJson<{ acceptedCount: number }>(
      'POST',
      '/platform/readings',
      { readings: [{ pointId, ts, value }] },
    );
    if (result.acceptedCount !== 1) {
      throw new Error(`reading of point "${pointId}" was not accepted: ${JSON.stringify(result)}`);
    }
  }

  return { createUser, createSystem, createReport, createDocument, sendReading };
}
