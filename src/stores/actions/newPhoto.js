import { MAX_PHOTO_BYTES } from '../../../domain/limits';
import { RuleViolation } from '../../../domain/RuleViolation';
import { DeviceError } from '../../sync/DeviceError';
import { requireTattoo } from './editChecks';

/** @typedef {import('../../adapters/createDeviceAdapters').Adapters} Adapters */
/** @typedef {import('./sessionEdits').NewPhoto} NewPhoto */

/**
 * @param {Adapters} adapters
 * @param {Uint8Array | null} bytes
 * @returns {Promise<NewPhoto>} The bytes under a new key.
 */
export async function createNewPhoto({ crypto }, bytes) {
  if (!bytes?.length) throw new DeviceError('photo_missing', 'The photo file is absent or empty');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new RuleViolation('photo_too_large', 'This photo is too large. Choose a smaller one.');
  }
  return { bytes, photoKey: crypto.createUuid(), photoSha256: await crypto.computeSha256(bytes) };
}

/**
 * Queues a change that brings a new photo. The source file is removed only once its copy and the
 * operation are stored, so a failed save can be repeated.
 * @param {import('../openAccount').Account} account
 * @param {{tattooId: string, photoUri: string}} source
 * @param {(state: import('../../sync/operations').TattooState, photo: NewPhoto) =>
 *   import('../../sync/replica').TransitionResult} transition
 * @returns {Promise<void>}
 */
export async function enqueueWithPhoto({ adapters, enqueue }, { tattooId, photoUri }, transition) {
  const { photoFiles } = adapters;
  await enqueue(tattooId, async (state) => {
    const photo = await createNewPhoto(adapters, await photoFiles.readBytesFromUri(photoUri));
    // A tattoo that was refused or deleted elsewhere during the capture returns, to hold the photo.
    const operations = state.removedCreation ? [state.removedCreation] : state.operations;
    requireTattoo(tattooId, { ...state, operations });
    return transition({ ...state, operations }, photo);
  });
  await photoFiles.removeUri(photoUri).catch(() => {});
}
