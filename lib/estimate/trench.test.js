import {
  computeBeddingVolume,
  computeLengthInDepthRange,
  computeTrenchVolume,
  listDepthSegments,
} from './trench';

const SLOPED_RUN = [{ lengthFt: 400, startDepthFt: 4, endDepthFt: 12 }];

function buildPipe(vertices, fields) {
  return {
    points: vertices.map((_, index) => [index * 100, 0]),
    pipe: { vertices },
    computedQty: 300,
    manualQty: null,
    ...fields,
  };
}

test('side slopes and bedding follow the prismoidal formula', () => {
  // End areas at depths 5 and 13 are 40 and 208, and the middle area at 9 is 108.
  expect(computeTrenchVolume(SLOPED_RUN, { widthFt: 3, beddingFt: 1, sideSlope: 1 })).toBeCloseTo(
    (400 / 6) * (40 + 4 * 108 + 208),
  );
});

test('bedding fills the bottom of the trench', () => {
  expect(computeBeddingVolume(100, { widthFt: 3, beddingFt: 0.5, sideSlope: 1 })).toBe(175);
});

test.each([
  [0, 6, 100],
  [6, 8, 100],
  [8, 20, 200],
  [12, 20, 0],
])('the depth range %d to %d holds %d ft', (minDepthFt, maxDepthFt, expected) => {
  expect(computeLengthInDepthRange(SLOPED_RUN, { minDepthFt, maxDepthFt })).toBe(expected);
});

test('a level run on the boundary of two ranges counts only in the shallower one', () => {
  const segments = [{ lengthFt: 50, startDepthFt: 6, endDepthFt: 6 }];

  expect(computeLengthInDepthRange(segments, { minDepthFt: 0, maxDepthFt: 6 })).toBe(50);
  expect(computeLengthInDepthRange(segments, { minDepthFt: 6, maxDepthFt: 8 })).toBe(0);
});

test('depths are interpolated between vertices and continued to the ends', () => {
  const segments = listDepthSegments(
    buildPipe([{}, { depthFt: 4 }, {}, { rimFt: 190, invertFt: 182 }]),
  );

  expect(segments.filter(({ lengthFt }) => lengthFt > 0)).toEqual([
    { lengthFt: 100, startDepthFt: 4, endDepthFt: 4 },
    { lengthFt: 200, startDepthFt: 4, endDepthFt: 8 },
  ]);
});

test('a run without depths has no segments', () => {
  expect(listDepthSegments(buildPipe([{}, {}]))).toBeNull();
});
