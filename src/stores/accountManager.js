import { createApi } from '../api/createApi';
import { DeviceError, runStorageWrite } from '../sync/DeviceError';
import { createMutex } from '../sync/mutex';
import { listPhotoKeys } from '../sync/projection';
import { SIGNED_OUT_STATE } from './clientState';
import { openAccount } from './openAccount';
import { createSignInStorage } from './signInStorage';

/** @typedef {import('./openAccount').Account} Account */
/**
 * @typedef {object} AccountManager
 * @property {() => Account} getAccount Throws when nobody is signed in.
 * @property {() => Promise<void>} restoreSignIn
 * @property {(signIn: {token: string, user: object, isNewAccount?: boolean}) => Promise<void>}
 *   completeSignIn
 * @property {(account: Account) => Promise<void>} signOut
 * @property {(account: Account) => Promise<void>} expireSignIn
 * @property {(account: Account) => Promise<void>} wipeAccount
 * @property {() => void} resumeSync
 * @property {() => Promise<void>} suspend Closes the account without signing out.
 */

/** Unsent photos exist nowhere else, so they stay. The rest can be downloaded again. */
async function removeSyncedPhotos({ replica, storage }) {
  for (const tattooId of replica.listTattooIds()) {
    const state = replica.getState(tattooId);
    const unsentKeys = state.operations.map(({ capture }) => capture?.photoKey);
    const syncedKeys = listPhotoKeys(tattooId, state).filter((key) => !unsentKeys.includes(key));
    await Promise.allSettled(syncedKeys.map(storage.removePhoto));
  }
}

/**
 * Opens and closes the signed-in account, one change at a time.
 * @param {Account['adapters']} adapters
 * @param {import('zustand').StoreApi<import('./clientState').ClientState>} store
 * @returns {AccountManager}
 */
export function createAccountManager(adapters, store) {
  const { apiUrl, httpAdapter, crashReports } = adapters;
  const signInStorage = createSignInStorage(adapters);
  const runExclusive = createMutex();
  const reportError = (error) => crashReports.captureError(error);
  let activeAccount = null;

  async function closeActiveAccount() {
    const account = activeAccount;
    activeAccount = null;
    await account?.close();
  }

  async function activateAccount(token, initialProfile) {
    const onUnauthorized = () => expireSignIn(account);
    const account = await openAccount({ adapters, store, token, initialProfile, onUnauthorized });
    activeAccount = account;
    account.resume();
    store.setState({ status: 'signedIn', signOutReason: null });
  }

  function endSignIn(account, signOutReason, cleanUp) {
    return runExclusive(async () => {
      if (activeAccount === account) {
        await closeActiveAccount();
        await signInStorage.clearSignIn();
      } else if (signOutReason === 'expired') {
        return;
      }
      await cleanUp().catch(reportError);
      if (!activeAccount) store.setState({ ...SIGNED_OUT_STATE, signOutReason });
    });
  }

  function restoreSignIn() {
    return runExclusive(async () => {
      try {
        const signIn = await signInStorage.readSignIn();
        if (signIn) return await activateAccount(signIn.token, signIn.profile);
      } catch (error) {
        reportError(error);
      }
      store.setState(SIGNED_OUT_STATE);
    });
  }

  function completeSignIn(signIn) {
    return runExclusive(async () => {
      if (activeAccount) {
        await closeActiveAccount();
        store.setState(SIGNED_OUT_STATE);
      }
      const profile = await runStorageWrite(() => signInStorage.writeSignIn(signIn));
      await activateAccount(signIn.token, profile);
    });
  }

  async function signOut(account) {
    await endSignIn(account, null, async () => {
      await removeSyncedPhotos(account);
      await signInStorage.clearTemporaryFiles();
    });
    // Signing out works offline. A token that cannot be revoked is forgotten, and expires.
    createApi({ apiUrl, httpAdapter, token: account.token })
      .signOut()
      .catch(() => {});
  }

  /** The account may have been deleted on another device, so its photos must not stay here. */
  function expireSignIn(account) {
    return endSignIn(account, 'expired', () => removeSyncedPhotos(account));
  }

  async function wipeAccount(account) {
    await signInStorage.scheduleWipe(account.userId);
    await endSignIn(account, 'deleted', () => signInStorage.wipeAccount(account.userId));
  }

  function getAccount() {
    if (!activeAccount) throw new DeviceError('unauthorized', 'No account is signed in');
    return activeAccount;
  }

  return {
    getAccount,
    restoreSignIn,
    completeSignIn,
    signOut,
    expireSignIn,
    wipeAccount,
    resumeSync: () => activeAccount?.resume(),
    suspend: () => runExclusive(closeActiveAccount),
  };
}
