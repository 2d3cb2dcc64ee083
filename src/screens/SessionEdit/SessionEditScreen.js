import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SessionDetailsFields } from '../../components/SessionDetailsFields/SessionDetailsFields';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useSessionDetailsForm } from '../../hooks/useSessionDetailsForm';
import { useTattoo } from '../../hooks/useTattoo';
import { showToast } from '../../stores/toastStore';
import { pickChangedFields } from '../../utils/pickChangedFields';

/** @param {{route: {params: {tattooId: string, sessionId: string}}}} props */
export function SessionEditScreen({ route }) {
  const { tattooId, sessionId } = route.params;
  const tattoo = useTattoo(tattooId);
  if (!tattoo) return <RemovedItemScreen itemName="tattoo" />;
  const session = [...tattoo.sessions, ...tattoo.rejectedSessions].find(
    ({ id }) => id === sessionId,
  );
  if (!session) return <RemovedItemScreen itemName="session" />;
  return <SessionEditForm tattoo={tattoo} initialSession={session} />;
}

function SessionEditForm({ tattoo, initialSession }) {
  const navigation = useNavigation();
  const { correctSession } = useActions();
  const { playSuccess } = useHaptics();
  // Changes are relative to what the form showed, so another phone's edit is not written back.
  const [session] = useState(initialSession);
  const detailsForm = useSessionDetailsForm({ sessions: tattoo.sessions, session });
  const { form, scrollRef, submitDetails } = detailsForm;
  const isSavedRef = useRef(false);

  const save = useAsyncTask(async (details) => {
    if (isSavedRef.current) return;
    const changes = pickChangedFields(session, details);
    await correctSession({ tattooId: tattoo.id, sessionId: session.id, changes });
    playSuccess();
    showToast('Details saved');
    isSavedRef.current = true;
    navigation.goBack();
  });

  const footer = (
    <>
      <Banner tone="error" message={save.errorMessage} />
      <Button
        label="Save changes"
        isLoading={save.isRunning}
        onPress={() => submitDetails(save.runTask)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title="Edit details" />} footer={footer} scrollRef={scrollRef}>
      <SessionDetailsFields detailsForm={detailsForm} />
      <AppText variant="small" color="textSecondary">
        {tattoo.sessions.includes(initialSession)
          ? 'Changes are added to the ledger as a correction. The earlier version stays on record.'
          : 'This photo isn’t uploaded yet. After saving, choose Try again.'}
      </AppText>
      <DiscardGuard isActive={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
