import { computeForecast } from '../../domain/forecast.js';
import { listForecastSessions, saveForecast } from '../repositories/forecastRepository.js';
import { incrementRevision } from '../repositories/tattooRepository.js';

/**
 * The last step of every write under a tattoo's lock: increments `revision` and recomputes the
 * forecast, so that neither can lag behind the data.
 * @param {import('pg').PoolClient} transaction
 * @param {string} tattooId
 * @returns {Promise<import('../repositories/tattooRepository.js').Tattoo>}
 */
export async function recordTattooChange(transaction, tattooId) {
  const tattoo = await incrementRevision(transaction, tattooId);
  const sessions = await listForecastSessions(transaction, tattooId);
  await saveForecast(transaction, tattooId, computeForecast(sessions, tattoo.goalFadePct));
  return tattoo;
}
