import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import { useHaptics } from '../hooks/useHaptics';
import { spacing, useStyles, useTheme } from '../theme';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { PressableScale } from './PressableScale';
import { TitleBlock } from './TitleBlock';

/**
 * @typedef {{icon: import('lucide-react-native').LucideIcon, title: string, description?: string,
 *   tone?: import('../theme/colors').Tone}} RowProps
 */

/**
 * One card of rows with dividers between them.
 * @param {{children: import('react').ReactNode}} props
 */
export function RowGroup({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/**
 * A button with a chevron when it has `onPress`.
 * @param {RowProps & {onPress?: () => void, isLoading?: boolean,
 *   trailing?: import('react').ReactNode}} props
 */
export function Row({ icon, title, description, tone, onPress, isLoading, trailing }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const content = (
    <>
      <IconBadge icon={icon} tone={tone} size={36} isRound />
      <TitleBlock {...{ title, description }} titleColor={tone === 'error' ? 'error' : 'text'} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      aria-label={description ? `${title}. ${description}` : title}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isLoading ? (
        <ActivityIndicator color={colors.accentText} />
      ) : (
        <ChevronRight size={18} color={colors.textSecondary} />
      )}
    </PressableScale>
  );
}

/** @param {RowProps & {value: boolean, onChange: (value: boolean) => void}} props */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={(nextValue) => {
        onChange(nextValue);
        playSelection();
      }}
      hitSlop={spacing.md}
      trackColor={{ false: colors.controlBorder, true: colors.accent }}
      thumbColor={colors.switchThumb}
    />
  );
  return <Row {...rowProps} trailing={toggle} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: { padding: 0, gap: 0 },
    divider: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
    row: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
