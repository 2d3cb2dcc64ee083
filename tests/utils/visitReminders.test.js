import { addDays } from '../../domain/calendarDate';
import { listVisitReminders } from '../../src/utils/visitReminders';

const NOW = new Date(2026, 2, 1, 12);
const listDates = (visitDates, now = NOW) =>
  listVisitReminders(visitDates, now).map(({ date }) => date);

it('reminds at 19:00 the evening before and at 08:00 on the day, in local time', () => {
  expect(listDates(['2026-04-01'])).toEqual([new Date(2026, 2, 31, 19), new Date(2026, 3, 1, 8)]);
});

it('leaves out reminders whose time has passed', () => {
  expect(listDates(['2026-02-01', '2026-03-02'], new Date(2026, 2, 1, 20))).toEqual([
    new Date(2026, 2, 2, 8),
  ]);
});

it('gives two tattoos with one visit date a single pair of reminders', () => {
  expect(listDates(['2026-04-01', '2026-04-01'])).toHaveLength(2);
});

it('keeps the soonest 64 reminders', () => {
  const dates = listDates(Array.from({ length: 50 }, (_, index) => addDays('2026-05-20', -index)));

  expect([dates.length, dates.at(-1)]).toEqual([64, new Date(2026, 4, 2, 8)]);
});
