import { FREE_TATTOO_COUNT } from './limits.js';

/**
 * @param {{proExpiresAt: string | Date | null}} user
 * @param {Date} now
 * @returns {boolean}
 */
export function isProUser({ proExpiresAt }, now) {
  return proExpiresAt !== null && new Date(proExpiresAt) > now;
}

/**
 * @param {{isPro: boolean, tattooCount: number}} account
 * @returns {boolean}
 */
export function canAddTattoo({ isPro, tattooCount }) {
  return isPro || tattooCount < FREE_TATTOO_COUNT;
}

/**
 * Without a subscription, only the oldest tattoo takes new sessions.
 * @param {{isPro: boolean, tattooId: string, oldestTattooId: string}} account
 * @returns {boolean}
 */
export function canAddSession({ isPro, tattooId, oldestTattooId }) {
  return isPro || tattooId === oldestTattooId;
}

/**
 * @template {object} Forecast
 * @param {Forecast} forecast
 * @param {boolean} isPro
 * @returns {Forecast} For a free user, the forecast with every figure but `remaining` set to null.
 */
export function redactForecast(forecast, isPro) {
  if (isPro) return forecast;
  return { ...forecast, k: null, totalSessions: null, completionDate: null, confidence: null };
}
