import { isNoContent, requireField } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const isTattoo = requireField('revision');

/**
 * @param {import('./httpClient').SendRequest} sendRequest
 * @returns {{
 *   listTattoos: () => Promise<Schemas['TattooList']>,
 *   getTattoo: (tattooId: string) => Promise<Schemas['Tattoo']>,
 *   createTattoo: (body: Schemas['NewTattoo']) => Promise<Schemas['Tattoo']>,
 *   updateTattoo: (tattooId: string, body: Schemas['TattooChanges']) => Promise<Schemas['Tattoo']>,
 *   deleteTattoo: (tattooId: string) => Promise<void>,
 *   getForecast: (tattooId: string) => Promise<Schemas['Forecast']>,
 * }}
 */
export function createTattooApi(sendRequest) {
  return {
    listTattoos: () => sendRequest({ url: '/tattoos', isExpected: requireField('tattoos') }),
    getTattoo: (tattooId) => sendRequest({ url: `/tattoos/${tattooId}`, isExpected: isTattoo }),
    createTattoo: (data) =>
      sendRequest({ method: 'POST', url: '/tattoos', data, isExpected: isTattoo }),
    updateTattoo: (tattooId, data) =>
      sendRequest({ method: 'PATCH', url: `/tattoos/${tattooId}`, data, isExpected: isTattoo }),
    deleteTattoo: (tattooId) =>
      sendRequest({ method: 'DELETE', url: `/tattoos/${tattooId}`, isExpected: isNoContent }),
    getForecast: (tattooId) =>
      sendRequest({ url: `/tattoos/${tattooId}/forecast`, isExpected: requireField('remaining') }),
  };
}
