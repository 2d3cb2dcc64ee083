/** How a tattoo's state changes when the server refuses a write or no longer has the tattoo. */

import { getSessionState } from '../../domain/ledger';
import { TATTOO_DEFAULTS, TATTOO_FIELDS } from '../../domain/tattoo';
import { getToday } from '../utils/dates';
import { pickFields } from '../utils/pickFields';
import { createOperation, findOperation, patchOperation, removeOperation } from './operations';
import { projectSessions, projectTattoo } from './projection';
import { rebaseOperations } from './rebase';
import { SYNC_MESSAGES } from './syncMessages';

/** @typedef {import('./operations').TattooState} TattooState */

/** Holds unsent photos whose tattoo can be read neither on the device nor on the server. */
const RECOVERED_TATTOO = {
  ...TATTOO_DEFAULTS,
  name: 'Recovered photos',
  location: 'upper_trunk',
  skinType: 3,
  inkAmount: 'moderate',
  colors: 'black',
  scarring: 'none',
  layering: 'none',
};

/**
 * @param {TattooState} state
 * @returns {TattooState} Empty if the tattoo is not on the server and holds no unsent photo.
 */
export function removeTattooIfFailedAndEmpty(state) {
  const creation = findOperation(state, 'createTattoo');
  if (!creation?.failureMessage || state.operations.some(({ capture }) => capture)) return state;
  return { record: null, operations: [], removedCreation: creation };
}

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @param {import('./operations').Operation} operation
 * @param {string} failureMessage
 * @returns {TattooState & {notice?: string}} An operation with a photo stays, as failed. Any other
 *   is dropped with a notice.
 */
export function refuseOperation(tattooId, state, operation, failureMessage) {
  if (!state.operations.includes(operation)) return state;
  const failedState = patchOperation(state, operation.id, { failureMessage });

  if (operation.type === 'createTattoo') {
    const notice = SYNC_MESSAGES.tattooRefused(operation.changes.name, failureMessage);
    return { ...removeTattooIfFailedAndEmpty(failedState), notice };
  }
  if (operation.capture) return rebaseOperations(tattooId, failedState);
  const notice = SYNC_MESSAGES.editRefused(failureMessage);
  return { ...rebaseOperations(tattooId, removeOperation(state, operation.id)), notice };
}

/** Turns each unsent photo into a new session, with the earliest as the baseline. */
function listOrphanedCaptures(tattooId, state) {
  const sessions = projectSessions(tattooId, state);
  const operations = state.operations.filter(({ capture, isDiscarded }) => capture && !isDiscarded);
  return operations
    .map(({ id, type, sessionId, capture }) => {
      const session = sessions.find(({ photoKey }) => photoKey === capture.photoKey);
      return createOperation(id, 'addSession', {
        sessionId: type === 'addSession' ? sessionId : id,
        capture: getSessionState(session ?? capture, false),
      });
    })
    .sort((left, right) => left.capture.visitDate.localeCompare(right.capture.visitDate))
    .map((operation, index) => ({ ...operation, isBaseline: index === 0 }));
}

/**
 * @param {string} tattooId A tattoo for which the server answers 404.
 * @param {TattooState} state
 * @returns {TattooState & {notice?: string}} The unsent photos behind a failed creation, so that
 *   they stay listed and can be sent again. Without any, the tattoo is gone.
 */
export function detachDeletedTattoo(tattooId, state) {
  if (!state.record && state.operations.length === 0) return state;
  if (findOperation(state, 'deleteTattoo')) return { record: null, operations: [] };

  const tattoo = projectTattoo(tattooId, state) ?? { ...RECOVERED_TATTOO, startDate: getToday() };
  const creation = createOperation(tattooId, 'createTattoo', {
    changes: pickFields(tattoo, TATTOO_FIELDS),
    failureMessage: SYNC_MESSAGES.tattooDeleted,
    isDeletedElsewhere: true,
  });
  const operations = [creation, ...listOrphanedCaptures(tattooId, state)];
  return {
    ...removeTattooIfFailedAndEmpty({ record: null, operations }),
    ...(state.operations.length > 0 && { notice: SYNC_MESSAGES.tattooDeleted }),
  };
}
