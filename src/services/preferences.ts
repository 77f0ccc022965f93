import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/keyValueStore';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  theme: ThemePreference;
  hasPhotoLibraryConsent: boolean;
}

const DEFAULT_PREFERENCES: Preferences = { theme: 'system', hasPhotoLibraryConsent: false };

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
