import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkPhotoQuality } from '../../measurement/photoQuality.js';
import { fillRect } from './fixtures/pixels.js';
import { createTattoo, pickRetakeOptions, renderPhoto } from './fixtures/tattooPhoto.js';

const renderPreview = (tattooOptions, options) =>
  renderPhoto(createTattoo(tattooOptions), { ...options, width: 120 });
const getCodes = (photo, baseline = null) =>
  checkPhotoQuality({ photo, baseline }).map(({ code }) => code);
const goodPhoto = renderPreview();

test('accepts good baselines and retakes of every skin type and style', () => {
  const codes = [1, 2, 3, 4, 5, 6].flatMap((skinType) =>
    ['line', 'bold', 'solid'].flatMap((style) => {
      const baseline = renderPreview({ skinType, style });
      const retake = renderPreview(
        { skinType, style },
        { ...pickRetakeOptions(skinType), fadePct: 50 },
      );
      return [...getCodes(baseline), ...getCodes(retake, baseline)];
    }),
  );
  assert.deepEqual(codes, []);
});

test('does not call very dark skin in a lit room too dark', () => {
  const photo = renderPreview(
    { skinType: 6 },
    { exposure: 0.5, limbRadius: 0.4, backgroundColor: [200, 200, 200] },
  );
  assert.equal(getCodes(photo).includes('too_dark'), false);
});

test('reports an underexposed photo and says what to change', () => {
  assert.deepEqual(
    checkPhotoQuality({ photo: renderPreview({}, { exposure: 0.04 }), baseline: null }),
    [
      {
        code: 'too_dark',
        message: 'This photo is too dark. Move near a window or turn on more lights.',
      },
    ],
  );
});

test('reports clipped skin', () => {
  assert.deepEqual(getCodes(renderPreview({ skinType: 1 }, { exposure: 2.2 })), ['glare']);
});

test('reports a reflection on dark skin that does not clip', () => {
  const photo = fillRect(
    renderPreview({ skinType: 6 }),
    { x: 0.44, y: 0.35, w: 0.13, h: 0.1 },
    [190, 180, 175],
  );
  assert.deepEqual(getCodes(photo), ['glare']);
});

const SKIN_BOX_CONTENTS = {
  'a line of ink': [{ ...goodPhoto.skinRect, w: 0.03 }, [40, 40, 45]],
  'solid ink': [goodPhoto.skinRect, [40, 38, 38]],
  'blue clothing': [goodPhoto.skinRect, [120, 150, 200]],
  'a white wall': [goodPhoto.skinRect, [210, 210, 205]],
};
for (const [content, [rect, color]] of Object.entries(SKIN_BOX_CONTENTS)) {
  test(`reports a skin box that holds ${content}`, () => {
    assert.deepEqual(getCodes(fillRect(goodPhoto, rect, color)), ['skin_box_not_plain']);
  });
}

test('reports a baseline without visible ink', () => {
  assert.deepEqual(getCodes(renderPreview({}, { fadePct: 100 })), ['ink_too_faint']);
});

test('accepts a later photo without visible ink', () => {
  assert.deepEqual(getCodes(renderPreview({}, { fadePct: 100 }), goodPhoto), []);
});

test('says when the light is much darker than in the baseline', () => {
  const [problem] = checkPhotoQuality({
    photo: renderPreview({}, { exposure: 0.35 }),
    baseline: goodPhoto,
  });
  assert.equal(problem.code, 'light_differs');
  assert.match(problem.message, /much darker than your first photo/);
});

test('says when the light is much brighter than in the baseline', () => {
  const [problem] = checkPhotoQuality({
    photo: goodPhoto,
    baseline: renderPreview({}, { exposure: 0.35 }),
  });
  assert.match(problem.message, /much brighter than your first photo/);
});
