/**
 * Lines two photos up in equal frames. Scene coordinates are in baseline widths, with their origin
 * at the centre of the baseline's ink box and the baseline upright.
 */

/**
 * @typedef {{inkRect: import('../../domain/validation').Rect, aspectRatio: number,
 *   alignment: {centerX: number, centerY: number, scale: number, rotationDeg: number} | null}} ComparedPhoto
 * @typedef {{left: number, top: number, width: number, height: number, rotationDeg: number}} PhotoLayout
 *   In frame points. The photo turns clockwise about its own centre.
 * @typedef {{x: number, y: number, width: number, height: number, angle: number}} SceneRect
 *   `x` and `y` locate its centre; `angle` is in radians, clockwise.
 */

/** View widths, as multiples of the narrowest view that holds the whole ink box. */
const MAX_VIEW_RATIO = 1.25;
const MIN_VIEW_RATIO = 0.9;
/** In baseline widths. A narrower view would enlarge the photo until it blurs. */
const MIN_VIEW_WIDTH = 0.4;
const ZOOM_STEP = 0.99;
const CLAMP_PASS_COUNT = 12;
const COVERAGE_TOLERANCE = 1e-4;
/** The share of the baseline's height that a frame may span, leaving room for misalignment. */
const USABLE_HEIGHT_RATIO = 0.8;

const rotatePoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

const clampMagnitude = (value, limit) => Math.min(limit, Math.max(-limit, value));

const getInkArea = ({ inkRect, aspectRatio }) => (inkRect.w * inkRect.h) / aspectRatio;

function getAlignmentFromInkRects(photo, baseline) {
  const { x, y, w, h } = photo.inkRect;
  const scale = Math.sqrt(getInkArea(photo) / getInkArea(baseline));
  return { centerX: x + w / 2, centerY: y + h / 2, scale, rotationDeg: 0 };
}

/** @returns {SceneRect} */
function getSceneRect({ centerX, centerY, scale, rotationDeg }, aspectRatio) {
  const width = 1 / scale;
  const height = width / aspectRatio;
  const angle = (-rotationDeg * Math.PI) / 180;
  const center = rotatePoint({ x: (0.5 - centerX) * width, y: (0.5 - centerY) * height }, angle);
  return { ...center, width, height, angle };
}

/** Returns the rectangle of view centres at which `photoRect` covers the view; a side may be < 0. */
function getCoveringRect(photoRect, viewWidth, viewHeight) {
  const cosine = Math.abs(Math.cos(photoRect.angle));
  const sine = Math.abs(Math.sin(photoRect.angle));
  return {
    ...photoRect,
    width: photoRect.width - viewWidth * cosine - viewHeight * sine,
    height: photoRect.height - viewWidth * sine - viewHeight * cosine,
  };
}

function clampToRect(point, rect) {
  const local = rotatePoint({ x: point.x - rect.x, y: point.y - rect.y }, -rect.angle);
  const clamped = {
    x: clampMagnitude(local.x, rect.width / 2),
    y: clampMagnitude(local.y, rect.height / 2),
  };
  const { x, y } = rotatePoint(clamped, rect.angle);
  return { x: rect.x + x, y: rect.y + y };
}

/** Finds a point near the origin that lies in every rectangle, by alternating projections. */
function findCommonPoint(rects) {
  if (rects.some(({ width, height }) => Math.min(width, height) < 0)) return null;
  let point = { x: 0, y: 0 };
  for (let pass = 0; pass < CLAMP_PASS_COUNT; pass += 1) point = rects.reduce(clampToRect, point);
  const containsPoint = (rect) => {
    const { x, y } = clampToRect(point, rect);
    return Math.hypot(x - point.x, y - point.y) < COVERAGE_TOLERANCE;
  };
  return rects.every(containsPoint) ? point : null;
}

/** Returns the widest view that both photos cover, or else the whole ink box with empty edges. */
function chooseView(photoRects, inkSize, frameAspectRatio) {
  const inkViewWidth = Math.max(inkSize.width, inkSize.height * frameAspectRatio);
  const minWidth = Math.max(MIN_VIEW_WIDTH, inkViewWidth * MIN_VIEW_RATIO);
  const maxWidth = Math.max(MIN_VIEW_WIDTH, inkViewWidth) * MAX_VIEW_RATIO;
  for (let width = maxWidth; width >= minWidth; width *= ZOOM_STEP) {
    const height = width / frameAspectRatio;
    const inkVisibleRect = {
      x: 0,
      y: 0,
      width: Math.max(0, width - inkSize.width),
      height: Math.max(0, height - inkSize.height),
      angle: 0,
    };
    const coveringRects = photoRects.map((rect) => getCoveringRect(rect, width, height));
    const center = findCommonPoint([inkVisibleRect, ...coveringRects]);
    if (center) return { ...center, width };
  }
  return { x: 0, y: 0, width: Math.max(MIN_VIEW_WIDTH, inkViewWidth) };
}

function toPhotoLayout(rect, view, frame) {
  const pointsPerUnit = frame.width / view.width;
  return {
    left: frame.width / 2 + (rect.x - view.x - rect.width / 2) * pointsPerUnit,
    top: frame.height / 2 + (rect.y - view.y - rect.height / 2) * pointsPerUnit,
    width: rect.width * pointsPerUnit,
    height: rect.height * pointsPerUnit,
    rotationDeg: (rect.angle * 180) / Math.PI,
  };
}

/**
 * @param {ComparedPhoto} baseline
 * @param {ComparedPhoto} photo Without an `alignment`, the two ink boxes are lined up.
 * @param {{width: number, height: number}} frame
 * @returns {{before: PhotoLayout, after: PhotoLayout}} Layouts that put each point of the tattoo
 *   at the same position in both frames.
 */
export function computeComparisonLayout(baseline, photo, frame) {
  const photoRects = [
    getSceneRect(getAlignmentFromInkRects(baseline, baseline), baseline.aspectRatio),
    getSceneRect(photo.alignment ?? getAlignmentFromInkRects(photo, baseline), photo.aspectRatio),
  ];
  const inkSize = { width: baseline.inkRect.w, height: baseline.inkRect.h / baseline.aspectRatio };
  const view = chooseView(photoRects, inkSize, frame.width / frame.height);
  const [before, after] = photoRects.map((rect) => toPhotoLayout(rect, view, frame));
  return { before, after };
}

/**
 * @param {ComparedPhoto} baseline
 * @param {number} frameWidth
 * @returns {number} The height of the tallest frame that the baseline fills while its whole ink
 *   box shows. It depends on no other photo, so choosing a session never moves the screen.
 */
export function getMaxFrameHeight({ inkRect, aspectRatio }, frameWidth) {
  const viewWidth = Math.max(MIN_VIEW_WIDTH, inkRect.w);
  return Math.round((frameWidth * USABLE_HEIGHT_RATIO) / aspectRatio / viewWidth);
}
