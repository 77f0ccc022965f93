import type { Device } from '../../src/device/device';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImageEncoder } from './fakeImaging';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSignInBrowser } from './fakeSignInBrowser';
import { createFakeSqlite } from './fakeSqlite';
import { createFakeKeychain, createFakeKeyValueStore } from './fakeStorage';
import {
  createFakeBiometrics,
  createFakePermissions,
  createFakePhotoPicker,
  createFakeShareSheet,
} from './fakeSystemDialogs';
import {
  createFakeAppearance,
  createFakeBackgroundWork,
  createFakeConnectivity,
  createFakeLifecycle,
} from './fakeSystemServices';
import type { Launch } from './launch';

/** The three views render nothing, so that this module loads without React Native. */
export function createFakeDevice(launch: Launch): Device {
  return {
    appearance: createFakeAppearance(launch),
    appInfo: { platform: launch.phone.getState().platform, version: '1.0.0', buildNumber: '1' },
    backgroundWork: createFakeBackgroundWork(launch),
    biometrics: createFakeBiometrics(launch),
    connectivity: createFakeConnectivity(launch),
    fileSystem: createFakeFileSystem(launch),
    imageEncoder: createFakeImageEncoder(launch),
    keychain: createFakeKeychain(launch),
    keyValueStore: createFakeKeyValueStore(launch),
    lifecycle: createFakeLifecycle(launch),
    notifications: createFakeNotifications(launch),
    permissions: createFakePermissions(launch),
    photoPicker: createFakePhotoPicker(launch),
    shareSheet: createFakeShareSheet(launch),
    signInBrowser: createFakeSignInBrowser(launch),
    sqlite: createFakeSqlite(launch),
    CameraView: () => null,
    PdfView: () => null,
    QrScannerView: () => null,
  };
}
