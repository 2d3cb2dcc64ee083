import { SESSION_STATE_FIELDS } from '../../../domain/ledger';
import { RuleViolation } from '../../../domain/RuleViolation';
import { appendOperations, createOperation } from '../../sync/operations';
import { projectSessions, projectTattoo } from '../../sync/projection';
import { pickFields } from '../../utils/pickFields';
import { createNewPhoto, enqueueWithPhoto } from './newPhoto';
import { queueCapture, queueCorrection, queueVoid } from './sessionEdits';

/** @typedef {import('../openAccount').Account} Account */
/** @typedef {Partial<import('../../../domain/ledger').SessionState>} SessionDetails */

const DEFAULT_DETAILS = { note: '', laserNote: '', isHealing: false, cost: null };

const createEditIds = ({ adapters: { crypto } }, tattooId, sessionId = crypto.createUuid()) => ({
  tattooId,
  sessionId,
  operationId: crypto.createUuid(),
});

/**
 * Saves a photo as the tattoo's baseline if it has none, and otherwise as a session.
 * @param {Account} account
 * @param {SessionDetails & {tattooId: string, photoUri: string}} capture
 * @returns {Promise<string>} The session's id.
 */
export async function saveCapture(account, capture) {
  const ids = createEditIds(account, capture.tattooId);
  await enqueueWithPhoto(account, capture, (state, photo) =>
    queueCapture(state, { ...ids, details: capture, photo }),
  );
  return ids.sessionId;
}

/**
 * @param {Account} account
 * @param {{tattooId: string, sessionId: string, changes: SessionDetails,
 *   photoUri?: string}} correction
 * @returns {Promise<void>}
 */
export function correctSession(account, { tattooId, sessionId, changes = {}, photoUri }) {
  const ids = createEditIds(account, tattooId, sessionId);
  const transition = (state, photo) => queueCorrection(state, { ...ids, details: changes, photo });
  return photoUri
    ? enqueueWithPhoto(account, { tattooId, photoUri }, transition)
    : account.enqueue(tattooId, transition);
}

/**
 * @param {Account} account
 * @param {{tattooId: string, sessionId: string}} session
 * @returns {Promise<void>}
 */
export function removeSession(account, { tattooId, sessionId }) {
  const ids = createEditIds(account, tattooId, sessionId);
  return account.enqueue(tattooId, (state) => queueVoid(state, ids));
}

function queuePriorTreatmentChange(state, { tattooId, operationId }, treatmentCount) {
  const current = projectTattoo(tattooId, state).priorTreatmentCount;
  const changes = { priorTreatmentCount: Math.max(0, current - treatmentCount) };
  if (changes.priorTreatmentCount === current) return state;
  return appendOperations(state, createOperation(operationId, 'updateTattoo', { changes }));
}

/**
 * Makes an older photo the baseline, and keeps the old baseline as a session of its own.
 * @param {Account} account
 * @param {{tattooId: string, capture: SessionDetails & {photoUri: string},
 *   treatmentCount: number}} replacement `treatmentCount` is the treatments between the two photos.
 * @returns {Promise<void>} Rejects, changing nothing, if the old photo cannot be had.
 */
export async function replaceBaseline(account, { tattooId, capture, treatmentCount }) {
  const { adapters, replica, storage, photoLibrary } = account;
  const findBaseline = (state) =>
    projectSessions(tattooId, state).find(({ isBaseline }) => isBaseline);
  const assertBaselineFound = (isFound) => {
    if (!isFound) {
      throw new RuleViolation(
        'baseline_changed',
        'Your first photo has changed. Please try again.',
      );
    }
  };

  const photoKey = findBaseline(replica.getState(tattooId))?.photoKey;
  assertBaselineFound(photoKey);
  await photoLibrary.getPhotoUri(photoKey, 'full');
  const photoCopy = await createNewPhoto(adapters, await storage.readPhoto(photoKey));

  await enqueueWithPhoto(account, { tattooId, photoUri: capture.photoUri }, (state, photo) => {
    const baseline = findBaseline(state);
    assertBaselineFound(baseline?.photoKey === photoKey);
    const withCopy = queueCapture(state, {
      ...createEditIds(account, tattooId),
      details: { ...baseline, treatmentCount },
      photo: photoCopy,
    });
    const corrected = queueCorrection(withCopy, {
      ...createEditIds(account, tattooId, baseline.id),
      details: { ...DEFAULT_DETAILS, ...pickFields(capture, SESSION_STATE_FIELDS) },
      photo,
    });
    return queuePriorTreatmentChange(corrected, createEditIds(account, tattooId), treatmentCount);
  });
}
