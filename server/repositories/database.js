import pg from 'pg';

/** @typedef {import('pg').Pool | import('pg').ClientBase} Queryable */

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the row locks of an instance that vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const types = new pg.TypeOverrides();
// The default parser returns local midnight, which is a different day in some time zones.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map();

/**
 * @param {{databaseUrl: string, size: number, logger: import('pino').Logger}} options
 * @returns {import('pg').Pool}
 */
export function createPool({ databaseUrl, size, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool re-emits the errors of idle
  // clients only, so the clients' listener does the logging.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}

/**
 * Runs `text` as a prepared statement, which each connection parses and plans once.
 * @param {Queryable} db
 * @param {string} text Constant SQL.
 * @param {unknown[]} [values]
 * @returns {Promise<object[]>}
 */
export async function queryRows(db, text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const { rows } = await db.query({ name: statementNames.get(text), text, values });
  return rows;
}

/**
 * @param {Queryable} db
 * @param {string} text Constant SQL.
 * @param {unknown[]} [values]
 * @returns {Promise<object | undefined>} The first row.
 */
export async function queryRow(db, text, values) {
  const [row] = await queryRows(db, text, values);
  return row;
}

/**
 * @template Result
 * @param {import('pg').Pool} pool
 * @param {(transaction: import('pg').PoolClient) => Promise<Result>} callback
 * @returns {Promise<Result>} Resolves after the commit. A rejected callback rolls back.
 */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let connectionError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((rollbackError) => (connectionError = rollbackError));
    throw error;
  } finally {
    client.release(connectionError);
  }
}

/**
 * @param {Queryable} db
 * @returns {Promise<void>} Rejects when the database does not answer.
 */
export async function pingDatabase(db) {
  await queryRow(db, 'SELECT 1');
}
