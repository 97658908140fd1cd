import { assertSecondDirection, computeScale, isReducedPageSize } from './calibration';
import { formatScale, getScaleStatus } from './formatScale';

const withCode = (code) => expect.objectContaining({ code });

test('100 px over 10 ft is 0.1 ft per px', () => {
  expect(computeScale([0, 0], [60, 80], 10)).toBe(0.1);
});

test('points exactly 10 px apart are accepted', () => {
  expect(computeScale([0, 0], [10, 0], 5)).toBe(0.5);
});

test('points under 10 px apart are rejected', () => {
  expect(() => computeScale([0, 0], [9.9, 0], 10)).toThrow(withCode('calibrationSpanTooShort'));
});

test.each([0, -1, NaN])('a distance of %d is rejected', (distanceFt) => {
  expect(() => computeScale([0, 0], [100, 0], distanceFt)).toThrow(
    withCode('calibrationDistanceNotPositive'),
  );
});

test('a second direction near the first is rejected', () => {
  expect(() =>
    assertSecondDirection(
      [
        [0, 0],
        [100, 0],
      ],
      [
        [100, 50],
        [0, 80],
      ],
    ),
  ).toThrow(withCode('calibrationDirectionRepeated'));
});

test.each([
  [17, 11, true],
  [12, 18, true],
  [22, 17, false],
  [36, 24, false],
])('a %d × %d inch page is a reduced size: %s', (width, height, isReduced) => {
  expect(isReducedPageSize({ widthPx: width * 72, heightPx: height * 72 })).toBe(isReduced);
});

test.each([
  [{ scaleFtPerPx: null }, 'imperial', 'No scale'],
  [{ scaleFtPerPx: 1 / 18 }, 'metric', `1/4" = 1'-0"`],
  [{ scaleFtPerPx: 100 / 864 }, 'imperial', '1:100'],
  [{ scaleFtPerPx: 0.1 }, 'imperial', `1" = 7.2'`],
  [{ scaleFtPerPx: 0.1 }, 'metric', '1:86.4'],
  [{ scaleFtPerPx: 0.1, kind: 'image' }, 'imperial', '100 px = 10.0 ft'],
])('%j in %s units shows as %s', (scale, units, label) => {
  expect(formatScale(scale, units)).toBe(label);
});

test.each([
  [{ scaleFtPerPx: null }, 'No scale'],
  [{ scaleFtPerPx: 1 / 18, scaleCheckedAt: null }, 'Not checked'],
  [{ scaleFtPerPx: 1 / 18, scaleCheckedAt: '2027-01-04T15:00:00Z' }, '1/4"'],
])('the badge of %j is %s', (sheet, label) => {
  expect(getScaleStatus(sheet).label).toBe(label);
});
