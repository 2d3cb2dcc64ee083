import { addDays, countDaysBetween } from './calendarDate.js';

/**
 * @typedef {object} ForecastSession Element 0 of a list is the baseline; the rest follow by index.
 * @property {string} visitDate
 * @property {string} status
 * @property {number | null} contrast
 * @property {number} treatmentCount
 * @property {boolean} isHealing
 */

/** Cleared skin can be lighter than its surroundings, and ln r needs r > 0. */
const MIN_CONTRAST_RATIO = 0.01;
const DEFAULT_GAP_DAYS = 56;
/** A shorter median gap comes from photos that were added on one day and left undated. */
const MIN_GAP_DAYS = 1;
export const FULL_CONFIDENCE_SESSION_COUNT = 5;
const MAX_COMPLETION_DAYS = 20 * 365.25;
/** Keeps a total such as 5.000000000000001 from rounding up to an extra session. */
const ROUNDING_TOLERANCE = 1e-9;

const EMPTY_FORECAST = {
  k: null,
  totalSessions: null,
  remaining: null,
  completionDate: null,
  confidence: null,
};

const computeSum = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * @param {ForecastSession} session
 * @returns {boolean} Whether the session has a measurement that enters the fit.
 */
export function isMeasuredSession(session) {
  return session.status === 'done' && !session.isHealing && session.contrast !== null;
}

/**
 * @param {ForecastSession[]} sessions
 * @returns {number} Treatments since the baseline.
 */
export function countTreatments(sessions) {
  return computeSum(sessions.map((session) => session.treatmentCount));
}

/**
 * @template {ForecastSession} Session
 * @param {Session[]} sessions
 * @returns {{session: Session, treatmentNumber: number}[]} Each measured session with `n`, the
 *   running sum of `treatmentCount`.
 */
export function listMeasuredPoints(sessions) {
  let treatmentNumber = 0;
  return sessions.flatMap((session) => {
    treatmentNumber += session.treatmentCount;
    return isMeasuredSession(session) ? [{ session, treatmentNumber }] : [];
  });
}

/**
 * @param {ForecastSession[]} sessions At least the baseline.
 * @returns {{lastVisitDate: string, gapDays: number}} The last visit that followed a treatment, and
 *   the median days per treatment. Check-ins (`treatmentCount` 0) are left out.
 */
export function getVisitSchedule(sessions) {
  const visits = sessions.filter((session, index) => index === 0 || session.treatmentCount > 0);
  const gaps = visits
    .slice(1)
    .map(
      (visit, index) =>
        countDaysBetween(visits[index].visitDate, visit.visitDate) / visit.treatmentCount,
    );
  const isGapKnown = gaps.length >= 2 && computeMedian(gaps) >= MIN_GAP_DAYS;
  return {
    lastVisitDate: visits[visits.length - 1].visitDate,
    gapDays: isGapKnown ? computeMedian(gaps) : DEFAULT_GAP_DAYS,
  };
}

/**
 * @param {number[]} values At least one.
 * @returns {number}
 */
export function computeMedian(values) {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Fits ln r = -k * n through the origin. Returns null unless k > 0. */
function fitDecay(points) {
  const sumOfSquares = computeSum(points.map(({ n }) => n * n));
  if (sumOfSquares === 0) return null;
  const k = -computeSum(points.map(({ n, logRatio }) => n * logRatio)) / sumOfSquares;
  if (k <= 0) return null;

  const mean = computeSum(points.map(({ logRatio }) => logRatio)) / points.length;
  const residualSum = computeSum(points.map(({ n, logRatio }) => (logRatio + k * n) ** 2));
  const totalSum = computeSum(points.map(({ logRatio }) => (logRatio - mean) ** 2));
  return { k, rSquared: Math.max(0, 1 - residualSum / totalSum) };
}

/** A fit with k close to 0 predicts more sessions than an exact integer can hold. */
function computeRemaining(totalSessions, treatmentCount) {
  const remaining = Math.ceil(totalSessions - treatmentCount - ROUNDING_TOLERANCE);
  return Math.min(Math.max(0, remaining), Number.MAX_SAFE_INTEGER);
}

function computeCompletionDate(sessions, remaining) {
  const { lastVisitDate, gapDays } = getVisitSchedule(sessions);
  const dayCount = Math.round(remaining * gapDays);
  return dayCount > MAX_COMPLETION_DAYS ? null : addDays(lastVisitDate, dayCount);
}

/**
 * @param {ForecastSession[]} sessions The sessions that are not void.
 * @param {number} goalFadePct
 * @returns {{k: number | null, totalSessions: number | null, remaining: number | null,
 *   completionDate: string | null, confidence: number | null}} All null without a fit.
 */
export function computeForecast(sessions, goalFadePct) {
  const [baseline] = sessions;
  if (!baseline || !isMeasuredSession(baseline)) return EMPTY_FORECAST;

  const points = listMeasuredPoints(sessions).map(({ session, treatmentNumber }) => ({
    n: treatmentNumber,
    logRatio: Math.log(Math.max(MIN_CONTRAST_RATIO, session.contrast / baseline.contrast)),
  }));
  const fit = fitDecay(points);
  if (!fit) return EMPTY_FORECAST;

  const totalSessions = Math.log(100 / (100 - goalFadePct)) / fit.k;
  const remaining = computeRemaining(totalSessions, countTreatments(sessions));
  return {
    k: fit.k,
    totalSessions,
    remaining,
    completionDate: computeCompletionDate(sessions, remaining),
    confidence: fit.rSquared * Math.min(1, (points.length - 1) / FULL_CONFIDENCE_SESSION_COUNT),
  };
}
