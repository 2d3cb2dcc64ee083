import { REQUEST_TIMEOUT_MS } from './httpClient';
import { isJpeg, isNoContent } from './responseChecks';

const MAX_UPLOAD_TIMEOUT_MS = 8 * REQUEST_TIMEOUT_MS;

/**
 * @param {import('./httpClient').SendRequest} sendRequest
 * @returns {{
 *   uploadPhoto: (photoKey: string, bytes: Uint8Array) => Promise<void>,
 *   downloadPhoto: (photoKey: string, size: 'full' | 'thumbnail') => Promise<Uint8Array>,
 * }}
 */
export function createMediaApi(sendRequest) {
  // Progress events stop once the socket buffer holds the rest of the body, which a slow link may
  // need more than one timeout to drain. So each timeout doubles that of the photo's next attempt.
  const timeoutMsByPhotoKey = new Map();

  async function uploadPhoto(photoKey, bytes) {
    const timeoutMs = timeoutMsByPhotoKey.get(photoKey) ?? REQUEST_TIMEOUT_MS;
    try {
      await sendRequest({
        method: 'PUT',
        url: `/media/${photoKey}`,
        // axios sends the whole buffer behind a typed array, so the view is copied first.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'image/jpeg' },
        isExpected: isNoContent,
        isTransfer: true,
        timeoutMs,
      });
    } catch (error) {
      if (error.code === 'timeout') {
        timeoutMsByPhotoKey.set(photoKey, Math.min(2 * timeoutMs, MAX_UPLOAD_TIMEOUT_MS));
      }
      throw error;
    }
  }

  async function downloadPhoto(photoKey, size) {
    const body = await sendRequest({
      url: `/media/${photoKey}`,
      params: size === 'thumbnail' ? { size } : undefined,
      // Verify needs the server's bytes, and an HTTP cache would outlive the account's deletion.
      headers: { 'Cache-Control': 'no-cache, no-store' },
      responseType: 'arraybuffer',
      isExpected: isJpeg,
      isTransfer: true,
    });
    return new Uint8Array(body);
  }

  return { uploadPhoto, downloadPhoto };
}
