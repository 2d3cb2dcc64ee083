import sharp from 'sharp';

import { MAX_PHOTO_PIXELS } from '../../domain/limits.js';
import { ApiError } from './ApiError.js';

const THUMBNAIL_SIDE_PX = 600;
/** Tried in order, until the thumbnail is small enough. */
const THUMBNAIL_QUALITIES = [72, 60, 48, 36];
const MAX_THUMBNAIL_BYTE_RATIO = 0.1;

const JPEG_SIGNATURE = /^\xff\xd8\xff/;
const OTHER_SIGNATURES = [
  ['PNG', /^\x89PNG/],
  ['HEIC', /^.{4}ftyp(hei|hev|mif1|msf1)/s],
  ['WebP', /^RIFF.{4}WEBP/s],
];
const SIGNATURE_BYTE_COUNT = 12;

/** Runs before sharp sees the bytes, so that uploads reach no decoder but the JPEG one. */
function assertJpegSignature(bytes) {
  const header = bytes.toString('latin1', 0, SIGNATURE_BYTE_COUNT);
  if (JPEG_SIGNATURE.test(header)) return;
  const [formatName] = OTHER_SIGNATURES.find(([, signature]) => signature.test(header)) ?? [];
  const message = formatName
    ? `This photo is a ${formatName} file. Choose a JPEG, or take it again.`
    : 'This file isn’t a JPEG photo. Choose a JPEG, or take it again.';
  throw new ApiError(400, 'invalid_photo', message);
}

function throwDamagedPhotoError(cause) {
  const message = 'This photo is damaged or incomplete. Take it again, or choose another.';
  throw new ApiError(400, 'invalid_photo', message, { cause });
}

async function assertPixelCount(bytes) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwDamagedPhotoError);
  if (width * height > MAX_PHOTO_PIXELS) {
    const message = `This photo is over ${MAX_PHOTO_PIXELS / 1e6} megapixels. Choose a smaller one.`;
    throw new ApiError(413, 'photo_too_large', message);
  }
}

/**
 * Decodes the whole photo, which also proves that it is a readable JPEG.
 * @param {Buffer} bytes
 * @returns {Promise<Buffer>} An upright sRGB JPEG without metadata.
 * @throws {ApiError} With a message that names what is wrong with the photo.
 */
export async function createThumbnail(bytes) {
  assertJpegSignature(bytes);
  await assertPixelCount(bytes);
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedPhotoError);

  let thumbnail;
  for (const quality of THUMBNAIL_QUALITIES) {
    thumbnail = await sharp(data, { raw: info }).jpeg({ quality }).toBuffer();
    if (thumbnail.length <= bytes.length * MAX_THUMBNAIL_BYTE_RATIO) break;
  }
  return thumbnail;
}
