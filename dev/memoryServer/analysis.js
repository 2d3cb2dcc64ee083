import jpeg from 'jpeg-js';

import { measurePhoto } from '../../domain/measurement/measurePhoto.js';
import { BASELINE_FAILED_RESULT, EMPTY_MEASUREMENT } from '../../domain/sessionResults.js';
import { listSessions } from './rows.js';

const findPhotoBytes = (rows, session) =>
  rows.photos.find(({ photoKey }) => photoKey === session.photoKey)?.bytes;

/**
 * @param {Uint8Array} bytes
 * @returns {{data: Uint8Array, width: number, height: number, channelCount: number}}
 * @throws {Error} If `bytes` are not a readable JPEG.
 */
export function decodePhoto(bytes) {
  return { ...jpeg.decode(bytes, { useTArray: true }), channelCount: 4 };
}

/**
 * @param {import('./rows.js').Rows} rows
 * @param {object} session A row, which is changed in place.
 * @returns {void}
 */
export function resetMeasurement(rows, session) {
  const status = findPhotoBytes(rows, session) ? 'analyzing' : 'pending_upload';
  Object.assign(session, EMPTY_MEASUREMENT, { status });
}

function measureSession(rows, session, baseline) {
  const toInput = (row) => ({ ...row, image: decodePhoto(findPhotoBytes(rows, row)) });
  if (session.isHealing) return { status: 'done' };
  if (session === baseline) return measurePhoto({ photo: toInput(session), baseline: null });
  if (baseline.status === 'failed') return BASELINE_FAILED_RESULT;
  if (baseline.status !== 'done') return null;
  return measurePhoto({ photo: toInput(session), baseline: toInput(baseline) });
}

/**
 * Measures every uploaded session whose baseline has a result.
 * @param {import('./rows.js').Rows} rows
 * @returns {void}
 */
export function analyzeSessions(rows) {
  for (const tattoo of rows.tattoos) {
    const sessions = listSessions(rows, tattoo.id);
    for (const session of sessions.filter(({ status }) => status === 'analyzing')) {
      const result = measureSession(rows, session, sessions[0]);
      if (!result) continue;
      for (const field of ['status', ...Object.keys(EMPTY_MEASUREMENT)]) {
        session[field] = result[field] ?? null;
      }
      tattoo.revision += 1;
    }
  }
}
