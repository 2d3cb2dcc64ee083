import { orderSessions } from '../../domain/ledger.js';
import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */
/** @typedef {import('../../domain/ledger.js').SessionState} SessionState */
/**
 * @typedef {import('../../src/api/schema').components['schemas']['Session'] &
 *   {isBaseline: boolean, createdSeq: number}} SessionRow
 */

const SELECT_SESSIONS = `SELECT sessions.id, tattoo_id AS "tattooId", is_baseline AS "isBaseline",
    created_seq AS "createdSeq", visit_date AS "visitDate", photo_key AS "photoKey",
    photo_sha256 AS "photoSha256", ink_rect AS "inkRect", skin_rect AS "skinRect", note,
    laser_note AS "laserNote", treatment_count AS "treatmentCount", is_healing AS "isHealing", cost,
    status, failure_message AS "failureMessage", ink_l AS "inkL", skin_l AS "skinL", contrast,
    fade_pct AS "fadePct", alignment
  FROM sessions JOIN tattoos ON tattoos.id = tattoo_id`;

const SELECT_OWNED = `${SELECT_SESSIONS} WHERE user_id = $1 AND tattoo_id = $2 AND NOT is_void`;

const STATE_COLUMNS = `visit_date, photo_key, photo_sha256, ink_rect, skin_rect, note, laser_note,
  treatment_count, is_healing, cost`;

const listStateValues = (state) => [
  state.visitDate,
  state.photoKey,
  state.photoSha256,
  state.inkRect,
  state.skinRect,
  state.note,
  state.laserNote,
  state.treatmentCount,
  state.isHealing,
  state.cost,
];

/**
 * @param {Queryable} db
 * @param {{id: string, userId: string}} tattoo
 * @returns {Promise<SessionRow[]>} The sessions that are not void, by index. Empty when the tattoo
 *   does not belong to `userId`.
 */
export async function listSessions(db, tattoo) {
  return orderSessions(await queryRows(db, SELECT_OWNED, [tattoo.userId, tattoo.id]));
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @param {string} sessionId
 * @returns {Promise<SessionRow | undefined>} A void session has the index that it would have had.
 */
export async function findSession(db, tattooId, sessionId) {
  const rows = await queryRows(
    db,
    `${SELECT_SESSIONS} WHERE tattoo_id = $1 AND (NOT is_void OR sessions.id = $2)`,
    [tattooId, sessionId],
  );
  return orderSessions(rows).find((session) => session.id === sessionId);
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} sessionId
 * @returns {Promise<string | undefined>} Undefined for a void session or another user's.
 */
export async function findTattooIdOfSession(db, userId, sessionId) {
  const row = await queryRow(
    db,
    `SELECT tattoo_id AS "tattooId" FROM sessions JOIN tattoos ON tattoos.id = tattoo_id
     WHERE user_id = $1 AND sessions.id = $2 AND NOT is_void`,
    [userId, sessionId],
  );
  return row?.tattooId;
}

/**
 * @param {Queryable} db
 * @param {{id: string, tattooId: string, createdSeq: number, isBaseline: boolean}} session
 * @param {SessionState} state
 * @returns {Promise<boolean>} False when the id is taken.
 */
export async function insertSession(db, { id, tattooId, createdSeq, isBaseline }, state) {
  const row = await queryRow(
    db,
    `INSERT INTO sessions (id, tattoo_id, created_seq, is_baseline, ${STATE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [id, tattooId, createdSeq, isBaseline, ...listStateValues(state)],
  );
  return row !== undefined;
}

/**
 * @param {Queryable} db
 * @param {string} sessionId
 * @param {SessionState} state
 * @returns {Promise<void>}
 */
export async function updateSessionState(db, sessionId, state) {
  await queryRow(
    db,
    `UPDATE sessions SET (${STATE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     WHERE id = $1`,
    [sessionId, ...listStateValues(state)],
  );
}

/**
 * The row stays, so that its id and photo keys cannot be reused.
 * @param {Queryable} db
 * @param {string} sessionId
 * @returns {Promise<void>}
 */
export async function markSessionVoid(db, sessionId) {
  await queryRow(db, 'UPDATE sessions SET is_void = true WHERE id = $1', [sessionId]);
}
