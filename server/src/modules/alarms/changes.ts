import { eq, sql } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import { points, systems } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny, unnestRows } from '../../database/unnest.js';
import { HOUR_MS } from '../../durations.js';
import type { NewEvent } from '../events/append.js';
import type { AlarmChange, CloseReason } from './evaluation.js';
import { describeViolation } from './text.js';

/** An alarm that is backfilled longer than this after its end notifies nobody. */
const MAX_NOTIFICATION_DELAY_MS = HOUR_MS;

const CLOSE_DESCRIPTIONS: Record<CloseReason, string> = {
  recovered: 'is back within its alarm limits',
  replaced: 'alarm was replaced by a new one',
  limits_changed: 'is within its new alarm limits',
  archived: 'is no longer monitored',
};

interface PointLabels {
  name: string;
  unit: string;
  decimalPlaces: number;
  systemName: string;
  addressText: string;
}

async function loadPointLabels(
  transaction: TenantTransaction,
  pointIds: string[],
): Promise<Map<string, PointLabels>> {
  if (pointIds.length === 0) return new Map();
  const rows = await transaction
    .select({
      id: points.id,
      name: points.name,
      unit: points.unit,
      decimalPlaces: points.decimalPlaces,
      systemName: systems.name,
      addressText: systems.addressText,
    })
    .from(points)
    .innerJoin(systems, eq(systems.id, points.systemId))
    .where(equalsAny(points.id, pointIds));
  return new Map(rows.map(row => [row.id, row]));
}

function createAlarmEvents(
  { alarm, openingValue, closeReason }: AlarmChange,
  labels: PointLabels,
  now: Date,
): NewEvent[] {
  const { id: alarmId, systemId, pointId, endedAt } = alarm;
  const commonFields = { alarmId, systemId, pointId, body: labels.addressText };
  const alarmEvents: NewEvent[] = [];
  if (openingValue !== undefined) {
    alarmEvents.push({
      ...commonFields,
      type: 'alarm_opened',
      title: `${labels.systemName}: ${describeViolation(labels, openingValue, alarm)}`,
      isNotificationSuppressed:
        endedAt !== null && now.getTime() - endedAt.getTime() > MAX_NOTIFICATION_DELAY_MS,
    });
  }
  if (closeReason) {
    alarmEvents.push({
      ...commonFields,
      type: 'alarm_closed',
      title: `${labels.systemName}: ${labels.name} ${CLOSE_DESCRIPTIONS[closeReason]}`,
    });
  }
  return alarmEvents;
}

/**
 * Stores `changes` and returns their events for the caller to append. The caller must hold the
 * locks of their systems, and a point's closed alarm must precede its new one.
 */
export async function saveAlarmChanges(
  transaction: TenantTransaction,
  changes: AlarmChange[],
  now: Date,
): Promise<NewEvent[]> {
  if (changes.length === 0) return [];
  const rows = changes.map(({ alarm }) => ({ ...alarm, orgId: transaction.orgId }));
  await transaction
    .insert(alarms)
    .select(unnestRows(alarms, rows))
    .onConflictDoUpdate({
      target: [alarms.orgId, alarms.id],
      set: {
        limitValue: sql`excluded.limit_value`,
        extremeValue: sql`excluded.extreme_value`,
        recoveryStartedAt: sql`excluded.recovery_started_at`,
        endedAt: sql`excluded.ended_at`,
      },
    });
  const transitions = changes.filter(
    change => change.openingValue !== undefined || change.closeReason,
  );
  const labelsByPointId = await loadPointLabels(
    transaction,
    transitions.map(({ alarm }) => alarm.pointId),
  );
  return transitions.flatMap(change => {
    const labels = labelsByPointId.get(change.alarm.pointId);
    return labels ? createAlarmEvents(change, labels, now) : [];
  });
}
