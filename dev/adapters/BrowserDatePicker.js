/** @param {import('../../src/adapters/DatePicker').DatePickerProps} props */
export function BrowserDatePicker({ label, value, minDate, maxDate, scheme, onChange }) {
  return (
    <input
      type="date"
      aria-label={`Choose ${label}`}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme: scheme, padding: 16, border: 0, background: 'none', fontSize: 16 }}
    />
  );
}
