import type { ComponentType } from 'react';
import type { Appearance } from './appearance';
import type { AppInfo } from './appInfo';
import type { BackgroundWork } from './backgroundWork';
import type { Biometrics } from './biometrics';
import type { CameraViewProps } from './cameraView';
import type { Connectivity } from './connectivity';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder } from './imageEncoder';
import type { Keychain } from './keychain';
import type { KeyValueStore } from './keyValueStore';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifications';
import type { PdfViewProps } from './pdfView';
import type { Permissions } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { QrScannerViewProps } from './qrScannerView';
import type { ShareSheet } from './shareSheet';
import type { SignInBrowser } from './signInBrowser';
import type { SqliteDriver } from './sqlite';

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  appearance: Appearance;
  appInfo: AppInfo;
  backgroundWork: BackgroundWork;
  biometrics: Biometrics;
  connectivity: Connectivity;
  fileSystem: FileSystem;
  imageEncoder: ImageEncoder;
  keychain: Keychain;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  signInBrowser: SignInBrowser;
  sqlite: SqliteDriver;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  QrScannerView: ComponentType<QrScannerViewProps>;
}
