import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */
/** @typedef {import('../../src/api/schema').components['schemas']['Tattoo']} Tattoo */

const COLUMNS = `id, user_id AS "userId", name, location, skin_type AS "skinType",
  ink_amount AS "inkAmount", colors, scarring, layering, start_date AS "startDate",
  prior_treatment_count AS "priorTreatmentCount", goal_fade_pct AS "goalFadePct",
  next_visit_date AS "nextVisitDate", kd_score AS "kdScore", created_at AS "createdAt",
  false AS deleted, revision`;

const SELECT_OWNED = `SELECT ${COLUMNS} FROM tattoos WHERE user_id = $1`;
const SELECT_ALL_OWNED = `${SELECT_OWNED} ORDER BY created_at, id`;
const SELECT_ONE_OWNED = `${SELECT_OWNED} AND id = $2`;

const WRITABLE_COLUMNS = `name, location, skin_type, ink_amount, colors, scarring, layering,
  start_date, prior_treatment_count, goal_fade_pct, next_visit_date, kd_score`;

const listWritableValues = (tattoo) => [
  tattoo.name,
  tattoo.location,
  tattoo.skinType,
  tattoo.inkAmount,
  tattoo.colors,
  tattoo.scarring,
  tattoo.layering,
  tattoo.startDate,
  tattoo.priorTreatmentCount,
  tattoo.goalFadePct,
  tattoo.nextVisitDate,
  tattoo.kdScore,
];

/**
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<Tattoo[]>} Oldest first.
 */
export function listTattoos(db, userId) {
  return queryRows(db, SELECT_ALL_OWNED, [userId]);
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @returns {Promise<string[]>} Oldest first.
 */
export async function listTattooIds(db, userId) {
  const rows = await queryRows(
    db,
    'SELECT id FROM tattoos WHERE user_id = $1 ORDER BY created_at, id',
    [userId],
  );
  return rows.map((row) => row.id);
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} tattooId
 * @returns {Promise<Tattoo | undefined>}
 */
export function findTattoo(db, userId, tattooId) {
  return queryRow(db, SELECT_ONE_OWNED, [userId, tattooId]);
}

/**
 * Every write to a tattoo, its sessions, photos, ledger or forecast holds this lock.
 * @param {Queryable} transaction
 * @param {string} userId
 * @param {string} tattooId
 * @returns {Promise<Tattoo | undefined>}
 */
export function lockTattoo(transaction, userId, tattooId) {
  return queryRow(transaction, `${SELECT_ONE_OWNED} FOR UPDATE`, [userId, tattooId]);
}

/**
 * @param {Queryable} transaction
 * @param {string} userId
 * @returns {Promise<Tattoo[]>}
 */
export function lockTattoos(transaction, userId) {
  return queryRows(transaction, `${SELECT_ALL_OWNED} FOR UPDATE`, [userId]);
}

/**
 * @param {Queryable} db
 * @param {{id: string, userId: string, creationHash: string}} creation
 * @returns {Promise<Tattoo | undefined>} The tattoo that an identical request created.
 */
export function findTattooByCreation(db, { id, userId, creationHash }) {
  return queryRow(db, `${SELECT_ONE_OWNED} AND creation_hash = $3`, [userId, id, creationHash]);
}

/**
 * @param {Queryable} db
 * @param {object} tattoo Every field in `TATTOO_FIELDS`, `id`, `userId`, `kdScore` and `creationHash`.
 * @returns {Promise<boolean>} False when the id is taken.
 */
export async function insertTattoo(db, tattoo) {
  const row = await queryRow(
    db,
    `INSERT INTO tattoos (id, user_id, creation_hash, ${WRITABLE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT DO NOTHING RETURNING id`,
    [tattoo.id, tattoo.userId, tattoo.creationHash, ...listWritableValues(tattoo)],
  );
  return row !== undefined;
}

/**
 * @param {Queryable} db
 * @param {Tattoo} tattoo
 * @returns {Promise<void>}
 */
export async function updateTattoo(db, tattoo) {
  await queryRow(
    db,
    `UPDATE tattoos SET (${WRITABLE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     WHERE id = $1`,
    [tattoo.id, ...listWritableValues(tattoo)],
  );
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<Tattoo>}
 */
export function incrementRevision(db, tattooId) {
  return queryRow(
    db,
    `UPDATE tattoos SET revision = revision + 1 WHERE id = $1 RETURNING ${COLUMNS}`,
    [tattooId],
  );
}

/**
 * Foreign keys cascade to the sessions, photos, ledger and forecast.
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<void>}
 */
export async function deleteTattoo(db, tattooId) {
  await queryRow(db, 'DELETE FROM tattoos WHERE id = $1', [tattooId]);
}
