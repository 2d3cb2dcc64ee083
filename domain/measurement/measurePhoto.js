import { estimateExposureExponent } from './exposure.js';
import { getFadePct, MIN_BASELINE_CONTRAST } from './fade.js';
import { getExposureRatio } from './imaging/lightness.js';
import {
  composeTransforms,
  createRectTransform,
  createScaling,
  decomposeTransform,
  getRectCenter,
  transformPoint,
} from './imaging/transform.js';
import { analyzeInk } from './inkAnalysis.js';
import { compareInk } from './inkComparison.js';
import { extractRegion, preparePhoto } from './region.js';
import { registerPhoto, TURNED_SEARCH, UPRIGHT_SEARCH } from './registration/registerPhoto.js';

/**
 * @typedef {object} Alignment
 * @property {number} centerX Where the center of the baseline's ink box lies in this photo, 0 to 1.
 * @property {number} centerY
 * @property {number} scale The length in this photo, in its widths, of one baseline photo width.
 * @property {number} rotationDeg How far clockwise the tattoo is turned relative to the baseline.
 * @property {number} aspectRatio This photo's width / height.
 * @property {boolean} isRegistered False when the user's ink box was used in place of a match.
 *
 * @typedef {{status: 'done', inkL: number, skinL: number, contrast: number, fadePct: number,
 *   alignment: Alignment} | {status: 'failed', failureMessage: string}} Measurement
 */

/** With less of the baseline's darkness left than this, a failure to register is expected. */
const FAINT_DARKNESS_RATIO = 0.15;

const FAINT_INK_MESSAGE = 'Ink too faint to measure';
const HIDDEN_INK_MESSAGE =
  'Too little of the tattoo shows in this photo. Check the ink box, or take the photo again.';

function getAlignment(baselinePhoto, photo, baselineToPhoto, isRegistered) {
  const { width, height } = photo.lightness;
  const center = transformPoint(baselineToPhoto, getRectCenter(baselinePhoto.inkBox));
  const { scale, rotationDeg } = decomposeTransform(baselineToPhoto);
  return {
    centerX: center.x / width,
    centerY: center.y / height,
    scale: (scale * baselinePhoto.lightness.width) / width,
    rotationDeg,
    aspectRatio: width / height,
    isRegistered,
  };
}

function createMeasurement({ skinL }, contrast, baselineContrast, alignment) {
  const fadePct = getFadePct(contrast, baselineContrast);
  return { status: 'done', inkL: skinL - contrast, skinL, contrast, fadePct, alignment };
}

function compareAtPose(baseline, photo, registration) {
  const { grid } = baseline;
  const isRegistered = registration !== null;
  const gridToPhoto = registration ?? createRectTransform(grid.inkBox, photo.inkBox);
  const comparison = compareInk(baseline, extractRegion(photo, grid, gridToPhoto), isRegistered);
  return { comparison, gridToPhoto, isRegistered };
}

/** Ink that is plainly there and yet does not match upright suggests a turned photo. */
function compareAtBestPose(baseline, photo) {
  const upright = compareAtPose(baseline, photo, registerPhoto(baseline, photo, UPRIGHT_SEARCH));
  if (upright.isRegistered || upright.comparison?.darknessRatio < FAINT_DARKNESS_RATIO)
    return upright;
  const registration = registerPhoto(baseline, photo, TURNED_SEARCH);
  return registration ? compareAtPose(baseline, photo, registration) : upright;
}

function measureSession(baseline, photo) {
  const { comparison, gridToPhoto, isRegistered } = compareAtBestPose(baseline, photo);
  if (!comparison) return { status: 'failed', failureMessage: HIDDEN_INK_MESSAGE };

  const baselineToGrid = createRectTransform(baseline.photo.inkBox, baseline.grid.inkBox);
  const baselineToPhoto = composeTransforms(gridToPhoto, baselineToGrid);
  const exposureGain =
    getExposureRatio(comparison.photoSkinL, comparison.baselineSkinL) **
    estimateExposureExponent(baseline.photo, photo, baselineToPhoto);
  const contrast = (baseline.contrast * comparison.darknessRatio) / exposureGain;
  const alignment = getAlignment(baseline.photo, photo, baselineToPhoto, isRegistered);
  return createMeasurement(photo, contrast, baseline.contrast, alignment);
}

/**
 * Measures a photo against its baseline. `skinL` is the mean L* of the skin box, and `inkL` is the
 * L* of the ink once the shading between the two is removed, so `contrast` = `skinL` − `inkL`.
 * @param {{photo: import('./region.js').Photo, baseline: import('./region.js').Photo | null}} input
 *   `baseline` is null when `photo` is the baseline.
 * @returns {Measurement} `failureMessage` is written for the user.
 */
export function measurePhoto({ photo, baseline }) {
  const analysis = analyzeInk(baseline ?? photo);
  if (analysis.contrast < MIN_BASELINE_CONTRAST) {
    return { status: 'failed', failureMessage: FAINT_INK_MESSAGE };
  }
  if (baseline) return measureSession(analysis, preparePhoto(photo));
  const alignment = getAlignment(analysis.photo, analysis.photo, createScaling(1), true);
  return createMeasurement(analysis.photo, analysis.contrast, analysis.contrast, alignment);
}
