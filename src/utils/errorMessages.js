const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_FAILURE_MESSAGE = 'Fadeline is having trouble right now. Please try again shortly.';

/** Codes whose own messages are written for programmers, or that arise on the device. */
const MESSAGES_BY_CODE = new Map(
  Object.entries({
    network_error: 'Can’t reach Fadeline. Check your connection and try again.',
    timeout: 'That took too long. Check your connection and try again.',
    invalid_response: 'Can’t reach Fadeline. If this Wi-Fi has a sign-in page, open that first.',
    invalid_entry: 'Fadeline couldn’t accept this change.',
    id_conflict: 'Fadeline couldn’t accept this change.',
    invalid_request: 'Fadeline couldn’t accept these details. Check them and try again.',
    unauthorized: 'You’ve been signed out. Please sign in again.',
    storage_failed: 'Couldn’t save to this phone. Free up some space and try again.',
    photo_missing: 'This photo is no longer on this phone. Please take it again.',
    billing_unavailable: 'The store can’t be reached right now. Your plan hasn’t changed.',
    purchase_cancelled: 'The purchase was canceled. You haven’t been charged.',
    purchase_pending: 'Your purchase is waiting for approval. Pro starts once it goes through.',
    purchase_failed: 'The purchase didn’t go through. Please try again.',
  }),
);

/**
 * @param {unknown} error Anything that an action rejected with.
 * @returns {string} A sentence for the user.
 */
export function getErrorMessage(error) {
  if (error?.status >= 500 && error.code !== 'billing_unavailable') return SERVER_FAILURE_MESSAGE;
  if (MESSAGES_BY_CODE.has(error?.code)) return MESSAGES_BY_CODE.get(error.code);
  const hasUserMessage = error?.name === 'RuleViolation' || error?.name === 'ApiError';
  return hasUserMessage ? error.message : DEFAULT_MESSAGE;
}
