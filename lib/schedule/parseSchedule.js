import { AppError } from '../AppError';
import { chooseWorksheet, readWorksheets } from '../tables/readWorksheets';
import { extractSchedule } from './extractSchedule';

/** A worksheet with a header outranks one whose columns can only be inferred, such as a pick list. */
export function chooseScheduleWorksheet(worksheets) {
  return chooseWorksheet(worksheets, (worksheet) => {
    const { items, layout } = extractSchedule(worksheet);
    return items.length > 0 && layout.headers.length > 0;
  });
}

/**
 * Resolves to extractSchedule's result for a CSV or a workbook. Without sheetName, the first
 * worksheet that has items is read. Rejects when there is no item.
 */
export async function parseSchedule(bytes, { sheetName, ...overrides } = {}) {
  const worksheets = readWorksheets(bytes);
  const worksheet = sheetName ? worksheets.find(({ name }) => name === sheetName) : chooseScheduleWorksheet(worksheets);
  if (!worksheet) throw new AppError('worksheetNotFound', `sheetName "${sheetName}" is not in the file`, { sheetName });
  const schedule = extractSchedule(worksheet, overrides);
  if (schedule.items.length === 0) throw new AppError('scheduleHasNoItems', 'no row has a description with a quantity or a unit');
  return schedule;
}
