import {
  drawBlade,
  drawCircle,
  drawGroup,
  drawPath,
  drawRing,
  drawSeries,
  drawSparkle,
  getCurvePoint,
} from './shapes.js';

const COLORS = { blue: '#1d6496', red: '#e0242c', yellow: '#f7c62e', green: '#2b8a52' };

const FILLS = `<defs>
  <linearGradient id="feather" x2="0" y2="1">
    <stop offset="0.05" stop-color="#000"/><stop offset="0.55" stop-color="#fff"/></linearGradient>
  <linearGradient id="plumage" x2="0.7" y2="1">
    <stop offset="0.1" stop-color="#05080c"/><stop offset="0.6" stop-color="${COLORS.blue}"/></linearGradient>
  <linearGradient id="breast" x2="0.8" y2="1">
    <stop offset="0.25" stop-color="${COLORS.red}"/><stop offset="0.42" stop-color="${COLORS.yellow}"/>
    <stop offset="0.62" stop-color="#fff"/></linearGradient>
  <linearGradient id="petal" x2="0" y2="1">
    <stop offset="0.02" stop-color="#fbd0c8"/><stop offset="0.3" stop-color="${COLORS.red}"/>
    <stop offset="0.85" stop-color="#200"/></linearGradient>
</defs>`;

/** A wing that points up from its shoulder at the origin, with the feathers on its right. */
function drawWing() {
  const covertEdge = [
    [-14, -250],
    [-10, -90],
    [70, 10],
  ];
  const primaries = drawSeries(8, (order) => {
    const t = 1 - order / 7;
    const { x, y } = getCurvePoint(covertEdge, t);
    const length = 135 + 165 * (1 - t) ** 1.7;
    return drawGroup({ x, y, angle: 26 + 56 * t }, drawBlade(length, 27, 'url(#feather)', 9));
  });
  const coverts = drawPath(
    `M-60 40C-60-40-130-150-70-250C-40-300 10-350 50-400C40-330 30-290 44-250
     q22 34-6 52q40 22 14 56q42 14 22 54q44 8 30 50q44 12 20 60Z`,
    'url(#plumage)',
    11,
  );
  return primaries + coverts;
}

function drawBird() {
  const tail =
    'M110 70C220 130 330 220 420 350C330 290 260 250 200 228C220 300 230 390 222 480C170 360 120 250 60 160Z';
  const body =
    'M-300-70C-280-150-180-165-120-100C-60-40 70-20 150 110C170 150 180 190 184 212C60 200-90 170-190 70C-230 30-250-10-300-36Z';
  const back =
    'M-300-70C-280-150-180-165-120-100C-60-40 70-20 150 110C170 150 180 190 184 212C110 130 0 110-90 50C-150 10-170-60-300-58Z';
  return [
    `<g transform="translate(-90 -60) rotate(-22) scale(0.86)">${drawWing()}</g>`,
    drawPath(tail, 'url(#plumage)', 11),
    drawPath(body, 'url(#breast)', 12),
    drawPath(back, 'url(#plumage)', 9),
    drawGroup({ x: 10, y: 0, angle: 34 }, drawWing()),
    drawPath('M-296-78L-372-48L-294-34Q-282-56-296-78Z', COLORS.yellow, 9),
    drawPath('M-366-49L-284-54'),
    drawCircle(-236, -88, 20, '#fff', 5),
    drawCircle(-239, -88, 10),
    drawPath('M-150 62q10 20 32 22M-104 100q12 18 34 18M-48 130q14 16 34 14', 'none', 5),
  ].join('');
}

function drawBlossom(x, y, scale, leafAngles) {
  const leaves = leafAngles.map((angle) =>
    drawGroup(
      { angle },
      drawGroup({ y: -70 }, drawBlade(150, 42, COLORS.green, 10), drawPath('M0 0V-112', 'none', 7)),
    ),
  );
  const petal = drawPath(
    'M0 0C-90-50-74-132-18-124L0-112L18-124C74-132 90-50 0 0Z',
    'url(#petal)',
    10,
  );
  return drawGroup(
    { x, y, scale },
    ...leaves,
    drawRing(5, petal, 0.2),
    drawCircle(0, 0, 32, COLORS.yellow, 9),
  );
}

/** @returns {string} A traditional swallow with blossoms, in colour. */
export function drawSwallow() {
  return [
    FILLS,
    drawGroup({ x: -30, y: -70, scale: 0.98 }, drawBird()),
    drawBlossom(-40, 440, 0.72, [130, 205]),
    drawBlossom(-215, 300, 1, [-50, -150]),
    drawSparkle(-350, -330, 34),
    drawSparkle(370, 60, 28),
    drawCircle(-290, -400, 8),
    drawCircle(320, 10, 7),
  ].join('');
}
