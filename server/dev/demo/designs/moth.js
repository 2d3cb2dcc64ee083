import {
  drawBlade,
  drawCircle,
  drawGroup,
  drawMirrored,
  drawPath,
  drawSeries,
  drawSparkle,
  drawSprig,
  getCurvePoint,
  GRADIENTS,
} from './shapes.js';

const FOREWING = 'M30-110C130-220 330-285 462-262C490-190 430-60 360 8C250 40 110 10 32-40Z';
const HINDWING =
  'M28-40C140-10 280 0 338 30C360 130 290 215 205 250C175 300 190 380 226 440C150 420 120 330 108 250C60 180 34 80 28-40Z';

function drawEyespot(x, y, radius) {
  return [
    drawCircle(x, y, radius, '#fff', 5),
    drawCircle(x, y, radius * 0.7),
    drawCircle(x + radius * 0.16, y - radius * 0.14, radius * 0.42, '#fff'),
  ].join('');
}

/** Draws a wing with veins from `root` to the curve `margin`, which has a dark, dotted band. */
function drawWing({ id, outline, root, margin, veinCount }) {
  const veins = drawSeries(veinCount, (index) => {
    const { x, y } = getCurvePoint(margin, index / (veinCount - 1));
    return drawPath(`M${root}Q${x * 0.5} ${(root[1] + y) / 2 - 26} ${x} ${y}`, 'none', 3);
  });
  const spots = drawSeries(veinCount, (index) => {
    const { x, y } = getCurvePoint(margin, (index + 0.5) / veinCount);
    return drawCircle(x, y, 9, '#fff');
  });
  const marginPath = `M${margin[0]}Q${margin[1]} ${margin[2]}`;
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath>
    <g clip-path="url(#${id})">${drawPath(outline, 'url(#wing)')}${veins}
    ${drawPath(marginPath, 'none', 104)}
    <path d="${marginPath}" fill="none" stroke="#fff" stroke-width="94"/>
    ${drawPath(marginPath, 'none', 62)}${spots}</g>${drawPath(outline, 'none', 8)}`;
}

function drawAntenna() {
  const curve = [
    [12, -172],
    [30, -270],
    [120, -318],
  ];
  const barbs = drawSeries(13, (index) => {
    const length = 6 + 20 * Math.sin((Math.PI * (index + 1)) / 14);
    const barb = `M${-length} ${-length * 0.6}L0 0L${length} ${-length * 0.6}`;
    return drawGroup(getCurvePoint(curve, 0.22 + index * 0.06), drawPath(barb, 'none', 3));
  });
  return drawPath(`M${curve[0]}Q${curve[1]} ${curve[2]}`) + barbs;
}

function drawBody() {
  const segments = drawSeries(7, (index) => {
    const halfWidth = 40 - 0.8 * index ** 2;
    return drawPath(`M${-halfWidth} ${index * 28}q${halfWidth} 20 ${2 * halfWidth} 0`, 'none', 9);
  });
  const fur = drawSeries(7, (index) =>
    drawGroup({ y: -128, angle: 180 + (index - 3) * 15 }, drawBlade(66, 8, '#fff', 2.5)),
  );
  return [
    drawPath('M-36-40C-56 50-34 160 0 222C34 160 56 50 36-40Z', '#ddd', 7),
    segments,
    drawCircle(0, -154, 28),
    drawPath('M0-142C-70-142-62-40 0-12C62-40 70-142 0-142Z', '#222', 7),
    fur,
  ].join('');
}

/** @returns {string} A luna moth under a crescent moon. */
export function drawMoth() {
  const hindwing = drawWing({
    id: 'hindwing',
    outline: HINDWING,
    root: [28, -30],
    margin: [
      [326, 20],
      [330, 180],
      [130, 262],
    ],
    veinCount: 8,
  });
  const forewing = drawWing({
    id: 'forewing',
    outline: FOREWING,
    root: [30, -76],
    margin: [
      [452, -272],
      [440, -110],
      [320, 24],
    ],
    veinCount: 9,
  });
  const stem = [
    [0, 590],
    [30, 520],
    [110, 490],
  ];
  return [
    GRADIENTS,
    `<radialGradient id="wing" gradientUnits="userSpaceOnUse" cx="20" cy="-50" r="330">
      <stop offset="0.1" stop-color="#222"/><stop offset="0.8" stop-color="#eee"/></radialGradient>`,
    drawMirrored(
      hindwing,
      drawEyespot(180, 112, 38),
      forewing,
      drawPath('M30-110C130-220 330-285 462-262C330-258 150-196 30-96Z', '#000'),
      drawEyespot(262, -118, 48),
      drawAntenna(),
      drawSparkle(210, -420, 30),
      drawCircle(290, -360, 6),
      drawSprig(stem, 5, 52),
    ),
    drawBody(),
    drawPath('M-78-560A104 104 0 1 0 78-560A86 86 0 1 1-78-560Z', 'url(#wash)', 6),
    drawSparkle(0, -540, 40),
    drawSeries(4, (index) => drawCircle(0, 262 + index * 34, 9 - index * 1.5)),
    drawSparkle(0, 440, 42),
  ].join('');
}
