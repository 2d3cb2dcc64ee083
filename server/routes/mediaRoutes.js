/**
 * The bytes of a key never change. A client that keeps its own files asks for `no-store`, so that
 * no copy in its HTTP cache outlives a sign-out or a deletion.
 */
function getPhotoCacheControl(requestHeaders) {
  const isStorageRefused = requestHeaders['cache-control']?.includes('no-store');
  return isStorageRefused ? 'no-store' : 'private, max-age=31536000, immutable';
}

/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addMediaRoutes(app, { mediaService }) {
  app.put('/media/:photoKey', async (request, response) => {
    await mediaService.uploadPhoto(request.caller, request.params.photoKey, {
      stream: request,
      declaredByteCount: Number(request.get('Content-Length') ?? 0),
    });
    response.status(204).end();
  });

  app.get('/media/:photoKey', async ({ caller, headers, params, query }, response) => {
    const size = { isThumbnail: query.size === 'thumbnail' };
    const bytes = await mediaService.getPhoto(caller, params.photoKey, size);
    response.set('Cache-Control', getPhotoCacheControl(headers)).vary('Authorization');
    response.type('jpeg').send(bytes);
  });
}
