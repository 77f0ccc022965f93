import { listActiveAlarmIds } from '../../database/alarmRepository';
import type { Transaction } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { waitForDelay } from '../../utils/delay';
import { formatCount } from '../../utils/numberFormat';
import { displayAlarmNotice } from '../notifications/alarmNotices';
import type { SessionContext } from '../session/sessionContext';
import type { SyncScheduler } from '../sync/syncScheduler';
import { getSystemListResource } from '../resources/systemResources';

const RETRY_DELAY_MS = 30_000;

const hasGapSetting = defineSetting<boolean>('hasEventGap');

async function countActiveAlarms(transaction: Transaction): Promise<number> {
  const list = await getSystemListResource().readData(transaction);
  const systemIds = list?.data.map(system => system.id) ?? [];
  return (await listActiveAlarmIds(transaction, { systemIds })).length;
}

/** Replaces events that the server no longer has with a sync and one notification. */
export function createGapRecovery(context: SessionContext, sync: SyncScheduler) {
  const { database, signal } = context;
  const saveHasGap = (hasGap: boolean) =>
    database.runTransaction(transaction => hasGapSetting.writeValue(transaction, hasGap));

  const recoverIfNeeded = createCoalescedTask(async () => {
    if (!(await database.runTransaction(hasGapSetting.readValue))) return;
    if (!(await sync.syncAfterRunning())) return waitForDelay(RETRY_DELAY_MS, signal);
    const alarmCount = await database.runTransaction(countActiveAlarms);
    if (alarmCount > 0) {
      await displayAlarmNotice(context, {
        id: 'active-alarms',
        title: `${formatCount(alarmCount, 'alarm is', 'alarms are')} active`,
        body: 'Open Monitoring to see which systems need attention.',
      });
    }
    await saveHasGap(false);
  });

  return { recordGap: () => saveHasGap(true), recoverIfNeeded };
}
