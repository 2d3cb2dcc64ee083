import { invertMask } from './mask.js';

/**
 * @typedef {import('./mask.js').Mask} Mask
 * @typedef {import('./raster.js').Size} Size
 */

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
