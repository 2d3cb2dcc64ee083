import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

export const crypto = {
  /** @returns {string} A lowercase UUID. */
  createUuid: () => randomUUID(),

  /**
   * @param {string | Uint8Array} data Text is hashed as UTF-8.
   * @returns {Promise<string>} Lowercase hex.
   */
  async computeSha256(data) {
    if (typeof data === 'string') return digestStringAsync(CryptoDigestAlgorithm.SHA256, data);
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data)));
  },
};
