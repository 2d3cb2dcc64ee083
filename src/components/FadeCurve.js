import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useHaptics } from '../hooks/useHaptics';
import { radius, spacing, useTheme } from '../theme';
import { formatDate } from '../utils/dates';
import { buildFadeCurve } from '../utils/fadeCurve';
import { getSessionTitle } from '../utils/sessionLabels';
import { formatCount, formatFadePct } from '../utils/text';
import { AppText } from './AppText';
import { FadeCurvePlot, GOAL_STROKE, MEASURED_STROKE, PROJECTED_STROKE } from './FadeCurvePlot';
import { PressableScale } from './PressableScale';
import { TitleBlock } from './TitleBlock';

const CHART_HEIGHT = 196;

const describeSession = (session, sessions) =>
  `${getSessionTitle(session, sessions)}, ${formatFadePct(session.fadePct)} faded`;

/**
 * The fade chart: measured points, a dashed projection and the goal line. With `onSelectSession`,
 * tapping a point shows its session in a row below, which calls it when pressed.
 * @param {{tattoo: import('../../domain/progress').ProgressTattoo,
 *   onSelectSession?: (session: object) => void}} props
 */
export function FadeCurve({ tattoo, onSelectSession }) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState(null);

  const { sessions, goalFadePct } = tattoo;
  const curve = buildFadeCurve(tattoo, { width, height: CHART_HEIGHT });
  const { points } = curve;
  const selectedPoint =
    onSelectSession &&
    (points.find(({ session }) => session.id === selectedId) ?? points[points.length - 1]);
  const summary = `Fade curve of ${formatCount(points.length, 'photo')}, with a goal of ${goalFadePct}%`;

  return (
    <View style={styles.container}>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
          {width > 0 && (
            <FadeCurvePlot {...{ curve, width, selectedPoint }} height={CHART_HEIGHT} />
          )}
        </View>
        {onSelectSession &&
          points.map(({ session }, index) => (
            <Pressable
              key={session.id}
              role="button"
              aria-label={`Chart point: ${describeSession(session, sessions)}`}
              aria-selected={session === selectedPoint.session}
              onPress={() => {
                playSelection();
                setSelectedId(session.id);
              }}
              style={[styles.pointTarget, getTargetBounds(points, index, width)]}
            />
          ))}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.axisTitle}>
        Sessions since your first photo
      </AppText>
      <View style={styles.legend}>
        <LegendItem label="Measured" stroke={colors.accentText} {...MEASURED_STROKE} />
        {curve.projectionPath && (
          <LegendItem label="Projected" stroke={colors.accentText} {...PROJECTED_STROKE} />
        )}
        <LegendItem label={`Goal ${goalFadePct}%`} stroke={colors.success} {...GOAL_STROKE} />
      </View>
      {selectedPoint && (
        <SessionRow session={selectedPoint.session} sessions={sessions} onPress={onSelectSession} />
      )}
    </View>
  );
}

/** Gives each point the part of the chart that is horizontally nearest to it. */
function getTargetBounds(points, index, chartWidth) {
  const { x } = points[index];
  const left = index === 0 ? 0 : (points[index - 1].x + x) / 2;
  const right = index === points.length - 1 ? chartWidth : (x + points[index + 1].x) / 2;
  return { left, width: right - left };
}

function LegendItem({ label, ...strokeProps }) {
  return (
    <View style={styles.legendItem}>
      <Svg width={18} height={4}>
        <Line x1={2} x2={16} y1={2} y2={2} {...strokeProps} />
      </Svg>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function SessionRow({ session, sessions, onPress }) {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={`Open ${describeSession(session, sessions)}`}
      onPress={() => onPress(session)}
      style={[styles.sessionRow, { backgroundColor: colors.inset }]}
    >
      <TitleBlock
        title={getSessionTitle(session, sessions)}
        description={formatDate(session.visitDate)}
      />
      <AppText variant="stat" color="accentText">
        {formatFadePct(session.fadePct)}
      </AppText>
      <ChevronRight size={18} color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  chart: { height: CHART_HEIGHT },
  pointTarget: { position: 'absolute', top: 0, bottom: 0 },
  axisTitle: { marginTop: -spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sessionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
