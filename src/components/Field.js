import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useFieldTracking } from './FormScrollView';

/**
 * The label, helper text, error and counter around a form control.
 * @param {{label: string, helperText?: string, errorMessage?: string | null, counterText?: string,
 *   isActive: boolean, children: import('react').ReactNode}} props An active field is kept in view.
 */
export function Field({ label, helperText, errorMessage, counterText, isActive, children }) {
  const trackingProps = useFieldTracking(isActive);
  return (
    <View {...trackingProps} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {counterText && (
          <AppText variant="caption" color="textSecondary">
            {counterText}
          </AppText>
        )}
      </View>
      {children}
      <ErrorText message={errorMessage} />
      {!errorMessage && helperText && (
        <AppText variant="small" color="textSecondary">
          {helperText}
        </AppText>
      )}
    </View>
  );
}

/**
 * @param {import('../theme/colors').Colors} colors
 * @param {{hasError: boolean, isFocused?: boolean}} state
 * @returns {import('react-native').ViewStyle} The bordered box of an input.
 */
export function getControlStyle(colors, { hasError, isFocused }) {
  const restingColor = isFocused ? colors.accent : colors.controlBorder;
  return {
    ...styles.control,
    backgroundColor: colors.input,
    borderColor: hasError ? colors.error : restingColor,
  };
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  control: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
