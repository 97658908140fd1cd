import { AppError } from '../../../lib/AppError';
import { getRecord, readSnapshot } from '../../records';
import { listCurrentSheets } from '../../sheets/selectors';

export function getActiveRecord(project, collectionName, id) {
  const record = readSnapshot(getRecord(project, collectionName, id));
  if (record.deletedAt) throw new AppError('recordNotFound', `${collectionName} ${id} is deleted`);
  return record;
}

export function getCurrentSheet(project, sheetId) {
  const sheet = readSnapshot(getRecord(project, 'sheets', sheetId));
  if (!listCurrentSheets({ sheets: readSnapshot(project.sheets) }).some(({ id }) => id === sheetId))
    throw new AppError('sheetNotCurrent', `sheet ${sheetId} is deleted or superseded`);
  return sheet;
}

export function readSheetScale(project, sheetId) {
  return pickFields(getCurrentSheet(project, sheetId), ['scaleFtPerPx', 'scaleRegions']);
}

/** Omits the fields that are undefined in source. */
export function pickFields(source, fieldNames) {
  return Object.fromEntries(
    fieldNames.filter((name) => source[name] !== undefined).map((name) => [name, source[name]]),
  );
}
