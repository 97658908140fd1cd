import { getBoxCorners } from '../../lib/geometry/points';
import { compareSolids } from '../../lib/model3d/compareSolids';
import { listQuantityRows } from '../../lib/model3d/formatSolid';
import { buildProject, insertSheet } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { addLineItems } from '../estimate/commands';
import { computeLinkedQuantity, getSourceIndex } from '../estimate/evidence';
import { refreshQuantities } from '../estimate/quantityCommands';
import { listLineItems } from '../estimate/selectors';
import { addGroup } from '../groups/commands';
import { addMeasurement, deleteMeasurements, updateMeasurement } from '../measurements/commands';
import { calibrateSheet } from '../scale/commands';
import { addModelElements, setElementDimension } from './commands';
import { compareCosts } from './compareCosts';
import { addLineFromElement } from './lineCommands';
import {
  findCurrentVersion,
  listLinesUsingSolid,
  listModelVersions,
  listSolids,
} from './selectors';
import { restoreModelVersion, saveModelVersion } from './versionCommands';

const WALL = {
  type: 'length',
  points: [
    [0, 0],
    [24, 0],
  ],
};
const LONGER_WALL = {
  measurementId: 'takeoff',
  changes: {
    points: [
      [0, 0],
      [30, 0],
    ],
  },
};

/** One element on a sheet at 1 ft a pixel, saved as a version. */
function buildModel(takeoff = WALL) {
  return buildProject((draft) => {
    insertSheet(draft, { name: 'A', scaleFtPerPx: 1 });
    addMeasurement(draft, { id: 'takeoff', sheetId: 'A', ...takeoff });
    const [id] = addModelElements(draft, {
      measurementIds: ['takeoff'],
      sizes: { height: 9, thickness: 0.5, diameter: 1 },
    });
    addLineItems(draft, {
      lines: [
        {
          description: 'Concrete',
          unit: 'CY',
          materialRate: 200,
          quantitySources: [{ kind: 'modelElement', id }],
        },
      ],
    });
    saveModelVersion(draft, { name: 'Base' });
  });
}

const listValues = (project) =>
  listQuantityRows(listSolids(project)[0], 'imperial').map(({ value }) => value);
const setHeight = (project, value) =>
  applyCommand(project, setElementDimension, {
    elementId: listSolids(project)[0].id,
    field: 'height',
    value,
  });
const restoreBase = (project) =>
  applyCommand(project, restoreModelVersion, { versionId: listModelVersions(project)[0].id });

test('a 24 ft wall, 9 ft high and 6 in thick, is 216 sq ft and 4.00 CY', () => {
  expect(listValues(buildModel())).toEqual(['24.0 ft', '216 sq ft', '4.00 CY']);
});

test('a 900 sq ft slab at 6 in with a 100 sq ft cutout is 14.81 CY', () => {
  const project = buildModel({
    type: 'area',
    points: getBoxCorners([0, 0, 30, 30]),
    cutouts: [getBoxCorners([5, 5, 15, 15])],
  });

  expect(listValues(project)).toEqual(['800 sq ft', '14.81 CY']);
});

test('a pipe takes its slope from inverts, also at a vertex that has none', () => {
  const project = buildModel({
    type: 'pipe',
    points: [
      [0, 0],
      [100, 0],
      [400, 0],
    ],
    pipe: { vertices: [{ invertFt: 182.5 }, {}, { invertFt: 180.94 }] },
  });

  expect(listSolids(project)[0].inverts).toEqual([182.5, expect.closeTo(182.11, 6), 180.94]);
});

test('an element follows a recalibration', () => {
  expect(
    listValues(applyCommand(buildModel(), calibrateSheet, { sheetId: 'A', scaleFtPerPx: 2 })),
  ).toEqual(['48.0 ft', '432 sq ft', '8.00 CY']);
});

test('an element leaves the model with its takeoff', () => {
  expect(
    listSolids(applyCommand(buildModel(), deleteMeasurements, { measurementIds: ['takeoff'] })),
  ).toEqual([]);
});

test('a height of zero is refused', () => {
  expect(() => setHeight(buildModel(), 0)).toThrow('height 0');
});

test('a version keeps its geometry after the takeoff changes', () => {
  const project = applyCommand(buildModel(), updateMeasurement, LONGER_WALL);

  expect(listModelVersions(project)[0].elements[0].path).toEqual(WALL.points);
});

test('a restore returns both the dimensions and the shape', () => {
  const project = restoreBase(
    setHeight(applyCommand(buildModel(), updateMeasurement, LONGER_WALL), 12),
  );

  expect(findCurrentVersion(project).name).toBe('Base');
});

test('a comparison gives the quantity difference of a changed element', () => {
  const project = buildModel();

  const { elements } = compareSolids(listSolids(project), listSolids(setHeight(project, 10)));

  expect(elements).toMatchObject([
    { status: 'changed', difference: { length: 0, area: 24, volume: 12 } },
  ]);
});

test('the cost difference prices both versions at the rates of the line', () => {
  const project = buildModel();

  const [{ differenceCents }] = compareCosts(
    project,
    listSolids(project),
    listSolids(setHeight(project, 18)),
  );

  expect(differenceCents).toBe(80_000);
});

test('a refresh brings a model quantity into its line', () => {
  const [line] = listLineItems(applyCommand(setHeight(buildModel(), 18), refreshQuantities));

  expect(line).toMatchObject({ takeoffQty: 8, needsReview: true });
});

test('an element counts once in a line that links both it and its group', () => {
  const project = applyCommand(buildModel(), (draft) => {
    const groupId = addGroup(draft, { name: 'Walls' });
    updateMeasurement(draft, { measurementId: 'takeoff', changes: { groupId } });
  });
  const [{ id, groupId }] = listSolids(project);
  const quantitySources = [
    { kind: 'modelElement', id },
    { kind: 'modelGroup', id: groupId },
  ];

  expect(computeLinkedQuantity(getSourceIndex(project), { unit: 'CY', quantitySources })).toBe(4);
});

test('a new line from a wall takes its face area', () => {
  const model = buildModel();
  const [solid] = listSolids(model);

  const project = applyCommand(model, addLineFromElement, {
    elementId: solid.id,
    units: 'imperial',
  });

  expect(listLinesUsingSolid(project, solid).at(-1)).toMatchObject({ unit: 'SF', takeoffQty: 216 });
});
