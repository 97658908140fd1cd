import Big from 'big.js';
import fc from 'fast-check';
import {
  PRICED_ESTIMATE,
  PROPERTY_OPTIONS,
  TEST_SCOPES,
} from '../../tests/support/estimateArbitraries';
import { computeEstimateTotals } from './computeEstimateTotals';
import { priceLine } from './priceLine';

const sumAmounts = (amounts) =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);

test.each([
  [{ takeoffQty: 10, materialRate: 5, laborRate: 2 }, 10, '77.00'],
  [
    {
      takeoffQty: 1100,
      materialRate: 36.5,
      equipmentRate: 20.5,
      laborRate: 700,
      productionPerHour: 25,
    },
    0,
    '93500.00',
  ],
  [{ takeoffQty: 1, materialRate: 1.005 }, 0, '1.01'],
  [{ takeoffQty: null, ownerQty: 200, materialRate: 0.145 }, 0, '29.00'],
  [{ takeoffQty: 0, ownerQty: 200, materialRate: 5 }, 0, '0.00'],
  [{ takeoffQty: 10, ownerQty: 200, quantityBasis: 'owner', materialRate: 1 }, 0, '200.00'],
  [{ takeoffQty: 100, materialRate: 2, wastePct: 5, subcontractRate: 1 }, 0, '310.00'],
  [{ takeoffQty: 1, materialRate: -0.05 }, 0, '-0.05'],
])('line %j with indirectPct %d totals %s', (line, indirectPct, bidTotal) => {
  expect(computeEstimateTotals({ indirectPct }, [line]).bidTotal).toBe(bidTotal);
});

test('a line is rounded once, not once for each cost type', () => {
  expect(priceLine({ takeoffQty: 1, laborRate: 0.005, materialRate: 0.005 }).total).toBe(0.01);
});

test('crewHours is the quantity divided by productionPerHour', () => {
  expect(priceLine({ takeoffQty: 1100, productionPerHour: 25 }).crewHours).toBe(44);
});

const MARKUPS = {
  salesTaxPct: 8,
  indirectCosts: [{ amount: 120 }],
  indirectPct: 10,
  profitPct: 10,
  bondPct: 1,
};

test('profit applies to all costs, and bond to the result', () => {
  expect(
    computeEstimateTotals(MARKUPS, [{ takeoffQty: 100, materialRate: 10, laborRate: 10 }]),
  ).toMatchObject({
    directCost: '2000.00',
    salesTax: '80.00',
    itemizedIndirect: '120.00',
    indirect: '200.00',
    profit: '240.00',
    bond: '26.40',
    bidTotal: '2666.40',
    marginPct: expect.closeTo(9.0009, 4),
  });
});

test('an alternate is totalled apart, without the itemized indirect costs', () => {
  const totals = computeEstimateTotals(
    MARKUPS,
    [{ scopeCode: 'alternate', takeoffQty: 100, laborRate: 10 }],
    TEST_SCOPES,
  );

  expect(totals.directCost).toBe('0.00');
  expect(totals.alternates).toMatchObject([{ scopeCode: 'alternate', bidTotal: '1222.10' }]);
});

test('base scope totals add up to the direct cost', () => {
  fc.assert(
    fc.property(PRICED_ESTIMATE, ({ estimate, lines }) => {
      const { scopeTotals, directCost } = computeEstimateTotals(estimate, lines, TEST_SCOPES);
      const baseLines = lines.filter((line) => line.scopeCode !== 'alternate');

      expect(
        sumAmounts(
          scopeTotals.filter((scope) => !scope.isAlternate).map((scope) => scope.directCost),
        ),
      ).toBe(directCost);
      expect(sumAmounts(baseLines.map((line) => priceLine(line).total))).toBe(directCost);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the markup steps add up to the bid total', () => {
  fc.assert(
    fc.property(PRICED_ESTIMATE, ({ estimate, lines }) => {
      const { costs, salesTax, itemizedIndirect, indirect, profit, bond, bidTotal } =
        computeEstimateTotals(estimate, lines, TEST_SCOPES);

      expect(
        sumAmounts([...Object.values(costs), salesTax, itemizedIndirect, indirect, profit, bond]),
      ).toBe(bidTotal);
    }),
    PROPERTY_OPTIONS,
  );
});
