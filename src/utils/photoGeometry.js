/** @typedef {{width: number, height: number}} Size */

const EXIF_ORIENTATION_UPSIDE_DOWN = 3;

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
 * Both platforms save a landscape file when the phone is tilted, although the preview stays
 * portrait. The EXIF orientation tells which way it was tilted.
 * @param {{exifOrientation: number | undefined, facing: 'front' | 'back', platform: string}} shot
 * @returns {0 | 90 | 270} The clockwise rotation that returns a landscape file to the preview.
 */
export function getLandscapeRotationDeg({ exifOrientation, facing, platform }) {
  if (exifOrientation === undefined) return 0;
  const isSensorReversed = platform === 'android' && facing === 'front';
  return (exifOrientation === EXIF_ORIENTATION_UPSIDE_DOWN) === isSensorReversed ? 90 : 270;
}
