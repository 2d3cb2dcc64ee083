import { queryRow } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */
/**
 * @typedef {{id: string, email: string, createdAt: Date, disclaimerAcceptedAt: Date | null,
 *   proExpiresAt: Date | null, passwordHash: string | null, hasRecoveryCode: boolean}} UserRow
 */

const COLUMNS = `id, email, created_at AS "createdAt",
  disclaimer_accepted_at AS "disclaimerAcceptedAt", pro_expires_at AS "proExpiresAt",
  password_hash AS "passwordHash", recovery_code_hash IS NOT NULL AS "hasRecoveryCode"`;

/**
 * @param {Queryable} db
 * @param {{email: string, passwordHash?: string, provider?: string, subject?: string}} user
 * @returns {Promise<UserRow | undefined>} Undefined when the email or the subject has an account.
 */
export function insertUser(db, { email, passwordHash, provider, subject }) {
  return queryRow(
    db,
    `INSERT INTO users (email, password_hash, provider, provider_subject) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [email, passwordHash, provider, subject],
  );
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<UserRow | undefined>}
 */
export function findUser(db, userId) {
  return queryRow(db, `SELECT ${COLUMNS} FROM users WHERE id = $1`, [userId]);
}

/**
 * @param {Queryable} db
 * @param {string} email Normalized.
 * @returns {Promise<UserRow | undefined>}
 */
export function findUserByEmail(db, email) {
  return queryRow(db, `SELECT ${COLUMNS} FROM users WHERE email = $1`, [email]);
}

/**
 * @param {Queryable} db
 * @param {{provider: string, subject: string}} identity
 * @returns {Promise<UserRow | undefined>}
 */
export function findUserByIdentity(db, { provider, subject }) {
  return queryRow(
    db,
    `SELECT ${COLUMNS} FROM users WHERE provider = $1 AND provider_subject = $2`,
    [provider, subject],
  );
}

/**
 * A transaction that locks a user and a tattoo takes the user's lock first. NO KEY lets the
 * foreign key check of a tattoo's writer pass, which would otherwise deadlock with a deletion.
 * @param {Queryable} transaction
 * @param {string} userId
 * @returns {Promise<UserRow | undefined>}
 */
export function lockUser(transaction, userId) {
  return queryRow(transaction, `SELECT ${COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

/**
 * Keeps the time of the first acceptance.
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<UserRow | undefined>}
 */
export function setDisclaimerAccepted(db, userId) {
  return queryRow(
    db,
    `UPDATE users SET disclaimer_accepted_at = coalesce(disclaimer_accepted_at, now())
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [userId],
  );
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} passwordHash
 * @returns {Promise<void>}
 */
export async function setPasswordHash(db, userId, passwordHash) {
  await queryRow(db, 'UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} codeHash
 * @returns {Promise<void>}
 */
export async function setRecoveryCodeHash(db, userId, codeHash) {
  await queryRow(db, 'UPDATE users SET recovery_code_hash = $2 WHERE id = $1', [userId, codeHash]);
}

/**
 * Matches and clears the code in one statement, so that only one concurrent request can use it.
 * @param {Queryable} db
 * @param {{email: string, codeHash: string, passwordHash: string}} recovery
 * @returns {Promise<UserRow | undefined>} Undefined when the email and the code do not match.
 */
export function consumeRecoveryCode(db, { email, codeHash, passwordHash }) {
  return queryRow(
    db,
    `UPDATE users SET recovery_code_hash = NULL, password_hash = $3
     WHERE email = $1 AND recovery_code_hash = $2 RETURNING ${COLUMNS}`,
    [email, codeHash, passwordHash],
  );
}

/**
 * Sets `proExpiresAt` to the latest expiry among the user's subscriptions.
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<UserRow | undefined>}
 */
export function updateProExpiry(db, userId) {
  return queryRow(
    db,
    `UPDATE users
     SET pro_expires_at = (SELECT max(expires_at) FROM subscriptions WHERE user_id = $1)
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [userId],
  );
}

/**
 * Foreign keys cascade to every row that belongs to the user.
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function deleteUser(db, userId) {
  await queryRow(db, 'DELETE FROM users WHERE id = $1', [userId]);
}
