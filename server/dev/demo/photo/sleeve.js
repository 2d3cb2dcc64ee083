import { computeSmoothstep, interpolateLinear } from './math.js';
import { sampleNoise } from './random.js';

/** The sleeve and its shadow lie within this distance of the top edge, in image widths. */
const MAXIMUM_EXTENT = 0.24;
const CUFF_LENGTH = 0.075;
const SHADOW_LENGTH = 0.07;
const SHADOW_ABSORPTION = [0.42, 0.52, 0.55];

/** Returns the brightness of a ribbed cuff and of the gathered fabric above it. */
function shadeFabric({ u, v, lateral }, hemDistance, halfWidth) {
  const side = lateral / halfWidth;
  const curvature = 0.42 + 0.62 * Math.sqrt(Math.max(0, 1 - side * side)) - 0.22 * side;
  const gathering = computeSmoothstep(CUFF_LENGTH - 0.004, CUFF_LENGTH + 0.012, hemDistance);
  const folds = sampleNoise(u * 17 + v * 9, v * 9);
  const ribs = 0.09 * Math.sin(u * 640 + 2 * folds) * Math.max(0, 1 - side * side);
  const seam = 0.76 + 0.24 * computeSmoothstep(0, 0.016, Math.abs(hemDistance - CUFF_LENGTH));
  const rolledEdge = 0.75 + 0.25 * computeSmoothstep(0, 0.016, hemDistance);
  const fibers = 0.13 * sampleNoise(lateral * 150, v * 380);
  const relief = interpolateLinear(ribs + 0.22 * folds, 0.5 * folds, gathering);
  return curvature * seam * rolledEdge * (1 + relief + fibers);
}

/**
 * Draws a pushed-up sleeve or trouser leg and its shadow, modifying `pixels` in place.
 * @param {Uint8ClampedArray} pixels Three channels.
 * @param {object} options
 * @param {number} options.width
 * @param {import('./limbs.js').Limb['sleeve']} options.sleeve
 * @param {import('./projection.js').LimbProjection} options.projection
 * @returns {void}
 */
export function overlaySleeve(pixels, { width, sleeve, projection }) {
  const pixelCount = width * Math.ceil(width * MAXIMUM_EXTENT);
  for (let index = 0; index < pixelCount; index++) {
    const point = projection.projectPoint(
      (index % width) / width,
      Math.floor(index / width) / width,
    );
    const side = Math.abs(point.lateral);
    const hemDistance =
      sleeve.hemV - point.v - 0.05 * side * side + 0.006 * sampleNoise(point.u * 11, 3);
    if (hemDistance < -SHADOW_LENGTH) continue;

    const halfWidth =
      1 +
      0.04 * computeSmoothstep(-0.01, 0.015, hemDistance) +
      0.09 * computeSmoothstep(CUFF_LENGTH, 2 * CUFF_LENGTH, hemDistance);
    const coverage =
      computeSmoothstep(0, 0.005, hemDistance) * computeSmoothstep(0.012, -0.012, side - halfWidth);
    const shadow =
      computeSmoothstep(-SHADOW_LENGTH, 0.01, hemDistance) ** 2 *
      computeSmoothstep(1.01, 0.98, side);
    const brightness = coverage > 0 ? shadeFabric(point, hemDistance, halfWidth) : 0;
    for (let channel = 0; channel < 3; channel++) {
      pixels[index * 3 + channel] = interpolateLinear(
        pixels[index * 3 + channel] * (1 - shadow * SHADOW_ABSORPTION[channel]),
        sleeve.color[channel] * brightness,
        coverage,
      );
    }
  }
}
