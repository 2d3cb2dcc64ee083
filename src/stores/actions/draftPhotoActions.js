/** One photo per tattoo that has been taken but not saved, so that it survives a kill or a 401. */

import { runStorageWrite } from '../../sync/DeviceError';
import { createNewPhoto } from './newPhoto';

/** @typedef {import('../openAccount').Account} Account */

/**
 * @param {Account} account
 * @param {{tattooId: string, photoUri: string}} draft The file is copied, and replaces any earlier
 *   draft.
 * @returns {Promise<void>}
 */
export function saveDraftPhoto({ adapters, replica, storage }, { tattooId, photoUri }) {
  return replica.runWrite(async () => {
    const photo = await createNewPhoto(
      adapters,
      await adapters.photoFiles.readBytesFromUri(photoUri),
    );
    const previousKey = await storage.readDraftKey(tattooId);
    await runStorageWrite(async () => {
      await storage.writePhoto(photo.photoKey, photo.bytes);
      await storage.writeDraftKey(tattooId, photo.photoKey);
      if (previousKey) await storage.removePhoto(previousKey);
    });
  });
}

/**
 * @param {Account} account
 * @param {string} tattooId
 * @returns {Promise<string | null>}
 */
export async function getDraftPhotoUri({ storage }, tattooId) {
  const photoKey = await storage.readDraftKey(tattooId);
  return photoKey ? storage.getPhotoUri(photoKey) : null;
}

/**
 * @param {Account} account
 * @param {string} tattooId
 * @returns {Promise<void>}
 */
export function deleteDraftPhoto({ replica, storage }, tattooId) {
  return replica.runWrite(async () => {
    const photoKey = await storage.readDraftKey(tattooId);
    if (!photoKey) return;
    await storage.removePhoto(photoKey);
    await storage.removeDraftKey(tattooId);
  });
}
