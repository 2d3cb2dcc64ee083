import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { ApiError } from './ApiError.js';

function assertByteCount(byteCount) {
  if (byteCount <= MAX_PHOTO_BYTES) return;
  const message = `This photo is over ${MAX_PHOTO_BYTES / 2 ** 20} MB. Choose a smaller one.`;
  throw new ApiError(413, 'photo_too_large', message);
}

async function copyToFile(stream, file) {
  let byteCount = 0;
  // Destroying the request would close the socket before the refusal is sent.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    assertByteCount(byteCount + chunk.length);
    // An explicit position leaves the file offset at 0 for `readFile`.
    await file.write(chunk, 0, chunk.length, byteCount);
    byteCount += chunk.length;
  }
}

/**
 * Receives an upload into a temporary file, so that slow or numerous uploads hold neither memory
 * nor a processing slot. The file is unlinked while empty, so a crash leaves no photo on disk.
 * @param {{stream: import('node:stream').Readable, declaredByteCount: number}} upload
 * @param {(readBytes: () => Promise<Buffer>) => Promise<void>} callback
 * @returns {Promise<void>}
 * @throws {ApiError} 413 as soon as the upload is known to exceed `MAX_PHOTO_BYTES`.
 */
export async function spoolUpload({ stream, declaredByteCount }, callback) {
  assertByteCount(declaredByteCount);
  const filePath = path.join(tmpdir(), `fadeline-upload-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    await unlink(filePath);
    await copyToFile(stream, file);
    await callback(() => file.readFile());
  } finally {
    stream.resume();
    await file.close();
  }
}
