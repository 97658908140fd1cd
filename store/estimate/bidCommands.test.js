import { buildProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { insertRecord } from '../records';
import {
  addExternalDocRef,
  overrideUnitPrice,
  removeIndirectCost,
  saveIndirectCost,
  setBalancingLine,
  setHoursPerDay,
} from './bidCommands';
import { addLineItems, updateLineItem } from './commands';
import { renameScope, setScopeAlternate } from './scopeCommands';
import { getBidForm, getEstimate, getEstimateTotals, listLineSections } from './selectors';

const PROJECT = buildProject((draft) => {
  insertRecord(draft, 'scopes', { id: 'sewer', code: 'Sewer', name: 'Sewer', order: 0 });
  insertRecord(draft, 'scopes', { id: 'paving', code: 'Paving', name: 'Paving', order: 1 });
  addLineItems(draft, {
    lines: [
      {
        id: 'pipe',
        scopeCode: 'Sewer',
        description: 'Pipe',
        unit: 'LF',
        takeoffQty: 10,
        materialRate: 10,
      },
      { id: 'mobilization', description: 'Mobilization', unit: 'LS', laborRate: 100 },
    ],
  });
  saveIndirectCost(draft, { id: 'permits', name: 'Permits', amount: 50 });
  addExternalDocRef(draft, { reference: 'Soils report' });
});

test.each([
  [saveIndirectCost, { id: 'permits', name: 'Permits', amount: 20 }, '220.00'],
  [saveIndirectCost, { name: 'Office', amount: 20 }, '270.00'],
  [removeIndirectCost, { id: 'permits' }, '200.00'],
  [setScopeAlternate, { scopeId: 'sewer', isAlternate: true }, '150.00'],
])('%p with %j gives a bid total of %s', (command, input, bidTotal) => {
  expect(getEstimateTotals(applyCommand(PROJECT, command, input)).bidTotal).toBe(bidTotal);
});

test.each([
  [renameScope, { scopeId: 'sewer', name: 'paving' }, 'scopeNameTaken'],
  [setHoursPerDay, { hoursPerDay: null }, 'invalidHoursPerDay'],
  [addExternalDocRef, { reference: ' ' }, 'externalDocRequired'],
  [addExternalDocRef, { reference: 'Soils report ' }, 'externalDocListed'],
])('%p rejects %j with %s', (command, input, code) => {
  expect(() => applyCommand(PROJECT, command, input)).toThrow(expect.objectContaining({ code }));
});

test('a renamed scope keeps its lines', () => {
  const [section] = listLineSections(
    applyCommand(PROJECT, renameScope, { scopeId: 'sewer', name: 'Sanitary' }),
  );

  expect(section).toMatchObject({ scope: { name: 'Sanitary' }, lines: [{ id: 'pipe' }] });
});

test('overriding the balancing line ends its balancing', () => {
  const project = applyCommand(PROJECT, setBalancingLine, { lineItemId: 'mobilization' });

  expect(
    getEstimate(
      applyCommand(project, overrideUnitPrice, { lineItemId: 'mobilization', unitPrice: 90 }),
    ).balancingLineId,
  ).toBeNull();
});

test("a change in one line's cost respreads the markups over the others", () => {
  expect(getBidForm(PROJECT).rows[0].unitPrice).toBe('12.5');

  const project = applyCommand(PROJECT, updateLineItem, {
    lineItemId: 'mobilization',
    changes: { laborRate: 400 },
  });

  expect(getBidForm(project).rows[0].unitPrice).toBe('11');
});
