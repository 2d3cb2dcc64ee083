import { getSessionState } from '../../domain/ledger';
import { appendOperations, createOperation } from './operations';
import { SYNC_MESSAGES } from './syncMessages';

/** @typedef {import('./operations').TattooState} TattooState */
/** @typedef {import('./operations').Schemas} Schemas */

/** Returns the operation that holds the photo of `cachedSession`, or null if none is needed. */
function createRecovery(cachedSession, { sessions, entries }) {
  const { id: sessionId, photoKey, isBaseline, status } = cachedSession;
  const capture = getSessionState(cachedSession, isBaseline);
  const fields = { sessionId, isBaseline, capture, isRecorded: true };
  const upload = createOperation(photoKey, 'addSession', fields);

  const session = sessions.find((candidate) => candidate.photoKey === photoKey);
  if (session) {
    // `analyzing` does not count: an upload sets it, so the upload could repeat without end.
    const wasStored = status === 'done' || status === 'failed';
    return wasStored && session.status === 'pending_upload' ? upload : null;
  }
  // A photo that was voided or replaced is still named by an earlier entry.
  const isInLedger = entries.some(({ payload }) => payload.toLowerCase().includes(photoKey));
  return isInLedger ? null : { ...upload, failureMessage: SYNC_MESSAGES.sessionLost };
}

/**
 * Queues the photos that the server acknowledged and no longer has, as after a restore from a
 * backup. The device may hold the only copy, which applying `snapshot` would otherwise release.
 * @param {TattooState} state
 * @param {{sessions: Schemas['Session'][], entries: Schemas['LedgerEntry'][]}} snapshot
 * @param {import('./storage/accountStorage').AccountStorage} storage
 * @returns {Promise<TattooState>}
 */
export async function queueLostPhotos(state, snapshot, storage) {
  const queuedPhotoKeys = state.operations.map(({ capture }) => capture?.photoKey);
  const recoveries = [];
  for (const session of state.record?.sessions ?? []) {
    if (queuedPhotoKeys.includes(session.photoKey)) continue;
    const recovery = createRecovery(session, snapshot);
    if (recovery && (await storage.getPhotoUri(session.photoKey))) recoveries.push(recovery);
  }
  return appendOperations(state, ...recoveries);
}
