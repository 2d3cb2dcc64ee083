import sharp from 'sharp';

/** Encodes a generated photo as a JPEG, after `transformImage` has extended the sharp pipeline. */
export async function encodePhoto({ image, inkRect, skinRect }, transformImage = (input) => input) {
  const { data, width, height, channelCount } = image;
  const input = sharp(data, { raw: { width, height, channels: channelCount } });
  const bytes = await transformImage(input).jpeg({ quality: 92 }).toBuffer();
  return { bytes, inkRect, skinRect };
}
