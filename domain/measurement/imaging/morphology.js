import { invertMask } from './mask.js';

/**
 * @typedef {import('./mask.js').Mask} Mask
 * @typedef {import('./raster.js').Size} Size
 */

/** Dilates each row with a moving count and transposes, so that two calls dilate both axes. */
function dilateRowsAndTranspose(mask, width, height, radius) {
  const output = new Uint8Array(mask.length);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    let count = 0;
    for (let x = 0; x < Math.min(radius, width); x++) count += mask[first + x];
    for (let x = 0, target = y; x < width; x++, target += height) {
      if (x + radius < width) count += mask[first + x + radius];
      output[target] = Math.min(count, 1);
      if (x >= radius) count -= mask[first + x - radius];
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
 * @param {number} radius In whole pixels.
 * @returns {Mask} The pixels of `mask` that are more than `radius` from its outside.
 */
export function erodeMask(mask, size, radius) {
  return invertMask(dilateMask(invertMask(mask), size, radius));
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
