import Big from 'big.js';

// Rounded amounts are integer cents, so sums are exact without big.js.

/** Rounds amount (a number, decimal string or Big) half up to integer cents. */
export function toCents(amount) {
  return Number(new Big(amount).times(100).round(0, Big.roundHalfUp).toFixed(0));
}

/** Returns cents as a decimal string with two places. */
export function toDecimalString(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns percent % of cents, rounded half up. */
export function computePercentCents(cents, percent) {
  return percent ? toCents(new Big(cents).times(percent).times(0.0001)) : 0;
}

/** Returns a copy of centsByKey with each value as a decimal string. */
export function toDecimalStrings(centsByKey) {
  return Object.fromEntries(
    Object.entries(centsByKey).map(([key, cents]) => [key, toDecimalString(cents)]),
  );
}
