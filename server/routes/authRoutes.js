import { createAddressRateLimit } from '../middleware/addressRateLimit.js';

/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addAuthRoutes(app, services) {
  const { authService } = services;
  const limitAddress = createAddressRateLimit(services);

  app.post('/auth/register', limitAddress, async ({ body }, response) => {
    response.status(201).json(await authService.registerUser(body));
  });

  app.post('/auth/login', limitAddress, async ({ body }, response) => {
    response.json(await authService.signIn(body));
  });

  app.post('/auth/platform', limitAddress, async ({ body }, response) => {
    response.json(await authService.signInWithPlatform(body));
  });

  app.post('/auth/recover', limitAddress, async ({ body }, response) => {
    response.json(await authService.recoverAccount(body));
  });

  app.post('/auth/logout', async ({ caller }, response) => {
    await authService.signOut(caller);
    response.status(204).end();
  });
}
