import * as fc from 'fast-check';

import { validateRects } from '../../domain/validation';
import { dragRect, findDragTarget, roundRect } from '../../src/utils/rectEditing';

const RECT = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };

describe('dragRect', () => {
  it('stops a moved box at the edge of the photo', () => {
    expect(dragRect(RECT, null, { x: 0.9, y: -0.9 })).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.25 });
  });

  it('keeps the opposite corner in place while resizing', () => {
    const rect = dragRect(RECT, { x: -1, y: -1 }, { x: -0.125, y: 0.125 });
    expect(rect).toEqual({ x: 0.125, y: 0.375, w: 0.625, h: 0.125 });
  });

  it('stops shrinking at 5% of each side', () => {
    const rect = dragRect(RECT, { x: 1, y: 1 }, { x: -1, y: -1 });
    expect(rect).toEqual({ x: 0.25, y: 0.25, w: 0.05, h: 0.05 });
  });

  it('leaves a valid box after any series of rounded drags', () => {
    const edge = fc.constantFrom(-1, 1);
    const distance = fc.integer({ min: -99_991, max: 99_991 }).map((value) => value / 99_991);
    const drag = fc.tuple(
      fc.option(fc.record({ x: edge, y: edge })),
      fc.record({ x: distance, y: distance }),
    );
    const property = fc.property(fc.array(drag), (drags) => {
      const inkRect = drags.reduce((rect, args) => roundRect(dragRect(rect, ...args)), RECT);
      expect(validateRects({ inkRect, skinRect: RECT }).inkRect).toBeUndefined();
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('findDragTarget', () => {
  const size = { width: 300, height: 400 };
  // On screen the ink box spans (75, 100) to (225, 200), and the skin box (150, 300) to (165, 320).
  const rects = { inkRect: RECT, skinRect: { x: 0.5, y: 0.75, w: 0.05, h: 0.05 } };

  it.each([
    ['inside the ink box moves it', 150, 150, 'inkRect', null],
    ['near a corner resizes from it', 215, 110, 'inkRect', { x: 1, y: -1 }],
    ['inside a box of the smallest size moves it', 163, 318, 'skinRect', null],
    ['just outside a small box resizes it', 180, 335, 'skinRect', { x: 1, y: 1 }],
    ['far from both boxes moves the nearer one', 40, 380, 'skinRect', null],
  ])('a touch %s', (_description, x, y, rectName, corner) => {
    expect(findDragTarget(rects, { x, y }, size)).toEqual({ rectName, corner });
  });

  it('takes the smaller box where the two overlap', () => {
    const overlapping = { inkRect: RECT, skinRect: { x: 0.45, y: 0.35, w: 0.1, h: 0.1 } };
    expect(findDragTarget(overlapping, { x: 150, y: 160 }, size).rectName).toBe('skinRect');
  });
});
