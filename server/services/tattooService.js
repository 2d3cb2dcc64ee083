import { canAddTattoo, redactForecast } from '../../domain/entitlements.js';
import { computeKirbyDesaiScore } from '../../domain/kirbyDesai.js';
import { toCanonicalJson } from '../../domain/ledger.js';
import { MAX_TATTOO_COUNT } from '../../domain/limits.js';
import { assertNoFieldErrors, RuleViolation } from '../../domain/RuleViolation.js';
import { TATTOO_DEFAULTS, TATTOO_FIELDS } from '../../domain/tattoo.js';
import { validateTattoo } from '../../domain/validation.js';
import { runTransaction } from '../repositories/database.js';
import { findForecast } from '../repositories/forecastRepository.js';
import * as tattooRepository from '../repositories/tattooRepository.js';
import { lockUser } from '../repositories/userRepository.js';
import { ApiError, createIdConflictError, requireFound, requireSignedIn } from './ApiError.js';
import { computeSha256 } from './sha256.js';
import { recordTattooChange } from './tattooRevision.js';

/** Drops the fields that the server owns, such as `kdScore`, which a client may send along. */
function parseTattoo(source) {
  const fields = Object.fromEntries(TATTOO_FIELDS.map((field) => [field, source[field]]));
  fields.id = source.id.toLowerCase();
  assertNoFieldErrors(validateTattoo(fields));
  return { ...fields, name: fields.name.trim(), kdScore: computeKirbyDesaiScore(fields) };
}

function assertTattooCanBeAdded({ isPro }, tattooCount) {
  if (!canAddTattoo({ isPro, tattooCount })) {
    throw new ApiError(403, 'subscription_required', 'Subscribe to track more than one tattoo.');
  }
  if (tattooCount >= MAX_TATTOO_COUNT) {
    throw new RuleViolation('limit_exceeded', `An account can hold ${MAX_TATTOO_COUNT} tattoos.`);
  }
}

/**
 * @template Result
 * @param {import('pg').Pool} pool
 * @param {{userId: string, tattooId: string}} owner
 * @param {(transaction: import('pg').PoolClient,
 *   tattoo: import('../repositories/tattooRepository.js').Tattoo) => Promise<Result>} callback
 * @returns {Promise<Result>} The result of `callback`, run in a transaction that holds the lock.
 * @throws {ApiError} 404 unless the tattoo belongs to `userId`.
 */
export function runWithTattooLock(pool, { userId, tattooId }, callback) {
  return runTransaction(pool, async (transaction) => {
    const tattoo = await tattooRepository.lockTattoo(transaction, userId, tattooId);
    return callback(transaction, requireFound(tattoo, 'tattoo'));
  });
}

/**
 * @param {{pool: import('pg').Pool, analysisService: object}} context
 * @returns {object}
 */
export function createTattooService({ pool, analysisService }) {
  return {
    listTattoos: ({ userId }) => tattooRepository.listTattoos(pool, userId),

    getTattoo: async ({ userId }, tattooId) =>
      requireFound(await tattooRepository.findTattoo(pool, userId, tattooId), 'tattoo'),

    async getForecast({ userId, isPro }, tattooId) {
      const forecast = requireFound(await findForecast(pool, userId, tattooId), 'tattoo');
      return redactForecast(forecast, isPro);
    },

    async createTattoo(caller, requestFields) {
      const { userId } = caller;
      const fields = parseTattoo({ ...TATTOO_DEFAULTS, ...requestFields });
      const tattoo = { ...fields, userId, creationHash: computeSha256(toCanonicalJson(fields)) };
      return runTransaction(pool, async (transaction) => {
        // The user's lock serializes the count and the insert across instances.
        requireSignedIn(await lockUser(transaction, userId));
        const storedTattoo = await tattooRepository.findTattooByCreation(transaction, tattoo);
        if (storedTattoo) return storedTattoo;

        const tattooIds = await tattooRepository.listTattooIds(transaction, userId);
        assertTattooCanBeAdded(caller, tattooIds.filter((id) => id !== tattoo.id).length);
        if (!(await tattooRepository.insertTattoo(transaction, tattoo))) {
          throw createIdConflictError('id', tattoo.id);
        }
        return recordTattooChange(transaction, tattoo.id);
      });
    },

    updateTattoo: ({ userId }, tattooId, changes) =>
      runWithTattooLock(pool, { userId, tattooId }, async (transaction, tattoo) => {
        const changedTattoo = parseTattoo({ ...tattoo, ...changes, id: tattoo.id });
        if (TATTOO_FIELDS.every((field) => changedTattoo[field] === tattoo[field])) return tattoo;
        await tattooRepository.updateTattoo(transaction, changedTattoo);
        return recordTattooChange(transaction, tattooId);
      }),

    deleteTattoo: ({ userId }, tattooId) =>
      runWithTattooLock(pool, { userId, tattooId }, async (transaction, tattoo) => {
        await analysisService.cancelJobs(transaction, [tattoo]);
        await tattooRepository.deleteTattoo(transaction, tattooId);
      }),
  };
}
