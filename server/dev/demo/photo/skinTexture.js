import sharp from 'sharp';

import { createRandom, sampleNoise } from './random.js';

export const TEXTURE_SIZE = 1024;

function drawSpots(random, count, [minimumRadius, maximumRadius], maximumOpacity) {
  return Array.from({ length: count }, () => {
    const radius = random(minimumRadius, maximumRadius);
    return `<ellipse cx="${random(8, TEXTURE_SIZE - 8)}" cy="${random(8, TEXTURE_SIZE - 8)}"
      rx="${radius}" ry="${radius * random(0.75, 1.25)}"
      fill-opacity="${maximumOpacity * random(0.3, 1)}"/>`;
  }).join('');
}

function drawHairs(random, count) {
  return Array.from({ length: count }, () => {
    const length = random(12, 34);
    return `<path d="M${random(0, TEXTURE_SIZE)} ${random(0, TEXTURE_SIZE)}
      q${length * random(0.2, 0.6)} ${length * 0.3} ${length * random(0.4, 0.9)} ${length}"
      stroke-opacity="${random(0.08, 0.32)}"/>`;
  }).join('');
}

function renderPigment() {
  const random = createRandom('pigment');
  const follicles = drawSpots(random, 4200, [1, 2.2], 0.22);
  const freckles = drawSpots(random, 110, [1.6, 3.8], 0.22);
  const moles = drawSpots(random, 5, [2.8, 4.8], 0.8);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TEXTURE_SIZE}" height="${TEXTURE_SIZE}">
    <rect width="100%" height="100%"/><g fill="#fff">${follicles}${freckles}${moles}</g>
    <g fill="none" stroke="#fff" stroke-width="0.8">${drawHairs(random, 700)}</g></svg>`;
  return sharp(Buffer.from(svg)).blur(0.8).extractChannel(0).raw().toBuffer();
}

function computeRelief() {
  // Two sets of shallow furrows cross in a diamond pattern, over a finer grain.
  const heights = new Float32Array(TEXTURE_SIZE ** 2);
  for (let index = 0; index < heights.length; index++) {
    const x = index % TEXTURE_SIZE;
    const y = (index - x) / TEXTURE_SIZE;
    heights[index] =
      Math.abs(sampleNoise(x / 15 + y / 40, y / 4.6 + x / 11)) +
      Math.abs(sampleNoise(x / 15 - y / 40 + 90, y / 4.6 - x / 11)) +
      0.9 * sampleNoise(x / 5.5, y / 5);
  }
  // The slope along the diagonal is the shading under a light at the upper left.
  return heights.map(
    (height, index) => heights[(index + TEXTURE_SIZE + 1) % heights.length] - height,
  );
}

/** @typedef {{relief: Float32Array, pigment: Buffer}} SkinTexture */

/**
 * Renders the square tile of fine skin detail.
 * @returns {Promise<SkinTexture>} `relief` is signed shading, roughly -1 to 1; `pigment` is the
 *   density of follicles, freckles and hair, 0-255.
 */
export async function renderSkinTexture() {
  const pendingPigment = renderPigment();
  return { relief: computeRelief(), pigment: await pendingPigment };
}
