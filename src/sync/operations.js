/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {import('../../domain/ledger').SessionState} SessionState */
/** @typedef {Schemas['Session'] & {isBaseline: boolean, createdSeq: number}} CachedSession */

/**
 * @typedef {object} TattooRecord What the server has acknowledged about one tattoo.
 * @property {Schemas['Tattoo']} tattoo
 * @property {CachedSession[]} sessions
 * @property {Schemas['LedgerEntry'][]} entries
 * @property {Schemas['Forecast'] | null} forecast
 * @property {boolean} isForecastUnlocked Whether the user was pro when `forecast` was fetched.
 * @property {string[]} trustedHashes The remembered chain, which tampering never replaces.
 * @property {boolean} isStale Whether a write has been acknowledged since the last fetch.
 */

/**
 * @typedef {object} Operation One queued change. It records the intent; its ledger entry is
 *   derived from the cached chain, so the same head always gives the same entry.
 * @property {string} id Also the id of its ledger entry.
 * @property {'createTattoo' | 'updateTattoo' | 'deleteTattoo' | 'addSession' | 'correctSession' |
 *   'voidSession'} type
 * @property {number} [order] Position in the account's queue, assigned when it is persisted.
 * @property {string} createdAt
 * @property {string | null} failureMessage When set, it is not sent until the user retries it.
 * @property {object} [changes] Tattoo fields, or the session fields that a correction changes.
 * @property {string} [sessionId]
 * @property {boolean} [isBaseline]
 * @property {SessionState} [capture] Present while the operation holds an unsent photo.
 * @property {Partial<SessionState>} [previousPhoto] The uploaded photo that a retake replaces.
 * @property {string} [expectedPhotoKey] Its `PHOTO_FIELDS` apply only while the session has this photo.
 * @property {boolean} [isRecorded] Its entry is in the chain, and only the upload remains.
 * @property {boolean} [isDiscarded] Its upload was given up, and the session awaits a retake.
 * @property {string} [removedPhotoKey] The photo that the user saw when voiding the session.
 * @property {boolean} [isDeletedElsewhere] The tattoo to create once existed under this id.
 */

/**
 * @typedef {object} TattooState
 * @property {TattooRecord | null} record
 * @property {Operation[]} operations In queue order.
 * @property {Operation} [removedCreation] In memory only, for a tattoo that left the list without
 *   the user asking. A capture that was in progress restores the tattoo from it.
 */

/** A correction changes all of these or none, since boxes only make sense on their own photo. */
export const PHOTO_FIELDS = ['photoKey', 'photoSha256', 'inkRect', 'skinRect'];

const LEDGER_OPERATION_TYPES = ['addSession', 'correctSession', 'voidSession'];

/**
 * @param {string} id
 * @param {Operation['type']} type
 * @param {Partial<Operation>} [fields]
 * @returns {Operation}
 */
export function createOperation(id, type, fields) {
  return { id, type, createdAt: new Date().toISOString(), failureMessage: null, ...fields };
}

/**
 * @param {Operation} operation
 * @returns {boolean}
 */
export function isPending(operation) {
  return operation.failureMessage === null;
}

/**
 * @param {Operation} operation
 * @returns {boolean} Whether the operation still has an entry to append to the ledger.
 */
export function hasUnsentEntry(operation) {
  return (
    LEDGER_OPERATION_TYPES.includes(operation.type) && isPending(operation) && !operation.isRecorded
  );
}

/**
 * @param {TattooState} state
 * @param {Operation['type']} type
 * @returns {Operation | undefined}
 */
export function findOperation({ operations }, type) {
  return operations.find((operation) => operation.type === type);
}

/**
 * @param {TattooState} state
 * @returns {string | null} Why the tattoo itself is not on the server, if it was refused or deleted.
 */
export function getTattooFailure(state) {
  return findOperation(state, 'createTattoo')?.failureMessage ?? null;
}

/**
 * @param {TattooState} state
 * @param {...Operation} operations
 * @returns {TattooState}
 */
export function appendOperations(state, ...operations) {
  return { ...state, operations: [...state.operations, ...operations] };
}

/**
 * @param {TattooState} state
 * @param {string} operationId
 * @param {Partial<Operation>} fields
 * @returns {TattooState}
 */
export function patchOperation(state, operationId, fields) {
  const operations = state.operations.map((operation) =>
    operation.id === operationId ? { ...operation, ...fields } : operation,
  );
  return { ...state, operations };
}

/**
 * @param {TattooState} state
 * @param {string} operationId
 * @returns {TattooState}
 */
export function removeOperation(state, operationId) {
  return { ...state, operations: state.operations.filter(({ id }) => id !== operationId) };
}
