import { useClientState } from './useClientState';

/** @returns {{id: string, message: string}[]} Warnings that have not been dismissed. */
export function useSyncNotices() {
  return useClientState(({ notices }) => notices);
}
