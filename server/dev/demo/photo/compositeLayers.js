import { INK_HEIGHT, INK_RESOLUTION, INK_WIDTH } from './inkDeposit.js';
import { computeSmoothstep, interpolateLinear, sampleBilinear } from './math.js';
import { createRandom } from './random.js';
import { TEXTURE_SIZE } from './skinTexture.js';

/** Texels of the skin tile per unit of surface distance. */
const TEXTURE_RESOLUTION = 1200;
const PIGMENT_ABSORPTION = Float32Array.of(0.5 / 255, 0.68 / 255, 0.74 / 255);
const RELIEF_CONTRAST = Float32Array.of(0.02, 0.028, 0.03);

const grainRandom = createRandom('grain');
const SENSOR_GRAIN = Float32Array.from(
  { length: 2 ** 16 },
  () => grainRandom(-2, 2) + grainRandom(-2, 2),
);

/**
 * Draws the inked skin over the background. All images have the output's size.
 * @param {object} layers
 * @param {number} layers.width
 * @param {number} layers.height
 * @param {Buffer} layers.background Three channels.
 * @param {Buffer} layers.diffuse Three channels.
 * @param {Buffer} layers.specular One channel.
 * @param {Float32Array} layers.transmittance The ink, in surface coordinates.
 * @param {import('./skinTexture.js').SkinTexture} layers.texture
 * @param {import('./projection.js').LimbProjection} layers.projection
 * @returns {Uint8ClampedArray} Three channels.
 */
export function compositeLayers(layers) {
  const pixels = new Uint8ClampedArray(layers.background);
  for (let row = 0; row < layers.height; row++) compositeRow(layers, row, pixels);
  return pixels;
}

function compositeRow(layers, row, pixels) {
  const { width, diffuse, specular, transmittance, texture, projection } = layers;
  for (let column = 0; column < width; column++) {
    const pixelIndex = row * width + column;
    const { u, v, lateral } = projection.projectPoint((column + 0.5) / width, (row + 0.5) / width);
    const coverage = computeSmoothstep(1.008, 0.985, Math.abs(lateral));
    if (coverage === 0) continue;
    const grain = SENSOR_GRAIN[(row * 7919 + column) & (SENSOR_GRAIN.length - 1)];

    const textureIndex =
      (((v + 2) * TEXTURE_RESOLUTION) & (TEXTURE_SIZE - 1)) * TEXTURE_SIZE +
      (((u + 2) * TEXTURE_RESOLUTION) & (TEXTURE_SIZE - 1));
    // The sides of the limb recede out of focus.
    const focus = 1 - 0.75 * lateral * lateral;
    const relief = texture.relief[textureIndex] * focus;
    const pigment = texture.pigment[textureIndex] * focus;
    const sheen = specular[pixelIndex] * (1 + 0.6 * relief);

    const inkX = u * INK_RESOLUTION + INK_WIDTH / 2;
    const inkY = v * INK_RESOLUTION + INK_HEIGHT / 2;
    const inkColumn = inkX | 0;
    const inkRow = inkY | 0;
    const inkIndex = (inkRow * INK_WIDTH + inkColumn) * 3;
    const isInsideDeposit = inkX >= 0 && inkX < INK_WIDTH - 1 && inkY >= 0 && inkY < INK_HEIGHT - 1;
    const hasInk = isInsideDeposit && transmittance[inkIndex + 1] !== 1;

    for (let channel = 0; channel < 3; channel++) {
      const index = pixelIndex * 3 + channel;
      let skin =
        diffuse[index] *
        (1 + relief * RELIEF_CONTRAST[channel] - pigment * PIGMENT_ABSORPTION[channel]);
      if (hasInk) {
        skin *= sampleBilinear(
          transmittance,
          inkIndex + channel,
          3,
          INK_WIDTH * 3,
          inkX - inkColumn,
          inkY - inkRow,
        );
      }
      skin += sheen * (1 - 0.0026 * skin) + grain;
      pixels[index] = coverage === 1 ? skin : interpolateLinear(pixels[index], skin, coverage);
    }
  }
}
