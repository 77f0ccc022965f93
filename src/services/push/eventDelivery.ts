import { createEventFeed } from '../events/eventFeed';
import { createGapRecovery } from '../events/gapRecovery';
import { startPolling } from '../events/polling';
import { createStoredDataUpdater } from '../events/storedDataUpdater';
import {
  displayAlarmNotice,
  SERVER_UNREACHABLE_NOTICE,
  SESSION_EXPIRED_NOTICE,
} from '../notifications/alarmNotices';
import { createEventNotifier } from '../notifications/eventNotifications';
import { createOutageMonitor } from '../notifications/outageMonitor';
import { runCleanupSteps } from '../session/cleanup';
import type { SessionContext, SessionEndReason } from '../session/sessionContext';
import type { SyncScheduler } from '../sync/syncScheduler';
import { startBackgroundDelivery } from './backgroundDelivery';
import type { PushServiceFactory } from './pushService';
import { createRegistrationUpdater } from './registration';

/** Connects the event feed to the notifications and the stored data for one session. */
export function createEventDelivery(
  context: SessionContext,
  sync: SyncScheduler,
  createPushService: PushServiceFactory,
) {
  const { device, reportFailure } = context;
  const gapRecovery = createGapRecovery(context, sync);
  const storedData = createStoredDataUpdater(context, sync);
  const feed = createEventFeed(context, gapRecovery.recordGap);
  const pushService = createPushService(context, feed);
  const updateRegistration = createRegistrationUpdater(context, pushService);
  const recordRead = createOutageMonitor(context);

  async function readFeed(waitSeconds: number, signal: AbortSignal): Promise<boolean> {
    try {
      // The server sets `shouldNotify` from the registration that it has at the time of the read.
      await updateRegistration();
      await feed.readEvents(waitSeconds, signal);
      storedData.scheduleRefresh();
      gapRecovery.recoverIfNeeded().catch(reportFailure);
      await recordRead(true);
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      reportFailure(error);
      await recordRead(false).catch(reportFailure);
      return false;
    }
  }

  /** A change between a sync and a later first cursor would be in neither. */
  async function syncAfterCursor() {
    if (await feed.hasCursor()) await sync.syncIfDue();
  }

  async function processPendingEvents(): Promise<void> {
    if (!(await readFeed(0, context.signal))) return;
    await Promise.all([
      storedData.refreshNow(),
      gapRecovery.recoverIfNeeded().catch(reportFailure),
    ]);
  }

  async function updateFinalNotifications(reason: SessionEndReason) {
    if (reason === 'signedOut') return device.notifications.cancelAllNotifications();
    await device.notifications.cancelNotification(SERVER_UNREACHABLE_NOTICE.id);
    if (reason === 'expired' && !device.lifecycle.isInForeground()) {
      await displayAlarmNotice(context, SESSION_EXPIRED_NOTICE);
    }
  }

  pushService.onMessage(createEventNotifier(context));
  feed.subscribe(storedData.applyEvents);
  device.notifications.cancelNotification(SESSION_EXPIRED_NOTICE.id).catch(reportFailure);
  startPolling(context, readFeed, () => void syncAfterCursor().catch(reportFailure));
  const { stopBackgroundWork } = startBackgroundDelivery(context);

  return {
    /** Reads the feed once and stores what it names. Never rejects. */
    processPendingEvents,
    /** Call after the session's signal has aborted. */
    stopDelivery: (reason: SessionEndReason) =>
      runCleanupSteps([() => updateFinalNotifications(reason), stopBackgroundWork]),
  };
}
