import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { computeKirbyDesaiScore, getSessionRange } from '../../../domain/kirbyDesai';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme';
import { formatRange } from '../../utils/text';

/**
 * The Kirby-Desai score and range for the form's current values.
 * @param {{control: import('react-hook-form').Control}} props
 */
export function EstimateSummary({ control }) {
  const values = useWatch({ control });
  // On a small phone with large text, the name field needs the room while it is being typed in.
  if (useIsKeyboardVisible()) return null;

  const missingChoices = [
    values.location === null && 'a location',
    values.skinType === null && 'your skin type',
  ].filter(Boolean);

  if (missingChoices.length > 0) {
    return (
      <View style={styles.summary}>
        <AppText variant="small" color="textSecondary" isCentered style={styles.texts}>
          {`Choose ${missingChoices.join(' and ')} to see how many sessions to expect.`}
        </AppText>
      </View>
    );
  }

  const score = computeKirbyDesaiScore(values);
  return (
    <View accessible role="status" aria-live="polite" style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="stat">{`${formatRange(getSessionRange(score))} sessions`}</AppText>
        <AppText variant="caption" color="textSecondary">
          Kirby-Desai estimate for full removal
        </AppText>
      </View>
      <Chip label={`Score ${score}`} style={styles.score} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: spacing.huge, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  score: { alignSelf: 'center' },
});
