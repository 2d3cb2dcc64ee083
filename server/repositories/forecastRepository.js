import { orderSessions } from '../../domain/ledger.js';
import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} tattooId
 * @returns {Promise<import('../../src/api/schema').components['schemas']['Forecast'] | undefined>}
 */
export function findForecast(db, userId, tattooId) {
  return queryRow(
    db,
    `SELECT tattoo_id AS "tattooId", k, total_sessions AS "totalSessions", remaining,
       completion_date AS "completionDate", confidence, computed_at AS "computedAt"
     FROM forecasts JOIN tattoos ON tattoos.id = tattoo_id
     WHERE user_id = $1 AND tattoo_id = $2`,
    [userId, tattooId],
  );
}

/**
 * Selects only the columns of the fit, because every write and every analysis runs it.
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<import('../../domain/forecast.js').ForecastSession[]>} By index.
 */
export async function listForecastSessions(db, tattooId) {
  const rows = await queryRows(
    db,
    `SELECT created_seq AS "createdSeq", visit_date AS "visitDate", status, contrast,
       treatment_count AS "treatmentCount", is_healing AS "isHealing"
     FROM sessions WHERE tattoo_id = $1 AND NOT is_void`,
    [tattooId],
  );
  return orderSessions(rows);
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @param {ReturnType<import('../../domain/forecast.js').computeForecast>} forecast
 * @returns {Promise<void>}
 */
export async function saveForecast(db, tattooId, forecast) {
  const { k, totalSessions, remaining, completionDate, confidence } = forecast;
  await queryRow(
    db,
    `INSERT INTO forecasts (tattoo_id, k, total_sessions, remaining, completion_date, confidence)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (tattoo_id) DO UPDATE SET
       (k, total_sessions, remaining, completion_date, confidence, computed_at) =
       ($2, $3, $4, $5, $6, now())`,
    [tattooId, k, totalSessions, remaining, completionDate, confidence],
  );
}
