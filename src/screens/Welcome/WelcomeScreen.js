import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import {
  CurrentPasswordField,
  EmailField,
  NewPasswordField,
} from '../../components/CredentialFields';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useActions } from '../../hooks/useActions';
import { spacing } from '../../theme';
import { validateRegistrationForm, validateSignInForm } from '../../utils/accountForms';
import { DisclaimerCheckbox } from './DisclaimerCheckbox';
import { PlatformSignIn } from './PlatformSignIn';
import { WelcomeHero } from './WelcomeHero';

const MODE_OPTIONS = [
  { value: 'register', label: 'New account' },
  { value: 'signIn', label: 'I have an account' },
];

const SIGN_OUT_BANNERS = {
  expired: {
    tone: 'info',
    title: 'You’ve been signed out',
    message: 'Sign in again to carry on. Anything waiting to upload is safe on this phone.',
  },
  deleted: {
    tone: 'success',
    title: 'Your data has been deleted',
    message: 'Your account, photos and records are gone from Fadeline and from this phone.',
  },
};

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps} props */
export function WelcomeScreen({ navigation }) {
  const { signOutReason } = useAccount();
  const { register, signIn } = useActions();
  const [mode, setMode] = useState(signOutReason === 'expired' ? 'signIn' : 'register');
  const isRegistering = mode === 'register';
  const scrollRef = useRef(null);

  const { form, submitForm, isRunning, errorMessage, clearError } = useAccountForm({
    defaultValues: { email: '', password: '', isDisclaimerAccepted: false },
    validateValues: isRegistering ? validateRegistrationForm : validateSignInForm,
    onSubmit: isRegistering ? register : signIn,
  });
  const { control } = form;
  const isDisclaimerAccepted = useWatch({ control, name: 'isDisclaimerAccepted' });
  const PasswordField = isRegistering ? NewPasswordField : CurrentPasswordField;

  function changeMode(nextMode) {
    setMode(nextMode);
    form.clearErrors();
    clearError();
  }

  // On a small phone the checkbox and the submit error start below the visible area.
  function submitFromKeyboard() {
    scrollRef.current.scrollToEnd();
    submitForm();
  }

  return (
    <Screen scrollRef={scrollRef} contentStyle={styles.content}>
      <WelcomeHero />
      {signOutReason && <Banner {...SIGN_OUT_BANNERS[signOutReason]} />}
      <View style={styles.form}>
        <SegmentedControl
          label="Account"
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
        />
        <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          onSubmitEditing={submitFromKeyboard}
        />
        {isRegistering ? (
          <DisclaimerCheckbox control={control} />
        ) : (
          <Button
            variant="text"
            label="Forgot your password?"
            onPress={() =>
              navigation.navigate('RecoverAccount', { email: form.getValues('email') })
            }
            style={styles.recoveryButton}
          />
        )}
        <Banner tone="error" message={errorMessage} />
        <Button
          label={isRegistering ? 'Create account' : 'Sign in'}
          isLoading={isRunning}
          onPress={submitForm}
        />
        <PlatformSignIn isDisclaimerAccepted={isDisclaimerAccepted} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl, paddingTop: spacing.xxl },
  form: { gap: spacing.lg },
  recoveryButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
