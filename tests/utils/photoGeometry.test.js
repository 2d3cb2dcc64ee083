import { fitAspectRatio, getShotRotations } from '../../src/utils/photoGeometry';

describe('fitAspectRatio', () => {
  it('is limited by the height of short bounds', () => {
    expect(fitAspectRatio(3 / 4, { width: 400, height: 320 })).toEqual({ width: 240, height: 320 });
  });

  it('is limited by the width of tall bounds', () => {
    expect(fitAspectRatio(3 / 4, { width: 300, height: 900 })).toEqual({ width: 300, height: 400 });
  });
});

describe('getShotRotations', () => {
  it.each([
    ['ios', 'back', 1, 90],
    ['ios', 'back', 3, 270],
    ['ios', 'front', 1, 90],
    ['android', 'back', 3, 270],
    ['android', 'front', 1, 270],
    ['android', 'front', 3, 90],
    ['android', 'back', undefined, 0],
  ])(
    'turns a landscape shot of the %s %s camera with orientation %s by %d degrees',
    (platform, facing, exifOrientation, expectedDeg) => {
      expect(getShotRotations({ platform, facing, exifOrientation }).landscapeDeg).toBe(
        expectedDeg,
      );
    },
  );

  it.each([
    ['ios', 'back', 6, 0],
    ['ios', 'back', 8, 180],
    ['ios', 'front', 8, 180],
    ['android', 'back', 1, 0],
    ['android', 'back', 8, 180],
    ['android', 'front', 8, 0],
    ['android', 'back', undefined, 0],
  ])(
    'turns a portrait shot of the %s %s camera with orientation %s by %d degrees',
    (platform, facing, exifOrientation, expectedDeg) => {
      expect(getShotRotations({ platform, facing, exifOrientation }).portraitDeg).toBe(expectedDeg);
    },
  );
});
