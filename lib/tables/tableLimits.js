import { BYTES_PER_MB } from '../../constants/limits';
import { AppError } from '../AppError';

const MAX_TABLE_BYTES = 20 * BYTES_PER_MB;
/** The workbook library inflates a whole file before it counts a row. */
export const MAX_UNZIPPED_BYTES = 60 * BYTES_PER_MB;
export const MAX_ITEM_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
/** Readers stop here. The margin over MAX_ITEM_COUNT is for blank, title and section rows. */
export const MAX_READ_ROW_COUNT = 2.5 * MAX_ITEM_COUNT;

export function assertTableSize(byteCount) {
  if (byteCount > MAX_TABLE_BYTES) {
    throw new AppError('tableTooLarge', `byteCount ${byteCount} > ${MAX_TABLE_BYTES}`, {
      maxMegabytes: MAX_TABLE_BYTES / BYTES_PER_MB,
    });
  }
}

export function createRowLimitError(rowCount) {
  return new AppError('tableTooManyRows', `rowCount ${rowCount} > ${MAX_ITEM_COUNT}`, {
    maxRowCount: MAX_ITEM_COUNT,
  });
}
