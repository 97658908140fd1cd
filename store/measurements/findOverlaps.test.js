import { getBoxCorners } from '../../lib/geometry/points';
import { buildTakeoffProject, SQUARE } from '../../tests/support/buildTakeoffProject';
import { applyCommand } from '../applyCommand';
import { addGroup } from '../groups/commands';
import { addMeasurement } from './commands';
import { findOverlaps } from './findOverlaps';

function listOverlapIds(box, { isSameGroup = true, cutouts = [] } = {}) {
  const project = applyCommand(buildTakeoffProject(), (draft) => {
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
  expect(listOverlapIds([20, 20, 60, 60], { cutouts: [getBoxCorners([20, 20, 60, 60])] })).toEqual(
    [],
  );
});
