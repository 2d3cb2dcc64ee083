import { assertNoFieldErrors } from '../../../domain/RuleViolation';
import { TATTOO_DEFAULTS, TATTOO_FIELDS } from '../../../domain/tattoo';
import { validateTattoo } from '../../../domain/validation';
import {
  appendOperations,
  createOperation,
  findOperation,
  patchOperation,
} from '../../sync/operations';
import { verifyLedger as runVerification } from '../../sync/verifyLedger';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { pickFields } from '../../utils/pickFields';
import { deleteDraftPhoto } from './draftPhotoActions';
import { requireTattoo } from './editChecks';

/** @typedef {import('../openAccount').Account} Account */

function normalizeTattooFields(fields) {
  const tattoo = pickFields(fields, TATTOO_FIELDS);
  assertNoFieldErrors(validateTattoo(tattoo));
  return { ...tattoo, name: tattoo.name.trim() };
}

/**
 * @param {Account} account
 * @param {Omit<import('../../sync/operations').Schemas['NewTattoo'], 'id'>} fields
 * @returns {Promise<string>} The new tattoo's id.
 */
export async function createTattoo({ adapters, enqueue }, fields) {
  const tattooId = adapters.crypto.createUuid();
  const changes = normalizeTattooFields({
    ...TATTOO_DEFAULTS,
    ...pickFields(fields, TATTOO_FIELDS),
  });
  await enqueue(tattooId, (state) =>
    appendOperations(state, createOperation(tattooId, 'createTattoo', { changes })),
  );
  return tattooId;
}

/**
 * @param {Account} account
 * @param {string} tattooId
 * @param {import('../../sync/operations').Schemas['TattooChanges']} fields Only those that differ
 *   are sent, so edits to other fields on another device survive.
 * @returns {Promise<void>}
 */
export function updateTattoo({ adapters, enqueue }, tattooId, fields) {
  return enqueue(tattooId, (state) => {
    const tattoo = requireTattoo(tattooId, state);
    const edited = normalizeTattooFields({ ...tattoo, ...pickFields(fields, TATTOO_FIELDS) });
    const changes = pickChangedFields(tattoo, edited);
    if (Object.keys(changes).length === 0) return state;
    const operation = createOperation(adapters.crypto.createUuid(), 'updateTattoo', { changes });
    return appendOperations(state, operation);
  });
}

/**
 * @param {Account} account
 * @param {string} tattooId
 * @returns {Promise<void>}
 */
export async function deleteTattoo(account, tattooId) {
  const { adapters, enqueue } = account;
  // It is sent even for a tattoo that seems unsent, whose creation may have lost its response.
  await enqueue(tattooId, ({ record }) => ({
    record,
    operations: [createOperation(adapters.crypto.createUuid(), 'deleteTattoo')],
  }));
  await deleteDraftPhoto(account, tattooId);
}

/**
 * Sends a tattoo that was refused or deleted elsewhere again, with its photos.
 * @param {Account} account
 * @param {string} tattooId
 * @returns {Promise<string>} Its id from now on. One that was deleted gets a new id, because other
 *   devices that remember its old chain would report a new one as rewritten.
 */
export async function retryTattoo({ adapters, replica, enqueue }, tattooId) {
  const failedState = replica.getState(tattooId);
  const creation = findOperation(failedState, 'createTattoo');
  if (!creation?.isDeletedElsewhere) {
    await enqueue(tattooId, (state) => patchOperation(state, tattooId, { failureMessage: null }));
    return tattooId;
  }

  const replacementId = adapters.crypto.createUuid();
  const replacement = createOperation(replacementId, 'createTattoo', { changes: creation.changes });
  const operations = failedState.operations
    .filter((operation) => operation !== creation)
    .map((operation) => ({ ...operation, order: undefined }));
  await enqueue(replacementId, (state) => appendOperations(state, replacement, ...operations));
  await enqueue(tattooId, () => ({ record: null, operations: [] }));
  return replacementId;
}

/**
 * @param {Account} account
 * @param {string} tattooId
 * @returns {Promise<import('../../sync/verifyLedger').Verdict>}
 */
export function verifyLedger({ api, replica, engine, adapters }, tattooId) {
  const { computeSha256 } = adapters.crypto;
  return runVerification({ api, replica, engine, computeSha256 }, tattooId);
}
