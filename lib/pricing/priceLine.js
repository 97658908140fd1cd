import { roundFractionSum, sumFractions } from './roundFraction';

export const COST_TYPES = ['labor', 'material', 'equipment', 'subcontract'];
export const RATE_FIELDS = COST_TYPES.map((costType) => `${costType}Rate`);

const CENTS_PER_DOLLAR = 100;
const NO_COST_CENTS = Object.freeze({ labor: 0, material: 0, equipment: 0, subcontract: 0 });

/** Returns the quantity that line is costed on. A blank quantity falls back to the other one. */
export function getCostedQuantity(line) {
  const quantity =
    line.quantityBasis === 'owner'
      ? (line.ownerQty ?? line.takeoffQty)
      : (line.takeoffQty ?? line.ownerQty);
  return quantity ?? 0;
}

export function isCostedOnOwnerQuantity(line) {
  return line.quantityBasis === 'owner' && line.ownerQty !== null;
}

export function hasRates(line) {
  return Boolean(line.laborRate || line.materialRate || line.equipmentRate || line.subcontractRate);
}

/** Returns the cost of quantity, times multiplier, as the fractions to sum for each of COST_TYPES. */
function getCostFractions(line, quantity, multiplier) {
  const extendRate = (rate, factor = 1, divisor = 1) => ({
    factors: [quantity, rate ?? 0, factor, multiplier],
    divisors: [divisor],
  });
  return {
    labor: [extendRate(line.laborRate, 1, line.productionPerHour || 1)],
    material: [
      extendRate(line.materialRate),
      extendRate(line.materialRate, line.wastePct ?? 0, 100),
    ],
    equipment: [extendRate(line.equipmentRate)],
    subcontract: [extendRate(line.subcontractRate)],
  };
}

/** Returns the unrounded cost of one unit of line, as a Big. */
export function computeUnitCost(line) {
  return sumFractions(Object.values(getCostFractions(line, 1, 1)).flat());
}

/** Rounds running sums, so that the parts add up to the total that is rounded once. */
function computeCostCents(line, quantity) {
  const fractionsByCostType = getCostFractions(line, quantity, CENTS_PER_DOLLAR);
  const costCents = {};
  const fractions = [];
  let previousCents = 0;
  for (const costType of COST_TYPES) {
    fractions.push(...fractionsByCostType[costType]);
    const runningCents = roundFractionSum(fractions);
    costCents[costType] = runningCents - previousCents;
    previousCents = runningCents;
  }
  return costCents;
}

export function sumCostCents({ labor, material, equipment, subcontract }) {
  return labor + material + equipment + subcontract;
}

/** Returns the derived fields of line: { crewHours, costCents, total }. Absent rates are zero. */
export function priceLine(line) {
  const quantity = getCostedQuantity(line);
  const costCents = hasRates(line) ? computeCostCents(line, quantity) : NO_COST_CENTS;
  return {
    crewHours: line.productionPerHour ? quantity / line.productionPerHour : null,
    costCents,
    total: sumCostCents(costCents) / CENTS_PER_DOLLAR,
  };
}

/** Returns the stored costCents of line, or computes them for a record that has none. */
export function getCostCents(line) {
  return line.costCents ?? priceLine(line).costCents;
}
