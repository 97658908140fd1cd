import { buildSampleProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { addMeasurement, deleteMeasurements } from '../measurements/commands';
import { calibrateSheet, setScaleRegions } from './commands';

const sheetId = 'A-101';
const REGION = { name: 'Stair', box: [1000, 1000, 1500, 1500], scaleFtPerPx: 1 / 54 };
const CROSSING_LINE = {
  type: 'length',
  points: [
    [900, 1200],
    [1100, 1200],
  ],
};

function buildMeasuredProject(shape, scaleRegions = []) {
  return buildSampleProject((draft) => {
    setScaleRegions(draft, { sheetId, scaleRegions });
    addMeasurement(draft, { id: 'takeoff', sheetId, ...shape });
  });
}

const getQuantity = (project) => project.measurements[sheetId].takeoff.computedQty;

test('a 360 px square goes from 100 to 400 sq ft when its scale doubles', () => {
  const project = buildMeasuredProject({
    type: 'area',
    points: [
      [0, 0],
      [360, 0],
      [360, 360],
      [0, 360],
    ],
  });

  const quantities = [1 / 36, 1 / 18].map((scaleFtPerPx) =>
    getQuantity(applyCommand(project, calibrateSheet, { sheetId, scaleFtPerPx })),
  );

  expect(quantities).toEqual([expect.closeTo(100), expect.closeTo(400)]);
});

test('a scale of 0 is rejected', () => {
  expect(() =>
    applyCommand(buildSampleProject(), calibrateSheet, { sheetId, scaleFtPerPx: 0 }),
  ).toThrow(expect.objectContaining({ code: 'invalidRecord' }));
});

test('a new region remeasures what lies inside it', () => {
  const project = buildMeasuredProject({
    type: 'length',
    points: [
      [1100, 1100],
      [1208, 1100],
    ],
  });

  expect(
    getQuantity(applyCommand(project, setScaleRegions, { sheetId, scaleRegions: [REGION] })),
  ).toBeCloseTo(2);
});

test.each([
  ['ends inside a region', CROSSING_LINE],
  [
    'starts inside a region',
    {
      type: 'length',
      points: [
        [1100, 1200],
        [900, 1200],
      ],
    },
  ],
  [
    'passes through a region',
    {
      type: 'length',
      points: [
        [900, 1200],
        [1600, 1200],
      ],
    },
  ],
  [
    'encloses a region',
    {
      type: 'area',
      points: [
        [900, 900],
        [1600, 900],
        [1600, 1600],
        [900, 1600],
      ],
    },
  ],
  [
    'closes across a region',
    {
      type: 'area',
      points: [
        [900, 1200],
        [1200, 100],
        [1600, 1200],
      ],
    },
  ],
])('a measurement that %s is refused', (_, shape) => {
  expect(() => buildMeasuredProject(shape, [REGION])).toThrow(
    expect.objectContaining({ code: 'shapeCrossesScaleRegion', details: { regionName: 'Stair' } }),
  );
});

test('a count may span regions', () => {
  expect(getQuantity(buildMeasuredProject({ ...CROSSING_LINE, type: 'count' }, [REGION]))).toBe(2);
});

test('a region inside another takes precedence', () => {
  const innerRegion = { box: [1100, 1100, 1300, 1300], scaleFtPerPx: 1 / 100 };

  expect(
    getQuantity(
      buildMeasuredProject(
        {
          type: 'length',
          points: [
            [1150, 1200],
            [1250, 1200],
          ],
        },
        [REGION, innerRegion],
      ),
    ),
  ).toBeCloseTo(1);
});

test('a region that would cut a measurement is refused', () => {
  const project = buildMeasuredProject(CROSSING_LINE);

  expect(() => applyCommand(project, setScaleRegions, { sheetId, scaleRegions: [REGION] })).toThrow(
    expect.objectContaining({
      code: 'scaleRegionCutsMeasurements',
      details: { sheetName: 'A-101', measurementCount: 1, deletedCount: 0 },
    }),
  );
});

test('the refusal says when the cut measurement is in Trash', () => {
  const project = applyCommand(buildMeasuredProject(CROSSING_LINE), deleteMeasurements, {
    measurementIds: ['takeoff'],
  });

  expect(() => applyCommand(project, setScaleRegions, { sheetId, scaleRegions: [REGION] })).toThrow(
    expect.objectContaining({ details: expect.objectContaining({ deletedCount: 1 }) }),
  );
});
