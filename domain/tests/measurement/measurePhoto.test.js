import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getFadePct } from '../../measurement/fade.js';
import { measurePhoto } from '../../measurement/measurePhoto.js';
import { assertBelow, assertNear } from './fixtures/assertions.js';
import { createPatchPhoto, offsetLightness, PATCH_LAYOUTS } from './fixtures/pixels.js';
import { createTattoo, renderPhoto } from './fixtures/tattooPhoto.js';

const TOO_FAINT = { status: 'failed', failureMessage: 'Ink too faint to measure' };
const measureBaseline = (photo) => measurePhoto({ photo, baseline: null });

describe('getFadePct', () => {
  test('rounds to one decimal place', () => assert.equal(getFadePct(20, 30), 33.3));
  test('is 0 when the ink looks darker than the baseline', () =>
    assert.equal(getFadePct(45, 40), 0));
  test('is 100 when cleared skin is lighter than its surroundings', () =>
    assert.equal(getFadePct(-2, 40), 100));
});

for (const [layout, inkedRect] of Object.entries(PATCH_LAYOUTS)) {
  describe(`flat ink that ${layout}`, () => {
    const baseline = createPatchPhoto({ skinL: 70, inkL: 30, inkedRect });
    const photo = createPatchPhoto({ skinL: 72, inkL: 52, inkedRect });

    test('acceptance check 4: skin 72 and ink 52 against skin 70 and ink 30 is a fade of 50.0%', () => {
      assert.equal(measurePhoto({ photo, baseline }).fadePct, 50);
    });

    test('acceptance check 5: brightening by 10 L* changes the fade by less than 1 point', () => {
      assertNear(measurePhoto({ photo: offsetLightness(photo, 10), baseline }).fadePct, 50, 0.99);
    });

    test('a baseline reports the L* of its skin and ink, and no fade', () => {
      const { skinL, inkL, contrast, fadePct } = measureBaseline(baseline);
      assert.deepEqual([skinL, inkL, contrast, fadePct].map(Math.round), [70, 30, 40, 0]);
    });

    test('a baseline with a contrast of 5.5 is measured', () => {
      assert.equal(
        measureBaseline(createPatchPhoto({ skinL: 70, inkL: 64.5, inkedRect })).status,
        'done',
      );
    });

    test('a baseline with a contrast of 4.5 is too faint', () => {
      assert.deepEqual(
        measureBaseline(createPatchPhoto({ skinL: 70, inkL: 65.5, inkedRect })),
        TOO_FAINT,
      );
    });
  });
}

test('acceptance check 5: brightening a shaded, textured photo by 10 L* changes the fade by less than 1 point', () => {
  const tattoo = createTattoo({ skinType: 4 });
  const baseline = renderPhoto(tattoo);
  const photo = renderPhoto(tattoo, { seed: 1, fadePct: 30, lightAngleRad: 0.3, shiftX: 0.03 });
  const getFade = (input) => measurePhoto({ photo: input, baseline }).fadePct;
  assertBelow(Math.abs(getFade(offsetLightness(photo, 10)) - getFade(photo)), 1);
});

test('a session fails when its baseline is too faint', () => {
  const baseline = createPatchPhoto({ skinL: 70, inkL: 70 });
  assert.deepEqual(
    measurePhoto({ photo: createPatchPhoto({ skinL: 70, inkL: 30 }), baseline }),
    TOO_FAINT,
  );
});

test('ink that fades unevenly reads as the mean fade', () => {
  const baseline = createPatchPhoto({ skinL: 70, inkL: 30 });
  const halfCleared = createPatchPhoto({
    skinL: 70,
    inkL: 30,
    inkedRect: { x: 0.2, y: 0.2, w: 0.2, h: 0.3 },
  });
  assertNear(measurePhoto({ photo: halfCleared, baseline }).fadePct, 50, 2);
});

test('a tattoo that the edge of the photo cuts off does not read as faded', () => {
  const tattoo = createTattoo();
  const photo = {
    ...renderPhoto(tattoo, { shiftY: -0.3 }),
    inkRect: { x: 0.27, y: 0, w: 0.46, h: 0.28 },
  };
  assertBelow(measurePhoto({ photo, baseline: renderPhoto(tattoo) }).fadePct, 3);
});

test('an image of a few pixels gives finite numbers', () => {
  const baseline = createPatchPhoto({ skinL: 70, inkL: 30, width: 15 });
  const photo = createPatchPhoto({ skinL: 72, inkL: 52, width: 15 });
  assertNear(measurePhoto({ photo, baseline }).fadePct, 50, 3);
});
