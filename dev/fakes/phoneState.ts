import type { StoreApi } from 'zustand/vanilla';
import type { ColorScheme } from '../../src/device/appearance';
import type { AppInfo } from '../../src/device/appInfo';
import type { SensorState } from '../../src/device/biometrics';
import type { LocalNotification, NotificationTarget } from '../../src/device/notifications';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';

export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * Only `offline` reports a disconnected interface. Requests fail at once in `offline` and
 * `noRoute`, never settle in `unresponsive`, and are throttled to `slowLink` in `slow`.
 */
type NetworkMode = 'online' | 'slow' | 'unresponsive' | 'noRoute' | 'offline';

/** Everything that outlives a launch of the app. It is structured-cloneable. */
export interface PhoneState {
  platform: AppInfo['platform'];
  networkMode: NetworkMode;
  slowLink: { latencyMs: number; bytesPerSecond: number };
  isInForeground: boolean;
  colorScheme: ColorScheme;
  colorSchemeOverride: ColorScheme | null;
  sensorState: SensorState;
  permissions: Record<PermissionName, PermissionStatus>;
  hasCamera: boolean;
  hasFlash: boolean;
  /** The code in front of the camera. An active scanner reports it repeatedly. */
  qrPayload: string | null;
  keychainSecret: string | null;
  storedItems: Record<string, string>;
  notifications: LocalNotification[];
  /** The latest press that no subscriber has received yet. */
  pendingPress: NotificationTarget | null;
  isPeriodicTaskScheduled: boolean;
  foregroundServiceNotice: { title: string; body: string } | null;
  containerIndex: number;
  capacityBytes: number;
  directories: ReadonlySet<string>;
  files: ReadonlyMap<string, Bytes>;
}

export type PhoneStore = StoreApi<PhoneState>;

export const DEFAULT_CAPACITY_BYTES = 32_000_000_000;

/** The part of the state that a reinstall resets. */
export function createInstallationState() {
  return {
    permissions: { camera: 'denied', notifications: 'denied' },
    storedItems: {},
    notifications: [],
    pendingPress: null,
    isPeriodicTaskScheduled: false,
    directories: new Set(),
    files: new Map(),
  } satisfies Partial<PhoneState>;
}

export function createInitialPhoneState(): PhoneState {
  return {
    ...createInstallationState(),
    platform: 'android',
    networkMode: 'online',
    slowLink: { latencyMs: 1500, bytesPerSecond: 125_000 },
    isInForeground: true,
    colorScheme: 'light',
    colorSchemeOverride: null,
    sensorState: { status: 'available', type: 'fingerprint' },
    hasCamera: true,
    hasFlash: true,
    qrPayload: null,
    keychainSecret: null,
    foregroundServiceNotice: null,
    containerIndex: 1,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
  };
}
