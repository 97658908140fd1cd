import Big from 'big.js';
import { toCents } from './cents';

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
  const extend = (rate) => new Big(quantity).times(rate ?? 0);
  const labor = extend(line.laborRate);
  const wasteFactor = new Big(line.wastePct ?? 0).times(0.01).plus(1);
  return {
    labor: line.productionPerHour ? labor.div(line.productionPerHour) : labor,
    material: extend(line.materialRate).times(wasteFactor),
    equipment: extend(line.equipmentRate),
    subcontract: extend(line.subcontractRate),
  };
}

function sumCosts({ labor, material, equipment, subcontract }) {
  return labor.plus(material).plus(equipment).plus(subcontract);
}

/** Returns the unrounded cost of one unit of line, as a Big. */
export function computeUnitCost(line) {
  return sumCosts(computeCosts(line, 1));
}

/** Rounds running sums, so that the parts add up to the total that is rounded once. */
function roundCosts(costs) {
  const costCents = {};
  let runningCost = new Big(0);
  let roundedCents = 0;
  for (const costType of COST_TYPES) {
    runningCost = runningCost.plus(costs[costType]);
    costCents[costType] = toCents(runningCost) - roundedCents;
    roundedCents += costCents[costType];
  }
  return costCents;
}

export function sumCostCents({ labor, material, equipment, subcontract }) {
  return labor + material + equipment + subcontract;
}

/** Returns the derived fields of line: { crewHours, costCents, total }. Absent rates are zero. */
export function priceLine(line) {
  const quantity = getCostedQuantity(line);
  const costCents = hasRates(line) ? roundCosts(computeCosts(line, quantity)) : NO_COST_CENTS;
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
