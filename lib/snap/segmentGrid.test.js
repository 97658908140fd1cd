import fc from 'fast-check';
import { computeDistanceToSegment } from '../geometry/segments';
import { buildSegmentGrid, findNearestSegments } from './segmentGrid';

const CELL_SIZE = 16;
const MAX_COUNT = 4;
const RADIUS = 70.3;
const COORDINATE = fc.integer({ min: -40, max: 40 }).map((value) => value * 4);
const LINE = fc
  .tuple(COORDINATE, COORDINATE, COORDINATE, COORDINATE)
  .filter(([startX, startY, endX, endY]) => startX !== endX || startY !== endY);

function buildLayer(lines) {
  const coordinates = Float32Array.from(lines.flat());
  return { coordinates, ...buildSegmentGrid(coordinates, CELL_SIZE) };
}

test('a search finds the same distances as a scan of every segment', () => {
  fc.assert(
    fc.property(
      fc.array(LINE, { minLength: 1, maxLength: 30 }),
      fc.tuple(COORDINATE, COORDINATE),
      (lines, point) => {
        const distances = lines.map((line) =>
          computeDistanceToSegment(point, line.slice(0, 2), line.slice(2)),
        );
        const expectedDistances = distances
          .filter((distance) => distance < RADIUS)
          .sort((first, second) => first - second)
          .slice(0, MAX_COUNT);

        const indexes = findNearestSegments(buildLayer(lines), point, MAX_COUNT, RADIUS);

        expect(indexes.map((index) => distances[index])).toEqual(
          expectedDistances.map((distance) => expect.closeTo(distance, 6)),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a segment far off the page does not enlarge the grid without bound', () => {
  expect(
    buildLayer([
      [0, 0, 10, 0],
      [0, 0, 1e9, 1e9],
    ]).cellOffsets.length,
  ).toBeLessThan(300_000);
});
