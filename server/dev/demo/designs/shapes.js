/** Grey-wash gradients. `wash` darkens the bottom of a shape, `washTop` its top. */
export const GRADIENTS = `<defs>
  <radialGradient id="wash" cx="0.5" cy="1" r="0.95">
    <stop offset="0.25" stop-color="#1c1c1c"/><stop offset="0.58" stop-color="#999"/>
    <stop offset="0.9" stop-color="#fff"/>
  </radialGradient>
  <linearGradient id="washTop" x2="0" y2="1">
    <stop stop-color="#222"/><stop offset="0.75" stop-color="#fff"/>
  </linearGradient>
  <linearGradient id="washSide">
    <stop stop-color="#1a1a1a"/><stop offset="1" stop-color="#a5a5a5"/>
  </linearGradient>
</defs>`;

/**
 * @param {string} pathData
 * @param {string} [fill]
 * @param {number} [strokeWidth]
 * @returns {string} A path with a black outline.
 */
export function drawPath(pathData, fill = 'none', strokeWidth = 5) {
  return `<path d="${pathData}" fill="${fill}" stroke="#000" stroke-width="${strokeWidth}"/>`;
}

/**
 * @param {number} x
 * @param {number} y
 * @param {number} radius
 * @param {string} [fill]
 * @param {number} [strokeWidth]
 * @returns {string} A circle; a solid black dot by default.
 */
export function drawCircle(x, y, radius, fill = '#000', strokeWidth = 0) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="#000"
    stroke-width="${strokeWidth}"/>`;
}

/**
 * @param {{x?: number, y?: number, angle?: number, scale?: number}} transform `angle` is in
 *   degrees, clockwise.
 * @param {...string} children
 * @returns {string}
 */
export function drawGroup({ x = 0, y = 0, angle = 0, scale = 1 }, ...children) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${children.join('')}</g>`;
}

/**
 * @param {number} count
 * @param {(index: number) => string} drawItem
 * @returns {string}
 */
export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/**
 * @param {number} count
 * @param {string} markup
 * @param {number} [phase] Offset of the first copy, as a fraction of the step between copies.
 * @returns {string} `count` copies of `markup`, evenly rotated about the origin.
 */
export function drawRing(count, markup, phase = 0) {
  return drawSeries(count, (index) =>
    drawGroup({ angle: ((index + phase) * 360) / count }, markup),
  );
}

/**
 * @param {...string} children
 * @returns {string} `children` and their reflection in the vertical axis.
 */
export function drawMirrored(...children) {
  return `${children.join('')}<g transform="scale(-1 1)">${children.join('')}</g>`;
}

/**
 * @param {number} length
 * @param {number} halfWidth
 * @param {string} [fill]
 * @param {number} [strokeWidth]
 * @returns {string} An almond shape that points up from the origin.
 */
export function drawBlade(length, halfWidth, fill = '#000', strokeWidth = 3) {
  const control = halfWidth * 1.5;
  return drawPath(
    `M0 0C${-control} ${-0.25 * length} ${-halfWidth} ${-0.7 * length} 0 ${-length}
     C${halfWidth} ${-0.7 * length} ${control} ${-0.25 * length} 0 0Z`,
    fill,
    strokeWidth,
  );
}

/**
 * @param {number} x
 * @param {number} y
 * @param {number} radius
 * @returns {string} A four-pointed star.
 */
export function drawSparkle(x, y, radius) {
  const outline = 'M0-14Q1-1 10 0Q1 1 0 14Q-1 1-10 0Q-1-1 0-14Z';
  return drawGroup({ x, y, scale: radius / 14 }, drawPath(outline, '#000', 1));
}

/**
 * @param {number[][]} controlPoints The three points of a quadratic Bezier curve.
 * @param {number} t 0-1.
 * @returns {{x: number, y: number, angle: number}} `angle` turns an upward shape along the curve.
 */
export function getCurvePoint([start, control, end], t) {
  const [x, y] = [0, 1].map(
    (axis) => (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis],
  );
  const [dx, dy] = [0, 1].map(
    (axis) => (1 - t) * (control[axis] - start[axis]) + t * (end[axis] - control[axis]),
  );
  return { x, y, angle: (Math.atan2(dx, -dy) * 180) / Math.PI };
}

/**
 * @param {number[][]} curve The three points of a quadratic Bezier curve.
 * @param {number} leafCount
 * @param {number} leafLength
 * @param {string} [fill]
 * @returns {string} A stem with alternate leaves.
 */
export function drawSprig(curve, leafCount, leafLength, fill = '#000') {
  const leaves = drawSeries(leafCount, (index) => {
    const t = 0.25 + (0.75 * index) / (leafCount - 1);
    const point = getCurvePoint(curve, t);
    const side = index === leafCount - 1 ? 0 : (-1) ** index;
    const length = leafLength * (1.2 - 0.45 * t);
    return drawGroup(
      { ...point, angle: point.angle + 42 * side },
      drawBlade(length, length * 0.2, fill),
    );
  });
  return drawPath(`M${curve[0]}Q${curve[1]} ${curve[2]}`, 'none', 4.5) + leaves;
}
