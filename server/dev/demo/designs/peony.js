import { createRandom } from '../photo/random.js';
import { drawCircle, drawGroup, drawPath, drawSeries, drawSprig, GRADIENTS } from './shapes.js';

/** Only the outer part of a petal shows, so its shading reaches further than the shared wash. */
const PETAL_GRADIENT = `<radialGradient id="petal" cx="0.5" cy="1" r="1">
  <stop offset="0.42" stop-color="#222"/><stop offset="0.7" stop-color="#909090"/>
  <stop offset="0.94" stop-color="#fff"/></radialGradient>`;

function drawPetal(length, halfWidth, random) {
  const lobeCount = 5;
  const rim = Array.from({ length: lobeCount + 1 }, (_, index) => {
    const isCorner = index === 0 || index === lobeCount;
    const angle = ((index + (isCorner ? 0 : random(-0.35, 0.35))) / lobeCount - 0.5) * 2.7;
    return [
      halfWidth * Math.sin(angle),
      -length * (0.62 + 0.36 * Math.cos(angle) * random(0.84, 1.08)),
    ];
  });
  const lobes = rim.slice(1).map(([x, y], index) => {
    const [startX, startY] = rim[index];
    const [dx, dy] = [x - startX, y - startY];
    const [firstBulge, secondBulge] = [random(0.05, 0.42), random(-0.1, 0.4)];
    return `c${0.25 * dx + firstBulge * dy} ${0.25 * dy - firstBulge * dx}
      ${0.7 * dx + secondBulge * dy} ${0.7 * dy - secondBulge * dx} ${dx} ${dy}`;
  });
  const outline = `M0 0Q${-1.12 * halfWidth} ${-0.3 * length} ${rim[0]}${lobes.join('')}
    Q${1.12 * halfWidth} ${-0.3 * length} 0 0Z`;
  const veins = drawSeries(9, (index) => {
    const spread = (index - 4) / 4;
    const reach = length * random(0.62, 0.84) * (1 - 0.14 * spread ** 2);
    const x = spread * halfWidth * 0.66;
    return drawPath(`M0 0Q${0.85 * x} ${-0.5 * reach} ${x} ${-reach}`, 'none', 1.5);
  });
  const [foldStart, foldEnd] = random() < 0.5 ? [0, 3] : [2, 5];
  const fold = drawPath(
    `M${rim[foldStart]}${lobes.slice(foldStart, foldEnd).join('')}
     Q${(rim[foldStart][0] + rim[foldEnd][0]) * 0.36} ${-0.72 * length} ${rim[foldStart]}Z`,
    '#fff',
    3.5,
  );
  return drawPath(outline, 'url(#petal)', 5.5) + veins + (random() < 0.5 ? fold : '');
}

function drawBloom(radius, petalCounts, random) {
  const whorls = petalCounts.map((petalCount, whorlIndex) => {
    const length = radius * (1 - (0.72 * whorlIndex) / petalCounts.length);
    const phase = random(0, 360);
    const petals = drawSeries(petalCount, (index) => {
      const angle = phase + (index * 360) / petalCount + random(-9, 9);
      // The bloom tilts away from the viewer, which shortens the inner petals nearest to them.
      const foreshortening = 1 + 0.04 * whorlIndex * Math.cos((angle * Math.PI) / 180);
      const petalLength = length * foreshortening * random(0.9, 1.05);
      return drawGroup({ angle }, drawPetal(petalLength, (length * 2.9) / petalCount, random));
    });
    return drawGroup({ y: -0.022 * radius * whorlIndex }, petals);
  });
  const stamens = drawSeries(26, (index) => {
    const length = radius * random(0.12, 0.21);
    return drawGroup(
      { angle: index * 13.8 },
      drawPath(`M0 0V${-length}`, 'none', 2.5),
      drawCircle(0, -length, radius * 0.022, '#fff', 3),
    );
  });
  const center = drawGroup({ y: -0.07 * radius }, stamens, drawCircle(0, 0, radius * 0.07));
  return whorls.join('') + center;
}

function drawLeaf(x, y, angle, scale) {
  const midrib = 'Q-14-150 18-300';
  const veins = drawSeries(6, (index) => {
    const startY = -30 - index * 36;
    const reach = 52 - 2.4 * (index - 1.5) ** 2;
    const right = drawPath(`M-3 ${startY}q${0.6 * reach} -16 ${reach} -52`, 'none', 3);
    const left = `<path d="M-6 ${startY}q${-0.6 * reach} -14 ${-reach} -48" fill="none"
      stroke="#fff" stroke-width="4"/>`;
    return left + right;
  });
  const leftEdge = 'C-60-24-84-84-74-142l10 8C-66-170-56-196-40-216l5 12C-24-246 0-266 18-300';
  const rightEdge = 'C56-26 78-80 72-136l-9 9C70-160 64-190 50-214l-5 13C42-240 24-262 18-300';
  return drawGroup(
    { x, y, angle, scale },
    drawPath(`M0 0${leftEdge}Q-14-150 0 0Z`, '#262626'),
    drawPath(`M0 0${rightEdge}Q-14-150 0 0Z`, 'url(#wash)'),
    veins,
    drawPath(`M0 0${leftEdge}M0 0${midrib}`),
  );
}

/** @returns {string} Two black-and-grey peonies with leaves. */
export function drawPeony() {
  const random = createRandom('peony-3');
  const upperStem = [
    [60, -300],
    [190, -430],
    [130, -590],
  ];
  const lowerStem = [
    [60, 330],
    [-70, 450],
    [-20, 590],
  ];
  return [
    GRADIENTS,
    PETAL_GRADIENT,
    drawSprig(upperStem, 9, 72),
    drawSprig(lowerStem, 9, 68),
    drawLeaf(-110, -340, -22, 0.92),
    drawLeaf(-210, -270, -62, 0.78),
    drawLeaf(190, -260, 48, 0.88),
    drawLeaf(-130, 90, -138, 0.95),
    drawLeaf(-40, 230, -146, 0.8),
    drawLeaf(200, 90, 76, 0.72),
    drawLeaf(150, 370, 160, 0.66),
    drawGroup({ x: 120, y: 265, angle: 140 }, drawBloom(195, [6, 5, 5], random)),
    drawGroup({ x: -20, y: -120, angle: -14 }, drawBloom(325, [8, 7, 6, 5], random)),
  ].join('');
}
