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
    mask[index] = (values[index] >= min) & (values[index] < max);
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
 * @returns {Mask} The pixels that are not in `mask`.
 */
export function invertMask(mask) {
  return subtractMasks(new Uint8Array(mask.length).fill(1), mask);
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

/**
 * Resamples a mask by nearest neighbor. Pixels that map outside the source are 0.
 * @param {Mask} mask
 * @param {Size} sourceSize
 * @param {import('./transform.js').Transform} outputToSource
 * @param {Size} size
 * @returns {Mask}
 */
export function warpMask(mask, sourceSize, { xx, xy, yx, yy, tx, ty }, { width, height }) {
  const { width: sourceWidth, height: sourceHeight } = sourceSize;
  const output = new Uint8Array(width * height);
  for (let row = 0, index = 0; row < height; row++) {
    let x = xx / 2 + xy * (row + 0.5) + tx;
    let y = yx / 2 + yy * (row + 0.5) + ty;
    for (let column = 0; column < width; column++, index++, x += xx, y += yx) {
      if (x >= 0 && x < sourceWidth && y >= 0 && y < sourceHeight) {
        output[index] = mask[(y | 0) * sourceWidth + (x | 0)];
      }
    }
  }
  return output;
}
