import { toCents, toDecimalString } from '../pricing/cents';
import { computeEstimateTotals } from '../pricing/computeEstimateTotals';
import { RATE_FIELDS } from '../pricing/priceLine';

const LINE_FIELDS = [
  'description',
  'scopeCode',
  'unit',
  'takeoffQty',
  'ownerQty',
  'quantityBasis',
  ...RATE_FIELDS,
  'productionPerHour',
  'wastePct',
  'paymentBasis',
  'unitPriceOverride',
];
const MARKUP_STEPS = ['directCost', 'salesTax', 'itemizedIndirect', 'indirect', 'profit', 'bond'];

function compareAmounts(before, after) {
  return { before, after, difference: toDecimalString(toCents(after) - toCents(before)) };
}

function compareLines(before, after) {
  const changedFields =
    before && after ? LINE_FIELDS.filter((field) => before[field] !== after[field]) : [];
  if (before && after && changedFields.length === 0) return [];
  return [
    {
      before,
      after,
      changedFields,
      difference: compareAmounts(before?.total ?? 0, after?.total ?? 0).difference,
    },
  ];
}

/**
 * Compares two versions, each { estimate, lineItems, scopes }. Returns
 * - bidTotal: { before, after, difference }, and steps: the same with name, where they differ;
 * - lineChanges: [{ before, after, changedFields, difference }]. before is null for an added line,
 *   and after for a removed one.
 */
export function compareEstimates(before, after) {
  const [beforeTotals, afterTotals] = [before, after].map(({ estimate, lineItems, scopes }) =>
    computeEstimateTotals(estimate, lineItems, scopes),
  );
  const beforeLinesById = new Map(before.lineItems.map((line) => [line.id, line]));
  const afterIds = new Set(after.lineItems.map((line) => line.id));
  return {
    bidTotal: compareAmounts(beforeTotals.bidTotal, afterTotals.bidTotal),
    steps: MARKUP_STEPS.filter((name) => beforeTotals[name] !== afterTotals[name]).map((name) => ({
      name,
      ...compareAmounts(beforeTotals[name], afterTotals[name]),
    })),
    lineChanges: [
      ...after.lineItems.flatMap((line) =>
        compareLines(beforeLinesById.get(line.id) ?? null, line),
      ),
      ...before.lineItems
        .filter((line) => !afterIds.has(line.id))
        .flatMap((line) => compareLines(line, null)),
    ],
  };
}
