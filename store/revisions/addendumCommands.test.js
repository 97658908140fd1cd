import {
  buildLinkedProject,
  findMeasurement,
  importPages,
  reviseFloorPlan,
  SHIFT,
  undoNewestAddendum,
} from '../../tests/support/buildRevisedProject';
import { applyCommand } from '../applyCommand';
import { addMeasurement, deleteMeasurements } from '../measurements/commands';
import { listAddendumNames } from '../reports/selectors';
import { addAddendum, undoAddendum } from './addendumCommands';
import { listAddenda, listPendingPairs, suggestAddendumName } from './selectors';

describe('applyAddendum', () => {
  test('is acknowledged on the bid, unlike pending pages', () => {
    expect(listAddendumNames(importPages(reviseFloorPlan(buildLinkedProject())))).toEqual([
      'Addendum 1',
    ]);
  });

  test('rejects a name that is taken', () => {
    expect(() =>
      applyCommand(reviseFloorPlan(buildLinkedProject()), addAddendum, { name: 'addendum 1' }),
    ).toThrow(expect.objectContaining({ code: 'addendumNameTaken' }));
  });
});

test.each([
  ['Addendum 3.pdf', 'Addendum 3'],
  ['Addendum 1 reissued.pdf', 'Addendum 2'],
  ['Plans.pdf', 'Addendum 2'],
])('after Addendum 1, the name suggested for %s is %s', (fileName, expectedName) => {
  expect(suggestAddendumName(reviseFloorPlan(buildLinkedProject()), [fileName])).toBe(expectedName);
});

describe('undoAddendum', () => {
  test('restores sheets, lines and 3D elements', () => {
    const original = buildLinkedProject();
    const { sheets, lineItems, modelElements, addenda } = undoNewestAddendum(
      reviseFloorPlan(original, { matrix: SHIFT }),
    );
    expect([sheets, lineItems, modelElements, addenda]).toEqual([
      original.sheets,
      original.lineItems,
      original.modelElements,
      {},
    ]);
  });

  test('returns the pages to pending, with their pairs', () => {
    expect(
      listPendingPairs(undoNewestAddendum(reviseFloorPlan(buildLinkedProject()))),
    ).toMatchObject([{ previousSheet: { id: 'A-101' } }]);
  });

  test('does not revive half of a deleted span', () => {
    const original = buildLinkedProject((draft) => {
      for (const sheetId of ['A-101', 'C-301'])
        addMeasurement(draft, {
          sheetId,
          label: 'Main',
          spanId: 'span',
          type: 'length',
          points: [
            [0, 0],
            [50, 0],
          ],
        });
    });
    const revised = reviseFloorPlan(original);
    const deleted = applyCommand(revised, deleteMeasurements, {
      measurementIds: [findMeasurement(revised, 'Main').id],
    });
    expect(findMeasurement(undoNewestAddendum(deleted), 'Main')).toBeUndefined();
  });

  test('rejects an addendum whose sheet was revised again', () => {
    const first = reviseFloorPlan(buildLinkedProject());
    const second = reviseFloorPlan(first, { name: 'Addendum 2' });
    expect(() =>
      applyCommand(second, undoAddendum, { addendumId: listAddenda(first)[0].id }),
    ).toThrow(expect.objectContaining({ code: 'addendumRevisedAgain' }));
  });
});
