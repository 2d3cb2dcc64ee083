import cors from 'cors';

import { loadConfig, readEnvironment } from '../config/loadConfig.js';
import { startServer } from '../startServer.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './devDatabase.js';
import { verifyFakeReceipt } from './fakeReceiptVerifier.js';
import { createLocalIdentityProvider } from './localIdentityProvider.js';

const MIN_BCRYPT_COST = 4;
const DEV_RATE_LIMITS = { windowSeconds: 60, perAddress: 100_000, perAccount: 1000 };

/**
 * Starts the real server with the fake store, the local identity provider and CORS for the browser
 * preview. It creates the database if needed, and seeds nothing.
 * @param {Partial<import('../config/loadConfig.js').Config>} [overrides] Usually `databaseUrl` and
 *   `port`; port 0 selects a free one.
 * @returns {Promise<{url: string, port: number, close: () => Promise<void>}>}
 */
export async function startDevServer({ databaseUrl = getDevDatabaseUrl(), ...overrides } = {}) {
  const config = loadConfig({ LOG_LEVEL: 'warn', ...readEnvironment(), DATABASE_URL: databaseUrl });
  await createDatabaseIfMissing(databaseUrl);
  const { identityProviders, router } = await createLocalIdentityProvider();
  const server = await startServer({
    ...config,
    bcryptCost: MIN_BCRYPT_COST,
    rateLimits: DEV_RATE_LIMITS,
    identityProviders,
    receiptVerifiers: new Map([['dev', verifyFakeReceipt]]),
    middleware: [cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }), router],
    ...overrides,
    analysis: { ...config.analysis, ...overrides.analysis },
  });
  return { ...server, url: `http://127.0.0.1:${server.port}` };
}
