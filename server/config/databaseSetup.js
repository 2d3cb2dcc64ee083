import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { StartupError } from './StartupError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * Runs `callback` on a dedicated connection.
 * @template Result
 * @param {string} databaseUrl
 * @param {(client: import('pg').Client) => Promise<Result>} callback
 * @returns {Promise<Result>}
 * @throws {StartupError} When the connection fails. Its `cause` is the driver's error.
 */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL in server/.env.`,
      { cause: error },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/**
 * Applies pending migrations. Instances that start together wait on an advisory lock.
 * @param {{databaseUrl: string, logger: import('pino').Logger}} config
 * @returns {Promise<void>}
 */
export async function migrateDatabase({ databaseUrl, logger }) {
  await runWithClient(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    }),
  );
}
