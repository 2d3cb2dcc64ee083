import { findGoalSession } from '../../../domain/progress';
import { getSessionStatusLabel } from '../../utils/sessionLabels';

/**
 * @param {import('../../stores/tattooView').TattooView} tattoo
 * @returns {{label: string, tone: import('../../theme/colors').Tone} | null} The most urgent state.
 */
export function getTattooStatusLabel(tattoo) {
  const { sessions, rejectedSessions, syncState } = tattoo;
  if (tattoo.failureMessage) return { label: 'Couldn’t sync', tone: 'error' };

  const unfinishedSession =
    [...rejectedSessions, ...sessions].find(({ status }) => status === 'failed') ??
    sessions.find(({ status }) => status !== 'done');
  if (unfinishedSession) return getSessionStatusLabel(unfinishedSession);

  if (syncState === 'pending') return { label: 'Waiting to sync', tone: 'warning' };
  if (findGoalSession(tattoo)) return { label: 'Goal reached', tone: 'success' };
  return tattoo.canAddSession ? null : { label: 'Read only', tone: 'neutral' };
}
