import { extractRatesInSteps } from '../../lib/codebook/rateTable';
import {
  chooseScheduleWorksheetInSteps,
  extractScheduleInSteps,
} from '../../lib/schedule/extractSchedule';
import { runInSlices } from '../../lib/steps';
import { readWorkbook } from '../../lib/tables/readWorkbook';
import { readWorksheets } from '../../lib/tables/readWorksheets';

// These read a table as the import screens do, with a workbook parsed in process.

export function readTable(bytes) {
  return readWorksheets(bytes, readWorkbook);
}

/** Without sheetName, it reads the worksheet that the preview shows first. */
export async function readSchedule(bytes, { sheetName, ...overrides } = {}) {
  const worksheets = await readTable(bytes);
  const worksheet = sheetName
    ? worksheets.find(({ name }) => name === sheetName)
    : await runInSlices(chooseScheduleWorksheetInSteps(worksheets));
  return runInSlices(extractScheduleInSteps(worksheet, overrides));
}

export async function readRates(bytes) {
  const [worksheet] = await readTable(bytes);
  return runInSlices(extractRatesInSteps(worksheet));
}
