import Flatbush from 'flatbush';
import { describeNetArea, doAreasOverlap } from '../../lib/takeoff/overlaps';
import { memoizeByReference } from '../memoizeByReference';
import { findCrossSheetOverlaps } from '../rollPlots/selectors';
import { listCurrentSheets } from '../sheets/selectors';
import { listSheetMeasurements } from './selectors';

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

/**
 * Returns the possible double counts, as a Set of measurement ids: areas of one group that overlap
 * on a current sheet, and takeoffs that cover the same ground on two sheets of a roll plot.
 */
export const findOverlaps = memoizeByReference(
  (project) =>
    new Set([
      ...listCurrentSheets(project).flatMap((sheet) => [
        ...findInSheet(listSheetMeasurements(project, sheet.id)),
      ]),
      ...findCrossSheetOverlaps(project),
    ]),
);
