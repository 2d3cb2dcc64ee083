import sharp from 'sharp';

import {
  convertLuminanceToLightness,
  decodeSrgb,
  getLuminance,
} from '../../../domain/tests/measurement/fixtures/pixels.js';

const WIDTH = 240;
const HEIGHT = 320;
/** Aligned to JPEG's 8-pixel blocks, so that compression leaves both patches flat. */
const INK_PATCH = { left: 48, top: 64, width: 96, height: 128 };
const CHROMA_OFFSETS = Array.from({ length: 25 }, (_, index) => index - 12);

export const INK_RECT = { x: 0.2, y: 0.2, w: 0.4, h: 0.4 };
export const SKIN_RECT = { x: 0.7, y: 0.7, w: 0.2, h: 0.2 };

/**
 * Pure greys are 0.4 L* apart, so this adds tints. Each decodes from JPEG's YCbCr to the same bytes
 * whether the decoder rounds (libjpeg) or truncates (jpeg-js).
 */
const PALETTE = Array.from({ length: 200 }, (_, index) => index + 30).flatMap((luma) =>
  CHROMA_OFFSETS.flatMap((cr) =>
    CHROMA_OFFSETS.flatMap((cb) => {
      const channels = [luma + 1.402 * cr, luma - 0.344136 * cb - 0.714136 * cr, luma + 1.772 * cb];
      if (channels.some((value) => value % 1 >= 0.5)) return [];
      const [r, g, b] = channels.map(Math.round);
      const lightness = convertLuminanceToLightness(getLuminance([r, g, b].map(decodeSrgb)));
      return { color: { r, g, b }, lightness };
    }),
  ),
);

function createFill(lightness, { width, height }) {
  const getError = (candidate) => Math.abs(candidate.lightness - lightness);
  const { color } = PALETTE.reduce((best, next) => (getError(next) < getError(best) ? next : best));
  return { create: { width, height, channels: 3, background: color } };
}

/** A JPEG of uniform skin with a uniform ink patch that fills `INK_RECT`. */
export function createFlatPhoto({ skinL = 70, inkL = 30 } = {}) {
  const { left, top } = INK_PATCH;
  return sharp(createFill(skinL, { width: WIDTH, height: HEIGHT }))
    .composite([{ input: createFill(inkL, INK_PATCH), left, top }])
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
