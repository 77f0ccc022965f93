import { and, eq, isNull } from 'drizzle-orm';
import { alarms } from '../../database/schema/alarms.js';
import type { TenantTransaction } from '../../database/tenant.js';
import { createNotFoundError } from '../../http/errors.js';
import type { SessionUser } from '../../http/router.js';
import { appendEvents } from '../events/append.js';
import { requireSystemIncludingArchived } from '../systems/access.js';
import { listAlarmsByIds } from './queries.js';
import type { Alarm } from './schemas.js';

async function getAlarm(transaction: TenantTransaction, alarmId: string): Promise<Alarm> {
  const [alarm] = await listAlarmsByIds(transaction, [alarmId]);
  if (!alarm) throw createNotFoundError('alarm', alarmId);
  return alarm;
}

/** Keeps the first acknowledgement. An ended alarm accepts one, because phones queue it offline. */
export async function acknowledgeAlarm(
  transaction: TenantTransaction,
  alarmId: string,
  user: SessionUser,
): Promise<Alarm> {
  const { systemId, pointId, pointName } = await getAlarm(transaction, alarmId);
  const system = await requireSystemIncludingArchived(transaction, systemId);
  const { rowCount } = await transaction
    .update(alarms)
    .set({ acknowledgedBy: user.displayName, acknowledgedAt: new Date() })
    .where(and(eq(alarms.id, alarmId), isNull(alarms.acknowledgedAt)));
  if (rowCount === 1) {
    await appendEvents(transaction, [
      {
        type: 'alarm_acknowledged',
        systemId,
        pointId,
        alarmId,
        title: `${system.name}: ${user.displayName} acknowledged the ${pointName} alarm`,
        body: system.addressText,
        causedByUserId: user.id,
      },
    ]);
  }
  return getAlarm(transaction, alarmId);
}
