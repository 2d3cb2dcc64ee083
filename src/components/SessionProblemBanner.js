import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '../hooks/useActions';
import { useAsyncTask } from '../hooks/useAsyncTask';
import { spacing } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

/**
 * A failed session's message with the ways to fix it. Renders nothing for any other session.
 * @param {{tattoo: import('../stores/tattooView').TattooView,
 *   session: import('../stores/tattooView').SessionView, onResolved?: () => void}} props `onResolved`
 *   follows a retry or a discard, after which the session's id may no longer exist.
 */
export function SessionProblemBanner({ tattoo, session, onResolved }) {
  if (session?.status !== 'failed') return null;
  if (!session.canRetryUpload) return <MeasurementProblem tattoo={tattoo} session={session} />;
  return <UploadProblem tattoo={tattoo} session={session} onResolved={onResolved} />;
}

function MeasurementProblem({ tattoo, session }) {
  const navigation = useNavigation();
  const [baseline] = tattoo.sessions;
  // A failed baseline fails every later session, so it is the photo to fix.
  const sessionToFix = baseline?.status === 'failed' ? baseline : session;
  const openCapture = (mode) =>
    navigation.navigate('Capture', { tattooId: tattoo.id, sessionId: sessionToFix.id, mode });
  return (
    <Banner
      tone="error"
      title={`Couldn’t measure ${sessionToFix.isBaseline ? 'your first' : 'this'} photo`}
      message={session.failureMessage}
    >
      <View style={styles.actions}>
        <ActionButton label="Redraw boxes" onPress={() => openCapture('redraw')} />
        <ActionButton label="Retake photo" onPress={() => openCapture('retake')} />
      </View>
    </Banner>
  );
}

function UploadProblem({ tattoo, session, onResolved }) {
  const navigation = useNavigation();
  const { retryUpload, discardUpload } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const target = { tattooId: tattoo.id, sessionId: session.id };
  const retry = useAsyncTask(async () => {
    await retryUpload(target);
    onResolved?.();
  });
  const discard = useAsyncTask(async () => {
    setIsConfirming(false);
    await discardUpload(target);
    onResolved?.();
  });
  return (
    <Banner
      tone="error"
      title="Couldn’t upload this photo"
      message={discard.errorMessage ?? retry.errorMessage ?? session.failureMessage}
    >
      <View style={styles.actions}>
        <ActionButton label="Try again" isLoading={retry.isRunning} onPress={retry.runTask} />
        {tattoo.rejectedSessions.includes(session) && (
          <ActionButton
            label="Change details"
            onPress={() => navigation.navigate('SessionEdit', target)}
          />
        )}
        <ActionButton label="Discard" onPress={() => setIsConfirming(true)} />
      </View>
      {isConfirming && (
        <Dialog
          icon={Trash}
          tone="error"
          title="Discard this photo?"
          message="It’s only on this phone, so it will be gone for good."
          actions={[{ label: 'Discard photo', variant: 'danger', onPress: discard.runTask }]}
          cancelLabel="Keep it"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}

function ActionButton(props) {
  return <Button variant="secondary" isCompact style={styles.action} {...props} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
