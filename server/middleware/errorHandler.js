import { RuleViolation } from '../../domain/RuleViolation.js';
import { ApiError } from '../services/ApiError.js';

/** Codes for the errors of the body parser and the OpenAPI validator. */
const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

/** The validator's own message for an unknown property does not name the property. */
function describeRequestError({ message, errors = [] }) {
  const unknown = errors.find(({ errorCode }) => errorCode?.startsWith('additionalProperties'));
  return unknown ? `request${unknown.path} is not a field of this request` : message;
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof RuleViolation) return new ApiError(400, error.code, error.message);
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    return new ApiError(error.status, code, describeRequestError(error));
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again soon.');
}

/**
 * @param {Error} error
 * @param {import('express').Request} request
 * @param {import('express').Response} response
 * @param {import('express').NextFunction} _next Express recognizes an error handler by its arity.
 * @returns {void}
 */
export function handleError(error, request, response, _next) {
  if (response.headersSent || response.destroyed) {
    request.log.warn({ err: error }, 'response interrupted');
    response.destroy();
    return;
  }

  const { status, code, message, head, retryAfterSeconds } = toApiError(error);
  // The request logger reports `response.err`.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ code, message, head });
}
