import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */

/**
 * Stores a subscription's expiry, unless the store signed the stored one later.
 * @param {Queryable} db
 * @param {{userId: string, store: string, transactionId: string, expiresAt: Date, signedAt: Date}}
 *   subscription
 * @returns {Promise<boolean>} False when the subscription belongs to another user.
 */
export async function saveSubscription(db, { userId, store, transactionId, expiresAt, signedAt }) {
  const row = await queryRow(
    db,
    `INSERT INTO subscriptions AS stored (user_id, store, transaction_id, expires_at, signed_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (store, transaction_id) DO UPDATE SET
       expires_at = CASE WHEN $5 >= stored.signed_at THEN $4 ELSE stored.expires_at END,
       signed_at = greatest(stored.signed_at, $5)
     WHERE stored.user_id = $1
     RETURNING user_id`,
    [userId, store, transactionId, expiresAt, signedAt],
  );
  return row !== undefined;
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<{store: string, transactionId: string, expiresAt: Date}[]>}
 */
export function listSubscriptions(db, userId) {
  return queryRows(
    db,
    `SELECT store, transaction_id AS "transactionId", expires_at AS "expiresAt"
     FROM subscriptions WHERE user_id = $1 ORDER BY expires_at`,
    [userId],
  );
}
