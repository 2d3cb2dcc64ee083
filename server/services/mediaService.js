import pLimit from 'p-limit';

import * as photoRepository from '../repositories/photoRepository.js';
import { ApiError, requireFound } from './ApiError.js';
import { createThumbnail } from './photoFiles.js';
import { computeSha256 } from './sha256.js';
import { recordTattooChange } from './tattooRevision.js';
import { runWithTattooLock } from './tattooService.js';
import { spoolUpload } from './uploadSpool.js';

/** Uploads that are in memory at a time. It leaves two of libuv's four threads for other work. */
export const UPLOAD_CONCURRENCY = 2;

async function findUploadTarget(db, userId, photoKey) {
  const target = requireFound(await photoRepository.findPhotoKey(db, userId, photoKey), 'photo');
  if (target.isCurrent || target.isStored) return target;
  throw new ApiError(404, 'not_found', 'This photo’s session was removed or has a newer photo.');
}

function assertExpectedBytes(bytes, photoSha256) {
  if (bytes.length === 0) {
    throw new ApiError(400, 'invalid_photo', 'This photo is empty. Take it again.');
  }
  if (computeSha256(bytes) !== photoSha256) {
    const message = 'This photo doesn’t match the one that was saved. It may be incomplete.';
    throw new ApiError(400, 'photo_mismatch', message);
  }
}

/**
 * @param {{pool: import('pg').Pool, bulkPool: import('pg').Pool, analysisService: object}} context
 * @returns {object}
 */
export function createMediaService({ pool, bulkPool, analysisService }) {
  const limitConcurrency = pLimit(UPLOAD_CONCURRENCY);

  async function storePhoto({ userId, tattooId, photoKey, bytes }) {
    const thumbnail = await createThumbnail(bytes);
    await runWithTattooLock(bulkPool, { userId, tattooId }, async (transaction) => {
      // The session may have changed while the bytes were arriving.
      const { sessionId, isStored } = await findUploadTarget(transaction, userId, photoKey);
      if (isStored) return;
      await photoRepository.savePhoto(transaction, { sessionId, photoKey, bytes, thumbnail });
      await analysisService.restartAnalyses(transaction, tattooId, [sessionId]);
      await recordTattooChange(transaction, tattooId);
    });
    analysisService.wakeWorkers();
  }

  return {
    async uploadPhoto({ userId }, photoKey, upload) {
      const { tattooId, photoSha256, isStored } = await findUploadTarget(pool, userId, photoKey);
      await spoolUpload(upload, (readBytes) =>
        limitConcurrency(async () => {
          const bytes = await readBytes();
          assertExpectedBytes(bytes, photoSha256);
          if (!isStored) await storePhoto({ userId, tattooId, photoKey, bytes });
        }),
      );
    },

    async getPhoto({ userId }, photoKey, size) {
      const db = size.isThumbnail ? pool : bulkPool;
      return requireFound(
        await photoRepository.findPhotoBytes(db, userId, photoKey, size),
        'photo',
      );
    },
  };
}
