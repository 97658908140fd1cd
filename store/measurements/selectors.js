import { concatLists } from '../../lib/concatLists';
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
  concatLists(sheets.map((sheet) => listActiveRecords(measurements[sheet.id]))),
);

/** Returns the measurements that count toward quantities: those on current sheets. */
export function listCurrentMeasurements(project) {
  return listCurrent(project.measurements, listCurrentSheets(project));
}

const indexBySpanId = memoizeByReference((measurements) => {
  const partsBySpanId = new Map();
  for (const measurement of measurements) {
    if (!measurement.spanId) continue;
    partsBySpanId.set(measurement.spanId, [
      ...(partsBySpanId.get(measurement.spanId) ?? []),
      measurement,
    ]);
  }
  return partsBySpanId;
});

/** Returns the current measurements that share measurement's spanId, or only measurement. */
export function listSpanParts(project, measurement) {
  if (!measurement.spanId) return [measurement];
  const parts = indexBySpanId(listCurrentMeasurements(project)).get(measurement.spanId) ?? [];
  return parts.some((part) => part.id === measurement.id) ? parts : [measurement];
}
