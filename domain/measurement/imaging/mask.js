import { getRectIndexes } from './raster.js';

/**
 * A mask holds 0 or 1 for each pixel of a raster, in the same order.
 * @typedef {Uint8Array} Mask
 * @typedef {import('./raster.js').Size} Size
 */

/**
 * @param {ArrayLike<number>} values
 * @param {number} min Inclusive.
 * @param {number} max Exclusive.
 * @returns {Mask} The pixels whose value lies between `min` and `max`.
 */
export function createRangeMask(values, min, max) {
  const mask = new Uint8Array(values.length);
  for (let index = 0; index < mask.length; index++) {
    mask[index] = values[index] >= min && values[index] < max ? 1 : 0;
  }
  return mask;
}

/**
 * @param {Size} size
 * @param {import('./transform.js').Rect} rect In pixels.
 * @returns {Mask}
 */
export function createRectMask(size, rect) {
  const mask = new Uint8Array(size.width * size.height);
  for (const index of getRectIndexes(size, rect)) mask[index] = 1;
  return mask;
}

/**
 * @param {Mask} first
 * @param {Mask} second
 * @returns {Mask} The pixels in both masks.
 */
export function intersectMasks(first, second) {
  const mask = new Uint8Array(first.length);
  for (let index = 0; index < mask.length; index++) mask[index] = first[index] & second[index];
  return mask;
}

/**
 * @param {Mask} first
 * @param {Mask} second
 * @returns {Mask} The pixels in either mask.
 */
export function uniteMasks(first, second) {
  const mask = new Uint8Array(first.length);
  for (let index = 0; index < mask.length; index++) mask[index] = first[index] | second[index];
  return mask;
}

/**
 * @param {Mask} first
 * @param {Mask} second
 * @returns {Mask} The pixels in `first` that are not in `second`.
 */
export function subtractMasks(first, second) {
  const mask = new Uint8Array(first.length);
  for (let index = 0; index < mask.length; index++) mask[index] = first[index] & ~second[index];
  return mask;
}

/**
 * @param {Mask} mask
 * @returns {number}
 */
export function countPixels(mask) {
  let pixelCount = 0;
  for (let index = 0; index < mask.length; index++) pixelCount += mask[index];
  return pixelCount;
}

/**
 * @param {Float32Array} values
 * @param {Mask} mask
 * @returns {number} The sum of `values` over `mask`.
 */
export function sumMasked(values, mask) {
  let sum = 0;
  for (let index = 0; index < mask.length; index++) sum += mask[index] * values[index];
  return sum;
}

function dilateRowsAndTranspose(mask, width, height, radius) {
  const output = new Uint8Array(mask.length);
  for (let y = 0; y < height; y++) {
    let lastSetX = -width - radius;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width && mask[y * width + x + radius]) lastSetX = x + radius;
      if (x >= 0 && x - lastSetX <= radius) output[x * height + y] = 1;
    }
  }
  return output;
}

/**
 * @param {Mask} mask
 * @param {Size} size
 * @param {number} radius In whole pixels.
 * @returns {Mask} The pixels within `radius` of `mask` on both axes.
 */
export function dilateMask(mask, { width, height }, radius) {
  const transposed = dilateRowsAndTranspose(mask, width, height, radius);
  return dilateRowsAndTranspose(transposed, height, width, radius);
}

/**
 * @param {Mask} mask
 * @param {Size} size
 * @param {number[]} seedIndexes
 * @returns {Mask} The 4-connected components of `mask` that contain a seed.
 */
export function selectComponents(mask, { width }, seedIndexes) {
  const selected = new Uint8Array(mask.length);
  const pendingIndexes = [];
  const visitPixel = (index) => {
    if (!mask[index] || selected[index]) return;
    selected[index] = 1;
    pendingIndexes.push(index);
  };
  seedIndexes.forEach(visitPixel);
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index + width < mask.length) visitPixel(index + width);
  }
  return selected;
}
