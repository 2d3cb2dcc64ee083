import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getToneColors, radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

const DEFAULT_ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

/**
 * A tinted message; `children` are its buttons. Renders nothing without a title or a message.
 * @param {{tone: import('../theme/colors').Tone, title?: string, message?: string | null,
 *   icon?: import('lucide-react-native').LucideIcon, isAnnounced?: boolean,
 *   children?: import('react').ReactNode}} props By default a screen reader speaks only an error.
 */
export function Banner({ tone, title, message, icon, isAnnounced = tone === 'error', children }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : null);
  if (!title && !message) return null;
  const Icon = icon ?? DEFAULT_ICONS[tone] ?? Info;
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.row}>
        <Icon size={20} color={foreground} />
        <View style={styles.texts}>
          {title && (
            <AppText variant="bodyStrong" style={{ color: foreground }}>
              {title}
            </AppText>
          )}
          {message && <AppText variant="small">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: 14, borderRadius: radius.control },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
