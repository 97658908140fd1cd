import { AppError } from '../AppError';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { assertTableSize } from './tableLimits';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const PDF_SIGNATURE = '%PDF';
const SIGNATURE_LENGTH = 4;

/**
 * Returns [{ name, isHidden, delimiter, rows }] for the worksheets of bytes that are not empty.
 * The content decides the format, because file extensions are often wrong. A CSV has name null.
 */
export function readWorksheets(bytes) {
  assertTableSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature === PDF_SIGNATURE) throw new AppError('tableIsPdf', 'bytes are a PDF');
  const isWorkbook = signature === ZIP_SIGNATURE || signature === COMPOUND_FILE_SIGNATURE;
  const worksheets = (isWorkbook ? readWorkbook(bytes) : [readCsv(bytes)]).filter(({ rows }) => rows.length > 0);
  if (worksheets.length === 0) throw new AppError('tableEmpty', 'bytes contain no rows');
  return worksheets;
}

/** Returns the first worksheet for which hasItems(worksheet) is true, preferring visible ones. */
export function chooseWorksheet(worksheets, hasItems) {
  const candidates = [...worksheets].sort((first, second) => first.isHidden - second.isHidden);
  return candidates.length === 1 ? candidates[0] : (candidates.find(hasItems) ?? candidates[0]);
}
