/**
 * @typedef {object} ClientState What the screens read, through the data hooks.
 * @property {'loading' | 'signedOut' | 'signedIn'} status
 * @property {null | 'expired' | 'deleted'} signOutReason
 * @property {import('../sync/operations').Schemas['User'] | null} user
 * @property {boolean} isPro
 * @property {string[]} flags
 * @property {'loading' | 'ready' | 'error'} loadStatus
 * @property {import('./tattooView').TattooView[]} tattoos
 * @property {Record<string, {entries: import('./tattooView').LedgerEntryView[]}>} ledgers
 * @property {boolean} canAddTattoo
 * @property {Record<string, {full?: string, thumbnail?: string}>} photoUris By photo key.
 * @property {{id: string, message: string}[]} notices
 * @property {boolean} isOnline
 * @property {boolean} isSyncing
 * @property {number} pendingCount Queued changes that will be sent without the user's help.
 * @property {number} unsentPhotoCount Photos that only this device has, failed ones included.
 * @property {number} failedCount Photos that wait for the user to retry or discard them.
 */

/** Every field that belongs to an account, as it is without one. */
export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  signOutReason: null,
  user: null,
  isPro: false,
  flags: [],
  loadStatus: 'loading',
  tattoos: [],
  ledgers: {},
  canAddTattoo: false,
  photoUris: {},
  notices: [],
  isSyncing: false,
  pendingCount: 0,
  unsentPhotoCount: 0,
  failedCount: 0,
};
