import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

/**
 * A status pill. For a session, spread `getSessionStatusLabel(session)` into it.
 * @param {{label: string, tone?: import('../theme/colors').Tone,
 *   icon?: import('lucide-react-native').LucideIcon, style?: object}} props
 */
export function Chip({ label, tone = 'accent', icon: Icon, style }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText variant="chip" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
