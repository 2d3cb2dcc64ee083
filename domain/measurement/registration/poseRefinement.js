import { addEquation, createLeastSquares, solveLeastSquares } from '../imaging/leastSquares.js';
import { sampleRaster } from '../imaging/raster.js';

const MAX_STEP_COUNT = 6;
/** Refinement stops when a step raises the correlation by less than this. */
const MIN_IMPROVEMENT = 0.001;
/** The unknowns of a step: gain × the change of (xx, xy, yx, yy, tx, ty), then the gain. */
const UNKNOWN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Linearizes gain × detail(transform(point)) = template(point) about `transform`. */
function linearizeMatch({ xs, ys, values }, detail, transform) {
  const { xx, xy, yx, yy, tx, ty } = transform;
  const problem = createLeastSquares(UNKNOWN_INDEXES.length);
  const coefficients = new Float64Array(UNKNOWN_INDEXES.length);
  let product = 0;
  let energy = Number.EPSILON;
  for (let point = 0; point < values.length; point++) {
    const x = xx * xs[point] + xy * ys[point] + tx;
    const y = yx * xs[point] + yy * ys[point] + ty;
    const left = sampleRaster(detail, x - 0.5, y);
    const right = sampleRaster(detail, x + 0.5, y);
    const above = sampleRaster(detail, x, y - 0.5);
    const below = sampleRaster(detail, x, y + 0.5);
    const value = (left + right + above + below) / 4;
    coefficients[0] = (right - left) * xs[point];
    coefficients[1] = (right - left) * ys[point];
    coefficients[2] = (below - above) * xs[point];
    coefficients[3] = (below - above) * ys[point];
    coefficients[4] = right - left;
    coefficients[5] = below - above;
    coefficients[6] = value;
    addEquation(problem, UNKNOWN_INDEXES, coefficients, values[point], 1);
    product += value * values[point];
    energy += value * value;
  }
  return { problem, correlation: product / Math.sqrt(energy) };
}

function applyStep({ xx, xy, yx, yy, tx, ty }, step) {
  const gain = step[6];
  return {
    xx: xx + step[0] / gain,
    xy: xy + step[1] / gain,
    yx: yx + step[2] / gain,
    yy: yy + step[3] / gain,
    tx: tx + step[4] / gain,
    ty: ty + step[5] / gain,
  };
}

/**
 * Maximizes the correlation over affine transforms by Gauss-Newton steps. Affine covers the
 * foreshortening of a photo taken from a slightly different angle.
 * @param {import('./template.js').Template} template
 * @param {import('../imaging/raster.js').Raster} detail
 * @param {import('../imaging/transform.js').Transform} initialTransform
 * @returns {import('./template.js').Match}
 */
export function refinePose(template, detail, initialTransform) {
  let best = { transform: initialTransform, correlation: -Infinity };
  let transform = initialTransform;
  for (let stepIndex = 0; stepIndex <= MAX_STEP_COUNT; stepIndex++) {
    const { problem, correlation } = linearizeMatch(template, detail, transform);
    const improvement = correlation - best.correlation;
    if (improvement > 0) best = { transform, correlation };
    const step = improvement >= MIN_IMPROVEMENT && solveLeastSquares(problem);
    if (!step || step[6] <= 0) break;
    transform = applyStep(transform, step);
  }
  return best;
}
