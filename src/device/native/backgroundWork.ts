import notifee, { AndroidImportance } from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { BackgroundWork } from '../backgroundWork';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotification';

const PERIODIC_TASK_NAME = 'periodic-sync';
const PERIODIC_TASK_INTERVAL_MINUTES = 15;
const SERVICE_NOTIFICATION_ID = 'foreground-service';

export interface BackgroundHandlers {
  onPeriodicTask: () => Promise<unknown>;
  onForegroundServiceStart: () => Promise<unknown>;
}

/** Must run while the bundle loads: the OS starts both handlers without mounting the UI. */
export function createBackgroundWork(handlers: BackgroundHandlers): BackgroundWork {
  let finishServiceTask: (() => void) | undefined;

  defineTask(PERIODIC_TASK_NAME, () =>
    handlers.onPeriodicTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  // While this promise is pending, the service runs and JavaScript timers fire in the background.
  notifee.registerForegroundService(() => {
    void handlers.onForegroundServiceStart();
    return new Promise(resolve => {
      finishServiceTask = resolve;
    });
  });

  return {
    schedulePeriodicTask: () =>
      registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_TASK_INTERVAL_MINUTES }),
    cancelPeriodicTask: () => unregisterTaskAsync(PERIODIC_TASK_NAME),
    async startForegroundService({ title, body }) {
      if (Platform.OS !== 'android') return;
      // Android allows this for an app exempt from battery optimization, but Expo destroys the
      // JavaScript runtime after a headless task, which would leave a service that does nothing.
      if (AppState.currentState === 'background') {
        throw new Error('startForegroundService was called while AppState is "background"');
      }
      const channelId = await notifee.createChannel({
        id: 'connection',
        name: 'Background connection',
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await notifee.displayNotification({
        id: SERVICE_NOTIFICATION_ID,
        title,
        body,
        android: {
          ...ANDROID_NOTIFICATION_DEFAULTS,
          channelId,
          asForegroundService: true,
          autoCancel: false,
          ongoing: true,
          onlyAlertOnce: true,
        },
      });
    },
    async stopForegroundService() {
      finishServiceTask?.();
      await notifee.stopForegroundService();
    },
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
