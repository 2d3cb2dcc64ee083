import sharp from 'sharp';

import { computeSmoothstep, interpolateLinear } from './math.js';
import { sampleFractalNoise, sampleNoise } from './random.js';

/** Designs are drawn in 1000 x 1300 units around the origin; the margin holds the redness. */
const VIEW_BOX = '-560 -720 1120 1440';

export const INK_WIDTH = 840;
export const INK_HEIGHT = 1080;

/** Texels per unit of surface distance. */
export const INK_RESOLUTION = 1140;

const RAW_FORMAT = { raw: { width: INK_WIDTH, height: INK_HEIGHT, channels: 3 } };

/**
 * The untreated ink. Densities are 0-255 for each of three channels.
 * @typedef {object} InkDeposit
 * @property {Buffer} density
 * @property {Buffer} spreadDensity `density` after migrating through the dermis.
 * @property {Buffer} haloDensity The area that a laser treatment irritates.
 * @property {Uint8ClampedArray} clearance How readily each texel clears, 0-255.
 */

function rasterizeDesign(markup) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${INK_WIDTH}" height="${INK_HEIGHT}"
    viewBox="${VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#fff' }).raw().toBuffer();
}

/** Converts colours to densities, breaking grey tones into needle dots. */
function stippleDesign(pixels) {
  const density = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < pixels.length; index += 3) {
    if (pixels[index] + pixels[index + 1] + pixels[index + 2] === 765) continue;
    const x = (index / 3) % INK_WIDTH;
    const y = Math.floor(index / 3 / INK_WIDTH);
    const grey = 1 - Math.max(pixels[index], pixels[index + 1], pixels[index + 2]) / 255;
    const threshold = 0.5 + 0.44 * sampleNoise(x / 1.7, y / 1.7);
    const dots = computeSmoothstep(threshold - 0.12, threshold + 0.12, grey);
    const greyShift = 255 * (interpolateLinear(grey, dots, 0.45) - grey);
    const saturation = 0.92 + 0.14 * sampleFractalNoise(x / 14, y / 14);
    for (let channel = 0; channel < 3; channel++) {
      density[index + channel] = (255 - pixels[index + channel] + greyShift) * saturation;
    }
  }
  return density;
}

/** Ink clears in patches, and light shading clears before dense outlines. */
function computeClearance(spreadDensity) {
  const clearance = new Uint8ClampedArray(INK_WIDTH * INK_HEIGHT);
  for (let index = 0; index < clearance.length; index++) {
    const density = spreadDensity[index * 3 + 1];
    if (density === 0) continue;
    const x = index % INK_WIDTH;
    const y = (index - x) / INK_WIDTH;
    const patches = sampleFractalNoise(x / 95, y / 95);
    const speckles = sampleFractalNoise(x / 11 + 50, y / 11);
    clearance[index] = 150 + 100 * patches + 90 * speckles - 0.2 * density;
  }
  return clearance;
}

/**
 * @param {string} markup SVG elements, with white for bare skin.
 * @returns {Promise<InkDeposit>}
 */
export async function renderInkDeposit(markup) {
  const stippled = stippleDesign(await rasterizeDesign(markup));
  const [density, spreadDensity, haloDensity] = await Promise.all(
    [0.9, 3, 22].map((sigma) =>
      sharp(stippled, RAW_FORMAT).blur({ sigma, minAmplitude: 0.05 }).raw().toBuffer(),
    ),
  );
  return { density, spreadDensity, haloDensity, clearance: computeClearance(spreadDensity) };
}
