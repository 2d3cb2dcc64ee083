import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { queryRow } from './database.js';

/**
 * @param {import('pg').Pool} pool
 * @param {{points: number, windowSeconds: number}} limit
 * @returns {RateLimiterPostgres} A limiter whose keys are stored without a prefix.
 */
export function createRateLimitStore(pool, { points, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: '',
    points,
    duration: windowSeconds,
  });
}

/**
 * @param {import('./database.js').Queryable} db
 * @param {string[]} keys
 * @returns {Promise<void>}
 */
export async function deleteRateLimits(db, keys) {
  await queryRow(db, 'DELETE FROM rate_limits WHERE key = ANY($1)', [keys]);
}
