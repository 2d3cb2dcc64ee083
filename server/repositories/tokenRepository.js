import { queryRow } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */

const IS_EXPIRED = `last_used_at < now() - interval '1 year'`;

/**
 * Also removes the user's expired tokens.
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} tokenHash
 * @returns {Promise<void>}
 */
export async function insertToken(db, userId, tokenHash) {
  await queryRow(db, `DELETE FROM tokens WHERE user_id = $1 AND ${IS_EXPIRED}`, [userId]);
  await queryRow(db, 'INSERT INTO tokens (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    tokenHash,
  ]);
}

/**
 * @param {Queryable} db
 * @param {string} tokenHash
 * @returns {Promise<{userId: string, proExpiresAt: Date | null, isRenewalDue: boolean} | undefined>}
 *   `isRenewalDue` is true at most once a day, so that reads do not write.
 */
export function findUnexpiredToken(db, tokenHash) {
  return queryRow(
    db,
    `SELECT user_id AS "userId", pro_expires_at AS "proExpiresAt",
       last_used_at < now() - interval '1 day' AS "isRenewalDue"
     FROM tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND NOT ${IS_EXPIRED}`,
    [tokenHash],
  );
}

/**
 * @param {Queryable} db
 * @param {string} tokenHash
 * @returns {Promise<void>}
 */
export async function renewToken(db, tokenHash) {
  await queryRow(db, 'UPDATE tokens SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
}

/**
 * @param {Queryable} db
 * @param {string} tokenHash
 * @returns {Promise<void>}
 */
export async function deleteToken(db, tokenHash) {
  await queryRow(db, 'DELETE FROM tokens WHERE token_hash = $1', [tokenHash]);
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} keptTokenHash
 * @returns {Promise<void>}
 */
export async function deleteOtherTokens(db, userId, keptTokenHash) {
  await queryRow(db, 'DELETE FROM tokens WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    keptTokenHash,
  ]);
}
