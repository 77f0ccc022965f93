import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import { latestReadings } from '../../database/schema/readings.js';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny, unnestRows } from '../../database/unnest.js';
import type { MonitoredPoint, TimedValue } from '../alarms/evaluation.js';
import { limitColumns } from './points.js';
import { getPointStatus } from './status.js';

export interface PointState extends MonitoredPoint {
  archivedAt: Date | null;
}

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
  const pointRows = await transaction
    .select({
      id: points.id,
      systemId: points.systemId,
      ...limitColumns,
      archivedAt: points.archivedAt,
      latestReading: { ts: latestReadings.ts, value: latestReadings.value },
    })
    .from(points)
    .leftJoin(latestReadings, eq(latestReadings.pointId, points.id))
    .where(and(equalsAny(points.systemId, systemIds), condition));
  const activeAlarms = await transaction
    .select()
    .from(alarms)
    .where(and(equalsAny(alarms.systemId, systemIds), isNull(alarms.endedAt)));
  const alarmsByPointId = new Map(activeAlarms.map(alarm => [alarm.pointId, alarm]));
  return pointRows.map(point => ({ ...point, activeAlarm: alarmsByPointId.get(point.id) ?? null }));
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
    status: point.archivedAt ? null : getPointStatus(reading.value, point),
  }));
  await transaction
    .insert(latestReadings)
    .select(unnestRows(latestReadings, rows))
    .onConflictDoUpdate({
      target: [latestReadings.orgId, latestReadings.pointId],
      set: { ts: sql`excluded.ts`, value: sql`excluded.value`, status: sql`excluded.status` },
    });
}
