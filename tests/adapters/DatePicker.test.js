import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../../src/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker() {
  DateTimePickerAndroid.open.mockClear();
  const props = {
    value: '2026-03-04',
    maxDate: '2026-03-31',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DatePicker {...props} />);
  const nativeOptions = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  return { props, nativeOptions };
}

test('passes calendar dates as local midnight', () => {
  expect(renderPicker().nativeOptions).toMatchObject({
    value: new Date(2026, 2, 4),
    maximumDate: new Date(2026, 2, 31),
  });
});

test('reports the local day of the chosen time', () => {
  const { props, nativeOptions } = renderPicker();
  nativeOptions.onValueChange({}, new Date(2026, 2, 9, 23, 30));
  expect(props.onChange.mock.calls).toEqual([['2026-03-09']]);
});

test('closes after a choice only as Android’s dialog', () => {
  const { props, nativeOptions } = renderPicker();
  nativeOptions.onValueChange({}, new Date(2026, 2, 9));
  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test('opens its dialog once, however often it renders', () => {
    const { props } = renderPicker();
    screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
