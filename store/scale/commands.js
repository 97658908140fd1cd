import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { listCutMeasurements } from '../../lib/scale/scaleRegions';
import { recomputeSheetMeasurements } from '../measurements/commands';
import { getRecord, readSnapshot } from '../records';

/** A measurement in Trash counts too: it could not be measured when it is restored. */
function replaceRegions(draft, sheet, scaleRegions) {
  const measurements = Object.values(readSnapshot(draft.measurements[sheet.id] ?? {}));
  const cutMeasurements = listCutMeasurements(measurements, scaleRegions);
  if (cutMeasurements.length > 0) {
    throw new AppError(
      'scaleRegionCutsMeasurements',
      `scaleRegions cut ${cutMeasurements.length} measurements of sheet ${sheet.id}`,
      {
        sheetName: sheet.name,
        measurementCount: cutMeasurements.length,
        deletedCount: cutMeasurements.filter(({ deletedAt }) => deletedAt).length,
      },
    );
  }
  sheet.scaleRegions = scaleRegions.map(({ id = createId(), name = '', box, scaleFtPerPx }) => ({
    id,
    name: name.slice(0, MAX_NAME_LENGTH),
    box,
    scaleFtPerPx,
  }));
}

/** scaleRegions, when given, replace the sheet's regions (see setScaleRegions). */
export function calibrateSheet(draft, { sheetId, scaleFtPerPx, isChecked = false, scaleRegions }) {
  const sheet = getRecord(draft, 'sheets', sheetId);
  sheet.scaleFtPerPx = scaleFtPerPx;
  sheet.calibratedAt = new Date().toISOString();
  sheet.scaleCheckedAt = isChecked ? sheet.calibratedAt : null;
  if (scaleRegions) replaceRegions(draft, sheet, scaleRegions);
  recomputeSheetMeasurements(draft, { sheetId });
}

/** calibrations is a list of calibrateSheet's inputs, applied as one undo step. */
export function calibrateSheets(draft, { calibrations }) {
  for (const calibration of calibrations) calibrateSheet(draft, calibration);
}

/** scaleRegions is [{ id?, name?, box, scaleFtPerPx }]. Throws when an edge cuts a measurement. */
export function setScaleRegions(draft, { sheetId, scaleRegions }) {
  replaceRegions(draft, getRecord(draft, 'sheets', sheetId), scaleRegions);
  recomputeSheetMeasurements(draft, { sheetId });
}
