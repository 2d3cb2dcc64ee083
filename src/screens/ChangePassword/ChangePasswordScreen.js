import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  CurrentPasswordField,
  NEXT_KEY_PROPS,
  NewPasswordField,
} from '../../components/CredentialFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormIntro } from '../../components/FormIntro';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useActions } from '../../hooks/useActions';
import { useHaptics } from '../../hooks/useHaptics';
import { showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { validatePasswordChangeForm } from '../../utils/accountForms';

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps} props */
export function ChangePasswordScreen({ navigation }) {
  const { changePassword } = useActions();
  const { playSuccess } = useHaptics();
  const isSavedRef = useRef(false);
  const { form, submitForm, isRunning, errorMessage } = useAccountForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    validateValues: validatePasswordChangeForm,
    async onSubmit(values) {
      await changePassword(values);
      playSuccess();
      showToast('Password changed');
      isSavedRef.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const footer = (
    <>
      <Banner tone="error" message={errorMessage} />
      <Button label="Change password" isLoading={isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      header={<StackHeader title="Password" />}
      footer={footer}
      contentStyle={{ gap: spacing.xl }}
    >
      <FormIntro
        icon={LockKeyhole}
        title="Choose a new password"
        message="You’ll stay signed in here, and be signed out on any other phone."
      />
      <CurrentPasswordField
        control={form.control}
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...NEXT_KEY_PROPS}
      />
      <NewPasswordField control={form.control} onSubmitEditing={submitForm} />
      <DiscardGuard
        isActive={form.formState.isDirty}
        isSavedRef={isSavedRef}
        message="Your password hasn’t been changed."
      />
    </Screen>
  );
}
