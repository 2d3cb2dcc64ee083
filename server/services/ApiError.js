/** A refusal that the error handler sends as `{code, message}`. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message In the user's words if the app can cause it, since the app shows it.
   * @param {{head?: import('../../domain/ledger.js').LedgerHead, retryAfterSeconds?: number,
   *   cause?: unknown}} [details]
   */
  constructor(status, code, message, { head, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.head = head;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * @template Row
 * @param {Row | undefined} row The result of a query that filters by owner.
 * @param {'tattoo' | 'session' | 'photo'} resourceName
 * @returns {Row}
 * @throws {ApiError} 404, the same for a missing resource and for another user's.
 */
export function requireFound(row, resourceName) {
  if (row) return row;
  throw new ApiError(404, 'not_found', `We couldn’t find that ${resourceName} in your account.`);
}

/**
 * @template Row
 * @param {Row | undefined} row A token or user row.
 * @returns {Row}
 * @throws {ApiError} 401, which signs the app out.
 */
export function requireSignedIn(row) {
  if (row) return row;
  throw new ApiError(401, 'unauthorized', 'You’ve been signed out. Sign in again to continue.');
}

/**
 * @param {string} parameterName
 * @param {string} id
 * @returns {ApiError}
 */
export function createIdConflictError(parameterName, id) {
  return new ApiError(409, 'id_conflict', `${parameterName} ${id} is in use with other content`);
}
