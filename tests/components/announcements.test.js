import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { Field } from '../../src/components/Field';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('a field’s error is announced once when it appears', () => {
  const { rerender } = render(<Field label="Name" />);
  rerender(<Field label="Name" errorMessage="Enter a name." />);
  rerender(<Field label="Name" errorMessage="Enter a name." counterText="0/40" />);
  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

test('an error banner is announced with its title', () => {
  render(<Banner tone="error" title="Couldn’t save" message="Try again." />);
  expect(announceForAccessibility.mock.calls).toEqual([['Couldn’t save. Try again.']]);
});

test('an informational banner is not announced', () => {
  render(<Banner tone="info" message="Older than your first photo" />);
  expect(announceForAccessibility).not.toHaveBeenCalled();
});
