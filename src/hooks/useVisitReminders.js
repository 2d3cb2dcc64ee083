import { useCallback } from 'react';

import { listVisitReminders } from '../utils/visitReminders';
import { useClientState } from './useClientState';
import { useForegroundEffect } from './useForegroundEffect';
import { useAdapters } from './useServices';

function selectVisitDates({ status, tattoos }) {
  if (status === 'loading') return null;
  return status === 'signedIn' ? tattoos.flatMap(({ nextVisitDate }) => nextVisitDate ?? []) : [];
}

/**
 * Keeps the phone's reminders equal to the signed-in account's next visits. It also runs on
 * foreground, since the time zone or the notification permission may have changed.
 * @returns {void}
 */
export function useVisitReminders() {
  const { reminders, crashReports } = useAdapters();
  const visitDates = useClientState(selectVisitDates);

  const updateReminders = useCallback(() => {
    if (visitDates === null) return;
    reminders
      .replaceReminders(listVisitReminders(visitDates, new Date()))
      .catch(crashReports.captureError);
  }, [crashReports, reminders, visitDates]);
  useForegroundEffect(updateReminders);
}
