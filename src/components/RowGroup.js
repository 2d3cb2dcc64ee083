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

const getRowLabel = ({ title, description }) => (description ? `${title}. ${description}` : title);

function RowContent({ icon, title, description, tone }) {
  return (
    <>
      <IconBadge icon={icon} tone={tone} size={36} isRound />
      <TitleBlock {...{ title, description }} titleColor={tone === 'error' ? 'error' : 'text'} />
    </>
  );
}

/**
 * A button with a chevron when it has `onPress`.
 * @param {RowProps & {onPress?: () => void, isLoading?: boolean}} props
 */
export function Row({ onPress, isLoading, ...rowProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const content = <RowContent {...rowProps} />;
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      aria-label={getRowLabel(rowProps)}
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

/**
 * The whole row is the control, and its switch only shows the state.
 * @param {RowProps & {value: boolean, onChange: (value: boolean) => void}} props
 */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      aria-label={getRowLabel(rowProps)}
      onPress={() => {
        onChange(!value);
        playSelection();
      }}
      style={styles.row}
    >
      <RowContent {...rowProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.controlBorder, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: { padding: 0, gap: 0 },
    divider: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
    indicator: { pointerEvents: 'none' },
    row: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
