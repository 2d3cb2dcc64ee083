import { createAccountStorage } from '../sync/storage/accountStorage';
import { isString } from '../sync/storage/persistedShapes';
import { createVersionedStorage } from '../sync/storage/versionedStorage';

/**
 * Doubles as the first-run marker. The iOS keychain survives a reinstall and this row does not, so
 * a token without it is left over from an earlier installation.
 */
const ACTIVE_USER_KEY = 'fadeline/activeUserId';
/** Lets the next launch finish a wipe that was interrupted. */
const PENDING_WIPE_KEY = 'fadeline/pendingWipeUserId';

/** @typedef {import('../sync/storage/accountStorage').Profile} Profile */

/**
 * Which account is signed in on this device.
 * @param {import('../adapters/createDeviceAdapters').Adapters} adapters
 * @returns {{
 *   readSignIn: () => Promise<{token: string, profile: Profile} | null>,
 *   writeSignIn: (signIn: {token: string, user: Profile['user'], isNewAccount?: boolean}) =>
 *     Promise<Profile>,
 *   clearSignIn: () => Promise<void>,
 *   clearTemporaryFiles: () => Promise<void>,
 *   scheduleWipe: (userId: string) => Promise<void>,
 *   wipeAccount: (userId: string) => Promise<void>,
 * }} Any failed read means signed out.
 */
export function createSignInStorage(adapters) {
  const { tokenStorage, keyValueStorage, sharing, photoProcessing } = adapters;
  const storage = createVersionedStorage(keyValueStorage);

  async function clearSignIn() {
    // Either removal alone signs the device out.
    await Promise.allSettled([storage.removeValue(ACTIVE_USER_KEY), tokenStorage.clearToken()]);
  }

  async function clearTemporaryFiles() {
    await Promise.all([sharing.clearFiles(), photoProcessing.clearFiles()]);
  }

  async function scheduleWipe(userId) {
    // A full disk must not prevent the wipe itself.
    await storage.writeValue(PENDING_WIPE_KEY, userId).catch(() => {});
  }

  async function wipeAccount(userId) {
    await createAccountStorage(adapters, userId).removeEverything();
    await clearTemporaryFiles();
    await storage.removeValue(PENDING_WIPE_KEY);
  }

  async function readSignIn() {
    const wipedUserId = await storage.readValue(PENDING_WIPE_KEY, isString);
    if (wipedUserId) await wipeAccount(wipedUserId);

    const userId = await storage.readValue(ACTIVE_USER_KEY, isString);
    const profile = userId && (await createAccountStorage(adapters, userId).readProfile());
    if (!profile) {
      await clearSignIn();
      return null;
    }
    const token = await tokenStorage.getToken().catch(() => null);
    return token ? { token, profile } : null;
  }

  async function writeSignIn({ token, user, isNewAccount = false }) {
    const accountStorage = createAccountStorage(adapters, user.id);
    const previousProfile = await accountStorage.readProfile();
    const profile = { flags: [], hasLoadedTattoos: isNewAccount, ...previousProfile, user };
    // No user is active while the token changes, so a kill cannot pair it with another's data.
    await storage.removeValue(ACTIVE_USER_KEY);
    await accountStorage.writeProfile(profile);
    await tokenStorage.setToken(token);
    await storage.writeValue(ACTIVE_USER_KEY, user.id);
    return profile;
  }

  return { readSignIn, writeSignIn, clearSignIn, clearTemporaryFiles, scheduleWipe, wipeAccount };
}
