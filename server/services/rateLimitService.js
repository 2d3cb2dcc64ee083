import { createRateLimitStore, deleteRateLimits } from '../repositories/rateLimitRepository.js';
import { ApiError } from './ApiError.js';
import { computeSha256 } from './sha256.js';

/** Separate counters, so that failed sign-ins cannot block the owner's recovery. */
const ACCOUNT_ACTIONS = ['sign_in', 'recovery', 'password_check'];

const getAccountKey = (action, email) => `${action}:${computeSha256(email)}`;

async function consumePoint(store, key) {
  try {
    await store.consume(key);
  } catch (rejection) {
    if (rejection instanceof Error) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const delayText = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    throw new ApiError(429, 'rate_limited', `Too many attempts. Try again in ${delayText}.`, {
      retryAfterSeconds,
    });
  }
}

/**
 * The counters are rows in PostgreSQL, so every instance shares them.
 * @param {{pool: import('pg').Pool, config: import('../config/loadConfig.js').Config}} context
 * @returns {object}
 */
export function createRateLimitService({ pool, config }) {
  const { windowSeconds, perAddress, perAccount } = config.rateLimits;
  const addressStore = createRateLimitStore(pool, { points: perAddress, windowSeconds });
  const accountStore = createRateLimitStore(pool, { points: perAccount, windowSeconds });

  return {
    countAddressRequest: (address) =>
      consumePoint(addressStore, `address:${computeSha256(address)}`),

    /** Counts before `attempt` runs, so that parallel guesses count too. Success resets the count. */
    async limitAccountAttempt(action, email, attempt) {
      const key = getAccountKey(action, email);
      await consumePoint(accountStore, key);
      const result = await attempt();
      await deleteRateLimits(pool, [key]);
      return result;
    },

    clearAccountCounters: (db, email) =>
      deleteRateLimits(
        db,
        ACCOUNT_ACTIONS.map((action) => getAccountKey(action, email)),
      ),
  };
}
