import { useServices } from './useServices';

/** @returns {ReturnType<typeof import('../stores/createClient').createClient>['actions']} */
export function useActions() {
  return useServices().client.actions;
}
