import { isMeasuredSession } from '../../domain/forecast';
import { countTreatmentsThrough } from '../../domain/progress';
import { formatCount, formatFadePct } from './text';

/**
 * @param {import('../stores/tattooView').SessionView} session
 * @param {import('../stores/tattooView').SessionView[]} sessions The tattoo's sessions, by index.
 * @returns {string} "First photo", "Session 3", "Check-in", or "Unsent photo" for one that is not
 *   in `sessions`. Sessions are numbered by the treatments since the baseline, as in the forecast.
 */
export function getSessionTitle(session, sessions) {
  if (session.isBaseline) return 'First photo';
  const index = sessions.findIndex(({ id }) => id === session.id);
  if (index === -1) return 'Unsent photo';
  if (session.treatmentCount === 0) return 'Check-in';
  return `Session ${countTreatmentsThrough(sessions, index)}`;
}

/**
 * @param {{status: string, isHealing: boolean, canRetryUpload: boolean}} session
 * @returns {{label: string, tone: import('../theme/colors').Tone}}
 */
export function getSessionStatusLabel({ status, isHealing, canRetryUpload }) {
  if (status === 'pending_upload') return { label: 'Waiting to upload', tone: 'warning' };
  if (status === 'failed') {
    return { label: canRetryUpload ? 'Couldn’t upload' : 'Couldn’t measure', tone: 'error' };
  }
  if (isHealing) return { label: 'Still healing', tone: 'accent' };
  if (status === 'analyzing') return { label: 'Measuring', tone: 'info' };
  return { label: 'Measured', tone: 'success' };
}

/**
 * @param {Parameters<typeof getSessionStatusLabel>[0] & {isBaseline: boolean,
 *   fadePct: number | null}} session
 * @returns {ReturnType<typeof getSessionStatusLabel>} The fade once measured, or else the status.
 */
export function getSessionResultLabel(session) {
  const statusLabel = getSessionStatusLabel(session);
  if (!isMeasuredSession(session)) return statusLabel;
  const label = session.isBaseline ? 'Starting point' : `${formatFadePct(session.fadePct)} faded`;
  return { ...statusLabel, label };
}

/**
 * @param {number} photoCount
 * @returns {string} For example "2 photos haven’t uploaded yet".
 */
export function describeUnsentPhotos(photoCount) {
  return `${formatCount(photoCount, 'photo hasn’t', 'photos haven’t')} uploaded yet`;
}
