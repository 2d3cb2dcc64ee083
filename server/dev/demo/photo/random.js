import { createHash } from 'node:crypto';

import { computeSmoothstep, sampleBilinear } from './math.js';

const LATTICE_SIZE = 256;

/** @typedef {(minimum?: number, maximum?: number) => number} Random Uniform; 0-1 by default. */

/**
 * Creates a xorshift32 generator.
 * @param {string | number} seed
 * @returns {Random}
 */
export function createRandom(seed) {
  const state = Int32Array.of(createHash('sha256').update(String(seed)).digest().readInt32BE() | 1);
  return (minimum = 0, maximum = 1) => {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return minimum + ((state[0] >>> 0) / 2 ** 32) * (maximum - minimum);
  };
}

const latticeRandom = createRandom('lattice');
const latticeValues = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => latticeRandom(-1, 1));

/** The first row and column are repeated, so that interpolation wraps without a branch. */
const LATTICE = Float32Array.from({ length: (LATTICE_SIZE + 1) ** 2 }, (_, index) => {
  const column = (index % (LATTICE_SIZE + 1)) % LATTICE_SIZE;
  const row = Math.floor(index / (LATTICE_SIZE + 1)) % LATTICE_SIZE;
  return latticeValues[row * LATTICE_SIZE + column];
});

/**
 * @param {number} x
 * @param {number} y
 * @returns {number} Value noise in -1 to 1, with features one unit wide.
 */
export function sampleNoise(x, y) {
  // Rotating the lattice keeps its axes from showing in the image.
  const latticeX = 0.8 * x + 0.6 * y;
  const latticeY = 0.8 * y - 0.6 * x;
  const column = Math.floor(latticeX);
  const row = Math.floor(latticeY);
  return sampleBilinear(
    LATTICE,
    (row & (LATTICE_SIZE - 1)) * (LATTICE_SIZE + 1) + (column & (LATTICE_SIZE - 1)),
    1,
    LATTICE_SIZE + 1,
    computeSmoothstep(0, 1, latticeX - column),
    computeSmoothstep(0, 1, latticeY - row),
  );
}

/**
 * @param {number} x
 * @param {number} y
 * @returns {number} Three octaves of value noise, in -1 to 1.
 */
export function sampleFractalNoise(x, y) {
  return (
    0.5 * sampleNoise(x, y) +
    0.3 * sampleNoise(2.3 * y + 31, 2.3 * x) +
    0.2 * sampleNoise(5.1 * x, 57 - 5.1 * y)
  );
}
