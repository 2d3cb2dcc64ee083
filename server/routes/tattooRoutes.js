/**
 * @param {import('express').Express} app
 * @param {import('../services/createServices.js').Services} services
 * @returns {void}
 */
export function addTattooRoutes(app, { tattooService }) {
  app.get('/tattoos', async ({ caller }, response) => {
    response.json({ tattoos: await tattooService.listTattoos(caller) });
  });

  app.post('/tattoos', async ({ caller, body }, response) => {
    response.status(201).json(await tattooService.createTattoo(caller, body));
  });

  app.get('/tattoos/:id', async ({ caller, params }, response) => {
    response.json(await tattooService.getTattoo(caller, params.id));
  });

  app.patch('/tattoos/:id', async ({ caller, params, body }, response) => {
    response.json(await tattooService.updateTattoo(caller, params.id, body));
  });

  app.delete('/tattoos/:id', async ({ caller, params }, response) => {
    await tattooService.deleteTattoo(caller, params.id);
    response.status(204).end();
  });

  app.get('/tattoos/:id/forecast', async ({ caller, params }, response) => {
    response.json(await tattooService.getForecast(caller, params.id));
  });
}
