import { useClientState } from './useClientState';

/**
 * @returns {Pick<import('../stores/clientState').ClientState,
 *   'tattoos' | 'loadStatus' | 'canAddTattoo'>} `tattoos` are ordered oldest first.
 */
export function useTattooList() {
  return useClientState(({ tattoos, loadStatus, canAddTattoo }) => ({
    tattoos,
    loadStatus,
    canAddTattoo,
  }));
}
