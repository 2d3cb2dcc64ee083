import { useClientState } from './useClientState';

/**
 * @param {string | undefined} tattooId
 * @returns {import('../stores/tattooView').TattooView | undefined}
 */
export function useTattoo(tattooId) {
  return useClientState(({ tattoos }) => tattoos.find(({ id }) => id === tattooId));
}
