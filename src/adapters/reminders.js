import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

/** @typedef {{isGranted: boolean, canAskAgain: boolean}} ReminderPermission */

const CHANNEL_ID = 'visit-reminders';

let currentReminders = [];
let previousUpdate = Promise.resolve();

// Without a handler, a notification that is due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const toPermission = ({ granted, canAskAgain }) => ({ isGranted: granted, canAskAgain });

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Visit reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

async function scheduleCurrentReminders() {
  await cancelAllScheduledNotificationsAsync();
  if (currentReminders.length === 0 || !(await getPermissionsAsync()).granted) return;
  await createChannel();
  for (const { title, body, date } of currentReminders) {
    // iOS rejects a trigger date in the past.
    if (date <= new Date()) continue;
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

/** Updates run one at a time, so that an older list is never scheduled after a newer one. */
function enqueueUpdate() {
  previousUpdate = previousUpdate.then(scheduleCurrentReminders, scheduleCurrentReminders);
  return previousUpdate;
}

/** Local notifications only: Expo Go on Android throws from every push token function. */
export const reminders = {
  /** @returns {Promise<ReminderPermission>} Never prompts. */
  async getPermission() {
    return toPermission(await getPermissionsAsync());
  },

  /** @returns {Promise<ReminderPermission>} Schedules the current reminders once granted. */
  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await createChannel();
    const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await enqueueUpdate();
    return toPermission(response);
  },

  /**
   * Cancels every scheduled reminder and, with permission, schedules these. Never prompts.
   * @param {import('../utils/visitReminders').Reminder[]} nextReminders
   * @returns {Promise<void>}
   */
  replaceReminders(nextReminders) {
    currentReminders = nextReminders;
    return enqueueUpdate();
  },
};
