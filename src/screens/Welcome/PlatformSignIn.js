import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useAdapters } from '../../hooks/useServices';
import { layout, spacing, useStyles, useTheme } from '../../theme';

/**
 * The vendor's sign-in button; nothing when this build has no provider.
 * @param {{isDisclaimerAccepted: boolean}} props When false, a new user gets the Disclaimer screen.
 */
export function PlatformSignIn({ isDisclaimerAccepted }) {
  const { platformSignIn } = useAdapters();
  const { signInWithPlatform } = useActions();
  const { scheme, colors } = useTheme();
  const styles = useStyles(createStyles);

  const { runTask, isRunning, errorMessage } = useAsyncTask(async () => {
    const idToken = await platformSignIn.requestIdToken();
    if (idToken === null) return;
    await signInWithPlatform({ provider: platformSignIn.provider, idToken, isDisclaimerAccepted });
  });

  if (!platformSignIn) return null;
  return (
    <View style={styles.section}>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText variant="small" color="textSecondary">
          or
        </AppText>
        <View style={styles.rule} />
      </View>
      <Banner tone="error" message={errorMessage} />
      {isRunning ? (
        <ActivityIndicator
          aria-label="Signing in"
          color={colors.accentText}
          style={styles.button}
        />
      ) : (
        <platformSignIn.Button scheme={scheme} onPress={runTask} style={styles.button} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    section: { gap: spacing.md },
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rule: { flex: 1, height: 1, backgroundColor: colors.cardBorder },
    button: { width: '100%', height: layout.controlHeight },
  });
