import Big from 'big.js';
import fc from 'fast-check';
import { LINE_RATES, PROPERTY_OPTIONS } from '../../tests/support/estimateArbitraries';
import { priceLine } from './priceLine';

test.each([
  ['a tie that floating point puts below the boundary', { materialRate: 1.005 }, 1.01],
  ['a negative tie away from zero', { materialRate: -1.005 }, -1.01],
  ['a small credit to an unsigned zero', { laborRate: -0.001 }, 0],
  [
    'a tie left by rates that nearly cancel',
    { laborRate: 1e9, materialRate: -999999998.995 },
    1.01,
  ],
])('rounds %s', (_, rates, expectedTotal) => {
  expect(priceLine({ takeoffQty: 1, ...rates }).total).toBe(expectedTotal);
});

test('the total equals that of decimal arithmetic', () => {
  const quantities = fc.integer({ min: -1e7, max: 1e7 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(LINE_RATES, quantities, (rates, takeoffQty) => {
      const quantity = new Big(takeoffQty);
      const expectedTotal = quantity
        .times(rates.laborRate)
        .div(rates.productionPerHour ?? 1)
        .plus(quantity.times(rates.materialRate).times(new Big(rates.wastePct).div(100).plus(1)))
        .plus(quantity.times(rates.equipmentRate))
        .plus(quantity.times(rates.subcontractRate));

      expect(priceLine({ takeoffQty, ...rates }).total).toBe(expectedTotal.round(2).toNumber() + 0);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
