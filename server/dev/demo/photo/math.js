/**
 * @param {number} start
 * @param {number} end
 * @param {number} fraction 0 returns `start`, 1 returns `end`.
 * @returns {number}
 */
export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

/**
 * @param {number} lowerEdge
 * @param {number} upperEdge
 * @param {number} value
 * @returns {number} 0 below `lowerEdge`, 1 above `upperEdge`, and a Hermite curve between them.
 */
export function computeSmoothstep(lowerEdge, upperEdge, value) {
  const fraction = (value - lowerEdge) / (upperEdge - lowerEdge);
  if (fraction <= 0) return 0;
  if (fraction >= 1) return 1;
  return fraction * fraction * (3 - 2 * fraction);
}

/**
 * Evaluates a Catmull-Rom spline through evenly spaced values.
 * @param {number[]} values
 * @param {number} fraction Position along the spline, clamped to 0-1.
 * @returns {number}
 */
export function interpolateSpline(values, fraction) {
  const lastIndex = values.length - 1;
  const position = Math.min(Math.max(fraction, 0), 1) * lastIndex;
  const index = Math.min(Math.floor(position), lastIndex - 1);
  const t = position - index;
  const start = values[index];
  const end = values[index + 1];
  const startSlope = (end - (values[index - 1] ?? 2 * start - end)) / 2;
  const endSlope = ((values[index + 2] ?? 2 * end - start) - start) / 2;
  return (
    interpolateLinear(start, end, computeSmoothstep(0, 1, t)) +
    t * (1 - t) * (startSlope * (1 - t) - endSlope * t)
  );
}

/**
 * @param {ArrayLike<number>} data Row-major samples.
 * @param {number} index Index of the top-left sample.
 * @param {number} columnStride
 * @param {number} rowStride
 * @param {number} fractionX
 * @param {number} fractionY
 * @returns {number}
 */
export function sampleBilinear(data, index, columnStride, rowStride, fractionX, fractionY) {
  const lowerIndex = index + rowStride;
  const upper = data[index] + (data[index + columnStride] - data[index]) * fractionX;
  const lower = data[lowerIndex] + (data[lowerIndex + columnStride] - data[lowerIndex]) * fractionX;
  return upper + (lower - upper) * fractionY;
}
