import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { darkColors, fontFamilies, photoColors, radius, spacing } from '../theme';
import { AppText } from './AppText';

export const BOX_APPEARANCES = {
  inkRect: { label: 'Ink', color: darkColors.accent },
  skinRect: { label: 'Skin', color: photoColors.text },
};

const BORDER_WIDTH = 2;
const HANDLE_SIZE = 14;
const HANDLE_OFFSET = -(HANDLE_SIZE + BORDER_WIDTH) / 2;
const HANDLE_POSITIONS = ['top', 'bottom'].flatMap((vertical) =>
  ['left', 'right'].map((horizontal) => ({
    [vertical]: HANDLE_OFFSET,
    [horizontal]: HANDLE_OFFSET,
  })),
);
const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 44;

/**
 * @param {import('../../domain/validation').Rect} rect
 * @returns {import('react-native').ViewStyle} Places a box in a parent of the photo's size.
 */
export function getRectStyle({ x, y, w, h }) {
  'worklet';
  return { left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}

/**
 * The labelled outline of the ink or the skin box; `style`, which may be animated, places it.
 * @param {import('react-native').ViewProps & {rectName: keyof typeof BOX_APPEARANCES,
 *   hasHandles?: boolean}} props
 */
export function MeasurementBox({ rectName, hasHandles, style, ...viewProps }) {
  const { label, color } = BOX_APPEARANCES[rectName];
  return (
    <Animated.View style={[styles.box, { borderColor: color }, style]} {...viewProps}>
      <View aria-hidden style={[styles.label, { backgroundColor: color }]}>
        <AppText variant="caption" color="onAccent" allowFontScaling={false} style={styles.text}>
          {label}
        </AppText>
      </View>
      {hasHandles &&
        HANDLE_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.handle, position, { backgroundColor: color }]} />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: spacing.xs,
    boxShadow: `0 0 0 1px ${photoColors.outline}, inset 0 0 0 1px ${photoColors.outline}`,
  },
  label: {
    position: 'absolute',
    top: -(LABEL_HEIGHT + spacing.sm),
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: photoColors.outline,
    borderRadius: radius.pill,
  },
  text: { fontFamily: fontFamilies.bold },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 1.5,
    borderColor: photoColors.backdrop,
    borderRadius: radius.pill,
  },
});
