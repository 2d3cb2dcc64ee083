import { randomInt } from 'node:crypto';

import { computeSha256 } from './sha256.js';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;

const generateGroup = () =>
  Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** @returns {string} 100 random bits, enough for a fast hash to protect. */
export function generateRecoveryCode() {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/**
 * Ignores case and separators, and reads the letters that resemble 0 and 1 as those digits.
 * @param {string} typedCode
 * @returns {string}
 */
export function hashRecoveryCode(typedCode) {
  const code = typedCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return computeSha256(code);
}
