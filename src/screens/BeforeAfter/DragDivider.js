import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layout, photoColors, radius } from '../../theme';

const INITIAL_PCT = 50;
const ACCESSIBILITY_STEPS_PCT = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_PCT).map((name) => ({ name }));
/** Touches that start this close to a side are left to the system's back gesture. */
const EDGE_WIDTH = 24;
const ACTIVATION_OFFSET = 6;
/** A touch that first moves this far vertically scrolls the screen instead. */
const SCROLL_OFFSET = 12;
const HANDLE_SIZE = layout.minTouchTarget;

/**
 * Shows `before` left of a divider and `after` right of it. A drag anywhere moves the divider on
 * the UI thread; React renders once when the drag ends, to update the accessibility value.
 * @param {{before: import('react').ReactNode, after: import('react').ReactNode,
 *   frame: {width: number, height: number}}} props
 */
export function DragDivider({ before, after, frame }) {
  const { width } = frame;
  const positionPct = useSharedValue(INITIAL_PCT);
  const [settledPct, setSettledPct] = useState(INITIAL_PCT);

  const pan = Gesture.Pan()
    .withTestId('divider-pan')
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onUpdate(({ x }) => positionPct.set(clamp((100 * x) / width, 0, 100)))
    .onEnd(() => scheduleOnRN(setSettledPct, Math.round(positionPct.get())));

  function stepDivider({ nativeEvent: { actionName } }) {
    const nextPct = clamp(settledPct + ACCESSIBILITY_STEPS_PCT[actionName], 0, 100);
    positionPct.set(nextPct);
    setSettledPct(nextPct);
  }

  // The clip and its content move in opposite directions, so no frame needs a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (positionPct.get() / 100 - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - positionPct.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (positionPct.get() / 100) * width }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.stage, frame]}>
        {after}
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={contentStyle}>{before}</Animated.View>
        </Animated.View>
        <Animated.View
          accessible
          accessibilityRole="adjustable"
          aria-label="Divider"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={settledPct}
          aria-valuetext={`${settledPct}% before, ${100 - settledPct}% after`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepDivider}
          style={[styles.divider, dividerStyle]}
        >
          <View style={styles.line} />
          <View style={styles.handle}>
            <ChevronsLeftRight size={22} color={photoColors.backdrop} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: photoColors.text },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: photoColors.text,
    boxShadow: `0 2px 12px -2px ${photoColors.scrim}`,
  },
});
