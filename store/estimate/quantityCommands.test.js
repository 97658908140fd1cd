import fc from 'fast-check';
import { buildProject, insertSheet } from '../../tests/support/buildProject';
import { LINE_RATES, PROPERTY_OPTIONS } from '../../tests/support/estimateArbitraries';
import { applyCommand } from '../applyCommand';
import { renameGroup } from '../groups/commands';
import { addMeasurement, deleteMeasurements, updateMeasurement } from '../measurements/commands';
import { insertRecord } from '../records';
import { listChecks } from './checks/listChecks';
import { addLineItems } from './commands';
import {
  computeLinkedQuantity,
  getLineMeasurement,
  getSourceIndex,
  getTakeoffStatus,
  listLineEvidence,
} from './evidence';
import { listLineCandidates } from './lineCandidates';
import {
  addLinesFromTakeoffs,
  linkLineToTakeoffs,
  refreshQuantities,
  setLineUnit,
  setLumpSum,
  setTypedQuantity,
} from './quantityCommands';
import { listEstimateSnapshots, listLineItems } from './selectors';

const SLAB = [{ kind: 'measurement', id: 'slab' }];
const CURB = [{ kind: 'measurement', id: 'curb' }];
const SEWER = [{ kind: 'measurement', id: 'sewer' }];
const GROUP = [{ kind: 'group', id: 'concrete' }];
const TRENCH = { widthFt: 3, beddingFt: 0.5 };

const buildSegment = (lengthFt) => [
  [0, 0],
  [lengthFt, 0],
];
const buildPreset = (name, parameters = {}) => ({ formulaPreset: { name, parameters } });

/** At one foot per pixel: a 900 sq ft slab and a 410 ft curb in one group, and a 400 ft sewer. */
function buildTakeoffs(lineFields = {}) {
  return buildProject((draft) => {
    insertSheet(draft, { name: 'C-1', scaleFtPerPx: 1 });
    insertSheet(draft, { name: 'C-2', scaleFtPerPx: 1, scaleCheckedAt: null });
    insertRecord(draft, 'groups', {
      id: 'concrete',
      projectId: draft.info.id,
      name: 'Concrete',
      color: '#2563EB',
    });
    insertRecord(draft, 'scopes', {
      id: 'utilities',
      code: 'Utilities',
      name: 'Utilities',
      order: 0,
    });
    insertRecord(draft, 'mapMeasures', {
      id: 'road',
      projectId: draft.info.id,
      name: 'Haul road',
      kind: 'line',
      coords: [
        [0, 0],
        [0, 1],
      ],
      valueFt: 5280,
    });
    addMeasurement(draft, {
      id: 'slab',
      sheetId: 'C-1',
      groupId: 'concrete',
      type: 'area',
      points: [
        [0, 0],
        [30, 0],
        [30, 30],
        [0, 30],
      ],
    });
    addMeasurement(draft, {
      id: 'curb',
      sheetId: 'C-1',
      groupId: 'concrete',
      type: 'length',
      points: buildSegment(410),
    });
    addMeasurement(draft, {
      id: 'sewer',
      sheetId: 'C-2',
      scopeCode: 'Utilities',
      type: 'pipe',
      points: buildSegment(400),
      pipe: {
        diameterFt: 1,
        vertices: [
          { depthFt: 5.75, isStructure: true },
          { depthFt: 11.52, isStructure: true },
        ],
      },
    });
    addLineItems(draft, {
      lines: [{ id: 'line', description: 'Line', materialRate: 2, ...lineFields }],
    });
  });
}

const linkLine = (project, link) =>
  applyCommand(project, linkLineToTakeoffs, { lineItemId: 'line', link });
const linkCurb = (lineFields) =>
  linkLine(buildTakeoffs(lineFields), { unit: 'LF', quantitySources: CURB });
const resizeCurb = (project, lengthFt) =>
  applyCommand(project, updateMeasurement, {
    measurementId: 'curb',
    changes: { points: buildSegment(lengthFt) },
  });

describe('linkLineToTakeoffs', () => {
  test.each([
    ['SY', SLAB, {}, 100],
    ['m²', SLAB, {}, 83.61],
    ['STA', CURB, {}, 4.1],
    ['SF', GROUP, {}, 900],
    ['LF', [...GROUP, ...CURB], {}, 410],
    ['LF', [{ kind: 'scope', id: 'utilities' }], {}, 400],
    ['MI', [{ kind: 'mapMeasure', id: 'road' }], {}, 1],
    ['CY', SLAB, buildPreset('areaVolume', { depthFt: 0.5 }), 16.67],
    ['TON', SLAB, buildPreset('areaWeight', { depthFt: 0.25, density: 145 }), 16.31],
    ['SF', CURB, buildPreset('wallArea', { heightFt: 8 }), 3280],
    ['LF', SLAB, buildPreset('perimeter'), 120],
    ['CY', SEWER, buildPreset('trenchExcavation', { widthFt: 3 }), 383.78],
    ['CF', SEWER, buildPreset('trenchBedding', TRENCH), 600],
    ['CF', SEWER, buildPreset('trenchBackfill', TRENCH), 10047.84],
    ['LF', SEWER, buildPreset('depthRange', { minDepthFt: 6, maxDepthFt: 8 }), 138.65],
    ['EA', SEWER, buildPreset('structures'), 2],
    ['EA', CURB, { formula: 'ceil(length / 20)' }, 21],
  ])(
    'a line in %s from %j with %j has takeoffQty %d',
    (unit, quantitySources, formulaFields, expected) => {
      expect(
        linkLine(buildTakeoffs(), { unit, quantitySources, ...formulaFields }).lineItems.line
          .takeoffQty,
      ).toBe(expected);
    },
  );

  test.each([
    ['LF', SLAB, {}, 'incompatibleQuantitySource'],
    ['SY', SLAB, buildPreset('areaVolume', { depthFt: 1 }), 'incompatibleFormulaUnit'],
    ['CY', SLAB, buildPreset('areaVolume'), 'formulaParameterMissing'],
    ['CY', CURB, buildPreset('trenchExcavation', TRENCH), 'formulaInputMissing'],
    ['LF', SEWER, buildPreset('depthRange', { minDepthFt: 8, maxDepthFt: 6 }), 'invalidDepthRange'],
    ['SF', CURB, { formula: 'area * 2' }, 'formulaUnknownVariable'],
    ['SF', CURB, { formula: '12' }, 'formulaIgnoresTakeoffs'],
  ])(
    'a line in %s from %j with %j is refused with %s',
    (unit, quantitySources, formulaFields, code) => {
      expect(() => linkLine(buildTakeoffs(), { unit, quantitySources, ...formulaFields })).toThrow(
        expect.objectContaining({ code }),
      );
    },
  );

  test('the parts of a span are one piece of evidence', () => {
    const project = applyCommand(buildTakeoffs(), (draft) => {
      for (const sheetId of ['C-1', 'C-2'])
        addMeasurement(draft, {
          id: `part ${sheetId}`,
          spanId: 'span',
          sheetId,
          type: 'length',
          points: buildSegment(50),
        });
    });

    const linked = linkLine(project, {
      unit: 'LF',
      quantitySources: [{ kind: 'measurement', id: 'part C-2' }],
    });

    expect(listLineEvidence(linked, linked.lineItems.line)).toMatchObject([
      { locationName: 'C-1, C-2', quantities: { length: 100 } },
    ]);
  });
});

test('a new unit converts a linked quantity and flags the rates for review', () => {
  expect(
    applyCommand(linkCurb(), setLineUnit, { lineItemId: 'line', unit: 'stations' }).lineItems.line,
  ).toMatchObject({ unit: 'STA', takeoffQty: 4.1, needsReview: true });
});

test('a line with an owner quantity cannot become a lump sum', () => {
  expect(() =>
    applyCommand(buildTakeoffs({ ownerQty: 40 }), setLumpSum, { lineItemId: 'line' }),
  ).toThrow(expect.objectContaining({ code: 'lumpSumHasOwnerQuantity' }));
});

describe('refreshQuantities', () => {
  test('an edited measurement does not reach the line before a refresh', () => {
    expect(getTakeoffStatus(resizeCurb(linkCurb(), 500)).quantityChanges).toMatchObject([
      { line: { takeoffQty: 410 }, quantity: 500 },
    ]);
  });

  test('a changed line is updated and flagged, after a snapshot', () => {
    const project = applyCommand(resizeCurb(linkCurb({ unit: 'LF' }), 500), refreshQuantities);

    expect(project.lineItems.line).toMatchObject({
      takeoffQty: 500,
      previousQty: 410,
      needsReview: true,
      total: 1000,
    });
    expect(listEstimateSnapshots(project)).toMatchObject([
      { reason: 'refresh', bidTotal: '820.00' },
    ]);
  });

  test('an unchanged line is not flagged', () => {
    expect(
      applyCommand(linkCurb({ unit: 'LF' }), refreshQuantities).lineItems.line.needsReview,
    ).toBe(false);
  });

  test('a line whose measurements are gone goes to zero', () => {
    const project = applyCommand(linkCurb(), deleteMeasurements, { measurementIds: ['curb'] });

    expect(applyCommand(project, refreshQuantities).lineItems.line.takeoffQty).toBe(0);
  });

  test.each([setTypedQuantity, setLumpSum])('a line is left alone after %p', (command) => {
    const project = resizeCurb(
      applyCommand(linkCurb(), command, { lineItemId: 'line', quantity: 7 }),
      500,
    );

    expect(applyCommand(project, refreshQuantities).lineItems).toBe(project.lineItems);
  });

  test('a line whose formula fails keeps its quantity and is flagged', () => {
    const linked = linkLine(buildTakeoffs({ unit: 'EA' }), {
      quantitySources: CURB,
      formula: '100 / (500 - length)',
    });

    expect(applyCommand(resizeCurb(linked, 500), refreshQuantities).lineItems.line).toMatchObject({
      takeoffQty: 1.11,
      needsReview: true,
    });
  });

  test('no rate ever changes', () => {
    fc.assert(
      fc.property(LINE_RATES, fc.integer({ min: 1, max: 2000 }), (rates, lengthFt) => {
        expect(
          applyCommand(resizeCurb(linkCurb(rates), lengthFt), refreshQuantities).lineItems.line,
        ).toMatchObject({ ...rates, takeoffQty: lengthFt });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('addLinesFromTakeoffs', () => {
  function addAllCandidates(project, units) {
    return applyCommand(project, addLinesFromTakeoffs, {
      candidateKeys: listLineCandidates(project).map(({ key }) => key),
      units,
    });
  }

  test('unused takeoffs become one line for each group and dimension', () => {
    expect(listLineItems(addAllCandidates(linkCurb(), 'imperial')).slice(1)).toMatchObject([
      { description: 'Concrete', unit: 'SF', takeoffQty: 900, quantitySources: GROUP },
      { description: 'Pipe run', unit: 'LF', takeoffQty: 400, scopeCode: 'Utilities' },
    ]);
  });

  test('metric lines get metric units', () => {
    expect(listLineItems(addAllCandidates(linkCurb(), 'metric')).at(-1)).toMatchObject({
      unit: 'm',
      takeoffQty: 121.92,
    });
  });

  test('the added takeoffs are marked reviewed', () => {
    expect(
      addAllCandidates(linkCurb(), 'imperial').measurements['C-2'].sewer.reviewedAt,
    ).not.toBeNull();
  });
});

test('a line is reported when an addendum changed its measurement', () => {
  const project = applyCommand(linkCurb(), (draft) => {
    draft.measurements['C-1'].curb.changedByAddendumId = 'addendum';
  });

  expect([...getTakeoffStatus(project).addendumLineIds]).toEqual(['line']);
});

test('each check lists the screens that fix its issues', () => {
  const project = resizeCurb(
    linkCurb({ unit: 'LF', materialRate: 0, ownerQty: 300, needsReview: true }),
    500,
  );

  const routeNames = Object.fromEntries(
    listChecks(project).map(({ id, issues }) => [id, issues.map((issue) => issue.route.name)]),
  );

  expect(routeNames).toMatchObject({
    unpricedLines: ['LineEditor'],
    linesToReview: ['LineEditor'],
    staleQuantities: ['RefreshQuantities'],
    uncheckedScales: ['Calibrate'],
    unreviewedTakeoffs: ['SheetViewer', 'SheetViewer', 'SheetViewer'],
    unusedTakeoffs: ['AddTakeoffLines', 'AddTakeoffLines'],
    ownerDifferences: ['LineEditor'],
  });
});

describe('a line that a group feeds', () => {
  const project = buildTakeoffs({ unit: 'LF', quantitySources: GROUP });
  const measureAfterEdit = (measurementId, changes) => {
    const editedProject = applyCommand(project, updateMeasurement, { measurementId, changes });
    return getLineMeasurement(editedProject, editedProject.lineItems.line);
  };

  test('is not measured again after an edit outside the group', () => {
    const measurement = getLineMeasurement(project, project.lineItems.line);
    expect(measureAfterEdit('sewer', { multiplier: 2 })).toBe(measurement);
  });

  test('follows a measurement that joins the group', () => {
    getLineMeasurement(project, project.lineItems.line);
    expect(measureAfterEdit('sewer', { groupId: 'concrete' }).quantity).toBe(810);
  });
});

test('a takeoff in two sources counts once after another state of the project is read', () => {
  const project = buildTakeoffs();
  const renamed = applyCommand(project, renameGroup, { groupId: 'concrete', name: 'Flatwork' });
  const measureIn = (state, quantitySources) =>
    computeLinkedQuantity(getSourceIndex(state), { unit: 'LF', quantitySources });
  measureIn(project, GROUP);
  measureIn(renamed, GROUP);

  expect(measureIn(project, [...GROUP, ...CURB])).toBe(410);
});
