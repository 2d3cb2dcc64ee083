import { runTransaction } from '../repositories/database.js';
import { saveSubscription } from '../repositories/subscriptionRepository.js';
import { lockUser, updateProExpiry } from '../repositories/userRepository.js';
import { ApiError, requireSignedIn } from './ApiError.js';
import { toUserResponse } from './userResponse.js';

/**
 * @typedef {object} VerifiedSubscription
 * @property {string} transactionId The same for every renewal of one subscription.
 * @property {Date} expiresAt For a refunded subscription, the time of the refund.
 * @property {Date} signedAt When the store stated this. An earlier statement never overwrites a
 *   later one.
 */
/**
 * @callback ReceiptVerifier
 * @param {string} receipt
 * @returns {Promise<VerifiedSubscription | null>} Null for a receipt that the store refuses.
 *   Rejects when the store cannot be reached.
 */

const createUnavailableError = (cause) =>
  new ApiError(503, 'billing_unavailable', 'Subscriptions aren’t available right now.', { cause });

async function verifyReceipt(verifier, receipt) {
  if (!verifier) throw createUnavailableError();
  const subscription = await verifier(receipt).catch((error) => {
    throw createUnavailableError(error);
  });
  if (subscription) return subscription;
  throw new ApiError(400, 'invalid_receipt', 'The store couldn’t confirm that purchase.');
}

/**
 * @param {{pool: import('pg').Pool, config: import('../config/loadConfig.js').Config}} context
 * @returns {object}
 */
export function createSubscriptionService({ pool, config }) {
  return {
    async submitReceipt({ userId }, { store, receipt }) {
      const subscription = await verifyReceipt(config.receiptVerifiers.get(store), receipt);
      return runTransaction(pool, async (transaction) => {
        requireSignedIn(await lockUser(transaction, userId));
        if (!(await saveSubscription(transaction, { ...subscription, store, userId }))) {
          throw new ApiError(
            409,
            'receipt_in_use',
            'That subscription belongs to another Fadeline account. Sign in to that one to use it.',
          );
        }
        return toUserResponse(await updateProExpiry(transaction, userId));
      });
    },
  };
}
