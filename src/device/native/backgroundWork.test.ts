import notifee from '@notifee/react-native';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createBackgroundWork } from './backgroundWork';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { LOW: 2 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function startService(platform, appState) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  return createBackgroundWork({}).startForegroundService({ title: 'Doseline', body: 'Connected' });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('offline'))],
])('reports the periodic task as %s', async (expected, onPeriodicTask) => {
  createBackgroundWork({ onPeriodicTask });
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(expected);
});

it('keeps the service task pending until the service is stopped', async () => {
  const handlerResult = Promise.resolve();
  const backgroundWork = createBackgroundWork({ onForegroundServiceStart: () => handlerResult });
  const onFinish = jest.fn();
  const [runTask] = notifee.registerForegroundService.mock.lastCall;

  runTask().then(onFinish);
  await handlerResult;
  expect(onFinish).not.toHaveBeenCalled();

  await backgroundWork.stopForegroundService();
  expect(onFinish).toHaveBeenCalled();
});

it('starts the service on Android in the foreground', async () => {
  await startService('android', 'active');

  expect(notifee.displayNotification.mock.lastCall[0].android.asForegroundService).toBe(true);
});

it('rejects starting the service in the background', async () => {
  await expect(startService('android', 'background')).rejects.toThrow('"background"');
});

it('displays no service notification on iOS', async () => {
  await startService('ios', 'active');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
