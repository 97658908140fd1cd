import Big from 'big.js';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../tests/support/estimateArbitraries';
import { roundFraction } from './roundFraction';

const DECIMAL = fc
  .tuple(fc.integer({ min: -1e8, max: 1e8 }), fc.integer({ min: 0, max: 5 }))
  .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));

test.each([
  ['a tie that floating point puts below the boundary', [1.005], [], '1.01'],
  ['a negative tie away from zero', [-2.01], [2], '-1.01'],
  ['a value just below a tie', ['1.00499999999999999999'], [], '1'],
  ['a small negative value to an unsigned zero', [-0.001], [], '0'],
  ['a value beyond the safe integers', [1e11, 1e10], [3], '333333333333333333333.33'],
])('rounds %s', (_, factors, divisors, expectedText) => {
  expect(roundFraction(factors, divisors, 2)).toBe(expectedText);
});

test('the result equals that of decimal arithmetic', () => {
  fc.assert(
    fc.property(
      DECIMAL,
      DECIMAL,
      DECIMAL.filter(Boolean),
      fc.integer({ min: 0, max: 5 }),
      (first, second, divisor, decimalCount) => {
        const RoundingBig = Big();
        RoundingBig.DP = decimalCount;

        expect(roundFraction([first, second], [divisor], decimalCount)).toBe(
          new RoundingBig(first).times(second).div(divisor).toFixed(),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
