import { buildProject, buildSampleProject, insertSheet } from '../../tests/support/buildProject';
import { applyTitleBlocks, deleteSheet, moveSheet, renameSheet } from './commands';
import { listCurrentSheets } from './selectors';

const listNames = (project) => listCurrentSheets(project).map(({ name }) => name);

test('moveSheet shifts the sheets between the two positions', () => {
  const project = buildSampleProject((draft) => moveSheet(draft, { sheetId: 'C-302', toIndex: 1 }));

  expect(listNames(project)).toEqual(['G-001', 'C-302', 'A-101', 'C-301']);
});

test('a deleted middle revision does not make the first one current', () => {
  const project = buildProject((draft) => {
    insertSheet(draft, { name: 'first' });
    insertSheet(draft, { name: 'second', supersedesSheetId: 'first' });
    insertSheet(draft, { name: 'third', supersedesSheetId: 'second' });
    deleteSheet(draft, { sheetId: 'second' });
  });

  expect(listNames(project)).toEqual(['third']);
});

test('a title block does not replace a name that the user gave', () => {
  const project = buildProject((draft) => {
    const sheetId = insertSheet(draft, { name: 'Page 1', nameSource: 'pending' });
    renameSheet(draft, { sheetId, name: 'Site', title: '' });
    applyTitleBlocks(draft, {
      titleBlocks: [{ sheetId, titleBlock: { number: 'C-100', title: 'SITE PLAN' } }],
    });
  });

  expect(listNames(project)).toEqual(['Site']);
});
