import { FlashList } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { SyncStatusChip } from '../../components/SyncStatusChip';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTattooList } from '../../hooks/useTattooList';
import { layout, spacing } from '../../theme';
import { EmptyIllustration } from './EmptyIllustration';
import { TattooCard, TattooCardSkeleton } from './TattooCard';

const TITLE = 'Your tattoos';

/** @param {{navigation: import('@react-navigation/native').NavigationProp<object>}} props */
export function TattooListScreen({ navigation }) {
  const { tattoos, loadStatus, canAddTattoo } = useTattooList();

  function addTattoo() {
    if (canAddTattoo) navigation.navigate('TattooForm', {});
    else navigation.navigate('Paywall', { feature: 'tattoos' });
  }

  if (tattoos.length === 0) {
    return (
      <Screen header={<TabHeader title={TITLE} />} refreshControl={<SyncRefreshControl />}>
        {loadStatus === 'loading' && <LoadingState />}
        {loadStatus === 'error' && <ErrorState />}
        {loadStatus === 'ready' && <EmptyState onAdd={addTattoo} />}
      </Screen>
    );
  }

  const addButton = (
    <IconButton icon={Plus} variant="accent" label="Add tattoo" onPress={addTattoo} />
  );
  return (
    <Screen header={<TabHeader title={TITLE} actions={addButton} />} isScrollable={false}>
      <FlashList
        data={tattoos}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <TattooCard
              tattoo={item}
              onPress={() => navigation.navigate('TattooDetail', { tattooId: item.id })}
            />
          </View>
        )}
        ListHeaderComponent={SyncStatusChip}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function LoadingState() {
  return (
    <View accessible role="progressbar" aria-label="Loading your tattoos" style={styles.skeletons}>
      <TattooCardSkeleton />
      <TattooCardSkeleton />
    </View>
  );
}

function ErrorState() {
  const { isOnline } = useSyncStatus();
  const { runTask, isRunning, errorMessage } = useAsyncTask(useActions().refresh);
  const advice = isOnline
    ? 'They’re safe in your account. Try again in a moment.'
    : 'They’ll appear as soon as you’re back online.';
  return (
    <StateMessage
      icon={isOnline ? CloudAlert : CloudOff}
      tone="warning"
      title="Couldn’t load your tattoos"
      message={errorMessage ?? advice}
      action={{ label: 'Try again', isLoading: isRunning, onPress: runTask }}
    />
  );
}

function EmptyState({ onAdd }) {
  return (
    <>
      <SyncStatusChip />
      <StateMessage
        illustration={<EmptyIllustration />}
        title="Add your first tattoo"
        message="Take one photo at each visit, and see how far the ink has really faded."
        action={{ label: 'Add tattoo', icon: Plus, onPress: onAdd }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.gutter, paddingBottom: spacing.lg },
  item: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  skeletons: { gap: spacing.xl },
});
