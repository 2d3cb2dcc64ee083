// The status, measurement and job columns of `sessions`.
import { queryRow, queryRows } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */
/** @typedef {import('../../domain/validation.js').Rect} Rect */
/** @typedef {{bytes: Buffer, inkRect: Rect, skinRect: Rect}} AnalysisPhoto */

const IS_CURRENT_PHOTO = 'photos.photo_key = sessions.photo_key';

/**
 * Clears measurements and derives each status from whether the current photo is stored.
 * @param {Queryable} db
 * @param {string[]} sessionIds
 * @returns {Promise<string[]>} The ids of the jobs that this detached from the sessions.
 */
export async function clearMeasurements(db, sessionIds) {
  const rows = await queryRows(
    db,
    `UPDATE sessions SET
       status = CASE
         WHEN NOT EXISTS (SELECT FROM photos WHERE ${IS_CURRENT_PHOTO}) THEN 'pending_upload'
         WHEN sessions.is_healing THEN 'done'
         ELSE 'analyzing'
       END,
       failure_message = NULL, ink_l = NULL, skin_l = NULL, contrast = NULL, fade_pct = NULL,
       alignment = NULL, analysis_job_id = NULL
     FROM sessions AS previous
     WHERE sessions.id = ANY($1) AND previous.id = sessions.id
     RETURNING previous.analysis_job_id AS "jobId"`,
    [sessionIds],
  );
  return rows.map((row) => row.jobId).filter(Boolean);
}

/**
 * @param {Queryable} db
 * @param {string} tattooId
 * @returns {Promise<{id: string, isBaseline: boolean, baselineStatus: string}[]>} The sessions
 *   that are `analyzing` and have no job.
 */
export function listUnscheduledSessions(db, tattooId) {
  return queryRows(
    db,
    `SELECT sessions.id, sessions.is_baseline AS "isBaseline", baseline.status AS "baselineStatus"
     FROM sessions JOIN sessions AS baseline ON baseline.tattoo_id = $1 AND baseline.is_baseline
     WHERE sessions.tattoo_id = $1 AND sessions.status = 'analyzing'
       AND sessions.analysis_job_id IS NULL`,
    [tattooId],
  );
}

/**
 * @param {Queryable} db
 * @param {string[]} sessionIds
 * @returns {Promise<string[]>} The new job ids.
 */
export async function assignJobIds(db, sessionIds) {
  const rows = await queryRows(
    db,
    `UPDATE sessions SET analysis_job_id = gen_random_uuid() WHERE id = ANY($1)
     RETURNING analysis_job_id AS "jobId"`,
    [sessionIds],
  );
  return rows.map((row) => row.jobId);
}

/**
 * @param {Queryable} db
 * @param {string[]} tattooIds
 * @returns {Promise<string[]>}
 */
export async function listJobIds(db, tattooIds) {
  const rows = await queryRows(
    db,
    `SELECT analysis_job_id AS "jobId" FROM sessions
     WHERE tattoo_id = ANY($1) AND analysis_job_id IS NOT NULL`,
    [tattooIds],
  );
  return rows.map((row) => row.jobId);
}

/**
 * @param {Queryable} db
 * @param {string} jobId
 * @returns {Promise<{sessionId: string, tattooId: string, userId: string} | undefined>} Undefined
 *   once the job is superseded.
 */
export function findJobTarget(db, jobId) {
  return queryRow(
    db,
    `SELECT sessions.id AS "sessionId", tattoo_id AS "tattooId", user_id AS "userId"
     FROM sessions JOIN tattoos ON tattoos.id = tattoo_id WHERE analysis_job_id = $1`,
    [jobId],
  );
}

/**
 * @param {Queryable} db
 * @param {string} jobId
 * @returns {Promise<{photo: AnalysisPhoto, baseline: AnalysisPhoto | null} | undefined>} Undefined
 *   once the job is superseded. `baseline` is null for the baseline's own job.
 */
export async function findJobInput(db, jobId) {
  const [photo, baseline = null] = await queryRows(
    db,
    `SELECT bytes, sessions.ink_rect AS "inkRect", sessions.skin_rect AS "skinRect"
     FROM sessions AS target
     JOIN sessions ON sessions.tattoo_id = target.tattoo_id
       AND (sessions.id = target.id OR sessions.is_baseline)
     JOIN photos ON ${IS_CURRENT_PHOTO}
     WHERE target.analysis_job_id = $1 ORDER BY sessions.is_baseline`,
    [jobId],
  );
  return photo && { photo, baseline };
}

/**
 * @param {Queryable} db
 * @param {string[]} sessionIds
 * @param {{status: 'done' | 'failed', failureMessage?: string, inkL?: number, skinL?: number,
 *   contrast?: number, fadePct?: number, alignment?: object}} result
 * @returns {Promise<void>}
 */
export async function saveResult(db, sessionIds, result) {
  const { status, failureMessage, inkL, skinL, contrast, fadePct, alignment } = result;
  await queryRow(
    db,
    `UPDATE sessions SET
       (status, failure_message, ink_l, skin_l, contrast, fade_pct, alignment, analysis_job_id) =
       ($2, $3, $4, $5, $6, $7, $8, NULL)
     WHERE id = ANY($1)`,
    [sessionIds, status, failureMessage, inkL, skinL, contrast, fadePct, alignment],
  );
}
