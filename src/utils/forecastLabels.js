/** The forecast's figures in the users' words, shared by Tattoo Detail and the PDF report. */
import { findGoalSession } from '../../domain/progress';

const MAX_DISPLAYED_REMAINING = 99;
/** A perfect fit to past photos does not make the future certain. */
const MAX_CONFIDENCE_PCT = 99;

/**
 * @param {import('../../domain/progress').ProgressTattoo} tattoo
 * @returns {{label: string, value: string}} The sessions remaining, or why there is no count.
 */
export function describeRemaining(tattoo) {
  if (findGoalSession(tattoo)) return { label: 'Goal reached', value: 'Done' };
  const remaining = tattoo.forecast?.remaining ?? null;
  if (remaining === null) return { label: 'Need more sessions', value: '–' };
  const value = remaining > MAX_DISPLAYED_REMAINING ? `${MAX_DISPLAYED_REMAINING}+` : remaining;
  return { label: 'Sessions remaining', value: String(value) };
}

/**
 * @param {number} confidence From 0 to 1.
 * @returns {number} A whole percentage of at most 99.
 */
export function toConfidencePct(confidence) {
  return Math.min(MAX_CONFIDENCE_PCT, Math.round(confidence * 100));
}
