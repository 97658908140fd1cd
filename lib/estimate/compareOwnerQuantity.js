import Big from 'big.js';
import { formatNumber } from '../units/formatNumber';

export const OWNER_DIFFERENCE_LIMIT_PCT = 5;
const MIN_SHOWN_PCT = 0.1;

/**
 * Returns { difference, differencePct, isFlagged }, relative to ownerQty, or null when either
 * quantity is blank. differencePct is null when ownerQty is zero and takeoffQty is not.
 */
export function compareOwnerQuantity({ takeoffQty, ownerQty }) {
  if (typeof takeoffQty !== 'number' || typeof ownerQty !== 'number') return null;
  if (takeoffQty === ownerQty) return { difference: 0, differencePct: 0, isFlagged: false };
  const difference = new Big(takeoffQty).minus(ownerQty);
  return {
    difference: difference.toNumber(),
    differencePct: ownerQty === 0 ? null : (difference.toNumber() / ownerQty) * 100,
    isFlagged: difference.abs().times(100).gt(new Big(ownerQty).times(OWNER_DIFFERENCE_LIMIT_PCT)),
  };
}

/** True when line's difference is over the limit, and is not the one that the user accepted. */
export function hasUnacceptedDifference(line) {
  const comparison = compareOwnerQuantity(line);
  return Boolean(comparison?.isFlagged) && comparison.difference !== line.acceptedDifference;
}

/** Formats the result of compareOwnerQuantity: "Match", "+10.0%", "<0.1%", or "+12" against a zero. */
export function formatOwnerDifference({ difference, differencePct }) {
  if (difference === 0) return 'Match';
  const sign = difference > 0 ? '+' : '−';
  if (differencePct === null) return `${sign}${formatNumber(Math.abs(difference))}`;
  if (Math.abs(differencePct) < MIN_SHOWN_PCT) return `<${MIN_SHOWN_PCT}%`;
  return `${sign}${formatNumber(Math.abs(differencePct), { minDecimals: 1, maxDecimals: 1 })}%`;
}
