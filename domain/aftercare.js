import { countDaysBetween } from './calendarDate.js';

/**
 * @typedef {{visitDate: string, treatmentCount: number, isHealing: boolean}} AftercareSession
 * @typedef {{date: string, basis: 'firstPhoto' | 'visitPhoto' | 'healingPhoto'}} LastTreatment
 *   `basis` is the kind of photo that `date` was taken from.
 */

/** Scabs last up to two weeks, so a healing photo shows a treatment at most this long ago. */
const MAX_SCAB_DAY_COUNT = 14;
/** Providers leave at least four weeks between treatments. */
const MIN_TREATMENT_GAP_DAY_COUNT = 28;

/** The typical course; `firstDay` counts from the treatment day, which is day 0. */
export const HEALING_PHASES = [
  { id: 'frosting', firstDay: 0 },
  { id: 'blistering', firstDay: 1 },
  { id: 'scabbing', firstDay: 8 },
  { id: 'settling', firstDay: MAX_SCAB_DAY_COUNT + 1 },
  { id: 'healed', firstDay: 42 },
];

/** Returns the last treatment as known after `session`, given what was known before it. */
function applySession(lastTreatment, session, previousSession) {
  const { visitDate, treatmentCount, isHealing } = session;
  if (isHealing) {
    if (treatmentCount === 0) return lastTreatment;
    if (countDaysBetween(previousSession.visitDate, visitDate) > MAX_SCAB_DAY_COUNT) {
      return { date: visitDate, basis: 'healingPhoto' };
    }
    if (previousSession.isHealing) return lastTreatment;
    return { date: previousSession.visitDate, basis: 'visitPhoto' };
  }
  // A healing photo has already counted its treatment, so the next visit's photo counts none.
  const isVisitAfterHealing =
    previousSession.isHealing &&
    countDaysBetween(lastTreatment.date, visitDate) >= MIN_TREATMENT_GAP_DAY_COUNT;
  const isVisit = treatmentCount > 0 || isVisitAfterHealing;
  return isVisit ? { date: visitDate, basis: 'visitPhoto' } : lastTreatment;
}

/**
 * The record dates photos, not treatments. A photo is normally taken at a visit just before the
 * laser, a check-in has no treatment, and a healing photo follows one.
 * @param {AftercareSession[]} sessions By index; element 0 is the baseline.
 * @returns {LastTreatment | null} Null without a baseline.
 */
export function inferLastTreatment(sessions) {
  if (sessions.length === 0) return null;
  let lastTreatment = { date: sessions[0].visitDate, basis: 'firstPhoto' };
  for (let index = 1; index < sessions.length; index += 1) {
    lastTreatment = applySession(lastTreatment, sessions[index], sessions[index - 1]);
  }
  return lastTreatment;
}

/**
 * @param {AftercareSession[]} sessions By index; element 0 is the baseline.
 * @param {string} today
 * @returns {(LastTreatment & {dayCount: number, phaseId: string}) | null} Null without a baseline.
 */
export function getHealingStatus(sessions, today) {
  const lastTreatment = inferLastTreatment(sessions);
  if (!lastTreatment) return null;
  // A photo dated in a time zone further east can be a day ahead of `today`.
  const dayCount = Math.max(0, countDaysBetween(lastTreatment.date, today));
  const phase = HEALING_PHASES.filter(({ firstDay }) => firstDay <= dayCount).pop();
  return { ...lastTreatment, dayCount, phaseId: phase.id };
}
