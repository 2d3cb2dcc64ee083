import sharp from 'sharp';

/** Colours of the wall, the floor, the treatment couch and the cabinet. */
const ROOMS = {
  daylight: { wall: '#cfd2d0', floor: '#8d8478', couch: '#3b4a52', cabinet: '#eceeed' },
  slate: { wall: '#4a5358', floor: '#2a2725', couch: '#15181b', cabinet: '#8e9799' },
  sage: { wall: '#8f9d95', floor: '#5d4c3e', couch: '#22292a', cabinet: '#d9dcd6' },
};

/**
 * Renders an out-of-focus treatment room at 150 x 200 pixels, for the caller to upscale.
 * @param {keyof typeof ROOMS} roomName
 * @param {import('./random.js').Random} random
 * @returns {Promise<{data: Buffer, info: import('sharp').OutputInfo}>}
 */
export function renderBackground(roomName, random) {
  const { wall, floor, couch, cabinet } = ROOMS[roomName];
  const foliage = Array.from({ length: 22 }, () => {
    const [x, y] = [random(-8, 26), random(58, 112)];
    return `<ellipse cx="${x}" cy="${y}" rx="9" ry="3.5" fill="hsl(130 22% ${random(14, 36)}%)"
      transform="rotate(${random(-70, 70)} ${x} ${y})"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="150" height="200">
    <linearGradient id="shadow" x2="0.7" y2="1">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/>
    </linearGradient>
    <rect width="150" height="200" fill="${wall}"/>
    <g transform="translate(${random(-5, 5)} ${random(-9, 9)}) rotate(${random(-4, 4)} 75 100)">
      <path d="M-30 128 180 112V240H-30Z" fill="${floor}"/>
      <path d="M-30-20H34V50L-30 56Z" fill="#f1f5f8"/>
      <path d="M8-20V52M-30 24 34 20" stroke="${wall}" stroke-width="3"/>
      <rect x="112" y="52" width="60" height="84" rx="5" fill="${cabinet}"/>
      <rect x="130" y="30" width="30" height="20" rx="2" fill="#1b2329"/>
      <rect x="135" y="34" width="20" height="10" fill="#5b8aa6"/>
      <path d="M116 82H170M116 106H170" stroke="${couch}" stroke-width="2"/>
      <path d="M-4 108H22L19 136H-1Z" fill="${cabinet}"/>${foliage.join('')}
      <path d="M-30 168Q60 140 180 152V240H-30Z" fill="${couch}"/>
      <path d="M-30 172Q60 144 180 156" fill="none" stroke="#fff" stroke-opacity="0.2" stroke-width="4"/>
    </g>
    <rect width="150" height="200" fill="url(#shadow)"/></svg>`;
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .blur({ sigma: 3.2, minAmplitude: 0.02, precision: 'float' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}
