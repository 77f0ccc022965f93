import { and, isNull } from 'drizzle-orm';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { MeasuringPoint } from './schemas.js';
import { isReadingStale } from './status.js';

export const limitColumns = {
  warnLow: points.warnLow,
  warnHigh: points.warnHigh,
  alarmLow: points.alarmLow,
  alarmHigh: points.alarmHigh,
};

/** Lists the non-archived points of `systemIds`, in each system's configured order. */
export async function listPoints(
  transaction: TenantTransaction,
  systemIds: string[],
): Promise<MeasuringPoint[]> {
  const now = new Date();
  const rows = await transaction
    .select({
      id: points.id,
      systemId: points.systemId,
      name: points.name,
      unit: points.unit,
      decimalPlaces: points.decimalPlaces,
      ...limitColumns,
      status: points.latestStatus,
      ts: points.latestTs,
      value: points.latestValue,
    })
    .from(points)
    .where(and(equalsAny(points.systemId, systemIds), isNull(points.archivedAt)))
    .orderBy(points.sortIndex);
  const onlineSystemIds = new Set(
    rows.filter(row => row.ts && !isReadingStale(row.ts, now)).map(row => row.systemId),
  );
  return rows.map(({ ts, value, ...point }) => ({
    ...point,
    latestReading: ts === null || value === null ? null : { ts: ts.toISOString(), value },
    isStale: ts !== null && isReadingStale(ts, now) && onlineSystemIds.has(point.systemId),
  }));
}
