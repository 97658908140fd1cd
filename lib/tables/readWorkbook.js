import { read, SSF, utils } from '@e965/xlsx';
import { AppError } from '../AppError';

import { cleanCellText, isBlankRow } from './cells';
import { getUnzippedSize } from './getUnzippedSize';
import {
  createRowLimitError,
  MAX_UNZIPPED_BYTES,
  MAX_COLUMN_COUNT,
  MAX_ITEM_COUNT,
  MAX_READ_ROW_COUNT,
} from './tableLimits';

const READ_OPTIONS = {
  type: 'array',
  dense: true,
  cellNF: true,
  cellHTML: false,
  cellFormula: false,
  sheetRows: MAX_READ_ROW_COUNT,
};

function toCell(sourceCell) {
  if (sourceCell?.v === undefined) return '';
  const { t: type, v: value, w: displayedText = String(value), z: format = 'General' } = sourceCell;
  if (type !== 'n' || !Number.isFinite(value) || SSF.is_date(format))
    return cleanCellText(displayedText);
  // The General format shows a 12-digit item code in scientific notation.
  const isPlainInteger = format === 'General' && Number.isInteger(value);
  return { text: isPlainInteger ? String(value) : cleanCellText(displayedText), number: value };
}

function readRows(sheet) {
  const rows = Array.from(sheet['!data'] ?? [], (row = []) =>
    Array.from(row.slice(0, MAX_COLUMN_COUNT), toCell),
  );
  const usedRowCount = rows.findLastIndex((row) => !isBlankRow(row)) + 1;
  // Formatting alone can extend a sheet's range to a million rows.
  const declaredRowCount = utils.decode_range(sheet['!fullref'] ?? 'A1').e.r + 1;
  if (declaredRowCount > MAX_READ_ROW_COUNT && usedRowCount > MAX_ITEM_COUNT)
    throw createRowLimitError(declaredRowCount);
  return rows.slice(0, usedRowCount);
}

function parseWorkbook(bytes) {
  try {
    return read(bytes, READ_OPTIONS);
  } catch (error) {
    const code = /password|encrypt/i.test(error.message)
      ? 'tablePasswordProtected'
      : 'tableUnsupportedFormat';
    throw new AppError(code, `workbook did not parse: ${error.message}`);
  }
}

/** Returns the worksheets of an xlsx, xls or ods file. It cannot pause, so the engine runs it. */
export function readWorkbook(bytes) {
  const unzippedSize = getUnzippedSize(bytes);
  if (unzippedSize > MAX_UNZIPPED_BYTES)
    throw new AppError('workbookTooLarge', `unzippedSize ${unzippedSize} > ${MAX_UNZIPPED_BYTES}`);
  const workbook = parseWorkbook(bytes);
  const worksheets = [];
  for (const [sheetIndex, name] of workbook.SheetNames.entries()) {
    // The library omits a worksheet whose XML it cannot parse.
    if (!workbook.Sheets[name])
      throw new AppError('tableUnsupportedFormat', `worksheet "${name}" did not parse`);
    worksheets.push({
      name,
      isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
      delimiter: null,
      rows: readRows(workbook.Sheets[name]),
    });
  }
  return worksheets;
}
