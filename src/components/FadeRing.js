import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { photoColors, typography, useTheme } from '../theme';
import { formatFadePct } from '../utils/text';
import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DRAW_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };
const MIN_CAPTION_RING_SIZE = 88;

/**
 * The fade percentage as a ring that draws in once. A null `fadePct` shows an empty ring.
 * @param {{fadePct: number | null, size: number, isOnPhoto?: boolean}} props
 */
export function FadeRing({ fadePct, size, isOnPhoto }) {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, size * 0.065);
  const r = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * r;
  const circleProps = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };

  const progress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  useEffect(() => {
    progress.set(withTiming((fadePct ?? 0) / 100, DRAW_ANIMATION));
  }, [fadePct, progress]);

  const isMeasured = fadePct !== null;
  const fontSize = Math.min(typography.figure.fontSize, size * 0.21);
  const color = isOnPhoto ? photoColors.text : colors.text;
  return (
    <View
      accessible
      role="img"
      aria-label={isMeasured ? `${formatFadePct(fadePct)} faded` : 'Not measured yet'}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={isOnPhoto ? photoColors.track : colors.cardBorder} />
          {fadePct > 0 && (
            <AnimatedCircle
              {...circleProps}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="figure"
        allowFontScaling={false}
        style={{ color, fontSize, lineHeight: fontSize * 1.2, letterSpacing: -fontSize * 0.03 }}
      >
        {isMeasured ? formatFadePct(fadePct) : '–'}
      </AppText>
      {size >= MIN_CAPTION_RING_SIZE && (
        <AppText
          variant="label"
          allowFontScaling={false}
          style={{ color: isOnPhoto ? photoColors.textSecondary : colors.textSecondary }}
        >
          faded
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
