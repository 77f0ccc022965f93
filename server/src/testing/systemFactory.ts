import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../durations.js';
import type { SystemInput } from '../modules/systems/schemas.js';
import type { ApiClient } from './apiClient.js';

type PointInput = SystemInput['points'][number];
type SystemOverrides = Partial<Omit<SystemInput, 'points'>> & {
  id?: string;
  points?: Partial<PointInput>[];
};

interface PlatformAccess {
  platformClient: ApiClient;
}

const PH_POINT = {
  name: 'pH',
  unit: 'pH',
  warnLow: 6.8,
  warnHigh: 7.8,
  alarmLow: 6.5,
  alarmHigh: 8.5,
};

function getSuccessBody(response: { status: number; body: unknown }): unknown {
  if (response.status !== 200) {
    throw new Error(`status ${response.status}, expected 200: ${JSON.stringify(response.body)}`);
  }
  return response.body;
}

/** Each entry of `points` overrides a pH point with a random id. The default is one such point. */
export function buildSystemInput({ points = [{}], ...overrides }: SystemOverrides = {}) {
  return {
    id: randomUUID(),
    name: 'Main pool',
    serialNumber: 'SN-1001',
    systemType: 'Pool dosing',
    installDate: '2024-05-17',
    customerName: 'Riverside Leisure Centre',
    addressText: '12 Mill Lane, Leeds',
    components: [],
    ...overrides,
    points: points.map(point => ({ id: randomUUID(), ...PH_POINT, ...point })),
  };
}

/** Stores a system through the platform API. `pointId` is the id of its first point. */
export async function createTestSystem(organization: PlatformAccess, overrides?: SystemOverrides) {
  const system = buildSystemInput(overrides);
  getSuccessBody(await organization.platformClient.put(`/platform/systems/${system.id}`, system));
  return { ...system, pointId: system.points[0]?.id };
}

export function getTimestampMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();
}

/** Posts one batch and returns the ingest result. `ts` defaults to the current time. */
export async function postReadings(
  organization: PlatformAccess,
  readings: { pointId: string; value: number; ts?: string | Date }[],
) {
  const batch = { readings: readings.map(reading => ({ ts: new Date(), ...reading })) };
  return getSuccessBody(await organization.platformClient.post('/platform/readings', batch));
}
