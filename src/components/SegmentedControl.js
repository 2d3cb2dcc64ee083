import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../hooks/useHaptics';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { layout, radius, spacing, useStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/**
 * @template Value
 * @param {{label: string, value: Value, onChange: (value: Value) => void, options: {value: Value,
 *   label: string, icon?: import('lucide-react-native').LucideIcon}[]}} props
 */
export function SegmentedControl({ label, value, onChange, options }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => {
              playSelection();
              onChange(option.value);
            }}
            style={[styles.segment, !isLargeText && styles.equal, isSelected && styles.selected]}
          >
            {Icon && <Icon size={16} color={colors[color]} />}
            <AppText variant="smallStrong" color={color}>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      padding: 3,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      borderRadius: radius.card,
      backgroundColor: colors.input,
    },
    row: { flexDirection: 'row' },
    segment: {
      minHeight: layout.minTouchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control,
    },
    equal: { flex: 1 },
    selected: { backgroundColor: colors.accent },
  });
