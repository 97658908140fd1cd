import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { AppError } from '../AppError';
import { mapInSteps } from '../steps';
import { cleanCellText, isBlankRow } from './cells';
import { createRowLimitError, MAX_COLUMN_COUNT, MAX_READ_ROW_COUNT } from './tableLimits';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'ISO-8859-1', 'windows-1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

const ENCODING_SAMPLE_RADIUS = 4096;
const ASCII_SAMPLE_LENGTH = 256;

/** chardet takes seconds for each megabyte, so it gets the bytes around the first non-ASCII one. */
function sampleBytes(bytes) {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  if (index === -1) return bytes.subarray(0, ASCII_SAMPLE_LENGTH);
  return bytes.subarray(
    Math.max(0, index - ENCODING_SAMPLE_RADIUS),
    index + ENCODING_SAMPLE_RADIUS,
  );
}

function decodeText(bytes) {
  const match = analyse(sampleBytes(bytes)).find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, match?.name ?? 'windows-1252');
}

/** Counts the cells in rows of the most common width. Title rows mislead Papa's own guess. */
function scoreDelimiter(sample, delimiter) {
  const cellCountsByWidth = new Map();
  for (const { length } of Papa.parse(sample, { delimiter, newline: '\n' }).data) {
    if (length > 1) cellCountsByWidth.set(length, (cellCountsByWidth.get(length) ?? 0) + length);
  }
  return Math.max(0, ...cellCountsByWidth.values());
}

function detectDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) =>
    scoreDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH), delimiter),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** A stray quote inside a cell is harmless, unless the cell then swallows the following rows. */
function assertQuotesClosed({ data, errors }) {
  const quoteError = errors.find(
    ({ code, row }) => code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
  if (!quoteError) return;
  const rowNumber = quoteError.row + 1;
  throw new AppError('tableUnclosedQuote', `row ${rowNumber}: ${quoteError.message}`, {
    rowNumber,
  });
}

/** Returns the one worksheet of delimited text. */
export function* readCsvInSteps(bytes) {
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0'))
    throw new AppError('tableUnsupportedFormat', 'text contains NUL characters');
  yield;
  const delimiter = detectDelimiter(text);
  yield;
  const parsed = Papa.parse(text, { delimiter, newline: '\n', preview: MAX_READ_ROW_COUNT });
  if (parsed.meta.truncated && /[\p{L}\d]/u.test(text.slice(parsed.meta.cursor)))
    throw createRowLimitError(parsed.data.length);
  assertQuotesClosed(parsed);
  const rows = yield* mapInSteps(parsed.data, (row) =>
    row.slice(0, MAX_COLUMN_COUNT).map(cleanCellText),
  );
  return {
    name: null,
    isHidden: false,
    delimiter,
    rows: rows.slice(0, rows.findLastIndex((row) => !isBlankRow(row)) + 1),
  };
}
