import Big from 'big.js';
import { flatMapInSteps, mapInSteps } from '../steps';
import { writeCsvInSteps } from '../tables/writeCsv';

function toCsvCell(value, { type }) {
  if (value === undefined || value === null || !type) return value;
  return { decimalText: new Big(value).toFixed(type === 'money' ? 2 : undefined) };
}

function* listBlockRowsInSteps({ title, lines, columns, rows }) {
  if (lines) return [[], [title], ...lines.map((line) => [line])];
  const toCsvRow = ({ heading, cells }) =>
    heading ? [heading] : columns.map((column) => toCsvCell(cells[column.key], column));
  return [[], [title], columns.map(({ label }) => label), ...(yield* mapInSteps(rows, toCsvRow))];
}

/** Returns report (see reportBlocks.js) as CSV text, with plain numbers that a spreadsheet can sum. */
export function* renderReportCsvInSteps({
  title,
  projectName,
  dateText,
  company,
  notice,
  currency,
  blocks,
}) {
  const titleLines = [
    `${title}: ${projectName}`,
    company.name,
    ...company.lines,
    dateText,
    currency && `Amounts in ${currency}`,
    notice,
  ];
  return yield* writeCsvInSteps([
    ...titleLines.filter(Boolean).map((line) => [line]),
    ...(yield* flatMapInSteps(blocks, listBlockRowsInSteps)),
  ]);
}
