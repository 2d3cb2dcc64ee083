import { crypto } from '../../src/adapters/crypto';

// The native functions, with the argument types that the Swift and Kotlin modules declare.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash } = require('node:crypto');
  return {
    digestStringAsync: async (_, text) => createHash('sha256').update(text, 'utf8').digest('hex'),
    digest: (_, output, typedArray) => output.set(createHash('sha256').update(typedArray).digest()),
  };
});

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

test('text is hashed to lowercase hex', async () => {
  expect(await crypto.computeSha256('abc')).toBe(SHA256_OF_ABC);
});

test('bytes are hashed to lowercase hex, with leading zeros', async () => {
  expect(await crypto.computeSha256(Uint8Array.from([97, 98, 99]))).toBe(SHA256_OF_ABC);
});
