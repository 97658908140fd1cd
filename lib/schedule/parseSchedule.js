import { AppError } from '../AppError';
import { runInSlices } from '../steps';
import { chooseWorksheetInSteps, readWorksheetsInSteps } from '../tables/readWorksheets';
import { extractScheduleInSteps } from './extractSchedule';

/** A worksheet with a header outranks one whose columns can only be inferred, such as a pick list. */
export function chooseScheduleWorksheetInSteps(worksheets) {
  return chooseWorksheetInSteps(worksheets, function* (worksheet) {
    const { items, layout } = yield* extractScheduleInSteps(worksheet);
    return items.length > 0 && layout.headers.length > 0;
  });
}

/**
 * Resolves to extractScheduleInSteps' result for a CSV or a workbook. Without sheetName, the first
 * worksheet that has items is read. Rejects when there is no item.
 */
export async function parseSchedule(bytes, { sheetName, ...overrides } = {}) {
  const worksheets = await runInSlices(readWorksheetsInSteps(bytes));
  const worksheet = sheetName
    ? worksheets.find(({ name }) => name === sheetName)
    : await runInSlices(chooseScheduleWorksheetInSteps(worksheets));
  if (!worksheet)
    throw new AppError('worksheetNotFound', `sheetName "${sheetName}" is not in the file`, {
      sheetName,
    });
  const schedule = await runInSlices(extractScheduleInSteps(worksheet, overrides));
  if (schedule.items.length === 0)
    throw new AppError('scheduleHasNoItems', 'no row has a description with a quantity or a unit');
  return schedule;
}
