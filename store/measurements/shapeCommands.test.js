import { getBoxCorners } from '../../lib/geometry/points';
import { createContinuation, appendPoint } from '../../lib/takeoff/drawing';
import {
  applyHandleDrag,
  deleteVertex,
  insertVertex,
  listMoveHandles,
} from '../../lib/takeoff/shapeEdits';
import {
  buildTakeoffProject,
  editFirstMeasurement,
  getFirstMeasurement,
  LINE,
  matchErrorCode,
  PIPE,
  REVIEWED_AT,
  SQUARE,
} from '../../tests/support/buildTakeoffProject';
import { applyCommand } from '../applyCommand';
import { updatePipeVertex } from './pipeCommands';
import { listCurrentMeasurements } from './selectors';
import { addCutout, duplicateMeasurement, reshapeMeasurement, saveDrawing } from './shapeCommands';

const reshapeFirstMeasurement = (project, edit) =>
  editFirstMeasurement(project, reshapeMeasurement, {
    changes: edit(getFirstMeasurement(project)),
  });

describe('cutouts', () => {
  const cutBoxes = (...boxes) =>
    boxes.reduce(
      (project, box) => editFirstMeasurement(project, addCutout, { points: getBoxCorners(box) }),
      buildTakeoffProject(SQUARE),
    );

  test('two overlapping cutouts are deducted once', () => {
    expect(
      getFirstMeasurement(cutBoxes([10, 10, 50, 50], [30, 10, 70, 50])).computedQty,
    ).toBeCloseTo(76, 9);
  });

  test('only the part inside the area is deducted', () => {
    expect(getFirstMeasurement(cutBoxes([80, 0, 200, 100])).computedQty).toBeCloseTo(80, 9);
  });

  test('a cutout outside the area is rejected', () => {
    expect(() => cutBoxes([200, 200, 300, 300])).toThrow(matchErrorCode('cutoutOutsideArea'));
  });

  test('a cutout moves with its area', () => {
    const project = reshapeFirstMeasurement(cutBoxes([10, 10, 50, 50]), (area) =>
      applyHandleDrag(area, listMoveHandles(area)[1], [500, 300]),
    );

    expect(getFirstMeasurement(project).cutouts).toEqual([getBoxCorners([510, 310, 550, 350])]);
  });
});

describe('shape edits', () => {
  const createVertex = (index) => ({ cutoutIndex: null, index });

  test('an inserted vertex adds its area', () => {
    const project = reshapeFirstMeasurement(buildTakeoffProject(SQUARE), (area) =>
      insertVertex(area, createVertex(2), [200, 50]),
    );

    expect(getFirstMeasurement(project).computedQty).toBeCloseTo(150, 9);
  });

  test('a vertex cannot be dragged across the outline', () => {
    const dragVertex = (area) =>
      applyHandleDrag(area, { role: 'vertex', ...createVertex(0) }, [200, 50]);

    expect(() => reshapeFirstMeasurement(buildTakeoffProject(SQUARE), dragVertex)).toThrow(
      matchErrorCode('polygonNotSimple'),
    );
  });

  test('a line keeps at least two points', () => {
    expect(() =>
      reshapeFirstMeasurement(buildTakeoffProject(LINE), (line) =>
        deleteVertex(line, createVertex(0)),
      ),
    ).toThrow(matchErrorCode('tooFewPoints'));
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
      getFirstMeasurement(
        reshapeFirstMeasurement(buildTakeoffProject(curb), (line) =>
          deleteVertex(line, createVertex(1)),
        ),
      ).arcIndexes,
    ).toEqual([2]);
  });

  test('an invert stays with its vertex when another is inserted before it', () => {
    const project = editFirstMeasurement(buildTakeoffProject(PIPE), updatePipeVertex, {
      index: 1,
      changes: { invertFt: 182.5 },
    });

    const { pipe } = getFirstMeasurement(
      reshapeFirstMeasurement(project, (run) => insertVertex(run, createVertex(1), [50, 0])),
    );

    expect(pipe.vertices.map(({ invertFt }) => invertFt)).toEqual([null, null, 182.5, null]);
  });

  test('a continued line stays one measurement', () => {
    const project = buildTakeoffProject(LINE);
    const drawing = appendPoint(createContinuation(getFirstMeasurement(project)), [250, 50]);

    const continued = applyCommand(project, saveDrawing, { sheetId: 'A-101', drawing });

    expect(listCurrentMeasurements(continued)).toMatchObject([{ id: 'm0', computedQty: 30 }]);
  });

  test('a duplicate is unreviewed and in no span', () => {
    const project = editFirstMeasurement(
      buildTakeoffProject({ ...LINE, label: 'Curb', spanId: 'span', reviewedAt: REVIEWED_AT }),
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
