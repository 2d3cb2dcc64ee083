import { pinoHttp } from 'pino-http';

import { serializeError } from '../config/logger.js';

/**
 * Logs the method, path, status and duration. Headers, query strings and bodies are never logged.
 * @param {import('pino').Logger} logger
 * @returns {import('express').RequestHandler}
 */
export function createRequestLogging(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}
