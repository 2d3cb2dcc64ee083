import { blurRaster, shrinkRaster, subtractRasters } from '../imaging/raster.js';
import { getMean } from '../imaging/statistics.js';

/**
 * @typedef {import('../imaging/raster.js').Raster} Raster
 * @typedef {{xs: Float32Array, ys: Float32Array, values: Float32Array}} Template
 *   Sample points relative to the center of a raster. `values` has zero mean and unit norm.
 * @typedef {{transform: import('../imaging/transform.js').Transform, correlation: number}} Match
 *   `transform` maps template points to the pixels of the raster that was searched.
 */

/** Structure wider than about twice this radius, in pixels of each level, is treated as shading. */
const SHADING_RADIUS = 3;
const MIN_POINT_COUNT = 10;
/** A template whose L* has a smaller standard deviation than this has nothing to align. */
const MIN_SIGMA = 0.1;

function removeLowFrequencies(raster) {
  return subtractRasters(raster, blurRaster(raster, SHADING_RADIUS));
}

/**
 * Band-pass filters a raster at three scales. Each finer level aligns more precisely and converges
 * from a smaller distance.
 * @param {Raster} lightness
 * @returns {{coarse: Raster, medium: Raster, fine: Raster}} `coarse` has half the resolution.
 */
export function createDetailLevels(lightness) {
  const fine = removeLowFrequencies(lightness);
  return {
    coarse: removeLowFrequencies(blurRaster(shrinkRaster(lightness, 2), 1)),
    medium: blurRaster(fine, 1),
    fine,
  };
}

/**
 * @param {Raster} detail
 * @param {Raster} coverage The size of `detail`; pixels below 0.5 are left out.
 * @param {number} stride The distance between sample points, in pixels.
 * @returns {Template | null} Null when the covered pixels are too few or flat.
 */
export function createTemplate({ values, width, height }, coverage, stride) {
  const xs = [];
  const ys = [];
  const samples = [];
  for (let y = 0; y < height; y += stride) {
    for (let x = 0; x < width; x += stride) {
      if (coverage.values[y * width + x] < 0.5) continue;
      xs.push(x + 0.5 - width / 2);
      ys.push(y + 0.5 - height / 2);
      samples.push(values[y * width + x]);
    }
  }
  const mean = getMean(samples);
  const norm = Math.sqrt(samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0));
  if (samples.length < MIN_POINT_COUNT || norm < MIN_SIGMA * Math.sqrt(samples.length)) return null;
  return {
    xs: new Float32Array(xs),
    ys: new Float32Array(ys),
    values: new Float32Array(samples.map((sample) => (sample - mean) / norm)),
  };
}

/**
 * @param {Match[]} matches
 * @returns {Match[]} A copy of `matches` by descending correlation.
 */
export function sortMatches(matches) {
  return [...matches].sort((first, second) => second.correlation - first.correlation);
}
