import { and, isNull, sql, type SQL } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import { points, pointStatusEnum } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { convertFromEpochMs, convertToEpochMs } from '../../database/time.js';
import { createArrayParameter } from '../../database/unnest.js';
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

export function getSystemIds(items: { systemId: string }[]): string[] {
  return [...new Set(items.map(item => item.systemId))];
}

/**
 * Locks the points that match `condition`. A point's lock guards its readings, rollups and alarms.
 * To prevent deadlocks, a transaction locks points first, then systems, each in id order.
 */
export async function lockPoints(
  transaction: TenantTransaction,
  condition: SQL | undefined,
): Promise<PointState[]> {
  // Drizzle's row mapping takes longer than this query, which returns thousands of rows.
  const { rows } = await transaction.execute<PointRow>(sql`
    select id, system_id as "systemId", archived_at is not null as "isArchived",
      warn_low as "warnLow", warn_high as "warnHigh",
      alarm_low as "alarmLow", alarm_high as "alarmHigh",
      ${convertToEpochMs(points.latestTs)} as "timeMs", latest_value as value
    from ${points} where ${condition}
    order by id for no key update`);
  // With `equalsAny`, the planner would spend milliseconds on an estimate for each id.
  const isOfLockedPoint = sql`(${alarms.systemId}, ${alarms.pointId}) in (select * from unnest(
    ${createArrayParameter('text', rows, row => row.systemId)},
    ${createArrayParameter('text', rows, row => row.id)}))`;
  const activeAlarms = await transaction
    .select()
    .from(alarms)
    .where(and(isOfLockedPoint, isNull(alarms.endedAt)));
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
  const getStatus = ({ point, reading }: PointUpdate) =>
    getPointStatus(reading.value, point.limits);
  await transaction.execute(sql`
    update ${points}
    set latest_ts = ${convertFromEpochMs(sql`time_ms`)}, latest_value = value, latest_status = status
    from unnest(
      ${createArrayParameter('text', updates, ({ point }) => point.id)},
      ${createArrayParameter('bigint', updates, ({ reading }) => reading.ts.getTime())},
      ${createArrayParameter('float8', updates, ({ reading }) => reading.value)},
      ${createArrayParameter(pointStatusEnum.enumName, updates, getStatus)}
    ) as updates (point_id, time_ms, value, status)
    where id = point_id`);
}
