import {
  createContinuation,
  createDrawing,
  getDrawingShape,
  hasEnoughPoints,
  placePoint,
  removeLastPoint,
  setDrawingMode,
} from './drawing';
import { computeQuantity } from './quantities';

const SHEET = { id: 'A-101', widthPx: 1000, heightPx: 1000, scaleFtPerPx: 1, scaleRegions: [] };

function placePoints(drawing, points) {
  return points.reduce((result, point) => placePoint(result.drawing, point, SHEET), { drawing });
}

function measureDrawing(drawing) {
  return computeQuantity({ ...getDrawingShape(drawing), cutouts: [], multiplier: 1 }, 1);
}

const expectCode = (code) => expect.objectContaining({ code });

test('two opposite corners complete a rectangle', () => {
  const { drawing, isComplete } = placePoints(createDrawing('area', { mode: 'rectangle' }), [
    [50, 40],
    [10, 10],
  ]);

  expect(isComplete).toBe(true);
  expect(measureDrawing(drawing)).toBe(1200);
});

test('a rectangle without height is rejected', () => {
  expect(() =>
    placePoints(createDrawing('area', { mode: 'rectangle' }), [
      [10, 10],
      [50, 10],
    ]),
  ).toThrow(expectCode('flatRectangle'));
});

test('a point whose edge crosses the outline is rejected', () => {
  expect(() =>
    placePoints(createDrawing('area'), [
      [0, 0],
      [10, 10],
      [10, 0],
      [0, 10],
    ]),
  ).toThrow(expectCode('polygonNotSimple'));
});

test('a point that retraces the previous edge is rejected', () => {
  expect(() =>
    placePoints(createDrawing('area'), [
      [0, 0],
      [10, 0],
      [5, 0],
    ]),
  ).toThrow(expectCode('polygonNotSimple'));
});

test('a concave outline may cross its closing edge before it is finished', () => {
  const points = [
    [20, 20],
    [20, 0],
    [10, 0],
    [10, 10],
    [0, 0],
    [0, 20],
  ];

  expect(measureDrawing(placePoints(createDrawing('area'), points).drawing)).toBe(350);
});

test('a length may cross itself', () => {
  const { drawing } = placePoints(createDrawing('length'), [
    [0, 0],
    [10, 10],
    [10, 0],
    [0, 10],
  ]);

  expect(drawing.points).toHaveLength(4);
});

test('returning to the first point completes an area', () => {
  const { drawing, isComplete } = placePoints(createDrawing('area'), [
    [0, 0],
    [10, 0],
    [10, 10],
    [0, 0],
  ]);

  expect(isComplete).toBe(true);
  expect(drawing.points).toHaveLength(3);
});

test('a repeated point is ignored', () => {
  expect(
    placePoints(createDrawing('length'), [
      [5, 5],
      [5, 5],
    ]).drawing.points,
  ).toHaveLength(1);
});

test('a point outside the sheet is rejected', () => {
  expect(() => placePoints(createDrawing('count'), [[-1, 5]])).toThrow(
    expectCode('pointOutsideSheet'),
  );
});

test.each([
  [
    'a semicircle above its chord',
    [
      [100, 200],
      [200, 100],
      [300, 200],
    ],
    Math.PI * 100,
  ],
  [
    'a semicircle below its chord',
    [
      [100, 200],
      [200, 300],
      [300, 200],
    ],
    Math.PI * 100,
  ],
  [
    'three quarters of a circle',
    [
      [100, 200],
      [200, 100],
      [200, 300],
    ],
    Math.PI * 150,
  ],
  [
    'three collinear points',
    [
      [100, 200],
      [200, 200],
      [300, 200],
    ],
    200,
  ],
])('an arc measures %s', (_, points, expectedLength) => {
  const { drawing } = placePoints(createDrawing('length', { mode: 'arc' }), points);

  expect(measureDrawing(drawing) / expectedLength).toBeCloseTo(1, 4);
});

test('an arc can close an area', () => {
  const chord = placePoints(createDrawing('area'), [
    [100, 200],
    [300, 200],
  ]).drawing;

  const { drawing } = placePoints(setDrawingMode(chord, 'arc'), [[200, 100]]);

  expect(measureDrawing(drawing) / (Math.PI * 5000)).toBeCloseTo(1, 3);
});

test('undoing the end of an arc resumes the arc', () => {
  const { drawing } = placePoints(createDrawing('length', { mode: 'arc' }), [
    [0, 100],
    [100, 0],
    [200, 100],
  ]);

  expect(drawing.mode).toBe('line');
  expect(removeLastPoint(drawing)).toMatchObject({ mode: 'arc', arcIndexes: [1] });
});

test('a continuation needs a new point before it can be saved', () => {
  const drawing = createContinuation({
    id: 'line',
    type: 'length',
    points: [
      [0, 0],
      [10, 0],
    ],
    arcIndexes: [],
  });

  expect(hasEnoughPoints(drawing)).toBe(false);
  expect(hasEnoughPoints(placePoints(drawing, [[10, 5]]).drawing)).toBe(true);
});
