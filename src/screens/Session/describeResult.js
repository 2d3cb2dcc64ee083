import { computeSignedFadePct, findLatestMeasuredSession } from '../../../domain/progress';
import { formatDate } from '../../utils/dates';

/** The figure that the screens show, unless that is clamped at 0. */
const getUnclampedFadePct = (session, baseline) =>
  session.fadePct > 0 ? session.fadePct : computeSignedFadePct(session, baseline);

function describeChange(session, previousSession, baseline) {
  const since = previousSession.isBaseline
    ? 'your first photo'
    : formatDate(previousSession.visitDate);
  const changePct =
    getUnclampedFadePct(session, baseline) - getUnclampedFadePct(previousSession, baseline);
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
  return previousSession && describeChange(session, previousSession, sessions[0]);
}
