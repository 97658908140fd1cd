import { matchRevisionInSteps, resolveRevision } from '../../lib/schedule/matchRevision';
import { toSynchronous } from '../../lib/steps';
import { buildProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { updateLineItem } from '../estimate/commands';
import { listLineItems } from '../estimate/selectors';
import { listScopes } from '../scopes/selectors';
import { importScheduleInSteps, reviseScheduleInSteps } from './commands';
import { listScheduleEntries } from './selectors';

const importSchedule = toSynchronous(importScheduleInSteps);
const matchRevision = toSynchronous(matchRevisionInSteps);
const reviseSchedule = toSynchronous(reviseScheduleInSteps);

const sections = [
  { name: 'Base', isAlternate: false },
  { name: 'Alternate 1', isAlternate: true },
];
const CURB = { description: 'Remove curb', quantity: 400 };
const SAWING = { description: 'Saw pavement', quantity: 200 };
const ALTERNATE_CURB = { ...CURB, quantity: 50, section: 'Alternate 1' };

function buildItems(fieldsList) {
  return fieldsList.map((fields, index) => ({
    itemNumber: String(index + 1),
    rowNumber: index + 2,
    code: '2104.503',
    unit: 'LF',
    section: 'Base',
    ...fields,
  }));
}

/** The lines get the material rates 10, 20, 30… */
function buildPricedProject(fieldsList) {
  return buildProject((draft) =>
    importSchedule(draft, { items: buildItems(fieldsList), sections }).forEach(
      (lineItemId, index) =>
        updateLineItem(draft, { lineItemId, changes: { materialRate: 10 * (index + 1) } }),
    ),
  );
}

function buildRevision(project, fieldsList, answers = {}) {
  const entries = listScheduleEntries(project);
  return resolveRevision(matchRevision(buildItems(fieldsList), entries), entries, answers);
}

function listRevisedLines(project, fieldsList, answers) {
  return listLineItems(
    applyCommand(project, reviseSchedule, {
      revision: buildRevision(project, fieldsList, answers),
      sections,
    }),
  );
}

test('sections become scopes', () => {
  expect(listScopes(buildPricedProject([CURB, ALTERNATE_CURB]))).toMatchObject(sections);
});

test('items that share a code keep their own prices when they are renumbered', () => {
  const lines = listRevisedLines(buildPricedProject([CURB, SAWING, ALTERNATE_CURB]), [
    SAWING,
    CURB,
    ALTERNATE_CURB,
  ]);
  expect(lines.map(({ materialRate }) => materialRate)).toEqual([20, 10, 30]);
});

test('a changed quantity keeps its rate and needs review', () => {
  const lines = listRevisedLines(buildPricedProject([CURB, SAWING]), [
    { ...CURB, quantity: 410 },
    SAWING,
  ]);
  expect(lines).toMatchObject([
    { ownerQty: 410, total: 4100, needsReview: true },
    { needsReview: false },
  ]);
});

test('a revision adds and removes lines in the order of the file', () => {
  const lines = listRevisedLines(buildPricedProject([CURB, SAWING]), [
    { description: 'Sod', code: '2575', quantity: 9 },
    SAWING,
  ]);
  expect(lines).toMatchObject([
    { description: 'Sod', materialRate: 0 },
    { description: 'Saw pavement', materialRate: 20 },
  ]);
});

test('repeated items with new numbers are questions', () => {
  expect(buildRevision(buildPricedProject([SAWING, CURB, CURB]), [CURB, CURB])).toMatchObject({
    unansweredCount: 2,
    kept: [],
  });
});

test('repeated items with the same numbers need no question', () => {
  expect(buildRevision(buildPricedProject([CURB, CURB]), [CURB, CURB])).toMatchObject({
    unansweredCount: 0,
    changed: [],
    removed: [],
  });
});

test('a reworded item takes the price of the line that the user chooses', () => {
  const project = buildPricedProject([CURB, SAWING]);
  const answers = { 3: listLineItems(project)[1].id };
  const lines = listRevisedLines(
    project,
    [CURB, { ...SAWING, description: 'Saw cut, full depth' }],
    answers,
  );
  expect(lines[1]).toMatchObject({ description: 'Saw cut, full depth', materialRate: 20 });
});
