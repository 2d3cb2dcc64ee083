/** Arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so no result depends on the time zone. */

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const MAX_UTC_OFFSET_HOURS = 14;

const formatUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

/**
 * @param {unknown} value
 * @returns {boolean} Whether `value` names an existing day between 1900 and 2099.
 */
export function isCalendarDate(value) {
  if (typeof value !== 'string' || !/^(19|20)\d\d-\d\d-\d\d$/.test(value)) return false;
  const timeMs = Date.parse(value);
  return !Number.isNaN(timeMs) && formatUtcDate(timeMs) === value;
}

/**
 * @param {string} date
 * @param {number} dayCount Whole days; may be negative.
 * @returns {string}
 */
export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/**
 * @param {string} startDate
 * @param {string} endDate
 * @returns {number} Negative when `endDate` precedes `startDate`.
 */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/**
 * @param {Date} now
 * @returns {string} The date in UTC+14, the latest that is "today" in any time zone.
 */
export function getLatestCalendarDate(now) {
  return formatUtcDate(now.getTime() + MAX_UTC_OFFSET_HOURS * HOUR_MS);
}
