import { queryRow } from './database.js';

/** @typedef {import('./database.js').Queryable} Queryable */

const JOIN_OWNER = `JOIN sessions ON sessions.id = session_id
  JOIN tattoos ON tattoos.id = tattoo_id`;

/**
 * @param {Queryable} db
 * @param {string} sessionId
 * @param {{photoKey: string, photoSha256: string}} photo
 * @returns {Promise<boolean>} False when the key belongs to another session or another hash.
 */
export async function reservePhotoKey(db, sessionId, { photoKey, photoSha256 }) {
  const values = [photoKey, sessionId, photoSha256];
  await queryRow(
    db,
    `INSERT INTO photo_keys (photo_key, session_id, photo_sha256) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    values,
  );
  const row = await queryRow(
    db,
    'SELECT FROM photo_keys WHERE photo_key = $1 AND session_id = $2 AND photo_sha256 = $3',
    values,
  );
  return row !== undefined;
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} photoKey
 * @returns {Promise<{sessionId: string, tattooId: string, photoSha256: string, isCurrent: boolean,
 *   isStored: boolean} | undefined>} `isCurrent` is false once a later entry has replaced the photo
 *   or voided the session.
 */
export function findPhotoKey(db, userId, photoKey) {
  return queryRow(
    db,
    `SELECT session_id AS "sessionId", tattoo_id AS "tattooId",
       photo_keys.photo_sha256 AS "photoSha256",
       sessions.photo_key = $2 AND NOT is_void AS "isCurrent",
       EXISTS (SELECT FROM photos WHERE photo_key = $2) AS "isStored"
     FROM photo_keys ${JOIN_OWNER} WHERE user_id = $1 AND photo_keys.photo_key = $2`,
    [userId, photoKey],
  );
}

/**
 * @param {Queryable} db
 * @param {string} userId
 * @param {string} photoKey
 * @param {{isThumbnail: boolean}} size
 * @returns {Promise<Buffer | undefined>}
 */
export async function findPhotoBytes(db, userId, photoKey, { isThumbnail }) {
  const row = await queryRow(
    db,
    `SELECT CASE WHEN $3 THEN thumbnail ELSE bytes END AS bytes
     FROM photos ${JOIN_OWNER} WHERE user_id = $1 AND photos.photo_key = $2`,
    [userId, photoKey, isThumbnail],
  );
  return row?.bytes;
}

/**
 * @param {Queryable} db
 * @param {string} sessionId
 * @returns {Promise<{photoKey: string, bytes: Buffer} | undefined>} The stored photo, which is the
 *   previous one while a replacement has not been uploaded.
 */
export function findSessionPhoto(db, sessionId) {
  return queryRow(db, 'SELECT photo_key AS "photoKey", bytes FROM photos WHERE session_id = $1', [
    sessionId,
  ]);
}

/**
 * Overwrites the session's previous photo.
 * @param {Queryable} db
 * @param {{sessionId: string, photoKey: string, bytes: Buffer, thumbnail: Buffer}} photo
 * @returns {Promise<void>}
 */
export async function savePhoto(db, { sessionId, photoKey, bytes, thumbnail }) {
  await queryRow(
    db,
    `INSERT INTO photos (session_id, photo_key, bytes, thumbnail) VALUES ($1, $2, $3, $4)
     ON CONFLICT (session_id) DO UPDATE SET (photo_key, bytes, thumbnail) = ($2, $3, $4)`,
    [sessionId, photoKey, bytes, thumbnail],
  );
}

/**
 * @param {Queryable} db
 * @param {string} sessionId
 * @returns {Promise<void>}
 */
export async function deleteSessionPhoto(db, sessionId) {
  await queryRow(db, 'DELETE FROM photos WHERE session_id = $1', [sessionId]);
}
