import { MIN_BASELINE_CONTRAST } from './fade.js';
import { convertToLightness, getExposureRatio } from './imaging/lightness.js';
import { countPixels, createRangeMask, createRectMask, intersectMasks } from './imaging/mask.js';
import { estimateQuantile, getMean } from './imaging/statistics.js';
import { analyzeInk } from './inkAnalysis.js';
import { getSkinBoxIndexes } from './region.js';
import { isSkinBoxPlain } from './skinBox.js';

/** The darkest skin in good light is near L* 15, so skin alone is too dark only below this. */
const MIN_SKIN_L = 10;
/** A photo is underexposed when even its highlights, the 98th percentile, are below this L*. */
const MIN_HIGHLIGHT_L = 24;
const HIGHLIGHT_QUANTILE = 0.98;

const CLIPPED_L = 96;
/** A reflection is lighter than the skin around it by more than this L*. */
const MIN_GLARE_EXCESS = 20;
/** The fraction of either box that may be clipped or reflect. */
const MAX_GLARE_COVERAGE = 0.04;

/** Thin lines lose contrast in the small copy, so it is held to a part of the real threshold. */
const MIN_PREVIEW_CONTRAST = 0.6 * MIN_BASELINE_CONTRAST;
/** About one stop. A larger change of exposure can move the fade by over 20 points. */
const MAX_EXPOSURE_RATIO = 1.25;

const PROBLEMS = {
  tooDark: {
    code: 'too_dark',
    message: 'This photo is too dark. Move near a window or turn on more lights.',
  },
  glare: {
    code: 'glare',
    message:
      'Glare is washing out the skin. Turn off the flash, step out of direct light and wipe off any lotion.',
  },
  skinBoxNotPlain: {
    code: 'skin_box_not_plain',
    message:
      'The skin box seems to hold ink or background. Move it onto plain skin next to the tattoo.',
  },
  inkTooFaint: {
    code: 'ink_too_faint',
    message:
      'The ink looks too faint to measure. Move closer and fit the ink box around the darkest part.',
  },
  brighter: {
    code: 'light_differs',
    message:
      'This photo is much brighter than your first photo. Try the same spot and light as before.',
  },
  darker: {
    code: 'light_differs',
    message:
      'This photo is much darker than your first photo. Try the same spot and light as before.',
  },
};

function hasGlare({ photo, grid, region, segmentation }, skinBoxIndexes) {
  const clippedIndexes = skinBoxIndexes.filter(
    (index) => photo.lightness.values[index] >= CLIPPED_L,
  );
  const boxMask = intersectMasks(createRectMask(grid, grid.inkBox), segmentation.subjectMask);
  const getCoverage = (mask) =>
    countPixels(intersectMasks(mask, boxMask)) / (grid.inkBox.w * grid.inkBox.h);
  const coverages = [
    clippedIndexes.length / skinBoxIndexes.length,
    getCoverage(createRangeMask(region.lightness.values, CLIPPED_L, Infinity)),
    getCoverage(createRangeMask(segmentation.darkness, -Infinity, -MIN_GLARE_EXCESS)),
  ];
  return Math.max(...coverages) > MAX_GLARE_COVERAGE;
}

function findLightChange(skinL, baseline) {
  const { values } = convertToLightness(baseline.image);
  const ratio = getExposureRatio(
    skinL,
    getMean(getSkinBoxIndexes(baseline).map((index) => values[index])),
  );
  if (ratio > MAX_EXPOSURE_RATIO) return PROBLEMS.brighter;
  return ratio < 1 / MAX_EXPOSURE_RATIO ? PROBLEMS.darker : null;
}

/**
 * Lists the problems that the measurement cannot correct, while the user can still retake the
 * photo. A problem that follows from another is left out: a dark photo or a misplaced skin box
 * makes every later check meaningless.
 * @param {{photo: import('./region.js').Photo, baseline: import('./region.js').Photo | null}} input
 *   Small copies, 128 to 192 pixels on the long side. `baseline` is null when `photo` is the baseline.
 * @returns {{code: string, message: string}[]} `message` is written for the user.
 */
export function checkPhotoQuality({ photo, baseline }) {
  const analysis = analyzeInk(photo);
  const { lightness, skinL } = analysis.photo;
  if (estimateQuantile(lightness.values, HIGHLIGHT_QUANTILE) < MIN_HIGHLIGHT_L)
    return [PROBLEMS.tooDark];
  if (!isSkinBoxPlain(photo, analysis.photo)) return [PROBLEMS.skinBoxNotPlain];
  if (skinL < MIN_SKIN_L) return [PROBLEMS.tooDark];
  return [
    hasGlare(analysis, getSkinBoxIndexes(photo)) && PROBLEMS.glare,
    baseline && findLightChange(skinL, baseline),
    !baseline && analysis.contrast < MIN_PREVIEW_CONTRAST && PROBLEMS.inkTooFaint,
  ].filter(Boolean);
}
