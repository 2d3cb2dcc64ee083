import { FULL_CONFIDENCE_SESSION_COUNT, listMeasuredPoints } from '../../../domain/forecast';
import {
  detectFadeSetback,
  findGoalSession,
  getCompletionEstimate,
  isCoverUpGoal,
  SLOW_REMAINING_COUNT,
} from '../../../domain/progress';
import { formatDate } from '../../utils/dates';
import { toConfidencePct } from '../../utils/forecastLabels';
import { formatCount } from '../../utils/text';

/** @typedef {import('../../stores/tattooView').TattooView} TattooView */

const CONFIDENCE_LEVELS = [
  { minPct: 75, label: 'High' },
  { minPct: 40, label: 'Medium' },
  { minPct: 0, label: 'Low' },
];

/**
 * @param {number} goalFadePct
 * @returns {string}
 */
export function getGoalAdvice(goalFadePct) {
  return isCoverUpGoal(goalFadePct)
    ? 'Ask your provider and your tattoo artist when your skin is ready for the new design.'
    : 'Your provider can tell you whether any last traces are worth treating.';
}

function describeSetback({ kind, treatmentCount }) {
  if (kind === 'darker') {
    return {
      title: 'The ink looks darker this time',
      message:
        'Different light or healing skin can do that, and some inks darken before they fade. It’s worth asking your provider.',
    };
  }
  return {
    title: kind === 'slowed' ? 'Fading has slowed' : 'Not much change yet',
    message: `Your last ${treatmentCount} sessions made little visible difference. That can happen. Ask your provider whether a longer break or other settings could help.`,
  };
}

/**
 * @param {TattooView} tattoo
 * @returns {{tone: 'success' | 'info', title: string, message: string} | null} The one thing most
 *   worth saying about the tattoo's progress, if any.
 */
export function getProgressNote(tattoo) {
  const { goalFadePct, forecast } = tattoo;
  const goalSession = findGoalSession(tattoo);
  if (goalSession) {
    return {
      tone: 'success',
      title: `${goalFadePct}% goal reached on ${formatDate(goalSession.visitDate)}`,
      message: getGoalAdvice(goalFadePct),
    };
  }
  const setback = detectFadeSetback(tattoo);
  if (setback) return { tone: 'info', ...describeSetback(setback) };
  if (forecast?.remaining !== 0) return null;
  return {
    tone: 'info',
    title: 'Your goal could be close',
    message: `At your pace so far you’d be there about now, but no photo has measured ${goalFadePct}% yet. Add one once your skin has healed.`,
  };
}

/**
 * @param {TattooView} tattoo
 * @returns {string | null}
 */
export function getSlowFadeMessage(tattoo) {
  const isSlow = tattoo.forecast?.remaining > SLOW_REMAINING_COUNT && !findGoalSession(tattoo);
  return isSlow
    ? 'Fading is slow so far, so the number of sessions remaining may change a lot. Your provider can tell you what to expect.'
    : null;
}

/**
 * @param {TattooView} tattoo With a subscriber's fit.
 * @param {string} today
 * @returns {{label: string, value: string, explanation?: string}}
 */
export function describeCompletion(tattoo, today) {
  const { status, date } = getCompletionEstimate(tattoo, today);
  const label = 'Estimated finish';
  if (status === 'on_schedule') return { label, value: formatDate(date) };
  if (status === 'overdue') {
    const explanation = 'If treatment resumes now. Your last visit was longer ago than usual.';
    return { label, value: formatDate(date), explanation };
  }
  if (status === 'too_distant') {
    const explanation = 'At the pace so far it would be more than 20 years away.';
    return { label, value: 'No date yet', explanation };
  }
  if (status === 'none_remaining') {
    return { label, value: 'About now', explanation: 'Your next healed photo will tell.' };
  }
  return { label: 'Finished', value: formatDate(findGoalSession(tattoo).visitDate) };
}

/**
 * @param {TattooView} tattoo With a subscriber's fit.
 * @returns {{confidencePct: number, level: string, explanation: string}}
 */
export function describeConfidence({ sessions, forecast }) {
  const confidencePct = toConfidencePct(forecast.confidence);
  const level = CONFIDENCE_LEVELS.find(({ minPct }) => confidencePct >= minPct);
  const photoCount = listMeasuredPoints(sessions).length - 1;
  const photoCountText = formatCount(photoCount, 'follow-up photo');

  let explanation = `Your ${photoCountText} vary around the curve, so treat this as a rough guide.`;
  if (photoCount < FULL_CONFIDENCE_SESSION_COUNT) {
    explanation = `Based on ${photoCountText}. It grows with each of your first ${FULL_CONFIDENCE_SESSION_COUNT}.`;
  } else if (level === CONFIDENCE_LEVELS[0]) {
    explanation = `Your ${photoCountText} follow a steady curve.`;
  }
  return { confidencePct, level: level.label, explanation };
}
