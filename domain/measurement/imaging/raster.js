import { clampValue } from './statistics.js';
import { composeTransforms, createScaling, decomposeTransform } from './transform.js';

/**
 * A single-channel image in row-major order.
 * @typedef {{values: Float32Array, width: number, height: number}} Raster
 * @typedef {{width: number, height: number}} Size
 * @typedef {import('./transform.js').Transform} Transform
 * @typedef {import('./transform.js').Rect} Rect
 */

/**
 * @param {Size} size
 * @returns {Raster} A raster of zeros.
 */
export function createRaster({ width, height }) {
  return { values: new Float32Array(width * height), width, height };
}

/**
 * Interpolates bilinearly. Coordinates outside the raster read its nearest edge.
 * @param {Raster} raster
 * @param {number} x
 * @param {number} y
 * @returns {number}
 */
export function sampleRaster({ values, width, height }, x, y) {
  const column = clampValue(x - 0.5, 0, width - 1);
  const row = clampValue(y - 0.5, 0, height - 1);
  const left = column | 0;
  const top = row | 0;
  const index = top * width + left;
  const right = column > left ? 1 : 0;
  const below = row > top ? index + width : index;
  const upper = values[index] + (column - left) * (values[index + right] - values[index]);
  const lower = values[below] + (column - left) * (values[below + right] - values[below]);
  return upper + (row - top) * (lower - upper);
}

/**
 * Averages square blocks of pixels. Incomplete blocks at the right and bottom are dropped.
 * @param {Raster} raster
 * @param {number} factor The integer side of a block.
 * @returns {Raster}
 */
export function shrinkRaster({ values, width, height }, factor) {
  const output = createRaster({
    width: Math.floor(width / factor),
    height: Math.floor(height / factor),
  });
  const sums = output.values;
  const columnCount = output.width;
  const sampleWeight = 1 / (factor * factor);
  for (let y = 0; y < output.height * factor; y++) {
    const offset = Math.floor(y / factor) * columnCount;
    for (let x = 0, index = y * width; x < columnCount; x++) {
      let sum = 0;
      for (let step = 0; step < factor; step++) sum += values[index++];
      sums[offset + x] += sum * sampleWeight;
    }
  }
  return output;
}

/**
 * Resamples a raster. A source that is much finer than the output is averaged down first.
 * @param {Raster} source
 * @param {Transform} outputToSource
 * @param {Size} size
 * @returns {Raster}
 */
export function warpRaster(source, outputToSource, { width, height }) {
  const { scale } = decomposeTransform(outputToSource);
  const factor = clampValue(Math.round(scale), 1, Math.min(source.width, source.height));
  const input = factor > 1 ? shrinkRaster(source, factor) : source;
  const { xx, xy, yx, yy, tx, ty } = composeTransforms(createScaling(1 / factor), outputToSource);
  const values = new Float32Array(width * height);
  for (let row = 0, index = 0; row < height; row++) {
    let x = xx / 2 + xy * (row + 0.5) + tx;
    let y = yx / 2 + yy * (row + 0.5) + ty;
    for (let column = 0; column < width; column++, x += xx, y += yx) {
      values[index++] = sampleRaster(input, x, y);
    }
  }
  return { values, width, height };
}

/** Applies a moving average to each row and transposes, so that two calls blur both axes. */
function blurRowsAndTranspose({ values, width, height }, radius) {
  const output = new Float32Array(values.length);
  const sampleWeight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += values[clampValue(first + x, first, last)];
    for (let index = first, target = y; index <= last; index++, target += height) {
      output[target] = sum * sampleWeight;
      sum += values[Math.min(index + radius + 1, last)] - values[Math.max(index - radius, first)];
    }
  }
  return { values: output, width: height, height: width };
}

/**
 * @param {Raster} raster
 * @param {number} radius In whole pixels.
 * @returns {Raster} The box blur of `raster`.
 */
export function blurRaster(raster, radius) {
  return blurRowsAndTranspose(blurRowsAndTranspose(raster, radius), radius);
}

/**
 * @param {Raster} minuend
 * @param {Raster} subtrahend
 * @returns {Raster}
 */
export function subtractRasters(minuend, subtrahend) {
  const output = createRaster(minuend);
  for (let index = 0; index < output.values.length; index++) {
    output.values[index] = minuend.values[index] - subtrahend.values[index];
  }
  return output;
}

/**
 * @param {Size} size
 * @param {Rect} rect In pixels.
 * @returns {number[]} The indexes of the pixels whose centers lie in `rect`; at least one.
 */
export function getRectIndexes({ width, height }, { x, y, w, h }) {
  const left = clampValue(Math.round(x), 0, width - 1);
  const top = clampValue(Math.round(y), 0, height - 1);
  const right = clampValue(Math.round(x + w), left + 1, width);
  const bottom = clampValue(Math.round(y + h), top + 1, height);
  const indexes = [];
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) indexes.push(row * width + column);
  }
  return indexes;
}
