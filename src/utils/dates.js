import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/**
 * @param {Date} date
 * @returns {string} `YYYY-MM-DD` in the device's time zone.
 */
export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** @returns {string} `YYYY-MM-DD` in the device's time zone. */
export function getToday() {
  return toCalendarDate(new Date());
}

/**
 * @param {string} date `YYYY-MM-DD`, read as local midnight, or an ISO timestamp.
 * @param {string} [pattern] A date-fns pattern.
 * @returns {string} For example "Mar 4, 2026".
 */
export function formatDate(date, pattern = 'MMM d, yyyy') {
  return format(parseISO(date), pattern);
}
