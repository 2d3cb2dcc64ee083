import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Skeleton } from '../../components/Skeleton';
import { TitleBlock } from '../../components/TitleBlock';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { spacing } from '../../theme';
import { quoteName } from '../../utils/text';

/**
 * Replaces the healing card while there is no photo to count from.
 * @param {{loadStatus: 'loading' | 'ready' | 'error', tattoo?: {id: string, name: string}}} props
 */
export function TrackerPlaceholder({ loadStatus, tattoo }) {
  const navigation = useNavigation();
  const { runTask: reloadTattoos, isRunning } = useAsyncTask(useActions().refresh);

  if (!tattoo && loadStatus === 'loading') return <Skeleton style={styles.skeleton} />;
  if (!tattoo && loadStatus === 'error') {
    return (
      <Banner
        tone="warning"
        title="Couldn’t load your tattoos"
        message="The guide below still applies."
      >
        <Button
          variant="secondary"
          isCompact
          label="Try again"
          isLoading={isRunning}
          onPress={reloadTattoos}
        />
      </Banner>
    );
  }

  const { description, label, route } = tattoo
    ? {
        description: `Take a first photo of ${quoteName(tattoo.name)} to see what’s typical each day.`,
        label: 'Take first photo',
        route: ['Capture', { tattooId: tattoo.id }],
      }
    : {
        description: 'Add a tattoo to count the days since each treatment and see what’s typical.',
        label: 'Add tattoo',
        route: ['TattooForm', {}],
      };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={HeartPulse} size={52} />
        <TitleBlock title="Follow your healing" description={description} />
      </View>
      <Button
        variant="tinted"
        isCompact
        label={label}
        onPress={() => navigation.navigate(...route)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 320 },
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
