/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addSessionRoutes(app, { ledgerService, sessionService }) {
  app.get('/tattoos/:id/sessions', async ({ caller, params }, response) => {
    response.json({ sessions: await sessionService.listSessions(caller, params.id) });
  });

  app.post('/tattoos/:id/sessions', async ({ caller, params, body }, response) => {
    response.status(201).json(await ledgerService.createSession(caller, params.id, body));
  });

  app.get('/sessions/:id', async ({ caller, params }, response) => {
    response.json(await sessionService.getSession(caller, params.id));
  });

  app.get('/tattoos/:id/ledger', async ({ caller, params }, response) => {
    response.json({ entries: await ledgerService.listEntries(caller, params.id) });
  });

  app.post('/tattoos/:id/ledger', async ({ caller, params, body }, response) => {
    response.status(201).json(await ledgerService.changeSession(caller, params.id, body));
  });
}
