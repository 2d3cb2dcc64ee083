import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import { countDaysBetween } from '../../domain/calendarDate';
import { useActions } from '../hooks/useActions';
import { useReminderPermission } from '../hooks/useReminderPermission';
import { useAdapters } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { formatDate, formatWeekdayDate } from '../utils/dates';
import { NextVisitSheet } from './NextVisitSheet';
import { Row, RowGroup } from './RowGroup';

function describeVisit({ nextVisitDate, sessions }, today) {
  const createPrompt = (description) => ({
    isUpcoming: false,
    title: 'Add your next visit',
    description,
  });
  if (nextVisitDate === null) return createPrompt('Get a reminder to take your photo.');

  const dayCount = countDaysBetween(today, nextVisitDate);
  if (dayCount < 0) return createPrompt(`The one on ${formatDate(nextVisitDate)} has passed.`);
  if (dayCount === 0 && sessions.some(({ visitDate }) => visitDate === today)) {
    return createPrompt('You’ve taken the photo for today’s visit.');
  }
  const relativeDay = ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
  return {
    isUpcoming: true,
    title: `Next visit ${relativeDay}`,
    description: formatWeekdayDate(nextVisitDate),
  };
}

/**
 * Shows, sets and clears the appointment date. Notification permission is first asked for here.
 * @param {{tattoo: import('../stores/tattooView').TattooView}} props
 */
export function NextVisitCard({ tattoo }) {
  const { updateTattoo } = useActions();
  const { openSystemSettings } = useAdapters();
  const today = useToday();
  const { permission, requestPermission } = useReminderPermission(tattoo.nextVisitDate);
  const [isEditing, setIsEditing] = useState(false);
  const { isUpcoming, title, description } = describeVisit(tattoo, today);

  async function saveDate(nextVisitDate) {
    await updateTattoo(tattoo.id, { nextVisitDate });
    setIsEditing(false);
    if (nextVisitDate !== null) await requestPermission();
  }

  return (
    <>
      <RowGroup>
        <Row icon={CalendarClock} {...{ title, description }} onPress={() => setIsEditing(true)} />
        {isUpcoming && permission?.isGranted === false && (
          <Row
            icon={BellOff}
            tone="warning"
            title="Reminders are off"
            description={
              permission.canAskAgain
                ? 'Allow notifications to get them.'
                : 'Allow notifications in your phone’s settings to get them.'
            }
            onPress={permission.canAskAgain ? requestPermission : openSystemSettings}
          />
        )}
      </RowGroup>
      {isEditing && (
        <NextVisitSheet
          {...{ tattoo, today }}
          onSave={saveDate}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
