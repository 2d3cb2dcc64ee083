import { pingDatabase } from '../repositories/database.js';
import { ApiError } from './ApiError.js';

/**
 * @param {{pool: import('pg').Pool}} context
 * @returns {object}
 */
export function createHealthService({ pool }) {
  return {
    async getHealth() {
      await pingDatabase(pool).catch((cause) => {
        throw new ApiError(503, 'database_unavailable', 'The database does not answer', { cause });
      });
      return { status: 'ok' };
    },
  };
}
