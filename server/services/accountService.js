import { runTransaction } from '../repositories/database.js';
import { lockTattoos } from '../repositories/tattooRepository.js';
import { deleteOtherTokens } from '../repositories/tokenRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import { ApiError, requireSignedIn } from './ApiError.js';
import { hashNewPassword, isPasswordCorrect } from './passwords.js';
import { generateRecoveryCode, hashRecoveryCode } from './recoveryCodes.js';
import { toUserResponse } from './userResponse.js';

/** 403, because a 401 signs the app out. */
const createWrongPasswordError = () =>
  new ApiError(403, 'wrong_password', 'That isn’t your current password.');

/**
 * @param {{pool: import('pg').Pool, config: import('../config/loadConfig.js').Config,
 *   rateLimitService: object, analysisService: object}} context
 * @returns {object} The operations on the caller's own account.
 */
export function createAccountService({ pool, config, rateLimitService, analysisService }) {
  const findUser = async (caller) =>
    requireSignedIn(await userRepository.findUser(pool, caller.userId));

  /** Checks `password`, then runs `callback` in a transaction in which it is still the password. */
  async function runWithPassword(caller, password, callback) {
    const user = await findUser(caller);
    await rateLimitService.limitAccountAttempt('password_check', user.email, async () => {
      if (!(await isPasswordCorrect(password, user.passwordHash))) throw createWrongPasswordError();
    });
    await runTransaction(pool, async (transaction) => {
      const lockedUser = requireSignedIn(await userRepository.lockUser(transaction, user.id));
      if (lockedUser.passwordHash !== user.passwordHash) throw createWrongPasswordError();
      await callback(transaction);
    });
  }

  return {
    getUser: async (caller) => toUserResponse(await findUser(caller)),

    async acceptDisclaimer(caller) {
      const user = await userRepository.setDisclaimerAccepted(pool, caller.userId);
      return toUserResponse(requireSignedIn(user));
    },

    async changePassword(caller, { currentPassword, newPassword }) {
      const passwordHash = await hashNewPassword(newPassword, config.bcryptCost);
      await runWithPassword(caller, currentPassword, async (transaction) => {
        await userRepository.setPasswordHash(transaction, caller.userId, passwordHash);
        await deleteOtherTokens(transaction, caller.userId, caller.tokenHash);
      });
    },

    async createRecoveryCode(caller, { currentPassword }) {
      const recoveryCode = generateRecoveryCode();
      const codeHash = hashRecoveryCode(recoveryCode);
      await runWithPassword(caller, currentPassword, (transaction) =>
        userRepository.setRecoveryCodeHash(transaction, caller.userId, codeHash),
      );
      return { recoveryCode };
    },

    deleteUser: (caller) =>
      runTransaction(pool, async (transaction) => {
        const user = requireSignedIn(await userRepository.lockUser(transaction, caller.userId));
        await analysisService.cancelJobs(transaction, await lockTattoos(transaction, user.id));
        await rateLimitService.clearAccountCounters(transaction, user.email);
        await userRepository.deleteUser(transaction, user.id);
      }),
  };
}
