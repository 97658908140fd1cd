import { buildSampleProject } from '../tests/support/buildProject';
import { addWall } from '../tests/support/storageHarness';
import { applyCommand } from './applyCommand';
import { getRecord, insertFrozenRecord, listAllRecords, updateRecord } from './records';

const SCOPE_FIELDS = { code: 'Paving', name: 'Paving', order: 0 };

test('a bulk edit finds each record in its own partition', () => {
  const project = buildSampleProject((draft) => {
    for (let index = 0; index < 200; index += 1)
      addWall(draft, { sheetId: index % 2 ? 'A-101' : 'C-301' });
  });

  const editedProject = applyCommand(project, (draft) => {
    for (const { id } of listAllRecords(project, 'measurements'))
      getRecord(draft, 'measurements', id).label = 'Edited';
  });

  expect(listAllRecords(editedProject, 'measurements').map(({ label }) => label)).toEqual(
    Array(200).fill('Edited'),
  );
});

test('a frozen record that its command edits is validated again', () => {
  const insertAndBreak = (draft) => {
    getRecord(draft, 'scopes', insertFrozenRecord(draft, 'scopes', SCOPE_FIELDS)).name = '';
  };

  expect(() => buildSampleProject(insertAndBreak)).toThrow(/field "name"/);
});

describe('updateRecord', () => {
  const project = buildSampleProject((draft) => addWall(draft, { id: 'wall' }));
  const wall = getRecord(project, 'measurements', 'wall');
  const updateWall = (draft, changes) => updateRecord(draft, 'measurements', wall, changes);

  test.each([
    ['an invalid value', { multiplier: -1 }],
    ['an unknown field', { color: 'red' }],
    ['a required field set to undefined', { unit: undefined }],
  ])('refuses %s', (_, changes) => {
    expect(() => applyCommand(project, updateWall, changes)).toThrow(
      expect.objectContaining({ code: 'invalidRecord' }),
    );
  });

  test('leaves the record editable in the same command', () => {
    const editedProject = applyCommand(project, (draft) => {
      updateWall(draft, { label: 'North' });
      getRecord(draft, 'measurements', 'wall').points[1][0] = 90;
    });

    expect(getRecord(editedProject, 'measurements', 'wall')).toMatchObject({
      label: 'North',
      points: [wall.points[0], [90, 0]],
    });
  });
});
