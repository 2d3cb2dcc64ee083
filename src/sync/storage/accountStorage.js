import { isOperation, isProfile, isString, isTattooRecord } from './persistedShapes';
import { createVersionedStorage } from './versionedStorage';

/** @typedef {import('../operations').Operation} Operation */
/** @typedef {import('../photoLibrary').PhotoSize} PhotoSize */
/** @typedef {ReturnType<typeof createAccountStorage>} AccountStorage */
/**
 * @typedef {{user: import('../operations').Schemas['User'], flags: string[],
 *   hasLoadedTattoos: boolean}} Profile
 */

/**
 * Every row and file of one account, under its user id.
 * @param {Pick<import('../../adapters/createDeviceAdapters').Adapters,
 *   'keyValueStorage' | 'photoFiles'>} adapters
 * @param {string} userId
 * @returns {object} Reads and writes of the profile, records, operations and photos.
 */
export function createAccountStorage({ keyValueStorage, photoFiles }, userId) {
  const storage = createVersionedStorage(keyValueStorage);
  const accountPrefix = `fadeline/accounts/${userId}/`;
  const profileKey = `${accountPrefix}profile`;
  const recordPrefix = `${accountPrefix}tattoos/`;
  const draftPrefix = `${accountPrefix}draftPhotos/`;
  const operationPrefix = `${accountPrefix}operations/`;

  // The key names the tattoo and the photo, so that both are known even if the row is unreadable.
  const getOperationKey = (tattooId, { id, capture }) =>
    `${operationPrefix}${tattooId}/${id}/${capture?.photoKey ?? ''}`;
  const getPhotoPath = (photoKey, size = 'full') =>
    `${userId}/${photoKey}${size === 'thumbnail' ? '.thumbnail' : ''}.jpg`;

  async function readRows(prefix, isValid) {
    const keys = await storage.listKeys(prefix);
    return Promise.all(
      keys.map(async (key) => [key.slice(prefix.length), await storage.readValue(key, isValid)]),
    );
  }

  async function readOperations() {
    return (await readRows(operationPrefix, isOperation)).map(([path, operation]) => {
      const [tattooId, id, photoKey] = path.split('/');
      return { tattooId, id, photoKey, operation };
    });
  }

  async function removePhoto(photoKey) {
    await photoFiles.removeFile(getPhotoPath(photoKey));
    await photoFiles.removeFile(getPhotoPath(photoKey, 'thumbnail'));
  }

  async function removeEverything() {
    await photoFiles.removeDirectory(userId);
    await storage.removeByPrefix(accountPrefix);
  }

  return {
    readProfile: () => storage.readValue(profileKey, isProfile),
    writeProfile: (profile) => storage.writeValue(profileKey, profile),

    readRecords: async () => new Map(await readRows(recordPrefix, isTattooRecord)),
    writeRecord: (tattooId, record) => storage.writeValue(recordPrefix + tattooId, record),
    removeRecord: (tattooId) => storage.removeValue(recordPrefix + tattooId),

    readOperations,
    writeOperation: (tattooId, operation) =>
      storage.writeValue(getOperationKey(tattooId, operation), operation),
    removeOperation: (tattooId, operation) =>
      storage.removeValue(getOperationKey(tattooId, operation)),

    getPhotoUri: (photoKey, size) => photoFiles.getUri(getPhotoPath(photoKey, size)),
    readPhoto: (photoKey) => photoFiles.readBytes(getPhotoPath(photoKey)),
    writePhoto: (photoKey, bytes, size) =>
      photoFiles.writeBytes(getPhotoPath(photoKey, size), bytes),
    removePhoto,

    readDraftKey: (tattooId) => storage.readValue(draftPrefix + tattooId, isString),
    writeDraftKey: (tattooId, photoKey) => storage.writeValue(draftPrefix + tattooId, photoKey),
    removeDraftKey: (tattooId) => storage.removeValue(draftPrefix + tattooId),

    removeEverything,
  };
}
