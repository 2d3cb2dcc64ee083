import { requestPermissionsAsync } from 'expo-notifications';

import { reminders } from '../../src/adapters/reminders';

const mockSystem = { isGranted: true, scheduledTitles: [] };

jest.mock('expo-notifications', () => {
  const getPermissionsAsync = async () => ({ granted: mockSystem.isGranted, canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    getPermissionsAsync,
    requestPermissionsAsync: jest.fn(() => {
      mockSystem.isGranted = true;
      return getPermissionsAsync();
    }),
    async cancelAllScheduledNotificationsAsync() {
      mockSystem.scheduledTitles = [];
    },
    async scheduleNotificationAsync({ content }) {
      mockSystem.scheduledTitles.push(content.title);
    },
  };
});

const createReminder = (title, year = 2099) => ({ title, body: '', date: new Date(year, 0, 1) });

beforeEach(() => {
  mockSystem.isGranted = true;
  requestPermissionsAsync.mockClear();
});

it('leaves only the latest list scheduled when updates overlap', async () => {
  await Promise.all([
    reminders.replaceReminders([createReminder('old 1'), createReminder('old 2')]),
    reminders.replaceReminders([createReminder('new')]),
  ]);

  expect(mockSystem.scheduledTitles).toEqual(['new']);
});

it('neither schedules nor prompts without permission', async () => {
  mockSystem.isGranted = false;

  await reminders.replaceReminders([createReminder('visit')]);

  expect(mockSystem.scheduledTitles).toEqual([]);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('schedules the waiting reminders once permission is granted', async () => {
  mockSystem.isGranted = false;
  await reminders.replaceReminders([createReminder('visit')]);

  await reminders.requestPermission();

  expect(mockSystem.scheduledTitles).toEqual(['visit']);
});

it('skips a reminder whose time has passed', async () => {
  await reminders.replaceReminders([createReminder('past', 2020), createReminder('future')]);

  expect(mockSystem.scheduledTitles).toEqual(['future']);
});
