import { countPixels, sumMasked } from './imaging/mask.js';
import { createRectTransform } from './imaging/transform.js';
import { createGrid, extractRegion, preparePhoto } from './region.js';
import { segmentRegion } from './segmentation.js';

/**
 * @typedef {object} InkAnalysis
 * @property {import('./region.js').PreparedPhoto} photo
 * @property {import('./region.js').Grid} grid
 * @property {import('./region.js').Region} region
 * @property {import('./segmentation.js').Segmentation} segmentation
 * @property {number} contrast The mean darkness of the ink, in L*.
 */

/** Ink is averaged over at least this fraction of its box, so that a freckle is not a tattoo. */
const MIN_INK_COVERAGE = 0.07;

/** Weights each pixel by its darkness, so the soft rim of a line counts less than its core. */
function getInkContrast({ darkness, inkMask }, { inkBox }) {
  const inkArea = countPixels(inkMask);
  if (inkArea === 0) return 0;
  let squareSum = 0;
  for (let index = 0; index < inkMask.length; index++)
    squareSum += inkMask[index] * darkness[index] ** 2;
  const meanDarkness = squareSum / sumMasked(darkness, inkMask);
  return meanDarkness * Math.min(1, inkArea / (MIN_INK_COVERAGE * inkBox.w * inkBox.h));
}

/**
 * Finds and measures the ink of one photo, from that photo and its boxes alone. The mean runs over
 * the inked pixels, so the skin between thin lines does not dilute it.
 * @param {import('./region.js').Photo} input
 * @returns {InkAnalysis}
 */
export function analyzeInk(input) {
  const photo = preparePhoto(input);
  const grid = createGrid(photo.inkBox);
  const region = extractRegion(photo, grid, createRectTransform(grid.inkBox, photo.inkBox));
  const segmentation = segmentRegion(region, grid);
  const contrast = getInkContrast(segmentation, grid);
  return { photo, grid, region, segmentation, contrast };
}
