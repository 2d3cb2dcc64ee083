import { computeInkCrop } from '../../src/utils/inkCrop';

test('aligns the crop with an ink box in the top right corner', () => {
  const session = { inkRect: { x: 0.75, y: 0, w: 0.25, h: 0.25 }, alignment: null };
  expect(computeInkCrop(session, 0.75)).toEqual({ zoom: 1.6, alignX: 1, alignY: 0 });
});

test('does not zoom when the ink box is taller than the visible part of the photo', () => {
  const session = { inkRect: { x: 0.4, y: 0.25, w: 0.2, h: 0.5 }, alignment: null };
  expect(computeInkCrop(session, 1.6).zoom).toBe(1);
});

test('uses the stored aspect ratio of a landscape photo', () => {
  const session = { inkRect: { x: 0.3, y: 0.3, w: 0.34, h: 0.3 }, alignment: { aspectRatio: 2 } };
  expect(computeInkCrop(session, 1).zoom).toBeCloseTo(1.25);
});

test('centers an ink box that spans the whole width', () => {
  const session = { inkRect: { x: 0, y: 0.2, w: 1, h: 0.3 }, alignment: null };
  expect(computeInkCrop(session, 1).alignX).toBe(0.5);
});
