import sharp from 'sharp';

import { getMeanSide, getPixelRect } from '../../../domain/measurement/imaging/transform.js';
import { INK_BOX_SIDE } from '../../../domain/measurement/region.js';

/** Bounds the work for a very small ink box, in pixels. */
const MAX_DECODED_SIDE = 1000;
/** Admits the largest phone photos (108 megapixels) and refuses decompression bombs. */
const MAX_INPUT_PIXEL_COUNT = 120_000_000;

/**
 * Decodes a photo upright and in sRGB, no larger than the measurement needs.
 * @param {{bytes: Uint8Array, inkRect: object, skinRect: object}} encodedPhoto The rectangles are
 *   in fractions of the upright photo's sides.
 * @returns {Promise<import('../../../domain/measurement/region.js').Photo>} Rejects when `bytes`
 *   cannot be decoded.
 */
export async function decodePhoto({ bytes, inkRect, skinRect }) {
  const decoder = sharp(bytes, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_INPUT_PIXEL_COUNT,
  });
  const { autoOrient: size } = await decoder.metadata();
  const scale = Math.min(
    1,
    INK_BOX_SIDE / getMeanSide(getPixelRect(inkRect, size)),
    MAX_DECODED_SIDE / Math.max(size.width, size.height),
  );
  const { data, info } = await decoder
    .resize(Math.ceil(size.width * scale), Math.ceil(size.height * scale), {
      fit: 'fill',
      kernel: 'linear',
    })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const image = { data, width: info.width, height: info.height, channelCount: info.channels };
  return { image, inkRect, skinRect };
}
