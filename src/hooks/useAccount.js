import { useClientState } from './useClientState';

/**
 * @returns {Pick<import('../stores/clientState').ClientState,
 *   'status' | 'user' | 'isPro' | 'signOutReason'>}
 */
export function useAccount() {
  return useClientState(({ status, user, isPro, signOutReason }) => ({
    status,
    user,
    isPro,
    signOutReason,
  }));
}
