import { getExposureRatio } from './imaging/lightness.js';
import { createRectMask, intersectMasks, subtractMasks } from './imaging/mask.js';
import { blurRaster, createRaster } from './imaging/raster.js';
import { clampValue } from './imaging/statistics.js';
import { composeTransforms, createScaling, getPixelRect, scaleRect } from './imaging/transform.js';
import { extractRegion } from './region.js';

/** The long side of the rasters that are compared, in pixels. */
const COMPARISON_SIDE = 80;
/** Skin detail is L* minus its mean over this radius, in pixels. */
const DETAIL_RADIUS = 3;
/** Detail with less variance than this, in L*², is quantization noise. */
const NOISE_VARIANCE = 0.01;
/** Skin is compared outside the ink box enlarged by this factor, since detail near ink fades. */
const INK_CLEARANCE = 1.1;

function getLocalMeans(lightness, mask) {
  const masked = createRaster(lightness);
  const weights = createRaster(lightness);
  weights.values.set(mask);
  for (let index = 0; index < mask.length; index++) {
    masked.values[index] = mask[index] * lightness.values[index];
  }
  const weightSums = blurRaster(weights, DETAIL_RADIUS).values;
  return blurRaster(masked, DETAIL_RADIUS).values.map((sum, index) => sum / weightSums[index]);
}

/** Regresses the change in detail on the change that a pure exposure gain would cause. */
function fitExponent(before, after, mask) {
  const meansBefore = getLocalMeans(before, mask);
  const meansAfter = getLocalMeans(after, mask);
  const sums = { before: 0, after: 0, product: 0, predicted: 0, observed: 0 };
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    const detailBefore = before.values[index] - meansBefore[index];
    const detailAfter = after.values[index] - meansAfter[index];
    const logRatio = Math.log(getExposureRatio(meansAfter[index], meansBefore[index]));
    const predictedChange = (logRatio * (detailBefore + detailAfter)) / 2;
    sums.before += detailBefore ** 2 + NOISE_VARIANCE;
    sums.after += detailAfter ** 2 + NOISE_VARIANCE;
    sums.product += detailBefore * detailAfter;
    sums.predicted += predictedChange ** 2;
    sums.observed += predictedChange * (detailAfter - detailBefore);
  }
  if (sums.product <= 0 || sums.predicted === 0) return 0;
  const squaredCorrelation = sums.product ** 2 / (sums.before * sums.after);
  return squaredCorrelation * clampValue(sums.observed / sums.predicted, 0, 1);
}

/**
 * Estimates how a change of brightness affected contrast, from the creases, freckles and contours
 * of the bare skin, which do not fade. An even offset of L* leaves them as they were (0); a pure
 * change of exposure scales them with the brightness (1). The estimate shrinks to 0, the plain
 * subtraction of L*, as far as the skin has no detail or its detail differs between the photos.
 * @param {import('./region.js').PreparedPhoto} baseline
 * @param {import('./region.js').PreparedPhoto} photo
 * @param {import('./imaging/transform.js').Transform} baselineToPhoto
 * @returns {number} The exponent, 0 to 1, by which contrast follows `getExposureRatio`.
 */
export function estimateExposureExponent(baseline, photo, baselineToPhoto) {
  const { width, height } = baseline.lightness;
  const pixelSide = Math.max(width, height) / COMPARISON_SIDE;
  const size = { width: Math.ceil(width / pixelSide), height: Math.ceil(height / pixelSide) };
  const toBaseline = createScaling(pixelSide);
  const before = extractRegion(baseline, size, toBaseline);
  const after = extractRegion(photo, size, composeTransforms(baselineToPhoto, toBaseline));
  const inkBox = getPixelRect(baseline.inkRect, size);
  const skinMask = subtractMasks(
    intersectMasks(before.connectedSkinMask, after.connectedSkinMask),
    createRectMask(size, scaleRect(inkBox, INK_CLEARANCE)),
  );
  return fitExponent(before.lightness, after.lightness, skinMask);
}
