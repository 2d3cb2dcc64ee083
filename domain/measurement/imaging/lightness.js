import { createRaster } from './raster.js';

/**
 * Interleaved sRGB bytes with 3 or 4 channels; a fourth channel is ignored.
 * @typedef {{data: Uint8Array, width: number, height: number, channelCount: number}} RgbImage
 */

const LUMINANCE_STEP_COUNT = 4096;

function decodeSrgb(byte) {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function convertLuminanceToLightness(luminance) {
  return luminance > 216 / 24389 ? 116 * Math.cbrt(luminance) - 16 : (24389 / 27) * luminance;
}

const LINEAR_BY_BYTE = Float64Array.from({ length: 256 }, (_, byte) => decodeSrgb(byte));

// Interpolating this table is within 0.001 L* of the formula and avoids a cube root per pixel.
const LIGHTNESS_BY_STEP = Float64Array.from({ length: LUMINANCE_STEP_COUNT + 2 }, (_, step) =>
  convertLuminanceToLightness(step / LUMINANCE_STEP_COUNT),
);

/**
 * @param {RgbImage} image
 * @returns {import('./raster.js').Raster} The CIELAB L* (D65) of each pixel.
 */
export function convertToLightness({ data, width, height, channelCount }) {
  const raster = createRaster({ width, height });
  const { values } = raster;
  for (let index = 0, offset = 0; index < values.length; index++, offset += channelCount) {
    const luminance =
      0.2126 * LINEAR_BY_BYTE[data[offset]] +
      0.7152 * LINEAR_BY_BYTE[data[offset + 1]] +
      0.0722 * LINEAR_BY_BYTE[data[offset + 2]];
    const position = luminance * LUMINANCE_STEP_COUNT;
    const step = position | 0;
    const lower = LIGHTNESS_BY_STEP[step];
    values[index] = lower + (position - step) * (LIGHTNESS_BY_STEP[step + 1] - lower);
  }
  return raster;
}

/**
 * L* + 16 is proportional to the cube root of luminance, so a change of exposure multiplies it, and
 * every difference of L*, by one factor.
 * @param {number} lightness
 * @param {number} referenceLightness
 * @returns {number} The factor that takes `referenceLightness` to `lightness`.
 */
export function getExposureRatio(lightness, referenceLightness) {
  return (lightness + 16) / (referenceLightness + 16);
}
