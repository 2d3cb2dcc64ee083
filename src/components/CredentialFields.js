import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';

import { MIN_PASSWORD_LENGTH } from '../../domain/limits';
import { FormTextField } from './TextField';

/** @typedef {Partial<Parameters<typeof FormTextField>[0]>} FieldProps */

/** The return key moves on to another field and keeps the keyboard open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };

/**
 * iOS offers saved passwords only beside a field of the `username` content type.
 * @param {FieldProps} props
 */
export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon={Mail}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...NEXT_KEY_PROPS}
      {...props}
    />
  );
}

/** @param {FieldProps} props */
export function CurrentPasswordField(props) {
  return (
    <FormTextField
      name="currentPassword"
      label="Current password"
      icon={Lock}
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

/** @param {FieldProps} props */
export function NewPasswordField(props) {
  return (
    <FormTextField
      name="newPassword"
      label="New password"
      icon={Lock}
      isPassword
      placeholder={`${MIN_PASSWORD_LENGTH}+ characters`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType="go"
      {...props}
    />
  );
}
