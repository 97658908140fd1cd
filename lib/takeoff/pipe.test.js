import { getMeasurementVariables } from './measurementVariables';
import { getFittingCount, getPipe, getVertexDepthFt, listFittings, listPipeSlopes } from './pipe';

function buildPipeRun(points, pipeFields) {
  return {
    type: 'pipe',
    points,
    multiplier: 1,
    manualQty: null,
    computedQty: 200,
    pipe: getPipe({ points, pipe: pipeFields }),
  };
}

function buildBend(degrees, pipeFields) {
  const radians = (degrees * Math.PI) / 180;
  return buildPipeRun(
    [
      [0, 0],
      [100, 0],
      [100 + 100 * Math.cos(radians), 100 * Math.sin(radians)],
    ],
    pipeFields,
  );
}

test.each([
  [0, []],
  [4.9, []],
  [5, ['11¼°']],
  [16, ['11¼°']],
  [-20, ['22½°']],
  [40, ['45°']],
  [70, ['90°']],
  [135, ['90°']],
])('a deflection of %d° gives the fittings %j', (degrees, expectedLabels) => {
  expect(listFittings(buildBend(degrees)).map(({ label }) => label)).toEqual(expectedLabels);
});

test('a structure is not a fitting', () => {
  expect(getFittingCount(buildBend(90, { vertices: [{}, { isStructure: true }] }))).toBe(0);
});

test('a repeated vertex is one fitting', () => {
  expect(
    getFittingCount(
      buildPipeRun([
        [0, 0],
        [100, 0],
        [100, 0],
        [100, 100],
      ]),
    ),
  ).toBe(1);
});

test('a fitting count of zero is an override', () => {
  expect(getFittingCount(buildBend(90, { fittingCountOverride: 0 }))).toBe(0);
});

test('length and fittings are separate variables', () => {
  expect(getMeasurementVariables(buildBend(90, { diameterFt: 0.5 }))).toEqual({
    length: 200,
    fittings: 1,
    structures: 0,
    diameter: 0.5,
  });
});

test('rim and invert give the depth', () => {
  expect(getVertexDepthFt({ depthFt: 1, rimFt: 188.25, invertFt: 182.5 })).toBe(5.75);
});

test('slope comes from the inverts', () => {
  const run = buildPipeRun(
    [
      [0, 0],
      [100, 0],
      [400, 0],
    ],
    { vertices: [{ invertFt: 182.5 }, {}, { invertFt: 180.94 }] },
  );

  expect(listPipeSlopes(run, 1)).toEqual([
    { startIndex: 0, endIndex: 2, lengthFt: 400, slopePct: expect.closeTo(0.39, 6) },
  ]);
});

test('depths give no slope', () => {
  const run = buildPipeRun(
    [
      [0, 0],
      [400, 0],
    ],
    { vertices: [{ depthFt: 5.75 }, { depthFt: 11.52 }] },
  );

  expect(listPipeSlopes(run, 1)).toEqual([]);
});
