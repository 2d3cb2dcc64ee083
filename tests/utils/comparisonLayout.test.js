import { computeComparisonLayout, getMaxFrameHeight } from '../../src/utils/comparisonLayout';

const FRAME = { width: 300, height: 400 };
const BASELINE = {
  inkRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
  aspectRatio: 0.75,
  alignment: null,
};

const createPhoto = (alignment, aspectRatio = 0.75) => ({
  ...BASELINE,
  aspectRatio,
  alignment: { centerX: 0.5, centerY: 0.5, scale: 1, rotationDeg: 0, ...alignment },
});

function rotateOffset(x, y, degrees) {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** Maps fractions of a photo to whole frame points, as React Native draws a rotated view. */
function toFramePoint({ left, top, width, height, rotationDeg }, [xFraction, yFraction]) {
  const [x, y] = rotateOffset((xFraction - 0.5) * width, (yFraction - 0.5) * height, rotationDeg);
  return [Math.round(left + width / 2 + x), Math.round(top + height / 2 + y)];
}

function countEmptyCorners({ left, top, width, height, rotationDeg }) {
  const corners = [0, FRAME.width].flatMap((x) => [0, FRAME.height].map((y) => [x, y]));
  return corners
    .map(([x, y]) => rotateOffset(x - left - width / 2, y - top - height / 2, -rotationDeg))
    .filter(([x, y]) => Math.abs(x) > width / 2 + 0.1 || Math.abs(y) > height / 2 + 0.1).length;
}

describe('computeComparisonLayout', () => {
  it('puts a landmark at one point in a shifted, turned, more distant landscape photo', () => {
    const photo = createPhoto({ centerX: 0.45, centerY: 0.55, scale: 0.5, rotationDeg: 30 }, 4 / 3);

    const { before, after } = computeComparisonLayout(BASELINE, photo, FRAME);

    // The landmark is 0.2 baseline widths right of the ink centre: 0.1 photo widths at 30 degrees.
    expect(toFramePoint(before, [0.7, 0.5])).toEqual([246, 200]);
    expect(toFramePoint(after, [0.5366, 0.6167])).toEqual([246, 200]);
  });

  it('lines up the ink boxes of a photo that has no alignment', () => {
    const photo = {
      inkRect: { x: 0.2, y: 0.4, w: 0.25, h: 0.25 },
      aspectRatio: 0.75,
      alignment: null,
    };

    const { before, after } = computeComparisonLayout(BASELINE, photo, FRAME);

    expect(toFramePoint(before, [0.25, 0.25])).toEqual([30, 40]);
    expect(toFramePoint(after, [0.2, 0.4])).toEqual([30, 40]);
  });

  it.each([
    ['turned by 20 degrees', { rotationDeg: 20 }],
    ['taken closer', { scale: 1.6 }],
    ['with the tattoo near its corner', { centerX: 0.3, centerY: 0.72, rotationDeg: -6 }],
  ])('leaves no empty corner for a photo %s', (_description, alignment) => {
    const { before, after } = computeComparisonLayout(BASELINE, createPhoto(alignment), FRAME);

    expect([countEmptyCorners(before), countEmptyCorners(after)]).toEqual([0, 0]);
  });

  it('shows the whole ink box when only a strong zoom would fill the frame', () => {
    const { before } = computeComparisonLayout(BASELINE, createPhoto({ scale: 3 }), FRAME);

    expect(toFramePoint(before, [0.25, 0.25])).toEqual([0, 0]);
    expect(toFramePoint(before, [0.75, 0.75])).toEqual([300, 400]);
  });

  it('limits the enlargement of a tiny tattoo', () => {
    const baseline = { ...BASELINE, inkRect: { x: 0.475, y: 0.475, w: 0.05, h: 0.05 } };

    expect(computeComparisonLayout(baseline, createPhoto(), FRAME).before.width).toBeCloseTo(600);
  });
});

describe('getMaxFrameHeight', () => {
  it('is lower for a landscape baseline, so that the photo still fills the frame', () => {
    expect(getMaxFrameHeight(BASELINE, 200)).toBe(427);
    expect(getMaxFrameHeight({ ...BASELINE, aspectRatio: 4 / 3 }, 200)).toBe(240);
  });
});
