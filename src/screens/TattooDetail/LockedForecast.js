import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { GOAL_STROKE, MEASURED_STROKE, PROJECTED_STROKE } from '../../components/FadeCurvePlot';
import { radius, spacing, useTheme } from '../../theme';

/** A fixed drawing, unrelated to the user's figures. */
const SAMPLE_PATH = 'M12,112L48,84L84,64L120,50';
const SAMPLE_POINTS = [
  { cx: 12, cy: 112 },
  { cx: 48, cy: 84 },
  { cx: 84, cy: 64 },
  { cx: 120, cy: 50 },
];

/** What a free user sees instead of the forecast. */
export function LockedForecast() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card>
      <View style={[styles.preview, { backgroundColor: colors.inset }]}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 124">
          <Line x1={12} x2={308} y1={14} y2={14} stroke={colors.success} {...GOAL_STROKE} />
          <Path d={`${SAMPLE_PATH}V112Z`} fill={colors.accentTint} />
          <Path d={SAMPLE_PATH} fill="none" stroke={colors.accentText} {...MEASURED_STROKE} />
          <Path
            d="M120,50C170,32 230,20 300,14"
            fill="none"
            stroke={colors.accentText}
            {...PROJECTED_STROKE}
          />
          {SAMPLE_POINTS.map((point) => (
            <Circle key={point.cx} {...point} r={4} fill={colors.accentText} />
          ))}
          <Circle
            cx={300}
            cy={14}
            r={5}
            fill={colors.inset}
            stroke={colors.success}
            strokeWidth={2}
          />
        </Svg>
        <Chip icon={Lock} label="Example" style={styles.lock} />
      </View>
      <View style={styles.texts}>
        <AppText variant="h4">See when you’ll be done</AppText>
        <AppText variant="small" color="textSecondary">
          Pro shows your own fade curve, a finish date and how much to trust it.
        </AppText>
      </View>
      <Button
        variant="tinted"
        label="Unlock full forecast"
        onPress={() => navigation.navigate('Paywall', { feature: 'forecast' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 2.4, padding: spacing.sm, borderRadius: radius.control },
  lock: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  texts: { gap: spacing.xs },
});
