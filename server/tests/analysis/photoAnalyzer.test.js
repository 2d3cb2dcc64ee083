import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { assertNear } from '../../../domain/tests/measurement/fixtures/assertions.js';
import {
  createPatchPhoto,
  PATCH_LAYOUTS,
} from '../../../domain/tests/measurement/fixtures/pixels.js';
import {
  createTattoo,
  pickRetakeOptions,
  renderPhoto,
} from '../../../domain/tests/measurement/fixtures/tattooPhoto.js';
import { createPhotoAnalyzer } from '../../jobs/analysis/photoAnalyzer.js';
import { encodePhoto } from './encodePhoto.js';

const analyzer = createPhotoAnalyzer({ threadCount: 1 });
after(() => analyzer.close());

const tattoo = createTattoo({ ink: 'red' });
const baseline = await encodePhoto(renderPhoto(tattoo, { width: 600 }));
const session = renderPhoto(tattoo, { ...pickRetakeOptions(1), width: 600, fadePct: 40 });
const plainPhoto = await encodePhoto(session);
const plainResult = await analyzer.analyzePhoto({ photo: plainPhoto, baseline });

for (const [layout, inkedRect] of Object.entries(PATCH_LAYOUTS)) {
  describe(`a 1200×1600 JPEG of flat ink that ${layout}`, () => {
    const encodePatch = (options) =>
      encodePhoto(createPatchPhoto({ ...options, inkedRect, width: 1200 }));

    async function getFadePct(lightnesses) {
      const photos = {
        photo: await encodePatch(lightnesses),
        baseline: await encodePatch({ skinL: 70, inkL: 30 }),
      };
      return (await analyzer.analyzePhoto(photos)).fadePct;
    }

    test('acceptance check 4: skin 72 and ink 52 against skin 70 and ink 30 is a fade of 50.0%', async () => {
      assert.equal(await getFadePct({ skinL: 72, inkL: 52 }), 50);
    });

    test('acceptance check 5: brightening by 10 L* changes the fade by less than 1 point', async () => {
      assertNear(await getFadePct({ skinL: 82, inkL: 62 }), 50, 0.99);
    });
  });
}

test('the same file again has exactly the contrast of the baseline', async () => {
  const first = await analyzer.analyzePhoto({ photo: baseline, baseline: null });
  const second = await analyzer.analyzePhoto({ photo: baseline, baseline });
  assertNear(second.contrast, first.contrast, 1e-6);
});

test('measures a retake with another pose and light', () => {
  assertNear(plainResult.fadePct, 40, 3);
});

test('measures a 1200×1600 photo against a baseline of half the resolution', async () => {
  const photo = await encodePhoto(renderPhoto(tattoo, { seed: 1, width: 1200, fadePct: 40 }));
  assertNear((await analyzer.analyzePhoto({ photo, baseline })).fadePct, 40, 2);
});

describe('file formats', () => {
  // How a camera stores an upright picture under each EXIF orientation. sharp mirrors first.
  const STORED_POSES = [
    { orientation: 1, isMirrored: false, angle: 0 },
    { orientation: 2, isMirrored: true, angle: 0 },
    { orientation: 3, isMirrored: false, angle: 180 },
    { orientation: 4, isMirrored: true, angle: 180 },
    { orientation: 5, isMirrored: true, angle: 270 },
    { orientation: 6, isMirrored: false, angle: 270 },
    { orientation: 7, isMirrored: true, angle: 90 },
    { orientation: 8, isMirrored: false, angle: 90 },
  ];
  const analyzeVariant = async (transformImage) =>
    analyzer.analyzePhoto({ photo: await encodePhoto(session, transformImage), baseline });

  for (const { orientation, isMirrored, angle } of STORED_POSES) {
    test(`EXIF orientation ${orientation} is measured upright, within 1 point of the plain file`, async () => {
      const result = await analyzeVariant((image) =>
        image.flop(isMirrored).rotate(angle).withMetadata({ orientation }),
      );
      assertNear(result.fadePct, plainResult.fadePct, 1);
      assertNear(result.alignment.rotationDeg, plainResult.alignment.rotationDeg, 0.5);
      assertNear(result.alignment.aspectRatio, 0.75, 0.005);
    });
  }

  const COLOR_VARIANTS = {
    'Display P3': (image) => image.withIccProfile('p3'),
    grayscale: (image) => image.toColourspace('b-w'),
  };
  for (const [name, transformImage] of Object.entries(COLOR_VARIANTS)) {
    test(`a ${name} copy is within 1 point of the plain file`, async () => {
      assertNear((await analyzeVariant(transformImage)).fadePct, plainResult.fadePct, 1);
    });
  }

  test('a CMYK file is converted through its profile', async () => {
    const patch = createPatchPhoto({ skinL: 70, inkL: 30 });
    const photo = await encodePhoto(patch, (image) => image.withIccProfile('cmyk'));
    // The conversion to CMYK and back moves midtones by about 3 L*.
    assertNear((await analyzer.analyzePhoto({ photo, baseline: null })).contrast, 40, 4);
  });
});

describe('files that cannot be decoded', () => {
  const DAMAGED_FILES = {
    'an empty file': Buffer.alloc(0),
    'a text file': Buffer.from('not a photo'),
    'a truncated JPEG': plainPhoto.bytes.subarray(0, plainPhoto.bytes.length / 2),
  };
  for (const [name, bytes] of Object.entries(DAMAGED_FILES)) {
    test(`${name} fails with a message for the user`, async () => {
      assert.deepEqual(await analyzer.analyzePhoto({ photo: { ...plainPhoto, bytes }, baseline }), {
        status: 'failed',
        failureMessage:
          'This photo is damaged or too large to open. Replace it with another photo.',
      });
    });
  }

  test('a HEIC file fails with a message that names the format', async () => {
    const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
    const result = await analyzer.analyzePhoto({ photo: { ...plainPhoto, bytes }, baseline: null });
    assert.match(result.failureMessage, /^This photo is in HEIC format/);
  });

  test('a damaged baseline is named as the cause', async () => {
    const result = await analyzer.analyzePhoto({
      photo: plainPhoto,
      baseline: { ...baseline, bytes: Buffer.alloc(0) },
    });
    assert.match(result.failureMessage, /^Your first photo is damaged/);
  });
});
