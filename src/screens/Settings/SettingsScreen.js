import Constants from 'expo-constants';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useAccount } from '../../hooks/useAccount';
import { formatDate } from '../../utils/dates';
import { DISCLAIMER_TEXT } from '../../utils/disclaimer';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { SubscriptionCard } from './SubscriptionCard';

/** The Settings tab. */
export function SettingsScreen() {
  const { user, isPro } = useAccount();
  if (!user) return null;
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <SubscriptionCard user={user} isPro={isPro} />
      <PreferencesSection />
      <AccountSection user={user} />
      <DataSection user={user} isPro={isPro} />
      <Section title="Disclaimer">
        <Card>
          <AppText>{DISCLAIMER_TEXT}</AppText>
          <AppText variant="small" color="textSecondary">
            You accepted this on {formatDate(user.disclaimerAcceptedAt)}.
          </AppText>
        </Card>
      </Section>
      <AppText variant="small" color="textSecondary" isCentered>
        Fadeline {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
