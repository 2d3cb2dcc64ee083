import {
  countPixels,
  createRectMask,
  intersectMasks,
  sumMasked,
  uniteMasks,
} from './imaging/mask.js';
import { dilateMask } from './imaging/morphology.js';
import { segmentRegion } from './segmentation.js';
import { getSkinWeights, removeShading } from './shading.js';

/** Blur and registration error move ink by up to this many grid pixels. */
const REGISTERED_SPREAD = 2;
/** Placed by the user's box alone, ink can be further off. */
const UNREGISTERED_SPREAD = 4;
/** A comparison needs at least this fraction of the baseline's ink in both photos. */
const MIN_SHARED_INK_RATIO = 0.25;

function measureInk({ lightness, skinL }, skinWeights, measuredMask) {
  const totalDarkness = sumMasked(removeShading(lightness, skinWeights, skinL), measuredMask);
  const totalLightness = sumMasked(lightness.values, measuredMask);
  return { totalDarkness, bareSkinL: (totalDarkness + totalLightness) / countPixels(measuredMask) };
}

/**
 * Sums the darkness of both photos over the same pixels, with the shading fitted to the same skin.
 * The sums are linear in L*, so noise averages out and ink below the detection threshold counts.
 * @param {import('./inkAnalysis.js').InkAnalysis} baseline
 * @param {import('./region.js').Region} region The later photo on the baseline's grid.
 * @param {boolean} isRegistered When false the ink may lie anywhere in the box, so the pixels that
 *   are dark in the later photo are measured too.
 * @returns {{darknessRatio: number, baselineSkinL: number, photoSkinL: number} | null} The
 *   remaining darkness as a fraction of the baseline's, and the L* of bare skin at the ink in each
 *   photo. Null when the photos have too little of the tattoo in common.
 */
export function compareInk(baseline, region, isRegistered) {
  const { grid, segmentation: before } = baseline;
  const after = segmentRegion(region, grid);
  const spread = isRegistered ? REGISTERED_SPREAD : UNREGISTERED_SPREAD;
  const inkMask = isRegistered ? before.inkMask : uniteMasks(before.inkMask, after.inkMask);
  // Outside the box only what was bare skin counts, since a dark background there does not fade.
  const eligibleMask = intersectMasks(
    uniteMasks(createRectMask(grid, grid.inkBox), before.skinMask),
    intersectMasks(before.subjectMask, after.subjectMask),
  );
  const measuredMask = intersectMasks(dilateMask(inkMask, grid, spread), eligibleMask);
  const skinWeights = getSkinWeights(
    intersectMasks(before.skinMask, after.skinMask),
    dilateMask(uniteMasks(before.darkMask, inkMask), grid, spread),
  );
  const baselineInk = measureInk(baseline.region, skinWeights, measuredMask);
  const minDarkness = MIN_SHARED_INK_RATIO * sumMasked(before.darkness, before.inkMask);
  if (baselineInk.totalDarkness < minDarkness) return null;
  const photoInk = measureInk(region, skinWeights, measuredMask);
  return {
    darknessRatio: photoInk.totalDarkness / baselineInk.totalDarkness,
    baselineSkinL: baselineInk.bareSkinL,
    photoSkinL: photoInk.bareSkinL,
  };
}
