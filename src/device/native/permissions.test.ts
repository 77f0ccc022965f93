import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])('requests the camera on %s as %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createPermissions().requestPermission('camera');

  expect(request).toHaveBeenLastCalledWith(expected);
});

it('reports limited access as granted', async () => {
  check.mockResolvedValue('limited');

  expect(await createPermissions().checkPermission('camera')).toBe('granted');
});

it.each([
  ['checkPermission', checkNotifications, 'denied'],
  ['requestPermission', requestNotifications, 'blocked'],
])('%s unwraps the notification status', async (method, libraryFunction, status) => {
  libraryFunction.mockResolvedValue({ status, settings: {} });

  expect(await createPermissions()[method]('notifications')).toBe(status);
});
