const FORMAT_VERSION = 1;
/** Android cannot read a row above 2 MB. A code point takes at most 4 bytes. */
const MAX_PART_LENGTH = 200_000;
const PART_SEPARATOR = '#';

/**
 * @typedef {object} VersionedStorage
 * @property {<Value>(key: string, isValid: (value: any) => boolean) => Promise<Value | undefined>}
 *   readValue Undefined for a row that is absent, damaged, invalid or of another format version.
 * @property {(key: string, value: unknown) => Promise<void>} writeValue
 * @property {(key: string) => Promise<void>} removeValue
 * @property {(prefix: string) => Promise<string[]>} listKeys
 * @property {(prefix: string) => Promise<void>} removeByPrefix
 */

/** Splits between code points, since half a surrogate pair does not survive native storage. */
function splitText(text) {
  const codePoints = [...text];
  return Array.from({ length: Math.ceil(codePoints.length / MAX_PART_LENGTH) }, (_, index) =>
    codePoints.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH).join(''),
  );
}

/**
 * Stores JSON values in rows of bounded size. A large value goes into part rows, and its own row
 * is switched to them last, so an interrupted write leaves the previous value readable.
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStorage
 * @returns {VersionedStorage}
 */
export function createVersionedStorage(keyValueStorage) {
  async function listRowKeys(prefix) {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function removeRows(keys) {
    if (keys.length > 0) await keyValueStorage.multiRemove(keys);
  }

  async function readRow(key) {
    try {
      const row = JSON.parse(await keyValueStorage.getItem(key));
      return row?.version === FORMAT_VERSION ? row : null;
    } catch {
      return null;
    }
  }

  async function readValue(key, isValid) {
    const row = await readRow(key);
    try {
      const parts = await Promise.all(row.partKeys.map((part) => keyValueStorage.getItem(part)));
      const value = parts.length > 0 ? JSON.parse(parts.join('')) : row.value;
      return isValid(value) ? value : undefined;
    } catch {
      return undefined;
    }
  }

  async function writeValue(key, value) {
    const text = JSON.stringify(value);
    const parts = text.length > MAX_PART_LENGTH ? splitText(text) : [];
    const previousPartKeys = (await readRow(key))?.partKeys ?? [];
    const partPrefix = key + PART_SEPARATOR;
    const slot = previousPartKeys[0] === `${partPrefix}a0` ? 'b' : 'a';
    const partKeys = parts.map((_, index) => `${partPrefix}${slot}${index}`);

    for (const [index, part] of parts.entries()) {
      await keyValueStorage.setItem(partKeys[index], part);
    }
    const row = { version: FORMAT_VERSION, partKeys, value: parts.length > 0 ? null : value };
    await keyValueStorage.setItem(key, JSON.stringify(row));
    await removeRows(previousPartKeys);
  }

  return {
    readValue,
    writeValue,
    removeValue: async (key) => removeRows([key, ...(await listRowKeys(key + PART_SEPARATOR))]),
    listKeys: async (prefix) =>
      (await listRowKeys(prefix)).filter((key) => !key.includes(PART_SEPARATOR)),
    removeByPrefix: async (prefix) => removeRows(await listRowKeys(prefix)),
  };
}
