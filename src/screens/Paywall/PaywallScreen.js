import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { BenefitList } from './BenefitList';
import { ForecastPreview } from './ForecastPreview';
import { useCheckout } from './useCheckout';

/** In a shorter window, the preview would push every benefit out of view. */
const MIN_PREVIEW_FIRST_WINDOW_HEIGHT = 720;
const HEADLINES = {
  forecast: 'See your finish date',
  tattoos: 'Track every tattoo',
  export: 'Share your progress',
  report: 'Take it to the clinic',
};

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps} props */
export function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const { isPro, user } = useAccount();
  const { playSuccess } = useHaptics();
  const [wasProOnOpen] = useState(isPro);
  const isAlreadySubscribed = isPro && wasProOnOpen;
  const isLargeText = useIsLargeText();
  const isPreviewFirst =
    useWindowDimensions().height >= MIN_PREVIEW_FIRST_WINDOW_HEIGHT && !isLargeText;

  // Follows the account, not the button, so that a pending purchase also closes the screen.
  useEffect(() => {
    if (!isPro || wasProOnOpen) return;
    playSuccess();
    showToast('Welcome to Fadeline Pro');
    navigation.goBack();
  }, [isPro, wasProOnOpen, navigation, playSuccess]);

  const footer = isAlreadySubscribed ? (
    <>
      <Banner tone="success" message={`Subscribed until ${formatDate(user.proExpiresAt)}.`} />
      <Button label="Done" onPress={navigation.goBack} />
    </>
  ) : (
    <CheckoutFooter />
  );
  return (
    <Screen
      header={<StackHeader title="Fadeline Pro" backIcon={X} backLabel="Close" />}
      footer={footer}
      contentStyle={styles.content}
    >
      <AppText role="heading" variant="h1" isCentered>
        {isAlreadySubscribed
          ? 'Everything is unlocked'
          : (HEADLINES[feature] ?? 'Get the full picture')}
      </AppText>
      {isPreviewFirst && <ForecastPreview />}
      <BenefitList feature={feature} />
      {!isPreviewFirst && <ForecastPreview />}
      <AppText variant="small" color="textSecondary" isCentered>
        Renews automatically until you cancel it in your app store. Your photos and records stay
        yours either way.
      </AppText>
    </Screen>
  );
}

function CheckoutFooter() {
  const { priceText, notice, isDisabled, runningAction, runAction } = useCheckout();
  const getButtonProps = (actionName) => ({
    isDisabled,
    isLoading: runningAction === actionName,
    onPress: () => runAction(actionName),
  });
  return (
    <>
      {notice && <Banner isAnnounced {...notice} />}
      <View style={styles.buttons}>
        <Button
          label={priceText ? `Subscribe for ${priceText}` : 'Subscribe'}
          {...getButtonProps('purchaseSubscription')}
        />
        <Button variant="text" label="Restore purchases" {...getButtonProps('restorePurchases')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  buttons: { gap: spacing.xs },
});
