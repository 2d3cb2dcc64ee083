/**
 * An affine transform: x' = xx·x + xy·y + tx and y' = yx·x + yy·y + ty.
 * Coordinates are continuous with y pointing down; pixel i spans i to i + 1.
 * @typedef {{xx: number, xy: number, yx: number, yy: number, tx: number, ty: number}} Transform
 * @typedef {{x: number, y: number}} Point
 * @typedef {{x: number, y: number, w: number, h: number}} Rect
 */

/**
 * @param {Transform} transform
 * @param {Point} point
 * @returns {Point}
 */
export function transformPoint({ xx, xy, yx, yy, tx, ty }, { x, y }) {
  return { x: xx * x + xy * y + tx, y: yx * x + yy * y + ty };
}

/**
 * @param {Transform} outer
 * @param {Transform} inner
 * @returns {Transform} The transform that applies `inner` and then `outer`.
 */
export function composeTransforms(outer, inner) {
  const origin = transformPoint(outer, { x: inner.tx, y: inner.ty });
  return {
    xx: outer.xx * inner.xx + outer.xy * inner.yx,
    xy: outer.xx * inner.xy + outer.xy * inner.yy,
    yx: outer.yx * inner.xx + outer.yy * inner.yx,
    yy: outer.yx * inner.xy + outer.yy * inner.yy,
    tx: origin.x,
    ty: origin.y,
  };
}

/**
 * @param {{source: Point, target: Point, scale: number, rotationDeg: number}} parameters
 * @returns {Transform} A scaling and clockwise rotation that maps `source` to `target`.
 */
export function createSimilarity({ source, target, scale, rotationDeg }) {
  const cosine = scale * Math.cos((rotationDeg * Math.PI) / 180);
  const sine = scale * Math.sin((rotationDeg * Math.PI) / 180);
  return {
    xx: cosine,
    xy: -sine,
    yx: sine,
    yy: cosine,
    tx: target.x - cosine * source.x + sine * source.y,
    ty: target.y - sine * source.x - cosine * source.y,
  };
}

/**
 * @param {number} scaleX
 * @param {number} [scaleY]
 * @returns {Transform} A scaling about the origin.
 */
export function createScaling(scaleX, scaleY = scaleX) {
  return { xx: scaleX, xy: 0, yx: 0, yy: scaleY, tx: 0, ty: 0 };
}

/**
 * @param {Rect} source
 * @param {Rect} target
 * @returns {Transform} The transform that stretches `source` onto `target`.
 */
export function createRectTransform(source, target) {
  const xx = target.w / source.w;
  const yy = target.h / source.h;
  return { xx, xy: 0, yx: 0, yy, tx: target.x - xx * source.x, ty: target.y - yy * source.y };
}

/**
 * @param {Transform} transform
 * @returns {{scale: number, rotationDeg: number, anisotropy: number}} The nearest similarity, and
 *   the ratio of the largest to the smallest stretch (1 for a similarity).
 */
export function decomposeTransform({ xx, xy, yx, yy }) {
  const scale = Math.hypot(xx + yy, yx - xy) / 2;
  const skew = Math.hypot(xx - yy, yx + xy) / 2;
  return {
    scale,
    rotationDeg: (Math.atan2(yx - xy, xx + yy) * 180) / Math.PI,
    anisotropy: scale > skew ? (scale + skew) / (scale - skew) : Infinity,
  };
}

/**
 * @param {Rect} rect
 * @returns {Point}
 */
export function getRectCenter({ x, y, w, h }) {
  return { x: x + w / 2, y: y + h / 2 };
}

/**
 * @param {Rect} rect In fractions of the image sides.
 * @param {{width: number, height: number}} size
 * @returns {Rect} The same rectangle in pixels.
 */
export function getPixelRect({ x, y, w, h }, { width, height }) {
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/**
 * @param {Rect} rect
 * @returns {number} The side of the square with the area of `rect`.
 */
export function getMeanSide({ w, h }) {
  return Math.sqrt(w * h);
}

/**
 * @param {Rect} rect
 * @param {number} factor
 * @returns {Rect} `rect` scaled about its center.
 */
export function scaleRect({ x, y, w, h }, factor) {
  return {
    x: x + (w * (1 - factor)) / 2,
    y: y + (h * (1 - factor)) / 2,
    w: w * factor,
    h: h * factor,
  };
}
