import { getBoxCorners } from '../../lib/geometry/points';
import { computePerimeterFt } from '../../lib/takeoff/measurementVariables';
import { getFittingCount } from '../../lib/takeoff/pipe';
import {
  ACROSS_JOIN,
  measureOnRollPlot,
  rollPlotId,
  SEWER_PROJECT,
  sumQuantities,
} from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { listCurrentMeasurements } from '../measurements/selectors';
import { deleteRollPlot } from './commands';

function listQuantities(project) {
  return listCurrentMeasurements(project).map(({ sheetId, computedQty }) => [
    sheetId,
    Number(computedQty.toFixed(1)),
  ]);
}

test.each([
  ['length', ACROSS_JOIN, 200, 120],
  ['area', getBoxCorners([480, 0, 530, 10]), 200, 300],
  [
    'count',
    [
      [50, 8],
      [620, 8],
      [300, 8],
    ],
    2,
    1,
  ],
])('splits a %s at the join', (type, stations, westQuantity, eastQuantity) => {
  expect(listQuantities(measureOnRollPlot(type, stations))).toEqual([
    ['C-301', westQuantity],
    ['C-302', eastQuantity],
  ]);
});

test('the perimeter of an area excludes the join', () => {
  const project = measureOnRollPlot('area', getBoxCorners([480, 0, 530, 10]));

  const perimeters = listCurrentMeasurements(project).map((part) =>
    computePerimeterFt(part, project.sheets[part.sheetId]),
  );

  expect(perimeters).toEqual([expect.closeTo(50), expect.closeTo(70)]);
});

test('parts share one spanId', () => {
  const [west, east] = listCurrentMeasurements(measureOnRollPlot('length', ACROSS_JOIN));

  expect(west.spanId).toEqual(expect.any(String));
  expect(east.spanId).toBe(west.spanId);
});

test('a length along the join is stored once, without a span', () => {
  const measurements = listCurrentMeasurements(
    measureOnRollPlot('length', [
      [500, -30],
      [500, 30],
    ]),
  );

  expect(measurements).toEqual([
    expect.objectContaining({ spanId: null, computedQty: expect.closeTo(60) }),
  ]);
});

test('a bend exactly on the join counts as one fitting', () => {
  const parts = listCurrentMeasurements(
    measureOnRollPlot('pipe', [
      [400, 8],
      [500, 8],
      [550, 58],
    ]),
  );

  expect(parts.map(getFittingCount)).toEqual([1, 0]);
});

test('names the uncalibrated sheet that a shape reaches', () => {
  const project = applyCommand(SEWER_PROJECT, (draft) => {
    draft.sheets['C-302'].scaleFtPerPx = null;
  });

  expect(() => measureOnRollPlot('length', ACROSS_JOIN, project)).toThrow(
    expect.objectContaining({ details: { sheetName: 'C-302' } }),
  );
});

test('deleting the roll plot keeps the parts', () => {
  const project = applyCommand(measureOnRollPlot('length', ACROSS_JOIN), deleteRollPlot, {
    rollPlotId,
  });

  expect(sumQuantities(project)).toBeCloseTo(320);
});
