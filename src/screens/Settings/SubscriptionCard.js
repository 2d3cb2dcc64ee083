import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FadeMotif } from '../../components/FadeMotif';
import { spacing, useStyles } from '../../theme';
import { formatDate } from '../../utils/dates';

function describePlan({ proExpiresAt }, isPro) {
  if (isPro) {
    return {
      title: 'Fadeline Pro',
      chip: { label: 'Active', tone: 'success' },
      message: `Subscribed until ${formatDate(proExpiresAt)}. Manage or cancel it in your app store.`,
      buttonLabel: 'See what Pro includes',
    };
  }
  if (proExpiresAt) {
    return {
      title: 'Free plan',
      chip: { label: 'Pro ended', tone: 'warning' },
      message: `Your subscription ended on ${formatDate(proExpiresAt)}. Everything is still here, and your oldest tattoo still takes new sessions.`,
      buttonLabel: 'Subscribe again',
    };
  }
  return {
    title: 'Free plan',
    message: 'Track one tattoo. Pro adds your finish date, exports and unlimited tattoos.',
    buttonLabel: 'See what Pro adds',
  };
}

/** @param {{user: {proExpiresAt: string | null}, isPro: boolean}} props */
export function SubscriptionCard({ user, isPro }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { title, chip, message, buttonLabel } = describePlan(user, isPro);
  return (
    <Card style={[styles.card, isPro && styles.proCard]}>
      <View style={styles.header}>
        <FadeMotif width={132} />
        {chip && <Chip {...chip} />}
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="h2">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <Button
        variant={isPro ? 'tinted' : 'primary'}
        label={buttonLabel}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { padding: spacing.xl, gap: spacing.lg },
    proCard: { borderColor: colors.accent },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    texts: { gap: spacing.xs },
  });
