import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePhoto } from '../../measurement/measurePhoto.js';
import { assertNear } from './fixtures/assertions.js';
import { createTattoo, renderPhoto } from './fixtures/tattooPhoto.js';

const tattoo = createTattoo({ style: 'line' });
const baseline = renderPhoto(tattoo);
const alignPhoto = (photo) => measurePhoto({ photo, baseline }).alignment;

test('the baseline is aligned to the center of its own ink box', () => {
  const { centerX, centerY, ...pose } = measurePhoto({ photo: baseline, baseline: null }).alignment;
  assertNear(centerX, 0.5, 1e-9);
  assertNear(centerY, 0.4, 1e-9);
  assert.deepEqual(pose, { scale: 1, rotationDeg: 0, aspectRatio: 0.75, isRegistered: true });
});

test('recovers the shift, scale and rotation when the box was left where it was', () => {
  const moved = renderPhoto(tattoo, { shiftX: 0.06, shiftY: -0.04, scale: 1.15, rotationDeg: 14 });
  const alignment = alignPhoto({ ...moved, inkRect: baseline.inkRect });
  assertNear(alignment.centerX, 0.56, 0.003);
  assertNear(alignment.centerY, 0.36, 0.003);
  assertNear(alignment.scale, 1.15, 0.01);
  assertNear(alignment.rotationDeg, 14, 0.5);
});

test('the scale does not depend on the resolution of the photo', () => {
  assertNear(alignPhoto(renderPhoto(tattoo, { width: 480 })).scale, 1, 0.01);
});

test('registers a photo that was taken sideways', () => {
  assertNear(alignPhoto(renderPhoto(tattoo, { rotationDeg: -90 })).rotationDeg, -90, 0.5);
});

test('registers ink that has faded by 85%', () => {
  const photo = renderPhoto(tattoo, { seed: 2, fadePct: 85, shiftX: 0.04, boxError: 0.15 });
  assertNear(alignPhoto(photo).centerX, 0.54, 0.003);
});

test("uses the user's box when the ink is gone", () => {
  const cleared = renderPhoto(tattoo, { seed: 2, fadePct: 100 });
  const alignment = alignPhoto({ ...cleared, inkRect: { x: 0.3, y: 0.2, w: 0.46, h: 0.345 } });
  assert.equal(alignment.isRegistered, false);
  assertNear(alignment.centerX, 0.53, 1e-9);
});

test('does not match a different tattoo', () => {
  assert.equal(
    alignPhoto(renderPhoto(createTattoo({ seed: 2, style: 'line' }))).isRegistered,
    false,
  );
});
