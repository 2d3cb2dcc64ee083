import { createRandom } from '../photo/random.js';
import { drawBlade, drawGroup, drawPath, drawSeries, getCurvePoint } from './shapes.js';

const RACHIS = [
  [70, 640],
  [-150, -40],
  [130, -620],
];
const PINNA_COUNT = 32;

function drawPinna(length, side, random) {
  const curve = [
    [0, 0],
    [side * length * 0.08, -length * 0.55],
    [-side * length * random(0.06, 0.22), -length],
  ];
  const pairCount = Math.max(3, Math.round(length / 25));
  const pinnules = drawSeries(pairCount * 2, (index) => {
    const t = (index + 1.5) / (pairCount * 2 + 1);
    const point = getCurvePoint(curve, t);
    const pinnuleLength = (12 + length * 0.088) * (1.12 - 0.85 * t ** 1.6) * random(0.9, 1.1);
    const shade = Math.round(random(0, 90));
    return drawGroup(
      { ...point, angle: point.angle + (-1) ** index * (62 - 26 * t) },
      drawBlade(pinnuleLength, 3 + pinnuleLength * 0.13, `rgb(${shade},${shade},${shade})`, 2),
    );
  });
  return drawPath(`M${curve[0]}Q${curve[1]} ${curve[2]}`, 'none', 3.5) + pinnules;
}

/** @returns {string} A curved fern frond in blackwork. */
export function drawFern() {
  const random = createRandom('fern');
  const pinnae = drawSeries(PINNA_COUNT, (index) => {
    const progress = index / (PINNA_COUNT - 1);
    const point = getCurvePoint(RACHIS, 0.17 + 0.8 * (1 - (1 - progress) ** 1.25));
    const side = (-1) ** index;
    const length = 26 + 470 * (1 - progress) ** 1.1 * Math.min(1, 0.62 + 2.6 * progress);
    return drawGroup(
      { ...point, angle: point.angle + side * (80 - 32 * progress) + random(-2, 2) },
      drawPinna(length, side, random),
    );
  });
  const [base, control, tip] = RACHIS;
  return drawPath(`M${base}Q${control} ${tip}Q-138-40 80 636Z`, '#000', 4) + pinnae;
}
