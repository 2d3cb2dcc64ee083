import { getExposureRatio } from './imaging/lightness.js';
import { createRectMask, intersectMasks, subtractMasks } from './imaging/mask.js';
import { erodeMask } from './imaging/morphology.js';
import { blurRaster, createRaster } from './imaging/raster.js';
import { clampValue } from './imaging/statistics.js';
import { composeTransforms, createScaling, getPixelRect, scaleRect } from './imaging/transform.js';
import { extractRegion } from './region.js';

/** The long side of the rasters that are compared, in pixels. */
const COMPARISON_SIDE = 100;
/** Detail is L* minus its mean over this radius, in pixels. */
const DETAIL_RADIUS = 8;
/** Detail with less variance than this, in L*², is quantization noise. */
const NOISE_VARIANCE = 0.01;
/** Below this correlation of their skin detail, two photos were not taken in comparable light. */
const MIN_SKIN_CORRELATION = 0.5;
/** The surroundings begin outside the ink box enlarged by this factor. */
const INK_CLEARANCE = 1.1;

/** Blurs the pixels of `mask` alone; dividing by the blurred mask gives their local mean. */
function blurMasked(lightness, mask) {
  const masked = createRaster(lightness);
  const { values } = masked;
  values.set(lightness.values);
  for (let index = 0; index < mask.length; index++) values[index] *= mask[index];
  return blurRaster(masked, DETAIL_RADIUS).values;
}

/** `beforeL` and `afterL` are weighted by the detail, so they describe the pixels that carry it. */
function sumDetailMoments(before, after, mask) {
  const coverage = blurRaster({ ...before, values: new Float32Array(mask) }, DETAIL_RADIUS).values;
  const blurredBefore = blurMasked(before, mask);
  const blurredAfter = blurMasked(after, mask);
  const sums = { before: 0, after: 0, product: 0, beforeL: 0, afterL: 0 };
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    const meanBefore = blurredBefore[index] / coverage[index];
    const meanAfter = blurredAfter[index] / coverage[index];
    const detailBefore = before.values[index] - meanBefore;
    const detailAfter = after.values[index] - meanAfter;
    const weight = detailBefore * detailBefore + NOISE_VARIANCE;
    sums.before += weight;
    sums.after += detailAfter * detailAfter + NOISE_VARIANCE;
    sums.product += detailBefore * detailAfter;
    sums.beforeL += weight * meanBefore;
    sums.afterL += weight * meanAfter;
  }
  return sums;
}

/**
 * With noise in both photos, the true gain of the detail lies between the slopes of the two
 * regressions. The gain nearest to 1 in that range is the change that the data prove.
 */
function fitExponent({ before, after, product, beforeL, afterL }) {
  const logExposure = Math.log(getExposureRatio(afterL / before, beforeL / before));
  if (product <= 0 || logExposure === 0) return 0;
  const gain = clampValue(1, product / before, after / product);
  return clampValue(Math.log(gain) / logExposure, 0, 1);
}

/**
 * Estimates how a change of brightness affected contrast, from the surroundings of the tattoo,
 * which do not fade. An even offset of L* leaves their detail as it was (0); a pure change of
 * exposure scales it with the brightness (1). Without evidence, because the skin is flat or the
 * light or the setting changed, the result is 0: the plain subtraction of L*.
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
  const inkMask = createRectMask(
    size,
    scaleRect(getPixelRect(baseline.inkRect, size), INK_CLEARANCE),
  );
  const surroundingsMask = subtractMasks(after.visibleMask, inkMask);
  const sharedSkinMask = intersectMasks(before.connectedSkinMask, after.connectedSkinMask);
  const skinMask = erodeMask(intersectMasks(sharedSkinMask, surroundingsMask), size, 1);

  const skin = sumDetailMoments(before.lightness, after.lightness, skinMask);
  if (skin.product <= MIN_SKIN_CORRELATION * Math.sqrt(skin.before * skin.after)) return 0;
  return fitExponent(sumDetailMoments(before.lightness, after.lightness, surroundingsMask));
}
