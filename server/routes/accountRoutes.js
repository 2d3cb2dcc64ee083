import { createAddressRateLimit } from '../middleware/addressRateLimit.js';

/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addAccountRoutes(app, services) {
  const { accountService, exportService, subscriptionService } = services;
  const limitAddress = createAddressRateLimit(services);

  app.get('/me', async ({ caller }, response) => {
    response.json(await accountService.getUser(caller));
  });

  app.delete('/me', async ({ caller }, response) => {
    await accountService.deleteUser(caller);
    response.status(204).end();
  });

  app.post('/me/accept-disclaimer', async ({ caller }, response) => {
    response.json(await accountService.acceptDisclaimer(caller));
  });

  app.post('/me/subscription', async ({ caller, body }, response) => {
    response.json(await subscriptionService.submitReceipt(caller, body));
  });

  app.post('/me/password', limitAddress, async ({ caller, body }, response) => {
    await accountService.changePassword(caller, body);
    response.status(204).end();
  });

  app.post('/me/recovery-code', limitAddress, async ({ caller, body }, response) => {
    response.json(await accountService.createRecoveryCode(caller, body));
  });

  app.get('/me/export', async ({ caller }, response) => {
    await exportService.writeArchive(caller, response.attachment('fadeline-data.zip'));
  });
}
