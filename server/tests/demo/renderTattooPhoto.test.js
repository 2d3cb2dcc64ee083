import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import sharp from 'sharp';

import { validateRects } from '../../../domain/validation.js';
import { DESIGN_NAMES, renderTattooPhoto } from '../../dev/demo/renderTattooPhoto.js';

function renderPhoto(options) {
  const defaults = { design: 'peony', skinType: 2, fadePct: 0, seed: 1, width: 300 };
  return renderTattooPhoto({ ...defaults, ...options });
}

/** Returns the mean L*, a* and b* inside the ink box, as sharp converts them. */
async function measureInkRect(options) {
  const { bytes, inkRect } = await renderPhoto(options);
  const pixels = await sharp(bytes)
    .extract({
      left: Math.round(inkRect.x * 300),
      top: Math.round(inkRect.y * 400),
      width: Math.round(inkRect.w * 300),
      height: Math.round(inkRect.h * 400),
    })
    .toColourspace('lab')
    .raw({ depth: 'float' })
    .toBuffer();
  const values = new Float32Array(new Uint8Array(pixels).buffer);
  const means = [0, 0, 0];
  values.forEach((value, index) => (means[index % 3] += (3 * value) / values.length));
  return { lightness: means[0], redness: means[1] };
}

describe('renderTattooPhoto', () => {
  it('returns a 3:4 JPEG of the requested width', async () => {
    const { format, width, height } = await sharp((await renderPhoto()).bytes).metadata();

    assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 300, height: 400 });
  });

  it('returns equal bytes for equal options', async () => {
    assert.deepEqual((await renderPhoto()).bytes, (await renderPhoto()).bytes);
  });

  it('changes the pose with the seed', async () => {
    assert.notDeepEqual((await renderPhoto()).inkRect, (await renderPhoto({ seed: 2 })).inkRect);
  });

  for (const design of DESIGN_NAMES) {
    it(`returns valid rectangles for the ${design} design`, async () => {
      assert.deepEqual(validateRects(await renderPhoto({ design })), {});
    });
  }

  for (const [design, skinType, fadePct] of [
    ['peony', 2, 25],
    ['swallow', 1, 50],
    ['compass', 6, 75],
  ]) {
    it(`removes ${fadePct}% of the ${design}'s contrast on skin type ${skinType}`, async () => {
      const untreated = await measureInkRect({ design, skinType, fadePct: 0 });
      const faded = await measureInkRect({ design, skinType, fadePct });
      const cleared = await measureInkRect({ design, skinType, fadePct: 100 });

      const actualFadePct =
        (100 * (faded.lightness - untreated.lightness)) / (cleared.lightness - untreated.lightness);
      assert.ok(Math.abs(actualFadePct - fadePct) < 2, `actualFadePct is ${actualFadePct}`);
    });
  }

  it('reddens the skin of a healing photo', async () => {
    const healed = await measureInkRect({});
    const healing = await measureInkRect({ isHealing: true });

    assert.ok(healing.redness > healed.redness + 3, `a* is ${healing.redness}, ${healed.redness}`);
  });

  for (const [options, message] of [
    [{ design: 'anchor' }, /^design must be one of peony, .* got anchor$/],
    [{ skinType: 7 }, 'skinType must be an integer from 1 to 6, got 7'],
    [{ fadePct: 101 }, 'fadePct must be from 0 to 100, got 101'],
  ]) {
    it(`rejects ${JSON.stringify(options)}`, async () => {
      await assert.rejects(renderPhoto(options), { name: 'RangeError', message });
    });
  }
});
