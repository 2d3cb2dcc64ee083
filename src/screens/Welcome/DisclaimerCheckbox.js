import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { CheckMark } from '../../components/OptionCard';
import { PressableScale } from '../../components/PressableScale';
import { useHaptics } from '../../hooks/useHaptics';
import { layout, spacing } from '../../theme';
import { DISCLAIMER_TEXT } from '../../utils/disclaimer';

const LABEL = `I understand that ${DISCLAIMER_TEXT}`;

/** @param {{control: import('react-hook-form').Control}} props */
export function DisclaimerCheckbox({ control }) {
  const { field, fieldState } = useController({ control, name: 'isDisclaimerAccepted' });
  const { playSelection } = useHaptics();

  function toggleAcceptance() {
    playSelection();
    field.onChange(!field.value);
  }

  return (
    <View style={styles.field}>
      <PressableScale
        role="checkbox"
        aria-checked={field.value}
        aria-label={LABEL}
        onPress={toggleAcceptance}
        style={styles.row}
      >
        <CheckMark isChecked={field.value} />
        <AppText variant="small" color="textSecondary" style={styles.label}>
          {LABEL}
        </AppText>
      </PressableScale>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { minHeight: layout.minTouchTarget, flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
