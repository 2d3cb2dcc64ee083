import { StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../theme';
import { IconBadge } from './IconBadge';

const MARKER_SIZE = 28;

/**
 * One row of a timeline: a rail with a marker, and `children` beside it.
 * @param {{icon: import('lucide-react-native').LucideIcon, tone?: import('../theme/colors').Tone,
 *   isFirst?: boolean, isLast?: boolean, children: import('react').ReactNode}} props
 */
export function TimelineItem({ icon, tone, isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.item}>
      <View style={styles.markerColumn}>
        <View style={[styles.upperRail, !isFirst && styles.visibleRail]} />
        <IconBadge icon={icon} tone={tone} size={MARKER_SIZE} isRound />
        <View style={[styles.lowerRail, !isLast && styles.visibleRail]} />
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    item: { flexDirection: 'row', gap: spacing.md },
    markerColumn: { width: MARKER_SIZE, alignItems: 'center' },
    upperRail: { width: 2, height: spacing.md },
    lowerRail: { width: 2, flex: 1 },
    visibleRail: { backgroundColor: colors.cardBorder },
    content: { flex: 1 },
    spaced: { paddingBottom: spacing.md },
  });
