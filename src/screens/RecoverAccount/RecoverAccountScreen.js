import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField, NEXT_KEY_PROPS, NewPasswordField } from '../../components/CredentialFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useActions } from '../../hooks/useActions';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { validateRecoveryForm } from '../../utils/accountForms';

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps} props */
export function RecoverAccountScreen({ route }) {
  const { recoverAccount } = useActions();
  const isSavedRef = useRef(false);
  const { form, submitForm, isRunning, errorMessage } = useAccountForm({
    defaultValues: { email: route.params?.email ?? '', recoveryCode: '', newPassword: '' },
    validateValues: validateRecoveryForm,
    async onSubmit(values) {
      await recoverAccount(values);
      showToast('Password reset. That code is used up, so get a new one in Settings.');
    },
  });
  const { control } = form;

  const footer = (
    <>
      <Banner tone="error" message={errorMessage} />
      <Button label="Reset password" isLoading={isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      header={<StackHeader title="Recovery" />}
      footer={footer}
      contentStyle={{ gap: spacing.xl }}
    >
      <FormIntro
        icon={KeyRound}
        title="Use your recovery code"
        message="Enter your code and choose a new password."
      />
      <EmailField control={control} onSubmitEditing={() => form.setFocus('recoveryCode')} />
      <FormTextField
        control={control}
        name="recoveryCode"
        label="Recovery code"
        icon={KeyRound}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...NEXT_KEY_PROPS}
      />
      <NewPasswordField control={control} onSubmitEditing={submitForm} />
      <AppText variant="small" color="textSecondary">
        No code? Fadeline doesn’t send email, so a password can’t be reset without one. Your phone’s
        password manager may have saved your password.
      </AppText>
      <DiscardGuard
        isActive={form.formState.isDirty}
        isSavedRef={isSavedRef}
        message="Your password hasn’t been reset."
      />
    </Screen>
  );
}
