import {
  appendOperations,
  createOperation,
  getTattooFailure,
  patchOperation,
  removeOperation,
} from '../../sync/operations';
import { projectSessions } from '../../sync/projection';
import { rebaseOperations } from '../../sync/rebase';
import { removeTattooIfFailedAndEmpty } from '../../sync/refusals';
import { SYNC_MESSAGES } from '../../sync/syncMessages';
import { findFailedCapture } from '../tattooView';
import { createNewPhoto } from './newPhoto';
import { queueVoid } from './sessionEdits';
import { retryTattoo } from './tattooActions';

/** @typedef {import('../openAccount').Account} Account */

/** A photo becomes the baseline when there is none, unless a refused baseline is waiting too. */
function shouldBeBaseline(tattooId, state, operation) {
  const sessions = projectSessions(tattooId, state);
  if (sessions.some(({ isBaseline }) => isBaseline)) return false;
  return operation.isBaseline || !state.operations.some(({ isBaseline }) => isBaseline);
}

/** Moves the operation to the end of the queue, behind whatever it may depend on. */
function requeueOperation(tattooId, state, operation) {
  const isBaseline =
    operation.type === 'addSession' && shouldBeBaseline(tattooId, state, operation);
  const requeued = { ...operation, isBaseline, failureMessage: null, order: undefined };
  return appendOperations(removeOperation(state, operation.id), requeued);
}

/** A photo key belongs to one session for good, so a photo that lost its session needs a new key. */
async function requeueAsNewSession({ adapters, storage }, tattooId, state, operation) {
  const photo = await createNewPhoto(adapters, await storage.readPhoto(operation.capture.photoKey));
  const addition = createOperation(adapters.crypto.createUuid(), 'addSession', {
    sessionId: adapters.crypto.createUuid(),
    isBaseline: shouldBeBaseline(tattooId, state, operation),
    capture: { ...operation.capture, photoKey: photo.photoKey, photoSha256: photo.photoSha256 },
  });
  return { ...appendOperations(removeOperation(state, operation.id), addition), photos: [photo] };
}

/**
 * @param {Account} account
 * @param {{tattooId: string, sessionId: string}} capture A failed or rejected session.
 * @returns {Promise<void>}
 */
export async function retryUpload(account, { tattooId, sessionId }) {
  if (getTattooFailure(account.replica.getState(tattooId))) {
    await retryTattoo(account, tattooId);
    return;
  }
  await account.enqueue(tattooId, (state) => {
    const { operation, session } = findFailedCapture(tattooId, state, sessionId) ?? {};
    if (!operation) return state;
    if (session) return patchOperation(state, operation.id, { failureMessage: null });

    const hasTarget =
      operation.type === 'addSession' ||
      projectSessions(tattooId, state).some(({ id }) => id === operation.sessionId);
    return hasTarget && !operation.isRecorded
      ? requeueOperation(tattooId, state, operation)
      : requeueAsNewSession(account, tattooId, state, operation);
  });
}

/**
 * Gives up a photo. If its entry is already in the chain, the session is voided, with two
 * exceptions: a retake is corrected back to the photo that the server still has, and a baseline,
 * which cannot be voided, asks for a retake.
 * @param {Account} account
 * @param {{tattooId: string, sessionId: string}} capture A failed or rejected session.
 * @returns {Promise<void>}
 */
export function discardUpload({ adapters, enqueue }, { tattooId, sessionId }) {
  return enqueue(tattooId, (state) => {
    const { operation, session } = findFailedCapture(tattooId, state, sessionId) ?? {};
    if (!operation) return state;
    if (!session) {
      const remaining = rebaseOperations(tattooId, removeOperation(state, operation.id));
      return removeTattooIfFailedAndEmpty(remaining);
    }
    const operationId = adapters.crypto.createUuid();
    if (operation.previousPhoto) {
      const fields = {
        sessionId,
        changes: operation.previousPhoto,
        expectedPhotoKey: session.photoKey,
      };
      const restoration = createOperation(operationId, 'correctSession', fields);
      return appendOperations(removeOperation(state, operation.id), restoration);
    }
    if (session.isBaseline) {
      const failureMessage = SYNC_MESSAGES.retakeNeeded;
      return patchOperation(state, operation.id, { isDiscarded: true, failureMessage });
    }
    return queueVoid(state, { tattooId, sessionId, operationId });
  });
}
