import { fireEvent, render, screen } from '@testing-library/react-native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from '../../src/components/FormScrollView';
import { TextField } from '../../src/components/TextField';

const { scrollTo } = ScrollView.prototype;

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const resizeViewport = (height) =>
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height } } });
const setFieldBounds = ({ top, height }) =>
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, top, 300, height),
  );

/** The field spans 400 to 520 of a viewport that is 600 high. */
function renderFocusedField({ scrollOffset = 0 } = {}) {
  scrollTo.mockClear();
  setFieldBounds({ top: 400, height: 120 });
  render(
    <FormScrollView>
      <TextField label="Note" icon={NotebookPen} value="" multiline />
    </FormScrollView>,
  );
  resizeViewport(600);
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(screen.getByLabelText('Note'), 'focus');
}

test('does not scroll to a field that is visible', () => {
  renderFocusedField();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls the focused field above the keyboard', () => {
  renderFocusedField();
  resizeViewport(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 236 }]]);
});

test('scrolls up to a field that takes the focus above the viewport', () => {
  renderFocusedField({ scrollOffset: 700 });
  expect(scrollTo.mock.calls).toEqual([[{ y: 384 }]]);
});

test('follows the end of a field that grows', () => {
  renderFocusedField();
  setFieldBounds({ top: 400, height: 700 });
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 700 } } });
  expect(scrollTo.mock.calls).toEqual([[{ y: 516 }]]);
});

test('does not return to the focused field after the user has scrolled', () => {
  renderFocusedField();
  fireEvent(getScrollView(), 'scrollBeginDrag');
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll to a field that has lost the focus', () => {
  renderFocusedField();
  fireEvent(screen.getByLabelText('Note'), 'blur');
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});
