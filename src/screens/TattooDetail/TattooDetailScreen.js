import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '../../../domain/validation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Row, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTattoo } from '../../hooks/useTattoo';
import { showToast } from '../../stores/toastStore';
import { layout, spacing } from '../../theme';
import { DISCLAIMER_TEXT } from '../../utils/disclaimer';
import { DeleteTattooDialog } from './DeleteTattooDialog';
import { GoalCelebration } from './GoalCelebration';
import { SessionTimelineItem } from './SessionTimelineItem';
import { TattooOverview } from './TattooOverview';

/** FlashList otherwise scrolls by one row whenever a new session is inserted at the top. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** What the header's two lines hold on the narrowest phone. */
const MAX_HEADER_NAME_LENGTH = { regularText: 26, largeText: 14 };

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps<object>} props */
export function TattooDetailScreen({ navigation, route }) {
  const { tattooId } = route.params;
  const tattoo = useTattoo(tattooId);
  const isLargeText = useIsLargeText();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  // Downloads the baseline now, so that the capture overlay works later without a connection.
  usePhotoUri(tattoo?.canAddSession ? tattoo.sessions[0]?.photoKey : null, 'full');

  // Leaving after the render without the tattoo lets the dialog's Modal unmount first.
  const isDeleted = isDeleteDialogOpen && !tattoo;
  useEffect(() => {
    if (!isDeleted) return;
    showToast('Tattoo deleted');
    navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  if (!tattoo) return <RemovedItemScreen itemName="tattoo" />;

  const { sessions, canAddSession } = tattoo;
  const isNameInHeader =
    countCharacters(tattoo.name) <=
    MAX_HEADER_NAME_LENGTH[isLargeText ? 'largeText' : 'regularText'];
  const timeline = [...sessions, ...tattoo.rejectedSessions].reverse();
  const openSession = ({ id }) => navigation.navigate('Session', { tattooId, sessionId: id });

  function addSession() {
    if (canAddSession) navigation.navigate('Capture', { tattooId });
    else navigation.navigate('Paywall', { feature: 'tattoos' });
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit tattoo"
      onPress={() => navigation.navigate('TattooForm', { tattooId })}
    />
  );
  return (
    <Screen
      header={
        <StackHeader title={isNameInHeader ? tattoo.name : 'Your tattoo'} action={editButton} />
      }
      footer={
        <Button
          label={sessions.length > 0 || tattoo.failureMessage ? 'New session' : 'Take first photo'}
          icon={canAddSession ? Camera : Lock}
          isDisabled={tattoo.failureMessage !== null}
          onPress={addSession}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={timeline}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SessionTimelineItem
            session={item}
            sessions={sessions}
            isFirst={index === 0}
            isLast={index === timeline.length - 1}
            onPress={() => openSession(item)}
          />
        )}
        ListHeaderComponent={
          <TattooOverview tattoo={tattoo} hasName={!isNameInHeader} onSelectSession={openSession} />
        }
        ListFooterComponent={<TimelineFooter onDelete={() => setIsDeleteDialogOpen(true)} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        refreshControl={<SyncRefreshControl />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {isDeleteDialogOpen ? (
        <DeleteTattooDialog tattoo={tattoo} onClose={() => setIsDeleteDialogOpen(false)} />
      ) : (
        <GoalCelebration tattoo={tattoo} />
      )}
    </Screen>
  );
}

function TimelineFooter({ onDelete }) {
  return (
    <View style={styles.footer}>
      <RowGroup>
        <Row icon={Trash} tone="error" title="Delete tattoo" onPress={onDelete} />
      </RowGroup>
      <AppText variant="small" color="textSecondary" isCentered>
        {DISCLAIMER_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.gutter },
  footer: { gap: spacing.xl, paddingVertical: spacing.xxl },
});
