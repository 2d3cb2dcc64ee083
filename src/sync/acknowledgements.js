/** How a tattoo's state changes when the server accepts a write or answers a fetch. */

import { orderSessions, replayLedger } from '../../domain/ledger';
import { listReadableEntries } from '../../domain/ledgerVerification';
import { hasUnsentEntry, removeOperation } from './operations';
import { applyOperation } from './projection';
import { rebaseOperations } from './rebase';
import { SYNC_MESSAGES } from './syncMessages';

/** @typedef {import('./operations').TattooState} TattooState */
/** @typedef {import('./operations').Operation} Operation */
/** @typedef {import('./operations').Schemas} Schemas */

const EMPTY_RECORD = {
  sessions: [],
  entries: [],
  forecast: null,
  isForecastUnlocked: false,
  trustedHashes: [],
};

const patchRecord = (state, fields) => ({
  ...state,
  record: { ...EMPTY_RECORD, ...state.record, ...fields, isStale: true },
});

/**
 * @param {TattooState} state
 * @param {Operation} operation A creation or an update.
 * @param {Schemas['Tattoo']} tattoo The server's response.
 * @returns {TattooState}
 */
export function acknowledgeTattoo(state, operation, tattoo) {
  return removeOperation(patchRecord(state, { tattoo }), operation.id);
}

/**
 * @param {TattooState} state
 * @param {Operation} operation
 * @param {Schemas['LedgerEntry']} entry The entry as it was sent.
 * @returns {TattooState}
 */
export function acknowledgeEntry(state, operation, entry) {
  const { sessions, entries } = state.record;
  const changes = {
    sessions: orderSessions(applyOperation(sessions, operation, entry.tattooId)),
    entries: [...entries, entry],
  };
  return rebaseOperations(entry.tattooId, patchRecord(state, changes));
}

/**
 * @param {TattooState} state
 * @param {Operation} operation
 * @returns {TattooState}
 */
export function acknowledgeUpload(state, operation) {
  const sessions = state.record.sessions.map((session) =>
    session.photoKey === operation.capture.photoKey ? { ...session, status: 'analyzing' } : session,
  );
  return removeOperation(patchRecord(state, { sessions }), operation.id);
}

/**
 * @param {TattooState} state
 * @param {{tattoo: Schemas['Tattoo'], entries: Schemas['LedgerEntry'][],
 *   sessions: Schemas['Session'][], forecast: Schemas['Forecast'],
 *   isForecastUnlocked: boolean}} snapshot
 * @returns {TattooState & {notice?: string}} Warns when unsent entries move onto a new head.
 */
export function applySnapshot(state, snapshot) {
  const recordedSessions = replayLedger(listReadableEntries(snapshot.entries));
  const sessions = snapshot.sessions.map((session) => ({
    ...session,
    isBaseline: session.index === 0,
    createdSeq: recordedSessions.get(session.id)?.createdSeq ?? snapshot.entries.length + 1,
  }));
  const record = { ...EMPTY_RECORD, ...state.record, ...snapshot, sessions, isStale: false };
  const rebased = rebaseOperations(snapshot.tattoo.id, { ...state, record });

  const knownIds = new Set(
    [...(state.record?.entries ?? []), ...state.operations].map(({ id }) => id),
  );
  const hasForeignEntry = snapshot.entries.some(({ id }) => !knownIds.has(id));
  const isRebased = hasForeignEntry && rebased.operations.some(hasUnsentEntry);
  return isRebased ? { notice: SYNC_MESSAGES.rebased, ...rebased } : rebased;
}
