import { test } from 'node:test';

import { createRectMask, invertMask } from '../../measurement/imaging/mask.js';
import { removeShading } from '../../measurement/shading.js';
import { assertNear } from './fixtures/assertions.js';

const SIZE = { width: 80, height: 80 };
const INK_MASK = createRectMask(SIZE, { x: 25, y: 25, w: 30, h: 30 });
const CENTER_INDEX = 40 * 80 + 40;

function createLightness(getSkinL, inkDarkness) {
  const values = Float32Array.from(
    INK_MASK,
    (isInk, index) => getSkinL(index % 80) - isInk * inkDarkness,
  );
  return { values, ...SIZE };
}

test('interpolates a gradient of light under the ink', () => {
  const darkness = removeShading(
    createLightness((x) => 40 + x / 2, 20),
    invertMask(INK_MASK),
    45,
  );
  assertNear(darkness[CENTER_INDEX], 20, 0.2);
});

test('interpolates the highlight of a curved limb under the ink', () => {
  const lightness = createLightness((x) => 70 - (x - 40) ** 2 / 100, 20);
  assertNear(removeShading(lightness, invertMask(INK_MASK), 55)[CENTER_INDEX], 20, 0.7);
});

test('finds no darkness on bare skin that is lit differently from the skin box', () => {
  const darkness = removeShading(
    createLightness((x) => 40 + x / 2, 0),
    invertMask(INK_MASK),
    80,
  );
  assertNear(darkness[CENTER_INDEX], 0, 0.2);
});

test('falls back to the skin box when there is no bare skin', () => {
  const darkness = removeShading(
    createLightness(() => 30, 0),
    new Uint8Array(80 * 80),
    70,
  );
  assertNear(darkness[CENTER_INDEX], 40, 0.001);
});
