import { errors, jwtVerify } from 'jose';

import { getEmailError, normalizeEmail } from '../../domain/validation.js';
import { ApiError } from './ApiError.js';

const CLOCK_TOLERANCE_SECONDS = 30;

/** Any other failure means that the provider's keys could not be fetched. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const createUnavailableError = (cause) =>
  new ApiError(503, 'provider_unavailable', 'That way of signing in isn’t available right now.', {
    cause,
  });

async function verifyClaims(idToken, { issuers, clientIds, getKey }) {
  try {
    const { payload } = await jwtVerify(idToken, getKey, {
      issuer: issuers,
      audience: clientIds,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    if (TOKEN_ERRORS.some((ErrorClass) => error instanceof ErrorClass)) {
      throw new ApiError(
        401,
        'invalid_credentials',
        'We couldn’t confirm that sign-in. Try again.',
      );
    }
    throw createUnavailableError(error);
  }
}

/**
 * Checks the signature, issuer, audience and expiry.
 * @param {string} idToken
 * @param {import('../config/identityProviders.js').IdentityProvider | undefined} provider
 * @returns {Promise<{subject: string, email: string | null}>} `email` is null unless the provider
 *   has verified it.
 * @throws {ApiError}
 */
export async function verifyIdToken(idToken, provider) {
  if (!provider) throw createUnavailableError();
  const { sub, email = '', email_verified: isVerified } = await verifyClaims(idToken, provider);
  // Apple sends `email_verified` as a boolean or as a string.
  const hasEmail = String(isVerified) === 'true' && !getEmailError(email);
  return { subject: sub, email: hasEmail ? normalizeEmail(email) : null };
}
