import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './devDatabase.js';

/**
 * Creates an empty database with a random name, on the server that `DATABASE_URL` points to.
 * @returns {Promise<{databaseUrl: string, drop: () => Promise<void>}>}
 */
export async function createThrowawayDatabase() {
  const databaseName = `fadeline_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}
