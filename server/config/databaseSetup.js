import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { StartupError } from './StartupError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;

function createConnectionError(cause, { host, port }) {
  // A `DatabaseError` comes from a running server, such as for a wrong password or database name.
  const remedy = cause instanceof pg.DatabaseError ? 'Correct' : 'Start it, or set';
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}:${port} (${cause.message || cause.code}). ${remedy} DATABASE_URL in the environment or server/.env.`,
    { cause },
  );
}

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
    throw createConnectionError(error, client);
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
 * @throws {StartupError}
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
    }).catch((cause) => {
      throw new StartupError(
        `Cannot migrate the database (${cause.message.split('\n')[0]}). The user in DATABASE_URL must be able to create schemas and tables.`,
        { cause },
      );
    }),
  );
}
