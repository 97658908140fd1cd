import { recomputeSheetMeasurements } from '../measurements/commands';
import { getRecord } from '../records';

export function calibrateSheet(draft, { sheetId, scaleFtPerPx, isChecked = false }) {
  const sheet = getRecord(draft, 'sheets', sheetId);
  sheet.scaleFtPerPx = scaleFtPerPx;
  sheet.calibratedAt = new Date().toISOString();
  sheet.scaleCheckedAt = isChecked ? sheet.calibratedAt : null;
  recomputeSheetMeasurements(draft, { sheetId });
}
