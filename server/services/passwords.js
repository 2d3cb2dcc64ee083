import bcrypt from 'bcrypt';

import { MAX_PASSWORD_BYTES } from '../../domain/limits.js';
import { assertNoFieldErrors } from '../../domain/RuleViolation.js';
import { getPasswordError, normalizePassword } from '../../domain/validation.js';

/**
 * @param {string} password
 * @param {number} bcryptCost
 * @returns {Promise<string>}
 * @throws {import('../../domain/RuleViolation.js').RuleViolation} When it breaks the password rules.
 */
export function hashNewPassword(password, bcryptCost) {
  assertNoFieldErrors({ password: getPasswordError(password) });
  return bcrypt.hash(normalizePassword(password), bcryptCost);
}

/**
 * @param {string} password
 * @param {string | null | undefined} passwordHash Absent for an account without a password.
 * @returns {Promise<boolean>}
 */
export async function isPasswordCorrect(password, passwordHash) {
  const normalizedPassword = normalizePassword(password);
  // bcrypt would compare only a prefix of a longer input.
  if (!passwordHash || Buffer.byteLength(normalizedPassword) > MAX_PASSWORD_BYTES) return false;
  return bcrypt.compare(normalizedPassword, passwordHash);
}
