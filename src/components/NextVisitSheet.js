import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays } from '../../domain/calendarDate';
import { getVisitSchedule } from '../../domain/forecast';
import { useAsyncTask } from '../hooks/useAsyncTask';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

/** The saved date while it is ahead; otherwise the usual gap after the last visit, or tomorrow. */
function getInitialDate({ nextVisitDate, sessions }, today) {
  if (nextVisitDate !== null && nextVisitDate >= today) return nextVisitDate;
  const tomorrow = addDays(today, 1);
  if (sessions.length === 0) return tomorrow;
  const { lastVisitDate, gapDays } = getVisitSchedule(sessions);
  const usualDate = addDays(lastVisitDate, Math.round(gapDays));
  return usualDate > today ? usualDate : tomorrow;
}

/**
 * @param {{tattoo: import('../stores/tattooView').TattooView, today: string,
 *   onSave: (nextVisitDate: string | null) => Promise<void>, onClose: () => void}} props
 */
export function NextVisitSheet({ tattoo, today, onSave, onClose }) {
  const [date, setDate] = useState(() => getInitialDate(tattoo, today));
  const { runTask: saveDate, errorMessage } = useAsyncTask(onSave);
  const isPast = date < today;
  return (
    <Sheet title="Next visit" onClose={onClose}>
      <AppText color="textSecondary">
        We’ll remind you the evening before and that morning to take your photo before the laser.
        Reminders never name your tattoo.
      </AppText>
      <DateField
        label="Appointment date"
        value={date}
        minDate={today}
        errorMessage={isPast ? 'Choose today or a later date.' : undefined}
        onChange={setDate}
      />
      <Banner tone="error" message={errorMessage} />
      <View style={styles.actions}>
        <Button label="Save date" isDisabled={isPast} onPress={() => saveDate(date)} />
        {tattoo.nextVisitDate !== null && (
          <Button variant="text" label="Remove date" onPress={() => saveDate(null)} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
