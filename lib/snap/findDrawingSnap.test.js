import { buildSegments } from '../../tests/support/buildSegments';
import { buildSnapIndex } from './buildSnapIndex';
import { findDrawingSnap } from './findDrawingSnap';
import { createSnapIndexDecoder, encodeSnapIndex } from './snapIndexChunks';

const WALL = [0, 0, 200, 0];

function snapTo(lines, point, options) {
  const snap = findDrawingSnap(buildSnapIndex(buildSegments(lines, options)), point, 10);
  return snap && [snap.kind, ...snap.point.map((value) => Math.round(value * 100) / 100 + 0)];
}

test.each([
  ['a free end', [WALL], [197, 4], ['endpoint', 200, 0]],
  ['a corner', [WALL, [200, 0, 200, 80]], [196, 3], ['endpoint', 200, 0]],
  ['a crossing', [WALL, [50, -40, 50, 80]], [53, 4], ['intersection', 50, 0]],
  [
    'a tee that misses by a rounding error',
    [WALL, [50, 0.1, 50, 80]],
    [53, 4],
    ['intersection', 50, 0],
  ],
  ['a midpoint', [WALL], [104, 3], ['midpoint', 100, 0]],
  ['a line', [WALL], [40, 6], ['line', 40, 0]],
  ['nothing beyond the tolerance', [WALL], [40, 11], null],
  ['nothing inside the bounding box of a distant diagonal', [[0, 0, 200, 200]], [150, 20], null],
  ['nothing on an empty page', [], [0, 0], null],
])('snaps to %s', (_, lines, point, expectedSnap) => {
  expect(snapTo(lines, point)).toEqual(expectedSnap);
});

test('a dimension’s tick wins over the nearer end of its overshoot', () => {
  expect(
    snapTo(
      [
        [-6, 0, 200, 0],
        [-4, 4, 4, -4],
        [0, -6, 0, 40],
      ],
      [-6, 0],
    ),
  ).toEqual(['intersection', 0, 0]);
});

test('stipple does not hide a wall’s corner', () => {
  const stipple = Array.from({ length: 60 }, (_, index) => [
    194 + index / 30,
    4,
    194 + index / 30,
    5,
  ]);

  expect(snapTo([WALL, [200, 0, 200, 80], ...stipple], [195, 4])).toEqual(['endpoint', 200, 0]);
});

test('diagonal hatching does not hide a wall’s corner', () => {
  const hatching = Array.from({ length: 30 }, (_, index) => [
    150 + index / 5,
    55,
    250 + index / 5,
    -45,
  ]);

  expect(snapTo([WALL, [200, 0, 200, 80], ...hatching], [199, 2])).toEqual(['endpoint', 200, 0]);
});

test('the joints between the chords of a curve are not end points', () => {
  expect(
    snapTo(
      [
        [0, 0, 20, 0],
        [20, 0, 38, 8],
      ],
      [17, -2],
      { isCurve: true },
    ),
  ).toEqual(['line', 17, 0]);
});

test('an index that spans many chunks snaps as it did before the transfer', () => {
  const lines = Array.from({ length: 8000 }, (_, index) => [index * 30, 0, index * 30, 50]);
  const { addChunk, getSnapIndex } = createSnapIndexDecoder();

  encodeSnapIndex(buildSnapIndex(buildSegments(lines)), (chunk) =>
    addChunk(JSON.parse(JSON.stringify(chunk))),
  );

  expect(findDrawingSnap(getSnapIndex(), [7999 * 30 + 2, 48], 10)).toEqual({
    kind: 'endpoint',
    point: [7999 * 30, 50],
  });
});
