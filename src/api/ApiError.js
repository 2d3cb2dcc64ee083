const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** A request that the API did not acknowledge. */
export class ApiError extends Error {
  /**
   * @param {{status?: number | null, code: string, message: string}} fields `status` is null when
   *   the API did not answer; `code` is then `network_error`, `timeout` or `invalid_response`.
   */
  constructor({ status = null, code, message }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/**
 * @param {unknown} error
 * @returns {boolean} Whether the API refused the request itself, so that repeating it is useless.
 */
export function isRefusal(error) {
  if (!(error instanceof ApiError) || error.status === null) return false;
  const { status } = error;
  return status < 500 && status !== 401 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/**
 * @template Result
 * @param {Promise<Result>} request
 * @returns {Promise<Result | null>} Null when the API answers 404.
 */
export async function mapNotFoundToNull(request) {
  try {
    return await request;
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}
