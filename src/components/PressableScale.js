import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
const DISABLED_OPACITY = 0.45;
const SPRING = { duration: 200, dampingRatio: 0.7 };

/**
 * The base of every tappable element. Reanimated skips the spring under reduced motion.
 * @param {import('react-native').PressableProps} props
 */
export function PressableScale({ style, disabled, role = 'button', ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, disabled && { opacity: DISABLED_OPACITY }, scaleStyle]}
      {...pressableProps}
    />
  );
}
