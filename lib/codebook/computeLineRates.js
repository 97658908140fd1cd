import Big from 'big.js';
import { AppError } from '../AppError';
import { canConvertUnit, convertQuantity, isSameUnit } from '../units/bidUnits';

// A resource is a rate item, or an assembly whose components hold copies of their rate items:
// { unit, productionPerHour, components: [{ description, unit, costType, rate, quantity }] }.

export const MAX_RATE = 1e11;

/** With a production rate, a component that is priced by the hour counts heads or machines. */
export function isCrewMember(component, productionPerHour) {
  return productionPerHour !== null && isSameUnit(component.unit, 'HR');
}

function assertPriced({ description, rate }) {
  if (rate === null)
    throw new AppError('rateUnpriced', `rate of "${description}" is null`, { description });
}

function assertConvertible(rateUnit, lineUnit) {
  if (canConvertUnit(lineUnit, rateUnit)) return;
  throw new AppError(
    'rateUnitMismatch',
    `rateUnit "${rateUnit}" does not convert to lineUnit "${lineUnit}"`,
    { rateUnit, lineUnit },
  );
}

/** Returns the line's rate for a cost of perUnit plus perHour. Labor is hourly once production is set. */
function combineCosts(costType, { perUnit = new Big(0), perHour = new Big(0) }, productionPerHour) {
  if (productionPerHour === null) return perUnit.toNumber();
  const rate =
    costType === 'labor'
      ? perHour.plus(perUnit.times(productionPerHour))
      : perUnit.plus(perHour.div(productionPerHour));
  return rate.toNumber();
}

function computeItemRates(item, line) {
  assertPriced(item);
  const field = `${item.costType}Rate`;
  const rate = new Big(item.rate);
  if (isSameUnit(item.unit, 'HR') && !isSameUnit(line.unit, 'HR')) {
    if (line.productionPerHour === null)
      throw new AppError('rateNeedsProduction', 'an hourly rate needs line.productionPerHour');
    return { [field]: combineCosts(item.costType, { perHour: rate }, line.productionPerHour) };
  }
  assertConvertible(item.unit, line.unit);
  const perUnit = rate.times(convertQuantity(1, line.unit, item.unit));
  return { [field]: combineCosts(item.costType, { perUnit }, line.productionPerHour) };
}

function computeAssemblyRates(assembly, line) {
  if (assembly.components.length === 0)
    throw new AppError('assemblyEmpty', 'assembly.components is empty');
  assembly.components.forEach(assertPriced);
  assertConvertible(assembly.unit, line.unit);
  const unitsPerLineUnit = convertQuantity(1, line.unit, assembly.unit);
  const productionPerHour =
    assembly.productionPerHour === null
      ? line.productionPerHour
      : convertQuantity(assembly.productionPerHour, assembly.unit, line.unit);

  const costsByType = {};
  for (const component of assembly.components) {
    const costs = (costsByType[component.costType] ??= {
      perUnit: new Big(0),
      perHour: new Big(0),
    });
    const cost = new Big(component.rate).times(component.quantity);
    if (isCrewMember(component, assembly.productionPerHour))
      costs.perHour = costs.perHour.plus(cost);
    else costs.perUnit = costs.perUnit.plus(cost.times(unitsPerLineUnit));
  }
  const rates = Object.entries(costsByType).map(([costType, costs]) => [
    `${costType}Rate`,
    combineCosts(costType, costs, productionPerHour),
  ]);
  return { ...Object.fromEntries(rates), productionPerHour };
}

/**
 * Returns the rate fields that resource sets on line ({ unit, productionPerHour }), in the line's
 * unit. Throws when resource is unpriced or its unit does not convert.
 */
export function computeLineRates(resource, line) {
  return resource.kind === 'assembly'
    ? computeAssemblyRates(resource, line)
    : computeItemRates(resource, line);
}

/** Returns the rate fields of a line in the assembly's own unit, or null while it cannot be priced. */
export function findAssemblyRates(assembly) {
  const isPriced =
    assembly.components.length > 0 && assembly.components.every(({ rate }) => rate !== null);
  return isPriced
    ? computeAssemblyRates(assembly, { unit: assembly.unit, productionPerHour: null })
    : null;
}
