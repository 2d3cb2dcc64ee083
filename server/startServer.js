import { once } from 'node:events';

import { createApp } from './app.js';
import { migrateDatabase } from './config/databaseSetup.js';
import { StartupError } from './config/StartupError.js';
import { createHttpServer } from './createHttpServer.js';
import { createPhotoAnalyzer } from './jobs/analysis/photoAnalyzer.js';
import { openAnalysisQueue } from './jobs/analysisQueue.js';
import { createPool } from './repositories/database.js';
import { createServices } from './services/createServices.js';
import { UPLOAD_CONCURRENCY } from './services/mediaService.js';

const API_POOL_SIZE = 10;
const DOWNLOAD_CONNECTION_COUNT = 2;
const REQUEST_DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function startListening(httpServer, { port, host }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on port ${port} (${error.code}). Stop the process that uses it, or set PORT.`,
    );
  }
}

/** Lets the requests in progress finish, for a bounded time. */
async function stopListening(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/**
 * Migrates the database, then serves the API and runs the analysis jobs.
 * @param {import('./config/loadConfig.js').Config & {photoAnalyzer?: object}} config
 * @returns {Promise<{port: number, close: () => Promise<void>}>}
 * @throws {StartupError}
 */
export async function startServer(config) {
  const { databaseUrl, logger, analysis } = config;
  await migrateDatabase(config);

  const bulkPoolSize = analysis.concurrency + UPLOAD_CONCURRENCY + DOWNLOAD_CONNECTION_COUNT;
  const pool = createPool({ databaseUrl, logger, size: API_POOL_SIZE });
  const bulkPool = createPool({ databaseUrl, logger, size: bulkPoolSize });
  const analysisQueue = await openAnalysisQueue({ pool: bulkPool, options: analysis, logger });
  const photoAnalyzer =
    config.photoAnalyzer ?? createPhotoAnalyzer({ threadCount: analysis.concurrency });
  const services = createServices({ config, pool, bulkPool, analysisQueue, photoAnalyzer });
  const httpServer = createHttpServer(createApp(config, services));

  async function close() {
    await Promise.all([stopListening(httpServer), analysisQueue.close()]);
    await Promise.all([photoAnalyzer.close(), pool.end(), bulkPool.end()]);
    logger.info('server stopped');
  }

  await startListening(httpServer, config).catch(async (error) => {
    await close();
    throw error;
  });
  analysisQueue.startWorkers(services.analysisService);
  const { port } = httpServer.address();
  logger.info({ port }, 'server listening');
  return { port, close };
}
