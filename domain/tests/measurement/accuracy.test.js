import assert from 'node:assert/strict';
import { test } from 'node:test';

import { estimateQuantile } from '../../measurement/imaging/statistics.js';
import { measurePhoto } from '../../measurement/measurePhoto.js';
import { assertBelow } from './fixtures/assertions.js';
import { createTattoo, pickRetakeOptions, renderPhoto } from './fixtures/tattooPhoto.js';

const SKIN_TYPES = [1, 2, 3, 4, 5, 6];

/** Returns the absolute error, in points, of one retake of the tattoo at each fade. */
function getFadeErrors(tattooOptions, fadePcts, photoOptions = {}) {
  const tattoo = createTattoo(tattooOptions);
  const baseline = renderPhoto(tattoo, photoOptions);
  const baselineContrast = measurePhoto({ photo: baseline, baseline: null }).contrast;
  return fadePcts.map((fadePct) => {
    const retakeOptions = pickRetakeOptions(1000 * tattooOptions.seed + fadePct);
    const photo = renderPhoto(tattoo, { ...retakeOptions, ...photoOptions, fadePct });
    // Unclamped, as the forecast uses it.
    return Math.abs(
      100 * (1 - measurePhoto({ photo, baseline }).contrast / baselineContrast) - fadePct,
    );
  });
}

function assertAccurate(errors) {
  assertBelow(estimateQuantile(errors, 0.5), 3);
  assertBelow(estimateQuantile(errors, 0.9), 8);
}

for (const [styleIndex, style] of ['line', 'bold', 'solid'].entries()) {
  test(`${style} ink on six skin types has a median error below 3 points and a p90 below 8`, () => {
    assertAccurate(
      SKIN_TYPES.flatMap((skinType) =>
        getFadeErrors({ seed: 10 * styleIndex + skinType, style, skinType }, [0, 35, 70]),
      ),
    );
  });
}

test('red and blue ink are measured as accurately as black', () => {
  assertAccurate(
    ['red', 'blue'].flatMap((ink, index) =>
      getFadeErrors({ seed: 40 + index, ink }, [0, 30, 60, 90]),
    ),
  );
});

test('a limb narrower than the ink box is measured as accurately as a wide one', () => {
  assertAccurate(
    [50, 51].flatMap((seed) => getFadeErrors({ seed }, [0, 30, 60, 90], { limbRadius: 0.22 })),
  );
});

test('ink that is nearly or wholly gone is within 4 points', () => {
  const errors = [2, 4, 6].flatMap((skinType) =>
    getFadeErrors({ seed: 60 + skinType, skinType }, [95, 100]),
  );
  assertBelow(Math.max(...errors), 4);
});

test('bare skin of every type is refused under side light', () => {
  const messages = SKIN_TYPES.map((skinType) => {
    const tattoo = createTattoo({ seed: skinType, style: 'none', skinType });
    return measurePhoto({ photo: renderPhoto(tattoo, { lightAngleRad: 0.7 }), baseline: null })
      .failureMessage;
  });
  assert.deepEqual(messages, Array(6).fill('Ink too faint to measure'));
});
