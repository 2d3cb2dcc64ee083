import { parseISO } from 'date-fns/parseISO';

import { addDays } from '../../domain/calendarDate';

/** @typedef {{date: Date, title: string, body: string}} Reminder */

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;

/** The texts appear on the lock screen, so they name neither the tattoo nor its removal. */
const REMINDER_TEMPLATES = [
  {
    dayOffset: -1,
    localTime: '19:00',
    title: 'Your visit is tomorrow',
    body: 'Plan a minute for your progress photo before the laser.',
  },
  {
    dayOffset: 0,
    localTime: '08:00',
    title: 'Your visit is today',
    body: 'Take your progress photo before the laser, while your skin is calm.',
  },
];

/**
 * @param {string[]} visitDates `YYYY-MM-DD`, in any order; repeated dates share their reminders.
 * @param {Date} now
 * @returns {Reminder[]} The reminders that are still ahead, soonest first.
 */
export function listVisitReminders(visitDates, now) {
  return [...new Set(visitDates)]
    .sort()
    .flatMap((visitDate) =>
      REMINDER_TEMPLATES.map(({ dayOffset, localTime, title, body }) => ({
        date: parseISO(`${addDays(visitDate, dayOffset)}T${localTime}`),
        title,
        body,
      })),
    )
    .filter(({ date }) => date > now)
    .slice(0, MAX_REMINDER_COUNT);
}
