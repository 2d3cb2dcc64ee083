/** The cached server state with the queued operations applied. */

import { computeKirbyDesaiScore } from '../../domain/kirbyDesai';
import {
  createLedgerEntry,
  getLedgerHead,
  getSessionState,
  orderSessions,
} from '../../domain/ledger';
import { EMPTY_MEASUREMENT } from '../../domain/sessionResults';
import { findOperation, getTattooFailure, hasUnsentEntry } from './operations';

/** @typedef {import('./operations').TattooState} TattooState */
/** @typedef {import('./operations').CachedSession} CachedSession */

export const UNMEASURED_FIELDS = { ...EMPTY_MEASUREMENT, status: 'pending_upload' };

function addSession(sessions, { sessionId, isBaseline, capture }, tattooId) {
  const otherSessions = sessions.filter(({ id }) => id !== sessionId);
  const session = {
    ...capture,
    ...UNMEASURED_FIELDS,
    id: sessionId,
    tattooId,
    isBaseline: isBaseline && !otherSessions.some((other) => other.isBaseline),
    createdSeq: Math.max(0, ...otherSessions.map(({ createdSeq }) => createdSeq)) + 1,
  };
  return [...otherSessions, session];
}

function correctSession(session, changes) {
  const isMeasurementStale = 'photoKey' in changes || 'isHealing' in changes;
  return { ...session, ...changes, ...(isMeasurementStale && UNMEASURED_FIELDS) };
}

/**
 * @param {CachedSession[]} sessions
 * @param {import('./operations').Operation} operation One that has a ledger entry.
 * @param {string} tattooId
 * @returns {CachedSession[]} In no particular order. A second baseline becomes a session.
 */
export function applyOperation(sessions, operation, tattooId) {
  const { type, sessionId, changes } = operation;
  if (type === 'addSession') return addSession(sessions, operation, tattooId);
  if (type === 'voidSession') return sessions.filter(({ id }) => id !== sessionId);
  return sessions.map((session) =>
    session.id === sessionId ? correctSession(session, changes) : session,
  );
}

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @returns {CachedSession[]} By index.
 */
export function projectSessions(tattooId, { record, operations }) {
  const sessions = operations
    .filter(hasUnsentEntry)
    .reduce(
      (current, operation) => applyOperation(current, operation, tattooId),
      record?.sessions ?? [],
    );
  return orderSessions(sessions);
}

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @returns {import('./operations').Schemas['Tattoo'] | null} Without `userId` until it has synced.
 */
export function projectTattoo(tattooId, state) {
  const creation = findOperation(state, 'createTattoo');
  const original = creation
    ? { ...creation.changes, id: tattooId, createdAt: creation.createdAt, revision: 0 }
    : state.record?.tattoo;
  if (!original) return null;

  const tattoo = state.operations
    .filter(({ type }) => type === 'updateTattoo')
    .reduce((current, { changes }) => ({ ...current, ...changes }), original);
  const deleted = findOperation(state, 'deleteTattoo') !== undefined;
  return { ...tattoo, kdScore: computeKirbyDesaiScore(tattoo), deleted };
}

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @returns {string[]} The photos that the device has a reason to keep.
 */
export function listPhotoKeys(tattooId, state) {
  if (findOperation(state, 'deleteTattoo')) return [];
  const captures = state.operations.flatMap(({ capture }) => capture ?? []);
  return [...projectSessions(tattooId, state), ...captures].map(({ photoKey }) => photoKey);
}

function getEntryKind({ type }, session) {
  if (type === 'addSession') return session.isBaseline ? 'baseline' : 'session';
  return type === 'voidSession' ? 'void' : 'correction';
}

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @param {import('../../domain/ledger').HashFunction} computeSha256
 * @returns {Promise<import('./operations').Schemas['LedgerEntry'][]>} The queued entries, chained
 *   onto the cached head.
 */
export async function buildUnsentEntries(tattooId, state, computeSha256) {
  if (getTattooFailure(state)) return [];
  const entries = [];
  let head = getLedgerHead(state.record?.entries ?? []);
  let sessions = state.record?.sessions ?? [];

  for (const operation of state.operations.filter(hasUnsentEntry)) {
    const { id, sessionId, createdAt } = operation;
    sessions = applyOperation(sessions, operation, tattooId);
    const session = sessions.find((candidate) => candidate.id === sessionId);
    const kind = getEntryKind(operation, session);
    const sessionState = session && getSessionState(session, session.isBaseline);
    head = await createLedgerEntry(
      { id, head, kind, tattooId, sessionId, createdAt, state: sessionState },
      computeSha256,
    );
    entries.push({ ...head, tattooId, createdAt });
  }
  return entries;
}
