const toPermission = (state) => ({
  isGranted: state === 'granted',
  canAskAgain: state === 'prompt',
});

const getPermission = async () =>
  toPermission((await navigator.permissions.query({ name: 'notifications' })).state);

/**
 * Uses the browser's notification permission, and logs the reminders that a phone would schedule.
 * @type {typeof import('../../src/adapters/reminders').reminders}
 */
export const browserReminders = {
  getPermission,
  async requestPermission() {
    await Notification.requestPermission();
    return getPermission();
  },
  async replaceReminders(reminders) {
    for (const { date, title } of reminders) console.info(`Reminder at ${date}: ${title}`);
  },
};
