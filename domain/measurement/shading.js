import { addEquation, createLeastSquares, solveLeastSquares } from './imaging/leastSquares.js';

/** Spline cells along the side of a square raster. */
const CELLS_PER_SIDE = 8;
/** The fit reads about this many pixels; more would not change a surface this smooth. */
const SAMPLE_COUNT = 2500;

// Penalty weights, relative to the data weight of one spline cell of bare skin.
const CURVATURE_WEIGHT = 0.03;
const SLOPE_WEIGHT = 0.001;
const SKIN_BOX_WEIGHT = 0.0001;

/** Skin beside ink has this weight, so it matters only where line work leaves no other skin. */
const NEAR_INK_WEIGHT = 0.01;

function createSpline({ width, height }) {
  const cellSide = Math.sqrt(width * height) / CELLS_PER_SIDE;
  const columnCount = Math.ceil(width / cellSide) + 1;
  const rowCount = Math.ceil(height / cellSide) + 1;
  return {
    columnCount,
    rowCount,
    cellsPerPixelX: (columnCount - 1) / width,
    cellsPerPixelY: (rowCount - 1) / height,
  };
}

function addPenalties(problem, { columnCount, rowCount }, skinL) {
  const addDifference = (indexes, coefficients, weight) =>
    addEquation(problem, indexes, coefficients, 0, weight);
  for (let row = 0, node = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      const below = node + columnCount;
      addEquation(problem, [node], [1], skinL, SKIN_BOX_WEIGHT);
      if (column + 1 < columnCount) addDifference([node, node + 1], [1, -1], SLOPE_WEIGHT);
      if (row + 1 < rowCount) addDifference([node, below], [1, -1], SLOPE_WEIGHT);
      if (column + 2 < columnCount) {
        addDifference([node, node + 1, node + 2], [1, -2, 1], CURVATURE_WEIGHT);
      }
      if (row + 2 < rowCount) {
        addDifference([node, below, below + columnCount], [1, -2, 1], CURVATURE_WEIGHT);
      }
      if (column + 1 < columnCount && row + 1 < rowCount) {
        addDifference([node, node + 1, below, below + 1], [1, -1, -1, 1], 2 * CURVATURE_WEIGHT);
      }
    }
  }
}

function addSamples(problem, spline, { values, width, height }, skinWeights) {
  const stride = Math.max(1, Math.round(Math.sqrt(values.length / SAMPLE_COUNT)));
  const sampleWeight = stride * stride * spline.cellsPerPixelX * spline.cellsPerPixelY;
  const indexes = [0, 0, 0, 0];
  const coefficients = [0.5, 0.5, 0.5, 0.5];
  for (let y = 0; y < height; y += stride) {
    const row = (y + 0.5) * spline.cellsPerPixelY;
    const fractionY = row - (row | 0);
    for (let x = 0; x < width; x += stride) {
      const index = y * width + x;
      if (skinWeights[index] === 0) continue;
      const column = (x + 0.5) * spline.cellsPerPixelX;
      const fractionX = column - (column | 0);
      indexes[0] = (row | 0) * spline.columnCount + (column | 0);
      indexes[1] = indexes[0] + 1;
      indexes[2] = indexes[0] + spline.columnCount;
      indexes[3] = indexes[2] + 1;
      coefficients[0] = (1 - fractionX) * (1 - fractionY);
      coefficients[1] = fractionX * (1 - fractionY);
      coefficients[2] = (1 - fractionX) * fractionY;
      coefficients[3] = fractionX * fractionY;
      addEquation(problem, indexes, coefficients, values[index], skinWeights[index] * sampleWeight);
    }
  }
}

function subtractFromSpline(nodes, { columnCount, cellsPerPixelX, cellsPerPixelY }, lightness) {
  const { values, width, height } = lightness;
  const darkness = new Float32Array(values.length);
  const rowNodes = new Float64Array(columnCount);
  for (let y = 0, index = 0; y < height; y++) {
    const row = (y + 0.5) * cellsPerPixelY;
    for (let column = 0, node = (row | 0) * columnCount; column < columnCount; column++, node++) {
      rowNodes[column] = nodes[node] + (row % 1) * (nodes[node + columnCount] - nodes[node]);
    }
    for (let x = 0; x < width; x++, index++) {
      const column = (x + 0.5) * cellsPerPixelX;
      const left = column | 0;
      const skinL = rowNodes[left] + (column - left) * (rowNodes[left + 1] - rowNodes[left]);
      darkness[index] = skinL - values[index];
    }
  }
  return darkness;
}

/**
 * @param {import('./imaging/mask.js').Mask} skinMask
 * @param {import('./imaging/mask.js').Mask} nearInkMask
 * @returns {Float32Array} The `skinWeights` for `removeShading`.
 */
export function getSkinWeights(skinMask, nearInkMask) {
  const weights = new Float32Array(skinMask.length);
  for (let index = 0; index < weights.length; index++) {
    weights[index] = skinMask[index] * (nearInkMask[index] ? NEAR_INK_WEIGHT : 1);
  }
  return weights;
}

/**
 * Fits a smooth surface (a bilinear spline with a thin-plate penalty) to the bare skin, which
 * interpolates the L* that the skin under the ink would have, and subtracts the photo from it.
 * Without any bare skin the surface is flat at `skinL`.
 * @param {import('./imaging/raster.js').Raster} lightness
 * @param {ArrayLike<number>} skinWeights Per pixel, from 0 (ignored) to 1 (bare skin).
 * @param {number} skinL The mean L* of the skin box.
 * @returns {Float32Array} Darkness: how far each pixel lies below bare skin, in L*.
 */
export function removeShading(lightness, skinWeights, skinL) {
  const spline = createSpline(lightness);
  const problem = createLeastSquares(spline.columnCount * spline.rowCount, 2 * spline.columnCount);
  addPenalties(problem, spline, skinL);
  addSamples(problem, spline, lightness, skinWeights);
  return subtractFromSpline(solveLeastSquares(problem), spline, lightness);
}
