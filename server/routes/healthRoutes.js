/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addHealthRoutes(app, { healthService }) {
  app.get('/health', async (_request, response) => {
    response.json(await healthService.getHealth());
  });
}
