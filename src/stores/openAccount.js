import { ApiError } from '../api/ApiError';
import { createApi } from '../api/createApi';
import { DeviceError } from '../sync/DeviceError';
import { createPhotoLibrary } from '../sync/photoLibrary';
import { createReplica } from '../sync/replica';
import { createRetryLoop } from '../sync/retryLoop';
import { createAccountStorage } from '../sync/storage/accountStorage';
import { createSyncEngine } from '../sync/syncEngine';
import { createAccountProfile } from './accountProfile';
import { createAccountViewSelector } from './accountView';
import { shareStructure } from './shareStructure';

/**
 * @typedef {object} Account Everything that exists for one sign-in. Once it is closed it sends,
 *   stores and shows nothing more, whatever was in flight.
 * @property {string} userId
 * @property {string} token
 * @property {import('../adapters/createDeviceAdapters').Adapters} adapters
 * @property {import('../api/createApi').Api} api
 * @property {import('../sync/storage/accountStorage').AccountStorage} storage
 * @property {import('../sync/replica').Replica} replica
 * @property {import('../sync/syncEngine').SyncEngine} engine
 * @property {import('./accountProfile').AccountProfile} profile
 * @property {ReturnType<typeof createPhotoLibrary>} photoLibrary
 * @property {import('zustand').StoreApi<import('./clientState').ClientState>['setState']} setState
 * @property {import('../sync/replica').Replica['updateState']} enqueue Updates a tattoo's state and
 *   starts sending its queue.
 * @property {() => Promise<void>} refresh
 * @property {() => void} resume Shows the account and syncs at once, in the background.
 * @property {() => Promise<void>} close
 */

function appendNotice(notices, message, id) {
  const isShown = notices.some((notice) => notice.message === message);
  return !message || isShown ? notices : [...notices, { id, message }];
}

function omitKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

/**
 * Loads an account from the device, without any request.
 * @param {{adapters: Account['adapters'], token: string, onUnauthorized: () => void,
 *   store: import('zustand').StoreApi<import('./clientState').ClientState>,
 *   initialProfile: import('../sync/storage/accountStorage').Profile}} options
 * @returns {Promise<Account>}
 */
export async function openAccount({ adapters, store, token, initialProfile, onUnauthorized }) {
  const { apiUrl, httpAdapter, billing, crypto, crashReports } = adapters;
  const userId = initialProfile.user.id;
  let isClosed = false;
  let activityCount = 0;
  let hasRefreshFailed = false;

  const api = createApi({ apiUrl, httpAdapter, token, onUnauthorized });
  const storage = createAccountStorage(adapters, userId);
  const { computeSha256 } = crypto;
  const replica = createReplica({ storage, computeSha256, onChange: handleReplicaChange });
  const context = { api, replica, storage };
  const profile = createAccountProfile(initialProfile, { ...context, billing, onChange: publish });
  const { isPro, submitRenewal } = profile;
  const engine = createSyncEngine({ ...context, isPro, submitRenewal, trackActivity, onError });
  const selectAccountView = createAccountViewSelector(replica, userId);
  const refreshLoop = createRetryLoop(() => refresh().then(() => false), onError);

  function setState(changes) {
    if (!isClosed) store.setState(changes);
  }

  function getLoadStatus(tattoos) {
    if (profile.getProfile().hasLoadedTattoos || tattoos.length > 0) return 'ready';
    return hasRefreshFailed ? 'error' : 'loading';
  }

  function publish() {
    const { user, flags } = profile.getProfile();
    const view = selectAccountView(isPro());
    setState((state) => ({
      ...shareStructure(state, { ...view, user }),
      flags,
      isPro: isPro(),
      loadStatus: getLoadStatus(view.tattoos),
    }));
    engine.updatePolling();
  }

  function handleReplicaChange({ notice, releasedPhotoKeys = [] }) {
    publish();
    setState(({ notices, photoUris }) => ({
      notices: appendNotice(notices, notice, crypto.createUuid()),
      photoUris: omitKeys(photoUris, releasedPhotoKeys),
    }));
  }

  async function trackActivity(task) {
    activityCount += 1;
    setState({ isSyncing: true });
    try {
      return await task();
    } finally {
      activityCount -= 1;
      setState({ isSyncing: activityCount > 0 });
    }
  }

  function onError(error) {
    if (!(error instanceof ApiError || error instanceof DeviceError)) {
      crashReports.captureError(error);
    }
  }

  async function refresh() {
    try {
      await trackActivity(async () => {
        await profile.pullUser();
        await engine.pullChangedTattoos();
        await profile.updateProfile({ hasLoadedTattoos: true });
      });
    } catch (error) {
      hasRefreshFailed = true;
      publish();
      throw error;
    }
  }

  async function enqueue(tattooId, transition) {
    await replica.updateState(tattooId, transition);
    engine.wakeQueue(tattooId);
  }

  function resume() {
    publish();
    engine.wakeAllQueues();
    refreshLoop.wake();
    submitRenewal().then((isRenewed) => isRenewed && refreshLoop.wake(), onError);
  }

  function close() {
    isClosed = true;
    refreshLoop.stop();
    engine.stop();
    api.close();
    return replica.close();
  }

  await replica.load();
  const photoLibrary = createPhotoLibrary(context);
  const controls = { setState, enqueue, refresh, resume, close };
  return { userId, token, adapters, ...context, engine, profile, photoLibrary, ...controls };
}
