import Lock from 'lucide-react-native/icons/lock';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

/** @typedef {{icon: import('lucide-react-native').LucideIcon, tone?: import('../theme/colors').Tone}} TileIcon */

/**
 * Lays its children out in equal columns, or in one column at large text sizes.
 * @param {{columnCount: number, children: import('react').ReactNode}} props
 */
export function TileGrid({ columnCount, children }) {
  const rowLength = useIsLargeText() ? 1 : columnCount;
  const tiles = Children.toArray(children);
  const rows = Array.from({ length: Math.ceil(tiles.length / rowLength) }, (_, rowIndex) =>
    tiles.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0].key} style={styles.row}>
          {row.map((tile) => (
            <View key={tile.key} style={styles.cell}>
              {tile}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** @param {TileIcon & {value: string, label: string}} props */
export function StatTile({ icon, tone, value, label }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.statTile}>
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <AppText variant="stat">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

/**
 * @param {TileIcon & {title: string, subtitle: string, onPress: () => void,
 *   isLocked?: boolean}} props
 */
export function ActionTile({ icon, tone, title, subtitle, onPress, isLocked }) {
  const { colors } = useTheme();
  return (
    <Card
      aria-label={`${title}. ${subtitle}${isLocked ? '. Needs a subscription' : ''}`}
      onPress={() => onPress()}
      style={styles.actionTile}
    >
      <View style={styles.iconRow}>
        <IconBadge icon={icon} tone={tone} />
        {isLocked && <Lock size={16} color={colors.textSecondary} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  statTile: { flexGrow: 1, padding: spacing.md },
  actionTile: { flexGrow: 1, gap: spacing.xl },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
  texts: { gap: 2 },
});
