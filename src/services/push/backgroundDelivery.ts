import { createCoalescedTask } from '../../utils/coalescedTask';
import { listEnabledCategories } from '../preferences';
import { runCleanupSteps } from '../session/cleanup';
import type { SessionContext } from '../session/sessionContext';

const SERVICE_NOTICE = {
  title: 'Notifications are on',
  body: 'Doseline keeps running to receive them.',
};

/** Schedules the periodic task, and runs Android's foreground service while notifications are on. */
export function startBackgroundDelivery({
  device,
  preferences,
  signal,
  reportFailure,
}: SessionContext) {
  const { backgroundWork, lifecycle, permissions } = device;
  const scheduling = backgroundWork.schedulePeriodicTask().catch(reportFailure);

  const updateService = createCoalescedTask(async () => {
    const isNeeded =
      listEnabledCategories(preferences.getState()).length > 0 &&
      (await permissions.checkPermission('notifications')) === 'granted';
    if (!isNeeded || signal.aborted) await backgroundWork.stopForegroundService();
    else if (lifecycle.isInForeground())
      await backgroundWork.startForegroundService(SERVICE_NOTICE);
  });

  const requestUpdate = () => void updateService().catch(reportFailure);
  signal.addEventListener('abort', preferences.subscribe(requestUpdate));
  signal.addEventListener('abort', lifecycle.subscribe(requestUpdate));
  requestUpdate();

  return {
    /** Call after the session's signal has aborted. */
    stopBackgroundWork: () =>
      runCleanupSteps([() => scheduling, backgroundWork.cancelPeriodicTask, updateService]),
  };
}
