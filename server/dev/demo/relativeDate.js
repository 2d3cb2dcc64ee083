import { addDays } from '../../../domain/calendarDate.js';

const MINUTE_MS = 60 * 1000;

/**
 * @param {number} dayOffset Negative for the past.
 * @returns {string} The `YYYY-MM-DD` date `dayOffset` days from today in the local time zone.
 */
export function getRelativeDate(dayOffset) {
  const now = new Date();
  const localNow = new Date(now.getTime() - now.getTimezoneOffset() * MINUTE_MS);
  return addDays(localNow.toISOString().slice(0, 10), dayOffset);
}
