/** @typedef {{width: number, height: number}} Size */
/**
 * @typedef {{landscapeDeg: 0 | 90 | 270, portraitDeg: 0 | 180}} ShotRotations The clockwise
 *   rotation that returns a shot to the preview, for each shape that its file may have.
 */

const EXIF_ROTATE_180 = 3;
const EXIF_ROTATE_270 = 8;

/**
 * @param {number} aspectRatio Width over height.
 * @param {Size} bounds
 * @returns {Size} The largest size of `aspectRatio` that fits in `bounds`.
 */
export function fitAspectRatio(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * @param {Size} size
 * @param {number} maxSide
 * @returns {Size} In whole pixels, scaled down to `maxSide` and never up.
 */
export function limitSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/**
 * @param {Size} size
 * @param {number} aspectRatio
 * @returns {Size & {originX: number, originY: number}} The largest centered region, in pixels.
 */
export function getCenteredCrop(size, aspectRatio) {
  const fittedSize = fitAspectRatio(aspectRatio, size);
  const width = Math.round(fittedSize.width);
  const height = Math.round(fittedSize.height);
  return {
    originX: Math.floor((size.width - width) / 2),
    originY: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}

/**
 * Both platforms rotate a shot to follow gravity, although the preview stays portrait. The EXIF
 * orientation, which is relative to the sensor, tells how the phone was held.
 * @param {{exifOrientation: number | undefined, facing: 'front' | 'back', platform: string}} shot
 * @returns {ShotRotations}
 */
export function getShotRotations({ exifOrientation, facing, platform }) {
  if (exifOrientation === undefined) return { landscapeDeg: 0, portraitDeg: 0 };
  const isSensorReversed = platform === 'android' && facing === 'front';
  return {
    landscapeDeg: (exifOrientation === EXIF_ROTATE_180) === isSensorReversed ? 90 : 270,
    portraitDeg: exifOrientation === EXIF_ROTATE_270 && !isSensorReversed ? 180 : 0,
  };
}
