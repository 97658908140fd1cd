import {
  applyPages,
  buildLinkedProject,
  importPages,
} from '../../tests/support/buildRevisedProject';
import { applyCommand } from '../applyCommand';
import { listCurrentSheets } from '../sheets/selectors';
import { pairPendingPage } from './pendingCommands';
import { listPendingPairs } from './selectors';

test('pending pages are not sheets', () => {
  const project = buildLinkedProject();
  expect(listCurrentSheets(importPages(project))).toEqual(listCurrentSheets(project));
});

test('pairing a page takes the sheet from the page that had it', () => {
  const project = importPages(buildLinkedProject(), ['A-101', 'A-102']);
  const corrected = applyCommand(project, pairPendingPage, {
    pageId: listPendingPairs(project)[1].sheet.id,
    targetSheetId: 'A-101',
  });
  expect(listPendingPairs(corrected).map(({ previousSheet }) => previousSheet?.id)).toEqual([
    undefined,
    'A-101',
  ]);
});

test('an unmatched page is appended, and a skipped one is dropped', () => {
  const project = importPages(buildLinkedProject(), ['A-501', 'L-1']);
  const applied = applyPages(
    applyCommand(project, pairPendingPage, {
      pageId: listPendingPairs(project)[1].sheet.id,
      isSkipped: true,
    }),
  );
  expect(listCurrentSheets(applied).map(({ name }) => name)).toEqual([
    'G-001',
    'A-101',
    'C-301',
    'C-302',
    'A-501',
  ]);
});
