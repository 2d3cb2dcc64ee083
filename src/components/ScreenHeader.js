import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The header of a tab screen: a large title with round buttons at the right.
 * @param {{title: string, subtitle?: string, actions?: import('react').ReactNode}} props
 */
export function TabHeader({ title, subtitle, actions }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="h1" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

/**
 * The header of a stack screen: a round back button, a centred title and at most one action.
 * @param {{title: string, action?: import('react').ReactNode, onBack?: () => void,
 *   backIcon?: import('lucide-react-native').LucideIcon, backLabel?: string}} props
 */
export function StackHeader({ title, action, onBack, backIcon = ArrowLeft, backLabel = 'Back' }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack ?? navigation.goBack} />
      <AppText role="heading" variant="h3" isCentered numberOfLines={2} style={styles.titles}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
  },
  tabHeader: { minHeight: 72, paddingTop: spacing.xl },
  titles: { flex: 1 },
  action: { minWidth: layout.minTouchTarget },
});
