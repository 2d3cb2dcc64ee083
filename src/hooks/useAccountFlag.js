import { useClientState } from './useClientState';

/**
 * @param {string} name
 * @returns {boolean} Whether `setAccountFlag(name)` has run for this account on this device.
 */
export function useAccountFlag(name) {
  return useClientState(({ flags }) => flags.includes(name));
}
