import { requireField } from './responseChecks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const isSession = requireField('photoKey');

/**
 * The ledger and the sessions that it records.
 * @param {import('./httpClient').SendRequest} sendRequest
 * @returns {{
 *   listSessions: (tattooId: string) => Promise<Schemas['SessionList']>,
 *   getSession: (sessionId: string) => Promise<Schemas['Session']>,
 *   listEntries: (tattooId: string) => Promise<Schemas['LedgerEntryList']>,
 *   appendEntry: (tattooId: string, entry: Schemas['NewLedgerEntry']) => Promise<unknown>,
 * }}
 */
export function createLedgerApi(sendRequest) {
  function appendEntry(tattooId, entry) {
    const createsSession = entry.kind === 'baseline' || entry.kind === 'session';
    return sendRequest({
      method: 'POST',
      url: `/tattoos/${tattooId}/${createsSession ? 'sessions' : 'ledger'}`,
      data: entry,
      isExpected: createsSession ? isSession : requireField('hash'),
    });
  }

  return {
    listSessions: (tattooId) =>
      sendRequest({ url: `/tattoos/${tattooId}/sessions`, isExpected: requireField('sessions') }),
    getSession: (sessionId) =>
      sendRequest({ url: `/sessions/${sessionId}`, isExpected: isSession }),
    listEntries: (tattooId) =>
      sendRequest({ url: `/tattoos/${tattooId}/ledger`, isExpected: requireField('entries') }),
    appendEntry,
  };
}
