import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Wordmark } from '../../components/Wordmark';
import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { DISCLAIMER_TEXT } from '../../utils/disclaimer';

/** The only screen of a signed-in user who has not accepted the disclaimer. */
export function DisclaimerScreen() {
  const { acceptDisclaimer, signOut } = useActions();
  const acceptTask = useAsyncTask(acceptDisclaimer);
  const signOutTask = useAsyncTask(signOut);

  const footer = (
    <>
      <Banner tone="error" message={acceptTask.errorMessage ?? signOutTask.errorMessage} />
      <Button label="I understand" isLoading={acceptTask.isRunning} onPress={acceptTask.runTask} />
      <Button variant="text" label="Sign out" onPress={signOutTask.runTask} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StateMessage
        illustration={<Wordmark />}
        title="Before you start"
        message={DISCLAIMER_TEXT}
      />
    </Screen>
  );
}
