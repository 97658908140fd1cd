import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { listCurrentSheets } from '../sheets/selectors';

export function listMapMeasures(project) {
  return listActiveRecords(project.mapMeasures);
}

export function listLocationPins(project) {
  return listActiveRecords(project.locationPins);
}

const listNewestFirst = memoizeByReference((placementsById, sheets) => {
  const sheetIds = new Set(sheets.map(({ id }) => id));
  return listActiveRecords(placementsById)
    .filter(({ sheetId }) => sheetIds.has(sheetId))
    .sort((first, second) => second.savedAt.localeCompare(first.savedAt));
});

/** Returns the placements of the current sheets, undone ones included, newest first. */
export function listPlacements(project) {
  return listNewestFirst(project.mapPlacements, listCurrentSheets(project));
}

/** Returns the sheet's newest placement that is not undone, or null. */
export function findActivePlacement(project, sheetId) {
  return (
    listPlacements(project).find(
      (placement) => placement.sheetId === sheetId && placement.status === 'active',
    ) ?? null
  );
}

const listPlaced = memoizeByReference((placements, sheets) =>
  sheets.flatMap((sheet) => {
    const placement = placements.find(
      ({ sheetId, status }) => sheetId === sheet.id && status === 'active',
    );
    return placement ? [{ sheet, placement }] : [];
  }),
);

/** Returns { sheet, placement } for each current sheet that is on the map. */
export function listPlacedSheets(project) {
  return listPlaced(listPlacements(project), listCurrentSheets(project));
}
