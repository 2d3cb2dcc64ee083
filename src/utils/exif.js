import { isCalendarDate } from '../../domain/calendarDate';

const DATE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized', 'DateTime'];

/**
 * EXIF times are local to where the photo was taken, so the day is read as text.
 * @param {Record<string, unknown> | null | undefined} exif The picker's tags, which are flat on
 *   both platforms, with times as `YYYY:MM:DD HH:MM:SS`.
 * @param {string} today
 * @returns {string | null} `YYYY-MM-DD`, or null when no tag holds a real day up to `today`.
 */
export function getExifDate(exif, today) {
  const dates = DATE_TAGS.map((tag) => String(exif?.[tag]).slice(0, 10).replaceAll(':', '-'));
  return dates.find((date) => isCalendarDate(date) && date <= today) ?? null;
}
