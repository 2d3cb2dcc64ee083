import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { findConnectedSkin } from '../../measurement/connectedSkin.js';
import { convertToLightness } from '../../measurement/imaging/lightness.js';
import { analyzeInk } from '../../measurement/inkAnalysis.js';
import { assertBelow, assertNear } from './fixtures/assertions.js';
import { createPatchPhoto, fillRect, getGrayColor } from './fixtures/pixels.js';
import { createTattoo, renderPhoto } from './fixtures/tattooPhoto.js';

const createInkedPhoto = (inkedRect) => createPatchPhoto({ skinL: 70, inkL: 30, inkedRect });

describe('findConnectedSkin', () => {
  function isConnected({ image, skinRect }, x, y) {
    const { mask, width, height } = findConnectedSkin(convertToLightness(image), skinRect);
    return mask[Math.floor(y * height) * width + Math.floor(x * width)] === 1;
  }

  test('follows skin into the shade on the far side of a limb', () => {
    const photo = renderPhoto(createTattoo({ style: 'none' }), { lightAngleRad: 0.6 });
    assert.equal(isConnected(photo, 0.15, 0.3), true);
  });

  test('stops at the edge of ink that is only 6 L* darker', () => {
    assert.equal(isConnected(createPatchPhoto({ skinL: 70, inkL: 64 }), 0.4, 0.35), false);
  });
});

describe('analyzeInk', () => {
  test('does not dilute the contrast with the bare skin in the ink box', () => {
    assertNear(analyzeInk(createInkedPhoto({ x: 0.3, y: 0.3, w: 0.2, h: 0.1 })).contrast, 40, 0.5);
  });

  test('measures solid ink that leaves no bare skin near the ink box', () => {
    assertNear(analyzeInk(createInkedPhoto({ x: 0, y: 0, w: 1, h: 0.65 })).contrast, 40, 0.1);
  });

  test('leaves out dark background that cuts a corner of the ink box', () => {
    const photo = createPatchPhoto({
      skinL: 70,
      inkL: 50,
      inkedRect: { x: 0.35, y: 0.3, w: 0.2, h: 0.15 },
    });
    const withBackground = fillRect(photo, { x: 0, y: 0, w: 0.28, h: 0.28 }, getGrayColor(5));
    assertNear(analyzeInk(withBackground).contrast, 20, 0.5);
  });

  test('does not take a single mole for a tattoo', () => {
    assertBelow(analyzeInk(createInkedPhoto({ x: 0.4, y: 0.35, w: 0.025, h: 0.02 })).contrast, 5);
  });
});
