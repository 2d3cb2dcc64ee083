import assert from 'node:assert/strict';
import { test } from 'node:test';

import { estimateExposureExponent } from '../../measurement/exposure.js';
import { createScaling } from '../../measurement/imaging/transform.js';
import { preparePhoto } from '../../measurement/region.js';
import { assertNear } from './fixtures/assertions.js';
import { createPatchPhoto, fillRect, offsetLightness } from './fixtures/pixels.js';
import { createTattoo, renderPhoto } from './fixtures/tattooPhoto.js';

const tattoo = createTattoo({ skinType: 4 });
const options = { limbRadius: 0.35 };
const baseline = renderPhoto(tattoo, options);

function getExponent(before, after) {
  return estimateExposureExponent(preparePhoto(before), preparePhoto(after), createScaling(1));
}

test('is near 1 when only the exposure changed', () => {
  assertNear(
    getExponent(baseline, renderPhoto(tattoo, { ...options, seed: 1, exposure: 0.6 })),
    1,
    0.15,
  );
});

test('is near 0 when L* was offset evenly', () => {
  assertNear(getExponent(baseline, offsetLightness(baseline, 10)), 0, 0.03);
});

test('is 0 for flat skin, even against an unchanged background', () => {
  const createPhoto = (skinL) =>
    fillRect(createPatchPhoto({ skinL, inkL: 30 }), { x: 0.8, y: 0, w: 0.2, h: 1 }, [0, 0, 0]);
  assert.equal(getExponent(createPhoto(70), createPhoto(80)), 0);
});

test('is 0 when the setting changed', () => {
  const elsewhere = renderPhoto(tattoo, {
    ...options,
    exposure: 0.6,
    backgroundColor: [250, 250, 250],
  });
  assert.equal(getExponent(baseline, elsewhere), 0);
});
