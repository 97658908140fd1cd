import { isKnownUnit } from '../units/bidUnits';
import { detectDecimalSeparatorInSteps, isNumberCell } from './cellNumbers';
import { getCellText, isBlankRow } from './cells';

// A format is { headerPatterns, isComplete(columns), numberFields }. headerPatterns maps each field
// to its patterns, best first; earlier fields choose first. columns maps each field to an index or null.

const MAX_HEADER_ROW_INDEX = 500;
const SAMPLE_ROW_COUNT = 200;

/** "Est. Qty (LF)" and "EstQty" both give "est qty". */
function normalizeHeader(text) {
  return text
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#/g, ' no ')
    .replace(/[^a-z0-9à-ÿß]+/g, ' ')
    .trim();
}

function matchColumns(headers, { headerPatterns }) {
  const unusedHeaders = headers.map(normalizeHeader);
  const columns = {};
  for (const [field, patterns] of Object.entries(headerPatterns)) {
    const indexes = patterns.map((pattern) =>
      unusedHeaders.findIndex((header) => pattern.test(header)),
    );
    columns[field] = indexes.find((index) => index >= 0) ?? null;
    if (columns[field] !== null) unusedHeaders[columns[field]] = '';
  }
  return columns;
}

function countMatches(columns) {
  return Object.values(columns).filter((index) => index !== null).length;
}

/** Returns { headers, columns, rowCount } if a header of one or two rows starts at rowIndex. */
export function matchHeader(rows, rowIndex, format) {
  const headers = rows[rowIndex].map(getCellText);
  const single = { headers, columns: matchColumns(headers, format), rowCount: 1 };
  if (countMatches(single.columns) === 0) return null;

  const nextRow = rows[rowIndex + 1] ?? [];
  const joined = Array.from({ length: Math.max(headers.length, nextRow.length) }, (_, index) =>
    `${headers[index] ?? ''} ${getCellText(nextRow[index])}`.trim(),
  );
  const double = { headers: joined, columns: matchColumns(joined, format), rowCount: 2 };
  const isDouble =
    !nextRow.some(isNumberCell) && countMatches(double.columns) > countMatches(single.columns);
  const header = isDouble ? double : single;
  return format.isComplete(header.columns) ? header : null;
}

function findBestColumn(rows, scoreCell) {
  const scores = [];
  rows.forEach((row) =>
    row.forEach((cell, index) => {
      scores[index] = (scores[index] ?? 0) + scoreCell(cell, index);
    }),
  );
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : null;
}

/** Without a known header, the unit column is found by its values and the others from it. */
function inferColumns(rows, format) {
  const columns = matchColumns([], format);
  const unit = findBestColumn(rows, (cell) => Number(isKnownUnit(getCellText(cell))));
  if (unit === null) return columns;
  const itemRows = rows.filter((row) => isKnownUnit(getCellText(row[unit])));
  const description = findBestColumn(itemRows, (cell, index) =>
    index === unit || isNumberCell(cell) ? 0 : cell.length,
  );
  const number = findBestColumn(itemRows, (cell, index) =>
    Number(Math.abs(index - unit) === 1 && isNumberCell(cell)),
  );
  return { ...columns, unit, description, [format.numberFields[0]]: number };
}

function findHeader(rows, format) {
  for (let rowIndex = 0; rowIndex < Math.min(rows.length, MAX_HEADER_ROW_INDEX); rowIndex += 1) {
    const header = isBlankRow(rows[rowIndex]) ? null : matchHeader(rows, rowIndex, format);
    if (header) return { ...header, rowIndex };
  }
  return {
    headers: [],
    columns: inferColumns(rows.slice(0, SAMPLE_ROW_COUNT), format),
    rowCount: 0,
    rowIndex: 0,
  };
}

/**
 * Returns how to read worksheet: { headers, headerRowIndex, firstRowIndex, columns,
 * decimalSeparator, ambiguousText }. headers is empty when the columns were inferred from values.
 * overrides holds the user's choices: { columns, decimalSeparator }, both optional.
 */
export function* detectLayoutInSteps({ rows, delimiter }, format, overrides = {}) {
  const header = findHeader(rows, format);
  const columns = { ...header.columns, ...overrides.columns };
  const firstRowIndex = header.rowIndex + header.rowCount;
  const numberCells = format.numberFields.flatMap((field) =>
    columns[field] === null ? [] : rows.slice(firstRowIndex).map((row) => row[columns[field]]),
  );
  const numberFormat = overrides.decimalSeparator
    ? { decimalSeparator: overrides.decimalSeparator, ambiguousText: null }
    : yield* detectDecimalSeparatorInSteps(numberCells, delimiter === ';' ? ',' : '.');
  return {
    headers: header.headers,
    headerRowIndex: header.rowIndex,
    firstRowIndex,
    columns,
    ...numberFormat,
  };
}

/** An unquoted delimiter inside a CSV cell shifts every later cell of its row. */
export function hasShiftedCells(row, headers, delimiter) {
  return delimiter !== null && headers.length > 0 && !isBlankRow(row.slice(headers.length));
}
