import fc from 'fast-check';
import { toUtilityPlanPoint } from '../../dev/sample/drawUtilityPlan';
import { getBoxCorners, interpolatePoint } from '../../lib/geometry/points';
import { computePerimeterFt } from '../../lib/takeoff/measurementVariables';
import { getFittingCount } from '../../lib/takeoff/pipe';
import { buildSampleProject } from '../../tests/support/buildProject';
import { insertSewerRollPlot } from '../../tests/support/buildRollPlot';
import { applyCommand } from '../applyCommand';
import { ensureGroup } from '../groups/commands';
import { addMeasurement } from '../measurements/commands';
import { listCurrentMeasurements } from '../measurements/selectors';
import { addRollPlotMeasurement } from './addRollPlotMeasurement';
import {
  addRollPlotSheets,
  cropRollPlotSheet,
  deleteRollPlot,
  rotateRollPlotSheet,
  setEdgeOffsets,
} from './commands';
import { getRollPlotScene } from './markupSelectors';
import { findCrossSheetOverlaps, getRollPlotLayout, listRollPlots } from './selectors';

const SEWER_PROJECT = buildSampleProject(insertSewerRollPlot);
const rollPlotId = listRollPlots(SEWER_PROJECT)[0].id;

/** stations is [[stationFt, offsetFt]]. The join is at station 500. */
function toPoints(stations) {
  return stations.map((station) => toUtilityPlanPoint(...station));
}

function measureOnRollPlot(type, stations, project = SEWER_PROJECT) {
  return applyCommand(project, addRollPlotMeasurement, {
    rollPlotId,
    type,
    points: toPoints(stations),
  });
}

function listQuantities(project) {
  return listCurrentMeasurements(project).map(({ sheetId, computedQty }) => [
    sheetId,
    Number(computedQty.toFixed(1)),
  ]);
}

function sumQuantities(project) {
  return listCurrentMeasurements(project).reduce((sum, { computedQty }) => sum + computedQty, 0);
}

describe('addRollPlotMeasurement', () => {
  test.each([
    [
      'length',
      [
        [300, 8],
        [620, 8],
      ],
      200,
      120,
    ],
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

  test.each([
    [
      'length',
      [
        [300, 8],
        [620, 8],
      ],
    ],
    ['area', getBoxCorners([480, 0, 530, 10])],
  ])(
    'a %s across a hairline gap skips the cropped-away page of a third sheet',
    (type, stations) => {
      const project = applyCommand(SEWER_PROJECT, (draft) => {
        const itemKey = { rollPlotId, sheetId: 'A-101' };
        draft.sheets['A-101'].scaleFtPerPx = draft.sheets['C-301'].scaleFtPerPx;
        setEdgeOffsets(draft, { rollPlotId, sheetId: 'C-302', offsetX: -791.5 });
        addRollPlotSheets(draft, { rollPlotId, sheetIds: ['A-101'] });
        setEdgeOffsets(draft, { ...itemKey, offsetX: -3000 });
        cropRollPlotSheet(draft, { ...itemKey, points: getBoxCorners([0, 1500, 2000, 1700]) });
      });

      const parts = listCurrentMeasurements(measureOnRollPlot(type, stations, project));

      expect(new Set(parts.map(({ sheetId }) => sheetId))).toEqual(new Set(['C-301', 'C-302']));
    },
  );

  test('the perimeter of an area excludes the join', () => {
    const project = measureOnRollPlot('area', getBoxCorners([480, 0, 530, 10]));

    const perimeters = listCurrentMeasurements(project).map((part) =>
      computePerimeterFt(part, project.sheets[part.sheetId]),
    );

    expect(perimeters).toEqual([expect.closeTo(50), expect.closeTo(70)]);
  });

  test('parts share one spanId', () => {
    const [west, east] = listCurrentMeasurements(
      measureOnRollPlot('length', [
        [300, 8],
        [620, 8],
      ]),
    );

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

  test('a length crosses a gap between two crops', () => {
    const project = applyCommand(SEWER_PROJECT, cropRollPlotSheet, {
      rollPlotId,
      sheetId: 'C-301',
      points: toPoints(getBoxCorners([0, -150, 495, 150])),
    });

    expect(
      sumQuantities(
        measureOnRollPlot(
          'length',
          [
            [300, 8],
            [620, 8],
          ],
          project,
        ),
      ),
    ).toBeCloseTo(320);
  });

  test.each([
    [
      'length',
      [
        [300, 8],
        [1100, 8],
      ],
    ],
    ['area', getBoxCorners([300, 0, 1100, 10])],
  ])('rejects a %s across a gap between pages', (type, stations) => {
    const project = applyCommand(SEWER_PROJECT, setEdgeOffsets, {
      rollPlotId,
      sheetId: 'C-302',
      offsetX: 100,
    });

    expect(() => measureOnRollPlot(type, stations, project)).toThrow(
      expect.objectContaining({ code: 'shapeOffSheets' }),
    );
  });

  test('names the uncalibrated sheet that a shape reaches', () => {
    const project = applyCommand(SEWER_PROJECT, (draft) => {
      draft.sheets['C-302'].scaleFtPerPx = null;
    });

    expect(() =>
      measureOnRollPlot(
        'length',
        [
          [300, 8],
          [620, 8],
        ],
        project,
      ),
    ).toThrow(expect.objectContaining({ details: { sheetName: 'C-302' } }));
  });

  test('the parts of any rectangle sum to its area at any rotation and scale', () => {
    const stationFt = fc.integer({ min: 300, max: 499 });
    fc.assert(
      fc.property(
        stationFt,
        fc.integer({ min: -20, max: 20 }),
        fc.integer({ min: 20, max: 40 }),
        (startFt, rotationDegrees, feetPerInch) => {
          const project = applyCommand(SEWER_PROJECT, (draft) => {
            draft.sheets['C-302'].scaleFtPerPx = feetPerInch / 72;
            rotateRollPlotSheet(draft, { rollPlotId, sheetId: 'C-302', rotationDegrees });
          });

          const measured = measureOnRollPlot('area', getBoxCorners([startFt, 0, 700, 40]), project);

          expect(sumQuantities(measured)).toBeCloseTo((700 - startFt) * 40, 0);
        },
      ),
      { seed: 8, numRuns: 50 },
    );
  });

  test('an area whose edge runs along a skewed crop keeps its quantity', () => {
    const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
    fc.assert(
      fc.property(fraction, fraction, fc.constantFrom(-200, 200), (rotation, start, depthPx) => {
        const project = applyCommand(SEWER_PROJECT, rotateRollPlotSheet, {
          rollPlotId,
          sheetId: 'C-302',
          rotationDegrees: rotation * 10,
        });
        const { outline } = getRollPlotLayout(project, listRollPlots(project)[0]).layers[1];
        const edge = [0.1 + start * 0.3, 0.8].map((value) =>
          interpolatePoint(outline[0], outline[3], value),
        );
        const points = [...edge, [edge[1][0] + depthPx, edge[1][1]]];

        const measured = applyCommand(project, addRollPlotMeasurement, {
          rollPlotId,
          type: 'area',
          points,
        });

        expect(sumQuantities(measured)).toBeCloseTo(
          (((edge[1][1] - edge[0][1]) / 2) * 200) / 3.6 ** 2,
          0,
        );
      }),
      { seed: 8, numRuns: 200 },
    );
  });

  test('deleting the roll plot keeps the parts', () => {
    const project = applyCommand(
      measureOnRollPlot('length', [
        [300, 8],
        [620, 8],
      ]),
      deleteRollPlot,
      { rollPlotId },
    );

    expect(sumQuantities(project)).toBeCloseTo(320);
  });
});

describe('getRollPlotScene', () => {
  const listLabels = (project) =>
    getRollPlotScene(project, listRollPlots(project)[0], 'imperial').labels.map(({ text }) => text);

  test('a span has one label with its total', () => {
    expect(
      listLabels(
        measureOnRollPlot('length', [
          [300, 8],
          [620, 8],
        ]),
      ),
    ).toEqual(['320.0 ft']);
  });

  test('a measurement outside the crop is omitted', () => {
    const project = applyCommand(SEWER_PROJECT, addMeasurement, {
      sheetId: 'C-301',
      type: 'length',
      points: toPoints([
        [0, 200],
        [50, 200],
      ]),
    });

    expect(listLabels(project)).toEqual([]);
  });
});

describe('findCrossSheetOverlaps', () => {
  /** Both shapes are in roll plot stations. C-302 starts at station 500. */
  function countOverlaps(type, westStations, eastStations, eastGroupName = 'Sewer') {
    const project = applyCommand(SEWER_PROJECT, (draft) => {
      const addShape = (sheetId, name, stations) =>
        addMeasurement(draft, {
          sheetId,
          type,
          groupId: ensureGroup(draft, { name }),
          points: toPoints(stations),
        });
      addShape('C-301', 'Sewer', westStations);
      addShape(
        'C-302',
        eastGroupName,
        eastStations.map(([stationFt, offsetFt]) => [stationFt - 500, offsetFt]),
      );
    });
    return findCrossSheetOverlaps(project).size;
  }

  test.each([
    [
      'pipe',
      [
        [300, 8],
        [530, 8],
      ],
      [
        [500, 8],
        [620, 8],
      ],
    ],
    ['area', getBoxCorners([400, 0, 520, 20]), getBoxCorners([500, 0, 600, 20])],
    ['count', [[510, 8]], [[510.5, 8]]],
  ])('marks a %s that both sheets cover', (type, westStations, eastStations) => {
    expect(countOverlaps(type, westStations, eastStations)).toBe(2);
  });

  test.each([
    [
      'lengths that meet at the join',
      'length',
      [
        [300, 8],
        [500.3, 8],
      ],
      [
        [500, 8],
        [620, 8],
      ],
    ],
    [
      'lengths that cross',
      'length',
      [
        [300, 8],
        [540, 8],
      ],
      [
        [520, -30],
        [520, 30],
      ],
    ],
    [
      'areas that meet at the join',
      'area',
      getBoxCorners([400, 0, 500.2, 20]),
      getBoxCorners([500, 0, 600, 20]),
    ],
  ])('ignores %s', (_, type, westStations, eastStations) => {
    expect(countOverlaps(type, westStations, eastStations)).toBe(0);
  });

  test('ignores measurements of different groups', () => {
    expect(countOverlaps('count', [[510, 8]], [[510, 8]], 'Water')).toBe(0);
  });
});
