import { findLatestMeasuredSession } from '../../../domain/progress';
import { formatDate } from '../../utils/dates';

function describeChange(session, previousSession) {
  const since = previousSession.isBaseline
    ? 'your first photo'
    : formatDate(previousSession.visitDate);
  const changePct = session.fadePct - previousSession.fadePct;
  const points = Math.abs(changePct).toFixed(1);
  if (points === '0.0') return `No change since ${since}.`;
  return `${points} points ${changePct > 0 ? 'lighter' : 'darker'} since ${since}.`;
}

/**
 * @param {import('../../stores/tattooView').SessionView} session
 * @param {import('../../stores/tattooView').SessionView[]} sessions The tattoo's, by index.
 * @returns {string | null} Null for a failed session, whose banner explains it.
 */
export function describeResult(session, sessions) {
  if (session.status === 'failed') return null;
  if (session.status === 'pending_upload') {
    return 'Safe on this phone. It uploads as soon as you’re online.';
  }
  if (session.isHealing) return 'Healing skin can look like fading, so this photo isn’t measured.';
  if (session.status === 'analyzing') return 'This usually takes a few seconds.';
  if (session.isBaseline) return 'Every later photo is measured against this one.';
  const previousSession = findLatestMeasuredSession(sessions.slice(0, sessions.indexOf(session)));
  return previousSession && describeChange(session, previousSession);
}
