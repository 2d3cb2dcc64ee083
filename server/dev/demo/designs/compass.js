import { createRandom } from '../photo/random.js';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRing,
  drawSeries,
  drawSparkle,
  GRADIENTS,
} from './shapes.js';

/** Returns the points of a jagged line from the origin to (`x`, `y`). */
function createRidge(x, y, roughness, random) {
  return Array.from({ length: 9 }, (_, index) => {
    const offset = Math.min(1, index / 3) * (-1) ** index * roughness * random(0.2, 1);
    return [(x * index) / 8 + offset, (y * index) / 8];
  });
}

function drawMountain(x, y, halfWidth, height, random) {
  const leftRidge = createRidge(-halfWidth, height, 11, random);
  const rightRidge = createRidge(halfWidth, height, 11, random);
  const spur = createRidge(-halfWidth * 0.1, height, 24, random);
  const gullies = leftRidge
    .slice(1, 7)
    .map((start) =>
      drawPath(`M${start}l${random(10, 22)} 20l-10 12l${random(4, 16)} 24`, 'none', 3),
    );
  return drawGroup(
    { x, y },
    drawPath(`M${leftRidge.toReversed().join(' ')} ${rightRidge.join(' ')}`, '#fff', 7),
    drawPath(`M${spur.toReversed().join(' ')} ${rightRidge.join(' ')}`, 'url(#rock)', 4),
    ...gullies,
  );
}

function drawPine(x, y, height, random) {
  const tierCount = Math.round(height / 13);
  const branches = drawSeries(tierCount * 2, (index) => {
    const depth = (Math.floor(index / 2) + 1) / tierCount;
    const reach = (-1) ** index * height * 0.23 * depth * random(0.7, 1.15);
    const top = -height * (1 - 0.82 * depth) - 12;
    return drawPath(
      `M0 ${top}q${reach * 0.4} 16 ${reach} 18q${-reach * 0.6} 4 ${-reach} -6`,
      '#000',
      2,
    );
  });
  return drawGroup({ x, y }, drawPath(`M0 0V${-height - 8}`, 'none', 4), branches);
}

function drawCompassRose() {
  const drawNeedle = (length, halfWidth) =>
    drawPath(`M0 0L${-halfWidth} ${-halfWidth}L0 ${-length}Z`, '#fff', 4) +
    drawPath(`M0 0L${halfWidth} ${-halfWidth}L0 ${-length}Z`, '#000', 4);
  return [
    drawCircle(0, 0, 226, '#fff', 9),
    drawCircle(0, 0, 208, 'none', 3),
    drawRing(72, drawPath('M0-208v16', 'none', 3)),
    drawCircle(0, 0, 172, 'url(#dial)', 6),
    drawRing(8, drawNeedle(150, 17), 0.5),
    drawRing(4, drawNeedle(205, 27), 0.5),
    drawRing(4, drawNeedle(300, 38)),
    drawCircle(0, 0, 22, '#fff', 6),
    drawCircle(0, 0, 8),
  ].join('');
}

/** @returns {string} A mountain range and pines above a compass rose. */
export function drawCompass() {
  const random = createRandom('compass');
  const pines = drawSeries(14, (index) => {
    const x = (index - 6.5) * 58 + random(-8, 8);
    return drawPine(x, 20, 70 + Math.abs(x) * random(0.24, 0.42), random);
  });
  return [
    GRADIENTS,
    `<linearGradient id="rock" x2="0.3" y2="1">
      <stop offset="0.25" stop-color="#111"/><stop offset="0.95" stop-color="#fff"/></linearGradient>
    <radialGradient id="dial"><stop offset="0.55" stop-color="#fff"/>
      <stop offset="1" stop-color="#666"/></radialGradient>`,
    drawPath('M0-620L400-160L0 300L-400-160Z', 'none', 5),
    drawPath('M0-580L365-160L0 260L-365-160Z', 'none', 2.5),
    drawCircle(110, -350, 82, 'url(#washTop)', 5),
    drawSparkle(0, -490, 26),
    drawMountain(-200, -280, 200, 250, random),
    drawMountain(205, -265, 195, 235, random),
    drawMountain(-10, -400, 270, 380, random),
    pines,
    drawPath('M-420 22H420M-370 48H-250M250 48H370M-330 72H-270M270 72H330', 'none', 5),
    drawGroup({ y: 262 }, drawCompassRose()),
    drawSeries(3, (index) => drawCircle(0, 586 + index * 22, 7 - index * 1.5)),
  ].join('');
}
