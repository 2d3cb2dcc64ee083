import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

/**
 * A labelled value with an optional explanation, read as one element by a screen reader.
 * @param {{label: string, value: string, explanation?: string,
 *   trailing?: import('react').ReactNode}} props
 */
export function Figure({ label, value, explanation, trailing }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="h2" style={styles.value}>
          {value}
        </AppText>
        {trailing}
      </View>
      {explanation && (
        <AppText variant="small" color="textSecondary">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { flexShrink: 1 },
});
