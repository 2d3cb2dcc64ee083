/** What a tattoo's sessions and forecast mean for its owner. See docs/forecast.md. */
import { addDays, countDaysBetween } from './calendarDate.js';
import {
  computeMedian,
  countTreatments,
  getVisitSchedule,
  isMeasuredSession,
  listMeasuredPoints,
} from './forecast.js';
import { FULL_REMOVAL_FADE_PCT } from './tattoo.js';

/** @typedef {import('./forecast.js').ForecastSession & {fadePct: number | null}} ProgressSession */
/** @typedef {{amountMinor: number, currency: string}} Cost */
/**
 * @typedef {object} ProgressTattoo
 * @property {ProgressSession[]} sessions
 * @property {number} goalFadePct
 * @property {number} priorTreatmentCount
 * @property {{remaining: number | null, completionDate: string | null} | null} forecast
 */

/** With more sessions remaining than this, the forecast is described as slow. */
export const SLOW_REMAINING_COUNT = 30;

/** The typical error of one measurement, in points of fade. */
const MEASUREMENT_NOISE_PCT = 3;
/** A difference between two measurements carries the error of both. */
const MIN_MEASURABLE_CHANGE_PCT = 2 * MEASUREMENT_NOISE_PCT;
const MIN_PLATEAU_TREATMENT_COUNT = 2;
const RECENT_PRICE_COUNT = 3;

/**
 * @template {ProgressSession} Session
 * @param {Session[]} sessions
 * @returns {Session | null} The baseline when it is the only one measured.
 */
export function findLatestMeasuredSession(sessions) {
  return sessions.filter(isMeasuredSession).pop() ?? null;
}

/**
 * @param {ProgressTattoo} tattoo
 * @returns {number} Treatments so far, including those before the baseline.
 */
export function countAllTreatments({ sessions, priorTreatmentCount }) {
  return priorTreatmentCount + countTreatments(sessions);
}

/**
 * @param {ProgressSession[]} sessions
 * @param {number} index
 * @returns {number} Treatments from the baseline through `sessions[index]`.
 */
export function countTreatmentsThrough(sessions, index) {
  return countTreatments(sessions.slice(0, index + 1));
}

/**
 * @param {number} goalFadePct
 * @returns {boolean}
 */
export function isCoverUpGoal(goalFadePct) {
  return goalFadePct < FULL_REMOVAL_FADE_PCT;
}

/**
 * A reached goal stays reached while the latest measurement is within noise of it.
 * @param {ProgressTattoo} tattoo
 * @returns {ProgressSession | null} The first session that measured at or above the goal.
 */
export function findGoalSession({ sessions, goalFadePct }) {
  const latestSession = findLatestMeasuredSession(sessions);
  if (!latestSession || latestSession.fadePct < goalFadePct - MEASUREMENT_NOISE_PCT) return null;
  return sessions.filter(isMeasuredSession).find(({ fadePct }) => fadePct >= goalFadePct) ?? null;
}

/**
 * @param {ProgressSession} session A measured session.
 * @param {ProgressSession} baseline The measured baseline.
 * @returns {number} Negative for ink darker than the baseline, where `fadePct` is clamped at 0.
 */
export function computeSignedFadePct(session, baseline) {
  return 100 * (1 - session.contrast / baseline.contrast);
}

function listSignedFadePoints(sessions) {
  return listMeasuredPoints(sessions).map(({ session, treatmentNumber }) => ({
    treatmentNumber,
    fadePct: computeSignedFadePct(session, sessions[0]),
  }));
}

/** Returns the earliest point from which the last one shows no measurable gain. */
function findPlateauStart(points) {
  let index = points.length - 1;
  const minFadePct = points[index].fadePct - MIN_MEASURABLE_CHANGE_PCT;
  while (index > 0 && points[index - 1].fadePct >= minFadePct) index -= 1;
  return points[index];
}

/** Extends the exponential curve through the baseline and `point` to `treatmentNumber`. */
function extrapolateFadePct(point, treatmentNumber) {
  const contrastRatio = Math.max(0, 1 - point.fadePct / 100);
  return 100 * (1 - contrastRatio ** (treatmentNumber / point.treatmentNumber));
}

/**
 * @param {ProgressTattoo} tattoo
 * @returns {{kind: 'darker'} | {kind: 'slowed' | 'unchanged', treatmentCount: number} | null}
 *   `treatmentCount` is the length of the plateau. Null while fading is on course or complete.
 */
export function detectFadeSetback(tattoo) {
  const { sessions } = tattoo;
  const points = listSignedFadePoints(sessions);
  if (points.length < 2 || !isMeasuredSession(sessions[0]) || findGoalSession(tattoo)) return null;

  const [previous, latest] = points.slice(-2);
  if (Math.max(0, previous.fadePct) - latest.fadePct > MIN_MEASURABLE_CHANGE_PCT) {
    return { kind: 'darker' };
  }

  const start = findPlateauStart(points);
  const treatmentCount = latest.treatmentNumber - start.treatmentNumber;
  if (treatmentCount < MIN_PLATEAU_TREATMENT_COUNT) return null;

  const hasEarlierRate = start.treatmentNumber > 0 && start.fadePct > MIN_MEASURABLE_CHANGE_PCT;
  if (!hasEarlierRate) return { kind: 'unchanged', treatmentCount };
  const shortfallPct = extrapolateFadePct(start, latest.treatmentNumber) - latest.fadePct;
  return shortfallPct > MIN_MEASURABLE_CHANGE_PCT ? { kind: 'slowed', treatmentCount } : null;
}

/**
 * @param {ProgressTattoo} tattoo With a subscriber's forecast.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {{status: 'no_fit' | 'reached' | 'none_remaining' | 'too_distant', date: null} |
 *   {status: 'on_schedule' | 'overdue', date: string}} `date` never precedes `today`; when
 *   `overdue`, it assumes a treatment today.
 */
export function getCompletionEstimate(tattoo, today) {
  const { remaining = null, completionDate = null } = tattoo.forecast ?? {};
  if (findGoalSession(tattoo)) return { status: 'reached', date: null };
  if (remaining === null) return { status: 'no_fit', date: null };
  if (remaining === 0) return { status: 'none_remaining', date: null };
  if (completionDate === null) return { status: 'too_distant', date: null };

  const { lastVisitDate, gapDays } = getVisitSchedule(tattoo.sessions);
  // A forecast older than `sessions` can be in the past although the last visit is recent.
  const isOverdue = countDaysBetween(lastVisitDate, today) > gapDays || completionDate < today;
  if (!isOverdue) return { status: 'on_schedule', date: completionDate };
  return { status: 'overdue', date: addDays(today, Math.round((remaining - 1) * gapDays)) };
}

/**
 * @param {{cost: Cost | null}[]} sessions
 * @returns {Cost[]} One total for each currency, in order of first use.
 */
export function sumCosts(sessions) {
  const totals = new Map();
  for (const { cost } of sessions) {
    if (cost) totals.set(cost.currency, (totals.get(cost.currency) ?? 0) + cost.amountMinor);
  }
  return [...totals].map(([currency, amountMinor]) => ({ amountMinor, currency }));
}

/**
 * @param {ProgressTattoo & {sessions: {cost: Cost | null}[]}} tattoo
 * @returns {{total: Cost, perTreatment: Cost} | null} The remaining count times the median recent
 *   price of a treatment, in the currency last paid. Null without a price, when nothing remains,
 *   and when the forecast is too slow for a total to be meaningful.
 */
export function estimateCostToFinish(tattoo) {
  const remaining = tattoo.forecast?.remaining;
  if (!remaining || remaining > SLOW_REMAINING_COUNT || findGoalSession(tattoo)) return null;
  const paidSessions = tattoo.sessions.filter(
    ({ cost, treatmentCount }) => cost?.amountMinor > 0 && treatmentCount > 0,
  );
  if (paidSessions.length === 0) return null;

  const { currency } = paidSessions[paidSessions.length - 1].cost;
  const prices = paidSessions
    .filter(({ cost }) => cost.currency === currency)
    .slice(-RECENT_PRICE_COUNT)
    .map(({ cost, treatmentCount }) => cost.amountMinor / treatmentCount);
  const amountMinor = Math.round(computeMedian(prices));
  return {
    total: { amountMinor: amountMinor * remaining, currency },
    perTreatment: { amountMinor, currency },
  };
}
