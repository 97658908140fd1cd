import {
  buildLinkedProject,
  findMeasurement,
  getFloorPlan,
  reviseFloorPlan,
  SHIFT,
  undoNewestAddendum,
} from '../../tests/support/buildRevisedProject';
import { applyCommand } from '../applyCommand';
import { getTakeoffStatus } from '../estimate/evidence';
import { addCallout } from '../measurements/calloutCommands';
import { deleteMeasurements } from '../measurements/commands';
import { listCurrentMeasurements, listSheetCallouts } from '../measurements/selectors';
import { deleteRecord } from '../records';
import { deleteSheet } from '../sheets/commands';
import { purgeTrashItems, restoreTrashItem } from '../trash/commands';
import { listTrashItems } from '../trash/selectors';

const trashFloorPlan = (project) =>
  applyCommand(project, deleteSheet, { sheetId: getFloorPlan(project).id });
const restoreItem = (project, collectionName) =>
  applyCommand(
    project,
    restoreTrashItem,
    listTrashItems(project).find(({ collection }) => collection.name === collectionName),
  );
const listLabels = (project) => listCurrentMeasurements(project).map(({ label }) => label);

describe('a revised sheet in Trash', () => {
  const revised = reviseFloorPlan(buildLinkedProject(), { matrix: SHIFT });
  const trashed = trashFloorPlan(revised);

  test('leaves no earlier revision counting', () => {
    expect(listLabels(trashed)).toEqual([]);
  });

  test('is reported on the line that it fed', () => {
    expect(getTakeoffStatus(trashed).quantityChanges).toMatchObject([
      { line: { description: 'Wall' }, isEvidenceGone: true },
    ]);
  });

  test('is one item, with the newest revision first', () => {
    expect(listTrashItems(trashed)).toMatchObject([
      { records: [{ id: getFloorPlan(revised).id }, { id: 'A-101' }] },
    ]);
  });

  test('is restored to the project as it was', () => {
    expect(restoreItem(trashed, 'sheets')).toEqual(revised);
  });

  test('is purged with its earlier revision', () => {
    const project = applyCommand(trashed, purgeTrashItems, { items: listTrashItems(trashed) });
    expect(Object.keys(project.sheets)).toEqual(['G-001', 'C-301', 'C-302']);
  });

  test('returns to the earlier revision and its links when the addendum is undone', () => {
    const project = undoNewestAddendum(trashed);
    expect([getFloorPlan(project).id, getTakeoffStatus(project).quantityChanges]).toEqual([
      'A-101',
      [],
    ]);
  });
});

describe('a takeoff deleted before two addenda', () => {
  const original = buildLinkedProject((draft) =>
    deleteMeasurements(draft, { measurementIds: ['Wall'] }),
  );
  const revised = reviseFloorPlan(reviseFloorPlan(original, { matrix: SHIFT }), {
    name: 'Addendum 2',
    matrix: SHIFT,
  });
  const restored = restoreItem(revised, 'measurements');

  test('is restored once', () => {
    expect(listLabels(restored)).toEqual(['Conduit', 'Wall']);
  });

  test('moves with both revisions, and needs review', () => {
    expect(findMeasurement(restored, 'Wall')).toMatchObject({
      points: [
        [140, 120],
        [320, 120],
      ],
      computedQty: 10,
      reviewedAt: null,
    });
  });

  test('feeds its line again', () => {
    expect(getTakeoffStatus(restored).quantityChanges).toEqual([]);
  });

  test('still feeds its line after an addendum is undone', () => {
    expect(getTakeoffStatus(undoNewestAddendum(restored)).quantityChanges).toEqual([]);
  });

  test('restores the newest revision of its sheet with it', () => {
    const project = restoreItem(trashFloorPlan(revised), 'measurements');
    expect(findMeasurement(project, 'Wall').sheetId).toBe(getFloorPlan(revised).id);
  });
});

test('a callout deleted before an addendum is restored onto the revision', () => {
  const original = buildLinkedProject((draft) => {
    const calloutId = addCallout(draft, { sheetId: 'A-101', point: [50, 50], text: 'RFI 3' });
    deleteRecord(draft, 'callouts', calloutId);
  });

  const project = restoreItem(reviseFloorPlan(original, { matrix: SHIFT }), 'callouts');

  expect(listSheetCallouts(project, getFloorPlan(project).id)).toMatchObject([{ point: [70, 60] }]);
});
