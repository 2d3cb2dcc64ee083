import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '../theme';

const PULSE_DURATION_MS = 900;

/**
 * A pulsing block in the shape that `style` gives it.
 * @param {{style: import('react-native').ViewStyle}} props
 */
export function Skeleton({ style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[{ borderRadius: radius.card, backgroundColor: colors.cardBorder }, style, pulseStyle]}
    />
  );
}
