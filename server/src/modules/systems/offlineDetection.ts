import { and, isNull, lt, or } from 'drizzle-orm';
import { systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import { HOUR_MS } from '../../durations.js';
import { appendEvents } from '../events/append.js';
import { lockSystems, type LockedSystem } from './access.js';
import { selectSystemActivity } from './activity.js';
import { getSystemStatus } from './status.js';
import { createSystemEvent } from './systemEvents.js';

const MIN_NOTIFICATION_INTERVAL_MS = 6 * HOUR_MS;

/** Excludes systems that have never sent a reading. */
async function listOfflineSystemIds(
  transaction: TenantTransaction,
  now: Date,
  systemIds?: string[],
): Promise<string[]> {
  const rows = await selectSystemActivity(transaction, now, systemIds);
  return rows.filter(row => getSystemStatus(row, now) === 'offline').map(row => row.systemId);
}

async function lockOfflineSystems(
  transaction: TenantTransaction,
  now: Date,
): Promise<LockedSystem[]> {
  const candidateIds = await listOfflineSystemIds(transaction, now);
  if (candidateIds.length === 0) return [];
  const isOutageUnnotified = or(
    isNull(systems.offlineDetectedAt),
    isNull(systems.offlineNotifiedAt),
    lt(systems.offlineNotifiedAt, systems.offlineDetectedAt),
  );
  const candidates = await lockSystems(
    transaction,
    and(equalsAny(systems.id, candidateIds), isNull(systems.archivedAt), isOutageUnnotified),
  );
  // A reading may have been committed before the locks were acquired.
  const lockedIds = candidates.map(system => system.id);
  const offlineIds = new Set(await listOfflineSystemIds(transaction, now, lockedIds));
  return candidates.filter(system => offlineIds.has(system.id));
}

function isNotificationDue(
  { offlineDetectedAt, offlineNotifiedAt }: LockedSystem,
  now: Date,
): boolean {
  if (!offlineNotifiedAt) return true;
  const isOutageNotified = offlineDetectedAt !== null && offlineNotifiedAt >= offlineDetectedAt;
  return (
    !isOutageNotified && now.getTime() - offlineNotifiedAt.getTime() >= MIN_NOTIFICATION_INTERVAL_MS
  );
}

/**
 * Appends `system_offline` for each system that has gone offline. When the notification is
 * suppressed, a second event notifies as soon as it is allowed, if the system is still offline.
 */
export async function detectOfflineSystems(
  transaction: TenantTransaction,
  { now, canNotify }: { now: Date; canNotify: boolean },
): Promise<void> {
  const outages = (await lockOfflineSystems(transaction, now))
    .map(system => ({ system, shouldNotify: canNotify && isNotificationDue(system, now) }))
    .filter(({ system, shouldNotify }) => shouldNotify || !system.offlineDetectedAt);
  if (outages.length === 0) return;
  const detectedIds = outages.map(({ system }) => system.id);
  const notifiedIds = outages.filter(outage => outage.shouldNotify).map(({ system }) => system.id);
  await transaction
    .update(systems)
    .set({ offlineDetectedAt: now })
    .where(equalsAny(systems.id, detectedIds));
  await transaction
    .update(systems)
    .set({ offlineNotifiedAt: now })
    .where(equalsAny(systems.id, notifiedIds));
  await appendEvents(
    transaction,
    outages.map(({ system, shouldNotify }) => ({
      ...createSystemEvent('system_offline', system, 'is offline'),
      systemStatus: 'offline',
      isNotificationSuppressed: !shouldNotify,
    })),
  );
}
