/** Transitions that queue one change to a tattoo's sessions. */

import { getSessionState, SESSION_STATE_FIELDS } from '../../../domain/ledger';
import {
  appendOperations,
  createOperation,
  isPending,
  patchOperation,
  PHOTO_FIELDS,
  removeOperation,
} from '../../sync/operations';
import { projectSessions } from '../../sync/projection';
import { rebaseOperations } from '../../sync/rebase';
import { createFallbackCapture } from '../../sync/storage/loadTattooStates';
import { SYNC_MESSAGES } from '../../sync/syncMessages';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { pickFields } from '../../utils/pickFields';
import { findFailedCapture } from '../tattooView';
import { assertChangeApplies } from './editChecks';

/** @typedef {import('../../sync/replica').TransitionResult} TransitionResult */
/** @typedef {{photoKey: string, photoSha256: string, bytes: Uint8Array}} NewPhoto */
/** @typedef {{tattooId: string, operationId: string, sessionId: string}} EditIds */

const EDITABLE_FIELDS = SESSION_STATE_FIELDS.filter((field) => !field.startsWith('photo'));

/** Lets a form's values, and rectangles with extra properties, into a canonical payload. */
function pickSessionFields(details, photo) {
  const fields = pickFields(details, EDITABLE_FIELDS);
  for (const field of ['inkRect', 'skinRect'].filter((name) => name in fields)) {
    fields[field] = pickFields(fields[field], ['x', 'y', 'w', 'h']);
  }
  return photo ? { ...fields, photoKey: photo.photoKey, photoSha256: photo.photoSha256 } : fields;
}

const attachPhoto = (state, photo) => ({ ...state, photos: [...(state.photos ?? []), photo] });

/**
 * @param {TransitionResult} state
 * @param {EditIds & {details: object, photo: NewPhoto}} capture
 * @returns {TransitionResult} The capture is the baseline if the tattoo has none.
 */
export function queueCapture(state, { tattooId, operationId, sessionId, details, photo }) {
  const isBaseline = !projectSessions(tattooId, state).some((session) => session.isBaseline);
  const fields = { note: '', laserNote: '', ...pickSessionFields(details, photo) };
  const capture = getSessionState(fields, isBaseline);
  const kind = isBaseline ? 'baseline' : 'session';
  assertChangeApplies(tattooId, state, { ...capture, kind, sessionId });

  const operation = createOperation(operationId, 'addSession', { sessionId, isBaseline, capture });
  return attachPhoto(appendOperations(state, operation), photo);
}

/** A retake supersedes a failed upload, and remembers the photo that a discard would return to. */
function appendRetake(state, retake, session) {
  const upload = state.operations.find(({ capture }) => capture?.photoKey === session.photoKey);
  if (upload && !isPending(upload)) {
    const { previousPhoto } = upload;
    return appendOperations(removeOperation(state, upload.id), { ...retake, previousPhoto });
  }
  const isUploaded = state.record?.sessions.some(
    ({ photoKey, status }) => photoKey === session.photoKey && status !== 'pending_upload',
  );
  const previousPhoto = upload || isUploaded ? pickFields(session, PHOTO_FIELDS) : undefined;
  return appendOperations(state, { ...retake, previousPhoto });
}

/** The session was removed elsewhere during the retake. The photo is kept, as failed. */
function queueOrphanedRetake(state, { tattooId, operationId, sessionId, details, photo }) {
  const capture = createFallbackCapture(pickSessionFields(details, photo));
  const operation = createOperation(operationId, 'correctSession', {
    sessionId,
    changes: {},
    capture,
  });
  return attachPhoto(rebaseOperations(tattooId, appendOperations(state, operation)), photo);
}

/** A refused capture is not in the ledger, so its details change in place and wait for a retry. */
function correctRefusedCapture(state, operation, details) {
  const changes = pickSessionFields(details);
  return patchOperation(state, operation.id, {
    capture: { ...operation.capture, ...changes },
    changes: operation.changes && { ...operation.changes, ...changes },
    failureMessage: isPending(operation) ? null : SYNC_MESSAGES.detailsCorrected,
  });
}

/**
 * @param {TransitionResult} state
 * @param {EditIds & {details: object, photo?: NewPhoto}} correction
 * @returns {TransitionResult} Unchanged if `details` equal the session's.
 */
export function queueCorrection(state, correction) {
  const { tattooId, operationId, sessionId, details, photo } = correction;
  const session = projectSessions(tattooId, state).find(({ id }) => id === sessionId);
  if (!session && photo) return queueOrphanedRetake(state, correction);
  const refusal = findFailedCapture(tattooId, state, sessionId);
  if (refusal && !refusal.session) return correctRefusedCapture(state, refusal.operation, details);

  const edited = getSessionState(
    { ...session, ...pickSessionFields(details, photo) },
    session?.isBaseline,
  );
  assertChangeApplies(tattooId, state, { ...edited, kind: 'correction', sessionId });
  const changes = pickChangedFields(session, edited);
  if (Object.keys(changes).length === 0) return state;
  if (PHOTO_FIELDS.some((field) => field in changes)) {
    Object.assign(changes, pickFields(edited, PHOTO_FIELDS));
  }

  const operation = createOperation(operationId, 'correctSession', { sessionId, changes });
  if (!photo) return appendOperations(state, { ...operation, expectedPhotoKey: changes.photoKey });
  return attachPhoto(appendRetake(state, { ...operation, capture: edited }, session), photo);
}

/**
 * @param {TransitionResult} state
 * @param {EditIds} ids
 * @returns {TransitionResult}
 */
export function queueVoid(state, { tattooId, operationId, sessionId }) {
  assertChangeApplies(tattooId, state, { kind: 'void', sessionId });
  const { photoKey } = projectSessions(tattooId, state).find(({ id }) => id === sessionId);
  const fields = { sessionId, removedPhotoKey: photoKey };
  const operation = createOperation(operationId, 'voidSession', fields);
  return rebaseOperations(tattooId, appendOperations(state, operation));
}
