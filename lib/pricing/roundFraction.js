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

function evaluateFraction(factors, divisors) {
  let value = 1;
  for (let index = 0; index < factors.length; index += 1) value *= factors[index];
  for (let index = 0; index < divisors.length; index += 1) value /= divisors[index];
  return value;
}

/** Whether value rounds to the same integer despite the error of operands as large as magnitude. */
function isRoundingCertain(value, magnitude) {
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
  const scaled = evaluateFraction(factors, divisors) * scale;
  return isRoundingCertain(scaled, Math.abs(scaled))
    ? String(Math.round(scaled) / scale)
    : roundExactly(factors, divisors, decimalCount);
}

/** Returns the sum of fractions, each { factors, divisors }, as a Big. */
export function sumFractions(fractions) {
  return fractions.reduce(
    (sum, { factors, divisors }) =>
      sum.plus(new Big(multiplyExactly(factors)).div(multiplyExactly(divisors))),
    new Big(0),
  );
}

/** Returns sumFractions(fractions) rounded half up to an integer, in the way of roundFraction. */
export function roundFractionSum(fractions) {
  let sum = 0;
  let magnitude = 0;
  for (let index = 0; index < fractions.length; index += 1) {
    const value = evaluateFraction(fractions[index].factors, fractions[index].divisors);
    sum += value;
    magnitude += Math.abs(value);
  }
  const rounded = isRoundingCertain(sum, magnitude)
    ? Math.round(sum)
    : sumFractions(fractions).round(0, Big.roundHalfUp).toNumber();
  // Adding zero turns -0 into 0.
  return rounded + 0;
}
