import { AppError } from '../AppError';
import { runInSlices } from '../steps';
import { readCsvInSteps } from './readCsv';
import { assertTableSize } from './tableLimits';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const PDF_SIGNATURE = '%PDF';
const SIGNATURE_LENGTH = 4;

/**
 * Resolves to [{ name, isHidden, delimiter, rows }] for the worksheets of bytes that are not empty.
 * The content decides the format, because file extensions are often wrong. A CSV has name null.
 * readWorkbook(bytes) resolves to the result of readWorkbook.js.
 */
export async function readWorksheets(bytes, readWorkbook, signal) {
  assertTableSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature === PDF_SIGNATURE) throw new AppError('tableIsPdf', 'bytes are a PDF');
  const isWorkbook = signature === ZIP_SIGNATURE || signature === COMPOUND_FILE_SIGNATURE;
  const worksheets = (
    isWorkbook ? await readWorkbook(bytes) : [await runInSlices(readCsvInSteps(bytes), signal)]
  ).filter(({ rows }) => rows.length > 0);
  if (worksheets.length === 0) throw new AppError('tableEmpty', 'bytes contain no rows');
  return worksheets;
}

/** Returns the first worksheet for which hasItemsInSteps(worksheet) is true, preferring visible ones. */
export function* chooseWorksheetInSteps(worksheets, hasItemsInSteps) {
  const candidates = [...worksheets].sort((first, second) => first.isHidden - second.isHidden);
  if (candidates.length === 1) return candidates[0];
  for (const worksheet of candidates) if (yield* hasItemsInSteps(worksheet)) return worksheet;
  return candidates[0];
}
