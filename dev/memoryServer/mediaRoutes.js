import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { decodePhoto, resetMeasurement } from './analysis.js';
import { HttpError, requireRow } from './HttpError.js';
import { computeSha256, requireTattoo } from './rows.js';

function assertValidPhoto(bytes, photoSha256) {
  if (bytes?.length > MAX_PHOTO_BYTES) {
    throw new HttpError(413, 'photo_too_large', 'This photo is too large. Choose a smaller one.');
  }
  if (bytes?.length > 0 && computeSha256(bytes) !== photoSha256) {
    throw new HttpError(400, 'photo_mismatch', 'This photo doesn’t match the one that was saved.');
  }
  try {
    decodePhoto(bytes);
  } catch {
    throw new HttpError(400, 'invalid_photo', 'This file isn’t a JPEG photo. Take it again.');
  }
}

/**
 * @param {import('./rows.js').Rows} rows
 * @returns {import('./createMemoryServer.js').Routes}
 */
export function createMediaRoutes(rows) {
  function requirePhoto(user, photoKey) {
    const photo = rows.photos.find((row) => row.photoKey === photoKey);
    return { photo, tattoo: requireTattoo(rows, user, photo?.tattooId) };
  }

  return {
    'PUT /media/:id': ({ user, id: photoKey, body: bytes }) => {
      const { photo, tattoo } = requirePhoto(user, photoKey);
      const session = rows.sessions.find(({ id }) => id === photo.sessionId);
      requireRow(photo.bytes || (!session.isVoid && session.photoKey === photoKey));
      assertValidPhoto(bytes, photo.photoSha256);
      if (photo.bytes) return [204];

      for (const row of rows.photos) if (row.sessionId === session.id) row.bytes = null;
      photo.bytes = bytes;
      resetMeasurement(rows, session);
      tattoo.revision += 1;
      return [204];
    },

    // The full photo also serves as the thumbnail.
    'GET /media/:id': ({ user, id: photoKey }) => [
      200,
      requireRow(requirePhoto(user, photoKey).photo.bytes),
      'image/jpeg',
    ],
  };
}
