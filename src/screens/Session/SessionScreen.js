import Camera from 'lucide-react-native/icons/camera';
import Columns from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Row, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SessionProblemBanner } from '../../components/SessionProblemBanner';
import { useActions } from '../../hooks/useActions';
import { useCountAdjustment } from '../../hooks/useCountAdjustment';
import { useTattoo } from '../../hooks/useTattoo';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { getSessionTitle } from '../../utils/sessionLabels';
import { RemoveSessionDialog } from './RemoveSessionDialog';
import { SessionDetails } from './SessionDetails';
import { SessionPhoto } from './SessionPhoto';
import { SessionResult } from './SessionResult';

/** @param {{navigation: object, route: {params: {tattooId: string, sessionId: string}}}} props */
export function SessionScreen({ navigation, route }) {
  const { tattooId, sessionId } = route.params;
  const target = { tattooId, sessionId };
  const { removeSession } = useActions();
  const applyAdjustment = useCountAdjustment(tattooId);
  const [isConfirming, setIsConfirming] = useState(false);
  // Keeps the screen as it was while it closes on a session that is gone.
  const [frozenTattoo, setFrozenTattoo] = useState(null);
  const liveTattoo = useTattoo(tattooId);
  const tattoo = frozenTattoo ?? liveTattoo;

  if (!tattoo) return <RemovedItemScreen itemName="tattoo" />;
  const { sessions, rejectedSessions } = tattoo;
  const session = [...sessions, ...rejectedSessions].find(({ id }) => id === sessionId);
  if (!session) return <RemovedItemScreen itemName="session" />;
  const isRecorded = sessions.includes(session);

  function closeScreen() {
    setFrozenTattoo(tattoo);
    navigation.goBack();
  }

  async function confirmRemoval(adjustment) {
    setIsConfirming(false);
    setFrozenTattoo(tattoo);
    try {
      await removeSession(target);
    } catch (error) {
      setFrozenTattoo(null);
      showToast(getErrorMessage(error), 'error');
      return;
    }
    showToast('Session removed');
    await applyAdjustment(adjustment);
    navigation.goBack();
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit details"
      onPress={() => navigation.navigate('SessionEdit', target)}
    />
  );
  return (
    <Screen header={<StackHeader title={getSessionTitle(session, sessions)} action={editButton} />}>
      <View style={styles.summary}>
        <SessionProblemBanner tattoo={tattoo} session={session} onResolved={closeScreen} />
        <SessionPhoto session={session} />
        <SessionResult session={session} sessions={sessions} />
        {isRecorded && !session.isBaseline && (
          <Button
            variant="tinted"
            icon={Columns}
            label="Compare with first photo"
            onPress={() => navigation.navigate('BeforeAfter', target)}
          />
        )}
      </View>
      <SessionDetails session={session} />
      {isRecorded && (
        <RowGroup>
          <Row
            icon={VectorSquare}
            title="Redraw boxes"
            description="Change where it’s measured"
            onPress={() => navigation.navigate('Capture', { ...target, mode: 'redraw' })}
          />
          <Row
            icon={Camera}
            title="Retake photo"
            description="Replace it and keep the details"
            onPress={() => navigation.navigate('Capture', { ...target, mode: 'retake' })}
          />
          {!session.isBaseline && (
            <Row
              icon={Trash}
              tone="error"
              title="Remove session"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </RowGroup>
      )}
      {isConfirming && (
        <RemoveSessionDialog
          {...{ session, sessions }}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xl } });
