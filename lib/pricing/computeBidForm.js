import Big from 'big.js';
import { toCents, toDecimalString, toDecimalStrings } from './cents';
import { computeEstimateTotals } from './computeEstimateTotals';
import {
  computeUnitCost,
  getCostCents,
  getCostedQuantity,
  hasRates,
  sumCostCents,
} from './priceLine';
import { roundFraction } from './roundFraction';

const DEFAULT_DECIMAL_COUNT = 2;

/** The latest row of each frozen line, as the store's are. */
const pricedRowsByLine = new WeakMap();

/** The factor from cost to price, as a fraction, so that only the final division rounds. */
function getMarkupRatio({ bidTotal, directCost }) {
  const denominator = toCents(directCost);
  return denominator === 0
    ? { numerator: 1, denominator: 1 }
    : { numerator: toCents(bidTotal), denominator };
}

/**
 * Returns what the markups do not affect: the bidQuantity, the costCents that the unit price
 * recovers, and the spreadQuantity that they are spread over.
 */
function getPriceBasis(line) {
  const costedQuantity = getCostedQuantity(line);
  const bidQuantity = line.ownerQty ?? costedQuantity;
  const paidQuantity = line.paymentBasis === 'plan' ? bidQuantity : costedQuantity;
  const lineCents = sumCostCents(getCostCents(line));
  const isOverridden = typeof line.unitPriceOverride === 'number';
  const isPriced = isOverridden || hasRates(line);
  const isQuantityZero = isPriced && (costedQuantity === 0 || paidQuantity === 0);
  return {
    bidQuantity,
    lineCents,
    isOverridden,
    isPriced,
    isQuantityZero,
    costCents: isQuantityZero ? computeUnitCost(line).times(100).toFixed() : lineCents,
    spreadQuantity: isQuantityZero ? 1 : paidQuantity,
  };
}

function getWarning({ isOverridden, isPriced, isQuantityZero }, unitPrice) {
  if (isOverridden) return null;
  if (!isPriced) return 'unpriced';
  if (isQuantityZero) return 'zeroQuantity';
  return unitPrice === '0' ? 'roundsToZero' : null;
}

function roundToInteger(factors, divisors = []) {
  return Number(roundFraction(factors, divisors, 0));
}

function computeUnitPrice(
  { isPriced, costCents, spreadQuantity },
  { numerator, denominator },
  decimalCount,
) {
  return isPriced
    ? roundFraction([costCents, numerator], [100, denominator, spreadQuantity], decimalCount)
    : '0';
}

/** Returns the cents that the form gains because a line is bid on another quantity than its cost. */
function computeQuantityCents(basis, { numerator, denominator }) {
  const { isPriced, isQuantityZero, costCents, lineCents, spreadQuantity, bidQuantity } = basis;
  if (!isPriced || (!isQuantityZero && spreadQuantity === bidQuantity)) return 0;
  return (
    roundToInteger([costCents, numerator, bidQuantity], [denominator, spreadQuantity]) -
    roundToInteger([lineCents, numerator], [denominator])
  );
}

/** Returns the row of line, and the cents that it and its override add to the form. */
function createPricedRow(line, basis, computedUnitPrice) {
  const { bidQuantity, isOverridden } = basis;
  const extendToCents = (price) => roundToInteger([price, bidQuantity, 100]);
  const unitPrice = isOverridden ? new Big(line.unitPriceOverride).toFixed() : computedUnitPrice;
  const extensionCents = extendToCents(unitPrice);
  return {
    row: {
      line,
      quantity: bidQuantity,
      unitPrice,
      computedUnitPrice,
      extension: toDecimalString(extensionCents),
      isOverridden,
      isBalancing: false,
      warning: getWarning(basis, unitPrice),
    },
    basis,
    extensionCents,
    overrideCents: isOverridden ? extensionCents - extendToCents(computedUnitPrice) : 0,
  };
}

/** An edit of one line seldom moves the rounded price of another, whose row is then reused. */
function getPricedRow(line, ratio, decimalCount) {
  const cachedRow = pricedRowsByLine.get(line);
  const basis = cachedRow?.basis ?? getPriceBasis(line);
  const computedUnitPrice = computeUnitPrice(basis, ratio, decimalCount);
  if (cachedRow?.row.computedUnitPrice === computedUnitPrice) return cachedRow;
  const pricedRow = createPricedRow(line, basis, computedUnitPrice);
  if (Object.isFrozen(line)) pricedRowsByLine.set(line, pricedRow);
  return pricedRow;
}

/** Takes differenceCents out of the balancing row, in rows. Returns the cents added to that row. */
function balanceRows(rows, balancingLineId, differenceCents) {
  const index = rows.findIndex(
    ({ line, quantity }) => balancingLineId && line.id === balancingLineId && quantity === 1,
  );
  if (index === -1) return 0;
  const row = rows[index];
  const balancedCents = toCents(row.extension) - differenceCents;
  if (balancedCents < 0) {
    rows[index] = { ...row, warning: 'cannotBalance' };
    return 0;
  }
  const extension = toDecimalString(balancedCents);
  rows[index] = {
    ...row,
    extension,
    unitPrice: extension,
    isBalancing: true,
    warning: balancedCents > 0 ? null : row.warning,
  };
  return -differenceCents;
}

function computeSection(lines, totals, decimalCount, balancingLineId) {
  const ratio = getMarkupRatio(totals);
  const pricedRows = lines.map((line) => getPricedRow(line, ratio, decimalCount));
  const sumField = (field) => pricedRows.reduce((sum, pricedRow) => sum + pricedRow[field], 0);
  const rows = pricedRows.map(({ row }) => row);

  const estimateCents = toCents(totals.bidTotal);
  const differenceCents = sumField('extensionCents') - estimateCents;
  const quantities = pricedRows.reduce(
    (sum, { basis }) => sum + computeQuantityCents(basis, ratio),
    0,
  );
  const overrides = sumField('overrideCents');
  const unspreadMarkups = Number(totals.directCost) === 0 ? -estimateCents : 0;
  const rounding = differenceCents - quantities - overrides - unspreadMarkups;
  const balancing = balanceRows(rows, balancingLineId, differenceCents);
  return {
    rows,
    total: toDecimalString(estimateCents + differenceCents + balancing),
    estimateTotal: totals.bidTotal,
    difference: toDecimalString(differenceCents + balancing),
    causes: toDecimalStrings({ rounding, quantities, overrides, unspreadMarkups, balancing }),
  };
}

/**
 * Spreads the markups pro rata into unit prices. Returns the base bid's section with alternates:
 * one section, with its scopeCode, for each alternate. Amounts are decimal strings. A section is
 * - rows: [{ line, quantity, unitPrice, computedUnitPrice, extension, isOverridden, isBalancing,
 *   warning: null | 'unpriced' | 'zeroQuantity' | 'roundsToZero' | 'cannotBalance' }];
 * - total, estimateTotal, and difference (total − estimateTotal);
 * - causes: { rounding, quantities, overrides, unspreadMarkups, balancing }, summing to difference.
 */
export function computeBidForm(estimate, lineItems, scopes = []) {
  const totals = computeEstimateTotals(estimate, lineItems, scopes);
  const decimalCount = estimate.unitPriceDecimals ?? DEFAULT_DECIMAL_COUNT;
  const linesByAlternate = new Map(totals.alternates.map(({ scopeCode }) => [scopeCode, []]));
  const baseLines = [];
  for (const line of lineItems) (linesByAlternate.get(line.scopeCode) ?? baseLines).push(line);
  return {
    ...computeSection(baseLines, totals, decimalCount, estimate.balancingLineId),
    alternates: totals.alternates.map((alternate) => ({
      scopeCode: alternate.scopeCode,
      ...computeSection(linesByAlternate.get(alternate.scopeCode), alternate, decimalCount, null),
    })),
  };
}
