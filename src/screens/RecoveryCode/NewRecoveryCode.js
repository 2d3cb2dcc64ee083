import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { showToast } from '../../stores/toastStore';
import { spacing, useStyles } from '../../theme';

/** @param {{recoveryCode: string}} props */
export function NewRecoveryCode({ recoveryCode }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isSavedRef = useRef(false);

  const { runTask: copyCode, errorMessage } = useAsyncTask(async () => {
    await Clipboard.setStringAsync(recoveryCode);
    showToast('Code copied');
  });

  function confirmSaved() {
    isSavedRef.current = true;
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title="Recovery code" />}
      footer={<Button label="I’ve saved it" onPress={confirmSaved} />}
      contentStyle={styles.content}
    >
      <FormIntro
        icon={ShieldCheck}
        tone="success"
        title="Save this code now"
        message="You won’t see it again. Put it in a password manager, or write it down somewhere safe."
      />
      <Card style={styles.card}>
        <AppText selectable variant="monospace" isCentered style={styles.code}>
          {recoveryCode}
        </AppText>
        <Button variant="tinted" isCompact icon={Copy} label="Copy code" onPress={copyCode} />
      </Card>
      <Banner tone="error" message={errorMessage} />
      <AppText variant="small" color="textSecondary">
        It works once. Anyone with this code and your email can get into your account, so keep it
        private.
      </AppText>
      <DiscardGuard
        isActive
        isSavedRef={isSavedRef}
        title="Leave without saving your code?"
        message="It can’t be shown again, but you can create a new one in Settings."
        discardLabel="Leave"
        cancelLabel="Show my code"
      />
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { gap: spacing.xl },
    card: { borderColor: colors.accent, borderStyle: 'dashed' },
    code: { paddingVertical: spacing.lg, fontSize: 20, lineHeight: 30, letterSpacing: 1 },
  });
