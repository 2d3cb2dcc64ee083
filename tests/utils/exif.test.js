import { getExifDate } from '../../src/utils/exif';

const TODAY = '2026-06-15';

describe('getExifDate', () => {
  it('prefers the time of the shot to the time of the last edit', () => {
    const exif = { DateTime: '2026:05:01 09:00:00', DateTimeOriginal: '2026:03:04 10:15:00' };
    expect(getExifDate(exif, TODAY)).toBe('2026-03-04');
  });

  it.each([
    ['2026:03:04 23:59:00', '-08:00'],
    ['2026:03:04 00:01:00', '+14:00'],
  ])('keeps the local day of %s at UTC%s', (DateTimeOriginal, OffsetTimeOriginal) => {
    expect(getExifDate({ DateTimeOriginal, OffsetTimeOriginal }, TODAY)).toBe('2026-03-04');
  });

  it('skips a blank tag for the next one', () => {
    const exif = { DateTimeOriginal: '0000:00:00 00:00:00', DateTime: '2026:05:01 09:00:00' };
    expect(getExifDate(exif, TODAY)).toBe('2026-05-01');
  });

  it.each([[null], [{}], [{ DateTimeOriginal: '2031:01:01 00:00:00' }]])(
    'returns null for %j',
    (exif) => {
      expect(getExifDate(exif, TODAY)).toBeNull();
    },
  );
});
