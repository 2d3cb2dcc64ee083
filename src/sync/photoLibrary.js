import { DeviceError, runStorageWrite } from './DeviceError';

/** @typedef {'full' | 'thumbnail'} PhotoSize */

/**
 * Resolves photos to local files, downloading each at most once.
 * @param {Pick<import('./syncEngine').SyncContext, 'api' | 'replica' | 'storage'>} context
 * @returns {{getPhotoUri: (photoKey: string, size: PhotoSize) => Promise<string>}}
 */
export function createPhotoLibrary({ api, replica, storage }) {
  const activeLookups = new Map();

  async function downloadPhoto(photoKey, size) {
    const bytes = await api.downloadPhoto(photoKey, size);
    return replica.runWrite(async () => {
      if (!replica.isPhotoReferenced(photoKey)) {
        throw new DeviceError('photo_missing', `photoKey ${photoKey} is no longer in use`);
      }
      await runStorageWrite(() => storage.writePhoto(photoKey, bytes, size));
      return storage.getPhotoUri(photoKey, size);
    });
  }

  async function lookUpPhoto(photoKey, size) {
    const fullUri = await storage.getPhotoUri(photoKey, 'full');
    if (fullUri) return fullUri;
    const thumbnailUri = size === 'thumbnail' && (await storage.getPhotoUri(photoKey, size));
    return thumbnailUri || downloadPhoto(photoKey, size);
  }

  function getPhotoUri(photoKey, size) {
    const lookupId = `${photoKey}/${size}`;
    if (!activeLookups.has(lookupId)) {
      const lookup = lookUpPhoto(photoKey, size).finally(() => activeLookups.delete(lookupId));
      activeLookups.set(lookupId, lookup);
    }
    return activeLookups.get(lookupId);
  }

  return { getPhotoUri };
}
