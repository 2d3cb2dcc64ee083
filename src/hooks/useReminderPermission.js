import { useCallback, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useAdapters } from './useServices';

/**
 * @param {string | null} visitDate The permission is read again when this changes, because another
 *   screen may have asked for it.
 * @returns {{permission: import('../adapters/reminders').ReminderPermission | null,
 *   requestPermission: () => Promise<void>}} `permission` is null until it has been read.
 */
export function useReminderPermission(visitDate) {
  const { reminders, crashReports } = useAdapters();
  const [permission, setPermission] = useState(null);

  const readPermission = useCallback(() => {
    if (visitDate) reminders.getPermission().then(setPermission, crashReports.captureError);
  }, [crashReports, reminders, visitDate]);
  useForegroundEffect(readPermission);

  const requestPermission = () =>
    reminders.requestPermission().then(setPermission, crashReports.captureError);
  return { permission, requestPermission };
}
