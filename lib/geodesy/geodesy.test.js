import { findMeasureAt } from './findMeasureAt';
import { formatMapArea, formatMapLength } from './formatMapValue';
import { computeGeodesicArea, computeGeodesicLength } from './geodesics';
import { measureMapShape } from './mapMeasure';

const SQUARE_MILE = [
  [-100, 40],
  [-99.981153867, 40],
  [-99.981153867, 40.014494072],
  [-100, 40.014494072],
];

test.each([
  ['north', [-100, 40.014494072]],
  ['east', [-99.981153867, 40]],
])('a mile %s measures 5,280 ft', (_, end) => {
  expect(computeGeodesicLength([[-100, 40], end])).toBeCloseTo(5280, 1);
});

test('a line across the antimeridian takes the short way', () => {
  expect(
    computeGeodesicLength([
      [179.999, 0],
      [-179.999, 0],
    ]),
  ).toBeCloseTo(730.4, 0);
});

test('a square mile is 640 acres in either direction', () => {
  const acreages = [SQUARE_MILE, [...SQUARE_MILE].reverse()].map(
    (coords) => computeGeodesicArea(coords) / 43_560,
  );

  expect(acreages).toEqual([expect.closeTo(640, 0), expect.closeTo(640, 0)]);
});

test.each([
  ['polygonNotSimple', 'polygon', [0, 2, 1, 3].map((index) => SQUARE_MILE[index])],
  [
    'tooFewPoints',
    'line',
    [
      [1, 1],
      [1, 1],
    ],
  ],
])('measureMapShape throws %s', (code, kind, coords) => {
  expect(() => measureMapShape(kind, coords)).toThrow(expect.objectContaining({ code }));
});

test.each([
  [999.9, 'imperial', '999.9 ft'],
  [999.97, 'imperial', '1,000 ft (0.19 mi)'],
  [5280, 'imperial', '5,280 ft (1.00 mi)'],
  [1000, 'metric', '304.80 m'],
  [5280, 'metric', '1,609 m (1.61 km)'],
])('formats %d ft in %s units', (feet, units, expected) => {
  expect(formatMapLength(feet, units)).toBe(expected);
});

test.each([
  ['imperial', '43,560 sq ft (1.00 ac)'],
  ['metric', '4,047 m² (0.40 ha)'],
])('formats an acre in %s units', (units, expected) => {
  expect(formatMapArea(43_560, units)).toBe(expected);
});

test('a tap selects a line in preference to the area around it', () => {
  const line = {
    kind: 'line',
    coords: [
      [-99.995, 40.007],
      [-99.985, 40.007],
    ],
  };

  expect(
    findMeasureAt([line, { kind: 'polygon', coords: SQUARE_MILE }], [-99.99, 40.007], 15),
  ).toBe(line);
});
