import { StyleSheet } from 'react-native';

import { layout, photoColors, radius, useStyles, useTheme } from '../theme';
import { PressableScale } from './PressableScale';

/**
 * A round 44 pt button.
 * @param {{icon: import('lucide-react-native').LucideIcon, label: string, onPress: () => void,
 *   variant?: 'card' | 'outlined' | 'accent' | 'plain' | 'onPhoto', isDisabled?: boolean}} props
 */
export function IconButton({ icon: Icon, label, onPress, variant = 'card', isDisabled }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const iconColors = {
    card: colors.text,
    outlined: colors.text,
    accent: colors.onAccent,
    plain: colors.textSecondary,
    onPhoto: photoColors.text,
  };
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={20} color={iconColors[variant]} />
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: layout.minTouchTarget,
      height: layout.minTouchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
    outlined: { borderWidth: 1, borderColor: colors.controlBorder },
    accent: { backgroundColor: colors.accent },
    onPhoto: { backgroundColor: photoColors.scrim },
  });
