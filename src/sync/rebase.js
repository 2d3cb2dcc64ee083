import { hasUnsentEntry, isPending, PHOTO_FIELDS } from './operations';
import { applyOperation } from './projection';
import { SYNC_MESSAGES } from './syncMessages';

/** @typedef {import('./operations').TattooState} TattooState */

/** An operation whose entry is in the chain is finished, unless it has a photo to upload. */
function markRecordedOperations({ record, operations }) {
  const entryIds = new Set(record?.entries.map(({ id }) => id));
  return operations.flatMap((operation) => {
    if (operation.isRecorded || !entryIds.has(operation.id)) return operation;
    return operation.capture ? { ...operation, isRecorded: true, failureMessage: null } : [];
  });
}

function rebaseUpload(operation, recordedSessions) {
  const session = recordedSessions.find(({ photoKey }) => photoKey === operation.capture.photoKey);
  if (session) return session.status === 'done' ? null : operation;
  if (operation.isDiscarded) return null;
  return isPending(operation)
    ? { ...operation, failureMessage: SYNC_MESSAGES.sessionRemoved }
    : operation;
}

/** Returns the same operation, one without its outdated part, or null if none of it applies. */
function rebaseSessionChange(operation, sessions) {
  const session = sessions.find(({ id }) => id === operation.sessionId);
  if (!session) {
    return operation.capture
      ? { ...operation, failureMessage: SYNC_MESSAGES.sessionRemoved }
      : null;
  }
  if ((operation.expectedPhotoKey ?? session.photoKey) === session.photoKey) return operation;

  // The boxes were drawn on a photo that has since been replaced.
  const changes = Object.entries(operation.changes).filter(([key]) => !PHOTO_FIELDS.includes(key));
  if (changes.length === 0) return null;
  return { ...operation, changes: Object.fromEntries(changes), expectedPhotoKey: undefined };
}

/** Edits that were queued behind a refused capture become part of it, to be sent by a retry. */
function mergeIntoRefusedCapture(operations, { type, sessionId, changes, capture }) {
  if (type !== 'correctSession' || capture) return false;
  const index = operations.findIndex(
    (other) =>
      other.type === 'addSession' &&
      !isPending(other) &&
      !other.isRecorded &&
      other.sessionId === sessionId &&
      other.capture.photoKey === (changes.photoKey ?? other.capture.photoKey),
  );
  if (index === -1) return false;
  operations[index] = {
    ...operations[index],
    capture: { ...operations[index].capture, ...changes },
  };
  return true;
}

/**
 * Brings the queue into line with the cached record, after either has changed.
 * @param {string} tattooId
 * @param {TattooState} state
 * @returns {TattooState & {notice?: string}} `notice` is set when an edit no longer applies.
 */
export function rebaseOperations(tattooId, state) {
  const recordedSessions = state.record?.sessions ?? [];
  const operations = [];
  let sessions = recordedSessions;
  let isEditDropped = false;

  for (const operation of markRecordedOperations(state)) {
    let rebased = operation;
    if (operation.isRecorded) {
      rebased = rebaseUpload(operation, recordedSessions);
    } else if (hasUnsentEntry(operation) && operation.type !== 'addSession') {
      if (mergeIntoRefusedCapture(operations, operation)) continue;
      rebased = rebaseSessionChange(operation, sessions);
      isEditDropped ||= rebased !== operation && operation.type === 'correctSession';
    }
    if (!rebased) continue;
    operations.push(rebased);
    if (hasUnsentEntry(rebased)) sessions = applyOperation(sessions, rebased, tattooId);
  }

  const removedPhotoKeys = state.operations.flatMap(({ removedPhotoKey }) => removedPhotoKey ?? []);
  const isRemovedByUser = (operation) =>
    !isPending(operation) && removedPhotoKeys.includes(operation.capture?.photoKey);
  return {
    ...state,
    operations: operations.filter((operation) => !isRemovedByUser(operation)),
    ...(isEditDropped && { notice: SYNC_MESSAGES.editDropped }),
  };
}
