import type { Device } from '../device';
import { createAppearance } from './appearance';
import { getAppInfo } from './appInfo';
import { createBackgroundWork, type BackgroundHandlers } from './backgroundWork';
import { createBiometrics } from './biometrics';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { createFileSystem } from './fileSystem';
import { createImageEncoder } from './imageEncoder';
import { createKeychain } from './keychain';
import { createKeyValueStore } from './keyValueStore';
import { createLifecycle } from './lifecycle';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { QrScannerView } from './QrScannerView';
import { createShareSheet } from './shareSheet';
import { createSignInBrowser } from './signInBrowser';
import { createSqliteDriver } from './sqlite';

/** Call once, while the bundle loads: it registers handlers that the OS runs without the UI. */
export function createNativeDevice(backgroundHandlers: BackgroundHandlers): Device {
  return {
    appearance: createAppearance(),
    appInfo: getAppInfo(),
    backgroundWork: createBackgroundWork(backgroundHandlers),
    biometrics: createBiometrics(),
    connectivity: createConnectivity(),
    fileSystem: createFileSystem(),
    imageEncoder: createImageEncoder(),
    keychain: createKeychain(),
    keyValueStore: createKeyValueStore(),
    lifecycle: createLifecycle(),
    notifications: createNotifications(),
    permissions: createPermissions(),
    photoPicker: createPhotoPicker(),
    shareSheet: createShareSheet(),
    signInBrowser: createSignInBrowser(),
    sqlite: createSqliteDriver(),
    CameraView,
    PdfView,
    QrScannerView,
  };
}
