import sharp from 'sharp';

import { drawCompass } from './designs/compass.js';
import { drawFern } from './designs/fern.js';
import { drawMandala } from './designs/mandala.js';
import { drawMoth } from './designs/moth.js';
import { drawPeony } from './designs/peony.js';
import { drawSwallow } from './designs/swallow.js';
import { renderBackground } from './photo/background.js';
import { compositeLayers } from './photo/compositeLayers.js';
import { renderInkDeposit } from './photo/inkDeposit.js';
import { applyLaserReaction, fadeInk } from './photo/inkFading.js';
import { LIMBS } from './photo/limbs.js';
import { computeMeasurementRects } from './photo/measurementRects.js';
import { ASPECT_RATIO, createPose, LimbProjection } from './photo/projection.js';
import { createRandom } from './photo/random.js';
import { createLight, shadeSkin, SKIN_COLORS } from './photo/skinShading.js';
import { renderSkinTexture } from './photo/skinTexture.js';
import { overlaySleeve } from './photo/sleeve.js';

const SCENES = {
  peony: { drawDesign: drawPeony, limb: LIMBS.forearm, roomName: 'slate' },
  mandala: { drawDesign: drawMandala, limb: LIMBS.calf, roomName: 'sage' },
  moth: { drawDesign: drawMoth, limb: LIMBS.upperArm, roomName: 'daylight' },
  fern: { drawDesign: drawFern, limb: LIMBS.forearm, roomName: 'sage' },
  compass: { drawDesign: drawCompass, limb: LIMBS.calf, roomName: 'daylight' },
  swallow: { drawDesign: drawSwallow, limb: LIMBS.upperArm, roomName: 'slate' },
};

export const DESIGN_NAMES = Object.keys(SCENES);

/** Layers that are the same in every photo of a design, as promises. */
const layerCache = new Map();

function getCachedLayer(key, renderLayer) {
  if (!layerCache.has(key)) layerCache.set(key, renderLayer());
  return layerCache.get(key);
}

function validateOptions({ design, skinType, fadePct }) {
  if (!DESIGN_NAMES.includes(design)) {
    throw new RangeError(`design must be one of ${DESIGN_NAMES.join(', ')}, got ${design}`);
  }
  if (!(skinType in SKIN_COLORS)) {
    throw new RangeError(`skinType must be an integer from 1 to 6, got ${skinType}`);
  }
  if (!(fadePct >= 0 && fadePct <= 100)) {
    throw new RangeError(`fadePct must be from 0 to 100, got ${fadePct}`);
  }
}

function upscaleLayer(data, { width, height }, outputSize) {
  const channels = data.length / (width * height);
  return sharp(data, { raw: { width, height, channels } })
    .resize({ ...outputSize, fit: 'fill', kernel: 'linear' })
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw()
    .toBuffer();
}

/**
 * Renders a synthetic 3:4 phone photo of a tattoo. Equal options give equal bytes.
 * @param {object} options
 * @param {string} options.design One of `DESIGN_NAMES`; it also selects the limb and the room.
 * @param {number} options.skinType Fitzpatrick type, 1-6.
 * @param {number} options.fadePct The ink's L* contrast is `1 - fadePct / 100` of the untreated one.
 * @param {string | number} options.seed Varies the pose, the light and the background.
 * @param {boolean} [options.isHealing] Adds frosting and redness, which distort that contrast.
 * @param {number} [options.width] In pixels.
 * @returns {Promise<{bytes: Buffer, inkRect: import('./photo/measurementRects.js').Rect,
 *   skinRect: import('./photo/measurementRects.js').Rect}>} `bytes` is a JPEG.
 */
export async function renderTattooPhoto({
  design,
  skinType,
  fadePct,
  seed,
  isHealing = false,
  width = 1200,
}) {
  validateOptions({ design, skinType, fadePct });
  const { drawDesign, limb, roomName } = SCENES[design];
  const size = { width, height: Math.round(width * ASPECT_RATIO) };
  const random = createRandom(`${design}:${seed}`);
  const projection = new LimbProjection(limb, createPose(limb, random));
  const shading = shadeSkin({ limb, projection, light: createLight(random), skinType });

  const [deposit, texture, diffuse, specular, background] = await Promise.all([
    getCachedLayer(design, () => renderInkDeposit(drawDesign())),
    getCachedLayer('skinTexture', renderSkinTexture),
    upscaleLayer(shading.diffuse, shading, size),
    upscaleLayer(shading.specular, shading, size),
    renderBackground(roomName, random).then(({ data, info }) => upscaleLayer(data, info, size)),
  ]);
  const transmittance = fadeInk(deposit, fadePct, SKIN_COLORS[skinType]);
  if (isHealing) applyLaserReaction(transmittance, deposit, SKIN_COLORS[skinType]);

  const layers = { background, diffuse, specular, transmittance, texture };
  const pixels = compositeLayers({ ...size, ...layers, projection });
  overlaySleeve(pixels, { width, sleeve: limb.sleeve, projection });
  const bytes = await sharp(pixels, { raw: { ...size, channels: 3 } })
    .jpeg({ quality: 86 })
    .toBuffer();
  return { bytes, ...computeMeasurementRects(deposit, projection) };
}
