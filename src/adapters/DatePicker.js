import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate } from '../utils/dates';

/**
 * @typedef {object} DatePickerProps Dates are `YYYY-MM-DD`.
 * @property {string} label
 * @property {string} value
 * @property {string} [minDate]
 * @property {string} [maxDate]
 * @property {'dark' | 'light'} scheme
 * @property {string} accentColor
 * @property {(date: string) => void} onChange
 * @property {() => void} onClose
 */

const getPickerOptions = ({ value, minDate, maxDate, onChange }) => ({
  mode: 'date',
  value: parseISO(value),
  minimumDate: minDate ? parseISO(minDate) : undefined,
  maximumDate: maxDate ? parseISO(maxDate) : undefined,
  onValueChange: (_event, date) => onChange(toCalendarDate(date)),
});

/** Uses the imperative API, because the component resets the open dialog on every render. */
function AndroidDateDialog(props) {
  const openDialog = useEffectEvent(() => {
    const onChange = (date) => {
      props.onClose();
      props.onChange(date);
    };
    const options = getPickerOptions({ ...props, onChange });
    DateTimePickerAndroid.open({ ...options, onDismiss: props.onClose });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** Stays open after a change, because each turn of its month and year wheel reports one. */
function InlineCalendar(props) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      themeVariant={props.scheme}
      accentColor={props.accentColor}
    />
  );
}

/** @param {DatePickerProps} props */
export function DatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}
