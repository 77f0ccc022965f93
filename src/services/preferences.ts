import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/keyValueStore';
import type { PushCategory } from '../networking/generated/api';

export type ThemePreference = 'system' | 'light' | 'dark';

/** One user's choices and consents, which the next user does not inherit. */
interface AccountPreferences {
  /** `revoked`: the phone's fingerprints were removed, and only the hosted sign-in unlocks. */
  biometricLock: 'off' | 'on' | 'revoked';
  hasSeenBiometricOffer: boolean;
  areNotificationsEnabled: boolean;
  notificationCategories: Record<PushCategory, boolean>;
  hasAnsweredNotificationOffer: boolean;
  hasPhotoLibraryConsent: boolean;
}

export interface Preferences extends AccountPreferences {
  theme: ThemePreference;
  /** The owner of the account preferences. */
  userKey: string | null;
}

const DEFAULT_ACCOUNT_PREFERENCES: AccountPreferences = {
  biometricLock: 'off',
  hasSeenBiometricOffer: false,
  areNotificationsEnabled: false,
  notificationCategories: { alarms: true, reports: true },
  hasAnsweredNotificationOffer: false,
  hasPhotoLibraryConsent: false,
};

const DEFAULT_PREFERENCES: Preferences = {
  ...DEFAULT_ACCOUNT_PREFERENCES,
  theme: 'system',
  userKey: null,
};

const PUSH_CATEGORIES: PushCategory[] = ['alarms', 'reports'];

export type PreferenceStore = ReturnType<typeof createPreferenceStore>;

/** The settings that stay on this phone. `persist.rehydrate()` loads them. */
export function createPreferenceStore(keyValueStore: KeyValueStore) {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
}

/** Resets the account preferences if they belong to another user, and returns whether it did. */
export function assignPreferences(preferences: PreferenceStore, userKey: string): boolean {
  const previousKey = preferences.getState().userKey;
  if (previousKey === userKey) return false;
  const hasOtherOwner = previousKey !== null;
  preferences.setState({ ...(hasOtherOwner && DEFAULT_ACCOUNT_PREFERENCES), userKey });
  return hasOtherOwner;
}

export function listEnabledCategories(preferences: Preferences): PushCategory[] {
  const { areNotificationsEnabled, notificationCategories } = preferences;
  return PUSH_CATEGORIES.filter(name => areNotificationsEnabled && notificationCategories[name]);
}
