import { formatTotals } from '../../lib/takeoff/legend';
import { getMeasurementVariables } from '../../lib/takeoff/measurementVariables';
import { getEffectiveQuantity } from '../../lib/takeoff/quantities';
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
import { recomputeSheetMeasurements, setMeasurementsReviewed, updateMeasurement } from './commands';
import { listCurrentMeasurements } from './selectors';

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
    expect(getFirstMeasurement(buildTakeoffProject(fields)).computedQty).toBeCloseTo(
      expectedQuantity,
      9,
    );
  });

  test('an area has a perimeter', () => {
    const project = buildTakeoffProject(SQUARE);

    expect(
      getMeasurementVariables(getFirstMeasurement(project), project.sheets['A-101']).perimeter,
    ).toBe(40);
  });

  test('doubling the scale quadruples an area', () => {
    const project = applyCommand(buildTakeoffProject(SQUARE), (draft) => {
      draft.sheets['A-101'].scaleFtPerPx = 0.2;
      recomputeSheetMeasurements(draft, { sheetId: 'A-101' });
    });

    expect(getFirstMeasurement(project).computedQty).toBeCloseTo(400, 9);
  });

  test('a manual quantity of zero is an override', () => {
    const project = editFirstMeasurement(buildTakeoffProject(LINE), updateMeasurement, {
      changes: { manualQty: 0 },
    });

    expect(getEffectiveQuantity(getFirstMeasurement(project))).toBe(0);
  });

  test('totals keep feet, areas and fittings apart', () => {
    expect(
      formatTotals(listCurrentMeasurements(buildTakeoffProject(LINE, PIPE, SQUARE)), 'imperial'),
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
    expect(() =>
      editFirstMeasurement(buildTakeoffProject(LINE), updateMeasurement, { changes }),
    ).toThrow(matchErrorCode(code));
  });
});

describe('review', () => {
  test('an edit clears it', () => {
    const project = editFirstMeasurement(
      buildTakeoffProject({ ...LINE, reviewedAt: REVIEWED_AT }),
      updateMeasurement,
      { changes: { multiplier: 2 } },
    );

    expect(getFirstMeasurement(project).reviewedAt).toBeNull();
  });

  test('saving the same value keeps it', () => {
    const project = editFirstMeasurement(
      buildTakeoffProject({ ...LINE, reviewedAt: REVIEWED_AT }),
      updateMeasurement,
      { changes: { groupId: null } },
    );

    expect(getFirstMeasurement(project).reviewedAt).toBe(REVIEWED_AT);
  });

  test('it clears the addendum flag', () => {
    const project = applyCommand(
      buildTakeoffProject({ ...LINE, changedByAddendumId: 'addendum' }),
      setMeasurementsReviewed,
      { measurementIds: ['m0'], isReviewed: true },
    );

    expect(getFirstMeasurement(project).changedByAddendumId).toBeNull();
  });
});
