import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CurrentPasswordField } from '../../components/CredentialFields';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useActions } from '../../hooks/useActions';
import { spacing } from '../../theme';
import { validateCurrentPasswordForm } from '../../utils/accountForms';
import { NewRecoveryCode } from './NewRecoveryCode';

/** Asks for the password, then shows the new code. The code is never stored on the device. */
export function RecoveryCodeScreen() {
  const { user } = useAccount();
  const { createRecoveryCode } = useActions();
  const [recoveryCode, setRecoveryCode] = useState(null);
  const { form, submitForm, isRunning, errorMessage } = useAccountForm({
    defaultValues: { currentPassword: '' },
    validateValues: validateCurrentPasswordForm,
    onSubmit: async (values) => setRecoveryCode(await createRecoveryCode(values)),
  });

  if (recoveryCode) return <NewRecoveryCode recoveryCode={recoveryCode} />;

  const footer = (
    <>
      <Banner tone="error" message={errorMessage} />
      <Button
        label={user?.hasRecoveryCode ? 'Replace my code' : 'Create my code'}
        isLoading={isRunning}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen
      header={<StackHeader title="Recovery code" />}
      footer={footer}
      contentStyle={{ gap: spacing.xl }}
    >
      <FormIntro
        icon={KeyRound}
        title="Keep a way back in"
        message="If you forget your password, a recovery code is the only way to reset it. Enter your password to get one."
      />
      {user?.hasRecoveryCode && (
        <Banner
          tone="info"
          title="You already have a code"
          message="It stops working as soon as you create a new one."
        />
      )}
      <CurrentPasswordField control={form.control} onSubmitEditing={submitForm} />
    </Screen>
  );
}
