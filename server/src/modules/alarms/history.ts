import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { createCursorCondition, createPage } from '../../http/cursor.js';
import { requireSystem } from '../systems/access.js';
import { listAlarms } from './queries.js';

const ENDED_ALARM_PAGE_SIZE = 50;

/** The first page also has every active alarm, of which there is at most one for each point. */
export async function getAlarmPage(
  transaction: TenantTransaction,
  systemId: string,
  { pointId, cursor }: { pointId?: string; cursor?: string },
) {
  await requireSystem(transaction, systemId);
  const filter = and(
    eq(alarms.systemId, systemId),
    pointId ? eq(alarms.pointId, pointId) : undefined,
  );
  const activeAlarms = cursor
    ? []
    : await listAlarms(transaction, and(filter, isNull(alarms.endedAt)));
  // An alarm that closes between the two queries would otherwise be in both results.
  const isUnlisted = notInArray(
    alarms.id,
    activeAlarms.map(alarm => alarm.id),
  );
  const endedAlarms = await listAlarms(
    transaction,
    and(
      filter,
      isNotNull(alarms.endedAt),
      cursor ? createCursorCondition(cursor, alarms.startedAt, alarms.id) : isUnlisted,
    ),
    ENDED_ALARM_PAGE_SIZE + 1,
  );
  const { items, nextCursor } = createPage(endedAlarms, ENDED_ALARM_PAGE_SIZE, alarm => [
    alarm.startedAt,
    alarm.id,
  ]);
  return { items: [...activeAlarms, ...items], nextCursor };
}
