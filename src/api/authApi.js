import { isNoContent, requireField } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./httpClient').SendRequest} sendRequest
 * @returns {{
 *   register: (body: Schemas['Credentials']) => Promise<Schemas['Authentication']>,
 *   signIn: (body: Schemas['Credentials']) => Promise<Schemas['Authentication']>,
 *   signInWithPlatform: (body: Schemas['PlatformCredentials']) => Promise<Schemas['Authentication']>,
 *   recoverAccount: (body: Schemas['RecoveryRequest']) => Promise<Schemas['Authentication']>,
 *   signOut: () => Promise<void>,
 * }}
 */
export function createAuthApi(sendRequest) {
  const authenticate = (url, data) =>
    sendRequest({ method: 'POST', url, data, isExpected: requireField('token') });

  return {
    register: (body) => authenticate('/auth/register', body),
    signIn: (body) => authenticate('/auth/login', body),
    signInWithPlatform: (body) => authenticate('/auth/platform', body),
    recoverAccount: (body) => authenticate('/auth/recover', body),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/logout', isExpected: isNoContent }),
  };
}
