import { clampValue } from './imaging/statistics.js';

/** A baseline with less contrast than this, in L*, cannot be measured. */
export const MIN_BASELINE_CONTRAST = 5;

/**
 * @param {number} contrast
 * @param {number} baselineContrast
 * @returns {number} The fade in percent, from 0 to 100, rounded to one decimal place.
 */
export function getFadePct(contrast, baselineContrast) {
  return Math.round(10 * clampValue(100 * (1 - contrast / baselineContrast), 0, 100)) / 10;
}
