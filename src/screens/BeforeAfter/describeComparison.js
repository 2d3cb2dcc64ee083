import { countDaysBetween } from '../../../domain/calendarDate';
import { isMeasuredSession } from '../../../domain/forecast';
import { countTreatmentsThrough } from '../../../domain/progress';
import { formatCount, formatFadePct } from '../../utils/text';

const AVERAGE_MONTH_DAY_COUNT = 365.25 / 12;
const MAX_DAY_COUNT_IN_DAYS = 13;
const MAX_DAY_COUNT_IN_WEEKS = 90;

function formatDuration(dayCount) {
  if (dayCount <= MAX_DAY_COUNT_IN_DAYS) return formatCount(dayCount, 'day');
  if (dayCount <= MAX_DAY_COUNT_IN_WEEKS) return formatCount(Math.round(dayCount / 7), 'week');
  return formatCount(Math.round(dayCount / AVERAGE_MONTH_DAY_COUNT), 'month');
}

function formatSpan(treatmentCount, dayCount) {
  if (treatmentCount === 0) return dayCount > 0 ? `After ${formatDuration(dayCount)}` : 'Same day';
  const countText = formatCount(treatmentCount, 'session');
  return dayCount > 0 ? `${countText} in ${formatDuration(dayCount)}` : countText;
}

/**
 * @param {import('../../stores/tattooView').SessionView[]} sessions By index.
 * @param {import('../../stores/tattooView').SessionView} session
 * @returns {{fadeText: string | null, spanText: string}} For example "48.0%" and "4 sessions in
 *   6 months", both counted from the baseline. `fadeText` is null without a measurement.
 */
export function describeComparison(sessions, session) {
  const treatmentCount = countTreatmentsThrough(sessions, session.index);
  const dayCount = countDaysBetween(sessions[0].visitDate, session.visitDate);
  return {
    fadeText: isMeasuredSession(session) ? formatFadePct(session.fadePct) : null,
    spanText: formatSpan(treatmentCount, dayCount),
  };
}
