import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** @param {{title: string, description?: string, children: import('react').ReactNode}} props */
export function Section({ title, description, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titles}>
        <AppText role="heading" variant="h3">
          {title}
        </AppText>
        {description && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  titles: { gap: spacing.xs },
});
