import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FadeMotif } from './FadeMotif';

/** The app's name over the motif. It is a logo, so it ignores the system text size. */
export function Wordmark() {
  return (
    <View accessible role="img" aria-label="Fadeline" style={styles.logo}>
      <AppText variant="wordmark" color="accentText" allowFontScaling={false} style={styles.name}>
        Fadeline
      </AppText>
      <FadeMotif width={168} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', gap: spacing.xs },
  // Balances the letter spacing that trails the last letter.
  name: { paddingLeft: typography.wordmark.letterSpacing },
});
