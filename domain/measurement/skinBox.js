import { getExposureRatio } from './imaging/lightness.js';
import { addEquation, createLeastSquares, solveLeastSquares } from './imaging/leastSquares.js';
import { getRectIndexes } from './imaging/raster.js';
import { estimateQuantile, getMean } from './imaging/statistics.js';
import { getSkinBoxIndexes } from './region.js';

/** A pixel is not skin when it is off the shading of the box by this fraction of the exposure. */
const MAX_PIXEL_DEVIATION = 0.14;
const MAX_OUTLIER_RATIO = 0.06;
/** Skin of every tone has more red than green or blue; this allows for a cool light. */
const MIN_RED_EXCESS = -0.04;
/** A wall or a sheet has less red excess than this, where the skin has over twice as much. */
const MAX_GRAY_RED_EXCESS = 0.03;
/** Shading does not make the skin box this many times darker than the skin in the ink box. */
const MAX_SHADING_RATIO = 1.9;
/** The lightest tenth of the ink box stands for its bare skin. */
const BARE_SKIN_QUANTILE = 0.9;

/** The fraction of the pixels that lie far from the plane fitted to all of them. */
function getOutlierRatio({ values, width }, indexes) {
  const problem = createLeastSquares(3);
  const getTerms = (index) => [1, index % width, Math.floor(index / width)];
  for (const index of indexes) addEquation(problem, [0, 1, 2], getTerms(index), values[index], 1);
  const plane = solveLeastSquares(problem);
  if (!plane) return 0;
  const outliers = indexes.filter((index) => {
    const [, x, y] = getTerms(index);
    const expectedL = plane[0] + plane[1] * x + plane[2] * y;
    return Math.abs(getExposureRatio(values[index], expectedL) - 1) > MAX_PIXEL_DEVIATION;
  });
  return outliers.length / indexes.length;
}

/** Returns how far red exceeds each other channel, as a fraction of the sum of the channels. */
function getRedExcess({ data, channelCount }, indexes) {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    getMean(indexes.map((index) => data[index * channelCount + channel])),
  );
  const sum = red + green + blue + 1;
  return { overGreen: (red - green) / sum, overBlue: (red - blue) / sum };
}

function hasSkinColor(image, indexes, bareSkinIndexes) {
  const { overGreen, overBlue } = getRedExcess(image, indexes);
  const bareSkinOverBlue = getRedExcess(image, bareSkinIndexes).overBlue;
  const isGrayBesideSkin =
    overBlue < MAX_GRAY_RED_EXCESS && bareSkinOverBlue > 2 * MAX_GRAY_RED_EXCESS;
  return Math.min(overGreen, overBlue) >= MIN_RED_EXCESS && !isGrayBesideSkin;
}

/**
 * @param {import('./region.js').Photo} photo
 * @param {import('./region.js').PreparedPhoto} preparedPhoto The same photo.
 * @returns {boolean} False when the skin box is uneven, is not the color of skin, or is far darker
 *   than the skin in the ink box.
 */
export function isSkinBoxPlain(photo, { lightness, inkBox, skinL }) {
  const indexes = getSkinBoxIndexes(photo);
  const inkBoxIndexes = getRectIndexes(lightness, inkBox);
  const bareSkinL = estimateQuantile(
    inkBoxIndexes.map((index) => lightness.values[index]),
    BARE_SKIN_QUANTILE,
  );
  const bareSkinIndexes = inkBoxIndexes.filter((index) => lightness.values[index] >= bareSkinL);
  return (
    getOutlierRatio(lightness, indexes) <= MAX_OUTLIER_RATIO &&
    hasSkinColor(photo.image, indexes, bareSkinIndexes) &&
    getExposureRatio(bareSkinL, skinL) <= MAX_SHADING_RATIO
  );
}
