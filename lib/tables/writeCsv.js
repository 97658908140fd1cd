import Papa from 'papaparse';
import { mapInSteps, toSynchronous } from '../steps';

/** Excel needs the byte order mark to read UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^[=+\-@\t\r]/;
/** Digits and separators that a spreadsheet would turn into a number or a date: 0010, 2123.610, 1-2. */
const NUMBER_LIKE = /^(?![1-9]\d{0,9}$)[\d.][\d.,:/ eE-]*$/;

function toCsvValue(value) {
  if (typeof value !== 'string') return value?.decimalText ?? value;
  if (FORMULA_START.test(value)) return `'${value}`;
  return NUMBER_LIKE.test(value) ? `="${value}"` : value;
}

/**
 * Returns CSV text for rows of strings, numbers, nulls and { decimalText } amounts.
 * A string stays text in a spreadsheet.
 */
export function* writeCsvInSteps(rows) {
  const lines = yield* mapInSteps(rows, (row) => Papa.unparse([row.map(toCsvValue)]));
  return BYTE_ORDER_MARK + lines.join('\r\n');
}

export const writeCsv = toSynchronous(writeCsvInSteps);
