import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useAdapters } from '../hooks/useServices';
import { useTheme } from '../theme';
import { formatWeekdayDate } from '../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { Field, getControlStyle } from './Field';
import { PressableScale } from './PressableScale';

/**
 * Opens the system date picker: a dialog on Android, a calendar below the field elsewhere.
 * Dates are `YYYY-MM-DD`.
 * @param {{label: string, value: string, onChange: (date: string) => void, minDate?: string,
 *   maxDate?: string, helperText?: string, errorMessage?: string}} props
 */
export function DateField(props) {
  const { label, value, onChange, minDate, maxDate, helperText, errorMessage } = props;
  const { DatePicker } = useAdapters();
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatWeekdayDate(value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const picker = (
    <DatePicker
      {...{ label, value, minDate, maxDate, scheme, onChange }}
      accentColor={colors.accentText}
      onClose={() => setIsOpen(false)}
    />
  );
  return (
    <Field {...{ label, helperText, errorMessage }} isActive={isOpen}>
      <PressableScale
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={getControlStyle(colors, { hasError: Boolean(errorMessage), isFocused: isOpen })}
      >
        <Calendar size={18} color={isOpen ? colors.accentText : colors.textSecondary} />
        <AppText style={styles.value}>{valueText}</AppText>
      </PressableScale>
      {isOpen && (Platform.OS === 'android' ? picker : <Card style={styles.card}>{picker}</Card>)}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  card: { padding: 0, alignItems: 'center', overflow: 'hidden' },
});
