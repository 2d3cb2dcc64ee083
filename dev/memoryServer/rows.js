import { createHash } from 'node:crypto';

import { isProUser } from '../../domain/entitlements.js';
import { orderSessions } from '../../domain/ledger.js';
import { requireRow } from './HttpError.js';

/**
 * @typedef {object} Rows The memory server's tables.
 * @property {object[]} users
 * @property {{token: string, userId: string}[]} tokens
 * @property {object[]} tattoos
 * @property {object[]} sessions Void ones included.
 * @property {object[]} entries
 * @property {{photoKey: string, photoSha256: string, sessionId: string, tattooId: string,
 *   bytes: Uint8Array | null}[]} photos One for each key that an entry has named.
 */

/** @returns {Rows} */
export function createRows() {
  return { users: [], tokens: [], tattoos: [], sessions: [], entries: [], photos: [] };
}

/**
 * @param {string | Uint8Array} data
 * @returns {string}
 */
export function computeSha256(data) {
  return createHash('sha256').update(data).digest('hex');
}

/**
 * @param {{proExpiresAt: string | null}} user
 * @returns {boolean}
 */
export function isPro(user) {
  return isProUser(user, new Date());
}

/**
 * @param {Rows} rows
 * @param {{id: string}} user
 * @returns {object[]} Oldest first.
 */
export function listTattoos(rows, user) {
  return rows.tattoos.filter(({ userId }) => userId === user.id);
}

/**
 * @param {Rows} rows
 * @param {{id: string}} user
 * @param {string | undefined} tattooId
 * @returns {object}
 */
export function requireTattoo(rows, user, tattooId) {
  return requireRow(listTattoos(rows, user).find(({ id }) => id === tattooId));
}

/**
 * @param {Rows} rows
 * @param {string} tattooId
 * @returns {object[]} The rows themselves of the sessions that are not void, by index.
 */
export function listSessions(rows, tattooId) {
  const sessions = rows.sessions.filter((row) => row.tattooId === tattooId && !row.isVoid);
  return orderSessions(sessions).map(({ id }) => sessions.find((row) => row.id === id));
}

/**
 * @param {Rows} rows
 * @param {string} tattooId
 * @returns {void}
 */
export function deleteTattooRows(rows, tattooId) {
  rows.tattoos = rows.tattoos.filter(({ id }) => id !== tattooId);
  for (const table of ['sessions', 'entries', 'photos']) {
    rows[table] = rows[table].filter((row) => row.tattooId !== tattooId);
  }
}
