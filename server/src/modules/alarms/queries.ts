import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import { points } from '../../database/schema/systems.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { Alarm } from './schemas.js';

/** Lists the alarms that match `condition`, newest first. */
export async function listAlarms(
  transaction: TenantTransaction,
  condition: SQL | undefined,
  limit?: number,
): Promise<Alarm[]> {
  const query = transaction
    .select({
      id: alarms.id,
      systemId: alarms.systemId,
      pointId: alarms.pointId,
      pointName: points.name,
      unit: points.unit,
      decimalPlaces: points.decimalPlaces,
      direction: alarms.direction,
      limitValue: alarms.limitValue,
      extremeValue: alarms.extremeValue,
      startedAt: alarms.startedAt,
      endedAt: alarms.endedAt,
      acknowledgedBy: alarms.acknowledgedBy,
      acknowledgedAt: alarms.acknowledgedAt,
    })
    .from(alarms)
    .innerJoin(points, eq(points.id, alarms.pointId))
    .where(condition)
    .orderBy(desc(alarms.startedAt), desc(alarms.id));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(row => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
  }));
}

export function listActiveAlarms(
  transaction: TenantTransaction,
  systemIds: string[],
): Promise<Alarm[]> {
  return listAlarms(
    transaction,
    and(equalsAny(alarms.systemId, systemIds), isNull(alarms.endedAt)),
  );
}

export async function listAlarmsByIds(
  transaction: TenantTransaction,
  alarmIds: string[],
): Promise<Alarm[]> {
  return alarmIds.length > 0 ? listAlarms(transaction, equalsAny(alarms.id, alarmIds)) : [];
}
