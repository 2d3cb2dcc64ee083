import jpeg from 'jpeg-js';

const WIDTH = 48;
const HEIGHT = 64;
/** Aligned with the 8 px blocks of JPEG, so that the patches stay flat. */
const INK_RECT = { x: 1 / 3, y: 3 / 8, w: 1 / 3, h: 1 / 4 };
const SKIN_RECT = { x: 1 / 3, y: 3 / 4, w: 1 / 3, h: 1 / 8 };

function toGrayLevel(lightness) {
  const luminance = lightness > 8 ? ((lightness + 16) / 116) ** 3 : lightness / 903.3;
  return Math.round(255 * (1.055 * luminance ** (1 / 2.4) - 0.055));
}

const isInside = (x, y, rect) =>
  x >= rect.x && x < rect.x + rect.w && y >= rect.y && y < rect.y + rect.h;

function encodePhoto(skinLevel, inkLevel) {
  const data = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const x = ((index % WIDTH) + 0.5) / WIDTH;
    const y = (Math.floor(index / WIDTH) + 0.5) / HEIGHT;
    data.fill(isInside(x, y, INK_RECT) ? inkLevel : skinLevel, 4 * index, 4 * index + 4);
  }
  return jpeg.encode({ data, width: WIDTH, height: HEIGHT }, 100).data;
}

const encodedPhotos = new Map();

/**
 * A small gray JPEG with a flat patch of ink. 8-bit levels put each L* within 0.2 of its target.
 * `label` follows the image data, to make the bytes unique.
 */
export function createTestPhoto({ skinL = 70, inkL = 30, label = '' } = {}) {
  const levels = [skinL, inkL].map(toGrayLevel);
  const cacheKey = levels.join();
  if (!encodedPhotos.has(cacheKey)) encodedPhotos.set(cacheKey, encodePhoto(...levels));
  const bytes = new Uint8Array(Buffer.concat([encodedPhotos.get(cacheKey), Buffer.from(label)]));
  return { bytes, inkRect: INK_RECT, skinRect: SKIN_RECT };
}
