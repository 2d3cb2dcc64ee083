import { findLatestMeasuredSession } from '../../domain/progress';

/** The whole document is one string in memory, so its photo count is fixed. */
const MAX_THUMBNAIL_COUNT = 24;

/**
 * @typedef {import('../stores/tattooView').SessionView} SessionView
 * @typedef {object} ReportPhotos Every `uri` is a data URI, or null for a photo that doesn't exist.
 * @property {{session: SessionView, uri: string | null}[]} featured The baseline and the latest
 *   measured session, at full size.
 * @property {Map<string, string | null>} thumbnails By session id.
 */

/** Returns at most `maxCount` evenly spaced items, including the first and the last. */
function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}

/**
 * @param {SessionView[]} sessions By index.
 * @param {(photoKey: string, size: 'full' | 'thumbnail') => Promise<string>} getPhotoDataUri
 * @returns {Promise<ReportPhotos>} Rejects if a photo that exists can't be fetched, so that a poor
 *   connection never yields a report with gaps.
 */
export async function loadReportPhotos(sessions, getPhotoDataUri) {
  async function loadPhoto(session, size) {
    try {
      return await getPhotoDataUri(session.photoKey, size);
    } catch (error) {
      if (error.status === 404 || error.code === 'photo_missing') return null;
      throw error;
    }
  }

  const featuredSessions = [sessions[0], findLatestMeasuredSession(sessions.slice(1))].filter(
    Boolean,
  );
  const [featured, thumbnails] = await Promise.all([
    Promise.all(
      featuredSessions.map(async (session) => ({ session, uri: await loadPhoto(session, 'full') })),
    ),
    Promise.all(
      sampleEvenly(sessions, MAX_THUMBNAIL_COUNT).map(async (session) => [
        session.id,
        await loadPhoto(session, 'thumbnail'),
      ]),
    ),
  ]);
  return { featured, thumbnails: new Map(thumbnails) };
}
