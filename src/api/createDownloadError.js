import { ApiError } from './ApiError';

/**
 * For downloads that stream to a file, where the error body can't be read.
 * @param {number | null} status Null when the response did not arrive or was cut off.
 * @returns {ApiError}
 */
export function createDownloadError(status) {
  const codesByStatus = { 401: 'unauthorized' };
  return new ApiError({
    status,
    code: status === null ? 'network_error' : (codesByStatus[status] ?? 'download_refused'),
    message: 'The download isn’t available right now. Please try again later.',
  });
}
