import { isProUser } from '../../domain/entitlements';
import { isRefusal } from '../api/ApiError';

/** @typedef {import('../sync/storage/accountStorage').Profile} Profile */
/**
 * @typedef {object} AccountProfile
 * @property {() => Profile} getProfile
 * @property {() => boolean} isPro
 * @property {(changes: Partial<Profile>) => Promise<void>} updateProfile
 * @property {() => Promise<void>} pullUser
 * @property {() => Promise<boolean>} submitRenewal Posts the store's current receipt, if any.
 *   Resolves to whether that turned a free user into a pro user. It rejects only when the request
 *   is worth repeating.
 */

/**
 * The signed-in user and this device's flags for them.
 * @param {Profile} initialProfile
 * @param {Pick<import('../sync/syncEngine').SyncContext, 'api' | 'replica' | 'storage'> &
 *   {billing: import('../adapters/createDeviceAdapters').Adapters['billing'],
 *   onChange: () => void}} context
 * @returns {AccountProfile}
 */
export function createAccountProfile(initialProfile, { api, replica, storage, billing, onChange }) {
  let profile = initialProfile;
  const isPro = () => isProUser(profile.user, new Date());

  async function updateProfile(changes) {
    profile = { ...profile, ...changes };
    onChange();
    // The server has the user, so a failed write of this copy must not fail a purchase.
    await replica.runWrite(() => storage.writeProfile(profile)).catch(() => {});
  }

  async function pullUser() {
    const userBeforeRequest = profile.user;
    const user = await api.getUser();
    if (profile.user === userBeforeRequest) await updateProfile({ user });
  }

  async function submitRenewal() {
    const status = await billing.getStatus().catch(() => null);
    if (!status?.receipt) return false;
    const wasPro = isPro();
    try {
      const user = await api.submitReceipt({ store: status.store, receipt: status.receipt });
      await updateProfile({ user });
    } catch (error) {
      if (!isRefusal(error) && error.code !== 'billing_unavailable') throw error;
    }
    return !wasPro && isPro();
  }

  return { getProfile: () => profile, isPro, updateProfile, pullUser, submitRenewal };
}
