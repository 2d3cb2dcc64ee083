import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radius, spacing, useStyles } from '../theme';
import { FormScrollView } from './FormScrollView';

/**
 * The backdrop and scrolling panel of `Dialog` and `Sheet`. It is mounted only while open.
 * @param {{placement: 'center' | 'bottom', onClose: () => void,
 *   children: import('react').ReactNode}} props
 */
export function ModalSurface({ placement, onClose, children }) {
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isAtBottom = placement === 'bottom';
  return (
    <View style={styles.host}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.spacer} />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isAtBottom ? styles.sheet : [styles.dialog, { marginBottom: spacing.xl + bottom }],
              { marginTop: spacing.xl + top },
            ]}
          >
            <FormScrollView
              bounces={false}
              contentContainerStyle={[
                styles.content,
                isAtBottom && { paddingBottom: spacing.xl + bottom },
              ]}
            >
              {children}
            </FormScrollView>
          </View>
          {!isAtBottom && <View style={styles.spacer} />}
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // iOS presents one Modal at a time. The screen-sized native view of a second one, which is never
    // presented, would take every touch unless it is clipped.
    host: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
    backdrop: { flex: 1, backgroundColor: colors.modalBackdrop },
    spacer: { flexGrow: 1, pointerEvents: 'none' },
    panel: { flexShrink: 1, overflow: 'hidden', borderColor: colors.cardBorder, borderWidth: 1 },
    dialog: {
      marginHorizontal: layout.gutter,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.page,
    },
    content: { gap: spacing.lg, padding: layout.gutter },
  });
