import { isNoContent, requireField } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const isUser = requireField('tier');

/**
 * @param {import('./httpClient').SendRequest} sendRequest
 * @returns {{
 *   getUser: () => Promise<Schemas['User']>,
 *   deleteUser: () => Promise<void>,
 *   acceptDisclaimer: () => Promise<Schemas['User']>,
 *   submitReceipt: (body: Schemas['Receipt']) => Promise<Schemas['User']>,
 *   changePassword: (body: Schemas['PasswordChange']) => Promise<void>,
 *   createRecoveryCode: (body: Schemas['RecoveryCodeRequest']) => Promise<Schemas['RecoveryCode']>,
 * }}
 */
export function createAccountApi(sendRequest) {
  const sendPost = (url, data, isExpected) =>
    sendRequest({ method: 'POST', url, data, isExpected });

  return {
    getUser: () => sendRequest({ url: '/me', isExpected: isUser }),
    deleteUser: () => sendRequest({ method: 'DELETE', url: '/me', isExpected: isNoContent }),
    acceptDisclaimer: () => sendPost('/me/accept-disclaimer', undefined, isUser),
    submitReceipt: (body) => sendPost('/me/subscription', body, isUser),
    changePassword: (body) => sendPost('/me/password', body, isNoContent),
    createRecoveryCode: (body) => sendPost('/me/recovery-code', body, requireField('recoveryCode')),
  };
}
