import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_DIRECTORY_NAME = 'photos';

/** Resolved on every use, because an update moves the document directory on iOS. */
const getFile = (path) => new File(Paths.document, PHOTO_DIRECTORY_NAME, path);

const readIfPresent = async (file) => (file.exists ? file.bytes() : null);

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/**
 * Photos in the document directory, which the system never purges. A `path` is relative to it and
 * may be persisted; a `uri` is absolute and may not. A missing file reads as null.
 */
export const photoFiles = {
  /** @type {(path: string) => Promise<string | null>} */
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  /** @type {(path: string) => Promise<Uint8Array | null>} */
  readBytes: async (path) => readIfPresent(getFile(path)),

  /** @type {(path: string, bytes: Uint8Array) => Promise<void>} */
  async writeBytes(path, bytes) {
    // A write is not atomic, so the file gets its name only when it is complete.
    const partialFile = getFile(`${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    try {
      partialFile.write(bytes);
      await partialFile.move(getFile(path), { overwrite: true });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw error;
    }
  },

  /** @type {(path: string) => Promise<void>} */
  removeFile: async (path) => deleteIfPresent(getFile(path)),

  /** @type {(path: string) => Promise<void>} */
  removeDirectory: async (path) =>
    deleteIfPresent(new Directory(Paths.document, PHOTO_DIRECTORY_NAME, path)),

  /** @type {(uri: string) => Promise<Uint8Array | null>} */
  readBytesFromUri: async (uri) => readIfPresent(new File(uri)),

  /** @type {(uri: string) => Promise<string>} */
  readBase64FromUri: async (uri) => new File(uri).base64(),

  /** @type {(uri: string) => Promise<void>} */
  removeUri: async (uri) => deleteIfPresent(new File(uri)),
};
