import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  addEquation,
  createLeastSquares,
  solveLeastSquares,
} from '../../measurement/imaging/leastSquares.js';
import { convertToLightness } from '../../measurement/imaging/lightness.js';
import { warpMask } from '../../measurement/imaging/mask.js';
import { dilateMask, erodeMask, selectComponents } from '../../measurement/imaging/morphology.js';
import {
  blurRaster,
  getRectIndexes,
  sampleRaster,
  warpRaster,
} from '../../measurement/imaging/raster.js';
import {
  createScaling,
  createSimilarity,
  decomposeTransform,
  transformPoint,
} from '../../measurement/imaging/transform.js';
import { assertNear } from './fixtures/assertions.js';

const ORIGIN = { x: 0, y: 0 };
const roundValues = (values) => Array.from(values, (value) => Math.round(value * 100) / 100);
const toRaster = (width, values) => ({
  values: new Float32Array(values),
  width,
  height: values.length / width,
});

describe('convertToLightness', () => {
  test('gives the CIELAB L* of black, white, gray and the primaries', () => {
    const data = [0, 0, 0, 255, 255, 255, 119, 119, 119, 255, 0, 0, 0, 255, 0, 0, 0, 255];
    const { values } = convertToLightness({ data, width: 6, height: 1, channelCount: 3 });
    assert.deepEqual(roundValues(values), [0, 100, 50.03, 53.23, 87.74, 32.3]);
  });

  test('skips the alpha channel', () => {
    const data = [0, 0, 0, 255, 119, 119, 119, 255];
    const { values } = convertToLightness({ data, width: 2, height: 1, channelCount: 4 });
    assert.deepEqual(roundValues(values), [0, 50.03]);
  });
});

describe('rasters', () => {
  test('sampling interpolates between pixel centers', () => {
    assert.equal(sampleRaster(toRaster(2, [0, 10, 20, 30]), 1, 1), 15);
  });

  test('sampling outside the raster reads the nearest edge', () => {
    assert.equal(sampleRaster(toRaster(2, [0, 10, 20, 30]), 9, -9), 10);
  });

  test('shrinking averages a thin line instead of skipping it', () => {
    const source = toRaster(4, [8, 0, 0, 0, 8, 0, 0, 0, 8, 0, 0, 0, 8, 0, 0, 0]);
    assert.deepEqual(
      [...warpRaster(source, createScaling(4), { width: 1, height: 1 }).values],
      [2],
    );
  });

  test('blurring spreads a pixel evenly over its neighbors', () => {
    assert.deepEqual(
      roundValues(blurRaster(toRaster(5, [0, 0, 9, 0, 0]), 1).values),
      [0, 3, 3, 3, 0],
    );
  });

  test('a rectangle smaller than a pixel selects one pixel', () => {
    assert.deepEqual(
      getRectIndexes({ width: 3, height: 3 }, { x: 2.8, y: 2.8, w: 0.1, h: 0.1 }),
      [8],
    );
  });
});

describe('masks', () => {
  const row = { width: 5, height: 1 };

  test('dilation grows a mask by the radius', () => {
    assert.deepEqual([...dilateMask(Uint8Array.of(0, 0, 0, 1, 0), row, 1)], [0, 0, 1, 1, 1]);
  });

  test('erosion shrinks a mask by the radius', () => {
    assert.deepEqual([...erodeMask(Uint8Array.of(0, 1, 1, 1, 0), row, 1)], [0, 0, 1, 0, 0]);
  });

  test('a component does not continue from the end of one row into the next', () => {
    const mask = Uint8Array.of(0, 1, 1, 1, 0, 0);
    assert.deepEqual([...selectComponents(mask, { width: 3, height: 2 }, [1])], [0, 1, 1, 0, 0, 0]);
  });

  test('warping leaves out what falls outside the source', () => {
    const shift = { ...createScaling(1), tx: 3 };
    assert.deepEqual([...warpMask(Uint8Array.of(1, 1, 1, 1, 1), row, shift, row)], [1, 1, 0, 0, 0]);
  });
});

describe('transforms', () => {
  test('a positive rotation is clockwise on screen: right turns to down', () => {
    const transform = createSimilarity({
      source: ORIGIN,
      target: ORIGIN,
      scale: 2,
      rotationDeg: 90,
    });
    const { x, y } = transformPoint(transform, { x: 1, y: 0 });
    assert.deepEqual(roundValues([x, y]), [0, 2]);
  });

  test('decomposition reports the stretch of a foreshortened transform', () => {
    assertNear(decomposeTransform(createScaling(1, 0.8)).anisotropy, 1.25, 1e-9);
  });
});

describe('solveLeastSquares', () => {
  test('fits a line to points that do not lie on one', () => {
    const problem = createLeastSquares(2);
    [1, 4, 4].forEach((y, x) => addEquation(problem, [0, 1], [1, x], y, 1));
    assert.deepEqual(roundValues(solveLeastSquares(problem)), [1.5, 1.5]);
  });

  test('returns null when an unknown is undetermined', () => {
    const problem = createLeastSquares(2);
    addEquation(problem, [0], [1], 5, 1);
    assert.equal(solveLeastSquares(problem), null);
  });
});
