import { getEmailError, getPasswordError, validateRegistration } from '../../domain/validation';

/** @typedef {import('../../domain/validation').FieldErrors} FieldErrors */

const getCurrentPasswordError = (password) => (password === '' ? 'Enter your password.' : null);

/**
 * @param {{email: string, password: string, isDisclaimerAccepted: boolean}} values
 * @returns {FieldErrors}
 */
export function validateRegistrationForm(values) {
  return {
    ...validateRegistration(values),
    isDisclaimerAccepted: values.isDisclaimerAccepted ? null : 'Check the box to continue.',
  };
}

/**
 * @param {{email: string, password: string}} values
 * @returns {FieldErrors}
 */
export function validateSignInForm({ email, password }) {
  return { email: getEmailError(email), password: getCurrentPasswordError(password) };
}

/**
 * @param {{email: string, recoveryCode: string, newPassword: string}} values
 * @returns {FieldErrors}
 */
export function validateRecoveryForm({ email, recoveryCode, newPassword }) {
  return {
    email: getEmailError(email),
    recoveryCode: recoveryCode.trim() === '' ? 'Enter your recovery code.' : null,
    newPassword: getPasswordError(newPassword),
  };
}

/**
 * @param {{currentPassword: string}} values
 * @returns {FieldErrors}
 */
export function validateCurrentPasswordForm({ currentPassword }) {
  return { currentPassword: getCurrentPasswordError(currentPassword) };
}

/**
 * @param {{currentPassword: string, newPassword: string}} values
 * @returns {FieldErrors}
 */
export function validatePasswordChangeForm(values) {
  return {
    ...validateCurrentPasswordForm(values),
    newPassword: getPasswordError(values.newPassword),
  };
}
