import { useStore } from 'zustand';

import { useServices } from './useServices';

/** @typedef {import('../stores/preferencesStore').Preferences} Preferences */

/** @returns {Preferences & {updatePreferences: (changes: Partial<Preferences>) => void}} */
export function usePreferences() {
  const { preferencesStore } = useServices();
  return { ...useStore(preferencesStore), updatePreferences: preferencesStore.setState };
}
