import { MAX_TREATMENT_COUNT } from '../../domain/limits';

/**
 * A session counts the treatments since the photo before it, so adding or removing a session can
 * change what its successor should count. `sessions` are a tattoo's, by index.
 * @typedef {import('../stores/tattooView').SessionView} SessionView
 * @typedef {{session: SessionView, treatmentCount: number}} CountAdjustment A proposed correction.
 */

function createAdjustment(session, difference) {
  if (!session) return null;
  const unboundedCount = session.treatmentCount + difference;
  const treatmentCount = Math.min(MAX_TREATMENT_COUNT, Math.max(0, unboundedCount));
  return treatmentCount === session.treatmentCount ? null : { session, treatmentCount };
}

/**
 * @param {SessionView[]} sessions
 * @param {string} visitDate
 * @returns {number} 0 after a healing photo, which has already counted its treatment; otherwise 1.
 */
export function getDefaultTreatmentCount(sessions, visitDate) {
  return sessions.findLast((session) => session.visitDate <= visitDate)?.isHealing ? 0 : 1;
}

/**
 * @param {SessionView[]} sessions
 * @param {{visitDate: string, treatmentCount: number}} newSession
 * @returns {CountAdjustment | null}
 */
export function getInsertionAdjustment(sessions, { visitDate, treatmentCount }) {
  const nextSession = sessions.find((session) => session.visitDate > visitDate);
  return createAdjustment(nextSession, -treatmentCount);
}

/**
 * @param {SessionView[]} sessions
 * @param {SessionView} removedSession One of `sessions`.
 * @returns {CountAdjustment | null}
 */
export function getRemovalAdjustment(sessions, removedSession) {
  const index = sessions.findIndex(({ id }) => id === removedSession.id);
  return createAdjustment(sessions[index + 1], removedSession.treatmentCount);
}
