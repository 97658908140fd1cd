import { computePercentCents, toCents, toDecimalString, toDecimalStrings } from './cents';
import { COST_TYPES, getCostCents, sumCostCents } from './priceLine';

function createCostSum() {
  return { labor: 0, material: 0, equipment: 0, subcontract: 0 };
}

function sumCostsByScope(lineItems) {
  const costsByScope = new Map();
  for (const line of lineItems) {
    const scopeCode = line.scopeCode ?? null;
    if (!costsByScope.has(scopeCode)) costsByScope.set(scopeCode, createCostSum());
    const sum = costsByScope.get(scopeCode);
    const costCents = getCostCents(line);
    sum.labor += costCents.labor;
    sum.material += costCents.material;
    sum.equipment += costCents.equipment;
    sum.subcontract += costCents.subcontract;
  }
  return costsByScope;
}

function applyMarkups(estimate, costCents, itemizedIndirect) {
  const directCost = sumCostCents(costCents);
  const salesTax = computePercentCents(costCents.material, estimate.salesTaxPct);
  const indirect = computePercentCents(directCost, estimate.indirectPct);
  const totalCost = directCost + salesTax + itemizedIndirect + indirect;
  const profit = computePercentCents(totalCost, estimate.profitPct);
  const bond = computePercentCents(totalCost + profit, estimate.bondPct);
  const bidTotal = totalCost + profit + bond;
  return {
    ...toDecimalStrings({
      directCost,
      salesTax,
      itemizedIndirect,
      indirect,
      totalCost,
      profit,
      bond,
      bidTotal,
    }),
    costs: toDecimalStrings(costCents),
    marginPct: bidTotal === 0 ? 0 : (profit / bidTotal) * 100,
  };
}

/**
 * Totals an estimate. Amounts are decimal strings with two places. The result describes the base
 * bid: { directCost, salesTax, itemizedIndirect, indirect, totalCost, profit, bond, bidTotal,
 * costs: { labor, material, equipment, subcontract }, marginPct }, and adds
 * - scopeTotals: [{ scopeCode, isAlternate, directCost }], for every scope that has lines;
 * - alternates: the base bid's fields and scopeCode, for each of scopes that isAlternate.
 */
export function computeEstimateTotals(estimate, lineItems, scopes = []) {
  const alternateCodes = new Set(
    scopes.filter((scope) => scope.isAlternate).map((scope) => scope.code),
  );
  const baseCosts = createCostSum();
  const scopeTotals = [];
  const alternates = [];
  for (const [scopeCode, costCents] of sumCostsByScope(lineItems)) {
    const isAlternate = alternateCodes.has(scopeCode);
    scopeTotals.push({
      scopeCode,
      isAlternate,
      directCost: toDecimalString(sumCostCents(costCents)),
    });
    if (isAlternate) alternates.push({ scopeCode, ...applyMarkups(estimate, costCents, 0) });
    else for (const costType of COST_TYPES) baseCosts[costType] += costCents[costType];
  }
  const itemizedCents = (estimate.indirectCosts ?? []).reduce(
    (sum, { amount }) => sum + toCents(amount),
    0,
  );
  return { ...applyMarkups(estimate, baseCosts, itemizedCents), scopeTotals, alternates };
}
