import { StyleSheet, View } from 'react-native';

import { HEALING_PHASES } from '../../../domain/aftercare';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, spacing, useStyles } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { BASIS_TEXTS, PHASE_CONTENT } from './aftercareContent';

const DAY_CIRCLE_SIZE = 84;

/**
 * Days since one tattoo's last treatment, and what is typical at that point.
 * @param {{name: string, healingStatus: NonNullable<ReturnType<
 *   typeof import('../../../domain/aftercare').getHealingStatus>>}} props
 */
export function HealingCard({ name, healingStatus }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { date, basis, dayCount, phaseId } = healingStatus;
  const phase = PHASE_CONTENT[phaseId];
  const isTreatmentDay = dayCount === 0;
  const eventText = basis === 'firstPhoto' ? 'your first photo' : 'your last treatment';
  const sinceText = isTreatmentDay
    ? `The day of ${eventText}`
    : `${formatCount(dayCount, 'day')} since ${eventText}`;

  return (
    <Card style={styles.card}>
      <View style={[styles.heading, !isLargeText && styles.row]}>
        <View aria-hidden style={styles.dayCircle}>
          <AppText variant="label" color="textSecondary" allowFontScaling={false}>
            Day
          </AppText>
          <AppText
            variant={dayCount < 100 ? 'figure' : 'h2'}
            color="accentText"
            allowFontScaling={false}
          >
            {dayCount}
          </AppText>
        </View>
        <View style={[styles.titles, !isLargeText && styles.flexible]}>
          <AppText role="heading" variant="h3">
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {sinceText}
          </AppText>
          <Chip icon={phase.icon} label={phase.title} style={styles.chip} />
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        {HEALING_PHASES.map(({ id, firstDay }) => (
          <View key={id} style={[styles.segment, firstDay <= dayCount && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.panel}>
        <AppText variant="label" color="accentText">
          Typical now
        </AppText>
        <AppText>{phase.typicalText}</AppText>
        <AppText variant="bodyStrong">{phase.careText}</AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {BASIS_TEXTS[basis](formatDate(date))}
      </AppText>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.lg },
    heading: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center' },
    dayCircle: {
      width: DAY_CIRCLE_SIZE,
      height: DAY_CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: spacing.xs,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radius.pill,
    },
    titles: { gap: 2 },
    flexible: { flex: 1 },
    chip: { marginTop: 6 },
    track: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.accentTint },
    reachedSegment: { backgroundColor: colors.accent },
    panel: {
      gap: spacing.sm,
      padding: 14,
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
  });
