import { useClientState } from './useClientState';

const EMPTY_LEDGER = { entries: [] };

/**
 * @param {string} tattooId
 * @returns {{entries: import('../stores/tattooView').LedgerEntryView[]}} The cached chain followed
 *   by the unsent entries. A tampered `payload` may not be JSON.
 */
export function useLedger(tattooId) {
  return useClientState(({ ledgers }) => ledgers[tattooId] ?? EMPTY_LEDGER);
}
