import { computeSmoothstep } from './math.js';
import { ASPECT_RATIO } from './projection.js';
import { sampleFractalNoise, sampleNoise } from './random.js';

const GRID_WIDTH = 180;
const GRID_HEIGHT = GRID_WIDTH * ASPECT_RATIO;

/** sRGB of fully lit skin, by Fitzpatrick type. */
export const SKIN_COLORS = {
  1: [236, 200, 184],
  2: [229, 187, 163],
  3: [214, 168, 141],
  4: [190, 141, 111],
  5: [156, 109, 84],
  6: [120, 80, 60],
};

// Red light scatters furthest under the skin, so it reaches furthest into the shadow.
const LIGHT_WRAP = [0.42, 0.24, 0.18];
const HEMOGLOBIN_ABSORPTION = [0.012, 0.07, 0.055];
const MELANIN_ABSORPTION = [0.03, 0.042, 0.06];
const VEIN_ABSORPTION = [0.04, 0.016, 0.002];

/** @typedef {{direction: number[], channelGains: number[]}} Light */

/**
 * @param {import('./random.js').Random} random
 * @returns {Light} A soft source at the upper left, with a small exposure and white balance error.
 */
export function createLight(random) {
  const direction = [random(-0.46, -0.3), random(-0.32, -0.2), 0.86];
  const length = Math.hypot(...direction);
  const exposure = random(0.985, 1.015);
  const warmth = random(-0.018, 0.018);
  return {
    direction: direction.map((component) => component / length),
    channelGains: [exposure * (1 + warmth / 2), exposure, exposure * (1 - warmth)],
  };
}

function computeNormal({ u, v, lateral }, muscles) {
  const sine = 0.97 * Math.min(Math.max(lateral, -1), 1);
  let x = sine + 0.035 * sampleNoise(u * 9 + 40, v * 5);
  let y = 0.2 * v + 0.035 * sampleNoise(u * 7, v * 7 + 80);
  for (const muscle of muscles) {
    const offsetU = (u - muscle.u) / muscle.radiusU;
    const offsetV = (v - muscle.v) / muscle.radiusV;
    const slope = 2 * muscle.height * Math.exp(-offsetU * offsetU - offsetV * offsetV);
    x += (slope * offsetU) / muscle.radiusU;
    y += (slope * offsetV) / muscle.radiusV;
  }
  const z = Math.sqrt(1 - sine * sine);
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

function samplePigments({ u, v }, noiseOffset) {
  const veinDistance = sampleNoise(u * 7 + v * 2 + noiseOffset, v * 1.7);
  return {
    hemoglobin:
      0.75 * sampleFractalNoise(u * 5 + noiseOffset, v * 4) +
      0.7 * sampleFractalNoise(u * 40, v * 30 + noiseOffset),
    melanin:
      sampleFractalNoise(u * 13, v * 10 - noiseOffset) +
      0.4 * sampleNoise(u * 80, v * 80) +
      0.9 * u,
    vein: computeSmoothstep(0.12, 0, Math.abs(veinDistance)) * computeSmoothstep(0.3, 0.7, v),
  };
}

/**
 * Computes the low-frequency part of the skin on a coarse grid, for the caller to upscale.
 * @param {object} options
 * @param {import('./limbs.js').Limb} options.limb
 * @param {import('./projection.js').LimbProjection} options.projection
 * @param {Light} options.light
 * @param {number} options.skinType
 * @returns {{diffuse: Uint8ClampedArray, specular: Uint8ClampedArray, width: number,
 *   height: number}} `diffuse` has three channels and `specular` has one.
 */
export function shadeSkin({ limb, projection, light, skinType }) {
  const diffuse = new Uint8ClampedArray(GRID_WIDTH * GRID_HEIGHT * 3);
  const specular = new Uint8ClampedArray(GRID_WIDTH * GRID_HEIGHT);
  const skinColor = SKIN_COLORS[skinType];
  const [lightX, lightY, lightZ] = light.direction;
  const halfVectorLength = Math.hypot(lightX, lightY, lightZ + 1);

  for (let index = 0; index < specular.length; index++) {
    const point = projection.projectPoint(
      ((index % GRID_WIDTH) + 0.5) / GRID_WIDTH,
      (Math.floor(index / GRID_WIDTH) + 0.5) / GRID_WIDTH,
    );
    const normal = computeNormal(point, limb.muscles);
    const incidence = normal.x * lightX + normal.y * lightY + normal.z * lightZ;
    const { hemoglobin, melanin, vein } = samplePigments(point, skinType * 17);
    const falloff = 1 - 0.1 * point.v * point.v;

    for (let channel = 0; channel < 3; channel++) {
      const wrap = LIGHT_WRAP[channel];
      const irradiance = 0.1 + 0.1 * wrap + 0.83 * Math.max(0, (incidence + wrap) / (1 + wrap));
      const albedo =
        1 -
        hemoglobin * HEMOGLOBIN_ABSORPTION[channel] -
        melanin * MELANIN_ABSORPTION[channel] -
        vein * VEIN_ABSORPTION[channel];
      diffuse[index * 3 + channel] =
        skinColor[channel] * albedo * irradiance ** 0.68 * falloff * light.channelGains[channel];
    }
    const highlight = Math.max(0, (incidence + normal.z) / halfVectorLength) ** 22;
    specular[index] = 23 * highlight + 40 * (1 - normal.z) ** 3;
  }
  return { diffuse, specular, width: GRID_WIDTH, height: GRID_HEIGHT };
}
