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

export const MIN_UNIT_PRICE_DECIMALS = 2;

/** Returns divide(dividend, divisor), which rounds half up to decimalCount in one step. */
function createDivider(decimalCount) {
  const RoundingBig = Big();
  RoundingBig.DP = decimalCount;
  return (dividend, divisor) => new RoundingBig(dividend).div(divisor);
}

const divideToInteger = createDivider(0);

/** The factor from cost to price, as a fraction, so that only the final division rounds. */
function getMarkupRatio({ bidTotal, directCost }) {
  const hasDirectCost = Number(directCost) !== 0;
  return {
    numerator: new Big(hasDirectCost ? bidTotal : 1),
    denominator: new Big(hasDirectCost ? directCost : 1),
  };
}

/** Returns the cost that the unit price recovers, and the quantity that it is spread over. */
function getPriceBasis(line, bidQuantity) {
  const costedQuantity = getCostedQuantity(line);
  const paidQuantity = line.paymentBasis === 'plan' ? bidQuantity : costedQuantity;
  const lineCents = sumCostCents(getCostCents(line));
  if (costedQuantity === 0 || paidQuantity === 0) {
    return { lineCents, cost: computeUnitCost(line), quantity: 1, isQuantityZero: true };
  }
  return {
    lineCents,
    cost: new Big(toDecimalString(lineCents)),
    quantity: paidQuantity,
    isQuantityZero: false,
  };
}

function getWarning(line, unitPrice, isQuantityZero) {
  if (typeof line.unitPriceOverride === 'number') return null;
  if (!hasRates(line)) return 'unpriced';
  if (isQuantityZero) return 'zeroQuantity';
  return unitPrice.eq(0) ? 'roundsToZero' : null;
}

/** Returns the row of line, and the cents that its quantity and its override add to the form. */
function priceRow(line, { numerator, denominator }, dividePrice) {
  const quantity = line.ownerQty ?? getCostedQuantity(line);
  const basis = getPriceBasis(line, quantity);
  const dividend = basis.cost.times(numerator);
  const divisor = denominator.times(basis.quantity);
  const computedPrice = dividePrice(dividend, divisor);
  const isOverridden = typeof line.unitPriceOverride === 'number';
  const unitPrice = isOverridden ? new Big(line.unitPriceOverride) : computedPrice;
  const extensionCents = toCents(unitPrice.times(quantity));

  const computeQuantityCents = () =>
    divideToInteger(dividend.times(quantity).times(100), divisor)
      .minus(divideToInteger(numerator.times(basis.lineCents), denominator))
      .toNumber();
  return {
    row: {
      line,
      quantity,
      unitPrice: unitPrice.toFixed(),
      computedUnitPrice: computedPrice.toFixed(),
      extension: toDecimalString(extensionCents),
      isOverridden,
      isBalancing: false,
      warning: getWarning(line, unitPrice, basis.isQuantityZero),
    },
    extensionCents,
    quantityCents: basis.isQuantityZero || basis.quantity !== quantity ? computeQuantityCents() : 0,
    overrideCents: isOverridden ? extensionCents - toCents(computedPrice.times(quantity)) : 0,
  };
}

/** Moves differenceCents out of the balancing row, and returns the cents added to that row. */
function balanceRows(rows, balancingLineId, differenceCents) {
  const row = rows.find(({ line }) => balancingLineId && line.id === balancingLineId);
  if (row?.quantity !== 1) return 0;
  const balancedCents = toCents(row.extension) - differenceCents;
  if (balancedCents < 0) {
    row.warning = 'cannotBalance';
    return 0;
  }
  row.extension = toDecimalString(balancedCents);
  Object.assign(row, { unitPrice: row.extension, isBalancing: true });
  if (balancedCents > 0) row.warning = null;
  return -differenceCents;
}

function computeSection(lines, totals, dividePrice, balancingLineId) {
  const ratio = getMarkupRatio(totals);
  const pricedRows = lines.map((line) => priceRow(line, ratio, dividePrice));
  const sumField = (field) => pricedRows.reduce((sum, pricedRow) => sum + pricedRow[field], 0);
  const rows = pricedRows.map(({ row }) => row);

  const estimateCents = toCents(totals.bidTotal);
  const differenceCents = sumField('extensionCents') - estimateCents;
  const quantities = sumField('quantityCents');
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
  const dividePrice = createDivider(estimate.unitPriceDecimals ?? MIN_UNIT_PRICE_DECIMALS);
  const linesByAlternate = new Map(totals.alternates.map(({ scopeCode }) => [scopeCode, []]));
  const baseLines = [];
  for (const line of lineItems) (linesByAlternate.get(line.scopeCode) ?? baseLines).push(line);
  return {
    ...computeSection(baseLines, totals, dividePrice, estimate.balancingLineId),
    alternates: totals.alternates.map((alternate) => ({
      scopeCode: alternate.scopeCode,
      ...computeSection(linesByAlternate.get(alternate.scopeCode), alternate, dividePrice, null),
    })),
  };
}
