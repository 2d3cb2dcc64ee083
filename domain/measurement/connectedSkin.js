import { createRangeMask } from './imaging/mask.js';
import { selectComponents } from './imaging/morphology.js';
import { createRaster, getRectIndexes, warpRaster } from './imaging/raster.js';
import { estimateQuantile } from './imaging/statistics.js';
import { createScaling, getPixelRect } from './imaging/transform.js';

/** The long side of the raster on which edges are detected, in pixels. */
const OVERVIEW_SIDE = 160;
/** Across two overview pixels, shading changes L* by less than this; the edge of ink by more. */
const MIN_EDGE_STEP = 3;
/** An edge is also this many times steeper than the median texture of the skin box. */
const EDGE_TO_TEXTURE_RATIO = 2;

function getGradientMagnitude({ values, width, height }) {
  const gradient = createRaster({ width, height });
  for (let y = 0, index = 0; y < height; y++) {
    const up = y > 0 ? width : 0;
    const down = y < height - 1 ? width : 0;
    for (let x = 0; x < width; x++, index++) {
      const stepX = values[x < width - 1 ? index + 1 : index] - values[x > 0 ? index - 1 : index];
      const stepY = values[index + down] - values[index - up];
      gradient.values[index] = Math.sqrt(stepX * stepX + stepY * stepY);
    }
  }
  return gradient;
}

/**
 * Finds the pixels that can be reached from the skin box without crossing an edge. Shading is
 * gradual and ink has an edge, so this tells shaded skin from solid ink of the same L*.
 * @param {import('./imaging/raster.js').Raster} lightness The whole photo.
 * @param {import('./imaging/transform.js').Rect} skinRect In fractions of the image sides.
 * @returns {{mask: import('./imaging/mask.js').Mask, width: number, height: number}} A low-resolution mask
 *   of the whole photo.
 */
export function findConnectedSkin(lightness, skinRect) {
  const scale = Math.min(1, OVERVIEW_SIDE / Math.max(lightness.width, lightness.height));
  const size = {
    width: Math.ceil(lightness.width * scale),
    height: Math.ceil(lightness.height * scale),
  };
  const overviewToPhoto = createScaling(
    lightness.width / size.width,
    lightness.height / size.height,
  );
  const gradient = getGradientMagnitude(warpRaster(lightness, overviewToPhoto, size)).values;
  const seedIndexes = getRectIndexes(size, getPixelRect(skinRect, size));
  const texture = estimateQuantile(
    seedIndexes.map((index) => gradient[index]),
    0.5,
  );
  const edgeStep = Math.max(MIN_EDGE_STEP, EDGE_TO_TEXTURE_RATIO * texture);
  const smoothMask = createRangeMask(gradient, 0, edgeStep);
  return { mask: selectComponents(smoothMask, size, seedIndexes), ...size };
}
