import { createContext, useContext } from 'react';

/**
 * @typedef {object} Services
 * @property {import('../adapters/createDeviceAdapters').Adapters} adapters
 * @property {ReturnType<import('../stores/createClient').createClient>} client
 * @property {ReturnType<import('../stores/preferencesStore').createPreferencesStore>} preferencesStore
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}

/** @returns {Services['adapters']} */
export function useAdapters() {
  return useServices().adapters;
}
