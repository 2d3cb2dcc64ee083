import { createAccountService } from './accountService.js';
import { createAnalysisService } from './analysisService.js';
import { createAuthService } from './authService.js';
import { createExportService } from './exportService.js';
import { createHealthService } from './healthService.js';
import { createLedgerService } from './ledgerService.js';
import { createMediaService } from './mediaService.js';
import { createRateLimitService } from './rateLimitService.js';
import { createSessionService } from './sessionService.js';
import { createSubscriptionService } from './subscriptionService.js';
import { createTattooService } from './tattooService.js';

/** @typedef {ReturnType<typeof createServices>} Services */

/**
 * @param {{config: import('../config/loadConfig.js').Config, pool: import('pg').Pool,
 *   bulkPool: import('pg').Pool, analysisQueue: object, photoAnalyzer: object}} resources
 *   `bulkPool` carries jobs and full-size photos, so that they cannot exhaust `pool`.
 * @returns {object}
 */
export function createServices(resources) {
  const analysisService = createAnalysisService(resources);
  const rateLimitService = createRateLimitService(resources);
  const context = { ...resources, analysisService, rateLimitService };
  const recordServices = {
    accountService: createAccountService(context),
    sessionService: createSessionService(context),
    tattooService: createTattooService(context),
  };
  return {
    ...recordServices,
    analysisService,
    rateLimitService,
    authService: createAuthService(context),
    exportService: createExportService({ ...context, ...recordServices }),
    healthService: createHealthService(context),
    ledgerService: createLedgerService(context),
    mediaService: createMediaService(context),
    subscriptionService: createSubscriptionService(context),
  };
}
