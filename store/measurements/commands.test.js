import { getBoxCorners } from '../../lib/geometry/points';
import { createContinuation, appendPoint } from '../../lib/takeoff/drawing';
import { formatTotals } from '../../lib/takeoff/legend';
import { getMeasurementVariables } from '../../lib/takeoff/measurementVariables';
import { getEffectiveQuantity } from '../../lib/takeoff/quantities';
import {
  applyHandleDrag,
  deleteVertex,
  insertVertex,
  listMoveHandles,
} from '../../lib/takeoff/shapeEdits';
import { buildProject, insertSheet } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { addGroup } from '../groups/commands';
import { getRecord } from '../records';
import { addCallout } from './calloutCommands';
import {
  addMeasurement,
  deleteMeasurements,
  recomputeSheetMeasurements,
  setMeasurementsReviewed,
  updateMeasurement,
} from './commands';
import { findOverlaps } from './findOverlaps';
import { setFittingCountOverride, updatePipeVertex } from './pipeCommands';
import { listCurrentMeasurements } from './selectors';
import { addCutout, duplicateMeasurement, reshapeMeasurement, saveDrawing } from './shapeCommands';

const REVIEWED_AT = '2027-01-05T12:00:00.000Z';
const SQUARE = { type: 'area', points: getBoxCorners([0, 0, 100, 100]) };
const LINE = {
  type: 'length',
  points: [
    [0, 0],
    [250, 0],
  ],
};
const PIPE = {
  type: 'pipe',
  points: [
    [0, 0],
    [100, 0],
    [100, 100],
  ],
};

/** The measurements get the ids m0, m1… on sheets at 0.1 ft per px. */
function buildTakeoffs(...measurements) {
  return buildProject((draft) => {
    for (const name of ['A-101', 'A-102']) insertSheet(draft, { name, scaleFtPerPx: 0.1 });
    measurements.forEach((fields, index) =>
      addMeasurement(draft, { id: `m${index}`, sheetId: 'A-101', ...fields }),
    );
  });
}

const getFirst = (project) => getRecord(project, 'measurements', 'm0');
const editFirst = (project, command, input) =>
  applyCommand(project, command, { measurementId: 'm0', ...input });
const reshapeFirst = (project, edit) =>
  editFirst(project, reshapeMeasurement, { changes: edit(getFirst(project)) });
const expectCode = (code) => expect.objectContaining({ code });

describe('quantities', () => {
  test.each([
    ['length', LINE, 25],
    ['area', SQUARE, 100],
    [
      'count',
      {
        type: 'count',
        points: [
          [1, 1],
          [2, 2],
          [3, 3],
        ],
      },
      3,
    ],
    ['pipe run', PIPE, 20],
    ['typical room', { ...SQUARE, multiplier: 4 }, 400],
  ])('a %s', (_, fields, expectedQuantity) => {
    expect(getFirst(buildTakeoffs(fields)).computedQty).toBeCloseTo(expectedQuantity, 9);
  });

  test('an area has a perimeter', () => {
    const project = buildTakeoffs(SQUARE);

    expect(getMeasurementVariables(getFirst(project), project.sheets['A-101']).perimeter).toBe(40);
  });

  test('doubling the scale quadruples an area', () => {
    const project = applyCommand(buildTakeoffs(SQUARE), (draft) => {
      draft.sheets['A-101'].scaleFtPerPx = 0.2;
      recomputeSheetMeasurements(draft, { sheetId: 'A-101' });
    });

    expect(getFirst(project).computedQty).toBeCloseTo(400, 9);
  });

  test('a manual quantity of zero is an override', () => {
    const project = editFirst(buildTakeoffs(LINE), updateMeasurement, {
      changes: { manualQty: 0 },
    });

    expect(getEffectiveQuantity(getFirst(project))).toBe(0);
  });

  test('totals keep feet, areas and fittings apart', () => {
    expect(
      formatTotals(listCurrentMeasurements(buildTakeoffs(LINE, PIPE, SQUARE)), 'imperial'),
    ).toEqual(['100 sq ft', '45.0 ft', '1 fitting']);
  });

  test.each([
    [{ multiplier: 0 }, 'invalidMultiplier'],
    [{ manualQty: -1 }, 'negativeAmount'],
    [
      {
        points: [
          [5, 5],
          [5, 5],
        ],
      },
      'zeroLength',
    ],
  ])('the changes %j are rejected', (changes, code) => {
    expect(() => editFirst(buildTakeoffs(LINE), updateMeasurement, { changes })).toThrow(
      expectCode(code),
    );
  });
});

describe('cutouts', () => {
  const cutBoxes = (...boxes) =>
    boxes.reduce(
      (project, box) => editFirst(project, addCutout, { points: getBoxCorners(box) }),
      buildTakeoffs(SQUARE),
    );

  test('two overlapping cutouts are deducted once', () => {
    expect(getFirst(cutBoxes([10, 10, 50, 50], [30, 10, 70, 50])).computedQty).toBeCloseTo(76, 9);
  });

  test('only the part inside the area is deducted', () => {
    expect(getFirst(cutBoxes([80, 0, 200, 100])).computedQty).toBeCloseTo(80, 9);
  });

  test('a cutout outside the area is rejected', () => {
    expect(() => cutBoxes([200, 200, 300, 300])).toThrow(expectCode('cutoutOutsideArea'));
  });

  test('a cutout moves with its area', () => {
    const project = reshapeFirst(cutBoxes([10, 10, 50, 50]), (area) =>
      applyHandleDrag(area, listMoveHandles(area)[1], [500, 300]),
    );

    expect(getFirst(project).cutouts).toEqual([getBoxCorners([510, 310, 550, 350])]);
  });
});

describe('shape edits', () => {
  const vertexAt = (index) => ({ cutoutIndex: null, index });

  test('an inserted vertex adds its area', () => {
    const project = reshapeFirst(buildTakeoffs(SQUARE), (area) =>
      insertVertex(area, vertexAt(2), [200, 50]),
    );

    expect(getFirst(project).computedQty).toBeCloseTo(150, 9);
  });

  test('a vertex cannot be dragged across the outline', () => {
    const dragVertex = (area) =>
      applyHandleDrag(area, { role: 'vertex', ...vertexAt(0) }, [200, 50]);

    expect(() => reshapeFirst(buildTakeoffs(SQUARE), dragVertex)).toThrow(
      expectCode('polygonNotSimple'),
    );
  });

  test('a line keeps at least two points', () => {
    expect(() =>
      reshapeFirst(buildTakeoffs(LINE), (line) => deleteVertex(line, vertexAt(0))),
    ).toThrow(expectCode('tooFewPoints'));
  });

  test('an arc keeps its points when an earlier vertex is deleted', () => {
    const curb = {
      type: 'length',
      points: [
        [0, 0],
        [50, 100],
        [100, 100],
        [200, 0],
        [300, 100],
      ],
      arcIndexes: [3],
    };

    expect(
      getFirst(reshapeFirst(buildTakeoffs(curb), (line) => deleteVertex(line, vertexAt(1))))
        .arcIndexes,
    ).toEqual([2]);
  });

  test('an invert stays with its vertex when another is inserted before it', () => {
    const project = editFirst(buildTakeoffs(PIPE), updatePipeVertex, {
      index: 1,
      changes: { invertFt: 182.5 },
    });

    const { pipe } = getFirst(
      reshapeFirst(project, (run) => insertVertex(run, vertexAt(1), [50, 0])),
    );

    expect(pipe.vertices.map(({ invertFt }) => invertFt)).toEqual([null, null, 182.5, null]);
  });

  test('a continued line stays one measurement', () => {
    const project = buildTakeoffs(LINE);
    const drawing = appendPoint(createContinuation(getFirst(project)), [250, 50]);

    const continued = applyCommand(project, saveDrawing, { sheetId: 'A-101', drawing });

    expect(listCurrentMeasurements(continued)).toMatchObject([{ id: 'm0', computedQty: 30 }]);
  });

  test('a duplicate is unreviewed and in no span', () => {
    const project = editFirst(
      buildTakeoffs({ ...LINE, label: 'Curb', spanId: 'span', reviewedAt: REVIEWED_AT }),
      duplicateMeasurement,
      { offsetPx: 10 },
    );

    expect(listCurrentMeasurements(project)[1]).toMatchObject({
      label: 'Curb',
      points: [
        [10, 10],
        [260, 10],
      ],
      spanId: null,
      reviewedAt: null,
    });
  });
});

describe('review', () => {
  test('an edit clears it', () => {
    const project = editFirst(
      buildTakeoffs({ ...LINE, reviewedAt: REVIEWED_AT }),
      updateMeasurement,
      { changes: { multiplier: 2 } },
    );

    expect(getFirst(project).reviewedAt).toBeNull();
  });

  test('saving the same value keeps it', () => {
    const project = editFirst(
      buildTakeoffs({ ...LINE, reviewedAt: REVIEWED_AT }),
      updateMeasurement,
      { changes: { groupId: null } },
    );

    expect(getFirst(project).reviewedAt).toBe(REVIEWED_AT);
  });

  test('it clears the addendum flag', () => {
    const project = applyCommand(
      buildTakeoffs({ ...LINE, changedByAddendumId: 'addendum' }),
      setMeasurementsReviewed,
      { measurementIds: ['m0'], isReviewed: true },
    );

    expect(getFirst(project).changedByAddendumId).toBeNull();
  });
});

describe('the parts of a span', () => {
  const buildSpan = () =>
    buildTakeoffs(
      { ...PIPE, spanId: 'span' },
      {
        type: 'pipe',
        sheetId: 'A-102',
        points: [
          [0, 0],
          [300, 0],
          [300, 300],
        ],
        spanId: 'span',
      },
    );

  test('share a label', () => {
    const project = editFirst(buildSpan(), updateMeasurement, { changes: { label: 'Main' } });

    expect(listCurrentMeasurements(project).map(({ label }) => label)).toEqual(['Main', 'Main']);
  });

  test('split an override by length', () => {
    const project = editFirst(buildSpan(), updateMeasurement, { changes: { manualQty: 100 } });

    expect(listCurrentMeasurements(project).map(getEffectiveQuantity)).toEqual([25, 75]);
  });

  test('count a fitting override once', () => {
    const project = editFirst(buildSpan(), setFittingCountOverride, { fittingCount: 5 });

    expect(formatTotals(listCurrentMeasurements(project), 'imperial')).toContain('5 fittings');
  });

  test('are deleted together', () => {
    expect(
      listCurrentMeasurements(
        applyCommand(buildSpan(), deleteMeasurements, { measurementIds: ['m1'] }),
      ),
    ).toEqual([]);
  });
});

describe('findOverlaps', () => {
  function listOverlapIds(box, { isSameGroup = true, cutouts = [] } = {}) {
    const project = applyCommand(buildTakeoffs(), (draft) => {
      const [carpetId, paintId] = ['Carpet', 'Paint'].map((name) => addGroup(draft, { name }));
      addMeasurement(draft, {
        ...SQUARE,
        id: 'first',
        sheetId: 'A-101',
        groupId: carpetId,
        cutouts,
      });
      addMeasurement(draft, {
        type: 'area',
        points: getBoxCorners(box),
        id: 'second',
        sheetId: 'A-101',
        groupId: isSameGroup ? carpetId : paintId,
      });
    });
    return [...findOverlaps(project)];
  }

  test('marks both areas of one group', () => {
    expect(listOverlapIds([50, 50, 150, 150])).toEqual(['first', 'second']);
  });

  test('ignores a shared edge', () => {
    expect(listOverlapIds([100, 0, 200, 100])).toEqual([]);
  });

  test('ignores areas of different groups', () => {
    expect(listOverlapIds([50, 50, 150, 150], { isSameGroup: false })).toEqual([]);
  });

  test('ignores an area that fills a cutout', () => {
    expect(
      listOverlapIds([20, 20, 60, 60], { cutouts: [getBoxCorners([20, 20, 60, 60])] }),
    ).toEqual([]);
  });
});

test('an invert above its rim is rejected', () => {
  expect(() =>
    editFirst(buildTakeoffs(PIPE), updatePipeVertex, {
      index: 0,
      changes: { rimFt: 100, invertFt: 101 },
    }),
  ).toThrow(expectCode('invertAboveRim'));
});

test('a callout without text is rejected', () => {
  expect(() =>
    applyCommand(buildTakeoffs(), addCallout, { sheetId: 'A-101', point: [1, 1], text: ' ' }),
  ).toThrow(expectCode('calloutTextRequired'));
});
