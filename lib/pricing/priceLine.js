import Big from 'big.js';
import { toCents } from './cents';
import { isRoundingCertain } from './roundFraction';

export const COST_TYPES = ['labor', 'material', 'equipment', 'subcontract'];
export const RATE_FIELDS = COST_TYPES.map((costType) => `${costType}Rate`);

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

/** Returns the unrounded cost of quantity for each of COST_TYPES, as Big values. */
function computeCosts(line, quantity) {
  const extendRate = (rate) => new Big(quantity).times(rate ?? 0);
  const labor = extendRate(line.laborRate);
  const wasteFactor = new Big(line.wastePct ?? 0).times(0.01).plus(1);
  return {
    labor: line.productionPerHour ? labor.div(line.productionPerHour) : labor,
    material: extendRate(line.materialRate).times(wasteFactor),
    equipment: extendRate(line.equipmentRate),
    subcontract: extendRate(line.subcontractRate),
  };
}

function sumCosts({ labor, material, equipment, subcontract }) {
  return labor.plus(material).plus(equipment).plus(subcontract);
}

/** Returns the unrounded cost of one unit of line, as a Big. */
export function computeUnitCost(line) {
  return sumCosts(computeCosts(line, 1));
}

/** Returns the running sums of the costs of quantity, in the order of COST_TYPES, as rounded cents. */
function roundRunningCostsExactly(line, quantity) {
  const costs = computeCosts(line, quantity);
  let runningCost = new Big(0);
  return COST_TYPES.map((costType) => {
    runningCost = runningCost.plus(costs[costType]);
    return toCents(runningCost);
  });
}

/** Like roundRunningCostsExactly in floating point, or null where its error could change a cent. */
function roundRunningCostsIfCertain(line, quantity) {
  const unitCosts = [
    (line.laborRate ?? 0) / (line.productionPerHour || 1),
    (line.materialRate ?? 0) * (1 + (line.wastePct ?? 0) / 100),
    line.equipmentRate ?? 0,
    line.subcontractRate ?? 0,
  ];
  const roundedSums = [];
  let runningCents = 0;
  let magnitude = 0;
  for (const unitCost of unitCosts) {
    const cents = unitCost * quantity * 100;
    runningCents += cents;
    magnitude += Math.abs(cents);
    if (!isRoundingCertain(runningCents, magnitude)) return null;
    // Adding zero turns -0 into 0.
    roundedSums.push(Math.round(runningCents) + 0);
  }
  return roundedSums;
}

/** Rounds running sums, so that the parts add up to the total that is rounded once. */
function computeCostCents(line, quantity) {
  const sums =
    roundRunningCostsIfCertain(line, quantity) ?? roundRunningCostsExactly(line, quantity);
  return {
    labor: sums[0],
    material: sums[1] - sums[0],
    equipment: sums[2] - sums[1],
    subcontract: sums[3] - sums[2],
  };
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
    total: sumCostCents(costCents) / 100,
  };
}

/** Returns the stored costCents of line, or computes them for a record that has none. */
export function getCostCents(line) {
  return line.costCents ?? priceLine(line).costCents;
}
