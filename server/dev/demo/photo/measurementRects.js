import { INK_HEIGHT, INK_RESOLUTION, INK_WIDTH } from './inkDeposit.js';
import { ASPECT_RATIO } from './projection.js';

const COLUMN_COUNT = 300;
const ROW_COUNT = COLUMN_COUNT * ASPECT_RATIO;
const MINIMUM_DENSITY = 40;
const INK_MARGIN = 0.012;
const SKIN_RECT = { w: 0.16, h: 0.08, gap: 0.025 };

/** @typedef {{x: number, y: number, w: number, h: number}} Rect Fractions of the image. */

function findInkBounds(deposit, projection) {
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const { u, v } = projection.projectPoint(column / COLUMN_COUNT, row / COLUMN_COUNT);
      const inkX = Math.round(u * INK_RESOLUTION + INK_WIDTH / 2);
      const inkY = Math.round(v * INK_RESOLUTION + INK_HEIGHT / 2);
      if (inkX < 0 || inkX >= INK_WIDTH || inkY < 0 || inkY >= INK_HEIGHT) continue;
      if (deposit.spreadDensity[(inkY * INK_WIDTH + inkX) * 3 + 1] < MINIMUM_DENSITY) continue;
      bounds.left = Math.min(bounds.left, column / COLUMN_COUNT);
      bounds.right = Math.max(bounds.right, column / COLUMN_COUNT);
      bounds.top = Math.min(bounds.top, row / ROW_COUNT);
      bounds.bottom = Math.max(bounds.bottom, row / ROW_COUNT);
    }
  }
  return bounds;
}

function roundRect(rect) {
  return Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, Number(value.toFixed(4))]),
  );
}

/**
 * @param {import('./inkDeposit.js').InkDeposit} deposit
 * @param {import('./projection.js').LimbProjection} projection
 * @returns {{inkRect: Rect, skinRect: Rect}} A box around the ink, and one on the limb below it.
 */
export function computeMeasurementRects(deposit, projection) {
  const { left, top, right, bottom } = findInkBounds(deposit, projection);
  const { centerX, centerY, rotationRad } = projection.pose;
  const skinTop = bottom + INK_MARGIN + SKIN_RECT.gap;
  const axialDistance = (skinTop + SKIN_RECT.h / 2) * ASPECT_RATIO - centerY;
  return {
    inkRect: roundRect({
      x: left - INK_MARGIN,
      y: top - INK_MARGIN,
      w: right - left + 2 * INK_MARGIN,
      h: bottom - top + 2 * INK_MARGIN,
    }),
    skinRect: roundRect({
      x: centerX - axialDistance * Math.tan(rotationRad) - SKIN_RECT.w / 2,
      y: skinTop,
      w: SKIN_RECT.w,
      h: SKIN_RECT.h,
    }),
  };
}
