import { createStore } from 'zustand/vanilla';

import { createAccountManager } from './accountManager';
import * as accountActions from './actions/accountActions';
import { createAuthActions } from './actions/authActions';
import * as draftPhotoActions from './actions/draftPhotoActions';
import * as failedUploadActions from './actions/failedUploadActions';
import * as photoActions from './actions/photoActions';
import * as sessionActions from './actions/sessionActions';
import * as tattooActions from './actions/tattooActions';
import { SIGNED_OUT_STATE } from './clientState';

/** Each of these takes the signed-in account as its first argument. */
const ACCOUNT_ACTIONS = {
  ...accountActions,
  ...tattooActions,
  ...sessionActions,
  ...failedUploadActions,
  ...photoActions,
  ...draftPhotoActions,
};

/**
 * Creates the app's data layer.
 * @param {import('../adapters/createDeviceAdapters').Adapters} adapters
 * @returns {{store: import('zustand').StoreApi<import('./clientState').ClientState>,
 *   actions: Record<string, (...args: any[]) => Promise<any>>, start: () => Promise<void>,
 *   stop: () => Promise<void>}} `start` resolves once the cache is loaded, and waits for no request.
 */
export function createClient(adapters) {
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'loading', isOnline: true }));
  const accounts = createAccountManager(adapters, store);
  let unsubscribe;

  const actions = {
    ...createAuthActions(adapters, accounts),
    dismissNotice: async (noticeId) =>
      store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) })),
  };
  for (const [name, action] of Object.entries(ACCOUNT_ACTIONS)) {
    actions[name] = async (...args) => action(accounts.getAccount(), ...args);
  }

  function handleOnlineChange(isOnline) {
    const isReconnect = isOnline && !store.getState().isOnline;
    store.setState({ isOnline });
    if (isReconnect) accounts.resumeSync();
  }

  function start() {
    unsubscribe = adapters.connectivity.subscribe({
      onOnlineChange: handleOnlineChange,
      onForeground: accounts.resumeSync,
    });
    return accounts.restoreSignIn();
  }

  function stop() {
    unsubscribe?.();
    return accounts.suspend();
  }

  return { store, actions, start, stop };
}
