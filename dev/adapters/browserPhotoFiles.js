import { del, get, keys, set } from 'idb-keyval';

const objectUrls = new Map();

const readBlobBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());
const fetchBlob = async (uri) => (await fetch(uri)).blob();

async function removeFile(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
  await del(path);
}

/** Stands in for the document directory in a browser. IndexedDB keeps the photos over a reload. */
export const browserPhotoFiles = {
  async getUri(path) {
    const blob = await get(path);
    if (!blob) return null;
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },

  async readBytes(path) {
    const blob = await get(path);
    return blob ? readBlobBytes(blob) : null;
  },

  writeBytes: (path, bytes) => set(path, new Blob([bytes], { type: 'image/jpeg' })),

  removeFile,

  async removeDirectory(directory) {
    const paths = (await keys()).filter((path) => path.startsWith(`${directory}/`));
    await Promise.all(paths.map(removeFile));
  },

  readBytesFromUri: (uri) => fetchBlob(uri).then(readBlobBytes, () => null),

  async readBase64FromUri(uri) {
    const bytes = await readBlobBytes(await fetchBlob(uri));
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async removeUri(uri) {
    const [path] = [...objectUrls].find(([, objectUrl]) => objectUrl === uri) ?? [];
    if (path) await removeFile(path);
  },
};
