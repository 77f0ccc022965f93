import type * as Schema from '../../src/networking/generated/api';
import { MINUTE_MS } from '../../src/utils/durations';
import { createApiClient, type ApiClient } from './apiClient';
import { computeReading } from './curves';
import { listReadingTimes, postReadings, READING_INTERVAL_MS } from './gateway';
import type { DemoApiKeys } from './logins';
import { DEMO_POINTS, DEMO_SYSTEMS } from './systems';

const MANUAL_READING_HOLD_MS = 2 * MINUTE_MS;

interface SimulatorOptions {
  serverUrl: string;
  apiKeys: DemoApiKeys;
}

interface TickTimes {
  startedAtMs: number;
  nowMs: number;
}

function listMissingReadings(point: Schema.MeasuringPoint, { startedAtMs, nowMs }: TickTimes) {
  const demoPoint = DEMO_POINTS.find(({ id }) => id === point.id);
  if (!demoPoint || demoPoint.silentHours) return [];
  const latestMs = point.latestReading ? Date.parse(point.latestReading.ts) : 0;
  // Simulated timestamps are multiples of the interval, so any other was sent manually.
  const isManual = latestMs > startedAtMs && latestMs % READING_INTERVAL_MS !== 0;
  const afterMs = isManual ? latestMs + MANUAL_READING_HOLD_MS : latestMs;
  return listReadingTimes(nowMs, afterMs).map(timeMs => computeReading(demoPoint, timeMs));
}

async function updateOrganization(platform: ApiClient, times: TickTimes): Promise<void> {
  const systems = await platform.requestJson<Schema.SystemList>('GET', '/platform/systems');
  const pointLists = await Promise.all(
    systems.items
      .filter(system => DEMO_SYSTEMS.some(({ id }) => id === system.id))
      .map(({ id }) =>
        platform.requestJson<Schema.PointList>('GET', `/platform/systems/${id}/points`),
      ),
  );
  const points = pointLists.flatMap(({ items }) => items);
  await postReadings(
    platform,
    points.flatMap(point => listMissingReadings(point, times)),
  );
}

/**
 * Acts as the gateways of the demo systems. Each tick continues from the server's latest readings,
 * which fills any period in which the simulator or the server was stopped.
 */
export function startSimulator({ serverUrl, apiKeys }: SimulatorOptions) {
  const platforms = Object.values(apiKeys).map(apiKey => createApiClient(serverUrl, apiKey));
  const startedAtMs = Date.now();
  let hasLoggedFailure = false;
  let pendingTick: Promise<void> | undefined;

  async function runTick(): Promise<void> {
    try {
      const times = { startedAtMs, nowMs: Date.now() };
      for (const platform of platforms) await updateOrganization(platform, times);
      hasLoggedFailure = false;
    } catch (error) {
      if (!hasLoggedFailure)
        console.warn(`Simulator request to ${serverUrl} failed; retrying. ${String(error)}`);
      hasLoggedFailure = true;
    }
    pendingTick = undefined;
  }

  function startTick(): void {
    pendingTick ??= runTick();
  }

  startTick();
  const timer = setInterval(startTick, READING_INTERVAL_MS);
  return {
    stopSimulator: async (): Promise<void> => {
      clearInterval(timer);
      await pendingTick;
    },
  };
}
