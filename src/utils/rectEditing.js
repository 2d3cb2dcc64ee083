import { MIN_RECT_SIDE } from '../../domain/limits';

/**
 * Geometry of the ink and skin boxes. The worklets also run on the UI thread, where a function
 * can call only those defined above it.
 * @typedef {import('../../domain/validation').Rect} Rect
 * @typedef {{inkRect: Rect, skinRect: Rect}} Rects
 * @typedef {{x: -1 | 1, y: -1 | 1}} Corner -1 is the left or top edge.
 * @typedef {{x: number, y: number}} Point
 */

/** How far from a corner, in points, a touch still takes its handle. */
const HANDLE_REACH = 32;
/** The middle of a box, this many points across, always moves it. */
const MOVE_AREA_SIDE = 44;
const RECT_DECIMAL_SCALE = 10_000;

function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function resizeSpan(start, length, edge, offset) {
  'worklet';
  if (edge === 1) return [start, clamp(length + offset, MIN_RECT_SIDE, 1 - start)];
  const end = start + length;
  const nextStart = clamp(start + offset, 0, end - MIN_RECT_SIDE);
  return [nextStart, end - nextStart];
}

/**
 * @param {Rect} rect
 * @param {Corner | null} corner The corner that moves, or null to move the whole box.
 * @param {Point} offset In fractions of the photo's sides.
 * @returns {Rect} Inside the photo, with sides of at least `MIN_RECT_SIDE`.
 */
export function dragRect(rect, corner, offset) {
  'worklet';
  if (!corner) {
    return {
      x: clamp(rect.x + offset.x, 0, 1 - rect.w),
      y: clamp(rect.y + offset.y, 0, 1 - rect.h),
      w: rect.w,
      h: rect.h,
    };
  }
  const [x, w] = resizeSpan(rect.x, rect.w, corner.x, offset.x);
  const [y, h] = resizeSpan(rect.y, rect.h, corner.y, offset.y);
  return { x, y, w, h };
}

function locateTouch(rect, point, size) {
  'worklet';
  const x = point.x - (rect.x + rect.w / 2) * size.width;
  const y = point.y - (rect.y + rect.h / 2) * size.height;
  const outsideX = Math.abs(x) - (rect.w * size.width) / 2;
  const outsideY = Math.abs(y) - (rect.h * size.height) / 2;
  const distance = Math.hypot(Math.max(0, outsideX), Math.max(0, outsideY));
  const isInMoveArea = distance === 0 && Math.max(Math.abs(x), Math.abs(y)) < MOVE_AREA_SIDE / 2;
  const isOnHandle = !isInMoveArea && Math.hypot(outsideX, outsideY) <= HANDLE_REACH;
  return {
    distance,
    area: rect.w * rect.h,
    corner: isOnHandle ? { x: x < 0 ? -1 : 1, y: y < 0 ? -1 : 1 } : null,
  };
}

/**
 * A touch anywhere takes the nearest box, so a small box can be moved without covering it.
 * @param {Rects} rects
 * @param {Point} point In points from the photo's top left.
 * @param {import('./photoGeometry').Size} size The photo's size on screen.
 * @returns {{rectName: keyof Rects, corner: Corner | null}}
 */
export function findDragTarget(rects, point, size) {
  'worklet';
  const ink = locateTouch(rects.inkRect, point, size);
  const skin = locateTouch(rects.skinRect, point, size);
  const isInk =
    ink.distance === skin.distance ? ink.area < skin.area : ink.distance < skin.distance;
  return isInk
    ? { rectName: 'inkRect', corner: ink.corner }
    : { rectName: 'skinRect', corner: skin.corner };
}

/**
 * @param {Rect} rect
 * @returns {Rect} With four decimals, for a readable ledger payload, and still inside the photo.
 */
export function roundRect({ x, y, w, h }) {
  const round = (value) => Math.round(value * RECT_DECIMAL_SCALE) / RECT_DECIMAL_SCALE;
  const roundStart = (start, length) => round(Math.min(start, 1 - round(length)));
  return { x: roundStart(x, w), y: roundStart(y, h), w: round(w), h: round(h) };
}
