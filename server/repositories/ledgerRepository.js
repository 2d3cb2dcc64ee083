// The ledger is append-only: this module has no UPDATE and no DELETE.
import { EMPTY_HEAD } from '../../domain/ledger.js';
import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */
/** @typedef {import('../../src/api/schema').components['schemas']['LedgerEntry']} StoredEntry */

const COLUMNS = `id, tattoo_id AS "tattooId", seq, kind, payload, prev_hash AS "prevHash", hash,
  created_at AS "createdAt"`;

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<StoredEntry[]>} In seq order.
 */
export function listEntries(db, tattooId) {
  return queryRows(db, `SELECT ${COLUMNS} FROM ledger_entries WHERE tattoo_id = $1 ORDER BY seq`, [
    tattooId,
  ]);
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @param {import('../../domain/ledger.js').LedgerEntry} entry
 * @returns {Promise<StoredEntry | undefined>} The stored entry with the same id and content.
 */
export function findIdenticalEntry(db, tattooId, { id, seq, hash }) {
  return queryRow(
    db,
    `SELECT ${COLUMNS} FROM ledger_entries
     WHERE tattoo_id = $1 AND id = $2 AND seq = $3::numeric AND hash = $4`,
    [tattooId, id, seq, hash],
  );
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<import('../../domain/ledger.js').LedgerHead>}
 */
export async function findHead(db, tattooId) {
  const head = await queryRow(
    db,
    'SELECT seq, hash FROM ledger_entries WHERE tattoo_id = $1 ORDER BY seq DESC LIMIT 1',
    [tattooId],
  );
  return head ?? EMPTY_HEAD;
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @param {import('../../domain/ledger.js').LedgerEntry} entry
 * @returns {Promise<StoredEntry | undefined>} Undefined when the id is taken.
 */
export function insertEntry(db, tattooId, { id, seq, kind, payload, prevHash, hash }) {
  return queryRow(
    db,
    `INSERT INTO ledger_entries (tattoo_id, id, seq, kind, payload, prev_hash, hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING ${COLUMNS}`,
    [tattooId, id, seq, kind, payload, prevHash, hash],
  );
}
