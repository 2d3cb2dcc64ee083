import {
  createRangeMask,
  createRectMask,
  intersectMasks,
  invertMask,
  subtractMasks,
} from './imaging/mask.js';
import { dilateMask, selectComponents } from './imaging/morphology.js';
import { getRectIndexes } from './imaging/raster.js';
import { estimateSigma } from './imaging/statistics.js';
import { getMeanSide, scaleRect } from './imaging/transform.js';
import { getSkinWeights, removeShading } from './shading.js';

/**
 * @typedef {import('./imaging/mask.js').Mask} Mask
 * @typedef {object} Segmentation
 * @property {Float32Array} darkness How far each pixel lies below bare skin, in L*.
 * @property {Mask} skinMask Bare skin.
 * @property {Mask} darkMask Everything darker than bare skin, in the margin too.
 * @property {Mask} inkMask The part of `darkMask` that is ink inside the ink box.
 * @property {Mask} subjectMask The visible part of the grid, without background or clothing.
 */

/** Ink lies below bare skin by at least this L*, and by `NOISE_MULTIPLE` standard deviations. */
const MIN_INK_DARKNESS = 2.5;
const NOISE_MULTIPLE = 2.5;
/** A pixel that is lighter than bare skin by more than this L* is glare or background. */
const MAX_SKIN_EXCESS = 10;
/** Background is at least twice this thick, as a fraction of the side of the ink box. */
const BACKGROUND_RADIUS_RATIO = 0.04;
/** Background does not reach this central fraction of the ink box; solid ink does. */
const BOX_CENTER_RATIO = 1 / 3;

/** Ink only darkens, so the pixels that are lighter than the surface give the noise of skin. */
function getInkThreshold(darkness, skinWeights) {
  const deviations = [];
  for (let index = 0; index < darkness.length; index++) {
    if (skinWeights[index] > 0 && darkness[index] < 0) deviations.push(-darkness[index]);
  }
  return Math.max(MIN_INK_DARKNESS, NOISE_MULTIPLE * estimateSigma(deviations));
}

function getBorderIndexes({ width, height }) {
  const indexes = [];
  for (let x = 0; x < width; x++) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) indexes.push(y * width, y * width + width - 1);
  return indexes;
}

/** Finds the thick areas without skin that touch the border of the grid but not its center. */
function findBackground(skinMask, grid) {
  const radius = Math.ceil(BACKGROUND_RADIUS_RATIO * getMeanSide(grid.inkBox));
  const thickMask = invertMask(dilateMask(skinMask, grid, radius));
  const centerIndexes = getRectIndexes(grid, scaleRect(grid.inkBox, BOX_CENTER_RATIO));
  const outerMask = subtractMasks(
    selectComponents(thickMask, grid, getBorderIndexes(grid)),
    selectComponents(thickMask, grid, centerIndexes),
  );
  return dilateMask(outerMask, grid, radius + 1);
}

/**
 * Separates ink, bare skin and background. The shading is fitted three times: to the skin that is
 * connected to the skin box, then to every pixel that agrees with that fit, which adds the skin
 * enclosed by ink, and last without the rim of the ink, which would pull the surface down.
 * @param {import('./region.js').Region} region
 * @param {import('./region.js').Grid} grid
 * @returns {Segmentation}
 */
export function segmentRegion({ lightness, visibleMask, connectedSkinMask, skinL }, grid) {
  const classifyPixels = (skinWeights) => {
    const darkness = removeShading(lightness, skinWeights, skinL);
    const threshold = getInkThreshold(darkness, skinWeights);
    const skinMask = intersectMasks(
      createRangeMask(darkness, -MAX_SKIN_EXCESS, threshold),
      visibleMask,
    );
    return { darkness, skinMask, darkMask: createRangeMask(darkness, threshold, Infinity) };
  };
  const initial = classifyPixels(connectedSkinMask);
  const refined = classifyPixels(initial.skinMask);
  const { darkness, skinMask, darkMask } = classifyPixels(
    getSkinWeights(refined.skinMask, dilateMask(refined.darkMask, grid, 1)),
  );
  const subjectMask = subtractMasks(visibleMask, findBackground(skinMask, grid));
  const inkMask = intersectMasks(
    intersectMasks(darkMask, subjectMask),
    createRectMask(grid, grid.inkBox),
  );
  return { darkness, skinMask, darkMask, inkMask, subjectMask };
}
