import Big from 'big.js';

/** Far above the relative error of a few floating-point operations, which is about 1e-15. */
const ERROR_BOUND = 1e-13;

/** Its division rounds half up to an integer in one step. */
const IntegerBig = Big();
IntegerBig.DP = 0;

function multiplyExactly(factors) {
  return factors.reduce((product, factor) => product.times(factor), new IntegerBig(1));
}

function roundExactly(factors, divisors, decimalCount) {
  const dividend = multiplyExactly(factors);
  if (divisors.length === 0) return dividend.round(decimalCount, Big.roundHalfUp).toFixed();
  return dividend
    .times(10 ** decimalCount)
    .div(multiplyExactly(divisors))
    .times(`1e-${decimalCount}`)
    .toFixed();
}

/** Whether value rounds to the same integer despite the error of operands as large as magnitude. */
export function isRoundingCertain(value, magnitude) {
  return 0.5 - Math.abs(value - Math.round(value)) > magnitude * ERROR_BOUND;
}

/**
 * Returns the product of factors over the product of divisors, rounded half up to decimalCount
 * (0 to 5), as a decimal string. Operands are numbers or decimal strings.
 *
 * The result is exact. Floating point, which is many times faster than big.js, decides only when
 * its error cannot reach a rounding boundary. A tie or a very large value goes to big.js.
 */
export function roundFraction(factors, divisors, decimalCount) {
  const scale = 10 ** decimalCount;
  let scaled = scale;
  for (let index = 0; index < factors.length; index += 1) scaled *= factors[index];
  for (let index = 0; index < divisors.length; index += 1) scaled /= divisors[index];
  return isRoundingCertain(scaled, Math.abs(scaled))
    ? String(Math.round(scaled) / scale)
    : roundExactly(factors, divisors, decimalCount);
}
