/** @typedef {import('../openAccount').Account} Account */

/**
 * Sends what is queued and fetches what has changed.
 * @param {Account} account
 * @returns {Promise<void>}
 */
export function refresh(account) {
  account.engine.wakeAllQueues();
  return account.refresh();
}

/**
 * @param {Account} account
 * @returns {Promise<void>}
 */
export async function acceptDisclaimer({ api, profile }) {
  await profile.updateProfile({ user: await api.acceptDisclaimer() });
}

/**
 * @param {Account} account
 * @param {{currentPassword: string, newPassword: string}} passwords
 * @returns {Promise<void>}
 */
export async function changePassword({ api }, { currentPassword, newPassword }) {
  await api.changePassword({ currentPassword, newPassword });
}

/**
 * @param {Account} account
 * @param {{currentPassword: string}} confirmation
 * @returns {Promise<string>} The code, which is stored nowhere on the device.
 */
export async function createRecoveryCode({ api, profile }, { currentPassword }) {
  const { recoveryCode } = await api.createRecoveryCode({ currentPassword });
  await profile.updateProfile({ user: { ...profile.getProfile().user, hasRecoveryCode: true } });
  return recoveryCode;
}

async function submitPurchase({ api, profile, engine, resume }, { store, receipt }) {
  if (receipt) {
    await profile.updateProfile({ user: await api.submitReceipt({ store, receipt }) });
    // The purchase stands even if the unlocked forecasts have to be fetched later.
    await engine.pullChangedTattoos().catch(resume);
  }
  return { isPro: profile.isPro() };
}

/**
 * @param {Account} account
 * @returns {Promise<{isPro: boolean}>} As the server decided.
 */
export async function purchaseSubscription(account) {
  return submitPurchase(account, await account.adapters.billing.purchaseSubscription());
}

/**
 * @param {Account} account
 * @returns {Promise<{isPro: boolean}>} As the server decided.
 */
export async function restorePurchases(account) {
  return submitPurchase(account, await account.adapters.billing.restorePurchases());
}

/**
 * @param {Account} account
 * @returns {Promise<void>}
 */
export async function shareDataExport({ api, profile, adapters }) {
  // The download bypasses the API client, so this request reports a bad connection or token.
  await profile.pullUser();
  await adapters.sharing.shareDownload({
    ...api.exportRequest,
    mimeType: 'application/zip',
    fileName: 'fadeline-data.zip',
  });
}

/**
 * @param {Account} account
 * @param {string} name
 * @returns {Promise<void>}
 */
export function setAccountFlag({ profile }, name) {
  return profile.updateProfile({ flags: [...new Set([...profile.getProfile().flags, name])] });
}
