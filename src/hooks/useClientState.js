import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from './useServices';

/**
 * @template Selection
 * @param {(state: import('../stores/clientState').ClientState) => Selection} selectState
 * @returns {Selection} Renders again only when the selection differs shallowly.
 */
export function useClientState(selectState) {
  return useStore(useServices().client.store, useShallow(selectState));
}
