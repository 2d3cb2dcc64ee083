import { StyleSheet, View } from 'react-native';

import { radius, spacing, useStyles } from '../theme';
import { PressableScale } from './PressableScale';

/**
 * A flat bordered surface; a button when it has `onPress`.
 * @param {import('react-native').PressableProps} props
 */
export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? PressableScale : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      gap: spacing.md,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
  });
