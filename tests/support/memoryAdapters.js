/** In-memory versions of the adapters that hold state. Each exposes what it holds. */

const PHOTO_DIRECTORY_URI = 'file:///documents/photos/';

export function createMemoryKeyValueStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
}

export function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

export function createMemoryPhotoFiles() {
  const files = new Map();
  const toUri = (path) => PHOTO_DIRECTORY_URI + path;
  const listUris = (prefix) => [...files.keys()].filter((uri) => uri.startsWith(prefix));
  return {
    files,
    addFile: (uri, bytes) => void files.set(uri, bytes),
    listStoredUris: () => listUris(PHOTO_DIRECTORY_URI),
    getUri: async (path) => (files.has(toUri(path)) ? toUri(path) : null),
    readBytes: async (path) => files.get(toUri(path)) ?? null,
    writeBytes: async (path, bytes) => void files.set(toUri(path), bytes),
    removeFile: async (path) => void files.delete(toUri(path)),
    removeDirectory: async (path) =>
      listUris(toUri(`${path}/`)).forEach((uri) => files.delete(uri)),
    readBytesFromUri: async (uri) => files.get(uri) ?? null,
    readBase64FromUri: async (uri) => Buffer.from(files.get(uri)).toString('base64'),
    removeUri: async (uri) => void files.delete(uri),
  };
}

export function createMemoryConnectivity() {
  const subscribers = new Set();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      subscribers.forEach(({ onOnlineChange }) => onOnlineChange(isOnline));
    },
    enterForeground: () => subscribers.forEach(({ onForeground }) => onForeground()),
    subscribe(listeners) {
      subscribers.add(listeners);
      listeners.onOnlineChange(isOnline);
      return () => subscribers.delete(listeners);
    },
  };
}
