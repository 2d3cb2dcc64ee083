import { hash } from 'node:crypto';

/**
 * @param {string | Buffer} data A string is hashed as UTF-8.
 * @returns {string} Lowercase hex.
 */
export function computeSha256(data) {
  return hash('sha256', data, 'hex');
}
