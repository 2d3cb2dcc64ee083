import { File, Paths } from 'expo-file-system';

import { photoFiles } from '../../src/adapters/photoFiles';

const BYTES = Uint8Array.from([0xff, 0xd8, 0xff]);

afterEach(async () => {
  jest.restoreAllMocks();
  await photoFiles.removeDirectory('user');
});

test('a relative path is stored under the document directory', async () => {
  await photoFiles.writeBytes('user/a.jpg', BYTES);

  expect(await photoFiles.getUri('user/a.jpg')).toBe('file:///mock/document/photos/user/a.jpg');
  expect([...(await photoFiles.readBytes('user/a.jpg'))]).toEqual([0xff, 0xd8, 0xff]);
});

test('a missing file reads as null', async () => {
  expect(await photoFiles.getUri('user/a.jpg')).toBeNull();
  expect(await photoFiles.readBytes('user/a.jpg')).toBeNull();
  expect(await photoFiles.readBytesFromUri('file:///mock/cache/purged.jpg')).toBeNull();
});

test('a failed write leaves no file behind', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(photoFiles.writeBytes('user/a.jpg', BYTES)).rejects.toThrow('ENOSPC');

  expect(new File(Paths.document, 'photos/user/a.jpg').parentDirectory.list()).toEqual([]);
});

test('removing a missing file succeeds', async () => {
  await expect(photoFiles.removeFile('user/a.jpg')).resolves.toBeUndefined();
});

test('removing one account’s directory leaves another’s', async () => {
  await photoFiles.writeBytes('user/a.jpg', BYTES);
  await photoFiles.writeBytes('other/a.jpg', BYTES);

  await photoFiles.removeDirectory('user');

  expect(await photoFiles.getUri('user/a.jpg')).toBeNull();
  expect(await photoFiles.getUri('other/a.jpg')).not.toBeNull();
});

test('a stored photo can be read as base64', async () => {
  await photoFiles.writeBytes('user/a.jpg', BYTES);

  expect(await photoFiles.readBase64FromUri(await photoFiles.getUri('user/a.jpg'))).toBe('/9j/');
});
