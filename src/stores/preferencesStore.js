import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** @typedef {{theme: 'system' | 'dark' | 'light', isHapticsEnabled: boolean}} Preferences */

const THEME_PREFERENCES = ['system', 'dark', 'light'];

const parsePreferences = (stored) => ({
  theme: THEME_PREFERENCES.includes(stored?.theme) ? stored.theme : 'system',
  isHapticsEnabled: stored?.isHapticsEnabled !== false,
});

/**
 * Preferences belong to the device, not to an account. Call `persist.rehydrate()` to load them.
 * @param {import('zustand/middleware').StateStorage} keyValueStorage
 * @returns {import('zustand').StoreApi<Preferences>}
 */
export function createPreferencesStore(keyValueStorage) {
  return createStore(
    persist(() => parsePreferences(), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => keyValueStorage),
      merge: parsePreferences,
      skipHydration: true,
    }),
  );
}
