import { getScopeName } from '../estimate/lineLabels';
import { flatMapInSteps, mapInSteps } from '../steps';
import { groupBidRows } from './groupBidRows';
import { buildLineColumns, buildReportHeading, getLineCells, splitLines } from './reportBlocks';

const COLUMNS = [
  ...buildLineColumns(42),
  { key: 'quantity', label: 'Quantity', type: 'quantity', widthPct: 11 },
  { key: 'unit', label: 'Unit', widthPct: 8 },
  { key: 'unitPrice', label: 'Unit price', type: 'rate', widthPct: 14 },
  { key: 'amount', label: 'Amount', type: 'money', widthPct: 16 },
];

/** Copies only what the customer may see from a row of the bid form. */
function toBidRow({ line, quantity, unitPrice, extension }) {
  return {
    cells: { ...getLineCells(line), quantity, unitPrice, amount: extension },
    note: line.code,
  };
}

const toTotalRow = (description, amount) => ({ style: 'total', cells: { description, amount } });

function* listScopeRowsInSteps({ title, rows, total }) {
  return [
    { heading: title },
    ...(yield* mapInSteps(rows, toBidRow)),
    toTotalRow('Subtotal', total),
  ];
}

/** A table of one scope has no heading or subtotal. */
function* buildPriceTableInSteps(title, totalLabel, { rows: formRows, total }, sections) {
  const groups = groupBidRows(formRows, sections);
  const rows =
    groups.length > 1
      ? yield* flatMapInSteps(groups, listScopeRowsInSteps)
      : yield* mapInSteps(formRows, toBidRow);
  return { title, columns: COLUMNS, rows: [...rows, toTotalRow(totalLabel, total)] };
}

/**
 * Builds the bid for the customer from the bid form's prices. It holds no cost, rate or markup.
 * sections is groupLinesByScope's result. Its other inputs are those of buildReportHeading.
 */
export function* buildCustomerBidInSteps({
  estimate,
  sections,
  bidForm,
  addendumNames,
  ...context
}) {
  const alternateTables = [];
  for (const { scope } of sections.filter((section) => section.scope?.isAlternate)) {
    const alternate = bidForm.alternates.find(({ scopeCode }) => scopeCode === scope.code);
    alternateTables.push(
      yield* buildPriceTableInSteps(
        getScopeName(scope),
        'Alternate total, not in the base bid',
        alternate,
        sections,
      ),
    );
  }
  const textBlocks = [
    { title: 'Inclusions', lines: splitLines(estimate.inclusions) },
    { title: 'Exclusions', lines: splitLines(estimate.exclusions) },
    { title: 'Addenda acknowledged', lines: addendumNames },
  ];
  return {
    ...buildReportHeading(context),
    title: 'Bid proposal',
    figures: [{ label: 'Base bid', amount: bidForm.total }],
    blocks: [
      yield* buildPriceTableInSteps('Base bid', 'Base bid total', bidForm, sections),
      ...alternateTables,
      ...textBlocks.filter(({ lines }) => lines.length > 0),
    ],
    hasSignature: true,
  };
}
