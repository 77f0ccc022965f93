import { createStore } from 'zustand/vanilla';
import type { FlashMode } from '../../src/device/cameraView';
import type { EncodingOptions } from '../../src/device/imageEncoder';
import type { LocalNotification } from '../../src/device/notifications';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';
import { createDisk } from './disk';
import { createNetwork, type Transport } from './network';
import {
  createInitialPhoneState,
  createInstallationState,
  type Bytes,
  type PhoneState,
} from './phoneState';
import { createPrompt } from './prompt';

export interface NamedFile {
  name: string;
  bytes: Bytes;
}

export type SharedContent = { files: NamedFile[]; mediaType: string } | { text: string };

export interface FingerprintRequest {
  message: string;
  rejectedAttemptCount: number;
}

/** The image operations that depend on the runtime: a canvas in a browser, none in Node. */
export interface Imaging {
  captureFrame: (flashMode: FlashMode) => Bytes | Promise<Bytes>;
  encodeJpeg: (source: Bytes, options: EncodingOptions) => Bytes | Promise<Bytes>;
}

interface PhoneOptions {
  transport: Transport;
  imaging: Imaging;
  redirectUri: string;
  state?: Partial<PhoneState>;
}

export type Phone = ReturnType<typeof createPhone>;

/** A simulated phone. `startLaunch` starts one process of the app on it. */
export function createPhone({ transport, imaging, redirectUri, state }: PhoneOptions) {
  const store = createStore<PhoneState>(() => ({ ...createInitialPhoneState(), ...state }));
  const disk = createDisk(store);
  const prompts = {
    /** The request is the authorization URL. The answer is the redirect URL, or `null` to cancel. */
    browser: createPrompt<string, string | null>(),
    /** Opens once for each attempt. */
    fingerprint: createPrompt<FingerprintRequest, 'match' | 'mismatch' | 'cancel'>(),
    permission: createPrompt<PermissionName, Exclude<PermissionStatus, 'unavailable'>>(),
    photoPicker: createPrompt<{ maxCount: number }, NamedFile[]>(),
    settings: createPrompt<'permissions' | 'battery', 'close'>(),
    share: createPrompt<SharedContent, 'close'>(),
  };
  let appProcess = new AbortController();

  /** Kills the app's process: none of its pending or later calls takes effect. */
  function terminateApp(): void {
    appProcess.abort();
    for (const prompt of Object.values(prompts)) prompt.dismissRequests();
    store.setState({ colorSchemeOverride: null, foregroundServiceNotice: null });
  }

  function dismissNotification(id: string): void {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter(notification => notification.id !== id),
    }));
  }

  /** After `terminateApp`, the next launch receives the press. */
  function pressNotification(id: string): void {
    const notification = store.getState().notifications.find(candidate => candidate.id === id);
    if (!notification) throw new Error(`notification "${id}" is not displayed`);
    const { channel, systemId, reportId } = notification;
    dismissNotification(id);
    store.setState({ isInForeground: true });
    store.setState({ pendingPress: { channel, systemId, reportId } });
  }

  return {
    ...store,
    disk,
    network: createNetwork(store, transport),
    prompts,
    imaging,
    redirectUri,
    capturedFlashModes: new Array<FlashMode>(),
    /** Every notification displayed so far, including replaced and dismissed ones. */
    notificationLog: new Array<LocalNotification>(),
    terminateApp,
    dismissNotification,
    pressNotification,
    /** Terminates the running process. The signal aborts when the new one is terminated. */
    startProcess: (): AbortSignal => {
      terminateApp();
      appProcess = new AbortController();
      return appProcess.signal;
    },
    setPermission: (name: PermissionName, status: PermissionStatus) =>
      store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } })),
    /** Terminates the app and changes both root directories, as an iOS update does. */
    moveAppContainer: () => {
      terminateApp();
      disk.moveContainer();
    },
    /** Terminates the app and deletes its data. The keychain survives, as on iOS. */
    reinstallApp: () => {
      terminateApp();
      store.setState(createInstallationState());
    },
  };
}
