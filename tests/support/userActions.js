import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Types each value into the field with that label. */
export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
