import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, useStyles } from '../theme';
import { FormScrollView } from './FormScrollView';

/** @returns {number} The bottom safe-area inset, or 0 above the tab bar, which already clears it. */
export function useBottomInset() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, a scrolling body with gutters and a
 * fixed footer. With `isScrollable` false the body is a bare flex container, for lists and photos.
 * @param {{header?: import('react').ReactNode, footer?: import('react').ReactNode,
 *   isScrollable?: boolean, contentStyle?: object,
 *   scrollRef?: import('react').Ref<import('react-native').ScrollView>,
 *   refreshControl?: import('react').ReactElement, children: import('react').ReactNode}} props
 */
export function Screen(props) {
  const { header, footer, isScrollable = true, scrollRef, contentStyle, refreshControl } = props;
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the footer's safe-area padding.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { paddingTop: top }]}
    >
      {header}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {props.children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{props.children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: layout.sectionGap,
      paddingHorizontal: layout.gutter,
      paddingTop: spacing.md,
    },
    footer: {
      gap: spacing.md,
      paddingHorizontal: layout.gutter,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.cardBorder,
    },
  });
