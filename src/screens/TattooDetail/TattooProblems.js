import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { canAddTattoo } from '../../../domain/entitlements';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SessionProblemBanner } from '../../components/SessionProblemBanner';
import { useAccount } from '../../hooks/useAccount';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useTattooList } from '../../hooks/useTattooList';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getSessionTitle } from '../../utils/sessionLabels';

/**
 * What blocks this tattoo and how to resolve it. Renders nothing when all is well.
 * @param {{tattoo: import('../../stores/tattooView').TattooView}} props
 */
export function TattooProblems({ tattoo }) {
  const { sessions, rejectedSessions } = tattoo;
  if (tattoo.failureMessage) return <RefusedTattooBanner tattoo={tattoo} />;

  // A failed baseline blocks every measurement; otherwise the newest failure is shown.
  const candidates = [sessions[0], ...[...sessions, ...rejectedSessions].reverse()];
  const failedSession = candidates.find((session) => session?.status === 'failed');
  return (
    <>
      {failedSession && (
        <View style={styles.problem}>
          <AppText variant="label" color="textSecondary">
            {`${getSessionTitle(failedSession, sessions)} · ${formatDate(failedSession.visitDate)}`}
          </AppText>
          <SessionProblemBanner key={failedSession.id} tattoo={tattoo} session={failedSession} />
        </View>
      )}
      {!tattoo.canAddSession && (
        <Banner
          tone="accent"
          icon={Lock}
          title="Read only for now"
          message="The free plan tracks one tattoo. Everything here stays yours, and Pro lets you add sessions again."
        />
      )}
    </>
  );
}

function RefusedTattooBanner({ tattoo }) {
  const navigation = useNavigation();
  const { retryTattoo } = useActions();
  const { isPro } = useAccount();
  const otherTattoos = useTattooList().tattoos.filter(({ id }) => id !== tattoo.id);
  const isOverFreeLimit = !canAddTattoo({ isPro, tattooCount: otherTattoos.length });
  const retry = useAsyncTask(async () => {
    // A tattoo that was deleted on another device is sent again under a new id.
    navigation.setParams({ tattooId: await retryTattoo(tattoo.id) });
  });
  return (
    <Banner
      tone="error"
      title="Only on this phone"
      message={retry.errorMessage ?? tattoo.failureMessage}
    >
      <Button
        variant="secondary"
        isCompact
        label="Add to my account"
        isLoading={retry.isRunning}
        onPress={retry.runTask}
      />
      {isOverFreeLimit && (
        <Button
          variant="secondary"
          isCompact
          label="See Pro"
          onPress={() => navigation.navigate('Paywall', { feature: 'tattoos' })}
        />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ problem: { gap: spacing.sm } });
