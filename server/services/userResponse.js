import { isProUser } from '../../domain/entitlements.js';

/**
 * @param {import('../repositories/userRepository.js').UserRow} user
 * @returns {import('../../src/api/schema').components['schemas']['User']}
 */
export function toUserResponse({ passwordHash, ...user }) {
  return {
    ...user,
    tier: isProUser(user, new Date()) ? 'pro' : 'free',
    hasPassword: passwordHash !== null,
  };
}
