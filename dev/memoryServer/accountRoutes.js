import { randomUUID } from 'node:crypto';

import { assertNoFieldErrors } from '../../domain/RuleViolation.js';
import {
  getPasswordError,
  normalizeEmail,
  normalizePassword,
  validateRegistration,
} from '../../domain/validation.js';
import { assertBodyFields, HttpError } from './HttpError.js';
import { deleteTattooRows, isPro, listTattoos } from './rows.js';

/** An archive without entries. The real export is the server's own concern. */
const EMPTY_ZIP = Uint8Array.from([0x50, 0x4b, 5, 6, ...Array(18).fill(0)]);

const normalizeCode = (code) => code.replace(/[\s-]/g, '').toUpperCase();

function toUserResponse(user) {
  const { id, email, createdAt, disclaimerAcceptedAt, proExpiresAt } = user;
  return {
    ...{ id, email, createdAt, disclaimerAcceptedAt, proExpiresAt },
    tier: isPro(user) ? 'pro' : 'free',
    hasPassword: user.password !== null,
    hasRecoveryCode: user.recoveryCode !== null,
  };
}

function assertCredentials(areValid) {
  if (!areValid)
    throw new HttpError(401, 'invalid_credentials', 'Those details don’t match an account.');
}

function assertCurrentPassword(user, currentPassword) {
  if (user.password !== normalizePassword(currentPassword)) {
    throw new HttpError(403, 'wrong_password', 'That isn’t your current password.');
  }
}

function parseDevReceipt(receipt) {
  try {
    const { transactionId, expiresAt } = JSON.parse(receipt);
    return {
      transactionId: transactionId.toString(),
      proExpiresAt: new Date(expiresAt).toISOString(),
    };
  } catch {
    throw new HttpError(400, 'invalid_receipt', 'The store didn’t confirm this purchase.');
  }
}

/**
 * @param {import('./rows.js').Rows} rows
 * @returns {import('./createMemoryServer.js').Routes}
 */
export function createAccountRoutes(rows) {
  const findUser = (email) => rows.users.find((user) => user.email === normalizeEmail(email));

  function insertUser(email, fields) {
    if (findUser(email))
      throw new HttpError(409, 'email_taken', 'That email already has an account.');
    const user = {
      id: randomUUID(),
      email: normalizeEmail(email),
      createdAt: new Date().toISOString(),
      disclaimerAcceptedAt: null,
      proExpiresAt: null,
      password: null,
      recoveryCode: null,
      ...fields,
    };
    rows.users.push(user);
    return user;
  }

  function issueToken(user) {
    const token = randomUUID();
    rows.tokens.push({ token, userId: user.id });
    return { token, user: toUserResponse(user) };
  }

  function revokeTokens(user, keptToken) {
    rows.tokens = rows.tokens.filter(
      ({ token, userId }) => userId !== user.id || token === keptToken,
    );
  }

  function setPassword(user, newPassword, keptToken) {
    assertNoFieldErrors({ newPassword: getPasswordError(newPassword) });
    user.password = normalizePassword(newPassword);
    revokeTokens(user, keptToken);
  }

  return {
    'GET /health': () => [200, { status: 'ok' }],

    'POST /auth/register': ({ body }) => {
      assertBodyFields(body, ['email', 'password']);
      assertNoFieldErrors(validateRegistration(body));
      return [
        201,
        issueToken(insertUser(body.email, { password: normalizePassword(body.password) })),
      ];
    },

    'POST /auth/login': ({ body }) => {
      assertBodyFields(body, ['email', 'password']);
      const user = findUser(body.email);
      assertCredentials(user?.password === normalizePassword(body.password));
      return [200, issueToken(user)];
    },

    // Any ID token is accepted. One that is an email address also names the account.
    'POST /auth/platform': ({ body: { provider, idToken } }) => {
      const email = idToken.includes('@') ? idToken : `${provider}-user@example.com`;
      const user = findUser(email);
      return [
        200,
        issueToken(user?.provider === provider ? user : insertUser(email, { provider })),
      ];
    },

    'POST /auth/recover': ({ body }) => {
      const user = findUser(body.email);
      assertCredentials(user?.recoveryCode === normalizeCode(body.recoveryCode));
      setPassword(user, body.newPassword);
      user.recoveryCode = null;
      return [200, issueToken(user)];
    },

    'POST /auth/logout': ({ token }) => {
      rows.tokens = rows.tokens.filter((row) => row.token !== token);
      return [204];
    },

    'GET /me': ({ user }) => [200, toUserResponse(user)],

    'DELETE /me': ({ user }) => {
      listTattoos(rows, user).forEach(({ id }) => deleteTattooRows(rows, id));
      revokeTokens(user);
      rows.users = rows.users.filter((row) => row !== user);
      return [204];
    },

    'POST /me/accept-disclaimer': ({ user }) => {
      user.disclaimerAcceptedAt ??= new Date().toISOString();
      return [200, toUserResponse(user)];
    },

    'POST /me/subscription': ({ user, body }) => {
      assertBodyFields(body, ['store', 'receipt']);
      if (body.store !== 'dev') {
        throw new HttpError(503, 'billing_unavailable', 'Purchases aren’t available right now.');
      }
      const purchase = parseDevReceipt(body.receipt);
      if (rows.users.some((row) => row !== user && row.transactionId === purchase.transactionId)) {
        throw new HttpError(409, 'receipt_in_use', 'This purchase belongs to another account.');
      }
      return [200, toUserResponse(Object.assign(user, purchase))];
    },

    'POST /me/password': ({ user, token, body }) => {
      assertCurrentPassword(user, body.currentPassword);
      setPassword(user, body.newPassword, token);
      return [204];
    },

    'POST /me/recovery-code': ({ user, body }) => {
      assertCurrentPassword(user, body.currentPassword);
      user.recoveryCode = normalizeCode(randomUUID()).slice(0, 20);
      return [200, { recoveryCode: user.recoveryCode.match(/.{4}/g).join('-') }];
    },

    'GET /me/export': () => [200, EMPTY_ZIP, 'application/zip'],
  };
}
