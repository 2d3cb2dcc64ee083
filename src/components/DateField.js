import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useAdapters } from '../hooks/useServices';
import { useTheme } from '../theme';
import { formatWeekdayDate, getToday } from '../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { Field, getControlStyle } from './Field';
import { PressableScale } from './PressableScale';

/**
 * Opens the system date picker: a dialog on Android, a calendar below the field elsewhere.
 * Dates are `YYYY-MM-DD`.
 * @param {{label: string, value: string | null, onChange: (date: string) => void, minDate?: string,
 *   maxDate?: string, placeholder?: string, helperText?: string, errorMessage?: string}} props
 */
export function DateField(props) {
  const { label, value, onChange, minDate, maxDate, helperText, errorMessage } = props;
  const { DatePicker } = useAdapters();
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatWeekdayDate(value) : props.placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    // The inline calendar reports no change for a tap on the day that it opens on.
    if (!isOpen && !value && Platform.OS !== 'android') onChange(getToday());
    setIsOpen(!isOpen);
  }

  const picker = (
    <DatePicker
      {...{ label, minDate, maxDate, scheme, onChange }}
      value={value ?? getToday()}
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
        <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </AppText>
      </PressableScale>
      {isOpen && (Platform.OS === 'android' ? picker : <Card style={styles.card}>{picker}</Card>)}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  card: { padding: 0, alignItems: 'center', overflow: 'hidden' },
});
