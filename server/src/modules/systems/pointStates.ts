import { and, isNull, sql, type SQL } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import { latestReadings } from '../../database/schema/readings.js';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertToEpochMs } from '../../database/time.js';
import { equalsAny, unnestRows } from '../../database/unnest.js';
import type { MonitoredPoint, TimedValue } from '../alarms/evaluation.js';
import type { Limits } from './schemas.js';
import { getPointStatus } from './status.js';

export interface PointState extends MonitoredPoint {
  isArchived: boolean;
}

type PointRow = Limits &
  Pick<PointState, 'id' | 'systemId' | 'isArchived'> &
  ({ timeMs: number; value: number } | { timeMs: null; value: null });

export interface PointUpdate {
  point: PointState;
  reading: TimedValue;
}

/** The caller must hold the locks of `systemIds`; `condition` narrows their points. */
export async function loadPointStates(
  transaction: TenantTransaction,
  systemIds: string[],
  condition?: SQL,
): Promise<PointState[]> {
  // Drizzle's row mapping takes longer than this query, which returns thousands of rows.
  const { rows } = await transaction.execute<PointRow>(sql`
    select id, points.system_id as "systemId", archived_at is not null as "isArchived",
      warn_low as "warnLow", warn_high as "warnHigh",
      alarm_low as "alarmLow", alarm_high as "alarmHigh",
      ${convertToEpochMs(latestReadings.ts)} as "timeMs", value
    from ${points} left join ${latestReadings} on point_id = id
    where ${and(equalsAny(points.systemId, systemIds), condition)}`);
  const activeAlarms = await transaction
    .select()
    .from(alarms)
    .where(and(equalsAny(alarms.systemId, systemIds), isNull(alarms.endedAt)));
  const alarmsByPointId = new Map(activeAlarms.map(alarm => [alarm.pointId, alarm]));
  return rows.map(row => ({
    id: row.id,
    systemId: row.systemId,
    isArchived: row.isArchived,
    limits: row,
    latestReading: row.timeMs === null ? null : { ts: new Date(row.timeMs), value: row.value },
    activeAlarm: alarmsByPointId.get(row.id) ?? null,
  }));
}

/** Stores each `reading` as its point's latest, with its status under the point's limits. */
export async function saveLatestReadings(
  transaction: TenantTransaction,
  updates: PointUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  const rows = updates.map(({ point, reading }) => ({
    orgId: transaction.orgId,
    pointId: point.id,
    systemId: point.systemId,
    ts: reading.ts,
    value: reading.value,
    status: point.isArchived ? null : getPointStatus(reading.value, point.limits),
  }));
  await transaction
    .insert(latestReadings)
    .select(unnestRows(latestReadings, rows))
    .onConflictDoUpdate({
      target: [latestReadings.orgId, latestReadings.pointId],
      set: { ts: sql`excluded.ts`, value: sql`excluded.value`, status: sql`excluded.status` },
    });
}
