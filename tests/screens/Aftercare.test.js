import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '../../domain/calendarDate';
import { getToday } from '../../src/utils/dates';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

const getRelativeDate = (dayOffset) => addDays(getToday(), dayOffset);
const createTreatedTattoo = (name, daysAgo) => ({
  name,
  sessions: [{}, { fadePct: 20, visitDate: getRelativeDate(-daysAgo) }],
});
const BOOKED_TATTOO = { nextVisitDate: '2098-04-01', sessions: [{}] };

async function openAftercare(tattoos) {
  const app = await renderApp({
    account: { isPro: true, tattoos },
    route: () => ['Tabs', { screen: 'Aftercare' }],
  });
  await screen.findByText('When to contact your provider');
  return app;
}

const expectReminderDates = ({ reminders }, dates) =>
  waitFor(() =>
    expect(reminders.replaceReminders.mock.lastCall[0].map(({ date }) => date)).toEqual(dates),
  );

async function saveVisitDate(date) {
  await pressControl(/^Add your next visit/);
  await pressControl(/^Appointment date/);
  fireEvent(screen.UNSAFE_getByType('DatePicker'), 'change', date);
  await pressControl('Save date');
}

describe('the healing tracker', () => {
  it('opens on the most recently treated tattoo, with what is typical now', async () => {
    await openAftercare([createTreatedTattoo('Rose', 50), createTreatedTattoo('Moth', 3)]);

    expect(screen.getByText('3 days since your last treatment')).toBeOnTheScreen();
    expect(screen.getByText(/stay out of pools and saunas this week/)).toBeOnTheScreen();
  });

  it('switches to another tattoo', async () => {
    await openAftercare([createTreatedTattoo('Rose', 50), createTreatedTattoo('Moth', 3)]);

    await pressControl('Rose', 'radio');

    expect(screen.getByText('50 days since your last treatment')).toBeOnTheScreen();
  });

  it('does not claim a treatment when there is only a first photo', async () => {
    await openAftercare([{ sessions: [{}] }]);

    expect(
      screen.getByText(
        'Counted from your first photo on Jan 6, 2025. This applies only if you were treated that day.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the guide and the disclaimer without a tattoo', async () => {
    await openAftercare([]);

    expect(screen.getByText('A fever or chills')).toBeOnTheScreen();
    expect(
      screen.getByText(/^This is general information.*not a medical device/),
    ).toBeOnTheScreen();
  });
});

describe('the next visit', () => {
  it('does not ask for permission until a date is set', async () => {
    const { adapters } = await openAftercare([BOOKED_TATTOO]);

    await pressControl(/^Next visit in/);

    expect(adapters.reminders.requestPermission).not.toHaveBeenCalled();
  });

  it('asks for permission and schedules both reminders when a date is saved', async () => {
    const { adapters } = await openAftercare([{ sessions: [{}] }]);

    await saveVisitDate('2098-04-01');

    await expectReminderDates(adapters, [new Date(2098, 2, 31, 19), new Date(2098, 3, 1, 8)]);
    expect(adapters.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('keeps the tattoo’s name out of the reminders', async () => {
    const { adapters } = await openAftercare([{ ...BOOKED_TATTOO, name: 'Jordan' }]);

    const [reminders] = adapters.reminders.replaceReminders.mock.lastCall;
    expect(reminders.map(({ title }) => title)).toEqual([
      'Your visit is tomorrow',
      'Your visit is today',
    ]);
    expect(JSON.stringify(reminders)).not.toContain('Jordan');
  });

  it('keeps the date and leads to the system settings when permission is denied', async () => {
    const { adapters } = await openAftercare([{ sessions: [{}] }]);
    const denial = { isGranted: false, canAskAgain: false };
    adapters.reminders.getPermission.mockResolvedValue(denial);
    adapters.reminders.requestPermission.mockResolvedValue(denial);
    await saveVisitDate(getRelativeDate(1));
    await screen.findByText('Next visit tomorrow');

    await pressControl(/^Reminders are off/);

    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('offers a new date once the visit has passed', async () => {
    await openAftercare([{ nextVisitDate: '2025-03-03', sessions: [{}] }]);

    expect(screen.getByText('The one on Mar 3, 2025 has passed.')).toBeOnTheScreen();
  });

  it('cancels the reminders when the date is removed', async () => {
    const { adapters } = await openAftercare([BOOKED_TATTOO]);

    await pressControl(/^Next visit in/);
    await pressControl('Remove date');

    await expectReminderDates(adapters, []);
  });
});
