import sharp from 'sharp';

import { measurePhoto } from '../../../domain/measurement/measurePhoto.js';

async function decodePhoto({ bytes, inkRect, skinRect }) {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(400, 400, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = { data, width: info.width, height: info.height, channelCount: info.channels };
  return { image, inkRect, skinRect };
}

/**
 * Creates the photo analyzer.
 * @returns {{analyzePhoto: Function, close: Function}}
 */
export function createPhotoAnalyzer() {
  return {
    async analyzePhoto({ photo, baseline }) {
      let input;
      try {
        input = {
          photo: await decodePhoto(photo),
          baseline: baseline && (await decodePhoto(baseline)),
        };
      } catch {
        return { status: 'failed', failureMessage: "This photo can't be read. Take it again." };
      }
      return measurePhoto(input);
    },
    async close() {},
  };
}
