import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };
export const TEST_SCOPES = [
  { code: 'sewer' },
  { code: 'paving' },
  { code: 'alternate', isAlternate: true },
];

function createDecimalArbitrary(max, decimalCount) {
  const scale = 10 ** decimalCount;
  return fc.integer({ min: 0, max: max * scale }).map((integer) => integer / scale);
}

const RATE = createDecimalArbitrary(1000, 5);
const PERCENT = createDecimalArbitrary(30, 2);
const QUANTITY = fc.option(createDecimalArbitrary(10_000, 2));

export const LINE_RATES = fc.record({
  laborRate: RATE,
  materialRate: RATE,
  equipmentRate: RATE,
  subcontractRate: RATE,
  wastePct: PERCENT,
  productionPerHour: fc.option(fc.integer({ min: 1, max: 500 })),
});

const LINE_QUANTITIES = fc.record({
  scopeCode: fc.constantFrom(null, ...TEST_SCOPES.map((scope) => scope.code)),
  takeoffQty: QUANTITY,
  ownerQty: QUANTITY,
  quantityBasis: fc.constantFrom('takeoff', 'owner'),
  paymentBasis: fc.constantFrom('measured', 'plan'),
  unitPriceOverride: fc.option(RATE, { freq: 2 }),
});

export const PRICED_ESTIMATE = fc.record({
  estimate: fc.record({
    salesTaxPct: PERCENT,
    indirectPct: PERCENT,
    profitPct: PERCENT,
    bondPct: PERCENT,
    indirectCosts: fc.array(fc.record({ amount: createDecimalArbitrary(50_000, 2) })),
    unitPriceDecimals: fc.integer({ min: 2, max: 5 }),
  }),
  lines: fc.array(
    fc
      .tuple(LINE_RATES, LINE_QUANTITIES)
      .map(([rates, quantities]) => ({ ...rates, ...quantities })),
  ),
});
