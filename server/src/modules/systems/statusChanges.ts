import { and, isNotNull, or } from 'drizzle-orm';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { NewEvent } from '../events/append.js';
import { lockSystems } from './access.js';
import { loadSystemStatuses } from './activity.js';
import { getSystemIds, saveLatestReadings, type PointUpdate } from './pointStates.js';
import type { PointStatus } from './schemas.js';
import { getPointStatus, isReadingStale } from './status.js';
import { createSystemEvent } from './systemEvents.js';

const STATUS_DESCRIPTIONS: Record<PointStatus, string> = {
  ok: 'is OK',
  warning: 'has a warning',
  alarm: 'is in alarm',
};

function canChangeSystemStatus({ point, reading }: PointUpdate, now: Date): boolean {
  const { latestReading } = point;
  return (
    !latestReading ||
    isReadingStale(latestReading.ts, now) !== isReadingStale(reading.ts, now) ||
    getPointStatus(latestReading.value, point.limits) !==
      getPointStatus(reading.value, point.limits)
  );
}

function matchSystemsOf(updates: PointUpdate[]) {
  return equalsAny(systems.id, getSystemIds(updates.map(update => update.point)));
}

/** Stores the new latest readings, and returns an event for each system whose status they change. */
export async function applyPointUpdates(
  transaction: TenantTransaction,
  updates: PointUpdate[],
  now: Date,
): Promise<NewEvent[]> {
  // Other systems stay unlocked, so that batches with different points of one system run in parallel.
  const candidates = await lockSystems(
    transaction,
    and(
      matchSystemsOf(updates),
      or(
        isNotNull(systems.offlineDetectedAt),
        matchSystemsOf(updates.filter(update => canChangeSystemStatus(update, now))),
      ),
    ),
  );
  const candidateIds = candidates.map(system => system.id);
  const getPreviousStatus = await loadSystemStatuses(transaction, candidateIds, now);
  await saveLatestReadings(transaction, updates);
  const getStatus = await loadSystemStatuses(transaction, candidateIds, now);

  const statusEvents = candidates.flatMap(system => {
    const systemStatus = getStatus(system.id);
    if (systemStatus === 'offline') return [];
    if (system.offlineDetectedAt) {
      return { ...createSystemEvent('system_online', system, 'is back online'), systemStatus };
    }
    if (systemStatus === getPreviousStatus(system.id)) return [];
    return {
      ...createSystemEvent('system_changed', system, STATUS_DESCRIPTIONS[systemStatus]),
      systemStatus,
    };
  });
  const onlineIds = statusEvents
    .filter(event => event.type === 'system_online')
    .map(event => event.systemId);
  if (onlineIds.length > 0) {
    await transaction
      .update(systems)
      .set({ offlineDetectedAt: null })
      .where(equalsAny(systems.id, onlineIds));
  }
  return statusEvents;
}
