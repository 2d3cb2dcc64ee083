import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'fadeline.token';
/** Readable when iOS launches the app behind the lock screen, and never restored to another phone. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  /** @returns {Promise<string | null>} May reject when the value cannot be decrypted. */
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),

  /**
   * @param {string} token
   * @returns {Promise<void>}
   */
  setToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),

  /** @returns {Promise<void>} */
  clearToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
