import { createRemoteJWKSet } from 'jose';

/**
 * @typedef {object} IdentityProvider
 * @property {string[]} issuers Accepted `iss` claims.
 * @property {string[]} clientIds Accepted `aud` claims.
 * @property {import('jose').JWTVerifyGetKey} getKey
 */

const PUBLISHED_PROVIDERS = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    keySetUrl: 'https://appleid.apple.com/auth/keys',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

/**
 * @param {{apple: string[], google: string[]}} clientIds
 * @returns {Map<string, IdentityProvider>} The providers that have a client id. Their keys are
 *   fetched on first use.
 */
export function createIdentityProviders(clientIds) {
  return new Map(
    Object.entries(PUBLISHED_PROVIDERS)
      .filter(([name]) => clientIds[name].length > 0)
      .map(([name, { issuers, keySetUrl }]) => [
        name,
        { issuers, clientIds: clientIds[name], getKey: createRemoteJWKSet(new URL(keySetUrl)) },
      ]),
  );
}
