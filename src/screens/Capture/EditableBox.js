import { AccessibilityInfo } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { BOX_APPEARANCES, getRectStyle, MeasurementBox } from '../../components/MeasurementBox';
import { dragRect } from '../../utils/rectEditing';

const STEP = 0.04;
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Each screen reader action is a drag of one step. */
const ACTIONS = [
  ['moveLeft', 'Move left', null, -STEP, 0],
  ['moveRight', 'Move right', null, STEP, 0],
  ['moveUp', 'Move up', null, 0, -STEP],
  ['moveDown', 'Move down', null, 0, STEP],
  ['widen', 'Make wider', BOTTOM_RIGHT, STEP, 0],
  ['narrow', 'Make narrower', BOTTOM_RIGHT, -STEP, 0],
  ['heighten', 'Make taller', BOTTOM_RIGHT, 0, STEP],
  ['shorten', 'Make shorter', BOTTOM_RIGHT, 0, -STEP],
].map(([name, label, corner, x, y]) => ({ name, label, corner, offset: { x, y } }));
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

function describeRect(rect) {
  const [x, y, w, h] = [rect.x, rect.y, rect.w, rect.h].map((value) => Math.round(value * 100));
  return `${x}% from the left, ${y}% from the top, ${w}% wide, ${h}% tall`;
}

/**
 * @param {{rectName: 'inkRect' | 'skinRect', rect: import('../../domain/validation').Rect,
 *   liveRects: import('react-native-reanimated').SharedValue<object>,
 *   onChange: (rectName: string, rect: object) => void}} props `liveRects` follow the finger.
 */
export function EditableBox({ rectName, rect, liveRects, onChange }) {
  const rectStyle = useAnimatedStyle(() => getRectStyle(liveRects.get()[rectName]));

  function applyAction({ nativeEvent }) {
    const { corner, offset } = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    const nextRect = dragRect(rect, corner, offset);
    onChange(rectName, nextRect);
    AccessibilityInfo.announceForAccessibility(describeRect(nextRect));
  }

  return (
    <MeasurementBox
      rectName={rectName}
      hasHandles
      accessible
      aria-label={`${BOX_APPEARANCES[rectName].label} box`}
      aria-valuetext={describeRect(rect)}
      accessibilityHint="Use the actions to move and resize it."
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={applyAction}
      style={rectStyle}
    />
  );
}
