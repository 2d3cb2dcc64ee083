import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../hooks/useHaptics';
import { layout, radius, spacing, useStyles, useTheme } from '../theme';
import { Card } from './Card';
import { TitleBlock } from './TitleBlock';

/**
 * One choice of a radio group, or with `role` "checkbox" an independent one.
 * @param {{title: string, description?: string, leading?: import('react').ReactNode,
 *   isSelected: boolean, onPress: () => void, role?: 'radio' | 'checkbox', style?: object}} props
 */
export function OptionCard(props) {
  const { title, description, leading, isSelected, onPress, role = 'radio', style } = props;
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      aria-label={description ? `${title}. ${description}` : title}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[styles.option, isSelected && styles.selectedOption, style]}
    >
      {leading}
      <TitleBlock title={title} description={description} />
      <CheckMark isChecked={isSelected} isRound={role === 'radio'} />
    </Card>
  );
}

/** @param {{isChecked: boolean, isRound?: boolean}} props */
export function CheckMark({ isChecked, isRound }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, isRound && styles.roundMark, isChecked && styles.checkedMark]}>
      {isChecked && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      minHeight: layout.controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
      borderRadius: radius.control,
    },
    selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    mark: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
      borderRadius: 6,
    },
    roundMark: { borderRadius: radius.pill },
    checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
