import Flatbush from 'flatbush';
import { describeNetArea, doAreasOverlap } from '../../lib/takeoff/overlaps';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';

const getNetArea = memoizeByReference(describeNetArea);

const findInSheet = memoizeByReference((measurements) => {
  const areas = measurements.filter(({ type, groupId }) => type === 'area' && groupId !== null);
  if (areas.length < 2) return new Set();
  const spatialIndex = new Flatbush(areas.length);
  for (const area of areas) spatialIndex.add(...getNetArea(area).box);
  spatialIndex.finish();

  const hasOverlap = (area) =>
    spatialIndex
      .search(...getNetArea(area).box)
      .map((index) => areas[index])
      .some(
        (other) =>
          other !== area &&
          other.groupId === area.groupId &&
          doAreasOverlap(getNetArea(area), getNetArea(other)),
      );
  return new Set(areas.filter(hasOverlap).map((area) => area.id));
});

/** Returns the Set of ids of a sheet's areas that overlap another area of the same group. */
export function findSheetOverlaps(project, sheetId) {
  return findInSheet(listActiveRecords(project.measurements[sheetId]));
}

const findInSheets = memoizeByReference(
  (measurements, sheets) =>
    new Set(sheets.flatMap((sheet) => [...findInSheet(listActiveRecords(measurements[sheet.id]))])),
);

/** Returns the possible double counts of all current sheets, as a Set of measurement ids. */
export function findOverlaps(project) {
  return findInSheets(project.measurements, listCurrentSheets(project));
}
