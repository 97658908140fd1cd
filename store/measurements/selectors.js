import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';

export function listSheetMeasurements(project, sheetId) {
  return listActiveRecords(project.measurements[sheetId]);
}

export function listSheetCallouts(project, sheetId) {
  return listActiveRecords(project.callouts[sheetId]);
}

const listCurrent = memoizeByReference((measurements, sheets) =>
  sheets.flatMap((sheet) => listActiveRecords(measurements[sheet.id])),
);

/** Returns the measurements that count toward quantities: those on current sheets. */
export function listCurrentMeasurements(project) {
  return listCurrent(project.measurements, listCurrentSheets(project));
}
