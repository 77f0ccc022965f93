import { and, desc, eq, sql } from 'drizzle-orm';
import type { Alarm } from '../networking/generated/api';
import type { Transaction } from './database';
import { alarms } from './schema';
import { isOneOf, selectRows } from './statements';

export interface AlarmFilter {
  systemIds: string[];
  pointId?: string;
}

function matchFilter({ systemIds, pointId }: AlarmFilter) {
  return and(
    isOneOf(alarms.systemId, systemIds),
    pointId === undefined ? undefined : eq(alarms.pointId, pointId),
  );
}

/** Active alarms first, then newest first. */
export async function listAlarms(
  transaction: Transaction,
  filter: AlarmFilter,
  rowLimit: number,
): Promise<Alarm[]> {
  const rows = await transaction
    .select({ data: alarms.data })
    .from(alarms)
    .where(matchFilter(filter))
    .orderBy(desc(alarms.isActive), desc(alarms.startedAt), desc(alarms.id))
    .limit(rowLimit);
  return rows.map(row => row.data);
}

export async function listActiveAlarmIds(
  transaction: Transaction,
  filter: AlarmFilter,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: alarms.id })
    .from(alarms)
    .where(and(matchFilter(filter), eq(alarms.isActive, true)));
  return rows.map(row => row.id);
}

export async function writeAlarms(transaction: Transaction, items: Alarm[]): Promise<void> {
  const rows = items.map(data => {
    const { id, systemId, pointId, startedAt, endedAt } = data;
    return {
      id,
      systemId,
      pointId,
      isActive: endedAt === null,
      startedAt: Date.parse(startedAt),
      data,
    };
  });
  await transaction
    .insert(alarms)
    .select(selectRows(alarms, rows))
    .onConflictDoUpdate({
      target: alarms.id,
      set: { isActive: sql`excluded.is_active`, data: sql`excluded.data` },
    });
}

export async function deleteAlarms(transaction: Transaction, alarmIds: string[]): Promise<void> {
  await transaction.delete(alarms).where(isOneOf(alarms.id, alarmIds));
}
