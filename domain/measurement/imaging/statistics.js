/** Ratio of the standard deviation of a normal distribution to its median absolute deviation. */
const SIGMA_PER_MEDIAN_DEVIATION = 1.4826;
const MAX_SAMPLE_COUNT = 500;

/**
 * @param {ArrayLike<number>} values
 * @returns {number} The arithmetic mean, or 0 when `values` is empty.
 */
export function getMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return values.length > 0 ? sum / values.length : 0;
}

/**
 * Estimates a quantile from at most `MAX_SAMPLE_COUNT` evenly spaced elements of `values`.
 * @param {ArrayLike<number>} values
 * @param {number} fraction 0 to 1.
 * @returns {number} The quantile, or 0 when `values` is empty.
 */
export function estimateQuantile(values, fraction) {
  if (values.length === 0) return 0;
  const samples = new Float32Array(Math.min(values.length, MAX_SAMPLE_COUNT));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = values[Math.floor((index * values.length) / samples.length)];
  }
  return samples.sort()[Math.round(fraction * (samples.length - 1))];
}

/**
 * @param {ArrayLike<number>} absoluteDeviations
 * @returns {number} A standard deviation that outliers do not inflate.
 */
export function estimateSigma(absoluteDeviations) {
  return SIGMA_PER_MEDIAN_DEVIATION * estimateQuantile(absoluteDeviations, 0.5);
}

/**
 * @param {number} value
 * @param {number} min
 * @param {number} max
 * @returns {number} `value` limited to the range from `min` to `max`.
 */
export function clampValue(value, min, max) {
  return value < min ? min : value > max ? max : value;
}
