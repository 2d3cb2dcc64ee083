/** The bytes of a key never change. `Vary` keeps them from the next account on a shared phone. */
const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'private, max-age=31536000, immutable',
};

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

  app.get('/media/:photoKey', async ({ caller, params, query }, response) => {
    const size = { isThumbnail: query.size === 'thumbnail' };
    const bytes = await mediaService.getPhoto(caller, params.photoKey, size);
    response.set(PHOTO_HEADERS).vary('Authorization').send(bytes);
  });
}
