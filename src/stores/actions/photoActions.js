/** @typedef {import('../openAccount').Account} Account */
/** @typedef {import('../../sync/photoLibrary').PhotoSize} PhotoSize */

/**
 * @param {Account} account
 * @param {string} photoKey
 * @param {PhotoSize} [size]
 * @returns {Promise<string>} A local file.
 */
export async function getPhotoUri({ photoLibrary, setState }, photoKey, size = 'full') {
  const uri = await photoLibrary.getPhotoUri(photoKey, size);
  setState(({ photoUris }) => ({
    photoUris: { ...photoUris, [photoKey]: { ...photoUris[photoKey], [size]: uri } },
  }));
  return uri;
}

/**
 * @param {Account} account
 * @param {string} photoKey
 * @param {PhotoSize} [size]
 * @returns {Promise<string>}
 */
export async function getPhotoDataUri({ photoLibrary, adapters }, photoKey, size = 'full') {
  const uri = await photoLibrary.getPhotoUri(photoKey, size);
  return `data:image/jpeg;base64,${await adapters.photoFiles.readBase64FromUri(uri)}`;
}
