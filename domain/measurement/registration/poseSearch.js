import { createSimilarity } from '../imaging/transform.js';
import { sortMatches } from './template.js';

// Each step moves the rim of the template by about two pixels, which refinement recovers from.
const SCALES = [0.71, 0.8, 0.89, 1, 1.12, 1.25, 1.4];
const ROTATIONS_DEG = [-30, -20, -10, 0, 10, 20, 30];
/** In pixels of the searched raster. */
const MAX_SHIFT = 8;

/**
 * @param {import('../imaging/raster.js').Size} templateSize
 * @returns {import('../imaging/raster.js').Size} The raster size that contains every searched pose.
 */
export function getSearchSize({ width, height }) {
  const maxScale = Math.max(...SCALES);
  const maxSine = Math.sin((Math.max(...ROTATIONS_DEG) * Math.PI) / 180);
  const getSide = (side, otherSide) =>
    Math.ceil(maxScale * (side + maxSine * otherSide)) + 2 * (MAX_SHIFT + 1);
  return { width: getSide(width, height), height: getSide(height, width) };
}

function correlateAtShift(templateValues, indexes, values, shift) {
  let product = 0;
  let energy = Number.EPSILON;
  for (let point = 0; point < indexes.length; point++) {
    const value = values[indexes[point] + shift];
    product += value * templateValues[point];
    energy += value * value;
  }
  return product / Math.sqrt(energy);
}

function searchShifts(template, { values, width }, transform) {
  const { xx, xy, yx, yy, tx, ty } = transform;
  const indexes = new Int32Array(template.values.length);
  for (let point = 0; point < indexes.length; point++) {
    const x = template.xs[point];
    const y = template.ys[point];
    indexes[point] = Math.floor(yx * x + yy * y + ty) * width + Math.floor(xx * x + xy * y + tx);
  }
  let best = { transform, correlation: -Infinity };
  // A checkerboard of shifts halves the work and still comes within one pixel of the peak.
  for (let shiftY = -MAX_SHIFT; shiftY <= MAX_SHIFT; shiftY++) {
    for (let shiftX = -MAX_SHIFT + (shiftY & 1); shiftX <= MAX_SHIFT; shiftX += 2) {
      const correlation = correlateAtShift(
        template.values,
        indexes,
        values,
        shiftY * width + shiftX,
      );
      if (correlation > best.correlation) {
        best = { transform: { xx, xy, yx, yy, tx: tx + shiftX, ty: ty + shiftY }, correlation };
      }
    }
  }
  return best;
}

/**
 * Tries every combination of scale, rotation and shift about the center of `detail`.
 * @param {import('./template.js').Template} template
 * @param {import('../imaging/raster.js').Raster} detail Of the size that `getSearchSize` returns.
 * @returns {import('./template.js').Match[]} The best shift of each scale and rotation, by
 *   descending normalized cross-correlation.
 */
export function searchPoses(template, detail) {
  const source = { x: 0, y: 0 };
  const target = { x: detail.width / 2, y: detail.height / 2 };
  const matches = SCALES.flatMap((scale) =>
    ROTATIONS_DEG.map((rotationDeg) =>
      searchShifts(template, detail, createSimilarity({ source, target, scale, rotationDeg })),
    ),
  );
  return sortMatches(matches);
}
