const MIN_BASELINE_CONTRAST = 5;

function getMeanLightness({ data, width, height, channelCount }, rect) {
  const decode = (byte) => (byte <= 10 ? byte / 3294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4);
  let sum = 0;
  let count = 0;
  for (let y = Math.round(rect.y * height); y < Math.round((rect.y + rect.h) * height); y++) {
    for (let x = Math.round(rect.x * width); x < Math.round((rect.x + rect.w) * width); x++) {
      const i = (y * width + x) * channelCount;
      const luminance =
        0.2126 * decode(data[i]) + 0.7152 * decode(data[i + 1]) + 0.0722 * decode(data[i + 2]);
      sum += luminance > 0.008856 ? 116 * Math.cbrt(luminance) - 16 : 903.3 * luminance;
      count++;
    }
  }
  return sum / count;
}

function measureBoxes({ image, inkRect, skinRect }) {
  const inkL = getMeanLightness(image, inkRect);
  const skinL = getMeanLightness(image, skinRect);
  return { inkL, skinL, contrast: skinL - inkL };
}

/**
 * Measures a photo against its baseline.
 * @param {{photo: object, baseline: object | null}} input
 * @returns {object}
 */
export function measurePhoto({ photo, baseline }) {
  const measured = measureBoxes(photo);
  const reference = baseline ? measureBoxes(baseline) : measured;
  if (reference.contrast < MIN_BASELINE_CONTRAST) {
    return { status: 'failed', failureMessage: 'Ink too faint to measure' };
  }
  const fade = Math.min(1, Math.max(0, 1 - measured.contrast / reference.contrast));
  const { inkRect, image } = photo;
  return {
    status: 'done',
    ...measured,
    fadePct: Math.round(1000 * fade) / 10,
    alignment: {
      centerX: inkRect.x + inkRect.w / 2,
      centerY: inkRect.y + inkRect.h / 2,
      scale: inkRect.w / (baseline ?? photo).inkRect.w,
      rotationDeg: 0,
      aspectRatio: image.width / image.height,
      isRegistered: !baseline,
    },
  };
}
