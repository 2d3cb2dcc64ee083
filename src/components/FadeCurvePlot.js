import { Fragment, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { typography, useTheme } from '../theme';

const DRAW_ANIMATION = { duration: 1100, easing: Easing.out(Easing.cubic) };

export const MEASURED_STROKE = { strokeWidth: 2.5, strokeLinecap: 'round' };
export const PROJECTED_STROKE = { strokeWidth: 2, strokeLinecap: 'round', strokeDasharray: '4 6' };
export const GOAL_STROKE = { strokeWidth: 1.25 };

/**
 * The drawing of `FadeCurve`: fixed axes, and a series that is revealed once from the left.
 * @param {{curve: import('../utils/fadeCurve').FadeCurveGeometry, width: number, height: number,
 *   selectedPoint?: {x: number, y: number}}} props
 */
export function FadeCurvePlot({ curve, width, height, selectedPoint }) {
  const progress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));
  useEffect(() => {
    progress.set(withTiming(1, DRAW_ANIMATION));
  }, [progress]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Axes curve={curve} />
      </Svg>
      <Animated.View style={[styles.reveal, revealStyle]}>
        <Svg width={width} height={height}>
          <Series curve={curve} selectedPoint={selectedPoint} />
        </Svg>
      </Animated.View>
    </View>
  );
}

function Axes({ curve: { plot, xTicks, yTicks, goalY } }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  const span = { x1: plot.left, x2: plot.right };
  return (
    <>
      {yTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line {...span} y1={y} y2={y} stroke={colors.cardBorder} />
          <Text {...labelProps} x={plot.left - 8} y={y + 4} textAnchor="end">
            {`${value}%`}
          </Text>
        </Fragment>
      ))}
      {xTicks.map(({ value, x }) => (
        <Text key={value} {...labelProps} x={x} y={plot.bottom + 20} textAnchor="middle">
          {String(value)}
        </Text>
      ))}
      <Line {...span} {...GOAL_STROKE} y1={goalY} y2={goalY} stroke={colors.success} />
    </>
  );
}

function Series({ curve, selectedPoint }) {
  const { accent, accentText, accentTint, card, success } = useTheme().colors;
  const gradientId = useId();
  const { plot, points, pointRadius, projectionPath, goalPoint } = curve;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.32} />
          <Stop offset="1" stopColor={accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={curve.areaPath} fill={`url(#${gradientId})`} />
      {projectionPath && (
        <Path d={projectionPath} {...PROJECTED_STROKE} stroke={accentText} fill="none" />
      )}
      <Path d={curve.measuredPath} {...MEASURED_STROKE} stroke={accentText} fill="none" />
      {goalPoint && (
        <Circle
          cx={goalPoint.x}
          cy={goalPoint.y}
          r={5}
          fill={card}
          stroke={success}
          strokeWidth={2}
        />
      )}
      {points.map(({ session, x, y }) => (
        <Circle key={session.id} cx={x} cy={y} r={pointRadius} fill={accentText} />
      ))}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={selectedPoint.y}
            y2={plot.bottom}
            stroke={accent}
            strokeOpacity={0.5}
          />
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={12} fill={accentTint} />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={5}
            fill={card}
            stroke={accentText}
            strokeWidth={3}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reveal: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
