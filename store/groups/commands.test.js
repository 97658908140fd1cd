import { listLegendEntries } from '../../lib/takeoff/legend';
import { buildMarkupScene } from '../../lib/takeoff/markupScene';
import { buildSampleProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { addMeasurement } from '../measurements/commands';
import { listCurrentMeasurements } from '../measurements/selectors';
import { addGroup, deleteGroup, ensureGroup, renameGroup, setGroupHidden } from './commands';
import { listGroups } from './selectors';

const project = buildSampleProject((draft) => {
  const groupId = addGroup(draft, { name: 'Base' });
  addGroup(draft, { name: 'Carpet' });
  addMeasurement(draft, {
    sheetId: 'A-101',
    type: 'length',
    points: [
      [0, 0],
      [180, 0],
    ],
    groupId,
  });
});
const [baseGroup] = listGroups(project);

function buildScene(sceneProject) {
  return buildMarkupScene({
    measurements: listCurrentMeasurements(sceneProject),
    groups: listGroups(sceneProject),
    units: 'imperial',
  });
}

test('a measurement is drawn in the color of its group', () => {
  expect(buildScene(project).labels).toMatchObject([
    { point: [90, 0], text: '10.0 ft', color: baseGroup.color },
  ]);
});

test('a hidden group is not drawn', () => {
  expect(
    buildScene(applyCommand(project, setGroupHidden, { groupId: baseGroup.id, isHidden: true }))
      .shapes,
  ).toEqual([]);
});

test('ensureGroup reuses a name in any case', () => {
  expect(listGroups(applyCommand(project, ensureGroup, { name: ' carpet ' }))).toHaveLength(2);
});

test('a group cannot take the name of another', () => {
  expect(() =>
    applyCommand(project, renameGroup, { groupId: baseGroup.id, name: 'Carpet' }),
  ).toThrow(expect.objectContaining({ code: 'groupNameTaken' }));
});

test('the measurements of a deleted group are listed as ungrouped', () => {
  const remaining = applyCommand(project, deleteGroup, { groupId: baseGroup.id });

  expect(
    listLegendEntries(listCurrentMeasurements(remaining), listGroups(remaining)).at(-1),
  ).toMatchObject({ group: null, measurements: [{ computedQty: 10 }] });
});
