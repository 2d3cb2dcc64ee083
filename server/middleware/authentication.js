import { requireSignedIn } from '../services/ApiError.js';

/** Every other path requires a token. */
const PUBLIC_PATHS = new Set([
  '/health',
  '/auth/register',
  '/auth/login',
  '/auth/platform',
  '/auth/recover',
]);

/**
 * @param {import('../services/createServices.js').Services} services
 * @returns {import('express').RequestHandler} Middleware that sets `request.caller`.
 */
export function createAuthentication({ authService }) {
  return async (request, _response, next) => {
    if (!PUBLIC_PATHS.has(request.path)) {
      const [, token] = requireSignedIn(request.headers.authorization?.match(/^Bearer +(\S+)$/i));
      request.caller = await authService.authenticateToken(token);
    }
    next();
  };
}
