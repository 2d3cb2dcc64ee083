/**
 * The normal equations of a linear least-squares problem. Only the lower triangle of `matrix` is
 * used, and only within `bandwidth` of the diagonal.
 * @typedef {{matrix: Float64Array, vector: Float64Array, bandwidth: number}} LeastSquares
 */

/**
 * @param {number} unknownCount
 * @param {number} [bandwidth] The largest difference between two indexes of one equation.
 * @returns {LeastSquares}
 */
export function createLeastSquares(unknownCount, bandwidth = unknownCount) {
  return {
    matrix: new Float64Array(unknownCount * unknownCount),
    vector: new Float64Array(unknownCount),
    bandwidth,
  };
}

/**
 * Adds the equation Σ coefficients[i] · unknown[indexes[i]] = target.
 * @param {LeastSquares} problem
 * @param {ArrayLike<number>} indexes In ascending order.
 * @param {ArrayLike<number>} coefficients
 * @param {number} target
 * @param {number} weight
 * @returns {void}
 */
export function addEquation({ matrix, vector }, indexes, coefficients, target, weight) {
  for (let row = 0; row < indexes.length; row++) {
    const weighted = weight * coefficients[row];
    const offset = indexes[row] * vector.length;
    vector[indexes[row]] += weighted * target;
    for (let column = 0; column <= row; column++) {
      matrix[offset + indexes[column]] += weighted * coefficients[column];
    }
  }
}

/**
 * Solves by banded Cholesky decomposition, overwriting `problem`.
 * @param {LeastSquares} problem
 * @returns {Float64Array | null} The unknowns, or null when the equations do not determine them.
 */
export function solveLeastSquares({ matrix, vector, bandwidth }) {
  const size = vector.length;
  for (let row = 0; row < size; row++) {
    const first = Math.max(0, row - bandwidth);
    for (let column = first; column <= row; column++) {
      let sum = matrix[row * size + column];
      for (let k = first; k < column; k++)
        sum -= matrix[row * size + k] * matrix[column * size + k];
      if (column < row) matrix[row * size + column] = sum / matrix[column * size + column];
      else if (sum > 0) matrix[row * size + row] = Math.sqrt(sum);
      else return null;
    }
    for (let k = first; k < row; k++) vector[row] -= matrix[row * size + k] * vector[k];
    vector[row] /= matrix[row * size + row];
  }
  for (let row = size - 1; row >= 0; row--) {
    const last = Math.min(size - 1, row + bandwidth);
    for (let k = row + 1; k <= last; k++) vector[row] -= matrix[k * size + row] * vector[k];
    vector[row] /= matrix[row * size + row];
  }
  return vector;
}
