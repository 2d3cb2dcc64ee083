import { availableParallelism } from 'node:os';

import dotenv from 'dotenv';

import { createIdentityProviders } from './identityProviders.js';
import { createLogger, LOG_LEVELS } from './logger.js';
import { StartupError } from './StartupError.js';

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {number} port 0 selects a free port.
 * @property {string} [host] Default: every interface.
 * @property {number} trustedProxyCount
 * @property {import('pino').Logger} logger
 * @property {number} bcryptCost
 * @property {{windowSeconds: number, perAddress: number, perAccount: number}} rateLimits
 * @property {import('../jobs/analysisQueue.js').AnalysisOptions} analysis
 * @property {Map<string, import('./identityProviders.js').IdentityProvider>} identityProviders
 * @property {Map<string, import('../services/subscriptionService.js').ReceiptVerifier>}
 *   receiptVerifiers By store name.
 * @property {import('express').RequestHandler[]} middleware Mounted before the API.
 * @property {boolean} validateResponses
 */

const DEFAULT_PORT = 4000;
/** An analysis decodes two photos at once, and must leave cores for requests and uploads. */
const DEFAULT_ANALYSIS_CONCURRENCY = Math.min(4, Math.ceil(availableParallelism() / 4));

function parseInteger(environment, name, { min, max, defaultValue }) {
  if (!environment[name]) return defaultValue;
  const value = Number(environment[name]);
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new StartupError(
    `${name} must be an integer from ${min} to ${max}, got "${environment[name]}".`,
  );
}

function parseDatabaseUrl({ DATABASE_URL: url = '' }) {
  if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url)) return url;
  throw new StartupError(
    'Set DATABASE_URL to a URL such as postgres://user:password@host:5432/fadeline (see server/.env.example).',
  );
}

function parseLogLevel({ LOG_LEVEL: level }) {
  if (!level) return 'info';
  if (LOG_LEVELS.includes(level)) return level;
  throw new StartupError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}, got "${level}".`);
}

const parseList = (text = '') => text.split(/[\s,]+/).filter(Boolean);

/** @returns {Record<string, string>} The process environment, with server/.env as its defaults. */
export function readEnvironment() {
  dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env;
}

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {Config} The production configuration.
 * @throws {StartupError}
 */
export function loadConfig(environment) {
  return {
    databaseUrl: parseDatabaseUrl(environment),
    port: parseInteger(environment, 'PORT', { min: 0, max: 65535, defaultValue: DEFAULT_PORT }),
    host: environment.LISTEN_HOST || undefined,
    trustedProxyCount: parseInteger(environment, 'TRUSTED_PROXY_COUNT', {
      min: 0,
      max: 10,
      defaultValue: 0,
    }),
    logger: createLogger(parseLogLevel(environment)),
    bcryptCost: 12,
    rateLimits: { windowSeconds: 15 * 60, perAddress: 1000, perAccount: 20 },
    analysis: {
      concurrency: parseInteger(environment, 'ANALYSIS_CONCURRENCY', {
        min: 1,
        max: 32,
        defaultValue: DEFAULT_ANALYSIS_CONCURRENCY,
      }),
      jobTimeoutSeconds: 20,
      maintenanceIntervalSeconds: 5,
      retryDelaySeconds: 2,
    },
    identityProviders: createIdentityProviders({
      apple: parseList(environment.APPLE_CLIENT_IDS),
      google: parseList(environment.GOOGLE_CLIENT_IDS),
    }),
    receiptVerifiers: new Map(),
    middleware: [],
    validateResponses: false,
  };
}
