import express from 'express';
import helmet from 'helmet';

import { createAuthentication } from './middleware/authentication.js';
import { handleError } from './middleware/errorHandler.js';
import { createOpenApiValidation } from './middleware/openApiValidation.js';
import { createRequestLogging } from './middleware/requestLogging.js';
import { addAccountRoutes } from './routes/accountRoutes.js';
import { addAuthRoutes } from './routes/authRoutes.js';
import { addHealthRoutes } from './routes/healthRoutes.js';
import { addMediaRoutes } from './routes/mediaRoutes.js';
import { addSessionRoutes } from './routes/sessionRoutes.js';
import { addTattooRoutes } from './routes/tattooRoutes.js';

function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/**
 * @param {import('./config/loadConfig.js').Config} config
 * @param {import('./services/createServices.js').Services} services
 * @returns {import('express').Express}
 */
export function createApp(config, services) {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Records are never cached and photos are immutable, so no client revalidates.
  app.set('etag', false);

  app.use(createRequestLogging(config.logger), helmet(), disableCaching, ...config.middleware);
  app.use(createAuthentication(services), createOpenApiValidation(config));

  addTattooRoutes(app, services);
  addSessionRoutes(app, services);
  addMediaRoutes(app, services);
  addAccountRoutes(app, services);
  addAuthRoutes(app, services);
  addHealthRoutes(app, services);

  app.use(handleError);
  return app;
}
