const DEFAULT_PHOTO_ASPECT_RATIO = 3 / 4;
/** The share of the frame that the ink box fills after zooming. */
const INK_FILL_RATIO = 0.85;
/** Limits how far a thumbnail's pixels are enlarged. */
const MAX_ZOOM = 1.6;

/** The alignment, 0 to 1, that keeps a span in view in every window that is wide enough for it. */
const getAlignment = (start, length) => (length < 1 ? start / (1 - length) : 0.5);

/**
 * Crops a photo that covers its frame so that the ink box stays in view.
 * @param {{inkRect: import('../../domain/validation').Rect,
 *   alignment: {aspectRatio: number} | null}} session
 * @param {number} frameAspectRatio Width over height.
 * @returns {{zoom: number, alignX: number, alignY: number}}
 */
export function computeInkCrop({ inkRect, alignment }, frameAspectRatio) {
  const photoAspectRatio = alignment?.aspectRatio ?? DEFAULT_PHOTO_ASPECT_RATIO;
  const visibleWidth = Math.min(1, frameAspectRatio / photoAspectRatio);
  const visibleHeight = Math.min(1, photoAspectRatio / frameAspectRatio);
  const zoom = INK_FILL_RATIO * Math.min(visibleWidth / inkRect.w, visibleHeight / inkRect.h);
  return {
    zoom: Math.min(MAX_ZOOM, Math.max(1, zoom)),
    alignX: getAlignment(inkRect.x, inkRect.w),
    alignY: getAlignment(inkRect.y, inkRect.h),
  };
}
