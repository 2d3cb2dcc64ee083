import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions } from '../hooks/useActions';
import { useSyncNotices } from '../hooks/useSyncNotices';
import { hideToast, useToastStore } from '../stores/toastStore';
import { layout, radius, spacing, useStyles } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';

const TOAST_DURATION_MS = 4000;
/** The height of the taller header, whose title and buttons stay uncovered. */
const HEADER_HEIGHT = 72;

/** Shows the current toast, which expires, and the oldest sync notice, which stays until read. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const [notice] = useSyncNotices();
  const { dismissNotice } = useActions();

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <View style={[styles.host, { top: top + HEADER_HEIGHT }]}>
      {notice && (
        <View style={styles.surface}>
          <Banner tone="warning" message={notice.message} isAnnounced>
            <Button
              variant="secondary"
              isCompact
              label="Got it"
              onPress={() => dismissNotice(notice.id)}
            />
          </Banner>
        </View>
      )}
      {toast && (
        <View style={[styles.surface, styles.toast]}>
          <Banner tone={toast.tone} message={toast.message} isAnnounced />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: layout.gutter,
      right: layout.gutter,
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    surface: {
      borderRadius: radius.control,
      backgroundColor: colors.card,
      boxShadow: `0 6px 24px -8px ${colors.modalBackdrop}`,
    },
    toast: { pointerEvents: 'none' },
  });
