import { buildSampleProject } from '../tests/support/buildProject';
import { addWall } from '../tests/support/storageHarness';
import { applyCommand } from './applyCommand';
import { getRecord, insertFrozenRecord, listAllRecords } from './records';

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
