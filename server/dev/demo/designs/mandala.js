import {
  drawBlade,
  drawCircle,
  drawGroup,
  drawMirrored,
  drawPath,
  drawRing,
  drawSeries,
  GRADIENTS,
} from './shapes.js';

/** A pointed arch that rises from `baseRadius` to `tipRadius`. */
function drawArch(baseRadius, tipRadius, halfWidth, fill, strokeWidth) {
  const height = tipRadius - baseRadius;
  const shoulder = -baseRadius - 0.68 * height;
  return drawPath(
    `M${-0.8 * halfWidth} ${-baseRadius}
     C${-1.45 * halfWidth} ${shoulder} ${-0.25 * halfWidth} ${shoulder} 0 ${-tipRadius}
     C${0.25 * halfWidth} ${shoulder} ${1.45 * halfWidth} ${shoulder} ${0.8 * halfWidth} ${-baseRadius}Z`,
    fill,
    strokeWidth,
  );
}

function drawPetalOrnament() {
  const scroll = drawPath('M4-284C10-320 52-338 56-308C58-290 34-288 35-304', 'none', 4.5);
  return drawGroup({ y: -296 }, drawBlade(84, 15)) + drawMirrored(scroll);
}

function drawRosette() {
  const outerPetal =
    drawArch(235, 440, 100, '#fff', 8) + drawArch(235, 410, 82, '#fff', 3) + drawPetalOrnament();
  const recessedPetal =
    drawArch(250, 410, 70, 'url(#wash)', 5) + drawCircle(0, -430, 8) + drawCircle(0, -452, 5);
  const middlePetal =
    drawArch(140, 262, 40, '#fff', 6) +
    drawArch(140, 236, 26, '#111', 2) +
    drawCircle(0, -188, 7, '#fff');
  return [
    drawRing(8, recessedPetal, 0.5),
    drawRing(8, outerPetal),
    drawRing(32, drawCircle(0, -262, 24, '#fff', 4) + drawCircle(0, -272, 5)),
    drawCircle(0, 0, 260, '#777', 7),
    drawRing(16, middlePetal, 0.5),
    drawCircle(0, 0, 162, '#fff', 7),
    drawRing(36, drawCircle(0, -147, 5.5)),
    drawCircle(0, 0, 132, '#1a1a1a', 4),
    drawRing(8, drawBlade(130, 30, '#fff', 4), 0.5),
    drawRing(8, drawBlade(128, 34, 'url(#wash)', 5)),
    drawCircle(0, 0, 32, '#fff', 6),
    drawCircle(0, 0, 14),
  ].join('');
}

function drawPendant(x, y, beadCount, dropLength) {
  return drawGroup(
    { x, y },
    drawSeries(beadCount, (index) => drawCircle(0, index * 20, index % 3 === 1 ? 7.5 : 4.5)),
    drawGroup(
      { y: beadCount * 20 + dropLength },
      drawBlade(dropLength, dropLength * 0.28, '#fff', 5),
      drawGroup({ y: -0.17 * dropLength }, drawBlade(dropLength * 0.55, dropLength * 0.13)),
    ),
  );
}

/** @returns {string} An ornamental mandala with hanging beads. */
export function drawMandala() {
  const chain = `<path d="M0 452Q190 570 312 322" fill="none" stroke="#000" stroke-width="9"
    stroke-dasharray="0 18"/>`;
  return drawGroup(
    { y: -90, scale: 0.98 },
    GRADIENTS,
    drawMirrored(chain, drawPendant(312, 330, 5, 70), drawPendant(160, 492, 3, 66)),
    drawPendant(0, 456, 8, 104),
    drawGroup({ angle: 180 }, drawPendant(0, 456, 1, 58)),
    drawRosette(),
  );
}
