/**
 * @param {import('../services/createServices.js').Services} services
 * @returns {import('express').RequestHandler} Middleware for the routes that check or hash a secret.
 */
export function createAddressRateLimit({ rateLimitService }) {
  return async (request, _response, next) => {
    // `ip` is undefined once the client has disconnected.
    await rateLimitService.countAddressRequest(request.ip ?? '');
    next();
  };
}
