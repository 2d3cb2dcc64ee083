import { findConnectedSkin } from './connectedSkin.js';
import { convertToLightness } from './imaging/lightness.js';
import { warpMask } from './imaging/mask.js';
import { getRectIndexes, warpRaster } from './imaging/raster.js';
import { getMean } from './imaging/statistics.js';
import {
  composeTransforms,
  createScaling,
  getMeanSide,
  getPixelRect,
} from './imaging/transform.js';

/**
 * @typedef {import('./imaging/raster.js').Raster} Raster
 * @typedef {import('./imaging/mask.js').Mask} Mask
 * @typedef {import('./imaging/transform.js').Rect} Rect
 * @typedef {{image: import('./imaging/lightness.js').RgbImage, inkRect: Rect, skinRect: Rect}} Photo
 *   The rectangles are in fractions of the image sides.
 * @typedef {{lightness: Raster, inkRect: Rect, inkBox: Rect, skinL: number,
 *   connectedSkin: ReturnType<typeof findConnectedSkin>}} PreparedPhoto `inkBox` is in pixels.
 * @typedef {{width: number, height: number, inkBox: Rect}} Grid
 *   The pixel grid on which photos are compared: the baseline's ink box and a margin.
 * @typedef {{lightness: Raster, visibleMask: Mask, connectedSkinMask: Mask, skinL: number}} Region
 *   A photo resampled to a grid. `visibleMask` excludes what lies outside the photo.
 */

/** The side of a square ink box on the grid, in pixels. A smaller box is not enlarged. */
export const INK_BOX_SIDE = 112;
/** The margin around the ink box, as a fraction of its side. */
const MARGIN_RATIO = 0.12;

/**
 * @param {Photo} photo
 * @returns {number[]} The indexes of the pixels in the skin box.
 */
export function getSkinBoxIndexes({ image, skinRect }) {
  return getRectIndexes(image, getPixelRect(skinRect, image));
}

/**
 * @param {Photo} photo
 * @returns {PreparedPhoto}
 */
export function preparePhoto({ image, inkRect, skinRect }) {
  const lightness = convertToLightness(image);
  const skinIndexes = getSkinBoxIndexes({ image, skinRect });
  return {
    lightness,
    inkRect,
    inkBox: getPixelRect(inkRect, image),
    skinL: getMean(skinIndexes.map((index) => lightness.values[index])),
    connectedSkin: findConnectedSkin(lightness, skinRect),
  };
}

/**
 * @param {Rect} inkBox The baseline's ink box in pixels.
 * @returns {Grid}
 */
export function createGrid(inkBox) {
  const scale = Math.min(1, INK_BOX_SIDE / getMeanSide(inkBox));
  const w = Math.max(1, Math.round(inkBox.w * scale));
  const h = Math.max(1, Math.round(inkBox.h * scale));
  const margin = Math.ceil(MARGIN_RATIO * getMeanSide({ w, h }));
  return { width: w + 2 * margin, height: h + 2 * margin, inkBox: { x: margin, y: margin, w, h } };
}

/**
 * @param {PreparedPhoto} photo
 * @param {import('./imaging/raster.js').Size} grid
 * @param {import('./imaging/transform.js').Transform} gridToPhoto
 * @returns {Region}
 */
export function extractRegion({ lightness, connectedSkin, skinL }, grid, gridToPhoto) {
  const photoToOverview = createScaling(
    connectedSkin.width / lightness.width,
    connectedSkin.height / lightness.height,
  );
  const gridToOverview = composeTransforms(photoToOverview, gridToPhoto);
  const fullMask = new Uint8Array(connectedSkin.mask.length).fill(1);
  return {
    lightness: warpRaster(lightness, gridToPhoto, grid),
    visibleMask: warpMask(fullMask, connectedSkin, gridToOverview, grid),
    connectedSkinMask: warpMask(connectedSkin.mask, connectedSkin, gridToOverview, grid),
    skinL,
  };
}
