import type { Biometrics } from '../../src/device/biometrics';
import type { Permissions } from '../../src/device/permissions';
import type { PhotoPicker } from '../../src/device/photoPicker';
import type { ShareSheet } from '../../src/device/shareSheet';
import { waitForever } from './abortable';
import { getFileName, isWithinDirectory } from './disk';
import type { Launch } from './launch';

const MAX_FINGERPRINT_ATTEMPT_COUNT = 3;

export function createFakeBiometrics({ phone, createNativeCall }: Launch): Biometrics {
  return {
    getSensorState: createNativeCall(() => phone.getState().sensorState),
    showPrompt: createNativeCall(async message => {
      const { sensorState, isInForeground, platform } = phone.getState();
      if (!isInForeground) return platform === 'android' ? waitForever() : 'failed';
      if (sensorState.status !== 'available') return 'failed';
      for (let count = 0; count < MAX_FINGERPRINT_ATTEMPT_COUNT; count += 1) {
        const attempt = await phone.prompts.fingerprint.requestAnswer({
          message,
          rejectedAttemptCount: count,
        });
        if (attempt === 'match') return 'passed';
        if (attempt === 'cancel') return 'cancelled';
      }
      return 'failed';
    }),
  };
}

export function createFakePermissions(launch: Launch): Permissions {
  const { phone, createNativeCall, openExternalPrompt, openActivity } = launch;
  return {
    checkPermission: createNativeCall(name => {
      const { permissions, platform } = phone.getState();
      const status = permissions[name];
      return platform === 'android' && status === 'blocked' ? 'denied' : status;
    }),
    requestPermission: createNativeCall(async name => {
      const { permissions, platform } = phone.getState();
      if (permissions[name] !== 'denied') return permissions[name];
      const answer = await openActivity(phone.prompts.permission, name);
      // iOS asks only once.
      const status = platform === 'ios' && answer === 'denied' ? 'blocked' : answer;
      phone.setPermission(name, status);
      return status;
    }),
    openSettings: createNativeCall(
      () => void openExternalPrompt(phone.prompts.settings, 'permissions'),
    ),
  };
}

export function createFakePhotoPicker(launch: Launch): PhotoPicker {
  const { phone, disk, createNativeCall, openActivity } = launch;
  return {
    pickPhotos: createNativeCall(async maxCount => {
      if (maxCount < 1) throw new Error(`maxCount is ${maxCount}, expected at least 1`);
      const files = await openActivity(phone.prompts.photoPicker, { maxCount });
      return files.slice(0, maxCount).map(({ name, bytes }) => {
        const path = `${disk.getCacheDirectory()}/${crypto.randomUUID()}-${name}`;
        disk.writeFile(path, bytes);
        return path;
      });
    }),
  };
}

export function createFakeShareSheet(launch: Launch): ShareSheet {
  const { phone, disk, createNativeCall, openActivity } = launch;

  function readSharedFile(path: string) {
    if (!isWithinDirectory(path, disk.getCacheDirectory())) {
      throw new Error(`shared file "${path}" is outside the cache directory`);
    }
    return { name: getFileName(path), bytes: disk.readFile(path) };
  }

  return {
    shareFiles: createNativeCall(async (paths, mediaType) => {
      await openActivity(phone.prompts.share, { files: paths.map(readSharedFile), mediaType });
    }),
    shareText: createNativeCall(async text => {
      await openActivity(phone.prompts.share, { text });
    }),
  };
}
