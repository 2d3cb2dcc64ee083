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
 * @returns {string} For example "Mar 4, 2026".
 */
export function formatDate(date) {
  return format(parseISO(date), 'MMM d, yyyy');
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string} For example "Wed, Mar 4, 2026", for appointments and date fields.
 */
export function formatWeekdayDate(date) {
  return `${format(parseISO(date), 'EEE')}, ${formatDate(date)}`;
}

/**
 * @param {string} date `YYYY-MM-DD`.
 * @returns {string} For example "Mar 2026", for captions on small photos.
 */
export function formatMonth(date) {
  return format(parseISO(date), 'MMM yyyy');
}

/**
 * @param {string} timestamp ISO 8601.
 * @returns {string} For example "Mar 4, 2026 at 2:05 PM", in the device's time zone.
 */
export function formatDateTime(timestamp) {
  return `${formatDate(timestamp)} at ${format(parseISO(timestamp), 'h:mm a')}`;
}
