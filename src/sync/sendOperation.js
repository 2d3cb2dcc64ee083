import { isRefusal, mapNotFoundToNull } from '../api/ApiError';
import { getErrorMessage } from '../utils/errorMessages';
import { acknowledgeEntry, acknowledgeTattoo, acknowledgeUpload } from './acknowledgements';
import { DeviceError } from './DeviceError';
import { removeOperation } from './operations';
import { pullTattoo } from './pullTattoo';
import { refuseOperation } from './refusals';
import { SYNC_MESSAGES } from './syncMessages';

/** Each sender resolves to the transition that records the server's acknowledgement. */

async function sendCreation({ api }, tattooId, operation) {
  const tattoo = await api.createTattoo({ ...operation.changes, id: tattooId });
  return (state) => acknowledgeTattoo(state, operation, tattoo);
}

async function sendUpdate({ api }, tattooId, operation) {
  const tattoo = await api.updateTattoo(tattooId, operation.changes);
  return (state) => acknowledgeTattoo(state, operation, tattoo);
}

async function sendDeletion({ api }, tattooId) {
  await mapNotFoundToNull(api.deleteTattoo(tattooId));
  return () => ({ record: null, operations: [] });
}

function assertPhotoFound(file, photoKey) {
  if (!file) throw new DeviceError('photo_missing', `No file for photoKey ${photoKey}`);
}

async function sendEntry({ api, replica, storage }, tattooId, operation) {
  const entry = replica.getState(tattooId).unsentEntries.find(({ id }) => id === operation.id);
  const photoKey = operation.capture?.photoKey;
  if (photoKey) assertPhotoFound(await storage.getPhotoUri(photoKey), photoKey);

  const { id, seq, kind, payload, prevHash, hash } = entry;
  await api.appendEntry(tattooId, { id, seq, kind, payload, prevHash, hash });
  return (state) => acknowledgeEntry(state, operation, entry);
}

async function sendPhoto({ api, replica, storage }, tattooId, operation) {
  const isVoidQueued = replica
    .getState(tattooId)
    .operations.some(
      ({ type, sessionId }) => type === 'voidSession' && sessionId === operation.sessionId,
    );
  if (isVoidQueued) return (state) => removeOperation(state, operation.id);

  const { photoKey } = operation.capture;
  const bytes = await storage.readPhoto(photoKey);
  assertPhotoFound(bytes, photoKey);
  await api.uploadPhoto(photoKey, bytes);
  return (state) => acknowledgeUpload(state, operation);
}

const TATTOO_SENDERS = {
  createTattoo: sendCreation,
  updateTattoo: sendUpdate,
  deleteTattoo: sendDeletion,
};

async function handleRefusal(context, tattooId, operation, error) {
  const { replica } = context;
  if (error.status === 404 || error.status === 409) {
    const findEntryHash = () =>
      replica.getState(tattooId).unsentEntries.find(({ id }) => id === operation.id)?.hash;
    const sentHash = findEntryHash();
    await pullTattoo(context, tattooId);
    if (findEntryHash() !== sentHash) return;
  }
  if (error.code === 'seq_conflict') {
    // The fetched chain does not explain the conflict, so the entry waits for the next attempt.
    await replica.updateState(tattooId, (state) => ({ ...state, notice: SYNC_MESSAGES.rebased }));
    throw error;
  }
  await replica.updateState(tattooId, (state) =>
    refuseOperation(tattooId, state, operation, getErrorMessage(error)),
  );
}

/**
 * Sends one request for an operation and records the outcome. The caller holds the tattoo's
 * network lock.
 * @param {import('./syncEngine').SyncContext} context
 * @param {string} tattooId
 * @param {import('./operations').Operation} operation
 * @returns {Promise<void>} Rejects when the request should be repeated after a backoff.
 */
export async function sendOperation(context, tattooId, operation) {
  const send = TATTOO_SENDERS[operation.type] ?? (operation.isRecorded ? sendPhoto : sendEntry);
  const wasPro = context.isPro();
  try {
    await context.replica.updateState(tattooId, await send(context, tattooId, operation));
  } catch (error) {
    if (!isRefusal(error) && error.code !== 'photo_missing') throw error;
    if (error.code === 'subscription_required' && !wasPro) {
      // The store may have renewed the subscription since the server last saw a receipt.
      await context.submitRenewal();
      if (context.isPro()) return;
    }
    await handleRefusal(context, tattooId, operation, error);
  }
}
