/** Renders the PNG icons in assets/ from assets/mark.svg: `node server/dev/renderAppIcons.js`. */
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const ASSETS_URL = new URL('../../assets/', import.meta.url);
const MARK_DENSITY_DPI = 144;

const BRONZE = `<linearGradient id="paint" x1="0.35" x2="0.55" y2="1">
  <stop stop-color="#e6c592"/><stop offset="0.55" stop-color="#c79a5f"/>
  <stop offset="1" stop-color="#b3834a"/></linearGradient>`;
const WHITE = '<linearGradient id="paint"><stop stop-color="#fff"/></linearGradient>';
const NEAR_BLACK = `<radialGradient id="paint" cx="0.4" cy="0.15" r="0.9">
  <stop stop-color="#2c2526"/><stop offset="1" stop-color="#171516"/></radialGradient>`;

// `markScale` is the mark's share of the side. Android guarantees only the central circle of an
// adaptive icon (66 of 108 dp), and the App Store refuses an icon with an alpha channel.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.7, paint: BRONZE, background: NEAR_BLACK },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.47, paint: BRONZE },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: 0.47, paint: WHITE },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.62, paint: BRONZE },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92, paint: WHITE },
];

const getAssetPath = (fileName) => fileURLToPath(new URL(fileName, ASSETS_URL));

function createPaintedSquare(size, paint) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      ${paint}<rect width="100%" height="100%" fill="url(#paint)"/></svg>`),
  );
}

async function renderMark(size, paint) {
  const mask = await sharp(getAssetPath('mark.svg'), { density: MARK_DENSITY_DPI })
    .resize(size)
    .toBuffer();
  return createPaintedSquare(size, paint)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

async function renderIcon({ fileName, size, markScale, paint, background }) {
  const mark = await renderMark(Math.round(size * markScale), paint);
  const canvas = background
    ? createPaintedSquare(size, background).removeAlpha()
    : sharp({ create: { width: size, height: size, channels: 4, background: '#0000' } });
  await canvas
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(getAssetPath(fileName));
}

await Promise.all(ICONS.map(renderIcon));
