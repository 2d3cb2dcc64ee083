import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout, radius, spacing, useStyles } from '../../theme';

const STEP_LABELS = { photo: 'Photo', boxes: 'Boxes', details: 'Details' };

/** @param {{steps: (keyof typeof STEP_LABELS)[], step: keyof typeof STEP_LABELS}} props */
export function StepBar({ steps, step }) {
  const styles = useStyles(createStyles);
  const stepIndex = steps.indexOf(step);
  const description = `Step ${stepIndex + 1} of ${steps.length}: ${STEP_LABELS[step]}`;
  useAnnouncement(description);
  return (
    <View accessible role="progressbar" aria-label={description} style={styles.bar}>
      {steps.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          <AppText
            variant="label"
            color={index === stepIndex ? 'accentText' : 'textSecondary'}
            numberOfLines={1}
          >
            {STEP_LABELS[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: layout.gutter,
      paddingVertical: spacing.xs,
    },
    step: { flex: 1, gap: 6 },
    segment: { height: 3, borderRadius: radius.pill, backgroundColor: colors.cardBorder },
    reachedSegment: { backgroundColor: colors.accent },
  });
