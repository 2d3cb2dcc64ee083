import { useClientState } from './useClientState';

/**
 * @returns {Pick<import('../stores/clientState').ClientState,
 *   'isOnline' | 'isSyncing' | 'pendingCount' | 'unsentPhotoCount' | 'failedCount'>}
 */
export function useSyncStatus() {
  return useClientState(({ isOnline, isSyncing, pendingCount, unsentPhotoCount, failedCount }) => ({
    isOnline,
    isSyncing,
    pendingCount,
    unsentPhotoCount,
    failedCount,
  }));
}
