import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout, radius, spacing, useStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accentText',
  text: 'accentText',
  danger: 'error',
};

/**
 * @param {{label: string, onPress: () => void, variant?: keyof typeof LABEL_COLORS,
 *   icon?: import('lucide-react-native').LucideIcon, isLoading?: boolean, isDisabled?: boolean,
 *   isCompact?: boolean, style?: object}} props
 */
export function Button(props) {
  const { label, onPress, variant = 'primary', icon: Icon, isLoading, isDisabled } = props;
  const styles = useStyles(createStyles);
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useTheme().colors[labelColor];
  const isCompact = props.isCompact || variant === 'text';
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, props.style]}
    >
      {isLoading && <ActivityIndicator color={iconColor} />}
      {!isLoading && Icon && <Icon size={isCompact ? 18 : 20} color={iconColor} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'h4'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: layout.controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
    },
    compact: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.accent, boxShadow: `0 4px 14px ${colors.accentShadow}` },
    secondary: { borderWidth: 1, borderColor: colors.controlBorder },
    tinted: { backgroundColor: colors.accentTint },
    danger: { backgroundColor: colors.errorTint },
    label: { flexShrink: 1 },
  });
