import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import { createHttpClient } from './httpClient';
import { createLedgerApi } from './ledgerApi';
import { createMediaApi } from './mediaApi';
import { createTattooApi } from './tattooApi';

/**
 * @typedef {ReturnType<typeof createAuthApi> & ReturnType<typeof createAccountApi> &
 *   ReturnType<typeof createTattooApi> & ReturnType<typeof createLedgerApi> &
 *   ReturnType<typeof createMediaApi> & {close: () => void,
 *   exportRequest: {url: string, headers: Record<string, string>}}} Api
 */

/**
 * @param {Parameters<typeof createHttpClient>[0]} options
 * @returns {Api}
 */
export function createApi(options) {
  const { sendRequest, headers, close } = createHttpClient(options);
  return {
    ...createAuthApi(sendRequest),
    ...createAccountApi(sendRequest),
    ...createTattooApi(sendRequest),
    ...createLedgerApi(sendRequest),
    ...createMediaApi(sendRequest),
    exportRequest: { url: `${options.apiUrl}/me/export`, headers },
    close,
  };
}
