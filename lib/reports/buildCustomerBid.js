import { getScopeName } from '../estimate/lineLabels';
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

function buildPriceTable(title, totalLabel, { rows: formRows, total }, sections) {
  const formRowsByLine = new Map(formRows.map((row) => [row.line, row]));
  const ownSections = sections.filter(({ lines }) => formRowsByLine.has(lines[0]));
  const rows = ownSections.flatMap(({ scope, lines }) => [
    ...(ownSections.length > 1 ? [{ heading: scope ? scope.name : 'Other work' }] : []),
    ...lines.map((line) => toBidRow(formRowsByLine.get(line))),
  ]);
  return {
    title,
    columns: COLUMNS,
    rows: [...rows, { style: 'total', cells: { description: totalLabel, amount: total } }],
  };
}

/**
 * Builds the bid for the customer from the bid form's prices. It holds no cost, rate or markup.
 * sections is groupLinesByScope's result. Its other inputs are those of buildReportHeading.
 */
export function buildCustomerBid({ estimate, sections, bidForm, addendumNames, ...context }) {
  const alternateTables = sections
    .filter(({ scope }) => scope?.isAlternate)
    .map(({ scope }) => {
      const alternate = bidForm.alternates.find(({ scopeCode }) => scopeCode === scope.code);
      return buildPriceTable(
        getScopeName(scope),
        'Alternate total, not in the base bid',
        alternate,
        sections,
      );
    });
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
      buildPriceTable('Base bid', 'Base bid total', bidForm, sections),
      ...alternateTables,
      ...textBlocks.filter(({ lines }) => lines.length > 0),
    ],
    hasSignature: true,
  };
}
