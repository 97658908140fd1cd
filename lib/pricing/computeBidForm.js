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

const DEFAULT_DECIMAL_COUNT = 2;

/** Holds only frozen lines, as the store's are. */
const pricedRowsByLine = new WeakMap();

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

function getWarning(unitPrice, isQuantityZero) {
  if (isQuantityZero) return 'zeroQuantity';
  return unitPrice.eq(0) ? 'roundsToZero' : null;
}

/** Avoids decimal arithmetic for the lines of a schedule that has just been imported. */
function createUnpricedRow(line, quantity) {
  const prices = { unitPrice: '0', computedUnitPrice: '0', extension: '0.00' };
  const row = {
    line,
    quantity,
    ...prices,
    isOverridden: false,
    isBalancing: false,
    warning: 'unpriced',
  };
  return { row, extensionCents: 0, quantityCents: 0, overrideCents: 0 };
}

/** Returns the row of line, and the cents that its quantity and its override add to the form. */
function priceRow(line, { numerator, denominator }, dividePrice) {
  const quantity = line.ownerQty ?? getCostedQuantity(line);
  const isOverridden = typeof line.unitPriceOverride === 'number';
  if (!isOverridden && !hasRates(line)) return createUnpricedRow(line, quantity);

  const basis = getPriceBasis(line, quantity);
  const dividend = basis.cost.times(numerator);
  const divisor = denominator.times(basis.quantity);
  const computedPrice = dividePrice(dividend, divisor);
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
      warning: isOverridden ? null : getWarning(unitPrice, basis.isQuantityZero),
    },
    extensionCents,
    quantityCents: basis.isQuantityZero || basis.quantity !== quantity ? computeQuantityCents() : 0,
    overrideCents: isOverridden ? extensionCents - toCents(computedPrice.times(quantity)) : 0,
  };
}

/** An edit of one unit price leaves the markups alone, so the other rows are reused. */
function getPricedRow(line, pricing) {
  const cached = pricedRowsByLine.get(line);
  if (cached?.pricingKey === pricing.key) return cached.pricedRow;
  const pricedRow = priceRow(line, pricing.ratio, pricing.dividePrice);
  if (Object.isFrozen(line)) pricedRowsByLine.set(line, { pricingKey: pricing.key, pricedRow });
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
  const pricing = {
    key: `${totals.bidTotal} ${totals.directCost} ${decimalCount}`,
    ratio: getMarkupRatio(totals),
    dividePrice: createDivider(decimalCount),
  };
  const pricedRows = lines.map((line) => getPricedRow(line, pricing));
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
