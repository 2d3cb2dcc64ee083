import { randomBytes } from 'node:crypto';

import { isProUser } from '../../domain/entitlements.js';
import { assertNoFieldErrors } from '../../domain/RuleViolation.js';
import { getEmailError, normalizeEmail } from '../../domain/validation.js';
import { runTransaction } from '../repositories/database.js';
import * as tokenRepository from '../repositories/tokenRepository.js';
import * as userRepository from '../repositories/userRepository.js';
import { ApiError, requireSignedIn } from './ApiError.js';
import { verifyIdToken } from './idTokens.js';
import { hashNewPassword, isPasswordCorrect } from './passwords.js';
import { hashRecoveryCode } from './recoveryCodes.js';
import { computeSha256 } from './sha256.js';
import { toUserResponse } from './userResponse.js';

/** @typedef {{userId: string, isPro: boolean, tokenHash: string}} Caller */

const TOKEN_BYTE_COUNT = 32;
const EMAIL_TAKEN_MESSAGE = 'That email already has an account. Sign in the way you did before.';

const createCredentialsError = (secretName) =>
  new ApiError(401, 'invalid_credentials', `That email and ${secretName} don’t match.`);

function parseEmail(typedEmail) {
  assertNoFieldErrors({ email: getEmailError(typedEmail) });
  return normalizeEmail(typedEmail);
}

function requireAvailableEmail(user) {
  if (!user) throw new ApiError(409, 'email_taken', EMAIL_TAKEN_MESSAGE);
  return user;
}

async function issueToken(db, user) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await tokenRepository.insertToken(db, user.id, computeSha256(token));
  return { token, user: toUserResponse(user) };
}

async function createPlatformUser(db, identity) {
  if (!identity.email) {
    throw new ApiError(
      400,
      'email_required',
      'That account has no confirmed email address. Sign up with an email and password instead.',
    );
  }
  // A concurrent first sign-in may have inserted the same identity.
  return requireAvailableEmail(
    (await userRepository.insertUser(db, identity)) ??
      (await userRepository.findUserByIdentity(db, identity)),
  );
}

/**
 * @param {{pool: import('pg').Pool, config: import('../config/loadConfig.js').Config,
 *   rateLimitService: object}} context
 * @returns {object} The operations that issue, check and revoke tokens.
 */
export function createAuthService({ pool, config, rateLimitService }) {
  return {
    async registerUser(credentials) {
      const email = parseEmail(credentials.email);
      const passwordHash = await hashNewPassword(credentials.password, config.bcryptCost);
      return runTransaction(pool, async (transaction) => {
        const user = await userRepository.insertUser(transaction, { email, passwordHash });
        return issueToken(transaction, requireAvailableEmail(user));
      });
    },

    async signIn(credentials) {
      const email = parseEmail(credentials.email);
      return rateLimitService.limitAccountAttempt('sign_in', email, async () => {
        const user = await userRepository.findUserByEmail(pool, email);
        if (!(await isPasswordCorrect(credentials.password, user?.passwordHash))) {
          throw createCredentialsError('password');
        }
        return runTransaction(pool, async (transaction) => {
          // The password may have been replaced while bcrypt was comparing it.
          const lockedUser = await userRepository.lockUser(transaction, user.id);
          if (lockedUser?.passwordHash !== user.passwordHash) {
            throw createCredentialsError('password');
          }
          return issueToken(transaction, lockedUser);
        });
      });
    },

    async signInWithPlatform({ provider, idToken }) {
      const claims = await verifyIdToken(idToken, config.identityProviders.get(provider));
      const identity = { provider, ...claims };
      const user =
        (await userRepository.findUserByIdentity(pool, identity)) ??
        (await createPlatformUser(pool, identity));
      return issueToken(pool, user);
    },

    async recoverAccount({ email: typedEmail, recoveryCode, newPassword }) {
      const email = parseEmail(typedEmail);
      const passwordHash = await hashNewPassword(newPassword, config.bcryptCost);
      const recovery = { email, passwordHash, codeHash: hashRecoveryCode(recoveryCode) };
      return rateLimitService.limitAccountAttempt('recovery', email, () =>
        runTransaction(pool, async (transaction) => {
          const user = await userRepository.consumeRecoveryCode(transaction, recovery);
          if (!user) throw createCredentialsError('recovery code');
          const authentication = await issueToken(transaction, user);
          const tokenHash = computeSha256(authentication.token);
          await tokenRepository.deleteOtherTokens(transaction, user.id, tokenHash);
          await rateLimitService.clearAccountCounters(transaction, email);
          return authentication;
        }),
      );
    },

    /** @returns {Promise<Caller>} */
    async authenticateToken(token) {
      const tokenHash = computeSha256(token);
      const row = requireSignedIn(await tokenRepository.findUnexpiredToken(pool, tokenHash));
      if (row.isRenewalDue) await tokenRepository.renewToken(pool, tokenHash);
      return { userId: row.userId, isPro: isProUser(row, new Date()), tokenHash };
    },

    signOut: (caller) => tokenRepository.deleteToken(pool, caller.tokenHash),
  };
}
