import { Mutex } from 'async-mutex';
import { defineSetting } from '../../database/settingsRepository';
import { MINUTE_MS } from '../../utils/durations';
import type { SessionContext } from '../session/sessionContext';
import { displayAlarmNotice, SERVER_UNREACHABLE_NOTICE } from './alarmNotices';

const WARNING_DELAY_MS = 5 * MINUTE_MS;

type FeedHealth = { status: 'healthy' | 'warned' } | { status: 'failing'; startTime: number };

/** Stored, because each background task can be a new process. */
const healthSetting = defineSetting<FeedHealth>('feedHealth');

/** Returns a function that records each read of the feed, and warns once of a lasting outage. */
export function createOutageMonitor(context: SessionContext) {
  const { clock, database, device } = context;
  const mutex = new Mutex();
  const saveHealth = (health: FeedHealth) =>
    database.runTransaction(transaction => healthSetting.writeValue(transaction, health));

  async function recordRead(isSuccessful: boolean) {
    const health = (await database.runTransaction(healthSetting.readValue)) ?? {
      status: 'healthy',
    };
    if (health.status === 'healthy') {
      if (!isSuccessful) await saveHealth({ status: 'failing', startTime: clock.getTime() });
    } else if (isSuccessful) {
      await device.notifications.cancelNotification(SERVER_UNREACHABLE_NOTICE.id);
      await saveHealth({ status: 'healthy' });
    } else if (
      health.status === 'failing' &&
      clock.getTime() - health.startTime >= WARNING_DELAY_MS
    ) {
      const isDisplayed = await displayAlarmNotice(context, SERVER_UNREACHABLE_NOTICE);
      if (isDisplayed) await saveHealth({ status: 'warned' });
    }
  }

  return (isSuccessful: boolean) => mutex.runExclusive(() => recordRead(isSuccessful));
}
