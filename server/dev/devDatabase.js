import pg from 'pg';

import { runWithClient } from '../config/databaseSetup.js';
import { readEnvironment } from '../config/loadConfig.js';
import { StartupError } from '../config/StartupError.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fadeline';
const UNDEFINED_DATABASE_CODE = '3D000';
/** Two processes that create one database together get either of these. */
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

/** @returns {string} `DATABASE_URL`, or the conventional local one. */
export function getDevDatabaseUrl() {
  return readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
}

/**
 * @param {string} databaseUrl
 * @param {string} databaseName
 * @returns {string} The URL of another database on the same server.
 */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function runOnServer(databaseUrl, createStatement) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(createStatement(pg.escapeIdentifier(databaseName))),
  );
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, async () => {});
  } catch (connectionError) {
    if (connectionError.cause?.code !== UNDEFINED_DATABASE_CODE) throw connectionError;
    await runOnServer(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    ).catch((error) => {
      if (DUPLICATE_DATABASE_CODES.includes(error.code)) return;
      throw new StartupError(
        `Cannot create the database (${error.message}). Create it, or give the user in DATABASE_URL the CREATEDB attribute.`,
        { cause: error },
      );
    });
  }
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function dropDatabase(databaseUrl) {
  await runOnServer(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
