import fc from 'fast-check';
import { invertMatrix, transformPoint } from './affine';
import { getBoxCorners } from './points';
import {
  computeMultiPolygonArea,
  computePolygonArea,
  isSimplePolygon,
  subtractCutouts,
} from './polygon';

const SQUARE = getBoxCorners([0, 0, 100, 100]);
const computeNetArea = (cutoutBoxes) =>
  computeMultiPolygonArea(subtractCutouts(SQUARE, cutoutBoxes.map(getBoxCorners)));

test.each([
  ['clockwise', SQUARE],
  ['counterclockwise', [...SQUARE].reverse()],
  ['closed by a repeated point', [...SQUARE, SQUARE[0]]],
  ['with a doubled vertex', [SQUARE[0], ...SQUARE]],
])('a square %s is simple, with area 10,000', (_, points) => {
  expect([isSimplePolygon(points), computePolygonArea(points)]).toEqual([true, 10_000]);
});

test.each([
  ['crossing edges', '[[0,0],[10,10],[10,0],[0,10]]'],
  ['a crossing at a vertex', '[[0,0],[5,5],[10,10],[10,0],[5,5],[0,10]]'],
  ['three collinear points', '[[0,0],[5,5],[10,10]]'],
  ['a retraced edge', '[[0,0],[10,0],[20,0],[10,0],[10,10]]'],
])('a polygon with %s is not simple', (_, pointsJson) => {
  expect(isSimplePolygon(JSON.parse(pointsJson))).toBe(false);
});

test('overlapping cutouts are deducted once', () => {
  expect(
    computeNetArea([
      [10, 10, 30, 30],
      [20, 20, 40, 40],
    ]),
  ).toBe(9300);
});

test('a cutout deducts only the part inside its area', () => {
  expect(computeNetArea([[90, 90, 150, 150]])).toBe(9900);
});

const similarityMatrices = fc
  .tuple(
    fc.integer({ min: 0, max: 359 }),
    fc.integer({ min: 1, max: 50 }),
    fc.integer({ min: -5000, max: 5000 }),
  )
  .map(([degrees, scale, offset]) => {
    const [cos, sin] = [Math.cos, Math.sin].map(
      (evaluate) => evaluate((degrees * Math.PI) / 180) * scale,
    );
    return { scale, matrix: [cos, sin, -sin, cos, offset, -offset] };
  });

test('area grows with the square of the scale under any rotation', () => {
  fc.assert(
    fc.property(similarityMatrices, ({ scale, matrix }) => {
      expect(
        computePolygonArea(SQUARE.map((point) => transformPoint(matrix, point))) / scale ** 2,
      ).toBeCloseTo(10_000, 4);
    }),
    { seed: 1 },
  );
});

test('an inverse matrix restores the point', () => {
  fc.assert(
    fc.property(similarityMatrices, ({ matrix }) => {
      expect(transformPoint(invertMatrix(matrix), transformPoint(matrix, [3, 7]))).toEqual([
        expect.closeTo(3, 6),
        expect.closeTo(7, 6),
      ]);
    }),
    { seed: 1 },
  );
});
