import { priceLine } from '../pricing/priceLine';
import { compareEstimates } from './compareEstimates';

function buildVersion(indirectPct, quantitiesById) {
  const lines = Object.entries(quantitiesById).map(([id, takeoffQty]) => ({
    id,
    takeoffQty,
    materialRate: 10,
  }));
  return {
    estimate: { indirectPct },
    lineItems: lines.map((line) => ({ ...line, ...priceLine(line) })),
    scopes: [],
  };
}

test('changed, added and removed lines are listed, and equal ones are not', () => {
  const { lineChanges } = compareEstimates(
    buildVersion(0, { equal: 1, changed: 2, removed: 3 }),
    buildVersion(0, { equal: 1, changed: 4, added: 5 }),
  );

  expect(lineChanges).toMatchObject([
    { changedFields: ['takeoffQty'], difference: '20.00' },
    { before: null, difference: '50.00' },
    { after: null, difference: '-30.00' },
  ]);
});

test('a markup change is listed as its step', () => {
  expect(
    compareEstimates(buildVersion(0, { line: 10 }), buildVersion(10, { line: 10 })),
  ).toMatchObject({
    bidTotal: { difference: '10.00' },
    steps: [{ name: 'indirect', difference: '10.00' }],
  });
});
